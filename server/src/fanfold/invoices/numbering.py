from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.invoices.models import InvoiceSeries, InvoiceType

ABBREVIATION_BY_TYPE = {InvoiceType.INVOICE: "INV", InvoiceType.CREDIT_NOTE: "CN"}


def allocate_invoice_number(session: Session, invoice_type: InvoiceType, year: int) -> str:
    """Return the next number of the series, whose row stays locked until the transaction ends.

    A PostgreSQL sequence would leave a gap after a rollback.
    """
    prefix = f"{ABBREVIATION_BY_TYPE[invoice_type]}-{year}"
    issued_count = session.scalars(
        insert(InvoiceSeries)
        .values(prefix=prefix, issued_count=1)
        .on_conflict_do_update(
            index_elements=[InvoiceSeries.prefix],
            set_={InvoiceSeries.issued_count: InvoiceSeries.issued_count + 1},
        )
        .returning(InvoiceSeries.issued_count)
    ).one()
    return f"{prefix}-{issued_count:06}"
