from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from fanfold.catalog.models import ProductStatus
from fanfold.fulfillment.models import StockCorrection
from tests.factories.catalog import create_variant
from tests.factories.fulfillment import (
    build_count_request,
    create_inbound_shipment,
    create_premium_variant,
    create_sent_kit,
)
from tests.factories.shops import create_shop
from tests.support.background import run_outbox
from tests.support.concurrency import run_concurrently
from tests.support.database import record_queries


@pytest.fixture
def stocked_variant(session, shop):
    return create_premium_variant(session, shop, fulfillment_stock=5)


def correct_stock(client, variant_id, **overrides):
    body = {"quantity": 2, "reason": "damaged", "note": "Water damage"} | overrides
    return client.post(f"/staff/warehouse-stock/{variant_id}/corrections", json=body)


def list_titles(client, path, **query):
    return [item["title"] for item in client.get(path, query_string=query).json["items"]]


def test_creator_list_has_only_own_premium_products(session, shop, creator_client):
    create_premium_variant(session, shop, title="Premium")
    create_variant(session, shop, title="Basic")
    create_premium_variant(session, create_shop(session), title="Other shop")

    assert list_titles(creator_client, "/warehouse-stock") == ["Premium"]


def test_creator_list_has_archived_product_only_with_stock(session, shop, creator_client):
    create_premium_variant(session, shop, status=ProductStatus.ARCHIVED, fulfillment_stock=0)
    create_premium_variant(session, shop, status=ProductStatus.ARCHIVED, fulfillment_stock=4)

    [product] = creator_client.get("/warehouse-stock").json["items"]

    [variant] = product["variants"]
    assert (variant["fulfillmentStock"], variant["canRequestKit"]) == (4, False)


def test_incoming_quantity_sums_open_shipments(session, creator_client, staff_client, variant):
    create_inbound_shipment(session, variant, quantity=3)
    create_sent_kit(session, variant, quantity=4)
    path = f"/staff/inbound/{create_sent_kit(session, variant, quantity=20).id}/receive"
    staff_client.post(path, json=build_count_request({variant: 20}))

    [product] = creator_client.get("/warehouse-stock").json["items"]

    assert product["variants"][0]["incomingQuantity"] == 7


def test_creator_list_runs_four_queries(session, shop, creator_client):
    for _ in range(3):
        create_premium_variant(session, shop)

    with record_queries() as statements:
        creator_client.get("/warehouse-stock")

    assert len(statements) == 4


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("", ["Crème Mug", "100% Wool Cap"]),
        ("CREME", ["Crème Mug"]),
        ("owl mug", ["Crème Mug"]),
        ("%", ["100% Wool Cap"]),
        ("_", []),
    ],
)
def test_staff_list_searches_stocked_products(session, shop, staff_client, search, expected_titles):
    other_shop = create_shop(session, display_name="Night Owl")
    create_premium_variant(session, shop, title="100% Wool Cap", fulfillment_stock=1)
    create_premium_variant(session, other_shop, title="Crème Mug", fulfillment_stock=1)
    create_premium_variant(session, other_shop, title="Sold-out Mug", fulfillment_stock=0)

    assert list_titles(staff_client, "/staff/warehouse-stock", search=search) == expected_titles


def test_staff_list_runs_three_queries(session, staff_client):
    for _ in range(3):
        create_premium_variant(session, create_shop(session), fulfillment_stock=1)

    with record_queries() as statements:
        staff_client.get("/staff/warehouse-stock")

    assert len(statements) == 3


def test_correction_lowers_stock(staff_client, stocked_variant):
    correct_stock(staff_client, stocked_variant.id, quantity=2)

    assert stocked_variant.fulfillment_stock == 3


