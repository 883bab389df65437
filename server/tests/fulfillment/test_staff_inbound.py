from functools import partial

import pytest

from tests.factories.fulfillment import (
    create_inbound_shipment,
    create_premium_variant,
    create_sent_kit,
)
from tests.factories.shops import create_shop
from tests.support.background import run_outbox
from tests.support.concurrency import run_concurrently
from tests.support.database import record_queries
from tests.support.pdf import extract_page_texts, extract_pdf_text

TRACKING = {"carrier": "dhl", "trackingNumber": "00340434161094042557"}


def list_quantities(staff_client, **query):
    items = staff_client.get("/staff/inbound", query_string=query).json["items"]
    return [item["contents"]["quantity"] for item in items]


def test_unsent_kit_shows_creator_address(session, staff_client, variant):
    shipment = create_inbound_shipment(session, variant)

    response = staff_client.get(f"/staff/inbound/{shipment.id}")

    assert response.json["kitAddress"]["fields"]["line1"] == "Privatweg 3"


def test_sent_kit_hides_creator_address(session, staff_client, variant):
    shipment = create_sent_kit(session, variant)

    assert staff_client.get(f"/staff/inbound/{shipment.id}").json["kitAddress"] is None


def test_labels_address_creator_then_warehouse(session, staff_client, variant):
    shipment = create_inbound_shipment(session, variant)

    response = staff_client.get(f"/staff/inbound/{shipment.id}/labels")

    address_label, return_label = extract_page_texts(response.data)
    assert "SHIP TO Maya Lindner Privatweg 3" in address_label
    assert "SHIP TO Fanfold GmbH Lagerweg 8" in return_label


def test_labels_omit_shop_name(session, staff_client, variant):
    shipment = create_inbound_shipment(session, variant)

    response = staff_client.get(f"/staff/inbound/{shipment.id}/labels")

    assert "Run With Me" not in extract_pdf_text(response.data)


def test_labels_return_409_after_kit_is_sent(session, staff_client, variant):
    shipment = create_sent_kit(session, variant)

    assert staff_client.get(f"/staff/inbound/{shipment.id}/labels").status_code == 409


def test_send_kit_shows_tracking_to_creator(session, staff_client, creator_client, variant):
    shipment = create_inbound_shipment(session, variant)

    staff_client.post(f"/staff/inbound/{shipment.id}/send-kit", json=TRACKING)

    body = creator_client.get(f"/inbound/{shipment.id}").json
    assert body["status"] == "kit_sent"
    assert body["kitTracking"]["trackingNumber"] == "00340434161094042557"


def test_send_kit_emails_tracking_number(session, staff_client, variant, inbox):
    shipment = create_inbound_shipment(session, variant)

    staff_client.post(f"/staff/inbound/{shipment.id}/send-kit", json=TRACKING)
    run_outbox(session)

    [email] = inbox.emails
    assert "00340434161094042557" in email.text


def test_concurrent_requests_send_kit_once(session, staff_client, variant):
    path = f"/staff/inbound/{create_inbound_shipment(session, variant).id}/send-kit"

    responses = run_concurrently(session, [partial(staff_client.post, path, json=TRACKING)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_correct_kit_tracking_replaces_number(session, staff_client, variant):
    shipment = create_sent_kit(session, variant)

    staff_client.put(f"/staff/inbound/{shipment.id}/kit-tracking", json=TRACKING)

    assert shipment.kit_tracking_number == "00340434161094042557"


def test_list_returns_open_status_oldest_first(session, staff_client, variant):
    create_inbound_shipment(session, variant, quantity=1)
    create_sent_kit(session, variant, quantity=2)
    create_inbound_shipment(session, variant, quantity=3)

    assert list_quantities(staff_client, status="kit_requested") == [1, 3]


def test_list_counts_every_open_status_despite_filter(session, staff_client, variant):
    create_inbound_shipment(session, variant)
    create_sent_kit(session, variant)
    create_sent_kit(session, variant)

    counts = staff_client.get("/staff/inbound?status=received").json["counts"]

    assert counts == {"kitRequested": 1, "kitSent": 2, "inTransit": 0}


@pytest.mark.parametrize("search", ["7", "#7", "Kit #7", "KIT-7", "cafe"])
def test_list_finds_shipment_by_number_or_shop(session, staff_client, variant, search):
    other_variant = create_premium_variant(session, create_shop(session, display_name="Café Noir"))
    create_inbound_shipment(session, other_variant, quantity=1).number = 7
    create_inbound_shipment(session, variant, quantity=2)

    assert list_quantities(staff_client, search=search) == [1]


def test_list_runs_four_queries(session, staff_client):
    for _ in range(3):
        create_inbound_shipment(session, create_premium_variant(session, create_shop(session)))

    with record_queries() as statements:
        staff_client.get("/staff/inbound")

    assert len(statements) == 4
