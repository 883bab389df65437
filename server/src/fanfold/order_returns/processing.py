"""What staff do with a return at the warehouse. The caller holds its lock."""

from collections import Counter

from sqlalchemy.orm import Session

from fanfold.catalog.locks import lock_products
from fanfold.catalog.models import Tier
from fanfold.catalog.stock import StockKey, add_stock
from fanfold.core.clock import get_current_time
from fanfold.core.errors import ConflictError
from fanfold.core.outbox import publish_event
from fanfold.ledger.service import adjust_open_return_count
from fanfold.order_returns.events import OrderReturnForwarded, OrderReturnRejected
from fanfold.order_returns.live_updates import invalidate_returns
from fanfold.order_returns.models import OrderReturn, OrderReturnStatus
from fanfold.orders.carriers import Carrier
from fanfold.orders.refunds import refund_items


class InvalidReturnStatusError(ConflictError):
    code = "invalid_return_status"


def refund_return(session: Session, order_return: OrderReturn) -> None:
    """Refund the received units. Premium ones go back in stock, and Basic ones await forwarding."""
    require_open_return(order_return)
    order = order_return.order
    if order.reversed_at is not None:
        raise ConflictError(
            "The buyer already has this money back through a payment reversal. "
            "Reject the return instead."
        )
    order_return.order_refund = refund_items(session, order, order_return.quantity_by_item_id)
    _resolve_return(session, order_return, OrderReturnStatus.REFUNDED)
    _restock_or_forward_units(session, order_return)


def reject_return(session: Session, order_return: OrderReturn, reason: str) -> None:
    require_open_return(order_return)
    order_return.rejection_reason = reason
    _resolve_return(session, order_return, OrderReturnStatus.REJECTED)
    publish_event(session, OrderReturnRejected(order_return_id=order_return.id))


def forward_return(
    session: Session, order_return: OrderReturn, carrier: Carrier, tracking_number: str
) -> None:
    require_awaiting_forwarding(order_return)
    order_return.is_awaiting_forwarding = False
    order_return.forwarding_carrier = carrier
    order_return.forwarding_tracking_number = tracking_number
    publish_event(session, OrderReturnForwarded(order_return_id=order_return.id))
    invalidate_returns(session, order_return.order)


def require_open_return(order_return: OrderReturn) -> None:
    if order_return.status is not OrderReturnStatus.REQUESTED:
        raise InvalidReturnStatusError(f"This return has already been {order_return.status}.")


def require_awaiting_forwarding(order_return: OrderReturn) -> None:
    if not order_return.is_awaiting_forwarding:
        raise InvalidReturnStatusError("This return isn't waiting to be sent to the creator.")


def _resolve_return(session: Session, order_return: OrderReturn, status: OrderReturnStatus) -> None:
    order_return.status = status
    order_return.resolved_at = get_current_time()
    adjust_open_return_count(session, order_return.order_id, -1)
    invalidate_returns(session, order_return.order)


def _restock_or_forward_units(session: Session, order_return: OrderReturn) -> None:
    order, quantity_by_item_id = order_return.order, order_return.quantity_by_item_id
    items = [item for item in order.items if item.id in quantity_by_item_id]
    products = lock_products(session, {item.product_id for item in items})
    # A product that has become Basic since the sale cannot sell warehouse stock.
    if order.tier is Tier.BASIC or any(product.tier is Tier.BASIC for product in products):
        order_return.is_awaiting_forwarding = True
        return
    quantity_by_key: Counter[StockKey] = Counter()
    for item in items:
        quantity_by_key[StockKey(item.variant_id, Tier.PREMIUM)] += quantity_by_item_id[item.id]
    add_stock(session, quantity_by_key)
