"""Writes ledger entries, and the holds that keep an order's entries pending."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from fanfold.core.money import Currency
from fanfold.ledger.models import EarningsHold, LedgerEntry, LedgerEntryType


def add_ledger_entry(
    session: Session,
    *,
    shop_id: UUID,
    entry_type: LedgerEntryType,
    source_id: UUID,
    currency: Currency,
    amount_minor: int,
    order_id: UUID | None = None,
) -> None:
    """Credit `amount_minor` to the shop. A negative amount is a debit."""
    session.add(
        LedgerEntry(
            shop_id=shop_id,
            type=entry_type,
            source_id=source_id,
            order_id=order_id,
            currency=currency,
            amount_minor=amount_minor,
        )
    )


def sum_order_entries(session: Session, order_id: UUID) -> int:
    """Return the order's earnings less its refunds and reversal."""
    return sum(
        session.scalars(select(LedgerEntry.amount_minor).where(LedgerEntry.order_id == order_id))
    )


def set_clearing_time(session: Session, order_id: UUID, clears_at: datetime) -> None:
    session.execute(
        update(EarningsHold).where(EarningsHold.order_id == order_id).values(clears_at=clears_at)
    )


def adjust_open_return_count(session: Session, order_id: UUID, delta: int) -> None:
    session.execute(
        update(EarningsHold)
        .where(EarningsHold.order_id == order_id)
        .values(open_return_count=EarningsHold.open_return_count + delta)
    )
