from functools import partial

import pytest
from sqlalchemy import select

from dev.fake_paypal.faults import Fault
from fanfold.core.outbox import process_outbox
from fanfold.payments.models import Payment, RefundStatus
from fanfold.payments.refund_tasks import reconcile_pending_refunds
from fanfold.payments.refunds import request_refund
from tests.factories.catalog import create_variant
from tests.support.background import run_in_transaction, run_outbox, run_task
from tests.support.checkout import build_line, complete_payment, deliver_webhook, start_payment
from tests.support.commands import run_command
from tests.support.concurrency import run_concurrently, run_during_transaction


@pytest.fixture
def payment_id(session, fan_client, fake_paypal, shop):
    """A captured payment of EUR 29.75."""
    complete_payment(fan_client, fake_paypal, build_line(create_variant(session, shop)))
    return session.scalar(select(Payment.id))


@pytest.fixture
def refund(session, payment_id):
    return request_refund(session, payment_id, 1000)


@pytest.fixture
def pending_refund(session, fake_paypal, refund):
    fake_paypal.captures.refund_outcome = "PENDING"
    run_outbox(session)
    return refund


@pytest.fixture
def failed_refund(session, fake_paypal, refund):
    fake_paypal.captures.refund_outcome = "REFUND_FAILED_INSUFFICIENT_FUNDS"
    run_outbox(session)
    return refund


def list_refunded_values(fake_paypal):
    refunds = fake_paypal.captures.refund_by_id.values()
    return [refund["amount"]["value"] for refund in refunds if refund["status"] == "COMPLETED"]


def deliver_chargeback(session, client, fake_paypal):
    fake_paypal.captures.reverse_capture(session.scalar(select(Payment.paypal_capture_id)))
    deliver_webhook(session, client, fake_paypal, "PAYMENT.CAPTURE.REVERSED")


def test_partial_refund_reaches_paypal(session, fake_paypal, refund):
    run_outbox(session)

    assert (refund.status, list_refunded_values(fake_paypal)) == ("completed", ["10.00"])


@pytest.mark.parametrize("fault", [Fault.SERVER_ERROR, Fault.LOST_RESPONSE])
def test_refund_is_paid_once_after_a_fault(session, fake_paypal, refund, fault):
    fake_paypal.faults.inject_fault("refund_capture", fault)
    run_task(session, process_outbox)

    run_task(session, reconcile_pending_refunds)

    assert (refund.status, list_refunded_values(fake_paypal)) == ("completed", ["10.00"])


def test_refund_stays_pending_while_paypal_processes_it(pending_refund):
    assert pending_refund.status == "pending"


@pytest.mark.parametrize(
    ("paypal_status", "event_type", "expected_status"),
    [
        ("COMPLETED", "PAYMENT.CAPTURE.REFUNDED", "completed"),
        ("FAILED", "PAYMENT.REFUND.FAILED", "failed"),
    ],
)
def test_webhook_settles_a_pending_refund(
    session, guest_client, fake_paypal, pending_refund, paypal_status, event_type, expected_status
):
    fake_paypal.captures.settle_refund(pending_refund.paypal_refund_id, paypal_status)

    deliver_webhook(session, guest_client, fake_paypal, event_type)

    assert pending_refund.status == expected_status


def test_pending_refund_completes_without_a_webhook(session, fake_paypal, pending_refund):
    fake_paypal.captures.settle_refund(pending_refund.paypal_refund_id, "COMPLETED")

    run_task(session, reconcile_pending_refunds)

    assert pending_refund.status == "completed"


def test_failed_refund_is_emailed_to_the_operator(inbox, failed_refund):
    [email] = inbox.get_emails("support@example.com")

    assert "A refund of €10.00 failed with REFUND_FAILED_INSUFFICIENT_FUNDS" in email.text


def test_concurrent_attempts_report_a_failure_once(session, inbox, fake_paypal, refund):
    fake_paypal.captures.refund_outcome = "TRANSACTION_DISPUTED"
    attempts = [partial(run_in_transaction, reconcile_pending_refunds) for _ in range(3)]

    run_concurrently(session, attempts)

    run_outbox(session)
    assert len(inbox.get_emails("support@example.com")) == 1


def test_chargeback_completes_a_failed_refund(session, guest_client, fake_paypal, failed_refund):
    deliver_chargeback(session, guest_client, fake_paypal)

    assert failed_refund.status == "completed"


def test_list_command_shows_a_failed_refund(session, failed_refund):
    output = run_command(session, "refunds", "list").output

    assert output.endswith("paypal\t€10.00\tfailed\tREFUND_FAILED_INSUFFICIENT_FUNDS\n")


def test_retry_command_sends_a_failed_refund_as_a_new_request(session, fake_paypal, refund):
    fake_paypal.captures.refund_outcome = "FAILED"
    run_outbox(session)
    fake_paypal.captures.refund_outcome = "COMPLETED"

    run_command(session, "refunds", "retry", refund.id)

    run_outbox(session)
    assert (refund.status, list_refunded_values(fake_paypal)) == ("completed", ["10.00"])


def test_concurrent_retry_commands_queue_one_attempt(app, session, failed_refund):
    arguments = ["refunds", "retry", str(failed_refund.id)]
    # Another retry has made this change and has not committed yet.
    failed_refund.status = RefundStatus.PENDING
    session.flush()

    result = run_during_transaction(session, partial(app.test_cli_runner().invoke, args=arguments))

    assert "is not a failed refund" in result.output


def test_complete_command_sends_no_money(session, fake_paypal, failed_refund):
    fake_paypal.captures.refund_outcome = "COMPLETED"

    run_command(session, "refunds", "complete", failed_refund.id)

    run_outbox(session)
    assert (failed_refund.status, list_refunded_values(fake_paypal)) == ("completed", [])


@pytest.mark.parametrize("command_name", ["retry", "complete"])
def test_command_refuses_a_refund_that_has_not_failed(session, pending_refund, command_name):
    result = run_command(session, "refunds", command_name, pending_refund.id)

    assert result.exit_code == 1


def test_refund_of_zero_completes_without_paypal(session, fake_paypal, payment_id):
    refund = request_refund(session, payment_id, 0)

    run_outbox(session)

    assert (refund.status, fake_paypal.get_calls("refund_capture")) == ("completed", [])


def test_sepa_refund_is_left_for_the_bank_export(session, fan_client, fake_paypal, shop):
    start_payment(fan_client, build_line(create_variant(session, shop)), paymentMethod="sepa")
    refund = request_refund(session, session.scalar(select(Payment.id)), 1000)

    run_outbox(session)

    assert (refund.status, fake_paypal.get_calls("refund_capture")) == ("pending", [])
