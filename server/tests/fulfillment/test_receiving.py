from functools import partial

from fanfold.auth.models import User
from tests.factories.fulfillment import (
    build_count_request,
    create_inbound_shipment,
    create_premium_variant,
    create_sent_kit,
)
from tests.support.background import run_outbox
from tests.support.checkout import build_line, request_order
from tests.support.concurrency import run_concurrently


def receive_shipment(staff_client, shipment, count_by_variant):
    body = build_count_request(count_by_variant)
    return staff_client.post(f"/staff/inbound/{shipment.id}/receive", json=body)


def test_receive_raises_stock_by_counted_quantity(session, staff_client, variant):
    shipment = create_sent_kit(session, variant, quantity=12)

    receive_shipment(staff_client, shipment, {variant: 10})

    assert (variant.fulfillment_stock, variant.stock) == (10, 0)


def test_receive_makes_product_buyable(session, staff_client, fan_client, variant):
    response_before = request_order(fan_client, build_line(variant))

    receive_shipment(staff_client, create_sent_kit(session, variant), {variant: 10})

    response_after = request_order(fan_client, build_line(variant))
    assert (response_before.status_code, response_after.status_code) == (409, 201)


def test_receive_accepts_shipment_in_transit(session, staff_client, creator_client, variant):
    shipment = create_sent_kit(session, variant)
    tracking = {"carrier": "other", "trackingNumber": "RB123456785GB"}
    creator_client.put(f"/inbound/{shipment.id}/tracking", json=tracking)

    response = receive_shipment(staff_client, shipment, {variant: 10})

    statuses = [step["status"] for step in response.json["timeline"] if step["reachedAt"]]
    assert statuses == ["kit_requested", "kit_sent", "in_transit", "received"]


def test_receive_without_tracking_omits_transit_step(session, staff_client, variant):
    response = receive_shipment(staff_client, create_sent_kit(session, variant), {variant: 10})

    statuses = [step["status"] for step in response.json["timeline"]]
    assert statuses == ["kit_requested", "kit_sent", "received"]


def test_receive_returns_409_before_kit_is_sent(session, staff_client, variant):
    shipment = create_inbound_shipment(session, variant)

    assert receive_shipment(staff_client, shipment, {variant: 10}).status_code == 409


def test_concurrent_receipts_raise_stock_once(session, staff_client, variant):
    path = f"/staff/inbound/{create_sent_kit(session, variant).id}/receive"
    post_counts = partial(staff_client.post, path, json=build_count_request({variant: 10}))

    responses = run_concurrently(session, [post_counts, post_counts])

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert variant.fulfillment_stock == 10


def test_receive_rejects_missing_count(session, shop, staff_client, variant):
    shipment = create_sent_kit(session, variant, create_premium_variant(session, shop))

    response = receive_shipment(staff_client, shipment, {variant: 10})

    assert (response.status_code, variant.fulfillment_stock) == (422, 0)


def test_receive_rejects_variant_outside_shipment(session, shop, staff_client, variant):
    shipment = create_sent_kit(session, variant)
    other_variant = create_premium_variant(session, shop)

    response = receive_shipment(staff_client, shipment, {variant: 10, other_variant: 5})

    assert (response.status_code, other_variant.fulfillment_stock) == (422, 0)


def test_receive_accepts_count_of_zero(session, staff_client, variant):
    response = receive_shipment(staff_client, create_sent_kit(session, variant), {variant: 0})

    assert response.json["contents"]["receivedQuantity"] == 0


def test_creator_sees_differences_that_sum_to_zero(session, shop, staff_client, creator_client):
    cap = create_premium_variant(session, shop, title="Cap")
    mug = create_premium_variant(session, shop, title="Mug")
    shipment = create_sent_kit(session, cap, mug, quantity=10)
    receive_shipment(staff_client, shipment, {cap: 8, mug: 12})

    contents = creator_client.get(f"/inbound/{shipment.id}").json["contents"]

    assert [line["difference"] for line in contents["lines"]] == [-2, 2]
    assert contents["hasDifference"] is True


def test_receive_emails_counts_to_creator(session, shop, staff_client, variant, inbox):
    receive_shipment(staff_client, create_sent_kit(session, variant, quantity=10), {variant: 9})

    run_outbox(session)

    [email] = [email for email in inbox.emails if "has arrived" in email.subject]
    assert email.recipient == session.get_one(User, shop.owner_id).email
    assert "10 sent, 9 counted" in email.text
