"""Refunds some or all units of an order.

Each amount is what is due for all units refunded so far, less what earlier refunds gave back.
Rounding errors therefore never accumulate, and refunding every unit returns exactly the total.
"""

from collections import Counter
from collections.abc import Mapping
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanfold.core.money import Currency, round_amount
from fanfold.core.outbox import publish_event
from fanfold.orders.earnings import debit_refund
from fanfold.orders.events import OrderRefunded
from fanfold.orders.models import Order, OrderItem, OrderRefund, OrderRefundItem
from fanfold.payments.refunds import request_refund


class ItemShare(NamedTuple):
    subtotal_minor: int
    revenue_minor: int


class OrderShare(NamedTuple):
    subtotal_minor: int
    shipping_minor: int
    vat_minor: int
    duties_minor: int
    total_minor: int
    revenue_minor: int
    earnings_minor: int


def refund_items(
    session: Session, order: Order, quantity_by_item_id: Mapping[UUID, int]
) -> OrderRefund:
    """Refund units of a locked order to the buyer, and debit the creator's earnings for them."""
    order_refund = calculate_refund(session, order, quantity_by_item_id)
    order_refund.refund = request_refund(session, order.payment_id, order_refund.total_minor)
    session.add(order_refund)
    session.flush()
    debit_refund(session, order, order_refund)
    publish_event(session, OrderRefunded(order_refund_id=order_refund.id))
    return order_refund


def calculate_refund(
    session: Session, order: Order, quantity_by_item_id: Mapping[UUID, int]
) -> OrderRefund:
    """Return the refund that is due for the units, without adding it to the session."""
    quantities_before = _sum_refunded_quantities(session, order.id)
    quantities_after = quantities_before + Counter(quantity_by_item_id)
    before = _calculate_order_share(order, quantities_before)
    after = _calculate_order_share(order, quantities_after)
    return OrderRefund(
        order_id=order.id,
        subtotal_minor=after.subtotal_minor - before.subtotal_minor,
        shipping_minor=after.shipping_minor - before.shipping_minor,
        vat_minor=after.vat_minor - before.vat_minor,
        duties_minor=after.duties_minor - before.duties_minor,
        total_minor=after.total_minor - before.total_minor,
        revenue_minor=after.revenue_minor - before.revenue_minor,
        earnings_minor=after.earnings_minor - before.earnings_minor,
        items=[
            _build_refund_item(order, item, quantities_before[item.id], quantities_after[item.id])
            for item in order.items
            if item.id in quantity_by_item_id
        ],
    )


def _sum_refunded_quantities(session: Session, order_id: UUID) -> Counter[UUID]:
    rows = session.execute(
        select(OrderRefundItem.order_item_id, func.sum(OrderRefundItem.quantity).label("quantity"))
        .join(OrderRefund)
        .where(OrderRefund.order_id == order_id)
        .group_by(OrderRefundItem.order_item_id)
    )
    return Counter({row.order_item_id: row.quantity for row in rows})


def _build_refund_item(
    order: Order, item: OrderItem, quantity_before: int, quantity_after: int
) -> OrderRefundItem:
    before = _calculate_item_share(order, item, quantity_before)
    after = _calculate_item_share(order, item, quantity_after)
    return OrderRefundItem(
        order_item_id=item.id,
        quantity=quantity_after - quantity_before,
        subtotal_minor=after.subtotal_minor - before.subtotal_minor,
        revenue_minor=after.revenue_minor - before.revenue_minor,
    )


def _calculate_order_share(order: Order, quantities: Counter[UUID]) -> OrderShare:
    """Return what is due for `quantities`. Shipping and duties are due only for all units."""
    if all(quantities[item.id] == item.quantity for item in order.items):
        return OrderShare(
            subtotal_minor=order.subtotal_minor,
            shipping_minor=order.shipping_minor,
            vat_minor=order.vat_minor,
            duties_minor=order.duties_minor,
            total_minor=order.total_minor,
            revenue_minor=order.revenue_minor,
            earnings_minor=order.earnings_minor,
        )
    shares = [_calculate_item_share(order, item, quantities[item.id]) for item in order.items]
    subtotal_minor = sum(share.subtotal_minor for share in shares)
    revenue_minor = sum(share.revenue_minor for share in shares)
    taxable_minor = order.subtotal_minor + order.shipping_minor
    vat_minor = _prorate_amount(order.vat_minor, subtotal_minor, taxable_minor, order.currency)
    fee_minor = _prorate_amount(
        order.fee_minor, revenue_minor, order.revenue_minor, order.listing_currency
    )
    return OrderShare(
        subtotal_minor=subtotal_minor,
        shipping_minor=0,
        vat_minor=vat_minor,
        duties_minor=0,
        total_minor=subtotal_minor + vat_minor,
        revenue_minor=revenue_minor,
        earnings_minor=revenue_minor - fee_minor,
    )


def _calculate_item_share(order: Order, item: OrderItem, quantity: int) -> ItemShare:
    if quantity > item.quantity:
        raise ValueError(f"quantity must be at most {item.quantity}, got {quantity}")
    return ItemShare(
        _prorate_amount(item.subtotal_minor, quantity, item.quantity, order.currency),
        _prorate_amount(item.revenue_minor, quantity, item.quantity, order.listing_currency),
    )


def _prorate_amount(amount_minor: int, numerator: int, denominator: int, currency: Currency) -> int:
    if numerator == denominator:
        return amount_minor
    return round_amount(Decimal(amount_minor) * numerator / denominator, currency)
