from fanfold.orders.settlement import mark_orders_failed
from fanfold.payments.models import Payment
from tests.factories.orders import (
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
    create_shipped_order,
)
from tests.support.database import record_queries


def test_list_contains_only_own_orders_newest_first(session, fan, fan_client, variant):
    older = create_paid_order(session, variant, buyer=fan)
    create_paid_order(session, variant)
    newer = create_pending_order(session, variant, buyer=fan)

    items = fan_client.get("/orders").json["items"]

    assert [item["number"] for item in items] == [newer.number, older.number]


def test_list_continues_at_the_cursor(session, fan, fan_client, variant):
    oldest, _, _ = [create_paid_order(session, variant, buyer=fan) for _ in range(3)]
    cursor = fan_client.get("/orders?limit=2").json["nextCursor"]

    page = fan_client.get("/orders", query_string={"limit": 2, "cursor": cursor}).json

    assert [item["number"] for item in page["items"]] == [oldest.number]
    assert page["nextCursor"] is None


def test_list_runs_three_queries(session, fan, fan_client, variant):
    for _ in range(3):
        create_paid_order(session, variant, buyer=fan)

    with record_queries() as statements:
        fan_client.get("/orders")

    assert len(statements) == 3


def test_detail_of_another_buyers_order_returns_404(session, fan_client, variant):
    order = create_paid_order(session, variant)

    assert fan_client.get(f"/orders/{order.id}").status_code == 404


def test_detail_has_the_totals(session, fan, fan_client, variant):
    order = create_paid_order(session, variant, buyer=fan, quantity=2)

    assert fan_client.get(f"/orders/{order.id}").json["totals"] == {
        "currency": "EUR",
        "subtotalMinor": 4000,
        "discountMinor": 0,
        "shippingMinor": 500,
        "vatMinor": 855,
        "dutiesMinor": 0,
        "totalMinor": 5355,
        "vatRate": 19,
        "fxRate": 1,
    }


def test_timeline_lists_each_reached_status_in_order(session, fan, fan_client, variant):
    order = create_delivered_order(session, variant, buyer=fan)

    timeline = fan_client.get(f"/orders/{order.id}").json["timeline"]

    expected_statuses = ["pending_payment", "paid", "shipped", "delivered"]
    assert [entry["status"] for entry in timeline] == expected_statuses


def test_detail_has_the_tracking_link(session, fan, fan_client, variant):
    order = create_shipped_order(session, variant, buyer=fan, tracking_number="910003264713")

    assert fan_client.get(f"/orders/{order.id}").json["tracking"]["url"] == (
        "https://www.dhl.de/de/privatkunden/pakete-empfangen/verfolgen.html?piececode=910003264713"
    )


def test_detail_lists_the_refund(session, fan, fan_client, variant):
    order = create_cancelled_order(session, variant, buyer=fan)

    (refund,) = fan_client.get(f"/orders/{order.id}").json["refunds"]

    assert (refund["amountMinor"], refund["status"]) == (2975, "pending")


def test_failed_order_has_the_failure_reason(session, fan, fan_client, variant):
    order = create_pending_order(session, variant, buyer=fan)
    session.get_one(Payment, order.payment_id).failure_reason = "Your card has expired."
    mark_orders_failed(session, order.payment_id)

    body = fan_client.get(f"/orders/{order.id}").json

    assert body["paymentFailureReason"] == "Your card has expired."


def test_paid_order_offers_only_cancellation(session, fan, fan_client, variant):
    order = create_paid_order(session, variant, buyer=fan)

    body = fan_client.get(f"/orders/{order.id}").json

    assert (body["canCancel"], body["canConfirmDelivery"]) == (True, False)


def test_shipped_order_offers_only_delivery_confirmation(session, fan, fan_client, variant):
    order = create_shipped_order(session, variant, buyer=fan)

    body = fan_client.get(f"/orders/{order.id}").json

    assert (body["canCancel"], body["canConfirmDelivery"]) == (False, True)


def test_personalized_order_offers_no_cancellation(session, fan, fan_client, variant):
    order = create_paid_order(session, variant, buyer=fan, personalization_text="For Sam")

    assert fan_client.get(f"/orders/{order.id}").json["canCancel"] is False
