from sqlalchemy.orm import Session, selectinload

from fanfold.auth.notifications import send_user_email
from fanfold.core.outbox import subscribe_to
from fanfold.orders.emails import (
    build_cancelled_sale_email,
    build_new_order_email,
    build_refunded_email,
    build_reversed_purchase_email,
    build_reversed_sale_email,
    build_shipped_email,
    build_tracking_corrected_email,
)
from fanfold.orders.events import (
    OrderCancelled,
    OrderPaid,
    OrderRefunded,
    OrderReversed,
    OrderShipped,
    TrackingCorrected,
)
from fanfold.orders.models import CancellationSource, OrderRefund, OrderStatus
from fanfold.orders.views import load_order


@subscribe_to(OrderPaid)
def send_new_order_email(session: Session, event: OrderPaid) -> None:
    order = load_order(session, event.order_id)
    # A delayed message must not ask the creator to ship an order that has been cancelled since.
    if order.status is not OrderStatus.CANCELLED:
        send_user_email(session, order.shop.owner_id, build_new_order_email(order))


@subscribe_to(OrderShipped)
def send_order_shipped_email(session: Session, event: OrderShipped) -> None:
    order = load_order(session, event.order_id)
    send_user_email(session, order.buyer_id, build_shipped_email(order))


@subscribe_to(TrackingCorrected)
def send_tracking_corrected_email(session: Session, event: TrackingCorrected) -> None:
    order = load_order(session, event.order_id)
    send_user_email(session, order.buyer_id, build_tracking_corrected_email(order))


@subscribe_to(OrderRefunded)
def send_order_refunded_email(session: Session, event: OrderRefunded) -> None:
    refund = session.get_one(
        OrderRefund, event.order_refund_id, options=[selectinload(OrderRefund.items)]
    )
    order = load_order(session, refund.order_id)
    send_user_email(session, order.buyer_id, build_refunded_email(order, refund))


@subscribe_to(OrderCancelled)
def send_cancelled_sale_email(session: Session, event: OrderCancelled) -> None:
    if event.source is not CancellationSource.CREATOR:
        order = load_order(session, event.order_id)
        email = build_cancelled_sale_email(order, event.source)
        send_user_email(session, order.shop.owner_id, email)


@subscribe_to(OrderCancelled)
def send_reversed_purchase_email(session: Session, event: OrderCancelled) -> None:
    # The refund email covers the other sources.
    if event.source is CancellationSource.PAYMENT_REVERSAL:
        order = load_order(session, event.order_id)
        send_user_email(session, order.buyer_id, build_reversed_purchase_email(order))


@subscribe_to(OrderReversed)
def send_reversed_sale_email(session: Session, event: OrderReversed) -> None:
    order = load_order(session, event.order_id)
    # The cancellation email covers the reversal of an unshipped order.
    if order.status is not OrderStatus.CANCELLED:
        send_user_email(session, order.shop.owner_id, build_reversed_sale_email(order))
