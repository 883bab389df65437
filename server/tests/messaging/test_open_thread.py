from functools import partial
from uuid import uuid4

import pytest

from fanfold.catalog.models import ProductStatus
from tests.factories.catalog import create_product, create_variant
from tests.factories.orders import create_paid_order, create_pending_order
from tests.support.concurrency import run_concurrently


def test_fan_opens_a_thread_from_a_shop(shop, fan_client):
    thread = fan_client.post("/threads", json={"shopSlug": shop.slug}).json

    assert (thread["role"], thread["canSend"]) == ("fan", True)
    assert thread["counterpart"] == {
        "type": "shop",
        "displayName": "Run With Me",
        "slug": shop.slug,
        "avatarUrl": None,
        "accentColor": "#C2410C",
    }


def test_product_leads_to_the_thread_of_its_shop(session, shop, thread, fan_client):
    response = fan_client.post("/threads", json={"productId": create_product(session, shop).id})

    assert response.json["id"] == str(thread.id)


def test_draft_product_opens_no_thread(session, shop, fan_client):
    product = create_product(session, shop, status=ProductStatus.DRAFT)

    assert fan_client.post("/threads", json={"productId": product.id}).status_code == 404


def test_order_leads_its_buyer_to_the_thread_of_its_shop(session, shop, fan, thread, fan_client):
    order = create_paid_order(session, create_variant(session, shop), buyer=fan)

    assert fan_client.post("/threads", json={"orderId": order.id}).json["id"] == str(thread.id)


def test_creator_opens_a_thread_with_a_buyer(session, shop, fan, creator_client):
    order = create_paid_order(session, create_variant(session, shop), buyer=fan)

    response = creator_client.post("/threads", json={"orderId": order.id})

    assert response.json["counterpart"] == {"type": "fan", "displayName": "Sam"}


def test_creator_cannot_open_a_thread_from_an_unpaid_order(session, shop, creator_client):
    order = create_pending_order(session, create_variant(session, shop))

    assert creator_client.post("/threads", json={"orderId": order.id}).status_code == 404


def test_order_of_another_user_opens_no_thread(session, shop, fan_client):
    order = create_paid_order(session, create_variant(session, shop))

    assert fan_client.post("/threads", json={"orderId": order.id}).status_code == 404


def test_owner_cannot_open_a_thread_with_their_own_shop(shop, creator_client):
    response = creator_client.post("/threads", json={"shopSlug": shop.slug})

    assert (response.status_code, response.json["code"]) == (409, "own_shop")


@pytest.mark.parametrize("body", [{}, {"shopSlug": "run-with-me", "orderId": uuid4()}])
def test_request_needs_exactly_one_origin(fan_client, body):
    assert fan_client.post("/threads", json=body).status_code == 422


def test_thread_without_messages_is_in_no_list(shop, fan_client, creator_client):
    assert fan_client.post("/threads", json={"shopSlug": shop.slug}).status_code == 200

    assert fan_client.get("/threads?role=fan").json["items"] == []
    assert creator_client.get("/threads?role=creator").json["items"] == []


def test_concurrent_requests_open_one_thread(session, shop, fan_client):
    open_thread = partial(fan_client.post, "/threads", json={"shopSlug": shop.slug})

    responses = run_concurrently(session, [open_thread] * 4)

    assert len({response.json["id"] for response in responses}) == 1
