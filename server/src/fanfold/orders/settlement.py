"""Applies the result of a payment to its orders. The caller holds the payment's lock."""

from collections import Counter
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy.orm import Session, selectinload

from fanfold.catalog.stock import StockKey, add_stock
from fanfold.core.database import select_for_update
from fanfold.core.outbox import publish_event
from fanfold.ledger.models import LedgerEntry, LedgerEntryType
from fanfold.orders.events import OrderPaid
from fanfold.orders.models import Order, OrderStatus
from fanfold.orders.transitions import transition_order


def mark_orders_paid(session: Session, payment_id: UUID) -> Sequence[Order]:
    orders = lock_payment_orders(session, payment_id)
    for order in orders:
        transition_order(session, order, OrderStatus.PAID)
        session.add(
            LedgerEntry(
                shop_id=order.shop_id,
                type=LedgerEntryType.SALE,
                source_id=order.id,
                order_id=order.id,
                currency=order.listing_currency,
                amount_minor=order.earnings_minor,
            )
        )
        publish_event(session, OrderPaid(order_id=order.id))
    return orders


def mark_orders_failed(session: Session, payment_id: UUID) -> Sequence[Order]:
    orders = lock_payment_orders(session, payment_id)
    for order in orders:
        transition_order(session, order, OrderStatus.FAILED)
    add_stock(session, sum_quantities(orders))
    return orders


def lock_payment_orders(session: Session, payment_id: UUID) -> Sequence[Order]:
    return session.scalars(
        select_for_update(Order)
        .where(Order.payment_id == payment_id)
        .order_by(Order.number)
        .options(selectinload(Order.items))
    ).all()


def sum_quantities(orders: Iterable[Order]) -> Counter[StockKey]:
    quantity_by_key: Counter[StockKey] = Counter()
    for order in orders:
        for item in order.items:
            quantity_by_key[StockKey(item.variant_id, order.tier)] += item.quantity
    return quantity_by_key
