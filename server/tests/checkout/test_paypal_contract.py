"""Validates our requests and the stand-in's responses against PayPal's OpenAPI documents."""

import json

import pytest
from jsonschema import Draft4Validator
from sqlalchemy import select

from dev.fake_paypal.orders import Outcome
from dev.fake_paypal.pages import attach_card
from fanfold.payments.models import Payment
from fanfold.payments.refunds import request_refund
from tests.factories.payouts import build_paypal_destination, create_pending_payout
from tests.support.background import run_outbox
from tests.support.checkout import confirm_payment, deliver_webhook

ORDERS = "checkout_orders_v2"
PAYMENTS = "payments_payment_v2"
PAYOUTS = "payments_payouts_batch_v1"
WEBHOOKS = "notifications_webhooks_v1"
LOCATION_BY_OPERATION = {
    "create_order": (ORDERS, "post", "/v2/checkout/orders"),
    "show_order": (ORDERS, "get", "/v2/checkout/orders/{id}"),
    "capture_order": (ORDERS, "post", "/v2/checkout/orders/{id}/capture"),
    "show_capture": (PAYMENTS, "get", "/v2/payments/captures/{capture_id}"),
    "refund_capture": (PAYMENTS, "post", "/v2/payments/captures/{capture_id}/refund"),
    "show_refund": (PAYMENTS, "get", "/v2/payments/refunds/{refund_id}"),
    "create_payout_batch": (PAYOUTS, "post", "/v1/payments/payouts"),
    "get_payout_batch": (PAYOUTS, "get", "/v1/payments/payouts/{id}"),
    "verify_signature": (WEBHOOKS, "post", "/v1/notifications/verify-webhook-signature"),
}


def validate_body(document, description, body):
    schema = description["content"]["application/json"]["schema"]
    Draft4Validator({"allOf": [schema], "components": document["components"]}).validate(body)


@pytest.fixture
def validate_calls(fake_paypal, sample_data_directory):
    def validate_operations(*operations):
        for operation in operations:
            name, method, path = LOCATION_BY_OPERATION[operation]
            document = json.loads((sample_data_directory / "paypal" / f"{name}.json").read_bytes())
            description = document["paths"][path][method]
            calls = fake_paypal.get_calls(operation)
            assert calls, f"{operation} was not called"
            for call in calls:
                if method == "post":
                    validate_body(document, description["requestBody"], call.request_body)
                response_description = description["responses"][str(call.status_code)]
                validate_body(document, response_description, call.response_body)

    return validate_operations


@pytest.mark.parametrize("outcome", [Outcome.APPROVED, Outcome.DECLINED, Outcome.PENDING])
def test_paypal_checkout_matches_the_schemas(
    fan_client, fake_paypal, payment, validate_calls, outcome
):
    fake_paypal.orders.approve_order(payment["paypalOrderId"], outcome)
    confirm_payment(fan_client, payment)

    validate_calls("create_order", "show_order", "capture_order")


@pytest.mark.parametrize("card_number", ["4000000000003220", "4000000000000002"])
def test_card_checkout_matches_the_schemas(
    fan_client, fake_paypal, card_payment, validate_calls, card_number
):
    attach_card(fake_paypal.orders, card_payment["paypalOrderId"], card_number, "passed")
    confirm_payment(fan_client, card_payment)

    validate_calls("create_order", "show_order", "capture_order")


def test_capture_lookup_matches_the_schemas(fan_client, fake_paypal, payment, validate_calls):
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.PENDING)
    confirm_payment(fan_client, payment)
    confirm_payment(fan_client, payment)

    validate_calls("show_capture")


def test_refund_and_its_webhook_match_the_schemas(
    session, fan_client, fake_paypal, approved_payment, validate_calls
):
    confirm_payment(fan_client, approved_payment)
    request_refund(session, session.scalar(select(Payment.id)), 1000)
    run_outbox(session)
    deliver_webhook(session, fan_client, fake_paypal, "PAYMENT.CAPTURE.REFUNDED")

    validate_calls("refund_capture", "show_refund", "verify_signature")


@pytest.mark.parametrize("email", ["maya@example.com", "locked@example.com"])
def test_payout_matches_the_schemas(session, shop, validate_calls, email):
    create_pending_payout(session, shop, build_paypal_destination(email))
    run_outbox(session)

    validate_calls("create_payout_batch", "get_payout_batch")
