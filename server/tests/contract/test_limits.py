"""The limits that docs/limits.md states."""

import pytest

from fanfold.settings import RateLimitSettings
from tests.contract.bodies import DRAFT_PRODUCT
from tests.contract.operations import FIRST_ROW_BY_ROUTE, build_request
from tests.support.database import record_queries

LINE = {"variantId": "7b0c7f0e-52a4-4c0b-9f0e-3f1f4c1f8a11", "quantity": 1}
CART = {"currency": "EUR", "country": "DE"}
LIMIT_NAME_BY_ROUTE = {
    "POST /orders": "orders",
    "POST /media": "uploads",
    "POST /threads": "messages",
    "POST /threads/{}/messages": "messages",
    "POST /abuse-reports": "abuse_reports",
    "GET /me/export": "account_exports",
}


@pytest.fixture(params=LIMIT_NAME_BY_ROUTE)
def is_rate_limited(request, override_settings, create_resources):
    """Sends a request to a route whose limit is 2 per hour."""
    route = request.param
    override_settings(rate_limits=RateLimitSettings(**{LIMIT_NAME_BY_ROUTE[route]: "2/hour"}))
    resources = create_resources()

    def send_request(client):
        return client.open(**build_request(FIRST_ROW_BY_ROUTE[route], resources)).status_code == 429

    return send_request


def test_user_is_refused_past_the_rate_limit(clients, is_rate_limited):
    assert [is_rate_limited(clients.creator) for _ in range(3)] == [False, False, True]


def test_users_at_one_ip_address_have_separate_rate_limits(clients, is_rate_limited):
    for _ in range(2):
        is_rate_limited(clients.creator)

    assert not is_rate_limited(clients.other_creator)


@pytest.mark.parametrize(
    ("path", "body", "expected_errors"),
    [
        ("/quotes", CART | {"lines": [LINE] * 51}, {"lines": "Add at most 50."}),
        (
            "/quotes",
            CART | {"lines": [LINE | {"quantity": 1000}]},
            {"lines.0.quantity": "Enter 999 or less."},
        ),
        (
            "/products",
            DRAFT_PRODUCT | {"variants": DRAFT_PRODUCT["variants"] * 51},
            {"variants": "Add at most 50."},
        ),
        ("/products?limit=101", None, {"limit": "Enter 100 or less."}),
    ],
    ids=["cart lines", "quantity", "variants", "page size"],
)
def test_size_past_the_limit_is_refused_without_a_query(
    creator_client, path, body, expected_errors
):
    with record_queries() as statements:
        response = creator_client.open(path, method="POST" if body else "GET", json=body)

    assert (response.json["fieldErrors"], statements) == (expected_errors, [])
