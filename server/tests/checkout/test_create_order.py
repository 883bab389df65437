from decimal import Decimal

import pytest
from sqlalchemy import select

from dev.fake_paypal.faults import Fault
from fanfold.catalog.models import Product, Tier
from fanfold.core.clock import get_current_time
from fanfold.core.money import Currency
from fanfold.orders.models import Order
from fanfold.settings import RateLimitSettings
from tests.factories.addresses import build_address
from tests.factories.catalog import create_variant
from tests.factories.shops import create_shop
from tests.support.checkout import (
    build_line,
    build_order_body,
    fetch_payment,
    post_order,
    request_order,
    start_payment,
)


def test_order_reserves_stock(fan_client, variant):
    start_payment(fan_client, build_line(variant, 2), build_line(variant, 1))

    assert variant.stock == 7


def test_premium_order_reserves_warehouse_stock(session, fan_client, shop):
    variant = create_variant(session, shop, tier=Tier.PREMIUM, stock=5, fulfillment_stock=3)

    start_payment(fan_client, build_line(variant))

    assert (variant.stock, variant.fulfillment_stock) == (5, 2)


def test_order_returns_paypals_approval_url(payment):
    assert payment["status"] == "pending"
    assert payment["approvalUrl"].endswith(f"/checkoutnow?token={payment['paypalOrderId']}")


def test_order_stores_the_exchange_rate(session, fan_client, variant):
    start_payment(fan_client, build_line(variant), currency="USD")

    order = session.scalars(select(Order)).one()
    assert (order.subtotal_minor, order.fx_rate) == (2200, Decimal("1.1"))


def test_checkout_has_one_order_per_tier_and_listing_currency(session, fan_client, shop, variant):
    premium_variant = create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=1)
    usd_variant = create_variant(session, shop, currency=Currency.USD)

    payment = start_payment(fan_client, *map(build_line, [variant, premium_variant, usd_variant]))

    assert len(payment["orders"]) == 3


def test_changed_total_gives_409_with_a_new_quote(session, fan_client, variant):
    body = build_order_body(fan_client, build_line(variant))
    session.get_one(Product, variant.product_id).price_minor = 3000

    response = post_order(fan_client, body)

    assert (response.status_code, response.json["code"]) == (409, "total_changed")
    assert response.json["quote"]["totals"]["totalMinor"] == 4165


def test_quantity_above_stock_gives_409(fan_client, variant):
    response = request_order(fan_client, build_line(variant, 11))

    assert (response.status_code, response.json["message"]) == (409, "Only 10 left")


def test_suspended_shop_sells_nothing(fan_client, shop, variant):
    body = build_order_body(fan_client, build_line(variant))
    shop.suspended_at = get_current_time()

    response = post_order(fan_client, body)

    assert (response.status_code, response.json["code"]) == (409, "unavailable")


def test_invalid_address_names_the_field(fan_client, variant):
    address = build_address(country="US", city="Portland", postal_code="97201")

    response = request_order(fan_client, build_line(variant), address=address)

    assert list(response.json["fieldErrors"]) == ["shippingAddress.region"]


def test_idempotency_key_is_required(fan_client, variant):
    response = fan_client.post("/orders", json=build_order_body(fan_client, build_line(variant)))

    assert response.json["fieldErrors"] == {"Idempotency-Key": "This field is required."}


def test_repeated_idempotency_key_gives_one_order(session, fan_client, variant):
    body = build_order_body(fan_client, build_line(variant))

    order_ids = {post_order(fan_client, body, "key").json["orderId"] for _ in range(2)}

    assert order_ids == {str(session.scalars(select(Order.id)).one())}


def test_idempotency_key_with_another_body_is_refused(fan_client, variant):
    post_order(fan_client, build_order_body(fan_client, build_line(variant, 1)), "key")

    response = post_order(fan_client, build_order_body(fan_client, build_line(variant, 2)), "key")

    assert (response.status_code, response.json["code"]) == (422, "idempotency_key_reused")


def test_idempotency_key_is_scoped_to_the_user(fan_client, staff_client, variant):
    body = build_order_body(fan_client, build_line(variant))

    post_order(fan_client, body, "key")
    post_order(staff_client, body, "key")

    assert variant.stock == 8


@pytest.mark.parametrize("fault", [Fault.SERVER_ERROR, Fault.LOST_RESPONSE])
def test_retry_after_a_paypal_fault_keeps_one_reservation(fan_client, fake_paypal, variant, fault):
    body = build_order_body(fan_client, build_line(variant))
    fake_paypal.faults.inject_fault("create_order", fault)

    responses = [post_order(fan_client, body, "key") for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 201]
    assert responses[1].json["approvalUrl"] is not None
    assert variant.stock == 9


def test_new_checkout_replaces_the_unapproved_one(fan_client, variant):
    earlier_payment = start_payment(fan_client, build_line(variant, 10))

    start_payment(fan_client, build_line(variant, 4))

    assert fetch_payment(fan_client, earlier_payment)["status"] == "failed"
    assert variant.stock == 6


def test_refused_checkout_keeps_the_earlier_one(fan_client, variant, payment):
    request_order(fan_client, build_line(variant, 11))

    assert fetch_payment(fan_client, payment)["status"] == "pending"


def test_checkout_at_another_shop_keeps_the_earlier_one(session, fan_client, payment):
    start_payment(fan_client, build_line(create_variant(session, create_shop(session))))

    assert fetch_payment(fan_client, payment)["status"] == "pending"


def test_order_item_keeps_its_personalization(session, fan_client, shop):
    variant = create_variant(session, shop, personalization_prompt="Dedication")

    payment = start_payment(fan_client, build_line(variant, personalizationText=" For Zoë 🎉 "))

    assert payment["orders"][0]["items"][0]["personalizationText"] == "For Zoë 🎉"


def test_personalization_of_a_plain_product_is_refused(fan_client, variant):
    response = request_order(fan_client, build_line(variant, personalizationText="For Zoë"))

    assert response.json["code"] == "not_personalizable"


@pytest.mark.parametrize(
    ("ref", "expected_source"), [(" TikTok ", "tiktok"), ("myspace", "direct"), (None, "direct")]
)
def test_order_records_the_traffic_source(session, fan_client, variant, ref, expected_source):
    start_payment(fan_client, build_line(variant), ref=ref)

    assert session.scalar(select(Order.traffic_source)) == expected_source


def test_orders_are_rate_limited(fan_client, variant, override_settings):
    override_settings(rate_limits=RateLimitSettings(orders="1/hour"))
    start_payment(fan_client, build_line(variant))

    assert request_order(fan_client, build_line(variant)).status_code == 429


def test_last_address_is_null_before_the_first_checkout(staff_client, payment):
    assert staff_client.get("/checkout/address").json == {"address": None}


def test_last_address_is_that_of_the_latest_checkout(fan_client, variant, payment):
    start_payment(fan_client, build_line(variant), address=build_address(line1="Neuer Weg 1"))

    assert fan_client.get("/checkout/address").json["address"]["line1"] == "Neuer Weg 1"


def test_address_is_normalized_before_checkout(fan_client):
    address = build_address(country="GB", city="London", postal_code="sw1a 1aa").model_dump()

    response = fan_client.post("/checkout/address/normalize", json={"shippingAddress": address})

    assert response.json["postalCode"] == "SW1A 1AA"


def test_invalid_address_is_flagged_before_checkout(fan_client):
    address = build_address(postal_code="1").model_dump()

    response = fan_client.post("/checkout/address/normalize", json={"shippingAddress": address})

    assert list(response.json["fieldErrors"]) == ["shippingAddress.postalCode"]
