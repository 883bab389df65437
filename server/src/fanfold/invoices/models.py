from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import AmountMinor, Base, UuidPrimaryKey
from fanfold.core.money import Currency


class InvoiceType(StrEnum):
    INVOICE = auto()
    CREDIT_NOTE = auto()


class Invoice(Base):
    """An invoice or a credit note. A trigger refuses updates and deletions."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("type", "source_id"),
        CheckConstraint("total_minor = net_minor + vat_minor + duties_minor", name="total_is_sum"),
    )

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    type: Mapped[InvoiceType]
    # The OrderRefund that a credit note corrects. For an invoice or a reversal, the order.
    source_id: Mapped[UUID]
    number: Mapped[str] = mapped_column(unique=True)
    issued_at: Mapped[datetime]
    # The day of the payment, refund or reversal, which decides the VAT quarter.
    tax_date: Mapped[date] = mapped_column(index=True)

    # Negative on a credit note. `net_minor` is the items and shipping.
    currency: Mapped[Currency]
    net_minor: Mapped[AmountMinor]
    vat_minor: Mapped[AmountMinor]
    duties_minor: Mapped[AmountMinor]
    total_minor: Mapped[AmountMinor]

    vat_rate: Mapped[Decimal]
    vat_country: Mapped[str | None]
    # The VAT is also stated in `vat_currency`, at `vat_fx_rate` units per unit of `currency`.
    vat_currency: Mapped[Currency]
    vat_fx_rate: Mapped[Decimal]

    @property
    def file_key(self) -> str:
        return f"invoices/{self.id}.pdf.fernet"

    @property
    def file_name(self) -> str:
        return f"{self.number}.pdf"


class InvoiceSeries(Base):
    """The counter of the numbers that share a prefix, such as "INV-2027"."""

    __tablename__ = "invoice_series"

    prefix: Mapped[str] = mapped_column(primary_key=True)
    issued_count: Mapped[int]
