import re
from decimal import Decimal

import pytest
from sqlalchemy import select, update

from fanfold.core.money import Currency
from fanfold.invoices.files import read_invoice_pdf
from fanfold.invoices.models import Invoice, InvoiceType
from fanfold.orders.models import OrderItem
from fanfold.orders.settlement import reverse_orders
from tests.factories.catalog import create_variant
from tests.factories.orders import create_cancelled_order, create_paid_order
from tests.support.background import run_outbox
from tests.support.pdf import extract_pdf_text

EXPORT_AMOUNTS = {
    "vat_country": None,
    "vat_rate": Decimal(0),
    "vat_minor": 0,
    "duties_minor": 330,
    "total_minor": 2830,
}


def read_document_text(session, invoice_type=InvoiceType.INVOICE):
    run_outbox(session)
    invoice = session.scalars(select(Invoice).where(Invoice.type == invoice_type)).one()
    return extract_pdf_text(read_invoice_pdf(invoice))


def test_invoice_has_content_that_eu_law_requires(session, variant):
    create_paid_order(session, variant, quantity=2)

    text = read_document_text(session)

    expected_passages = [
        "INV-2027-000001",
        "ISSUE DATE 1 Mar 2027",
        "SUPPLY DATE 1 Mar 2027",
        "Fanfold GmbH Musterstraße 1 10115 BERLIN GERMANY VAT ID DE123456789",
        "Erika Mustermann Beispielstraße 12 10115 BERLIN GERMANY",
        "Sunrise Tee (M) 2 €20.00 €40.00 Shipping 1 €5.00 €5.00",
        "Net total €45.00 VAT (19%) €8.55 Total paid €53.55",
    ]
    assert [passage for passage in expected_passages if passage not in text] == []


def test_invoice_omits_creator_identity(session, variant):
    create_paid_order(session, variant)

    text = read_document_text(session)

    assert re.findall("Maya|Lindner|Privatweg|Hamburg|20095", text, re.IGNORECASE) == []


def test_invoice_shows_discount_of_line(session, variant):
    amounts = {"subtotal_minor": 1800, "discount_minor": 200, "vat_minor": 437, "total_minor": 2737}
    create_paid_order(session, variant, **amounts)
    session.execute(update(OrderItem).values(discount_minor=200))

    assert "Sunrise Tee (M) 1 €20.00 €2.00 €18.00" in read_document_text(session)


@pytest.mark.parametrize(
    ("currency", "vat_country", "expected_note"),
    [
        (Currency.EUR, "HU", "VAT in HUF: 1859.00, at 1 EUR = 391.37 HUF."),
        (Currency.USD, "DE", "VAT in EUR: 4.32, at 1 USD = 0.9090909091 EUR."),
        (Currency.USD, "BG", "VAT in EUR: 4.32"),
        (Currency.USD, "RO", "VAT in EUR: 4.32"),
    ],
)
def test_invoice_converts_vat_for_taxing_state(session, shop, currency, vat_country, expected_note):
    variant = create_variant(session, shop, currency=currency)
    create_paid_order(session, variant, vat_country=vat_country)

    assert expected_note in read_document_text(session)


@pytest.mark.parametrize(
    ("ship_from_country", "expected_reason"),
    [("DE", "Exempt from VAT: export from the EU"), ("US", "No EU VAT: supplied outside the EU")],
)
def test_invoice_without_vat_gives_reason(session, variant, ship_from_country, expected_reason):
    create_paid_order(session, variant, ship_from_country=ship_from_country, **EXPORT_AMOUNTS)

    assert expected_reason in read_document_text(session)


def test_invoice_lists_duties_outside_net_total(session, variant):
    create_paid_order(session, variant, **EXPORT_AMOUNTS)

    text = read_document_text(session)

    assert "€25.00 VAT (0%) €0.00 Duties and import charges €3.30 Total paid €28.30" in text


def test_credit_note_identifies_invoice(session, variant):
    create_cancelled_order(session, variant)

    text = read_document_text(session, InvoiceType.CREDIT_NOTE)

    assert "Rechnungskorrektur · CN-2027-000001" in text
    assert "This corrects invoice INV-2027-000001 of 1 Mar 2027." in text


def test_credit_note_has_negative_totals(session, variant):
    create_cancelled_order(session, variant)

    text = read_document_text(session, InvoiceType.CREDIT_NOTE)

    assert "Net total -€25.00 VAT (19%) -€4.75 Total credited -€29.75" in text


def test_credit_note_converts_vat_at_rate_of_invoice(session, shop, rate_provider):
    order = create_paid_order(session, create_variant(session, shop, currency=Currency.USD))
    run_outbox(session)
    rate_provider.units_per_euro[Currency.USD] = Decimal(2)

    reverse_orders(session, order.payment_id)

    assert "VAT in EUR: -4.32" in read_document_text(session, InvoiceType.CREDIT_NOTE)


def test_credit_note_is_issued_after_address_is_erased(session, variant):
    create_cancelled_order(session, variant, shipping_address=None)

    assert "Deleted account" in read_document_text(session, InvoiceType.CREDIT_NOTE)
