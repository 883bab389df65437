"""Premium orders as warehouse staff see them."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanfold.catalog.models import Tier
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.orders.models import Order, OrderStatus
from fanfold.orders.privacy import SALE_STATUSES
from fanfold.orders.schemas import OrderItemPreview
from fanfold.orders.search import build_number_filter
from fanfold.orders.staff_schemas import (
    StaffOrder,
    StaffOrderPage,
    StaffOrderQuery,
    StaffOrderSummary,
)
from fanfold.orders.views import (
    NEWEST_FIRST,
    OLDEST_FIRST,
    build_sender_address,
    build_shipping_address,
    build_timeline,
    load_item_previews,
    load_order,
)
from fanfold.shops.models import Shop

IS_PREMIUM_SALE = (Order.tier == Tier.PREMIUM) & Order.status.in_(SALE_STATUSES)


def fetch_staff_orders(session: Session, query: StaffOrderQuery) -> StaffOrderPage:
    condition = build_number_filter(query.search) if query.search else Order.status == query.status
    statement = (
        select(
            Order.id,
            Order.number,
            Order.status,
            Order.ship_to_country,
            Order.paid_at,
            Shop.display_name,
        )
        .join(Order.shop)
        .where(IS_PREMIUM_SALE, condition)
    )
    keyset = OLDEST_FIRST if query.status is OrderStatus.PAID else NEWEST_FIRST
    rows, next_cursor = keyset.fetch_rows(session, statement, query)
    previews_by_order_id = load_item_previews(session, [row.id for row in rows])
    summaries = [
        StaffOrderSummary(
            id=row.id,
            number=row.number,
            status=row.status,
            shop_name=row.display_name,
            items=previews_by_order_id[row.id],
            country_name=COUNTRY_NAMES[row.ship_to_country],
            paid_at=row.paid_at,
        )
        for row in rows
    ]
    return StaffOrderPage(
        items=summaries, next_cursor=next_cursor, open_order_count=_count_open_orders(session)
    )


def fetch_staff_order(session: Session, order_id: UUID) -> StaffOrder:
    order = load_order(session, order_id, IS_PREMIUM_SALE)
    shipping_address = build_shipping_address(order)
    is_cancelled = order.status is OrderStatus.CANCELLED
    return StaffOrder(
        id=order.id,
        number=order.number,
        status=order.status,
        shop_name=order.shop.display_name,
        items=[OrderItemPreview.model_validate(item) for item in order.items],
        currency=order.currency,
        total_minor=order.total_minor,
        weight_grams=sum(item.weight_grams * item.quantity for item in order.items),
        country_name=COUNTRY_NAMES[order.ship_to_country],
        crosses_customs_border=order.crosses_customs_border,
        shipping_address=shipping_address,
        sender_address=build_sender_address(),
        tracking=order.tracking,
        timeline=build_timeline(order),
        cancellation_source=order.cancellation_source,
        can_ship=order.status is OrderStatus.PAID,
        can_cancel=order.status is OrderStatus.PAID,
        can_correct_tracking=order.status is OrderStatus.SHIPPED,
        can_print_documents=shipping_address is not None and not is_cancelled,
    )


def _count_open_orders(session: Session) -> int:
    return session.scalars(
        select(func.count()).where(IS_PREMIUM_SALE, Order.status == OrderStatus.PAID)
    ).one()
