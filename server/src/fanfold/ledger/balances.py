"""Splits a shop's ledger into what can be paid out now and what is pending."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, case, func, or_, select, type_coerce, union_all
from sqlalchemy.orm import Session

from fanfold.core.clock import get_current_time
from fanfold.core.database import create_enum_type
from fanfold.core.money import Currency
from fanfold.ledger.models import EarningsHold, LedgerCheckpoint, LedgerEntry
from fanfold.shops.models import Shop


class ClearingStatus(StrEnum):
    AWAITING_DELIVERY = auto()
    IN_RETURN_WINDOW = auto()
    HELD_BY_RETURN = auto()
    CLEARED = auto()


@dataclass(frozen=True)
class PendingAmount:
    """The earnings that share a clearing status and, in the shop's time zone, a clearing date."""

    status: ClearingStatus
    amount_minor: int
    # When the last of them clears. None unless the status is IN_RETURN_WINDOW.
    clears_at: datetime | None


@dataclass(frozen=True)
class Balance:
    currency: Currency
    # Negative if a reversal took back earnings that were already paid out.
    available_minor: int
    pending_minor: int
    # The parts of `pending_minor`, earliest first.
    pending_amounts: list[PendingAmount]


def get_balances(session: Session, shop_id: UUID) -> list[Balance]:
    """Return one balance for each currency in which the shop has entries."""
    totals = select_totals(shop_id)
    pending = _select_pending_amounts(shop_id)
    # One statement reads one snapshot. With two, a sale in between could count as available.
    rows = session.execute(
        select(totals, pending.c.status, pending.c.amount_minor, pending.c.clears_at)
        .outerjoin_from(totals, pending, pending.c.currency == totals.c.currency)
        .order_by(totals.c.currency, pending.c.clears_at, pending.c.status)
    )
    total_by_currency: dict[Currency, int] = {}
    pending_by_currency: defaultdict[Currency, list[PendingAmount]] = defaultdict(list)
    for row in rows:
        total_by_currency[row.currency] = int(row.total_minor)
        if row.amount_minor:
            amount = PendingAmount(row.status, int(row.amount_minor), row.clears_at)
            pending_by_currency[row.currency].append(amount)
    return [
        _build_balance(currency, total_minor, pending_by_currency[currency])
        for currency, total_minor in total_by_currency.items()
    ]


def build_clearing_status_column() -> ColumnElement[ClearingStatus]:
    """Return the current status for a query that joins, or outer joins, EarningsHold."""
    status = case(
        (EarningsHold.order_id.is_(None), ClearingStatus.CLEARED.value),
        (EarningsHold.open_return_count > 0, ClearingStatus.HELD_BY_RETURN.value),
        (EarningsHold.clears_at.is_(None), ClearingStatus.AWAITING_DELIVERY.value),
        (EarningsHold.clears_at > get_current_time(), ClearingStatus.IN_RETURN_WINDOW.value),
        else_=ClearingStatus.CLEARED.value,
    )
    # SQLAlchemy types the values of every Enum column as `str`.
    return type_coerce(status, create_enum_type(ClearingStatus))  # type: ignore[arg-type]


def select_totals(shop_id: UUID) -> Subquery:
    """Select `currency` and `total_minor`: the checkpoint plus the entries after it."""
    checkpoints = select(LedgerCheckpoint.currency, LedgerCheckpoint.amount_minor).where(
        LedgerCheckpoint.shop_id == shop_id
    )
    # One transaction advances all checkpoints, so the highest id applies to each currency.
    last_entry_id = checkpoints.with_only_columns(
        func.coalesce(func.max(LedgerCheckpoint.last_entry_id), 0)
    ).scalar_subquery()
    later_entries = select(LedgerEntry.currency, LedgerEntry.amount_minor).where(
        LedgerEntry.shop_id == shop_id, LedgerEntry.id > last_entry_id
    )
    amounts = union_all(checkpoints, later_entries).subquery()
    return (
        select(amounts.c.currency, func.sum(amounts.c.amount_minor).label("total_minor"))
        .group_by(amounts.c.currency)
        .subquery()
    )


def _build_balance(
    currency: Currency, total_minor: int, pending_amounts: list[PendingAmount]
) -> Balance:
    pending_minor = sum(amount.amount_minor for amount in pending_amounts)
    return Balance(currency, total_minor - pending_minor, pending_minor, pending_amounts)


def _select_pending_amounts(shop_id: UUID) -> Subquery:
    status = build_clearing_status_column().label("status")
    clears_at = case((EarningsHold.open_return_count == 0, EarningsHold.clears_at))
    # Equal to `status != CLEARED`, in a form that the indexes of EarningsHold serve.
    is_pending = or_(
        EarningsHold.open_return_count > 0,
        EarningsHold.clears_at.is_(None),
        EarningsHold.clears_at > get_current_time(),
    )
    return (
        select(
            LedgerEntry.currency,
            status,
            func.sum(LedgerEntry.amount_minor).label("amount_minor"),
            func.max(clears_at).label("clears_at"),
        )
        .join_from(EarningsHold, LedgerEntry, LedgerEntry.order_id == EarningsHold.order_id)
        .join(Shop, Shop.id == EarningsHold.shop_id)
        .where(EarningsHold.shop_id == shop_id, is_pending)
        .group_by(LedgerEntry.currency, status, func.date(func.timezone(Shop.time_zone, clears_at)))
        .subquery()
    )
