"""Ships and delivers locked orders."""

from datetime import timedelta

from sqlalchemy.orm import Session

from fanfold.core.outbox import publish_event
from fanfold.ledger.service import set_clearing_time
from fanfold.orders.carriers import Carrier
from fanfold.orders.events import OrderShipped, TrackingCorrected
from fanfold.orders.locks import lock_orders
from fanfold.orders.models import Order, OrderStatus
from fanfold.orders.transitions import InvalidTransitionError, invalidate_order, transition_order
from fanfold.settings import get_settings


def mark_order_shipped(
    session: Session, order: Order, carrier: Carrier, tracking_number: str
) -> None:
    transition_order(session, order, OrderStatus.SHIPPED)
    order.carrier = carrier
    order.tracking_number = tracking_number
    publish_event(session, OrderShipped(order_id=order.id))


def correct_tracking(
    session: Session, order: Order, carrier: Carrier, tracking_number: str
) -> None:
    if order.status is not OrderStatus.SHIPPED:
        raise InvalidTransitionError(order.status)
    if (order.carrier, order.tracking_number) == (carrier, tracking_number):
        return
    order.carrier = carrier
    order.tracking_number = tracking_number
    publish_event(session, TrackingCorrected(order_id=order.id))
    invalidate_order(session, order)


def mark_order_delivered(session: Session, order: Order) -> None:
    delivered_at = transition_order(session, order, OrderStatus.DELIVERED)
    order.return_deadline = delivered_at + timedelta(days=get_settings().return_window_days)
    set_clearing_time(session, order.id, order.return_deadline)


def mark_parcel_delivered(session: Session, carrier: Carrier, tracking_number: str) -> None:
    """Deliver every shipped order with this tracking number. Orders can share a parcel."""
    orders = lock_orders(
        session,
        Order.status == OrderStatus.SHIPPED,
        Order.carrier == carrier,
        Order.tracking_number == tracking_number,
    )
    for order in orders:
        mark_order_delivered(session, order)
