from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import AmountMinor, Base, CreatedAt, UuidPrimaryKey
from fanfold.core.encryption import Encrypted
from fanfold.core.money import Currency
from fanfold.integrations.sepa.accounts import mask_iban


class PayoutMethod(StrEnum):
    BANK = auto()
    PAYPAL = auto()


class PayoutStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    FAILED = auto()


class PayoutDestination(BaseModel):
    method: PayoutMethod
    # An IBAN, or the email address of a PayPal account.
    identifier: str
    # Empty for PayPal.
    holder_name: str = ""

    @property
    def masked_identifier(self) -> str:
        if self.method is PayoutMethod.BANK:
            return mask_iban(self.identifier)
        local_part, _, domain = self.identifier.rpartition("@")
        return f"{local_part[0]}•••@{domain}"


class PayoutAccount(Base):
    __tablename__ = "payout_accounts"

    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), primary_key=True)
    destination: Mapped[PayoutDestination] = mapped_column(Encrypted(PayoutDestination))


class Payout(Base):
    __tablename__ = "payouts"
    __table_args__ = (
        Index(None, "shop_id", "number"),
        Index(None, "method", postgresql_where=text("status = 'pending'")),
        CheckConstraint("amount_minor > 0", name="amount_is_positive"),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(start=1001), unique=True)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    currency: Mapped[Currency]
    amount_minor: Mapped[AmountMinor]
    status: Mapped[PayoutStatus] = mapped_column(default=PayoutStatus.PENDING)
    # A copy, so that a later change of the account does not redirect the payout.
    destination: Mapped[PayoutDestination] = mapped_column(Encrypted(PayoutDestination))
    # The destination's method, unencrypted for queries.
    method: Mapped[PayoutMethod]
    paypal_batch_id: Mapped[str | None] = mapped_column(unique=True)
    paypal_attempt_count: Mapped[int] = mapped_column(default=0)
    # Shown to the creator.
    failure_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    # When the payout was paid or failed.
    completed_at: Mapped[datetime | None]
