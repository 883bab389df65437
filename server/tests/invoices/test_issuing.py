from functools import partial

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import DBAPIError

from fanfold.core.database import create_session
from fanfold.core.money import Currency
from fanfold.core.outbox import OutboxMessage, publish_event
from fanfold.invoices.issuing import issue_invoice, lock_order_for_invoicing
from fanfold.invoices.models import Invoice
from fanfold.orders.events import OrderPaid, OrderRefunded
from fanfold.orders.settlement import reverse_orders
from tests.factories.catalog import create_variant
from tests.factories.orders import (
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
    refund_units,
)
from tests.support.background import run_outbox
from tests.support.concurrency import run_concurrently


def get_total_by_number(session):
    return dict(session.execute(select(Invoice.number, Invoice.total_minor)).all())


def issue_invoice_in_transaction(order_id, *, should_commit=True):
    with create_session() as session:
        issue_invoice(session, lock_order_for_invoicing(session, order_id))
        if should_commit:
            session.commit()


def test_paid_order_gets_invoice(session, variant):
    create_paid_order(session, variant)

    run_outbox(session)

    assert get_total_by_number(session) == {"INV-2027-000001": 2975}


def test_issue_invoice_rejects_unpaid_order(session, variant):
    order = create_pending_order(session, variant)

    with pytest.raises(ValueError, match="must be paid, got status pending_payment"):
        issue_invoice(session, order)


def test_repeated_event_issues_one_invoice(session, variant):
    order = create_paid_order(session, variant)
    publish_event(session, OrderPaid(order_id=order.id))

    run_outbox(session)

    assert list(get_total_by_number(session)) == ["INV-2027-000001"]


def test_concurrent_handlers_issue_one_invoice(session, variant):
    order = create_paid_order(session, variant)

    run_concurrently(session, [partial(issue_invoice_in_transaction, order.id)] * 2)

    assert list(get_total_by_number(session)) == ["INV-2027-000001"]


def test_20_concurrent_invoices_with_one_rollback_leave_no_gap(session, variant):
    functions = [
        partial(issue_invoice_in_transaction, create_paid_order(session, variant).id)
        for _ in range(20)
    ]
    functions[7] = partial(functions[7], should_commit=False)

    run_concurrently(session, functions)
    # Retries the invoice that was rolled back, which reveals a gap at the end too.
    run_outbox(session)

    expected_numbers = [f"INV-2027-{index:06}" for index in range(1, 21)]
    assert sorted(get_total_by_number(session)) == expected_numbers


def test_numbers_restart_at_new_year_in_company_time_zone(session, variant, time_machine):
    for timestamp in ("2027-12-31T22:30Z", "2027-12-31T23:30Z"):
        time_machine.move_to(timestamp)
        issue_invoice_in_transaction(create_paid_order(session, variant).id)

    assert sorted(get_total_by_number(session)) == ["INV-2027-000001", "INV-2028-000001"]


@pytest.mark.parametrize("statement", [update(Invoice).values(number="X"), delete(Invoice)])
def test_database_refuses_to_change_invoice(session, variant, statement):
    issue_invoice_in_transaction(create_paid_order(session, variant).id)

    with pytest.raises(DBAPIError, match="table invoices is append-only"):
        session.execute(statement)


def test_credit_note_for_jpy_cancellation_equals_invoice(session, shop):
    variant = create_variant(session, shop, currency=Currency.JPY, price_minor=3333)
    create_cancelled_order(session, variant)

    run_outbox(session)

    assert get_total_by_number(session) == {"INV-2027-000001": 4561, "CN-2027-000001": -4561}


def test_each_partial_refund_gets_credit_note(session, variant):
    order = create_delivered_order(session, variant, quantity=2)
    refund_units(session, order, 1)
    refund_units(session, order, 1)

    run_outbox(session)

    assert get_total_by_number(session) == {
        "INV-2027-000001": 5355,
        "CN-2027-000001": -2380,
        "CN-2027-000002": -2975,
    }


def test_repeated_event_issues_one_credit_note(session, variant):
    refund = refund_units(session, create_delivered_order(session, variant), 1)
    publish_event(session, OrderRefunded(order_refund_id=refund.id))

    run_outbox(session)

    assert sorted(get_total_by_number(session)) == ["CN-2027-000001", "INV-2027-000001"]


def test_credit_note_handler_issues_missing_invoice(session, variant):
    create_cancelled_order(session, variant)
    session.execute(
        delete(OutboxMessage).where(OutboxMessage.handler_name != "credit_refunded_order")
    )

    run_outbox(session)

    assert sorted(get_total_by_number(session)) == ["CN-2027-000001", "INV-2027-000001"]


def test_reversal_credits_what_was_not_refunded(session, variant):
    order = create_delivered_order(session, variant, quantity=3)
    refund_units(session, order, 1)
    reverse_orders(session, order.payment_id)

    run_outbox(session)

    assert get_total_by_number(session) == {
        "INV-2027-000001": 7735,
        "CN-2027-000001": -2380,
        "CN-2027-000002": -5355,
    }


def test_reversal_after_full_refund_adds_no_credit_note(session, variant):
    order = create_delivered_order(session, variant)
    refund_units(session, order, 1)
    reverse_orders(session, order.payment_id)

    run_outbox(session)

    assert sorted(get_total_by_number(session)) == ["CN-2027-000001", "INV-2027-000001"]
