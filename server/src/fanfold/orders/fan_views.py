"""Orders as their buyer sees them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.core.pagination import Page, PageQuery
from fanfold.orders.cancellation import has_personalized_item
from fanfold.orders.carriers import build_tracking
from fanfold.orders.fan_schemas import (
    FanOrder,
    FanOrderItem,
    FanOrderRefund,
    FanOrderSummary,
    FanOrderTotals,
)
from fanfold.orders.models import Order, OrderItem, OrderRefund, OrderStatus
from fanfold.orders.views import (
    NEWEST_FIRST,
    build_edition,
    build_shipping_address,
    build_timeline,
    load_item_previews,
    load_order,
)
from fanfold.payments.models import Refund
from fanfold.shops.models import Shop


def fetch_fan_orders(session: Session, buyer_id: UUID, query: PageQuery) -> Page[FanOrderSummary]:
    statement = (
        select(
            Order.id,
            Order.number,
            Order.status,
            Order.currency,
            Order.total_minor,
            Order.carrier,
            Order.tracking_number,
            Order.created_at,
            Shop.display_name,
            Shop.slug,
        )
        .join(Order.shop)
        .where(Order.buyer_id == buyer_id)
    )
    rows, next_cursor = NEWEST_FIRST.fetch_rows(session, statement, query)
    previews_by_order_id = load_item_previews(session, [row.id for row in rows])
    summaries = [
        FanOrderSummary(
            id=row.id,
            number=row.number,
            status=row.status,
            shop_name=row.display_name,
            shop_slug=row.slug,
            items=previews_by_order_id[row.id],
            currency=row.currency,
            total_minor=row.total_minor,
            tracking=build_tracking(row.carrier, row.tracking_number),
            created_at=row.created_at,
        )
        for row in rows
    ]
    return Page[FanOrderSummary](items=summaries, next_cursor=next_cursor)


def fetch_fan_order(session: Session, buyer_id: UUID, order_id: UUID) -> FanOrder:
    order = load_order(session, order_id, Order.buyer_id == buyer_id)
    return FanOrder(
        id=order.id,
        number=order.number,
        status=order.status,
        shop_name=order.shop.display_name,
        shop_slug=order.shop.slug,
        items=[_build_item(item) for item in order.items],
        totals=FanOrderTotals.model_validate(order),
        refunds=_fetch_refunds(session, order.id),
        payment_method=order.payment.method,
        payment_failure_reason=order.payment.failure_reason,
        is_payment_reversed=order.reversed_at is not None,
        shipping_address=build_shipping_address(order),
        tracking=order.tracking,
        timeline=build_timeline(order),
        cancellation_source=order.cancellation_source,
        can_cancel=order.status is OrderStatus.PAID and not has_personalized_item(order),
        can_confirm_delivery=order.status is OrderStatus.SHIPPED,
    )


def _build_item(item: OrderItem) -> FanOrderItem:
    return FanOrderItem(
        id=item.id,
        product_id=item.product_id,
        title=item.title,
        variant_label=item.variant_label,
        image_url=item.image_url,
        quantity=item.quantity,
        unit_price_minor=item.unit_price_minor,
        personalization_text=item.personalization_text,
        edition=build_edition(item),
    )


def _fetch_refunds(session: Session, order_id: UUID) -> list[FanOrderRefund]:
    rows = session.execute(
        select(OrderRefund.id, Refund.amount_minor, Refund.status, OrderRefund.created_at)
        .join(OrderRefund.refund)
        .where(OrderRefund.order_id == order_id)
        .order_by(OrderRefund.created_at)
    )
    return [FanOrderRefund.model_validate(row) for row in rows]
