from datetime import UTC, datetime, timedelta

import pytest

from fanfold.orders.settlement import mark_orders_failed
from tests.factories.catalog import create_variant
from tests.factories.orders import (
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
    create_shipped_order,
)
from tests.factories.shops import create_shop
from tests.support.allowed_actions import get_allowed_actions
from tests.support.database import record_queries

DELIVERED_AT = datetime(2027, 3, 1, 12, tzinfo=UTC)


def fetch_creator_order(client, order):
    return client.get(f"/me/shop/orders/{order.id}").json


def test_list_filters_by_status(session, creator_client, variant):
    create_paid_order(session, variant)
    shipped_order = create_shipped_order(session, variant)

    items = creator_client.get("/me/shop/orders?status=shipped").json["items"]

    assert [item["number"] for item in items] == [shipped_order.number]


def test_open_order_count_ignores_the_status_filter(session, creator_client, variant):
    for create_order in (create_paid_order, create_paid_order, create_cancelled_order):
        create_order(session, variant)

    page = creator_client.get("/me/shop/orders?status=shipped").json

    assert page["openOrderCount"] == 2


@pytest.mark.parametrize("query", ["", "status=pending_payment", "status=failed"])
def test_list_never_contains_unpaid_orders(session, creator_client, variant, query):
    create_pending_order(session, variant)
    mark_orders_failed(session, create_pending_order(session, variant).payment_id)

    assert creator_client.get(f"/me/shop/orders?{query}").json["items"] == []


def test_list_excludes_other_shops(session, creator_client):
    create_paid_order(session, create_variant(session, create_shop(session)))

    assert creator_client.get("/me/shop/orders").json["items"] == []


def test_list_runs_at_most_five_queries(session, creator_client, variant):
    for _ in range(3):
        create_paid_order(session, variant)

    with record_queries() as statements:
        creator_client.get("/me/shop/orders")

    assert len(statements) <= 5


def test_detail_of_an_unpaid_order_returns_404(session, creator_client, variant):
    order = create_pending_order(session, variant)

    assert creator_client.get(f"/me/shop/orders/{order.id}").status_code == 404


def test_detail_of_another_shops_order_returns_404(session, creator_client):
    order = create_paid_order(session, create_variant(session, create_shop(session)))

    assert creator_client.get(f"/me/shop/orders/{order.id}").status_code == 404


def test_detail_explains_the_earnings(session, creator_client, variant, time_machine):
    time_machine.move_to(DELIVERED_AT, tick=False)
    order = create_delivered_order(session, variant)

    assert fetch_creator_order(creator_client, order)["earnings"] == {
        "currency": "EUR",
        "revenueMinor": 2000,
        "shippingAndDutiesMinor": 500,
        "feeMinor": 0,
        "refundedMinor": 0,
        "netMinor": 2500,
        "clearingStatus": "in_return_window",
        "clearsAt": "2027-03-15T12:00:00Z",
    }


def test_cancelled_order_earns_nothing(session, creator_client, variant):
    earnings = fetch_creator_order(creator_client, create_cancelled_order(session, variant))[
        "earnings"
    ]

    assert (earnings["refundedMinor"], earnings["netMinor"]) == (2500, 0)


def test_paid_basic_order_has_the_address(session, creator_client, variant):
    body = fetch_creator_order(creator_client, create_paid_order(session, variant))

    assert body["shippingAddress"]["lines"][:2] == ["Erika Mustermann", "Beispielstraße 12"]


def test_paid_basic_order_can_be_shipped_cancelled_and_printed(session, creator_client, variant):
    body = fetch_creator_order(creator_client, create_paid_order(session, variant))

    assert get_allowed_actions(body) == {"canShip", "canCancel", "canPrintDocuments"}


def test_address_is_available_on_day_60(session, creator_client, variant, time_machine):
    time_machine.move_to(DELIVERED_AT, tick=False)
    order = create_delivered_order(session, variant)

    time_machine.shift(timedelta(days=60, hours=23))

    assert (
        fetch_creator_order(creator_client, order)["shippingAddress"]["fields"]["city"] == "Berlin"
    )


def test_address_and_tracking_are_omitted_on_day_61(session, creator_client, variant, time_machine):
    time_machine.move_to(DELIVERED_AT, tick=False)
    order = create_delivered_order(session, variant)

    time_machine.shift(timedelta(days=61))

    body = fetch_creator_order(creator_client, order)
    assert (body["shippingAddress"], body["tracking"]) == (None, None)


def test_cancelled_order_has_no_address(session, creator_client, variant):
    body = fetch_creator_order(creator_client, create_cancelled_order(session, variant))

    assert body["shippingAddress"] is None


def test_premium_order_shows_only_the_country(session, creator_client, premium_variant):
    body = fetch_creator_order(creator_client, create_shipped_order(session, premium_variant))

    assert body["countryName"] == "Germany"
    assert (body["shippingAddress"], body["tracking"]) == (None, None)


def test_premium_order_is_read_only(session, creator_client, premium_variant):
    body = fetch_creator_order(creator_client, create_paid_order(session, premium_variant))

    assert body["status"] == "paid"
    assert get_allowed_actions(body) == set()


def test_sender_is_the_platform(session, creator_client, premium_variant):
    body = fetch_creator_order(creator_client, create_paid_order(session, premium_variant))

    assert body["senderAddress"]["lines"][:2] == ["Fanfold GmbH", "Lagerweg 8"]
