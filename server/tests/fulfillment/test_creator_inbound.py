from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from fanfold.catalog.models import Product, ProductStatus, Tier
from fanfold.fulfillment.models import InboundShipmentStatus
from tests.factories.catalog import create_variant
from tests.factories.fulfillment import (
    create_inbound_shipment,
    create_premium_variant,
    create_sent_kit,
)
from tests.factories.shops import create_shop
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.database import record_queries
from tests.support.pdf import extract_page_texts

TRACKING = {"carrier": "ups", "trackingNumber": "1Z5R89390357567127"}


def request_kit(client, *variants, quantity=10, **fields):
    lines = [{"variantId": str(variant.id), "quantity": quantity} for variant in variants]
    return client.post("/inbound", json={"lines": lines, **fields})


def test_request_kit_creates_shipment(creator_client, variant):
    response = request_kit(creator_client, variant, quantity=12)

    [line] = response.json["contents"]["lines"]
    assert (response.status_code, response.json["status"]) == (201, "kit_requested")
    assert (line["title"], line["variantLabel"], line["quantity"]) == ("Sunrise Tee", "M", 12)


def test_repeated_id_replaces_the_kit_request(creator_client, variant):
    shipment_id = uuid4()
    request_kit(creator_client, variant, quantity=10, id=shipment_id)

    request_kit(creator_client, variant, quantity=12, id=shipment_id)

    shipments = creator_client.get("/inbound").json["items"]
    assert [shipment["contents"]["quantity"] for shipment in shipments] == [12]


def test_concurrent_kit_requests_with_one_id_create_one_shipment(session, creator_client, variant):
    body = {"id": uuid4(), "lines": [{"variantId": variant.id, "quantity": 10}]}

    responses = run_concurrently(session, [partial(creator_client.post, "/inbound", json=body)] * 2)

    assert [response.json.get("id") for response in responses] == [str(body["id"])] * 2


def test_repeated_id_returns_409_once_the_kit_is_sent(session, creator_client, variant):
    shipment = create_sent_kit(session, variant)

    assert request_kit(creator_client, variant, id=shipment.id).status_code == 409


def test_id_of_another_shops_shipment_returns_404(session, creator_client, variant):
    other_variant = create_premium_variant(session, create_shop(session))
    shipment = create_inbound_shipment(session, other_variant)

    assert request_kit(creator_client, variant, id=shipment.id).status_code == 404


def test_request_kit_does_not_raise_stock(creator_client, variant):
    response = request_kit(creator_client, variant)

    assert (response.status_code, variant.fulfillment_stock) == (201, 0)


def test_request_kit_flags_line_of_basic_variant(session, shop, creator_client, variant):
    response = request_kit(creator_client, variant, create_variant(session, shop))

    assert response.json["fieldErrors"] == {
        "lines.1.variantId": "Kits are only for your Premium products that aren't archived."
    }


def test_request_kit_rejects_variant_of_another_shop(session, creator_client):
    variant = create_premium_variant(session, create_shop(session))

    assert request_kit(creator_client, variant).status_code == 422


def test_request_kit_rejects_archived_product(session, shop, creator_client):
    variant = create_premium_variant(session, shop, status=ProductStatus.ARCHIVED)

    assert request_kit(creator_client, variant).status_code == 422


def test_request_kit_waits_for_concurrent_tier_change(session, creator_client, variant):
    body = {"lines": [{"variantId": str(variant.id), "quantity": 10}]}
    session.get_one(Product, variant.product_id).tier = Tier.BASIC
    session.flush()

    response = run_during_transaction(session, partial(creator_client.post, "/inbound", json=body))

    assert response.status_code == 422


def test_request_kit_accepts_draft_without_image(session, shop, creator_client):
    variant = create_premium_variant(session, shop, status=ProductStatus.DRAFT, image_ids=[])

    response = request_kit(creator_client, variant)

    assert response.json["contents"]["lines"][0]["thumbnailUrl"] is None


def test_request_kit_rejects_repeated_variant(creator_client, variant):
    response = request_kit(creator_client, variant, variant)

    assert response.json["fieldErrors"] == {"lines": "List each item only once."}


def test_request_kit_rejects_empty_lines(creator_client):
    assert request_kit(creator_client).json["fieldErrors"] == {"lines": "Add at least 1."}


@pytest.mark.parametrize("quantity", [0, 10_001])
def test_request_kit_rejects_quantity_out_of_range(creator_client, variant, quantity):
    response = request_kit(creator_client, variant, quantity=quantity)

    assert list(response.json["fieldErrors"]) == ["lines.0.quantity"]


