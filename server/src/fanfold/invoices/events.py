from uuid import UUID

from fanfold.core.outbox import Event
from fanfold.integrations.pdf.sections import InvoiceSheet


class InvoiceIssued(Event):
    invoice_id: UUID
    # Fixed together with the number, so that a retry prints the same content.
    sheet: InvoiceSheet


class InvoiceStored(Event):
    invoice_id: UUID
