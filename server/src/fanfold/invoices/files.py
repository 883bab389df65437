"""The stored PDFs, which are encrypted because they hold the buyer's address."""

from fanfold.core.encryption import get_cipher
from fanfold.integrations.services import get_services
from fanfold.invoices.models import Invoice


def write_invoice_pdf(invoice: Invoice, content: bytes) -> None:
    get_services().file_store.write_file(invoice.file_key, get_cipher().encrypt(content))


def read_invoice_pdf(invoice: Invoice) -> bytes:
    """Return the PDF, or raise FileNotFoundError if it is not stored yet."""
    return get_cipher().decrypt(get_services().file_store.read_file(invoice.file_key))
