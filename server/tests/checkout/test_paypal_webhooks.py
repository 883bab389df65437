from dataclasses import replace

import pytest
from sqlalchemy import func, select

from dev.fake_paypal.faults import Fault
from dev.fake_paypal.orders import Outcome
from fanfold.checkout.settlement import fail_payment
from fanfold.core.outbox import OutboxMessage
from fanfold.integrations.paypal.webhooks import Webhook
from fanfold.ledger.models import LedgerEntry
from fanfold.orders.models import Order
from fanfold.payments.events import PayPalPayoutCheckDue
from fanfold.payments.models import Payment, PaymentReversal
from fanfold.payments.refunds import request_refund
from fanfold.webhooks.paypal_events import convert_webhook
from tests.support.background import run_outbox
from tests.support.checkout import confirm_payment, deliver_webhook, fetch_payment, post_webhook


@pytest.fixture
def approval_webhook(fake_paypal, approved_payment):
    return fake_paypal.webhooks.get_latest_webhook("CHECKOUT.ORDER.APPROVED")


@pytest.fixture
def capture_id(fan_client, fake_paypal, approved_payment):
    confirm_payment(fan_client, approved_payment)
    return get_only_capture(fake_paypal)["id"]


def get_only_capture(fake_paypal):
    [capture] = fake_paypal.captures.capture_by_id.values()
    return capture


def count_outbox_messages(session):
    return session.scalar(select(func.count(OutboxMessage.id)))


def test_buyer_who_approves_and_closes_the_app_gets_the_order(
    session, guest_client, fake_paypal, approved_payment
):
    deliver_webhook(session, guest_client, fake_paypal, "CHECKOUT.ORDER.APPROVED")

    assert session.scalar(select(Order.status)) == "paid"


def test_redelivered_webhook_is_queued_once(session, guest_client, approval_webhook):
    status_codes = [post_webhook(guest_client, approval_webhook).status_code for _ in range(2)]

    assert (status_codes, count_outbox_messages(session)) == ([204, 204], 1)


def test_altered_webhook_is_refused(session, guest_client, approval_webhook):
    body = approval_webhook.body.replace(b"29.75", b"29.76")

    response = post_webhook(guest_client, replace(approval_webhook, body=body))

    assert (response.status_code, count_outbox_messages(session)) == (401, 0)


def test_unsigned_webhook_is_refused_without_calling_paypal(
    guest_client, fake_paypal, approval_webhook
):
    response = post_webhook(guest_client, replace(approval_webhook, headers={}))

    assert (response.status_code, fake_paypal.get_calls("verify_signature")) == (401, [])


@pytest.mark.parametrize("body", [b"", b"[]", b"\xff", b'{"id": "1"}, "webhook_id": "other"'])
def test_malformed_webhook_is_refused(guest_client, approval_webhook, body):
    assert post_webhook(guest_client, replace(approval_webhook, body=body)).status_code == 400


def test_verification_outage_asks_for_redelivery(guest_client, fake_paypal, approval_webhook):
    fake_paypal.faults.inject_fault("verify_signature", Fault.SERVER_ERROR)

    assert post_webhook(guest_client, approval_webhook).status_code == 503


def test_webhook_of_an_unknown_order_is_ignored(session, guest_client, fake_paypal):
    fake_paypal.webhooks.send_event("CHECKOUT.ORDER.APPROVED", "checkout-order", {"id": "OTHER"})

    deliver_webhook(session, guest_client, fake_paypal, "CHECKOUT.ORDER.APPROVED")

    assert (fake_paypal.get_calls("show_order"), count_outbox_messages(session)) == ([], 0)


@pytest.mark.parametrize(
    ("capture_status", "expected_status"), [("COMPLETED", "paid"), ("DECLINED", "failed")]
)
def test_webhook_settles_a_pending_capture(
    session, fan_client, fake_paypal, payment, capture_status, expected_status
):
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.PENDING)
    confirm_payment(fan_client, payment)
    fake_paypal.captures.settle_capture(get_only_capture(fake_paypal)["id"], capture_status)

    deliver_webhook(session, fan_client, fake_paypal, f"PAYMENT.CAPTURE.{capture_status}")

    assert fetch_payment(fan_client, payment)["status"] == expected_status


