from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from fanfold.core.clock import get_current_time
from fanfold.shops.models import Shop


@dataclass(frozen=True)
class Period:
    """`day_count` consecutive days, up to and including `last_day`."""

    last_day: date
    day_count: int

    @property
    def first_day(self) -> date:
        return self.last_day - timedelta(days=self.day_count - 1)

    @property
    def days(self) -> list[date]:
        return [self.last_day - timedelta(days=age) for age in reversed(range(self.day_count))]


def get_shop_day(shop: Shop, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(shop.time_zone)).date()


def get_current_period(shop: Shop, day_count: int) -> Period:
    """Return the period that ends today in the shop's time zone."""
    return Period(get_shop_day(shop, get_current_time()), day_count)


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())
