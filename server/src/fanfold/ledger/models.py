from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import AmountMinor, Base, CreatedAt
from fanfold.core.money import Currency


class LedgerEntryType(StrEnum):
    SALE = auto()
    REFUND = auto()
    REVERSAL = auto()
    PAYOUT = auto()
    PAYOUT_FAILURE = auto()


class LedgerEntry(Base):
    """A signed change of a shop's balance. A trigger refuses updates and deletions."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("type", "source_id"),
        # With the included columns, index-only scans sum the entries of a shop or an order.
        Index(None, "shop_id", "id", postgresql_include=["currency", "amount_minor"]),
        Index(None, "order_id", postgresql_include=["currency", "amount_minor"]),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    type: Mapped[LedgerEntryType]
    # The order of a sale or reversal, the order refund of a refund, or the payout.
    source_id: Mapped[UUID]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    currency: Mapped[Currency]
    amount_minor: Mapped[AmountMinor]
    created_at: Mapped[CreatedAt]


class LedgerCheckpoint(Base):
    """The sum of a shop's entries in one currency, up to and including `last_entry_id`.

    Derived from the entries alone: emptying the table changes no balance.
    """

    __tablename__ = "ledger_checkpoints"

    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), primary_key=True)
    currency: Mapped[Currency] = mapped_column(primary_key=True)
    last_entry_id: Mapped[int] = mapped_column(BigInteger, index=True)
    amount_minor: Mapped[AmountMinor]


class EarningsHold(Base):
    """Keeps a paid order's entries pending until `clears_at`, and while it has an open return."""

    __tablename__ = "earnings_holds"
    __table_args__ = (
        Index(None, "shop_id", "clears_at"),
        Index(None, "shop_id", "open_return_count"),
        CheckConstraint("open_return_count >= 0", name="open_return_count_is_not_negative"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    # None until the order is delivered or cancelled.
    clears_at: Mapped[datetime | None]
    open_return_count: Mapped[int] = mapped_column(default=0)
