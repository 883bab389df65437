"""Orders as the shop's owner sees them."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from fanfold.catalog.models import Tier
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.pagination import PagedStatement
from fanfold.ledger.balances import build_clearing_status_column
from fanfold.ledger.models import EarningsHold
from fanfold.ledger.service import sum_order_entries
from fanfold.orders.creator_schemas import (
    CreatorOrder,
    CreatorOrderEarnings,
    CreatorOrderItem,
    CreatorOrderPage,
    CreatorOrderQuery,
    CreatorOrderSummary,
)
from fanfold.orders.models import Order, OrderItem, OrderStatus
from fanfold.orders.privacy import build_sale_filter, can_creator_see_address
from fanfold.orders.views import (
    NEWEST_FIRST,
    build_edition,
    build_sender_address,
    build_shipping_address,
    build_timeline,
    load_item_previews,
    load_order,
)

SALE_SUMMARIES = select(
    Order.id,
    Order.number,
    Order.status,
    Order.tier,
    Order.ship_to_country,
    Order.listing_currency,
    Order.revenue_minor,
    Order.paid_at,
).where(build_sale_filter(bindparam("shop_id")))
ALL_SALES = PagedStatement(SALE_SUMMARIES, NEWEST_FIRST)
SALES_WITH_STATUS = PagedStatement(
    SALE_SUMMARIES.where(Order.status == bindparam("status")), NEWEST_FIRST
)
OPEN_ORDER_COUNT = select(func.count()).where(
    Order.shop_id == bindparam("shop_id"), Order.status == OrderStatus.PAID
)


def fetch_creator_orders(
    session: Session, shop_id: UUID, query: CreatorOrderQuery
) -> CreatorOrderPage:
    sales = ALL_SALES if query.status is None else SALES_WITH_STATUS
    parameters = {"shop_id": shop_id, "status": query.status}
    rows, next_cursor = sales.fetch_rows(session, parameters, query)
    previews_by_order_id = load_item_previews(session, [row.id for row in rows])
    summaries = [
        CreatorOrderSummary(
            id=row.id,
            number=row.number,
            status=row.status,
            tier=row.tier,
            items=previews_by_order_id[row.id],
            country_name=COUNTRY_NAMES[row.ship_to_country],
            currency=row.listing_currency,
            revenue_minor=row.revenue_minor,
            paid_at=row.paid_at,
        )
        for row in rows
    ]
    open_order_count = None if query.cursor else session.scalar(OPEN_ORDER_COUNT, parameters)
    return CreatorOrderPage(
        items=summaries, next_cursor=next_cursor, open_order_count=open_order_count
    )


def fetch_creator_order(session: Session, shop_id: UUID, order_id: UUID) -> CreatorOrder:
    order = load_order(session, order_id, build_sale_filter(shop_id))
    shipping_address = tracking = None
    if can_creator_see_address(order):
        shipping_address = build_shipping_address(order)
        tracking = order.tracking
    is_basic = order.tier is Tier.BASIC
    return CreatorOrder(
        id=order.id,
        number=order.number,
        status=order.status,
        tier=order.tier,
        items=[_build_item(item) for item in order.items],
        earnings=_fetch_earnings(session, order),
        is_payment_reversed=order.reversed_at is not None,
        country_name=COUNTRY_NAMES[order.ship_to_country],
        crosses_customs_border=order.crosses_customs_border,
        shipping_address=shipping_address,
        sender_address=build_sender_address(),
        tracking=tracking,
        timeline=build_timeline(order),
        cancellation_source=order.cancellation_source,
        can_ship=is_basic and order.status is OrderStatus.PAID,
        can_cancel=is_basic and order.status is OrderStatus.PAID,
        can_correct_tracking=is_basic and order.status is OrderStatus.SHIPPED,
        can_print_documents=shipping_address is not None,
    )


def _build_item(item: OrderItem) -> CreatorOrderItem:
    return CreatorOrderItem(
        id=item.id,
        title=item.title,
        variant_label=item.variant_label,
        image_url=item.image_url,
        quantity=item.quantity,
        revenue_minor=item.revenue_minor,
        personalization_text=item.personalization_text,
        edition=build_edition(item),
    )


def _fetch_earnings(session: Session, order: Order) -> CreatorOrderEarnings:
    clearing_status, clears_at = session.execute(
        select(build_clearing_status_column(), EarningsHold.clears_at).where(
            EarningsHold.order_id == order.id
        )
    ).one()
    net_minor = sum_order_entries(session, order.id)
    return CreatorOrderEarnings(
        currency=order.listing_currency,
        revenue_minor=order.revenue_minor,
        shipping_and_duties_minor=order.earned_shipping_and_duties_minor,
        fee_minor=order.fee_minor,
        refunded_minor=order.earnings_minor - net_minor,
        net_minor=net_minor,
        clearing_status=clearing_status,
        clears_at=clears_at,
    )
