from datetime import timedelta

import pytest

from dev.fake_paypal.faults import Fault
from fanfold.core.clock import get_current_time
from fanfold.core.money import Currency
from fanfold.core.outbox import process_outbox
from fanfold.payouts.paypal_tasks import schedule_paypal_payout_checks
from tests.factories.payouts import build_paypal_destination, create_pending_payout
from tests.support.background import run_outbox, run_task
from tests.support.checkout import deliver_webhook, post_webhook
from tests.support.commands import run_command
from tests.support.payouts import get_available_minor


def send_payout(session, shop, email="maya@example.com", currency=Currency.EUR):
    payout = create_pending_payout(session, shop, build_paypal_destination(email), currency)
    run_task(session, process_outbox)
    return payout


def retry_outbox(session, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=1))
    run_task(session, process_outbox)


@pytest.fixture
def unclaimed_payout(session, shop):
    return send_payout(session, shop, "unclaimed@example.com")


@pytest.fixture
def unacknowledged_payout(session, shop, fake_paypal):
    fake_paypal.faults.inject_fault("create_payout_batch", Fault.LOST_RESPONSE)
    return send_payout(session, shop)


def test_successful_item_pays_payout(session, shop):
    assert send_payout(session, shop).status == "paid"


@pytest.mark.parametrize(
    ("currency", "expected_value"),
    [(Currency.USD, "25.00"), (Currency.JPY, "2500"), (Currency.HUF, "25")],
)
def test_payout_reaches_paypal_in_major_units(session, shop, fake_paypal, currency, expected_value):
    send_payout(session, shop, currency=currency)

    [call] = fake_paypal.get_calls("create_payout_batch")
    [item] = call.request_body["items"]
    assert item["amount"] == {"currency": currency, "value": expected_value}


def test_failed_item_restores_balance_with_reason(session, shop):
    payout = send_payout(session, shop, "locked@example.com")

    assert payout.failure_reason == "Your PayPal account is locked or inactive."
    assert get_available_minor(session, shop) == 2500


def test_refused_request_fails_payout(session, shop, fake_paypal):
    fake_paypal.payouts.has_funds = False

    payout = send_payout(session, shop)

    assert payout.failure_reason == "There was a problem on our side, not with your account."


def test_unclaimed_payout_stays_pending(unclaimed_payout):
    assert unclaimed_payout.status == "pending"


def test_webhook_pays_claimed_payout(session, guest_client, fake_paypal, unclaimed_payout):
    fake_paypal.payouts.set_item_status(unclaimed_payout.paypal_batch_id, "SUCCESS")

    deliver_webhook(session, guest_client, fake_paypal, "PAYMENT.PAYOUTS-ITEM.SUCCEEDED")

    assert unclaimed_payout.status == "paid"


def test_outdated_webhook_applies_current_status(session, shop, guest_client, fake_paypal):
    payout = send_payout(session, shop)
    fake_paypal.payouts.set_item_status(payout.paypal_batch_id, "REFUNDED")

    deliver_webhook(session, guest_client, fake_paypal, "PAYMENT.PAYOUTS-ITEM.SUCCEEDED")

    assert payout.status == "failed"


def test_periodic_check_finds_result_without_webhook(session, fake_paypal, unclaimed_payout):
    fake_paypal.payouts.set_item_status(unclaimed_payout.paypal_batch_id, "RETURNED")

    run_task(session, schedule_paypal_payout_checks)
    run_outbox(session)

    assert unclaimed_payout.failure_reason == "No PayPal account uses this email address."


def test_retry_after_lost_response_pays_once(
    session, fake_paypal, unacknowledged_payout, time_machine
):
    retry_outbox(session, time_machine)

    assert unacknowledged_payout.status == "paid"
    assert len(fake_paypal.payouts.batch_by_id) == 1


def test_webhook_pays_payout_whose_response_was_lost(
    session, guest_client, fake_paypal, unacknowledged_payout
):
    # PayPal refuses a retry of the request, so only the webhook reveals the batch id.
    fake_paypal.payouts.has_funds = False
    post_webhook(
        guest_client, fake_paypal.webhooks.get_latest_webhook("PAYMENT.PAYOUTS-ITEM.SUCCEEDED")
    )

    run_task(session, process_outbox)

    assert unacknowledged_payout.status == "paid"


def test_batch_of_another_system_is_ignored(session, guest_client, fake_paypal, unclaimed_payout):
    batch = fake_paypal.payouts.batch_by_id[unclaimed_payout.paypal_batch_id]
    batch["batch_header"]["sender_batch_header"] = {"sender_batch_id": "suppliers-march"}
    fake_paypal.payouts.set_item_status(unclaimed_payout.paypal_batch_id, "SUCCESS")

    deliver_webhook(session, guest_client, fake_paypal, "PAYMENT.PAYOUTS-ITEM.SUCCEEDED")

    assert unclaimed_payout.status == "pending"


def test_refusal_after_lost_response_does_not_restore_balance(
    session, shop, fake_paypal, unacknowledged_payout, time_machine
):
    fake_paypal.payouts.has_funds = False

    retry_outbox(session, time_machine)

    assert fake_paypal.get_calls("create_payout_batch")[-1].status_code == 422
    assert get_available_minor(session, shop) == 0


@pytest.mark.parametrize("result", ["paid", "failed"])
def test_resolve_command_ends_unacknowledged_payout(
    session, fake_paypal, unacknowledged_payout, time_machine, result
):
    run_command(session, "payouts", "resolve", unacknowledged_payout.id, result)
    retry_outbox(session, time_machine)

    assert unacknowledged_payout.status == result
    assert len(fake_paypal.get_calls("create_payout_batch")) == 1


def test_resolve_command_refuses_acknowledged_payout(session, unclaimed_payout):
    result = run_command(session, "payouts", "resolve", unclaimed_payout.id, "failed")

    assert result.exit_code == 1
    assert unclaimed_payout.status == "pending"


def test_pending_command_lists_only_pending_payouts(session, shop, unclaimed_payout):
    send_payout(session, shop)

    [line] = run_command(session, "payouts", "pending").output.splitlines()

    assert line.startswith(str(unclaimed_payout.id))


def test_denied_batch_without_items_fails_payout(session, fake_paypal, unclaimed_payout):
    batch = fake_paypal.payouts.batch_by_id[unclaimed_payout.paypal_batch_id]
    batch["batch_header"]["batch_status"] = "DENIED"
    batch["items"] = []

    run_task(session, schedule_paypal_payout_checks)
    run_outbox(session)

    assert unclaimed_payout.failure_reason == "PayPal declined the payout."
