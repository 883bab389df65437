from datetime import UTC, date, datetime

import pytest

from fanfold.payments.business_days import add_business_days, get_target_date


@pytest.mark.parametrize(
    ("start_date", "expected_date"),
    [
        pytest.param(date(2027, 1, 9), date(2027, 1, 11), id="Saturday"),
        pytest.param(date(2027, 3, 25), date(2027, 3, 30), id="Easter"),
        pytest.param(date(2026, 12, 31), date(2027, 1, 4), id="New Year"),
    ],
)
def test_next_business_day_skips_closing_days(start_date, expected_date):
    assert add_business_days(start_date, 1) == expected_date


def test_target_date_changes_at_midnight_in_berlin():
    assert get_target_date(datetime(2027, 3, 24, 23, 30, tzinfo=UTC)) == date(2027, 3, 25)
