"""Loads and builds the parts that each audience's view of an order has."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session, joinedload, selectinload, undefer

from fanfold.core.addresses import Address, format_address_lines
from fanfold.core.database import fetch_one
from fanfold.core.pagination import Keyset
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.orders.models import Order, OrderItem, OrderStatus
from fanfold.orders.schemas import (
    FormattedAddress,
    OrderItemEdition,
    OrderItemPreview,
    TimelineEntry,
)
from fanfold.settings import get_settings

NEWEST_FIRST = Keyset(Order.number)
OLDEST_FIRST = Keyset(Order.number, is_descending=False)
ITEM_PREVIEWS = (
    select(
        OrderItem.order_id,
        OrderItem.id,
        OrderItem.title,
        OrderItem.variant_label,
        OrderItem.image_id,
        OrderItem.quantity,
    )
    .where(OrderItem.order_id == any_(bindparam("order_ids", type_=ARRAY(Uuid))))
    .order_by(OrderItem.position)
)


def load_order(session: Session, order_id: UUID, *conditions: ColumnElement[bool]) -> Order:
    """Load the order and its relationships. Raise NotFoundError unless it meets `conditions`."""
    return fetch_one(
        session,
        select(Order)
        .where(Order.id == order_id, *conditions)
        .options(
            undefer(Order.shipping_address),
            joinedload(Order.shop),
            joinedload(Order.payment),
            selectinload(Order.events),
            selectinload(Order.items).joinedload(OrderItem.edition_numbers),
        ),
    )


def load_item_previews(
    session: Session, order_ids: list[UUID]
) -> dict[UUID, list[OrderItemPreview]]:
    rows = session.execute(ITEM_PREVIEWS, {"order_ids": order_ids}).all()
    previews_by_order_id = defaultdict(list)
    for order_id, item_id, title, variant_label, image_id, quantity in rows:
        previews_by_order_id[order_id].append(
            OrderItemPreview(
                id=item_id,
                title=title,
                variant_label=variant_label,
                image_url=build_image_url(image_id, ImageSize.THUMBNAIL),
                quantity=quantity,
            )
        )
    return previews_by_order_id


def build_item_previews(
    order: Order, quantity_by_item_id: Mapping[UUID, int]
) -> list[OrderItemPreview]:
    """Return previews of the given units of the order."""
    return [
        OrderItemPreview.model_validate(item).model_copy(update={"quantity": quantity})
        for item in order.items
        if (quantity := quantity_by_item_id.get(item.id))
    ]


def build_edition(item: OrderItem) -> OrderItemEdition | None:
    """Return None unless the item holds numbers, which it does from payment until cancellation."""
    if not item.edition_numbers or item.edition_size is None:
        return None
    numbers = [edition_number.number for edition_number in item.edition_numbers]
    return OrderItemEdition(numbers=numbers, size=item.edition_size)


def build_timeline(order: Order) -> list[TimelineEntry]:
    time_by_status = {event.status: event.created_at for event in order.events}
    time_by_status[OrderStatus.PENDING_PAYMENT] = order.created_at
    return [
        TimelineEntry(status=status, occurred_at=time_by_status[status])
        for status in OrderStatus
        if status in time_by_status
    ]


def build_formatted_address(address: Address) -> FormattedAddress:
    return FormattedAddress(lines=format_address_lines(address), fields=address)


def build_shipping_address(order: Order) -> FormattedAddress | None:
    return build_formatted_address(order.shipping_address) if order.shipping_address else None


def build_sender_address() -> FormattedAddress:
    return build_formatted_address(get_settings().company.warehouse_address)
