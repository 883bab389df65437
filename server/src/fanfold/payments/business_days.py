"""The calendar of TARGET, the system in which SEPA payments settle."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import holidays

TARGET_TIME_ZONE = ZoneInfo("Europe/Berlin")


def get_target_date(timestamp: datetime) -> date:
    return timestamp.astimezone(TARGET_TIME_ZONE).date()


def add_business_days(start_date: date, day_count: int) -> date:
    """Return the `day_count`th business day after `start_date`, which may be any day."""
    # A calendar adds years on first use without a lock, so threads must not share one.
    return holidays.financial_holidays("ECB").get_nth_working_day(start_date, day_count)


def get_end_of_day(day: date) -> datetime:
    """Return the first instant after `day` in TARGET's time zone."""
    return datetime.combine(day + timedelta(days=1), time.min, TARGET_TIME_ZONE)
