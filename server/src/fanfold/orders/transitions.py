"""The only code that changes an order's status."""

from datetime import datetime

from sqlalchemy.orm import Session

from fanfold.catalog.models import Tier
from fanfold.core.clock import get_current_time
from fanfold.core.errors import ConflictError
from fanfold.core.live_updates import STAFF_ROOM, get_shop_room, get_user_room, invalidate_resources
from fanfold.orders.models import Order, OrderEvent, OrderStatus

NEXT_STATUSES: dict[OrderStatus, set[OrderStatus]] = {
    OrderStatus.PENDING_PAYMENT: {OrderStatus.PAID, OrderStatus.FAILED},
    OrderStatus.PAID: {OrderStatus.SHIPPED, OrderStatus.CANCELLED},
    OrderStatus.SHIPPED: {OrderStatus.DELIVERED},
    OrderStatus.DELIVERED: set(),
    OrderStatus.CANCELLED: set(),
    OrderStatus.FAILED: set(),
}
REFUSAL_MESSAGE_BY_STATUS = {
    OrderStatus.PENDING_PAYMENT: "This order hasn't been paid yet.",
    OrderStatus.PAID: "This order hasn't shipped yet.",
    OrderStatus.SHIPPED: "This order has already shipped.",
    OrderStatus.DELIVERED: "This order has already been delivered.",
    OrderStatus.CANCELLED: "This order has been cancelled.",
    OrderStatus.FAILED: "The payment for this order failed.",
}


class InvalidTransitionError(ConflictError):
    code = "invalid_order_status"

    def __init__(self, current_status: OrderStatus) -> None:
        super().__init__(REFUSAL_MESSAGE_BY_STATUS[current_status])


def transition_order(session: Session, order: Order, status: OrderStatus) -> datetime:
    """Move a locked order to `status` and return the time, or raise InvalidTransitionError."""
    if status not in NEXT_STATUSES[order.status]:
        raise InvalidTransitionError(order.status)

    now = get_current_time()
    order.status = status
    match status:
        case OrderStatus.PAID:
            order.paid_at = now
        case OrderStatus.SHIPPED:
            order.shipped_at = now
        case OrderStatus.DELIVERED:
            order.delivered_at = now
    session.add(OrderEvent(order_id=order.id, status=status, created_at=now))
    invalidate_order(session, order)
    return now


def invalidate_order(session: Session, order: Order) -> None:
    rooms = [get_user_room(order.buyer_id), get_shop_room(order.shop_id)]
    if order.tier is Tier.PREMIUM:
        rooms.append(STAFF_ROOM)
    invalidate_resources(session, rooms, ["orders", "payouts", "products", "stats"])
