from sqlalchemy import select

from fanfold.orders.locks import lock_order
from fanfold.orders.refunds import refund_items
from fanfold.orders.settlement import reverse_orders
from fanfold.payments.models import Refund
from tests.factories.orders import (
    create_cancelled_order,
    create_paid_order,
    create_paid_orders,
    create_shipped_order,
)
from tests.support.accounting import list_ledger_amounts


def test_reversal_cancels_unshipped_orders_without_a_refund(session, variant, premium_variant):
    orders = create_paid_orders(session, [variant, premium_variant])

    reverse_orders(session, orders[0].payment_id)

    assert [order.status for order in orders] == ["cancelled", "cancelled"]
    assert session.scalars(select(Refund)).all() == []


def test_reversal_restocks_an_unshipped_order(session, variant):
    reverse_orders(session, create_paid_order(session, variant).payment_id)
    session.commit()

    assert variant.stock == 10


def test_reversal_keeps_the_status_and_stock_of_a_shipped_order(session, variant):
    order = create_shipped_order(session, variant)

    reverse_orders(session, order.payment_id)
    session.commit()

    assert (order.status, variant.stock) == ("shipped", 9)


def test_repeated_reversal_debits_the_ledger_once(session, variant):
    order = create_shipped_order(session, variant)

    reverse_orders(session, order.payment_id)
    reverse_orders(session, order.payment_id)

    assert list_ledger_amounts(session) == [2500, -2500]


def test_reversal_of_a_cancelled_order_debits_nothing_more(session, variant):
    reverse_orders(session, create_cancelled_order(session, variant).payment_id)

    assert list_ledger_amounts(session) == [2500, -2500]


def test_reversal_after_a_partial_refund_debits_the_remainder(session, variant):
    order = lock_order(session, create_shipped_order(session, variant, quantity=2).id)
    refund_items(session, order, {order.items[0].id: 1})

    reverse_orders(session, order.payment_id)

    assert list_ledger_amounts(session) == [4500, -2000, -2500]
