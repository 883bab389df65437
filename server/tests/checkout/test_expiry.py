from datetime import timedelta

import pytest

from dev.fake_paypal.faults import Fault
from dev.fake_paypal.orders import Outcome
from fanfold.checkout.tasks import expire_pending_payments, reconcile_unsettled_payments
from fanfold.core.clock import get_current_time
from tests.support.background import run_task
from tests.support.checkout import confirm_payment, fetch_payment


@pytest.fixture
def run_tasks_after(session, time_machine):
    def run_tasks(**duration):
        time_machine.move_to(get_current_time() + timedelta(**duration))
        run_task(session, expire_pending_payments)
        run_task(session, reconcile_unsettled_payments)

    return run_tasks


def test_reservation_holds_for_29_minutes(variant, payment, run_tasks_after):
    run_tasks_after(minutes=29)

    assert variant.stock == 9


def test_reservation_expires_after_30_minutes(fan_client, variant, payment, run_tasks_after):
    run_tasks_after(minutes=30)

    assert fetch_payment(fan_client, payment)["orders"][0]["status"] == "failed"
    assert variant.stock == 10


def test_expired_payment_has_no_approval_url(fan_client, payment, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=30))

    assert fetch_payment(fan_client, payment)["approvalUrl"] is None


def test_approval_without_confirm_or_webhook_is_captured(
    fan_client, approved_payment, run_tasks_after
):
    run_tasks_after(minutes=2)

    assert fetch_payment(fan_client, approved_payment)["status"] == "paid"


def test_capture_whose_response_is_lost_ends_as_paid(
    fan_client, fake_paypal, approved_payment, run_tasks_after
):
    fake_paypal.faults.inject_fault("capture_order", Fault.LOST_RESPONSE)
    confirm_payment(fan_client, approved_payment)

    run_tasks_after(hours=1)

    assert fetch_payment(fan_client, approved_payment)["status"] == "paid"


def test_capture_with_unknown_result_does_not_expire_while_paypal_is_down(
    fan_client, fake_paypal, approved_payment, run_tasks_after
):
    fake_paypal.faults.inject_fault("capture_order", Fault.LOST_RESPONSE)
    confirm_payment(fan_client, approved_payment)
    fake_paypal.faults.inject_fault("show_order", Fault.SERVER_ERROR)

    run_tasks_after(hours=1)

    assert fetch_payment(fan_client, approved_payment)["status"] == "capturing"


@pytest.mark.parametrize(("minutes", "expected_status"), [(31, "capturing"), (32, "failed")])
def test_capture_that_never_happened_expires_after_the_grace_period(
    fan_client, fake_paypal, approved_payment, run_tasks_after, minutes, expected_status
):
    fake_paypal.faults.inject_fault("capture_order", Fault.SERVER_ERROR)
    confirm_payment(fan_client, approved_payment)

    run_tasks_after(minutes=minutes)

    assert fetch_payment(fan_client, approved_payment)["status"] == expected_status
    assert fake_paypal.captures.capture_by_id == {}


def test_pending_capture_keeps_its_stock(
    fan_client, fake_paypal, variant, payment, run_tasks_after
):
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.PENDING)
    confirm_payment(fan_client, payment)

    run_tasks_after(days=2)

    assert variant.stock == 9


def test_order_that_paypal_discarded_fails(
    fan_client, fake_paypal, approved_payment, run_tasks_after
):
    fake_paypal.faults.inject_fault("capture_order", Fault.SERVER_ERROR)
    confirm_payment(fan_client, approved_payment)
    fake_paypal.reset_state()

    run_tasks_after(hours=7)

    assert fetch_payment(fan_client, approved_payment)["status"] == "failed"
