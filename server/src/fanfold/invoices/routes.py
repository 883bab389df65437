from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.auth.access import require_user
from fanfold.core.api import api_route
from fanfold.core.database import fetch_one
from fanfold.core.errors import ConflictError
from fanfold.integrations.pdf.responses import build_pdf_response
from fanfold.invoices.files import read_invoice_pdf
from fanfold.invoices.models import Invoice, InvoiceType
from fanfold.invoices.schemas import InvoiceList, InvoiceSummary
from fanfold.orders.models import Order

blueprint = Blueprint("invoices", __name__)


class InvoiceNotReadyError(ConflictError):
    code = "invoice_not_ready"
    message = "We're still preparing this document. Try again in a moment."


@api_route(blueprint, "GET", "/orders/<uuid:order_id>/invoices")
def list_order_invoices(session: Session, order_id: UUID) -> InvoiceList:
    """List the invoice of the caller's order, followed by its credit notes."""
    buyer = require_user(session)
    fetch_one(session, select(Order.id).where(Order.id == order_id, Order.buyer_id == buyer.id))
    invoices = session.scalars(
        select(Invoice)
        .where(Invoice.order_id == order_id)
        .order_by(Invoice.type == InvoiceType.CREDIT_NOTE, Invoice.number)
    )
    return InvoiceList(items=[InvoiceSummary.model_validate(invoice) for invoice in invoices])


@api_route(blueprint, "GET", "/invoices/<uuid:invoice_id>/pdf")
def download_invoice(session: Session, invoice_id: UUID) -> Response:
    """Return the stored PDF of an invoice or a credit note to its buyer."""
    buyer = require_user(session)
    invoice = fetch_one(
        session,
        select(Invoice).join(Order).where(Invoice.id == invoice_id, Order.buyer_id == buyer.id),
    )
    # No transaction stays open during the download.
    session.commit()
    try:
        content = read_invoice_pdf(invoice)
    except FileNotFoundError as error:
        raise InvoiceNotReadyError from error
    return build_pdf_response(content, invoice.file_name)
