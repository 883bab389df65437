from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanfold.core.database import AmountMinor, Base, CreatedAt
from fanfold.core.encryption import Encrypted


class InstructionType(StrEnum):
    DEBIT = auto()
    REFUND = auto()
    PAYOUT = auto()


class InstructionStatus(StrEnum):
    EXPORTED = auto()
    BOOKED = auto()
    # Refused before booking, or sent back after it. This status is final.
    RETURNED = auto()


class BankFile(Base):
    """A file for upload to the bank, stored so that the same bytes can be written again."""

    __tablename__ = "bank_files"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    type: Mapped[InstructionType]
    content: Mapped[str] = mapped_column(Encrypted(str), deferred=True)
    is_written: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    instructions: Mapped[list["BankInstruction"]] = relationship(lazy="raise")

    @property
    def name(self) -> str:
        return f"{self.created_at:%Y-%m-%d}-{self.type}s-{self.id}.xml"


class BankInstruction(Base):
    """One debit or transfer in a file."""

    __tablename__ = "bank_instructions"
    __table_args__ = (
        # A refund whose transfer was returned is exported again if the operator retries it.
        Index(
            "uq_bank_instructions_source_id",
            "source_id",
            unique=True,
            postgresql_where=text("status != 'returned'"),
        ),
        Index(None, "status", postgresql_where=text("status = 'exported'")),
    )

    end_to_end_id: Mapped[str] = mapped_column(primary_key=True)
    batch_id: Mapped[str] = mapped_column(unique=True)
    file_id: Mapped[int] = mapped_column(ForeignKey("bank_files.id"), index=True)
    type: Mapped[InstructionType]
    # The payment of a debit, the refund, or the payout.
    source_id: Mapped[UUID] = mapped_column(index=True)
    amount_minor: Mapped[AmountMinor]
    status: Mapped[InstructionStatus] = mapped_column(default=InstructionStatus.EXPORTED)
