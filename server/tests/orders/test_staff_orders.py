import pytest

from tests.factories.orders import create_paid_order, create_pending_order, create_shipped_order
from tests.support.database import record_queries


def list_numbers(client, **query):
    items = client.get("/staff/orders", query_string=query).json["items"]
    return [item["number"] for item in items]


def test_queue_has_open_premium_orders_oldest_first(
    session, staff_client, variant, premium_variant
):
    older = create_paid_order(session, premium_variant)
    newer = create_paid_order(session, premium_variant)
    create_paid_order(session, variant)
    create_pending_order(session, premium_variant)
    create_shipped_order(session, premium_variant)

    assert list_numbers(staff_client) == [older.number, newer.number]


def test_shipped_orders_are_listed_newest_first(session, staff_client, premium_variant):
    older = create_shipped_order(session, premium_variant)
    newer = create_shipped_order(session, premium_variant)

    assert list_numbers(staff_client, status="shipped") == [newer.number, older.number]


def test_page_counts_open_premium_orders(session, staff_client, variant, premium_variant):
    create_paid_order(session, variant)
    create_paid_order(session, premium_variant)
    create_shipped_order(session, premium_variant)

    assert staff_client.get("/staff/orders?status=delivered").json["openOrderCount"] == 1


@pytest.mark.parametrize("search", ["1047", "#1047", " # 1047 ", "Order #1,047", "＃１０４７"])
def test_search_finds_the_number_in_any_status(session, staff_client, premium_variant, search):
    create_shipped_order(session, premium_variant, number=1047)
    create_paid_order(session, premium_variant, number=10470)

    assert list_numbers(staff_client, search=search) == [1047]


@pytest.mark.parametrize("search", ["hoodie", "%", "9" * 30])
def test_search_for_other_text_finds_nothing(session, staff_client, premium_variant, search):
    create_paid_order(session, premium_variant)

    assert list_numbers(staff_client, search=search) == []


def test_search_never_finds_a_basic_order(session, staff_client, variant):
    order = create_paid_order(session, variant)

    assert list_numbers(staff_client, search=order.number) == []


def test_queue_runs_four_queries(session, staff_client, premium_variant):
    for _ in range(3):
        create_paid_order(session, premium_variant)

    with record_queries() as statements:
        staff_client.get("/staff/orders")

    assert len(statements) == 4


def test_detail_has_the_address(session, staff_client, premium_variant):
    order = create_paid_order(session, premium_variant)

    body = staff_client.get(f"/staff/orders/{order.id}").json

    assert body["shippingAddress"]["fields"]["name"] == "Erika Mustermann"


def test_detail_of_a_basic_order_returns_404(session, staff_client, variant):
    order = create_paid_order(session, variant)

    assert staff_client.get(f"/staff/orders/{order.id}").status_code == 404
