"""Issues each document once, however often and in whichever order the functions are called."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from babel.numbers import get_territory_currencies
from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload, undefer

from fanfold.core.clock import get_current_time
from fanfold.core.company_calendar import get_company_date
from fanfold.core.database import select_for_update
from fanfold.core.money import Currency
from fanfold.core.outbox import publish_event
from fanfold.integrations.services import get_services
from fanfold.invoices.charges import (
    Charges,
    calculate_refund_charges,
    calculate_reversal_charges,
    calculate_sale_charges,
)
from fanfold.invoices.events import InvoiceIssued
from fanfold.invoices.models import Invoice, InvoiceType
from fanfold.invoices.numbering import allocate_invoice_number
from fanfold.invoices.sheets import build_credit_note_sheet, build_invoice_sheet
from fanfold.orders.models import Order, OrderRefund


def lock_order_for_invoicing(session: Session, order_id: UUID) -> Order:
    return session.scalars(
        select_for_update(Order)
        .where(Order.id == order_id)
        .options(
            selectinload(Order.items), joinedload(Order.payment), undefer(Order.shipping_address)
        )
    ).one()


def issue_invoice(session: Session, order: Order) -> Invoice:
    """Return the invoice of a locked order, issuing it if it has none."""
    if order.paid_at is None:
        raise ValueError(f"order {order.id} must be paid, got status {order.status}")
    if invoice := _find_invoice(session, InvoiceType.INVOICE, order.id):
        return invoice

    charges = calculate_sale_charges(order)
    invoice = _build_numbered_invoice(session, InvoiceType.INVOICE, order, charges, order.paid_at)
    invoice.source_id = order.id
    invoice.vat_currency, invoice.vat_fx_rate = _get_vat_conversion(order)
    session.add(invoice)
    sheet = build_invoice_sheet(invoice, order, charges)
    publish_event(session, InvoiceIssued(invoice_id=invoice.id, sheet=sheet))
    return invoice


def credit_refund(session: Session, order: Order, refund: OrderRefund) -> None:
    """Issue the credit note for a refund of a locked order."""
    charges = calculate_refund_charges(order, refund)
    _issue_credit_note(session, order, refund.id, charges, refund.created_at)


def credit_reversal(session: Session, order: Order) -> None:
    """Issue the credit note for what a payment reversal took back from a locked order."""
    if order.reversed_at is None:
        raise ValueError(f"order {order.id} must be reversed, got reversed_at None")
    refunds = session.scalars(
        select(OrderRefund)
        .where(OrderRefund.order_id == order.id)
        .options(selectinload(OrderRefund.items))
    ).all()
    charges = calculate_reversal_charges(order, refunds)
    if charges.items:
        _issue_credit_note(session, order, order.id, charges, order.reversed_at)


def _issue_credit_note(
    session: Session, order: Order, source_id: UUID, charges: Charges, credited_at: datetime
) -> None:
    if _find_invoice(session, InvoiceType.CREDIT_NOTE, source_id):
        return

    invoice = issue_invoice(session, order)
    credit_note = _build_numbered_invoice(
        session, InvoiceType.CREDIT_NOTE, order, charges, credited_at
    )
    credit_note.source_id = source_id
    # The invoice's rate makes a full credit cancel the converted VAT exactly.
    credit_note.vat_currency, credit_note.vat_fx_rate = invoice.vat_currency, invoice.vat_fx_rate
    session.add(credit_note)
    sheet = build_credit_note_sheet(credit_note, invoice, order, charges)
    publish_event(session, InvoiceIssued(invoice_id=credit_note.id, sheet=sheet))


def _find_invoice(session: Session, invoice_type: InvoiceType, source_id: UUID) -> Invoice | None:
    return session.scalar(
        select(Invoice).where(Invoice.type == invoice_type, Invoice.source_id == source_id)
    )


def _build_numbered_invoice(
    session: Session, invoice_type: InvoiceType, order: Order, charges: Charges, taxed_at: datetime
) -> Invoice:
    now = get_current_time()
    return Invoice(
        id=uuid4(),
        order_id=order.id,
        type=invoice_type,
        number=allocate_invoice_number(session, invoice_type, get_company_date(now).year),
        issued_at=now,
        tax_date=get_company_date(taxed_at),
        currency=order.currency,
        net_minor=charges.net_minor,
        vat_minor=charges.vat_minor,
        duties_minor=charges.duties_minor,
        total_minor=charges.total_minor,
        vat_rate=order.vat_rate,
        vat_country=order.vat_country,
    )


def _get_vat_conversion(order: Order) -> tuple[Currency, Decimal]:
    """Return the taxing state's currency, or EUR if that has no rate, and the current rate."""
    if order.vat_country is None:
        return order.currency, Decimal(1)
    code = get_territory_currencies(order.vat_country)[-1]
    currency = Currency.__members__.get(code, Currency.EUR)
    return currency, get_services().rate_provider.get_exchange_rate(order.currency, currency)
