"""Cancels paid orders before they ship."""

from sqlalchemy.orm import Session

from fanfold.catalog.stock import add_stock
from fanfold.core.errors import ConflictError
from fanfold.orders.models import CancellationSource, Order
from fanfold.orders.refunds import refund_items
from fanfold.orders.settlement import mark_order_cancelled, sum_quantities


class PersonalizedOrderError(ConflictError):
    code = "personalized_order"
    message = "This order has a personalized item. Message the shop to ask for a cancellation."


def cancel_and_refund_order(session: Session, order: Order, source: CancellationSource) -> None:
    """Cancel a locked order, refund its total and restock its items."""
    if source is CancellationSource.BUYER and has_personalized_item(order):
        raise PersonalizedOrderError
    mark_order_cancelled(session, order, source)
    refund_items(session, order, order.quantity_by_item_id)
    add_stock(session, sum_quantities([order]))


def has_personalized_item(order: Order) -> bool:
    return any(item.personalization_text for item in order.items)
