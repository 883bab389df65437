from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from fanfold.catalog.models import Tier
from fanfold.ledger.balances import get_balances
from fanfold.listings.editing import lock_shop_product
from fanfold.orders.settlement import reverse_orders
from fanfold.payments.models import Refund
from tests.factories.catalog import create_variant
from tests.factories.order_returns import create_order_return
from tests.factories.orders import create_delivered_order
from tests.factories.shops import create_shop
from tests.support.api_client import create_client
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.database import record_queries
from tests.support.user_emails import read_user_emails

REJECTION = {"reason": "The shirt has been worn."}
TRACKING = {"carrier": "dhl", "trackingNumber": "910003264713"}


@pytest.fixture
def premium_variant(session, shop):
    return create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=3)


@pytest.fixture
def premium_return(session, premium_variant):
    """An open return of one unit of an order that emptied the warehouse stock."""
    order = create_delivered_order(session, premium_variant, quantity=3)
    return create_order_return(session, order)


def refund_return(client, order_return):
    return client.post(f"/staff/returns/{order_return.id}/refund")


def reject_return(client, order_return):
    return client.post(f"/staff/returns/{order_return.id}/reject", json=REJECTION)


def forward_return(client, order_return):
    return client.post(f"/staff/returns/{order_return.id}/forward", json=TRACKING)


def fetch_staff_return(client, order_return):
    return client.get(f"/staff/returns/{order_return.id}").json


def list_return_ids(client, **query):
    return [item["id"] for item in client.get("/staff/returns", query_string=query).json["items"]]


def test_list_has_open_returns_oldest_first(session, staff_client, order, time_machine):
    older = create_order_return(session, order)
    time_machine.shift(timedelta(hours=1))
    newer = create_order_return(session, order)

    assert list_return_ids(staff_client) == [str(older.id), str(newer.id)]


def test_refunded_basic_return_moves_to_the_forwarding_queue(staff_client, order_return):
    refund_return(staff_client, order_return)

    page = staff_client.get("/staff/returns?status=awaiting_forwarding").json

    assert [item["id"] for item in page["items"]] == [str(order_return.id)]
    assert (page["requestedCount"], page["awaitingForwardingCount"]) == (0, 1)


def test_search_finds_returns_by_order_number(session, staff_client, variant, order, order_return):
    create_order_return(session, create_delivered_order(session, variant))

    assert list_return_ids(staff_client, search=f"#{order.number}") == [str(order_return.id)]


def test_list_runs_five_queries(session, staff_client, variant):
    for _ in range(3):
        create_order_return(session, create_delivered_order(session, variant))

    with record_queries() as statements:
        staff_client.get("/staff/returns")

    assert len(statements) == 5


def test_detail_previews_the_refund_without_saving_it(session, staff_client, order_return):
    assert fetch_staff_return(staff_client, order_return)["refundMinor"] == 2380
    assert session.scalars(select(Refund)).all() == []


def test_fan_sees_the_refund(staff_client, fan_client, order, order_return):
    refund_return(staff_client, order_return)

    (body,) = fan_client.get(f"/orders/{order.id}/returns").json["returns"]

    assert (body["status"], body["refundMinor"]) == ("refunded", 2380)


def test_full_return_refunds_the_total(session, staff_client, order):
    refund_return(staff_client, create_order_return(session, order, quantity=2))

    assert session.scalars(select(Refund.amount_minor)).all() == [5355]


@pytest.mark.parametrize(("quantity", "expected_available_minor"), [(1, 2500), (2, 0)])
def test_only_earnings_of_kept_units_become_available(
    session, shop, staff_client, order, time_machine, quantity, expected_available_minor
):
    refund_return(staff_client, create_order_return(session, order, quantity=quantity))
    time_machine.shift(timedelta(days=14))

    (balance,) = get_balances(session, shop.id)

    assert (balance.available_minor, balance.pending_minor) == (expected_available_minor, 0)


def test_premium_return_is_restocked(staff_client, premium_variant, premium_return):
    refund_return(staff_client, premium_return)

    assert premium_variant.fulfillment_stock == 1


def test_premium_return_is_not_forwarded(staff_client, premium_return):
    refund_return(staff_client, premium_return)

    assert (premium_return.status, premium_return.is_awaiting_forwarding) == ("refunded", False)


