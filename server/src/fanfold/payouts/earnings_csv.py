"""A shop's paid orders and their earnings as CSV. It identifies no buyer."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from uuid import UUID

from sqlalchemy import Row, func, select

from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.database import create_session
from fanfold.core.money import to_major_units
from fanfold.core.variant_names import format_variant_name
from fanfold.orders.models import Order, OrderItem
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

ITEM_AS_JSON = func.json_build_array(OrderItem.title, OrderItem.variant_label, OrderItem.quantity)
ORDER_COLUMNS = (
    Order.number,
    Order.status,
    Order.tier,
    Order.ship_to_country,
    Order.listing_currency,
    Order.revenue_minor,
    Order.fee_minor,
    Order.earnings_minor,
    SHIPPING_AND_DUTIES_COLUMN,
    NET_EARNINGS_COLUMN,
    select(func.json_agg(ITEM_AS_JSON).aggregate_order_by(OrderItem.position))
    .where(OrderItem.order_id == Order.id)
    .label("lines"),
)
# A row of ORDER_COLUMNS and `paid_date`.
OrderRow = Row[*tuple[object, ...]]


def stream_earnings_csv(shop_id: UUID, time_zone: str) -> Iterator[str]:
    yield BYTE_ORDER_MARK + _format_lines([HEADER])
    last_order_number = 0
    while rows := _fetch_batch(shop_id, time_zone, last_order_number):
        yield _format_lines(map(_build_cells, rows))
        last_order_number = rows[-1].number


def _fetch_batch(shop_id: UUID, time_zone: str, last_order_number: int) -> Sequence[OrderRow]:
    paid_date = func.date(func.timezone(time_zone, Order.paid_at)).label("paid_date")
    # Each batch has its own session, so that a slow download holds no connection.
    with create_session() as session:
        return session.execute(
            select(*ORDER_COLUMNS, paid_date)
            .where(
                Order.shop_id == shop_id,
                Order.paid_at.is_not(None),
                Order.number > last_order_number,
            )
            .order_by(Order.number)
            .limit(BATCH_SIZE)
        ).all()


def _build_cells(order: OrderRow) -> list[object]:
    items_text = " | ".join(
        f"{format_variant_name(title, label)} x {quantity}"
        for title, label, quantity in order.lines
    )
    amounts_minor = [
        order.revenue_minor,
        -order.fee_minor,
        order.shipping_and_duties_minor,
        order.net_minor - order.earnings_minor,
        order.net_minor,
    ]
    return [
        order.number,
        order.paid_date,
        order.status.capitalize(),
        order.tier.capitalize(),
        COUNTRY_NAMES[order.ship_to_country],
        _escape_formulas(items_text),
        sum(quantity for _title, _label, quantity in order.lines),
        order.listing_currency,
        *(to_major_units(amount_minor, order.listing_currency) for amount_minor in amounts_minor),
    ]


def _escape_formulas(text: str) -> str:
    return FORMULA_START_PATTERN.sub(r"\1'", text)


def _format_lines(rows: Iterable[Sequence[object]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()
