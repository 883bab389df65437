"""Reads the sales counters, with revenue in the shop's default currency at the current rate."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from fanfold.analytics.models import DailyStat, Dimension, Granularity, SegmentStat
from fanfold.analytics.periods import Period, get_week_start
from fanfold.analytics.schemas import DailySales
from fanfold.core.money import Currency, convert_amount
from fanfold.integrations.services import get_services
from fanfold.shops.models import Shop

DAILY_SALES = select(
    DailyStat.day,
    DailyStat.currency,
    DailyStat.revenue_minor,
    DailyStat.order_count,
    DailyStat.unit_count,
).where(
    DailyStat.shop_id == bindparam("shop_id"),
    DailyStat.day.between(bindparam("first_day"), bindparam("last_day")),
)
IS_LEADING_DAY = (
    (SegmentStat.granularity == Granularity.DAY)
    & (SegmentStat.day >= bindparam("first_day"))
    & (SegmentStat.day < bindparam("first_monday"))
)
IS_LATER_WEEK = (SegmentStat.granularity == Granularity.WEEK) & (
    SegmentStat.day >= bindparam("first_monday")
)
# Grouping may sort the rows, which is fastest when the first key compares as bytes.
SEGMENT = SegmentStat.segment.collate("C")
SEGMENT_SALES = (
    select(
        SegmentStat.dimension,
        SEGMENT,
        SegmentStat.currency,
        func.sum(SegmentStat.revenue_minor),
        func.sum(SegmentStat.order_count),
        func.sum(SegmentStat.unit_count),
    )
    .where(SegmentStat.shop_id == bindparam("shop_id"), IS_LEADING_DAY | IS_LATER_WEEK)
    .group_by(SEGMENT, SegmentStat.dimension, SegmentStat.currency)
)


@dataclass
class SalesTotal:
    """Sums sales of several listing currencies in `currency`."""

    currency: Currency
    revenue_minor: int = 0
    order_count: int = 0
    unit_count: int = 0

    def add_sales(
        self, currency: Currency, revenue_minor: int, order_count: int, unit_count: int
    ) -> None:
        if currency is not self.currency:
            fx_rate = get_services().rate_provider.get_exchange_rate(currency, self.currency)
            revenue_minor = convert_amount(revenue_minor, currency, self.currency, fx_rate)
        self.revenue_minor += revenue_minor
        self.order_count += order_count
        self.unit_count += unit_count


# A segment without sales has a total of zero.
TotalBySegment = defaultdict[str, SalesTotal]


def fetch_daily_sales(session: Session, shop: Shop, period: Period) -> list[DailySales]:
    """Return one element for each day of `period`, the oldest first."""
    rows = session.execute(
        DAILY_SALES,
        {"shop_id": shop.id, "first_day": period.first_day, "last_day": period.last_day},
    ).all()
    total_by_day = {day: SalesTotal(shop.default_currency) for day in period.days}
    for day, currency, revenue_minor, order_count, unit_count in rows:
        total_by_day[day].add_sales(currency, revenue_minor, order_count, unit_count)
    return [
        DailySales(
            date=day,
            revenue_minor=total.revenue_minor,
            order_count=total.order_count,
            unit_count=total.unit_count,
        )
        for day, total in total_by_day.items()
    ]


def fetch_segment_sales(
    session: Session, shop: Shop, first_day: date
) -> dict[Dimension, TotalBySegment]:
    """Return the sales from `first_day` until today."""
    first_monday = get_week_start(first_day + timedelta(days=6))
    rows = session.execute(
        SEGMENT_SALES, {"shop_id": shop.id, "first_day": first_day, "first_monday": first_monday}
    ).all()
    totals: dict[Dimension, TotalBySegment] = {
        dimension: defaultdict(lambda: SalesTotal(shop.default_currency)) for dimension in Dimension
    }
    for dimension, segment, currency, revenue_minor, order_count, unit_count in rows:
        totals[dimension][segment].add_sales(currency, int(revenue_minor), order_count, unit_count)
    return totals
