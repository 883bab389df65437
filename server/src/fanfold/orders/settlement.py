"""Applies the result of a payment to its orders. The caller holds the payment's lock."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.catalog.stock import StockKey, add_stock
from fanfold.core.clock import get_current_time
from fanfold.core.outbox import publish_event
from fanfold.ledger.service import set_clearing_time
from fanfold.orders.earnings import credit_sale, debit_reversal
from fanfold.orders.editions import assign_edition_numbers, release_edition_numbers
from fanfold.orders.events import OrderCancelled, OrderPaid, OrderReversed
from fanfold.orders.locks import lock_payment_orders
from fanfold.orders.models import ACTIVE_STATUSES, CancellationSource, Order, OrderStatus
from fanfold.orders.transitions import invalidate_order, transition_order


def mark_orders_paid(session: Session, payment_id: UUID) -> None:
    orders = lock_payment_orders(session, payment_id)
    for order in orders:
        transition_order(session, order, OrderStatus.PAID)
        credit_sale(session, order)
        publish_event(session, OrderPaid(order_id=order.id))
    assign_edition_numbers(session, orders)


def mark_orders_failed(session: Session, payment_id: UUID) -> None:
    orders = lock_payment_orders(session, payment_id)
    for order in orders:
        transition_order(session, order, OrderStatus.FAILED)
    add_stock(session, sum_quantities(orders))


def reverse_orders(session: Session, payment_id: UUID) -> None:
    """Debit each order's remaining earnings once, and cancel unshipped ones without a refund."""
    orders = [
        order
        for order in lock_payment_orders(session, payment_id)
        if order.status in ACTIVE_STATUSES and order.reversed_at is None
    ]
    for order in orders:
        order.reversed_at = get_current_time()
        debit_reversal(session, order)
        publish_event(session, OrderReversed(order_id=order.id))
        invalidate_order(session, order)
    unshipped_orders = [order for order in orders if order.status is OrderStatus.PAID]
    for order in unshipped_orders:
        mark_order_cancelled(session, order, CancellationSource.PAYMENT_REVERSAL)
    add_stock(session, sum_quantities(unshipped_orders))


def mark_order_cancelled(session: Session, order: Order, source: CancellationSource) -> None:
    """Cancel a locked order. The caller accounts for its money and its stock."""
    transition_order(session, order, OrderStatus.CANCELLED)
    order.cancellation_source = source
    release_edition_numbers(session, order)
    set_clearing_time(session, order.id, get_current_time())
    publish_event(session, OrderCancelled(order_id=order.id, source=source))


def sum_quantities(orders: Iterable[Order]) -> Counter[StockKey]:
    quantity_by_key: Counter[StockKey] = Counter()
    for order in orders:
        for item in order.items:
            quantity_by_key[StockKey(item.variant_id, order.tier)] += item.quantity
    return quantity_by_key
