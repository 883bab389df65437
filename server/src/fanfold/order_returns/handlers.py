"""Emails about withdrawals and returns. The orders package sends the one about the refund."""

from sqlalchemy.orm import Session

from fanfold.auth.notifications import send_user_email
from fanfold.core.addresses import format_address_lines
from fanfold.core.outbox import subscribe_to
from fanfold.integrations.mail.email import Email
from fanfold.order_returns.events import (
    OrderReturnForwarded,
    OrderReturnRejected,
    OrderReturnRequested,
    WithdrawalReceived,
)
from fanfold.order_returns.models import RETURN_TIMEOUT
from fanfold.order_returns.queries import load_return
from fanfold.orders.emails import (
    build_buyer_button,
    build_creator_button,
    build_item_rows,
    build_tracking_rows,
)
from fanfold.orders.models import Order, OrderStatus
from fanfold.orders.views import load_order
from fanfold.settings import get_settings


@subscribe_to(WithdrawalReceived)
def send_withdrawal_receipt(session: Session, event: WithdrawalReceived) -> None:
    """Consumer law requires a receipt with the withdrawal's content, date and time."""
    order = load_order(session, event.order_id)
    email = Email(
        subject=f"We received your withdrawal from order #{order.number}",
        heading="Your withdrawal receipt",
        paragraphs=[
            f"On {event.received_at:%-d %B %Y at %H:%M} UTC, you withdrew from the purchase of "
            f"these items in order #{order.number} from {order.shop.display_name}.",
            _describe_next_step(order),
        ],
        rows=build_item_rows(order, event.quantity_by_item_id),
        button=build_buyer_button(order),
    )
    send_user_email(session, order.buyer_id, email)


@subscribe_to(OrderReturnRequested)
def send_return_requested_email(session: Session, event: OrderReturnRequested) -> None:
    order_return = load_return(session, event.order_return_id)
    order = order_return.order
    email = Email(
        subject=f"A return was requested for order #{order.number}",
        heading="A fan is returning items",
        paragraphs=[
            "The parcel goes to our warehouse, so your address stays private.",
            "The order's earnings stay pending until we have checked it.",
        ],
        rows=build_item_rows(order, order_return.quantity_by_item_id),
        button=build_creator_button(order),
    )
    send_user_email(session, order.shop.owner_id, email)


@subscribe_to(OrderReturnRejected)
def send_return_rejected_email(session: Session, event: OrderReturnRejected) -> None:
    order_return = load_return(session, event.order_return_id)
    order = order_return.order
    email = Email(
        subject=f"We couldn't accept your return for order #{order.number}",
        heading="We couldn't accept your return",
        paragraphs=[
            f"Reason: {order_return.rejection_reason}",
            f"If you disagree, write to {get_settings().company.support_email}.",
        ],
        rows=build_item_rows(order, order_return.quantity_by_item_id),
        button=build_buyer_button(order),
    )
    send_user_email(session, order.buyer_id, email)


@subscribe_to(OrderReturnForwarded)
def send_return_forwarded_email(session: Session, event: OrderReturnForwarded) -> None:
    order_return = load_return(session, event.order_return_id)
    order = order_return.order
    email = Email(
        subject=f"Returned items from order #{order.number} are on their way to you",
        heading="We've sent you a return",
        paragraphs=["If you want to sell these items again, add them to your stock on arrival."],
        rows=[
            *build_item_rows(order, order_return.quantity_by_item_id),
            *build_tracking_rows(order_return.forwarding_tracking),
        ],
        button=build_creator_button(order),
    )
    send_user_email(session, order.shop.owner_id, email)


def _describe_next_step(order: Order) -> str:
    if order.status is OrderStatus.CANCELLED:
        return "The order hadn't shipped yet, so we have cancelled it and are refunding you."
    address = ", ".join(format_address_lines(get_settings().company.warehouse_address))
    return (
        f"Send the items to {address}. The app has an address label to print; it doesn't "
        "include postage. We refund you when the parcel arrives, which must be within "
        f"{RETURN_TIMEOUT.days} days."
    )
