from datetime import timedelta

import pytest

from dev.fake_paypal.faults import Fault
from fanfold.core.clock import get_current_time
from fanfold.integrations.paypal.captures import fetch_refund, refund_capture
from fanfold.integrations.paypal.client import (
    PayPalClient,
    PayPalRefusalError,
    PayPalUnavailableError,
)
from fanfold.settings import get_settings


@pytest.fixture
def client(session):
    return PayPalClient(get_settings().paypal)


def send_refund(client):
    body = {"amount": {"currency_code": "EUR", "value": "1.00"}}
    return refund_capture(client, "CAPTURE", body, "request-id")


def test_token_is_fetched_once(client, fake_paypal):
    send_refund(client)
    send_refund(client)

    assert len(fake_paypal.get_calls("create_token")) == 1


def test_token_is_renewed_before_it_expires(client, fake_paypal, time_machine):
    send_refund(client)
    time_machine.move_to(get_current_time() + timedelta(hours=8, minutes=56))

    send_refund(client)

    assert len(fake_paypal.get_calls("create_token")) == 2


def test_revoked_token_is_replaced(client, fake_paypal):
    send_refund(client)
    fake_paypal.revoke_latest_token()

    send_refund(client)

    assert [call.status_code for call in fake_paypal.get_calls("refund_capture")] == [201, 401, 200]


@pytest.mark.parametrize("operation", ["create_token", "refund_capture"])
def test_server_error_is_an_unknown_result(client, fake_paypal, operation):
    fake_paypal.faults.inject_fault(operation, Fault.SERVER_ERROR)

    with pytest.raises(PayPalUnavailableError):
        send_refund(client)


def test_timeout_is_an_unknown_result(session, fake_paypal):
    client = PayPalClient(get_settings().paypal.model_copy(update={"timeout_seconds": 0.2}))
    fake_paypal.faults.inject_fault("show_refund", Fault.HANG)

    with pytest.raises(PayPalUnavailableError, match="Timeout"):
        fetch_refund(client, "REFUND")


def test_refusal_carries_paypals_issue(client):
    with pytest.raises(PayPalRefusalError, match="status 404, issue INVALID_RESOURCE_ID"):
        fetch_refund(client, "UNKNOWN")
