from base64 import urlsafe_b64encode
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from fanfold.core.errors import InvalidInputError
from fanfold.core.pagination import Keyset, PageQuery
from fanfold.discounts.models import DiscountCode
from tests.factories.discounts import create_discount_code

SORT_COLUMNS = (DiscountCode.created_at, DiscountCode.percent, DiscountCode.code)
CREATED_AT = datetime(2027, 1, 1, microsecond=123456, tzinfo=UTC)


def create_rows(session, shop, codes):
    for code in codes:
        create_discount_code(session, shop, code=code, created_at=CREATED_AT)


def fetch_page(session, cursor=None, is_descending=True):
    keyset = Keyset(*SORT_COLUMNS, is_descending=is_descending)
    query = PageQuery(cursor=cursor, limit=2)
    rows, next_cursor = keyset.fetch_rows(session, select(*SORT_COLUMNS), query)
    return [row.code for row in rows], next_cursor


def encode_cursor(text):
    return urlsafe_b64encode(text.encode()).decode()


@pytest.mark.parametrize(
    ("is_descending", "expected"), [(True, (["C", "B"], ["A"])), (False, (["A", "B"], ["C"]))]
)
def test_pages_cover_rows_with_equal_leading_columns(session, shop, is_descending, expected):
    create_rows(session, shop, ["B", "A", "C"])

    first_page, cursor = fetch_page(session, None, is_descending)
    second_page, _ = fetch_page(session, cursor, is_descending)

    assert (first_page, second_page) == expected


def test_full_last_page_has_no_cursor(session, shop):
    create_rows(session, shop, ["A", "B"])

    assert fetch_page(session) == (["B", "A"], None)


def test_insertion_does_not_shift_the_next_page(session, shop):
    create_rows(session, shop, ["A", "B", "C"])
    _, cursor = fetch_page(session)

    create_rows(session, shop, ["D"])

    assert fetch_page(session, cursor) == (["A"], None)


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "ü",
        encode_cursor("1"),
        encode_cursor("[]"),
        encode_cursor('["yesterday", 1, "A"]'),
        encode_cursor(r'["2027-01-01T00:00:00Z", 1, "\u0000"]'),
        encode_cursor('["2027-01-01T00:00:00Z", 2147483648, "A"]'),
        encode_cursor('["2027-01-01T00:00:00Z", 99999999999999999999999, "A"]'),
    ],
)
def test_invalid_cursor_is_reported_for_its_field(session, cursor):
    with pytest.raises(InvalidInputError) as error_info:
        fetch_page(session, cursor)

    assert list(error_info.value.field_errors) == ["cursor"]
