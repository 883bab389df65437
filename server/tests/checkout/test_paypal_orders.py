"""The order request that a checkout sends to PayPal."""

import json

from dev.fake_paypal.faults import Fault
from tests.factories.addresses import build_address
from tests.support.checkout import build_line, start_payment


def get_order_request(fake_paypal):
    return fake_paypal.get_calls("create_order")[-1].request_body


def get_amount_values(fake_paypal):
    amount = get_order_request(fake_paypal)["purchase_units"][0]["amount"]
    parts = {name: part["value"] for name, part in amount["breakdown"].items()}
    return {**parts, "total": amount["value"]}


def test_huf_order_reaches_paypal_as_whole_amounts_that_add_up(
    fan_client, fake_paypal, variant, single_use_code
):
    start_payment(fan_client, build_line(variant, 3), currency="HUF", discountCode="DROP10")

    assert get_amount_values(fake_paypal) == {
        "item_total": "23481",
        "discount": "2348",
        "shipping": "1957",
        "tax_total": "4387",
        "handling": "0",
        "total": "27477",
    }


def test_jpy_amounts_have_no_decimals(fan_client, fake_paypal, variant):
    start_payment(fan_client, build_line(variant), currency="JPY")

    assert get_amount_values(fake_paypal)["item_total"] == "3200"


def test_duties_are_sent_as_handling(fan_client, fake_paypal, variant):
    address = build_address(country="US", city="Portland", region="OR", postal_code="97201")

    start_payment(fan_client, build_line(variant), address=address)

    assert get_amount_values(fake_paypal)["handling"] == "2.00"


def test_paypal_sees_the_platform_and_not_the_creator(fake_paypal, payment):
    body = get_order_request(fake_paypal)

    assert body["payment_source"]["paypal"]["experience_context"]["brand_name"] == "Fanfold GmbH"
    assert "Maya" not in json.dumps(body)


def test_order_that_paypal_refuses_releases_its_stock(fan_client, fake_paypal, variant):
    fake_paypal.faults.inject_fault("create_order", Fault.REFUSAL)

    payment = start_payment(fan_client, build_line(variant))

    assert (payment["status"], variant.stock) == ("failed", 10)