def test_premium_return_is_forwarded_if_its_product_becomes_basic(
    session, shop, staff_client, premium_variant, premium_return
):
    send_refund = partial(staff_client.post, f"/staff/returns/{premium_return.id}/refund")
    lock_shop_product(session, shop, premium_variant.product_id).tier = Tier.BASIC

    run_during_transaction(session, send_refund)

    assert (premium_variant.fulfillment_stock, premium_return.is_awaiting_forwarding) == (0, True)


def test_basic_return_is_not_restocked(staff_client, variant, order_return):
    refund_return(staff_client, order_return)

    assert (variant.stock, variant.fulfillment_stock) == (8, 0)


def test_concurrent_refunds_refund_once(session, staff_client, order_return):
    send_refund = partial(staff_client.post, f"/staff/returns/{order_return.id}/refund")

    responses = run_concurrently(session, [send_refund] * 2)

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert session.scalars(select(Refund.amount_minor)).all() == [2380]


def test_return_of_a_reversed_order_cannot_be_refunded(session, staff_client, order, order_return):
    reverse_orders(session, order.payment_id)

    assert refund_return(staff_client, order_return).status_code == 409


def test_rejected_return_cannot_be_refunded(staff_client, order_return):
    reject_return(staff_client, order_return)

    response = refund_return(staff_client, order_return)

    assert response.json["message"] == "This return has already been rejected."


def test_rejection_needs_a_reason(staff_client, order_return):
    response = staff_client.post(f"/staff/returns/{order_return.id}/reject", json={"reason": " "})

    assert response.json["fieldErrors"] == {"reason": "This field is required."}


def test_rejection_emails_the_reason(session, inbox, fan, staff_client, order_return):
    reject_return(staff_client, order_return)

    (email,) = read_user_emails(session, inbox, fan.id, "couldn't accept")

    assert "The shirt has been worn." in email.text


def test_rejection_releases_the_earnings(session, shop, staff_client, order_return, time_machine):
    time_machine.shift(timedelta(days=20))

    reject_return(staff_client, order_return)

    assert get_balances(session, shop.id)[0].available_minor == 4500


def test_open_return_hides_the_creator_address(staff_client, order_return):
    assert fetch_staff_return(staff_client, order_return)["forwardingAddress"] is None


def test_refunded_basic_return_shows_the_creator_address(staff_client, order_return):
    refund_return(staff_client, order_return)

    assert (
        "Privatweg 3"
        in fetch_staff_return(staff_client, order_return)["forwardingAddress"]["lines"]
    )


def test_forwarded_return_hides_the_creator_address(staff_client, order_return):
    refund_return(staff_client, order_return)

    forward_return(staff_client, order_return)

    assert fetch_staff_return(staff_client, order_return)["forwardingAddress"] is None


def test_open_return_cannot_be_forwarded(staff_client, order_return):
    assert forward_return(staff_client, order_return).status_code == 409


def test_only_the_creator_sees_the_forwarding_tracking_number(
    staff_client, creator_client, fan_client, order, order_return
):
    refund_return(staff_client, order_return)

    forward_return(staff_client, order_return)

    assert "910003264713" in creator_client.get(f"/me/shop/orders/{order.id}/returns").text
    assert "910003264713" not in fan_client.get(f"/orders/{order.id}/returns").text


def test_forwarding_emails_the_creator(session, inbox, shop, staff_client, order_return):
    refund_return(staff_client, order_return)
    forward_return(staff_client, order_return)

    (email,) = read_user_emails(session, inbox, shop.owner_id, "Returned items")

    assert "Tracking number: 910003264713" in email.text


def test_creator_return_list_runs_six_queries(session, shop, creator_client):
    order = create_delivered_order(session, create_variant(session, shop), quantity=3)
    path = f"/me/shop/orders/{order.id}/returns"
    for _ in range(3):
        create_order_return(session, order)

    with record_queries() as statements:
        creator_client.get(path)

    assert len(statements) == 6


def test_another_creator_cannot_list_the_returns(session, order):
    client = create_client(session, create_shop(session).owner_id)

    assert client.get(f"/me/shop/orders/{order.id}/returns").status_code == 404
