from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.clock import get_current_time
from fanfold.core.database import AmountMinor, Base, CreatedAt, UuidPrimaryKey
from fanfold.core.encryption import Encrypted
from fanfold.core.money import Currency


class PaymentMethod(StrEnum):
    CARD = auto()
    SEPA = auto()
    PAYPAL = auto()


class PaymentStatus(StrEnum):
    PENDING = auto()
    # A capture has started and its result is not known yet.
    CAPTURING = auto()
    PAID = auto()
    FAILED = auto()


UNSETTLED_STATUSES = (PaymentStatus.PENDING, PaymentStatus.CAPTURING)


class RefundStatus(StrEnum):
    PENDING = auto()
    COMPLETED = auto()
    FAILED = auto()


class BankAccount(BaseModel):
    holder_name: str
    iban: str


class Payment(Base):
    """What a buyer pays for the orders of one checkout."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("buyer_id", "idempotency_key"),
        Index(None, "status", "expires_at"),
    )

    id: Mapped[UuidPrimaryKey]
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    idempotency_key: Mapped[str]
    # Detects a second use of the key with another request body.
    request_digest: Mapped[str | None]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    currency: Mapped[Currency]
    total_minor: Mapped[AmountMinor]
    paypal_order_id: Mapped[str | None] = mapped_column(unique=True)
    # The page on which the buyer approves the PayPal order: PayPal's own, or our card page.
    approval_url: Mapped[str | None]
    paypal_capture_id: Mapped[str | None] = mapped_column(unique=True)
    # Shown to the buyer.
    failure_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
    # When PayPal is next asked about the payment, if it is still unsettled.
    reconcile_at: Mapped[datetime | None]
    # When the money arrived. A failed payment has it too if the money arrived late.
    collected_at: Mapped[datetime | None]

    @property
    def is_approvable(self) -> bool:
        return (
            self.status is PaymentStatus.PENDING
            and self.method is not PaymentMethod.SEPA
            and self.expires_at > get_current_time()
        )


# No capture has started, so releasing it is safe. A SEPA payment is approved by its mandate.
IS_UNAPPROVED = (Payment.status == PaymentStatus.PENDING) & (Payment.method != PaymentMethod.SEPA)


class SepaMandate(Base):
    """A buyer's authorization of one direct debit."""

    __tablename__ = "sepa_mandates"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    reference: Mapped[str] = mapped_column(unique=True)
    bank_account: Mapped[BankAccount] = mapped_column(Encrypted(BankAccount))
    accepted_text: Mapped[str]
    signed_at: Mapped[datetime]
    signer_ip_address: Mapped[str | None] = mapped_column(Encrypted(str), deferred=True)
    collection_date: Mapped[date]


class Refund(Base):
    """Money owed or returned to the buyer, in the payment's currency."""

    __tablename__ = "refunds"

    id: Mapped[UuidPrimaryKey]
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    amount_minor: Mapped[AmountMinor]
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING, index=True)
    paypal_refund_id: Mapped[str | None] = mapped_column(unique=True)
    # The provider's code, for the operator.
    failure_reason: Mapped[str | None]
    # Part of the PayPal request id, so that a retry of a failed refund is a new request.
    retry_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]


class PaymentReversal(Base):
    """A chargeback or a returned debit."""

    __tablename__ = "payment_reversals"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    amount_minor: Mapped[AmountMinor]
    reason: Mapped[str]
    created_at: Mapped[CreatedAt]