def test_capture_of_a_failed_payment_is_refunded(
    session, fan_client, fake_paypal, approved_payment
):
    fake_paypal.faults.inject_fault("capture_order", Fault.LOST_RESPONSE)
    confirm_payment(fan_client, approved_payment)
    fail_payment(session, session.scalar(select(Payment.id)), "Timed out")

    deliver_webhook(session, fan_client, fake_paypal, "PAYMENT.CAPTURE.COMPLETED")

    assert get_only_capture(fake_paypal)["status"] == "REFUNDED"


def test_delayed_webhook_of_an_order_that_paypal_discarded_is_ignored(
    session, guest_client, fake_paypal, approval_webhook
):
    post_webhook(guest_client, approval_webhook)
    fail_payment(session, session.scalar(select(Payment.id)), "Timed out")
    fake_paypal.reset_state()

    run_outbox(session)

    assert count_outbox_messages(session) == 0


def test_chargeback_cancels_an_unshipped_order_without_a_refund(
    session, guest_client, fake_paypal, capture_id
):
    fake_paypal.captures.reverse_capture(capture_id)

    deliver_webhook(session, guest_client, fake_paypal, "PAYMENT.CAPTURE.REVERSED")

    assert session.scalar(select(Order.status)) == "cancelled"
    assert fake_paypal.get_calls("refund_capture") == []


def test_two_webhooks_of_a_chargeback_debit_the_ledger_once(
    session, guest_client, fake_paypal, capture_id
):
    for _ in range(2):
        fake_paypal.captures.reverse_capture(capture_id)
        deliver_webhook(session, guest_client, fake_paypal, "PAYMENT.CAPTURE.REVERSED")

    assert sorted(session.scalars(select(LedgerEntry.amount_minor))) == [-2500, 2500]


def test_chargeback_reported_before_its_capture_is_applied(
    session, fan_client, fake_paypal, approved_payment
):
    fake_paypal.faults.inject_fault("capture_order", Fault.LOST_RESPONSE)
    confirm_payment(fan_client, approved_payment)
    fake_paypal.captures.reverse_capture(get_only_capture(fake_paypal)["id"])

    deliver_webhook(session, fan_client, fake_paypal, "PAYMENT.CAPTURE.REVERSED")

    assert session.scalar(select(Order.status)) == "cancelled"


def test_partial_chargeback_goes_to_the_operator(
    session, inbox, guest_client, fake_paypal, capture_id
):
    fake_paypal.captures.reverse_capture(capture_id, "5.00")

    deliver_webhook(session, guest_client, fake_paypal, "PAYMENT.CAPTURE.REVERSED")

    assert "Chargeback: €5.00 of €29.75" in inbox.get_emails("support@example.com")[0].text
    assert session.scalar(select(Order.status)) == "paid"


def test_full_refund_in_paypals_dashboard_is_a_reversal(
    session, guest_client, fake_paypal, capture_id
):
    amount = {"currency_code": "EUR", "value": "29.75"}
    fake_paypal.captures.add_refund(capture_id, {"amount": amount}, "COMPLETED")

    deliver_webhook(session, guest_client, fake_paypal, "PAYMENT.CAPTURE.REFUNDED")

    assert session.scalar(select(PaymentReversal.amount_minor)) == 2975


def test_our_own_refund_is_not_a_reversal(session, guest_client, fake_paypal, capture_id):
    request_refund(session, session.scalar(select(Payment.id)), 2975)
    run_outbox(session)

    deliver_webhook(session, guest_client, fake_paypal, "PAYMENT.CAPTURE.REFUNDED")

    assert session.scalars(select(PaymentReversal)).all() == []


@pytest.mark.parametrize(
    ("event_type", "resource"),
    [
        ("PAYMENT.PAYOUTS-ITEM.SUCCEEDED", {"payout_batch_id": "BATCH"}),
        ("PAYMENT.PAYOUTSBATCH.DENIED", {"batch_header": {"payout_batch_id": "BATCH"}}),
    ],
)
def test_payout_webhook_names_its_batch(event_type, resource):
    webhook = Webhook.model_validate({"id": "1", "event_type": event_type, "resource": resource})

    assert convert_webhook(webhook) == PayPalPayoutCheckDue(payout_batch_id="BATCH")
