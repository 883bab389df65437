from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.analytics.low_stock import fetch_low_stock
from fanfold.analytics.models import DailyStat, ShopLinkShare
from fanfold.analytics.periods import get_current_period
from fanfold.analytics.sales_queries import fetch_daily_sales
from fanfold.analytics.schemas import Dashboard, ShopChecklist, SuspensionNotice
from fanfold.catalog.models import Product
from fanfold.catalog.visibility import IS_PUBLISHED
from fanfold.core.live_updates import get_shop_room, invalidate_resources
from fanfold.messaging.models import ThreadRole
from fanfold.messaging.unread import select_unread_count
from fanfold.orders.creator_views import OPEN_ORDER_COUNT
from fanfold.shops.models import Shop

DASHBOARD_DAY_COUNT = 30

HAS_PRODUCTS = exists().where(Product.shop_id == bindparam("shop_id"))
SHOP_SUMMARY = select(
    OPEN_ORDER_COUNT.label("open_order_count"),
    select_unread_count(ThreadRole.CREATOR).label("unread_message_count"),
    HAS_PRODUCTS.label("has_products"),
    HAS_PRODUCTS.where(IS_PUBLISHED).label("has_published_product"),
    exists().where(ShopLinkShare.shop_id == bindparam("shop_id")).label("has_shared_link"),
    exists().where(DailyStat.shop_id == bindparam("shop_id")).label("has_sale"),
)


def fetch_dashboard(session: Session, shop: Shop) -> Dashboard:
    daily_sales = fetch_daily_sales(session, shop, get_current_period(shop, DASHBOARD_DAY_COUNT))
    summary = session.execute(SHOP_SUMMARY, {"shop_id": shop.id, "user_id": shop.owner_id}).one()
    return Dashboard(
        shop_name=shop.display_name,
        currency=shop.default_currency,
        revenue_today_minor=daily_sales[-1].revenue_minor,
        period_revenue_minor=sum(sales.revenue_minor for sales in daily_sales),
        daily_sales=daily_sales,
        open_order_count=summary.open_order_count,
        unread_message_count=summary.unread_message_count,
        low_stock=fetch_low_stock(session, shop.id),
        has_products=summary.has_products,
        checklist=ShopChecklist.model_validate(summary),
        suspension=_build_suspension_notice(shop),
    )


def mark_link_shared(session: Session, shop_id: UUID) -> None:
    session.execute(insert(ShopLinkShare).values(shop_id=shop_id).on_conflict_do_nothing())
    invalidate_resources(session, [get_shop_room(shop_id)], ["stats"])


def _build_suspension_notice(shop: Shop) -> SuspensionNotice | None:
    if shop.suspended_at is None:
        return None
    return SuspensionNotice(suspended_at=shop.suspended_at, reason=shop.suspension_reason)
