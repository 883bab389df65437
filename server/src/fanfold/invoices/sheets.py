"""The printed content, as Articles 226 and 230 of Directive 2006/112/EC require it."""

from fanfold.core.addresses import format_address_lines
from fanfold.core.company_calendar import format_document_date, get_company_date
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.money import Currency, convert_amount, format_money, to_major_units
from fanfold.integrations.pdf.sections import InvoiceLine, InvoiceSheet, LabeledValues
from fanfold.integrations.services import get_services
from fanfold.invoices.charges import Charges, ItemCharge
from fanfold.invoices.models import Invoice, InvoiceType
from fanfold.orders.models import Order
from fanfold.payments.models import PaymentMethod
from fanfold.settings import get_settings

HEADING_BY_TYPE = {InvoiceType.INVOICE: "Invoice", InvoiceType.CREDIT_NOTE: "Credit note"}
# In German tax law, the usual translation "Gutschrift" means self-billing.
GERMAN_HEADING_BY_TYPE = {
    InvoiceType.INVOICE: "Rechnung",
    InvoiceType.CREDIT_NOTE: "Rechnungskorrektur",
}
TOTAL_LABEL_BY_TYPE = {InvoiceType.INVOICE: "Total paid", InvoiceType.CREDIT_NOTE: "Total credited"}
NAME_BY_PAYMENT_METHOD = {
    PaymentMethod.CARD: "Card",
    PaymentMethod.PAYPAL: "PayPal",
    PaymentMethod.SEPA: "SEPA direct debit",
}


def build_invoice_sheet(invoice: Invoice, order: Order, charges: Charges) -> InvoiceSheet:
    details = [
        ("Supply date", format_document_date(invoice.tax_date)),
        ("Paid with", NAME_BY_PAYMENT_METHOD[order.payment.method]),
    ]
    note = (
        "Paid in full before dispatch, so the supply date for VAT is the payment date "
        "(Articles 65 and 226(7) of Directive 2006/112/EC)."
    )
    return _build_sheet(invoice, order, charges, details, note)


def build_credit_note_sheet(
    credit_note: Invoice, invoice: Invoice, order: Order, charges: Charges
) -> InvoiceSheet:
    is_reversal = credit_note.source_id == order.id
    details = [
        ("Corrects invoice", invoice.number),
        (
            "Payment reversed" if is_reversal else "Refund date",
            format_document_date(credit_note.tax_date),
        ),
    ]
    note = f"This corrects invoice {invoice.number} of {_format_issue_date(invoice)}."
    return _build_sheet(credit_note, order, charges, details, note)


def _build_sheet(
    invoice: Invoice, order: Order, charges: Charges, details: LabeledValues, note: str
) -> InvoiceSheet:
    company = get_settings().company
    vat_id_line = f"VAT ID {company.vat_id}"
    address = order.shipping_address
    return InvoiceSheet(
        heading=HEADING_BY_TYPE[invoice.type],
        subheading=GERMAN_HEADING_BY_TYPE[invoice.type],
        number=invoice.number,
        seller_lines=[*format_address_lines(company.legal_address), vat_id_line],
        buyer_lines=format_address_lines(address) if address else ["Deleted account"],
        details=[
            ("Issue date", _format_issue_date(invoice)),
            ("Order", f"#{order.number}"),
            *details,
        ],
        lines=_build_lines(charges, invoice.currency),
        subtotals=_build_subtotals(invoice),
        total_label=TOTAL_LABEL_BY_TYPE[invoice.type],
        total=format_money(invoice.total_minor, invoice.currency),
        notes=[note, f"Amounts are in {invoice.currency}.", *_build_vat_notes(invoice, order)],
        footer=f"{company.legal_address.name} · {vat_id_line} · {company.support_email}",
    )


def _build_lines(charges: Charges, currency: Currency) -> list[InvoiceLine]:
    lines = [_build_item_line(charge, currency) for charge in charges.items]
    if charges.shipping_minor:
        shipping_line = InvoiceLine(
            description="Shipping",
            quantity=1,
            unit_price=format_money(abs(charges.shipping_minor), currency),
            discount=None,
            net_amount=format_money(charges.shipping_minor, currency),
        )
        lines.append(shipping_line)
    return lines


def _build_item_line(charge: ItemCharge, currency: Currency) -> InvoiceLine:
    discount_minor = abs(charge.discount_minor)
    return InvoiceLine(
        description=charge.item.display_name,
        quantity=abs(charge.quantity),
        unit_price=format_money(charge.item.unit_price_minor, currency),
        discount=format_money(discount_minor, currency) if discount_minor else None,
        net_amount=format_money(charge.net_minor, currency),
    )


def _build_subtotals(invoice: Invoice) -> LabeledValues:
    amounts = [
        ("Net total", invoice.net_minor),
        (f"VAT ({invoice.vat_rate.normalize():f}%)", invoice.vat_minor),
    ]
    if invoice.duties_minor:
        amounts.append(("Duties and import charges", invoice.duties_minor))
    return [(label, format_money(amount, invoice.currency)) for label, amount in amounts]


def _build_vat_notes(invoice: Invoice, order: Order) -> list[str]:
    if invoice.vat_country is None:
        return [_get_exemption_reason(order)]
    notes = [f"VAT is due in the country of delivery: {COUNTRY_NAMES[invoice.vat_country]}."]
    if invoice.vat_currency is not invoice.currency:
        source, target, rate = invoice.currency, invoice.vat_currency, invoice.vat_fx_rate
        vat = to_major_units(convert_amount(invoice.vat_minor, source, target, rate), target)
        notes.append(f"VAT in {target}: {vat}, at 1 {source} = {rate.normalize():f} {target}.")
    return notes


def _get_exemption_reason(order: Order) -> str:
    origin = get_services().rate_provider.get_tax_area(order.ship_from_country)
    if origin.vat_country is None:
        return "No EU VAT: supplied outside the EU (Article 32 of Directive 2006/112/EC)."
    return "Exempt from VAT: export from the EU (Article 146 of Directive 2006/112/EC)."


def _format_issue_date(invoice: Invoice) -> str:
    return format_document_date(get_company_date(invoice.issued_at))
