from datetime import timedelta

import pytest
from sqlalchemy import text

from fanfold.checkout.settlement import reverse_payment
from fanfold.core.clock import get_current_time
from fanfold.ledger.checkpoint_tasks import advance_ledger_checkpoints
from fanfold.payouts.service import mark_payout_failed
from fanfold.reports.ledger_checks import QUERY_BY_CHECK_NAME
from fanfold.reports.ledger_verification import verify_ledger
from tests.factories.catalog import create_variant
from tests.factories.orders import create_cancelled_order, create_paid_order, create_shipped_order
from tests.factories.payouts import create_pending_payout
from tests.support.accounting import disable_email_and_pdf_handlers, settle_bank_instructions
from tests.support.background import run_outbox, run_task
from tests.support.commands import run_command

CORRUPTIONS_BY_CHECK_NAME = {
    "payment_totals": [
        "UPDATE payments SET total_minor = total_minor + 1",
        "UPDATE payments SET currency = 'USD'",
    ],
    "collections": [
        "UPDATE payments SET collected_at = NULL",
        "UPDATE orders SET paid_at = NULL",
    ],
    "excess_refunds": ["UPDATE refunds SET amount_minor = amount_minor + 1"],
    "refund_amounts": ["UPDATE refunds SET amount_minor = amount_minor - 1"],
    "reversals": ["UPDATE orders SET reversed_at = NULL", "DELETE FROM payment_reversals"],
    "ledger_entries": [
        "UPDATE ledger_entries SET amount_minor = amount_minor + 1 WHERE type = 'sale'",
        "UPDATE ledger_entries SET currency = 'USD' WHERE type = 'sale'",
        "DELETE FROM ledger_entries WHERE type = 'refund'",
        "DELETE FROM ledger_entries WHERE type = 'reversal'",
        "DELETE FROM ledger_entries WHERE type = 'payout'",
        "DELETE FROM ledger_entries WHERE type = 'payout_failure'",
        "DELETE FROM payouts",
    ],
    "ledger_checkpoints": [
        "UPDATE ledger_checkpoints SET amount_minor = amount_minor + 1",
        "UPDATE ledger_checkpoints SET last_entry_id = last_entry_id + 1",
    ],
    "earnings_holds": [
        "UPDATE earnings_holds SET open_return_count = 1",
        "DELETE FROM earnings_holds",
    ],
    "bank_bookings": [
        "UPDATE bank_instructions SET amount_minor = amount_minor + 1",
        "UPDATE payouts SET status = 'pending' WHERE status = 'paid'",
    ],
    "invoices": [
        "DELETE FROM invoices WHERE type = 'invoice'",
        "DELETE FROM invoices WHERE type = 'credit_note' AND source_id = order_id",
        "DELETE FROM invoices WHERE type = 'credit_note' AND source_id != order_id",
        "UPDATE invoices SET net_minor = net_minor + 1, total_minor = total_minor + 1",
        "UPDATE invoices SET net_minor = net_minor + 1, vat_minor = vat_minor - 1",
    ],
    "invoice_numbers": ["UPDATE invoice_series SET issued_count = issued_count + 1"],
}


@pytest.fixture
def records(session, shop, tmp_path, monkeypatch):
    """Sales, a refund, a reversal, a paid payout and a failed payout, all invoiced."""
    disable_email_and_pdf_handlers(monkeypatch)
    variant = create_variant(session, shop)
    create_cancelled_order(session, variant)
    reverse_payment(session, create_shipped_order(session, variant).payment_id, "Chargeback")
    mark_payout_failed(session, create_pending_payout(session, shop).id, "Closed")
    create_pending_payout(session, shop)
    settle_bank_instructions(session, tmp_path)
    run_outbox(session)
    run_task(session, advance_ledger_checkpoints)


def find_failing_checks(session, corruption):
    """Return the names of the checks that fail after `corruption`, and roll it back."""
    for table_name in ("ledger_entries", "invoices"):
        session.execute(text(f"ALTER TABLE {table_name} DISABLE TRIGGER append_only"))
    session.execute(text(corruption))
    differences = verify_ledger(session, invoice_grace_period=timedelta(0))
    session.rollback()
    return {difference.check_name for difference in differences}


def test_consistent_records_have_no_differences(session, records):
    assert verify_ledger(session, invoice_grace_period=timedelta(0)) == []


@pytest.mark.parametrize("check_name", QUERY_BY_CHECK_NAME)
def test_check_finds_corruption(session, records, check_name):
    for corruption in CORRUPTIONS_BY_CHECK_NAME[check_name]:
        assert check_name in find_failing_checks(session, corruption), corruption


@pytest.mark.parametrize(("age_minutes", "expected_exit_code"), [(14, 0), (16, 1)])
def test_verify_command_allows_15_minutes_for_invoice(
    session, shop, time_machine, age_minutes, expected_exit_code
):
    create_paid_order(session, create_variant(session, shop))
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    assert run_command(session, "ledger", "verify").exit_code == expected_exit_code


def test_verify_command_names_record_and_amounts(session, shop):
    order = create_paid_order(session, create_variant(session, shop))
    order.earnings_minor = 2400

    output = run_command(session, "ledger", "verify").output

    assert output.splitlines() == [
        f"ledger_entries: EUR sale {order.id} of shop {shop.id}: expected 2400, found 2500",
        "Error: differences found: 1",
    ]
