from datetime import UTC, datetime

import pytest

from fanfold.catalog.models import ProductStatus, Tier, Variant
from tests.factories.catalog import create_product, create_variant
from tests.factories.followers import create_restock_alert
from tests.factories.orders import create_paid_order, create_pending_order
from tests.factories.shops import create_shop
from tests.support.database import record_queries

PRODUCTS_PATH = "/shops/run-with-me/products"
RELEASE_TIME = datetime(2030, 5, 1, 18, tzinfo=UTC)


def get_page(client, **query):
    return client.get(PRODUCTS_PATH, query_string=query).json


def get_product(client, product_id, **query):
    return client.get(f"{PRODUCTS_PATH}/{product_id}", query_string=query).json


def test_list_has_published_products_of_shop_newest_first(session, shop, guest_client):
    create_product(session, shop, title="Old")
    create_product(session, shop, title="New")
    create_product(session, shop, status=ProductStatus.DRAFT)
    create_product(session, shop, status=ProductStatus.ARCHIVED)
    create_product(session, create_shop(session))

    assert [item["title"] for item in get_page(guest_client)["items"]] == ["New", "Old"]


def test_list_is_empty_for_shop_without_products(shop, guest_client):
    assert get_page(guest_client)["items"] == []


def test_list_has_24_products_per_page(session, shop, guest_client):
    for _ in range(25):
        create_product(session, shop)

    first_page = get_page(guest_client)
    second_page = get_page(guest_client, cursor=first_page["nextCursor"])

    assert (len(first_page["items"]), len(second_page["items"])) == (24, 1)


@pytest.mark.parametrize(
    ("query", "expected_price"),
    [
        ({}, (2380, "EUR", True)),
        ({"country": "es"}, (2420, "EUR", True)),
        ({"country": "US"}, (2200, "USD", False)),
        ({"country": "JP"}, (3200, "JPY", False)),
        ({"country": "FR", "currency": "USD"}, (2640, "USD", True)),
    ],
)
def test_price_follows_country_and_currency(session, shop, guest_client, query, expected_price):
    product = create_product(session, shop, price_minor=2000)

    page = get_page(guest_client, **query)
    detail = get_product(guest_client, product.id, **query)

    assert (page["items"][0]["priceMinor"], page["currency"], page["includesVat"]) == expected_price
    assert (detail["priceMinor"], detail["currency"], detail["includesVat"]) == expected_price


def test_unknown_country_is_field_error(shop, guest_client):
    page = get_page(guest_client, country="XX")

    assert page["fieldErrors"] == {"country": "Choose a country from the list."}


@pytest.mark.parametrize(
    ("tier", "stock", "fulfillment_stock", "is_sold_out"),
    [
        (Tier.BASIC, 1, 0, False),
        (Tier.BASIC, 0, 1, True),
        (Tier.PREMIUM, 1, 0, True),
        (Tier.PREMIUM, 0, 1, False),
    ],
)
def test_sold_out_follows_stock_of_tier(
    session, shop, guest_client, tier, stock, fulfillment_stock, is_sold_out
):
    variant = create_variant(
        session, shop, tier=tier, stock=stock, fulfillment_stock=fulfillment_stock
    )

    assert get_page(guest_client)["items"][0]["isSoldOut"] is is_sold_out
    assert get_product(guest_client, variant.product_id)["isSoldOut"] is is_sold_out


def test_sold_out_ignores_stock_of_other_products(session, shop, guest_client):
    create_variant(session, shop, stock=1)
    create_variant(session, shop, stock=0)

    assert [item["isSoldOut"] for item in get_page(guest_client)["items"]] == [True, False]


def test_sold_out_ignores_archived_variant(session, shop, guest_client):
    create_variant(session, shop, stock=1).is_archived = True

    assert get_page(guest_client)["items"][0]["isSoldOut"] is True


def test_upcoming_product_has_release_and_server_time(session, shop, guest_client, time_machine):
    time_machine.move_to("2030-05-01T17:59:59Z", tick=False)
    product = create_product(session, shop, release_at=RELEASE_TIME)

    detail = get_product(guest_client, product.id)

    assert detail["releaseAt"] == "2030-05-01T18:00:00Z"
    assert detail["serverTime"] == "2030-05-01T17:59:59Z"


def test_released_product_has_no_release_time(session, shop, guest_client, time_machine):
    time_machine.move_to(RELEASE_TIME, tick=False)
    create_product(session, shop, release_at=RELEASE_TIME)

    assert get_page(guest_client)["items"][0]["releaseAt"] is None


def test_detail_lists_current_variants_by_position(session, shop, guest_client):
    variants = [
        Variant(label="L", position=1, stock=3),
        Variant(label="S", position=0, stock=0),
        Variant(label="XL", position=2, stock=5, is_archived=True),
    ]
    product = create_product(session, shop, variants=variants)

    items = get_product(guest_client, product.id)["variants"]

    assert [(item["label"], item["availableQuantity"]) for item in items] == [("S", 0), ("L", 3)]


@pytest.mark.parametrize(
    ("stock", "create_order", "expected"),
    [
        (1, create_pending_order, True),
        (1, create_paid_order, False),
        (2, create_pending_order, False),
    ],
)
def test_pending_reservations_are_reported_when_sold_out(
    session, shop, guest_client, stock, create_order, expected
):
    variant = create_variant(session, shop, stock=stock)
    create_order(session, variant)

    [item] = get_product(guest_client, variant.product_id)["variants"]

    assert item["hasPendingReservations"] is expected


def test_restock_alert_is_shown_only_to_its_user(session, shop, fan, fan_client, creator_client):
    variant = create_variant(session, shop, stock=0)
    create_restock_alert(session, variant, fan)

    flags = [
        get_product(client, variant.product_id)["variants"][0]["hasRestockAlert"]
        for client in (fan_client, creator_client)
    ]

    assert flags == [True, False]


@pytest.mark.parametrize(("country", "expected"), [("DE", (True, 595)), ("US", (False, None))])
def test_domestic_product_ships_only_inside_territory(
    session, shop, guest_client, country, expected
):
    product = create_product(session, shop, is_sold_internationally=False)

    detail = get_product(guest_client, product.id, country=country)

    assert (detail["shipsToCountry"], detail["minimumShippingMinor"]) == expected


@pytest.mark.parametrize("status", [ProductStatus.DRAFT, ProductStatus.ARCHIVED])
def test_unpublished_product_returns_404(session, shop, guest_client, status):
    product = create_product(session, shop, status=status)

    assert get_product(guest_client, product.id)["code"] == "not_found"


def test_product_of_other_shop_returns_404(session, shop, guest_client):
    product = create_product(session, create_shop(session))

    assert get_product(guest_client, product.id)["code"] == "not_found"


def test_list_runs_one_query(session, shop, fan_client):
    for _ in range(3):
        create_product(session, shop)

    with record_queries() as statements:
        get_page(fan_client)

    assert len(statements) == 1


def test_detail_runs_two_queries_for_guest(session, shop, guest_client):
    product_id = create_product(session, shop).id

    with record_queries() as statements:
        get_product(guest_client, product_id)

    assert len(statements) == 2
