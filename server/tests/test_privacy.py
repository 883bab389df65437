"""Runs a sale from checkout to return, then searches all that one side can read.

Each test expects to find that side's own details, which shows that the search works.
"""

import json
from uuid import UUID

import pytest

from fanfold.auth.models import Role
from fanfold.orders.models import Order
from tests.factories.addresses import build_address
from tests.factories.catalog import create_variant
from tests.factories.fulfillment import create_inbound_shipment, create_premium_variant
from tests.factories.order_returns import create_order_return
from tests.factories.shops import create_shop
from tests.factories.users import create_user
from tests.support.background import run_outbox
from tests.support.checkout import build_line, complete_payment, start_payment
from tests.support.messages import send_message
from tests.support.visible_text import (
    extract_email_text,
    extract_response_text,
    record_responses,
    request_every_get_route,
)

CREATOR_ID = "c0ffee00-0000-4000-8000-000000000001"
CREATOR_EMAIL = "hidden.creator@example.com"
CREATOR_DETAILS = [
    CREATOR_ID,
    CREATOR_EMAIL,
    "Quirina",
    "Vogelsang",
    "Eulenstieg",
    "Buxtehude",
    "Europe/Busingen",
]
BUYER_EMAIL = "hidden.buyer@example.com"
BUYER_DETAILS = [BUYER_EMAIL, "Zumbrunnen", "Murmelgasse", "Grindelwald"]
BUYER_ADDRESS = build_address(
    name="Urs Zumbrunnen",
    line1="Murmelgasse 4",
    city="Grindelwald",
    postal_code="3818",
    country="CH",
)
TRACKING = {"carrier": "dhl", "trackingNumber": "00340434161094042557"}


@pytest.fixture
def shop(session):
    owner = create_user(
        session,
        id=UUID(CREATOR_ID),
        email=CREATOR_EMAIL,
        display_name="Quirina",
        roles=[Role.CREATOR],
    )
    address = build_address(
        name="Q. Vogelsang", line1="Eulenstieg 9", city="Buxtehude", postal_code="21614"
    )
    return create_shop(session, owner=owner, return_address=address, time_zone="Europe/Busingen")


@pytest.fixture
def fan(session):
    return create_user(session, email=BUYER_EMAIL)


@pytest.fixture
def premium_variant(session, shop):
    variant = create_premium_variant(session, shop, fulfillment_stock=5)
    create_inbound_shipment(session, variant)
    return variant


@pytest.fixture
def run_sale(session, fake_paypal, fan_client, creator_client, staff_client):
    def run_refunded_sale(variant, shipper_client):
        payment = complete_payment(
            fan_client, fake_paypal, build_line(variant), address=BUYER_ADDRESS
        )
        order_id = payment["orderId"]
        thread_id = fan_client.post("/threads", json={"orderId": order_id}).json["id"]
        responses = [
            send_message(fan_client, thread_id),
            send_message(creator_client, thread_id),
            shipper_client.patch(f"/orders/{order_id}/ship", json=TRACKING),
            fan_client.post(f"/orders/{order_id}/confirm-delivery"),
        ]
        order_return = create_order_return(session, session.get_one(Order, order_id))
        responses.append(fan_client.get(f"/returns/{order_return.id}/label"))
        responses.append(staff_client.post(f"/staff/returns/{order_return.id}/refund"))
        assert [response.json for response in responses if response.status_code >= 400] == []

        # Some routes succeed only for an open order or a pending card payment.
        complete_payment(fan_client, fake_paypal, build_line(variant), address=BUYER_ADDRESS)
        start_payment(fan_client, build_line(variant), address=BUYER_ADDRESS, paymentMethod="card")
        run_outbox(session)

    return run_refunded_sale


def find_visible_details(details, responses, emails, paypal_calls=()):
    texts = [
        *map(extract_response_text, responses),
        *map(extract_email_text, emails),
        *(json.dumps(call.request_body) for call in paypal_calls),
    ]
    visible_text = " ".join(texts).lower()
    return [detail for detail in details if detail.lower() in visible_text]


def test_fan_sees_no_creator_details(
    session,
    shop,
    inbox,
    fake_paypal,
    fan_client,
    creator_client,
    staff_client,
    premium_variant,
    run_sale,
):
    responses = record_responses(fan_client)
    run_sale(create_variant(session, shop), creator_client)
    run_sale(premium_variant, staff_client)

    request_every_get_route(session, fan_client, "fan")
    # The fan receives these documents with the parcels.
    basic_documents = creator_client.get("/me/shop/orders/documents")
    premium_documents = staff_client.get("/staff/orders/documents")
    assert (basic_documents.status_code, premium_documents.status_code) == (200, 200)
    responses += [basic_documents, premium_documents]

    emails = inbox.get_emails(BUYER_EMAIL)
    details = find_visible_details(
        CREATOR_DETAILS + BUYER_DETAILS, responses, emails, fake_paypal.calls
    )
    assert details == BUYER_DETAILS


def test_creator_sees_no_premium_buyer_details(
    session, inbox, creator_client, staff_client, premium_variant, run_sale
):
    responses = record_responses(creator_client)
    run_sale(premium_variant, staff_client)

    request_every_get_route(session, creator_client, "creator")

    emails = inbox.get_emails(CREATOR_EMAIL)
    assert (
        find_visible_details(CREATOR_DETAILS + BUYER_DETAILS, responses, emails) == CREATOR_DETAILS
    )
