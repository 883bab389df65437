from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from fanfold.core.money import Currency
from fanfold.core.schemas import Schema
from fanfold.invoices.models import InvoiceType
from fanfold.settings import get_settings


class InvoiceSummary(Schema):
    """An invoice or a credit note. The total of a credit note is negative."""

    id: UUID
    order_id: UUID
    type: InvoiceType
    number: str
    currency: Currency
    total_minor: int
    vat_rate: float
    issued_at: datetime

    @computed_field
    def pdf_url(self) -> str:
        """Needs the buyer's access token."""
        return f"{get_settings().public_url}/invoices/{self.id}/pdf"


class InvoiceList(Schema):
    items: list[InvoiceSummary]
