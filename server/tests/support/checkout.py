"""Drives a checkout through the API, as the app does."""

import json
from uuid import uuid4

from tests.factories.addresses import build_address
from tests.support.background import run_outbox

SEPA_MANDATE = {
    "holderName": "Erika Mustermann",
    "iban": "DE89370400440532013000",
    "isAccepted": True,
}


def build_line(variant, quantity=1, **fields):
    return {"variantId": str(variant.id), "quantity": quantity, **fields}


def fetch_quote(client, *lines, **fields):
    body = {"lines": lines, "currency": "EUR", "country": "DE", **fields}
    response = client.post("/quotes", json=body)
    assert response.status_code == 200, response.text
    # `text` is what the responses of Flask's test client and of httpx have in common.
    return json.loads(response.text)


def build_order_body(client, *lines, address=None, **fields):
    """Return the body of POST /orders, with the total that `client` is quoted now."""
    address = address or build_address()
    quote = fetch_quote(
        client, *lines, country=address.country, postalCode=address.postal_code, **fields
    )
    return {
        "lines": lines,
        "currency": "EUR",
        "shippingAddress": address.model_dump(),
        "paymentMethod": "paypal",
        "sepaMandate": SEPA_MANDATE if fields.get("paymentMethod") == "sepa" else None,
        "expectedTotalMinor": quote["totals"]["totalMinor"] if quote["totals"] else 0,
        **fields,
    }


def post_order(client, body, idempotency_key=None):
    headers = {"Idempotency-Key": idempotency_key or uuid4().hex}
    return client.post("/orders", json=body, headers=headers)


def request_order(client, *lines, **fields):
    return post_order(client, build_order_body(client, *lines, **fields))


def start_payment(client, *lines, **fields):
    """Return the state of a new payment."""
    response = request_order(client, *lines, **fields)
    assert response.status_code == 201, response.json
    return response.json


def fetch_payment(client, payment):
    return client.get(f"/orders/{payment['orderId']}/payment").json


def confirm_payment(client, payment):
    response = client.post(f"/orders/{payment['orderId']}/confirm")
    assert response.status_code == 200, response.json
    return response.json


def complete_payment(client, fake_paypal, *lines, **fields):
    payment = start_payment(client, *lines, **fields)
    fake_paypal.orders.approve_order(payment["paypalOrderId"])
    return confirm_payment(client, payment)


def post_webhook(client, webhook):
    return client.post("/webhooks/paypal", data=webhook.body, headers=webhook.headers)


def deliver_webhook(session, client, fake_paypal, event_type):
    """Post the latest webhook of `event_type`, and run its handlers."""
    response = post_webhook(client, fake_paypal.webhooks.get_latest_webhook(event_type))
    assert response.status_code == 204, response.json
    run_outbox(session)
