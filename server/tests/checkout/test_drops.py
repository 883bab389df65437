from datetime import timedelta

import pytest

from dev.fake_paypal.orders import Outcome
from fanfold.catalog.models import Tier, Variant
from fanfold.core.clock import get_current_time
from tests.factories.catalog import create_product, create_variant
from tests.factories.orders import create_cancelled_order, create_paid_order
from tests.support.checkout import (
    build_line,
    complete_payment,
    confirm_payment,
    fetch_quote,
    request_order,
    start_payment,
)


@pytest.fixture
def limited_variant(session, shop):
    return create_variant(session, shop, purchase_limit=1)


@pytest.mark.parametrize(("minutes", "expected_status_code"), [(59, 409), (60, 201)])
def test_product_is_buyable_from_its_release(
    session, fan_client, shop, time_machine, minutes, expected_status_code
):
    now = get_current_time()
    variant = create_variant(session, shop, release_at=now + timedelta(minutes=60))
    time_machine.move_to(now + timedelta(minutes=minutes))

    assert request_order(fan_client, build_line(variant)).status_code == expected_status_code


def test_purchase_limit_spans_the_variants_of_a_product(session, fan_client, shop):
    variants = [Variant(label="S", position=0, stock=5), Variant(label="M", position=1, stock=5)]
    create_product(session, shop, variants=variants, purchase_limit=1)

    response = request_order(fan_client, *map(build_line, variants))

    assert (response.status_code, response.json["message"]) == (409, "Limit of 1 per fan")


def test_purchase_limit_counts_a_paid_order(session, fan, fan_client, limited_variant):
    create_paid_order(session, limited_variant, buyer=fan)

    response = request_order(fan_client, build_line(limited_variant))

    assert response.json["code"] == "purchase_limit_exceeded"


def test_purchase_limit_counts_a_pending_capture(fan_client, fake_paypal, limited_variant):
    payment = start_payment(fan_client, build_line(limited_variant))
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.PENDING)
    confirm_payment(fan_client, payment)

    response = request_order(fan_client, build_line(limited_variant))

    assert response.json["code"] == "purchase_limit_exceeded"


def test_purchase_limit_ignores_a_cancelled_order(session, fan, fan_client, limited_variant):
    create_cancelled_order(session, limited_variant, buyer=fan)

    assert request_order(fan_client, build_line(limited_variant)).status_code == 201


def test_paid_units_show_their_edition_numbers(session, fan_client, fake_paypal, shop):
    variant = create_variant(session, shop, edition_size=200)

    [order] = complete_payment(fan_client, fake_paypal, build_line(variant, 2))["orders"]

    assert order["items"][0]["edition"] == {"numbers": [1, 2], "size": 200}


def test_discount_lowers_the_taxed_amount(guest_client, variant, single_use_code):
    totals = fetch_quote(guest_client, build_line(variant), discountCode=" drop10 ")["totals"]

    assert (totals["discountMinor"], totals["vatMinor"], totals["totalMinor"]) == (200, 437, 2737)


def test_quote_explains_an_unknown_code(guest_client, variant):
    quote = fetch_quote(guest_client, build_line(variant), discountCode="TYPO")

    assert quote["discountError"] == "This shop has no such code. Check the spelling."
    assert quote["totals"]["totalMinor"] == 2975


def test_order_with_an_unknown_code_is_refused(fan_client, variant):
    response = request_order(fan_client, build_line(variant), discountCode="TYPO")

    assert list(response.json["fieldErrors"]) == ["discountCode"]


def test_two_parcels_claim_one_discount_use(session, fan_client, shop, variant, single_use_code):
    premium_variant = create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=1)

    start_payment(
        fan_client, build_line(variant), build_line(premium_variant), discountCode="DROP10"
    )

    assert single_use_code.use_count == 1


def test_failed_payment_releases_its_discount_use(
    fan_client, fake_paypal, variant, single_use_code
):
    payment = start_payment(fan_client, build_line(variant), discountCode="DROP10")
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.DECLINED)

    confirm_payment(fan_client, payment)

    assert single_use_code.use_count == 0


def test_buyer_keeps_the_last_use_when_changing_the_method(fan_client, variant, single_use_code):
    start_payment(fan_client, build_line(variant), discountCode="DROP10")

    payment = start_payment(
        fan_client, build_line(variant), discountCode="drop10", paymentMethod="card"
    )

    assert (payment["totalMinor"], single_use_code.use_count) == (2737, 1)
