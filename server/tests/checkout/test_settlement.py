import pytest
from sqlalchemy import select

from fanfold.checkout.settlement import fail_payment, record_collection, reverse_payment
from fanfold.orders.models import Order
from fanfold.payments.models import Payment, Refund
from tests.support.accounting import list_ledger_amounts


@pytest.fixture
def payment_id(session, sepa_payment):
    return session.scalar(select(Payment.id))


def test_repeated_collection_credits_the_ledger_once(session, payment_id):
    record_collection(session, payment_id)
    record_collection(session, payment_id)

    assert list_ledger_amounts(session) == [2500]


def test_repeated_failure_releases_the_stock_once(session, variant, payment_id):
    fail_payment(session, payment_id, "Declined")
    fail_payment(session, payment_id, "Declined")
    session.commit()

    assert variant.stock == 10


def test_paid_payment_does_not_fail(session, payment_id):
    record_collection(session, payment_id)

    fail_payment(session, payment_id, "Declined")

    assert session.scalar(select(Order.status)) == "paid"


def test_money_arriving_after_the_timeout_is_refunded_once(session, payment_id):
    fail_payment(session, payment_id, "Timed out")

    record_collection(session, payment_id)
    record_collection(session, payment_id)

    assert session.scalars(select(Refund.amount_minor)).all() == [2975]
    assert session.scalar(select(Order.status)) == "failed"


def test_repeated_reversal_debits_the_ledger_once(session, payment_id):
    record_collection(session, payment_id)

    reverse_payment(session, payment_id, "Returned")
    reverse_payment(session, payment_id, "Returned")

    assert list_ledger_amounts(session) == [2500, -2500]


def test_collection_reported_after_its_reversal_is_not_refunded(session, payment_id):
    reverse_payment(session, payment_id, "Returned")

    record_collection(session, payment_id)

    assert session.scalar(select(Order.status)) == "failed"
    assert session.scalars(select(Refund)).all() == []
