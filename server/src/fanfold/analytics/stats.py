"""Builds the Analytics screen's figures from the counters."""

from collections import Counter
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from fanfold.analytics.low_stock import fetch_low_stock
from fanfold.analytics.models import DailyMessageStat, DailyViewStat, Dimension
from fanfold.analytics.periods import Period, get_current_period
from fanfold.analytics.sales_queries import (
    SalesTotal,
    TotalBySegment,
    fetch_daily_sales,
    fetch_segment_sales,
)
from fanfold.analytics.schemas import (
    CountrySales,
    DailySales,
    PeriodTotals,
    ProductSales,
    ShopStats,
    TrafficSourceStats,
)
from fanfold.catalog.models import COVER_IMAGE_ID, Product
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.media.urls import ImageSize, build_optional_image_url
from fanfold.shops.models import Shop, TrafficSource

MAX_TOP_PRODUCT_COUNT = 10

# Both statements cover two periods. The current one starts on `first_day`.
VIEW_COUNTS = (
    select(
        (DailyViewStat.day >= bindparam("first_day")).label("is_current"),
        DailyViewStat.traffic_source,
        func.sum(DailyViewStat.view_count),
    )
    .where(
        DailyViewStat.shop_id == bindparam("shop_id"),
        DailyViewStat.day.between(bindparam("previous_first_day"), bindparam("last_day")),
    )
    .group_by("is_current", DailyViewStat.traffic_source)
)
MESSAGE_COUNTS = (
    select(
        (DailyMessageStat.day >= bindparam("first_day")).label("is_current"),
        func.sum(DailyMessageStat.message_count),
    )
    .where(
        DailyMessageStat.shop_id == bindparam("shop_id"),
        DailyMessageStat.day.between(bindparam("previous_first_day"), bindparam("last_day")),
    )
    .group_by("is_current")
)
PRODUCT_PREVIEWS = select(Product.id, Product.title, COVER_IMAGE_ID).where(
    Product.id.in_(bindparam("product_ids"))
)


@dataclass
class PeriodActivity:
    daily_sales: list[DailySales]
    view_count_by_source: Counter[TrafficSource] = field(default_factory=Counter)
    message_count: int = 0


def fetch_stats(session: Session, shop: Shop, day_count: int) -> ShopStats:
    period = get_current_period(shop, day_count)
    previous_activity, activity = _fetch_activities(session, shop, period)
    segment_sales = fetch_segment_sales(session, shop, period.first_day)
    return ShopStats(
        currency=shop.default_currency,
        current_period=_calculate_totals(activity),
        previous_period=_calculate_totals(previous_activity),
        daily_sales=activity.daily_sales,
        top_products=_fetch_top_products(session, segment_sales[Dimension.PRODUCT]),
        countries=_build_countries(segment_sales[Dimension.COUNTRY]),
        traffic_sources=_build_traffic_sources(
            segment_sales[Dimension.TRAFFIC_SOURCE], activity.view_count_by_source
        ),
        low_stock=fetch_low_stock(session, shop.id),
    )


def _fetch_activities(
    session: Session, shop: Shop, period: Period
) -> tuple[PeriodActivity, PeriodActivity]:
    """Return the activity of the equally long period before `period`, and that of `period`."""
    both_periods = Period(period.last_day, 2 * period.day_count)
    daily_sales = fetch_daily_sales(session, shop, both_periods)
    previous = PeriodActivity(daily_sales[: period.day_count])
    current = PeriodActivity(daily_sales[period.day_count :])
    parameters = {
        "shop_id": shop.id,
        "previous_first_day": both_periods.first_day,
        "first_day": period.first_day,
        "last_day": period.last_day,
    }
    for is_current, traffic_source, view_count in session.execute(VIEW_COUNTS, parameters):
        activity = current if is_current else previous
        activity.view_count_by_source[traffic_source] = view_count
    for is_current, message_count in session.execute(MESSAGE_COUNTS, parameters):
        activity = current if is_current else previous
        activity.message_count = message_count
    return previous, current


def _calculate_totals(activity: PeriodActivity) -> PeriodTotals:
    daily_sales = activity.daily_sales
    order_count = sum(sales.order_count for sales in daily_sales)
    view_count = activity.view_count_by_source.total()
    return PeriodTotals(
        first_date=daily_sales[0].date,
        last_date=daily_sales[-1].date,
        revenue_minor=sum(sales.revenue_minor for sales in daily_sales),
        order_count=order_count,
        unit_count=sum(sales.unit_count for sales in daily_sales),
        view_count=view_count,
        conversion_rate=order_count / view_count if view_count else None,
        message_count=activity.message_count,
    )


def _rank_segments(totals: TotalBySegment) -> list[tuple[str, SalesTotal]]:
    """Return the segments that have orders, the highest revenue first."""
    entries = [(segment, total) for segment, total in totals.items() if total.order_count]
    return sorted(entries, key=lambda entry: (-entry[1].revenue_minor, entry[0]))


def _fetch_top_products(session: Session, totals: TotalBySegment) -> list[ProductSales]:
    top_segments = _rank_segments(totals)[:MAX_TOP_PRODUCT_COUNT]
    total_by_id = {UUID(segment): total for segment, total in top_segments}
    rows = session.execute(PRODUCT_PREVIEWS, {"product_ids": list(total_by_id)})
    product_by_id = {row.id: row for row in rows}
    return [
        ProductSales(
            product_id=product_id,
            title=product_by_id[product_id].title,
            thumbnail_url=build_optional_image_url(
                product_by_id[product_id].cover_image_id, ImageSize.THUMBNAIL
            ),
            revenue_minor=total.revenue_minor,
            unit_count=total.unit_count,
        )
        for product_id, total in total_by_id.items()
    ]


def _build_countries(totals: TotalBySegment) -> list[CountrySales]:
    return [
        CountrySales(
            country=country,
            country_name=COUNTRY_NAMES[country],
            revenue_minor=total.revenue_minor,
            order_count=total.order_count,
        )
        for country, total in _rank_segments(totals)
    ]


def _build_traffic_sources(
    totals: TotalBySegment, view_count_by_source: Counter[TrafficSource]
) -> list[TrafficSourceStats]:
    sources = [
        TrafficSourceStats(
            traffic_source=source,
            view_count=view_count_by_source[source],
            order_count=totals[source].order_count,
            revenue_minor=totals[source].revenue_minor,
        )
        for source in TrafficSource
        if view_count_by_source[source] or totals[source].order_count
    ]
    return sorted(sources, key=lambda stats: (-stats.revenue_minor, -stats.view_count))
