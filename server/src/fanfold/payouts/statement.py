"""Lists a shop's ledger entries, with the amounts that explain each order's earnings."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Bundle, Session, aliased

from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.ledger.balances import build_clearing_status_column
from fanfold.ledger.models import EarningsHold, LedgerEntry
from fanfold.orders.models import Order, OrderItem
from fanfold.payouts.schemas import EarningsEntry, EarningsOrder

ENTRY_KEYSET = Keyset(LedgerEntry.id)
SHIPPING_AND_DUTIES_COLUMN = Order.earned_shipping_and_duties_minor.label(
    "shipping_and_duties_minor"
)
OrderEntry = aliased(LedgerEntry)
NET_EARNINGS_COLUMN = (
    select(func.sum(OrderEntry.amount_minor))
    .where(OrderEntry.order_id == Order.id)
    .label("net_minor")
)
FIRST_ITEM_TITLE_COLUMN = (
    select(OrderItem.title)
    .where(OrderItem.order_id == Order.id)
    .order_by(OrderItem.position)
    .limit(1)
    .label("first_item_title")
)
ORDER_COLUMNS: Bundle[tuple[object, ...]] = Bundle(
    "order",
    Order.id,
    Order.number,
    Order.revenue_minor,
    Order.fee_minor,
    SHIPPING_AND_DUTIES_COLUMN,
    (Order.earnings_minor - NET_EARNINGS_COLUMN).label("refunded_minor"),
    NET_EARNINGS_COLUMN,
    FIRST_ITEM_TITLE_COLUMN,
)


def fetch_statement_page(session: Session, shop_id: UUID, query: PageQuery) -> Page[EarningsEntry]:
    statement = (
        select(
            LedgerEntry.id,
            LedgerEntry.type,
            LedgerEntry.currency,
            LedgerEntry.amount_minor,
            LedgerEntry.created_at,
            build_clearing_status_column().label("clearing_status"),
            EarningsHold.clears_at,
            ORDER_COLUMNS,
        )
        .outerjoin(Order, Order.id == LedgerEntry.order_id)
        .outerjoin(EarningsHold, EarningsHold.order_id == LedgerEntry.order_id)
        .where(LedgerEntry.shop_id == shop_id)
    )
    rows, next_cursor = ENTRY_KEYSET.fetch_rows(session, statement, query)
    entries = [
        EarningsEntry(
            id=row.id,
            type=row.type,
            currency=row.currency,
            amount_minor=row.amount_minor,
            clearing_status=row.clearing_status,
            clears_at=row.clears_at,
            created_at=row.created_at,
            order=EarningsOrder.model_validate(row.order) if row.order.id else None,
        )
        for row in rows
    ]
    return Page[EarningsEntry](items=entries, next_cursor=next_cursor)