def test_corrections_with_one_id_lower_stock_once(session, staff_client, stocked_variant):
    remove_units = partial(correct_stock, staff_client, stocked_variant.id, quantity=2, id=uuid4())

    responses = run_concurrently(session, [remove_units] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert stocked_variant.fulfillment_stock == 3


def test_repeated_id_with_another_quantity_returns_409(staff_client, stocked_variant):
    correction_id = uuid4()
    correct_stock(staff_client, stocked_variant.id, quantity=2, id=correction_id)

    response = correct_stock(staff_client, stocked_variant.id, quantity=1, id=correction_id)

    assert (response.status_code, stocked_variant.fulfillment_stock) == (409, 3)


def test_correction_lowers_stock_of_archived_variant(staff_client, stocked_variant):
    stocked_variant.is_archived = True

    correct_stock(staff_client, stocked_variant.id, quantity=5)

    assert stocked_variant.fulfillment_stock == 0


def test_correction_records_staff_member(session, staff_client, stocked_variant):
    correct_stock(staff_client, stocked_variant.id)

    staff_id = session.scalar(select(StockCorrection.staff_id))
    assert str(staff_id) == staff_client.get("/me").json["id"]


@pytest.mark.parametrize("quantity", [0, -1])
def test_correction_rejects_quantity_below_one(staff_client, stocked_variant, quantity):
    response = correct_stock(staff_client, stocked_variant.id, quantity=quantity)

    assert response.json["fieldErrors"] == {"quantity": "Enter 1 or more."}


def test_correction_returns_409_when_quantity_exceeds_stock(staff_client, stocked_variant):
    response = correct_stock(staff_client, stocked_variant.id, quantity=6)

    assert (response.status_code, response.json["message"]) == (409, "Only 5 in stock.")


def test_correction_for_other_reason_requires_note(staff_client, stocked_variant):
    response = correct_stock(staff_client, stocked_variant.id, reason="other", note="  ")

    assert response.json["fieldErrors"] == {"note": "Say what happened to these units."}


def test_correction_returns_404_for_basic_variant(session, shop, staff_client):
    assert correct_stock(staff_client, create_variant(session, shop).id).status_code == 404


def test_concurrent_corrections_do_not_exceed_stock(session, staff_client, stocked_variant):
    remove_units = partial(correct_stock, staff_client, stocked_variant.id, quantity=3)

    responses = run_concurrently(session, [remove_units, remove_units])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_creator_sees_own_corrections(session, staff_client, creator_client, stocked_variant):
    other_variant = create_premium_variant(session, create_shop(session), fulfillment_stock=5)
    correct_stock(staff_client, other_variant.id)
    correct_stock(staff_client, stocked_variant.id, quantity=1, reason="lost", note="Aisle 4")

    [item] = creator_client.get("/warehouse-stock/corrections").json["items"]

    assert (item["quantity"], item["reason"], item["note"]) == (1, "lost", "Aisle 4")


def test_staff_see_variant_corrections_newest_first(staff_client, stocked_variant):
    correct_stock(staff_client, stocked_variant.id, quantity=1)
    correct_stock(staff_client, stocked_variant.id, quantity=2)

    response = staff_client.get(f"/staff/warehouse-stock/{stocked_variant.id}/corrections")

    assert [item["quantity"] for item in response.json["items"]] == [2, 1]


def test_correction_list_runs_three_queries(staff_client, creator_client, stocked_variant):
    for _ in range(3):
        correct_stock(staff_client, stocked_variant.id, quantity=1)

    with record_queries() as statements:
        creator_client.get("/warehouse-stock/corrections")

    assert len(statements) == 3


def test_variant_correction_list_runs_two_queries(staff_client, stocked_variant):
    path = f"/staff/warehouse-stock/{stocked_variant.id}/corrections"
    for _ in range(3):
        correct_stock(staff_client, stocked_variant.id, quantity=1)

    with record_queries() as statements:
        staff_client.get(path)

    assert len(statements) == 2


def test_correction_emails_note(session, staff_client, stocked_variant, inbox):
    correct_stock(staff_client, stocked_variant.id, note="Water damage")

    run_outbox(session)

    [email] = inbox.emails
    assert "Water damage" in email.text
