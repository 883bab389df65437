"""A shop's paid orders and their earnings as CSV. It identifies no buyer."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.orm import selectinload

from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.database import create_session
from fanfold.core.money import to_major_units
from fanfold.orders.models import Order
from fanfold.payouts.statement import NET_EARNINGS_COLUMN, SHIPPING_AND_DUTIES_COLUMN

BATCH_SIZE = 500
# Without it, Excel reads UTF-8 as the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# A semicolon starts a new cell in Excel's European locales, even inside quotes.
FORMULA_START_PATTERN = re.compile(r'(^|;)(?=[\s"]*[=+\-@])')
HEADER = (
    "Order",
    "Date paid",
    "Status",
    "Tier",
    "Country",
    "Items",
    "Units",
    "Currency",
    "Item sales",
    "Fee",
    "Shipping and duties",
    "Refunds and reversals",
    "Earnings",
)


def stream_earnings_csv(shop_id: UUID, time_zone: str) -> Iterator[str]:
    yield BYTE_ORDER_MARK + _format_lines([HEADER])
    last_order_number = 0
    while rows := _fetch_batch(shop_id, time_zone, last_order_number):
        yield _format_lines(_build_cells(*row) for row in rows)
        last_order_number = rows[-1].Order.number


def _fetch_batch(
    shop_id: UUID, time_zone: str, last_order_number: int
) -> Sequence[Row[Order, date, int, int]]:
    paid_date = func.date(func.timezone(time_zone, Order.paid_at))
    # Each batch has its own session, so that a slow download holds no connection.
    with create_session() as session:
        return session.execute(
            select(Order, paid_date, SHIPPING_AND_DUTIES_COLUMN, NET_EARNINGS_COLUMN)
            .where(
                Order.shop_id == shop_id,
                Order.paid_at.is_not(None),
                Order.number > last_order_number,
            )
            .order_by(Order.number)
            .limit(BATCH_SIZE)
            .options(selectinload(Order.items))
        ).all()


def _build_cells(
    order: Order, paid_date: date, shipping_and_duties_minor: int, net_earnings_minor: int
) -> list[object]:
    items_text = " | ".join(f"{item.display_name} x {item.quantity}" for item in order.items)
    amounts_minor = [
        order.revenue_minor,
        -order.fee_minor,
        shipping_and_duties_minor,
        net_earnings_minor - order.earnings_minor,
        net_earnings_minor,
    ]
    return [
        order.number,
        paid_date,
        order.status.capitalize(),
        order.tier.capitalize(),
        COUNTRY_NAMES[order.ship_to_country],
        _escape_formulas(items_text),
        sum(item.quantity for item in order.items),
        order.listing_currency,
        *(to_major_units(amount_minor, order.listing_currency) for amount_minor in amounts_minor),
    ]


def _escape_formulas(text: str) -> str:
    return FORMULA_START_PATTERN.sub(r"\1'", text)


def _format_lines(rows: Iterable[Sequence[object]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()
