from datetime import UTC, datetime
from functools import partial

import pytest

from tests.factories.discounts import create_discount_code
from tests.factories.shops import create_shop
from tests.support.concurrency import run_concurrently


def post_code(client, **overrides):
    return client.post("/discount-codes", json={"code": "TOUR10", "percent": 10} | overrides)


def test_create_stores_the_code_in_uppercase(creator_client):
    response = post_code(creator_client, code=" tour-10 ")

    assert (response.status_code, response.json["code"]) == (201, "TOUR-10")


def test_create_stores_the_expiry_and_the_maximum_use_count(creator_client):
    expires_at = f"{datetime.now(UTC).year + 1}-06-01T00:00:00Z"

    body = post_code(creator_client, expiresAt=expires_at, maxUseCount=50).json

    assert (body["expiresAt"], body["maxUseCount"], body["status"]) == (expires_at, 50, "active")


def test_create_refuses_a_duplicate_in_another_case(creator_client):
    post_code(creator_client, code="TOUR10")

    response = post_code(creator_client, code="tour10")

    assert response.json["fieldErrors"] == {"code": "You already have a code with this name."}


def test_concurrent_requests_create_one_code(session, creator_client):
    responses = run_concurrently(session, [partial(post_code, creator_client)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_two_shops_can_have_the_same_code(session, creator_client):
    create_discount_code(session, create_shop(session), code="TOUR10")

    assert post_code(creator_client, code="TOUR10").status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("code", "AB"),
        ("code", "10% OFF"),
        ("percent", 0),
        ("percent", 101),
        ("maxUseCount", 0),
        ("expiresAt", "0001-01-01T00:00:00+14:00"),
        ("expiresAt", "9999-12-31T23:59:59-12:00"),
    ],
)
def test_create_flags_an_invalid_field(creator_client, field, value):
    response = post_code(creator_client, **{field: value})

    assert list(response.json["fieldErrors"]) == [field]


def test_end_expires_the_code(session, shop, creator_client):
    discount_code = create_discount_code(session, shop)

    creator_client.post(f"/discount-codes/{discount_code.id}/end")

    assert discount_code.status == "expired"


def test_end_keeps_an_earlier_expiry(session, shop, creator_client):
    discount_code = create_discount_code(session, shop, expires_at=datetime(2020, 1, 1, tzinfo=UTC))

    response = creator_client.post(f"/discount-codes/{discount_code.id}/end")

    assert response.json["expiresAt"] == "2020-01-01T00:00:00Z"


def test_end_returns_404_for_the_code_of_another_shop(session, creator_client):
    discount_code = create_discount_code(session, create_shop(session))

    assert creator_client.post(f"/discount-codes/{discount_code.id}/end").status_code == 404
