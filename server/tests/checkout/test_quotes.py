from datetime import timedelta
from uuid import uuid4

import pytest

from fanfold.catalog.models import ProductStatus, Tier
from fanfold.core.clock import get_current_time
from tests.factories.catalog import create_variant
from tests.factories.shops import create_shop
from tests.support.checkout import build_line, fetch_quote, start_payment
from tests.support.database import record_queries


def test_guest_gets_totals_for_a_country(guest_client, variant):
    quote = fetch_quote(guest_client, build_line(variant, 2))

    assert quote["totals"] == {
        "itemsMinor": 4000,
        "discountMinor": 0,
        "subtotalMinor": 4000,
        "shippingMinor": 500,
        "vatMinor": 855,
        "dutiesMinor": 0,
        "totalMinor": 5355,
        "vatRate": 19,
    }


def test_line_has_the_catalog_price_with_vat(guest_client, variant):
    quote = fetch_quote(guest_client, build_line(variant, 2))

    product = quote["lines"][0]["product"]
    assert (product["priceMinor"], product["lineTotalMinor"]) == (2380, 4760)
    assert quote["pricesIncludeVat"] is True


@pytest.mark.parametrize(("postal_code", "expected_vat_rate"), [("35001", 0), ("28001", 21)])
def test_vat_follows_the_postal_code(guest_client, variant, postal_code, expected_vat_rate):
    quote = fetch_quote(guest_client, build_line(variant), country="ES", postalCode=postal_code)

    assert quote["totals"]["vatRate"] == expected_vat_rate


def test_line_has_no_vat_in_the_canary_islands(guest_client, variant):
    quote = fetch_quote(guest_client, build_line(variant), country="ES", postalCode="35001")

    assert quote["lines"][0]["product"]["priceMinor"] == 2000
    assert quote["pricesIncludeVat"] is False


def test_each_tier_is_a_parcel(session, guest_client, shop, variant):
    premium_variant = create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=1)

    quote = fetch_quote(guest_client, build_line(variant), build_line(premium_variant))

    assert [parcel["totals"]["totalMinor"] for parcel in quote["parcels"]] == [2975, 2975]


@pytest.mark.parametrize(("stock", "expected_message"), [(1, "Only 1 left"), (0, "Sold out")])
def test_line_reports_insufficient_stock(session, guest_client, shop, stock, expected_message):
    variant = create_variant(session, shop, stock=stock)

    [line] = fetch_quote(guest_client, build_line(variant, 2))["lines"]

    assert line["availableQuantity"] == stock
    assert line["problem"] == {"code": "insufficient_stock", "message": expected_message}


@pytest.mark.parametrize(
    ("purchase_limit", "expected_message"), [(None, "Only 10 left"), (2, "Limit of 2 per fan")]
)
def test_buyable_line_names_its_bound(
    session, guest_client, shop, purchase_limit, expected_message
):
    variant = create_variant(session, shop, stock=10, purchase_limit=purchase_limit)

    [line] = fetch_quote(guest_client, build_line(variant))["lines"]

    assert (line["limitMessage"], line["problem"]) == (expected_message, None)


def test_quote_states_the_seller(guest_client, variant):
    assert fetch_quote(guest_client, build_line(variant))["sellerName"] == "Fanfold GmbH"


def test_quote_states_the_return_window(guest_client, variant):
    assert fetch_quote(guest_client, build_line(variant))["returnWindowDays"] == 14


def test_lines_of_one_variant_share_its_stock(guest_client, variant):
    quote = fetch_quote(guest_client, build_line(variant, 7), build_line(variant, 7))

    assert [line["availableQuantity"] for line in quote["lines"]] == [10, 3]


def test_units_of_the_buyers_unapproved_checkout_are_available_to_them(fan_client, variant):
    start_payment(fan_client, build_line(variant, 10))

    assert fetch_quote(fan_client, build_line(variant, 10))["problem"] is None


@pytest.mark.parametrize("status", [ProductStatus.DRAFT, ProductStatus.ARCHIVED])
def test_unpublished_product_is_not_disclosed(session, guest_client, shop, status):
    variant = create_variant(session, shop, status=status)

    [line] = fetch_quote(guest_client, build_line(variant))["lines"]

    assert (line["product"], line["problem"]["code"]) == (None, "unavailable")


def test_totals_omit_a_deleted_variant(guest_client, variant):
    deleted_line = {"variantId": str(uuid4()), "quantity": 1}

    quote = fetch_quote(guest_client, deleted_line, build_line(variant))

    assert (quote["problem"]["code"], quote["totals"]["totalMinor"]) == ("unavailable", 2975)


def test_line_reports_a_future_release(session, guest_client, shop):
    variant = create_variant(session, shop, release_at=get_current_time() + timedelta(hours=1))

    assert fetch_quote(guest_client, build_line(variant))["problem"]["code"] == "not_released"


def test_line_reports_a_product_that_does_not_ship_abroad(session, guest_client, shop):
    variant = create_variant(session, shop, is_sold_internationally=False)

    quote = fetch_quote(guest_client, build_line(variant), country="US")

    assert quote["lines"][0]["problem"]["code"] == "not_shippable"


def test_quote_reports_an_overweight_parcel(session, guest_client, shop):
    variant = create_variant(session, shop, weight_grams=20_000)

    quote = fetch_quote(guest_client, build_line(variant, 2))

    assert "would weigh 40 kg" in quote["problem"]["message"]
    assert quote["totals"] is None


def test_cart_of_two_shops_is_refused(session, guest_client, variant):
    lines = [build_line(variant), build_line(create_variant(session, create_shop(session)))]

    response = guest_client.post(
        "/quotes", json={"lines": lines, "currency": "EUR", "country": "DE"}
    )

    assert response.status_code == 422


def test_guest_quote_takes_one_query_for_any_number_of_lines(session, guest_client, shop):
    lines = [build_line(create_variant(session, shop)) for _ in range(5)]

    with record_queries() as statements:
        fetch_quote(guest_client, *lines)

    assert len(statements) == 1
