"""Issuing, storing and emailing are separate messages, so a retry repeats only the failed step."""

from sqlalchemy.orm import Session, selectinload

from fanfold.auth.notifications import send_user_email
from fanfold.core.live_updates import get_user_room, invalidate_resources
from fanfold.core.money import format_money
from fanfold.core.outbox import publish_event, subscribe_to
from fanfold.integrations.mail.email import Email, EmailAttachment
from fanfold.integrations.pdf.renderer import render_pdf
from fanfold.integrations.pdf.responses import PDF_CONTENT_TYPE
from fanfold.invoices.events import InvoiceIssued, InvoiceStored
from fanfold.invoices.files import read_invoice_pdf, write_invoice_pdf
from fanfold.invoices.issuing import (
    credit_refund,
    credit_reversal,
    issue_invoice,
    lock_order_for_invoicing,
)
from fanfold.invoices.models import Invoice
from fanfold.invoices.sheets import HEADING_BY_TYPE, TOTAL_LABEL_BY_TYPE
from fanfold.orders.emails import build_buyer_button
from fanfold.orders.events import OrderPaid, OrderRefunded, OrderReversed
from fanfold.orders.models import Order, OrderRefund


@subscribe_to(OrderPaid)
def invoice_paid_order(session: Session, event: OrderPaid) -> None:
    issue_invoice(session, lock_order_for_invoicing(session, event.order_id))


@subscribe_to(OrderRefunded)
def credit_refunded_order(session: Session, event: OrderRefunded) -> None:
    refund = session.get_one(
        OrderRefund, event.order_refund_id, options=[selectinload(OrderRefund.items)]
    )
    credit_refund(session, lock_order_for_invoicing(session, refund.order_id), refund)


@subscribe_to(OrderReversed)
def credit_reversed_order(session: Session, event: OrderReversed) -> None:
    credit_reversal(session, lock_order_for_invoicing(session, event.order_id))


@subscribe_to(InvoiceIssued)
def store_invoice_pdf(session: Session, event: InvoiceIssued) -> None:
    invoice = session.get_one(Invoice, event.invoice_id)
    order = session.get_one(Order, invoice.order_id)
    # No transaction stays open during the upload.
    session.commit()
    content = render_pdf(f"{event.sheet.heading} {invoice.number}", [event.sheet])
    write_invoice_pdf(invoice, content)
    publish_event(session, InvoiceStored(invoice_id=invoice.id))
    invalidate_resources(session, [get_user_room(order.buyer_id)], ["orders"])


@subscribe_to(InvoiceStored)
def send_invoice_email(session: Session, event: InvoiceStored) -> None:
    invoice = session.get_one(Invoice, event.invoice_id)
    order = session.get_one(Order, invoice.order_id)
    # No transaction stays open during the download.
    session.commit()
    content = read_invoice_pdf(invoice)
    send_user_email(session, order.buyer_id, _build_email(invoice, order, content))


def _build_email(invoice: Invoice, order: Order, pdf_content: bytes) -> Email:
    document_name = HEADING_BY_TYPE[invoice.type].lower()
    total = format_money(abs(invoice.total_minor), invoice.currency)
    return Email(
        subject=f"Your {document_name} for order #{order.number}",
        heading=f"Your {document_name}",
        paragraphs=[f"Your {document_name} is attached. It's for your records: nothing is due."],
        rows=[("Number", invoice.number), (TOTAL_LABEL_BY_TYPE[invoice.type], total)],
        button=build_buyer_button(order),
        attachments=[EmailAttachment(invoice.file_name, PDF_CONTENT_TYPE, pdf_content)],
    )
