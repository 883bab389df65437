import re
from datetime import timedelta

import pytest

from fanfold.fulfillment import document_routes
from tests.factories.addresses import build_address
from tests.factories.catalog import create_variant
from tests.factories.fulfillment import create_premium_variant
from tests.factories.orders import (
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
    create_shipped_order,
)
from tests.factories.shops import create_shop
from tests.support.database import record_queries
from tests.support.pdf import extract_page_texts, extract_pdf_text

COMPANY_SENDER = "FROM Fanfold GmbH Lagerweg 8 04356 LEIPZIG GERMANY"


@pytest.fixture
def basic_variant(session, shop):
    return create_variant(session, shop)


@pytest.fixture
def premium_variant(session, shop):
    return create_premium_variant(session, shop, fulfillment_stock=10)


def create_export_order(session, variant, **options):
    address = build_address(city="Zürich", postal_code="8001", country="CH")
    return create_paid_order(
        session, variant, address=address, crosses_customs_border=True, **options
    )


def download_documents(creator_client, order, **query):
    return creator_client.get(f"/me/shop/orders/{order.id}/documents", query_string=query)


def extract_order_numbers(response):
    return [int(number) for number in re.findall(r"Order #(\d+)", extract_pdf_text(response.data))]


def test_basic_label_is_from_company_to_buyer(session, creator_client, basic_variant):
    order = create_paid_order(session, basic_variant)

    [label] = extract_page_texts(download_documents(creator_client, order, type="label").data)

    assert f"{COMPANY_SENDER} SHIP TO Erika Mustermann Beispielstraße 12 10115 BERLIN" in label


def test_premium_label_is_from_company_to_buyer(session, staff_client, premium_variant):
    order = create_paid_order(session, premium_variant)

    response = staff_client.get(f"/staff/orders/{order.id}/documents?type=label")

    assert f"{COMPANY_SENDER} SHIP TO Erika Mustermann" in extract_pdf_text(response.data)


def test_documents_omit_creator_identity(session, creator_client, basic_variant):
    order = create_export_order(session, basic_variant)

    text = extract_pdf_text(download_documents(creator_client, order).data)

    assert re.findall("Maya|Lindner|Privatweg|Hamburg|20095", text, re.IGNORECASE) == []


def test_packing_slip_prints_personalization(session, creator_client, basic_variant):
    order = create_paid_order(session, basic_variant, personalization_text="For Anna, *always*")

    response = download_documents(creator_client, order, type="packing_slip")

    assert "Sunrise Tee (M) PERSONALIZATION For Anna, *always*" in extract_pdf_text(response.data)


def test_long_personalization_continues_on_next_page(session, creator_client, basic_variant):
    order = create_paid_order(session, basic_variant, personalization_text="x\n" * 30 + "Love, Jo")

    response = download_documents(creator_client, order, type="packing_slip")

    assert "Love, Jo" in extract_page_texts(response.data)[1]


def test_packing_slip_prints_edition_numbers(session, shop, creator_client):
    order = create_paid_order(session, create_variant(session, shop, edition_size=50), quantity=2)

    response = download_documents(creator_client, order, type="packing_slip")

    assert "EDITION No. 1, 2 of 50" in extract_pdf_text(response.data)


def test_domestic_order_has_label_and_packing_slip(session, creator_client, basic_variant):
    order = create_paid_order(session, basic_variant)

    label, packing_slip = extract_page_texts(download_documents(creator_client, order).data)

    assert "SHIP TO" in label
    assert "PACKING SLIP" in packing_slip


def test_export_order_adds_customs_declaration(session, creator_client, basic_variant):
    order = create_export_order(session, basic_variant)

    _, _, declaration = extract_page_texts(download_documents(creator_client, order).data)

    assert declaration.startswith("CN23 Customs declaration")


def test_customs_declaration_is_filled_from_order(session, creator_client, basic_variant):
    order = create_export_order(session, basic_variant, quantity=3)

    response = download_documents(creator_client, order, type="customs_declaration")

    expected_line = "Cotton T-shirt: Sunrise Tee (M) 3 0.600 kg EUR 60.00 610910 Portugal"
    assert expected_line in extract_pdf_text(response.data)


