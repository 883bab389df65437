from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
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
    __table_args__ = (UniqueConstraint("type", "source_id"), Index(None, "shop_id", "id"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    type: Mapped[LedgerEntryType]
    # The order of a sale or reversal, the order refund of a refund, or the payout.
    source_id: Mapped[UUID]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    currency: Mapped[Currency]
    amount_minor: Mapped[AmountMinor]
    created_at: Mapped[CreatedAt]
