import hmac
import json

import pytest
from pydantic import SecretStr

from tests.factories.catalog import create_variant
from tests.factories.orders import create_shipped_order

SECRET = "development-carrier-secret"
UPDATE = {"carrier": "dhl", "trackingNumber": "910003264713", "status": "delivered"}


@pytest.fixture
def order(session, shop):
    variant = create_variant(session, shop)
    return create_shipped_order(session, variant, tracking_number="910003264713")


def send_update(client, *, secret=SECRET, **overrides):
    body = json.dumps(UPDATE | overrides).encode()
    signature = hmac.new(secret.encode(), body, "sha256").hexdigest()
    return client.post(
        "/webhooks/carrier",
        data=body,
        content_type="application/json",
        headers={"Fanfold-Signature": signature},
    )


def test_signed_update_delivers_the_order(guest_client, order):
    response = send_update(guest_client)

    assert (response.status_code, order.status) == (204, "delivered")


def test_update_delivers_every_order_in_the_parcel(session, shop, guest_client, order):
    variant = create_variant(session, shop)
    other_order = create_shipped_order(session, variant, tracking_number="910003264713")

    send_update(guest_client)

    assert (order.status, other_order.status) == ("delivered", "delivered")


def test_repeated_update_changes_nothing(guest_client, order):
    send_update(guest_client)
    delivered_at = order.delivered_at

    response = send_update(guest_client)

    assert (response.status_code, order.delivered_at) == (204, delivered_at)


@pytest.mark.parametrize(
    "overrides", [{"status": "in_transit"}, {"carrier": "ups"}, {"trackingNumber": "123456789"}]
)
def test_other_updates_are_accepted_and_ignored(guest_client, order, overrides):
    response = send_update(guest_client, **overrides)

    assert (response.status_code, order.status) == (204, "shipped")


def test_wrong_signature_returns_401(guest_client, order):
    response = send_update(guest_client, secret="another-secret")

    assert (response.status_code, order.status) == (401, "shipped")


@pytest.mark.parametrize("headers", [{}, {"Fanfold-Signature": "é"}])
def test_missing_or_malformed_signature_returns_401(guest_client, headers):
    assert guest_client.post("/webhooks/carrier", json=UPDATE, headers=headers).status_code == 401


@pytest.mark.parametrize("secret", [None, SecretStr("")])
def test_update_is_refused_without_a_configured_secret(guest_client, override_settings, secret):
    override_settings(carrier_webhook_secret=secret)

    assert send_update(guest_client, secret="").status_code == 401