def test_customs_declaration_of_domestic_order_returns_404(session, creator_client, basic_variant):
    order = create_paid_order(session, basic_variant)

    assert download_documents(creator_client, order, type="customs_declaration").status_code == 404


@pytest.mark.parametrize(("day_count", "expected_status"), [(60, 200), (61, 404)])
def test_label_is_available_until_60_days_after_delivery(
    session, creator_client, basic_variant, time_machine, day_count, expected_status
):
    time_machine.move_to("2027-03-01T10:00Z", tick=False)
    order = create_delivered_order(session, basic_variant)

    time_machine.shift(timedelta(days=day_count))

    assert download_documents(creator_client, order, type="label").status_code == expected_status


@pytest.mark.parametrize("create_order", [create_pending_order, create_cancelled_order])
def test_creator_gets_404_for_unshippable_order(
    session, creator_client, basic_variant, create_order
):
    order = create_order(session, basic_variant)

    assert download_documents(creator_client, order).status_code == 404


def test_creator_gets_404_for_premium_order(session, creator_client, premium_variant):
    order = create_paid_order(session, premium_variant)

    assert download_documents(creator_client, order).status_code == 404


def test_creator_gets_404_for_order_of_another_shop(session, creator_client):
    order = create_paid_order(session, create_variant(session, create_shop(session)))

    assert download_documents(creator_client, order).status_code == 404


def test_creator_gets_404_after_address_is_erased(session, creator_client, basic_variant):
    order = create_delivered_order(session, basic_variant, shipping_address=None)

    assert download_documents(creator_client, order).status_code == 404


@pytest.mark.parametrize("create_order", [create_pending_order, create_cancelled_order])
def test_staff_get_404_for_unshippable_order(session, staff_client, premium_variant, create_order):
    order = create_order(session, premium_variant)

    assert staff_client.get(f"/staff/orders/{order.id}/documents").status_code == 404


def test_staff_get_404_for_basic_order(session, staff_client, basic_variant):
    order = create_paid_order(session, basic_variant)

    assert staff_client.get(f"/staff/orders/{order.id}/documents").status_code == 404


def test_creator_batch_has_own_open_basic_orders(
    session, creator_client, basic_variant, premium_variant
):
    create_paid_order(session, basic_variant, number=2)
    create_paid_order(session, basic_variant, number=1)
    create_shipped_order(session, basic_variant, number=3)
    create_paid_order(session, premium_variant, number=4)
    create_paid_order(session, create_variant(session, create_shop(session)), number=5)

    response = creator_client.get("/me/shop/orders/documents?type=label")

    assert extract_order_numbers(response) == [1, 2]


def test_staff_batch_has_open_premium_orders(session, staff_client, basic_variant, premium_variant):
    create_paid_order(session, premium_variant, number=1)
    create_pending_order(session, premium_variant, number=2)
    create_paid_order(session, basic_variant, number=3)

    assert extract_order_numbers(staff_client.get("/staff/orders/documents?type=label")) == [1]


def test_batch_returns_404_when_no_order_needs_document(session, creator_client, basic_variant):
    create_paid_order(session, basic_variant)

    response = creator_client.get("/me/shop/orders/documents?type=customs_declaration")

    assert response.status_code == 404


def test_batch_over_limit_starts_with_notice(session, creator_client, basic_variant, monkeypatch):
    monkeypatch.setattr(document_routes, "MAX_ORDERS_PER_FILE", 2)
    for number in (1, 2, 3):
        create_paid_order(session, basic_variant, number=number)

    response = creator_client.get("/me/shop/orders/documents?type=label")

    assert "This file holds the 2 oldest open orders." in extract_page_texts(response.data)[0]
    assert extract_order_numbers(response) == [1, 2]


def test_batch_runs_four_queries(session, creator_client, basic_variant):
    for _ in range(3):
        create_export_order(session, basic_variant)

    with record_queries() as statements:
        creator_client.get("/me/shop/orders/documents")

    assert len(statements) == 4
