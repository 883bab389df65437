from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from fanfold.checkout.settlement import fail_payment
from fanfold.payments.models import Payment, Refund, RefundStatus
from tests.factories.payouts import create_pending_payout
from tests.support.background import run_outbox
from tests.support.commands import run_command
from tests.support.payouts import get_available_minor


@pytest.fixture
def payout(session, shop):
    return create_pending_payout(session, shop)


@pytest.fixture
def payout_transfer(payout, export_entries):
    [entry] = export_entries()
    return entry


@pytest.fixture
def refund_transfer(due_refund, export_entries):
    [entry] = export_entries()
    return entry


def test_collection_pays_order(order, collection, import_entries):
    import_entries(collection)

    assert order.status == "paid"


def test_return_in_same_statement_fails_order(session, order, collection, import_entries):
    import_entries(collection, collection.build_return("AM04"))

    payment = session.get_one(Payment, order.payment_id)
    assert order.status == "failed"
    assert payment.failure_reason == "There wasn't enough money in the bank account."


def test_return_after_collection_reverses_order(session, shop, order, collection, import_entries):
    import_entries(collection)

    import_entries(collection.build_return("MD06"))

    assert order.status == "cancelled"
    assert get_available_minor(session, shop) == 0


def test_return_with_bank_fee_is_applied(order, collection, import_entries):
    import_entries(replace(collection.build_return("AM04"), amount="32.75"))

    assert order.status == "failed"


def test_return_without_reason_code_is_applied(order, collection, import_entries):
    import_entries(collection.build_return(None))

    assert order.status == "failed"


def test_collection_imported_after_its_return_refunds_nothing(session, collection, import_entries):
    import_entries(collection.build_return("AM04"))

    import_entries(collection)

    assert session.scalars(select(Refund)).all() == []


def test_money_arriving_after_timeout_is_refunded(
    session, order, collection, export_entries, import_entries, time_machine
):
    fail_payment(session, order.payment_id, "The payment didn't arrive in time.")
    import_entries(collection)
    time_machine.shift(timedelta(days=8))

    [transfer] = export_entries()

    assert (transfer.is_credit, transfer.amount) == (False, "29.75")
    assert order.status == "failed"


def test_booked_transfer_completes_refund(refund, refund_transfer, import_entries):
    import_entries(refund_transfer)

    assert refund.status == "completed"


def test_returned_transfer_fails_refund(refund, refund_transfer, import_entries):
    import_entries(refund_transfer.build_return("AC04"))

    assert (refund.status, refund.failure_reason) == ("failed", "AC04")


def test_retried_refund_is_exported_again(refund, refund_transfer, export_entries, import_entries):
    import_entries(refund_transfer.build_return("AC06"))

    refund.status = RefundStatus.PENDING

    assert len(export_entries()) == 1


def test_returned_debit_completes_unsent_refund(refund, collection, import_entries):
    import_entries(collection.build_return("MD06"))

    assert refund.status == "completed"


def test_returned_debit_emails_support_about_exported_refund(
    session, inbox, collection, refund_transfer, import_entries
):
    import_entries(collection.build_return("MD06"))
    run_outbox(session)

    [email] = inbox.get_emails("support@example.com")
    assert "after a refund of €29.75 was exported" in email.text


def test_refund_returned_after_its_debit_is_not_owed_again(
    refund, collection, refund_transfer, import_entries
):
    import_entries(collection.build_return("MD06"))

    import_entries(refund_transfer.build_return("AC04"))

    assert refund.status == "completed"


def test_booked_transfer_pays_payout(payout, payout_transfer, import_entries):
    import_entries(payout_transfer)

    assert payout.status == "paid"


def test_return_of_paid_payout_restores_balance(
    session, shop, payout, payout_transfer, import_entries
):
    import_entries(payout_transfer)

    import_entries(payout_transfer.build_return("AC04"))

    assert (payout.status, payout.failure_reason) == ("failed", "The bank account is closed.")
    assert get_available_minor(session, shop) == 2500


def test_reject_fails_payout_with_reason(session, payout, payout_transfer):
    run_command(session, "bank", "reject", payout_transfer.end_to_end_id, "--code", "be01")

    assert payout.failure_reason == "The name doesn't match the bank account."


def test_reject_refuses_booked_instruction(session, payout, payout_transfer, import_entries):
    import_entries(payout_transfer)

    result = run_command(session, "bank", "reject", payout_transfer.end_to_end_id)

    assert result.exit_code == 1
    assert payout.status == "paid"


def test_booking_of_rejected_instruction_is_listed(session, payout_transfer, import_entries):
    run_command(session, "bank", "reject", payout_transfer.end_to_end_id)

    assert "ignored, because this payout is recorded as returned" in import_entries(payout_transfer)