def test_cancel_deletes_unsent_request(session, creator_client, variant):
    shipment = create_inbound_shipment(session, variant)

    creator_client.delete(f"/inbound/{shipment.id}")

    assert creator_client.get("/inbound").json["items"] == []


def test_cancel_returns_409_after_kit_is_sent(session, creator_client, variant):
    shipment = create_sent_kit(session, variant)

    assert creator_client.delete(f"/inbound/{shipment.id}").status_code == 409


def test_concurrent_cancel_and_send_apply_only_one(session, creator_client, staff_client, variant):
    path = f"/inbound/{create_inbound_shipment(session, variant).id}"
    cancel_kit = partial(creator_client.delete, path)
    send_kit = partial(staff_client.post, f"/staff{path}/send-kit", json=TRACKING)

    responses = run_concurrently(session, [cancel_kit, send_kit])

    assert [response.status_code for response in responses] in ([204, 404], [409, 200])


def test_set_tracking_marks_shipment_in_transit(session, creator_client, variant):
    shipment = create_sent_kit(session, variant)

    response = creator_client.put(f"/inbound/{shipment.id}/tracking", json=TRACKING)

    assert response.json["status"] == "in_transit"
    assert response.json["inboundTracking"]["trackingNumber"] == "1Z5R89390357567127"


def test_correcting_tracking_keeps_timeline(session, creator_client, variant, time_machine):
    time_machine.move_to("2027-03-01T10:00Z")
    path = f"/inbound/{create_sent_kit(session, variant).id}/tracking"
    original = creator_client.put(path, json=TRACKING).json
    time_machine.shift(timedelta(days=1))

    corrected = creator_client.put(path, json=TRACKING | {"carrier": "dpd"}).json

    assert corrected["inboundTracking"]["carrier"] == "dpd"
    assert corrected["timeline"] == original["timeline"]


@pytest.mark.parametrize(
    "status", [InboundShipmentStatus.KIT_REQUESTED, InboundShipmentStatus.RECEIVED]
)
def test_set_tracking_returns_409_in_other_statuses(session, creator_client, variant, status):
    shipment = create_inbound_shipment(session, variant)
    shipment.status = status

    assert creator_client.put(f"/inbound/{shipment.id}/tracking", json=TRACKING).status_code == 409


def test_timeline_lists_reached_and_remaining_steps(session, creator_client, variant, time_machine):
    time_machine.move_to("2027-03-01T10:00Z", tick=False)
    shipment = create_sent_kit(session, variant)

    assert creator_client.get(f"/inbound/{shipment.id}").json["timeline"] == [
        {"status": "kit_requested", "reachedAt": "2027-03-01T10:00:00Z"},
        {"status": "kit_sent", "reachedAt": "2027-03-01T10:00:00Z"},
        {"status": "in_transit", "reachedAt": None},
        {"status": "received", "reachedAt": None},
    ]


def test_return_label_names_only_the_company(session, creator_client, variant):
    shipment = create_sent_kit(session, variant)
    shipment.number = 7

    response = creator_client.get(f"/inbound/{shipment.id}/return-label")

    assert extract_page_texts(response.data) == [
        "Fanfold Kit #7 return FROM Fanfold GmbH Musterstraße 1 10115 BERLIN GERMANY "
        "SHIP TO Fanfold GmbH Lagerweg 8 04356 LEIPZIG GERMANY DELIVER TO Goods receiving "
        "KIT-7 ADDRESS LABEL ONLY · POSTAGE NOT INCLUDED"
    ]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), ("PUT", "/tracking"), ("GET", "/return-label")],
)
def test_shipment_of_another_shop_returns_404(session, creator_client, method, suffix):
    shipment = create_sent_kit(session, create_premium_variant(session, create_shop(session)))

    response = creator_client.open(f"/inbound/{shipment.id}{suffix}", method=method, json=TRACKING)

    assert response.status_code == 404


def test_list_returns_own_shipments_newest_first(session, creator_client, variant):
    create_inbound_shipment(session, variant, quantity=1)
    create_inbound_shipment(session, variant, quantity=2)
    create_inbound_shipment(session, create_premium_variant(session, create_shop(session)))

    items = creator_client.get("/inbound").json["items"]

    assert [item["contents"]["quantity"] for item in items] == [2, 1]


def test_list_runs_four_queries(session, shop, creator_client):
    for _ in range(3):
        create_inbound_shipment(session, create_premium_variant(session, shop))

    with record_queries() as statements:
        creator_client.get("/inbound")

    assert len(statements) == 4
