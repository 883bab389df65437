from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from fanfold.catalog.models import Product
from fanfold.ledger.balances import ClearingStatus, PendingAmount, get_balances
from fanfold.orders.models import OrderItem
from fanfold.orders.settlement import reverse_orders
from fanfold.payments.models import Refund
from tests.factories.order_returns import create_order_return
from tests.factories.orders import (
    build_order_item,
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
    create_shipped_order,
)
from tests.support.concurrency import run_concurrently
from tests.support.user_emails import read_user_emails


def build_request(session, order, *quantities):
    item_id = session.scalars(select(OrderItem.id).where(OrderItem.order_id == order.id)).one()
    return {"items": [{"orderItemId": item_id, "quantity": quantity} for quantity in quantities]}


def withdraw_units(session, client, order, *quantities):
    body = build_request(session, order, *quantities)
    return client.post(f"/orders/{order.id}/withdraw", json=body)


def test_withdrawal_opens_a_return_and_keeps_the_order_status(session, fan_client, order):
    (order_return,) = withdraw_units(session, fan_client, order, 1).json["returns"]

    assert (order_return["status"], order.status) == ("requested", "delivered")


def test_overview_offers_the_remaining_units(fan_client, order_return):
    body = fan_client.get(f"/orders/{order_return.order_id}/returns").json

    assert [item["quantity"] for item in body["returnableItems"]] == [1]


def test_overview_has_the_deadline(fan_client, order):
    body = fan_client.get(f"/orders/{order.id}/returns").json

    assert (body["canWithdraw"], body["returnDeadline"]) == (True, "2027-03-15T12:00:00Z")


def test_overview_offers_nothing_after_the_deadline(fan_client, order, time_machine):
    time_machine.shift(timedelta(days=14))

    assert fan_client.get(f"/orders/{order.id}/returns").json["canWithdraw"] is False


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status_code"),
    [(timedelta(days=14, seconds=-1), 200), (timedelta(days=14), 409)],
)
def test_window_closes_14_days_after_delivery(
    session, fan_client, order, time_machine, elapsed_time, expected_status_code
):
    time_machine.shift(elapsed_time)

    assert withdraw_units(session, fan_client, order, 1).status_code == expected_status_code


def test_window_length_is_fixed_at_delivery(fan_client, order, override_settings):
    override_settings(return_window_days=30)

    body = fan_client.get(f"/orders/{order.id}/returns").json

    assert body["returnDeadline"] == "2027-03-15T12:00:00Z"


def test_withdrawal_before_shipping_cancels_and_refunds(session, fan, fan_client, variant):
    order = create_paid_order(session, variant, buyer=fan)

    withdraw_units(session, fan_client, order, 1)

    assert order.status == "cancelled"
    assert session.scalars(select(Refund.amount_minor)).all() == [2975]


def test_partial_withdrawal_before_shipping_is_refused(session, fan, fan_client, variant):
    order = create_paid_order(session, variant, buyer=fan, quantity=2)

    response = withdraw_units(session, fan_client, order, 1)

    assert "only cancel the whole order" in response.json["message"]


@pytest.mark.parametrize("create_order", [create_pending_order, create_cancelled_order])
def test_unpaid_or_cancelled_order_is_refused(session, fan, fan_client, variant, create_order):
    order = create_order(session, variant, buyer=fan)

    assert withdraw_units(session, fan_client, order, 1).status_code == 409


def test_reversed_order_is_refused(session, fan_client, order):
    reverse_orders(session, order.payment_id)

    assert withdraw_units(session, fan_client, order, 1).status_code == 409


def test_personalized_item_is_refused(session, fan, fan_client, variant):
    order = create_delivered_order(session, variant, buyer=fan, personalization_text="For Sam")

    response = withdraw_units(session, fan_client, order, 1)

    assert response.json["message"] == "Sunrise Tee is personalized and can't be returned."


@pytest.mark.parametrize("quantities", [(3,), (2, 1)])
def test_more_units_than_bought_are_refused(session, fan_client, order, quantities):
    response = withdraw_units(session, fan_client, order, *quantities)

    assert response.json["message"] == "You can return at most 2 of Sunrise Tee."


def test_item_of_another_order_is_refused(session, fan_client, variant, order):
    body = build_request(session, create_delivered_order(session, variant), 1)

    assert fan_client.post(f"/orders/{order.id}/withdraw", json=body).status_code == 422


def test_only_the_buyer_can_withdraw(session, creator_client, order):
    assert withdraw_units(session, creator_client, order, 1).status_code == 404


def test_only_the_buyer_sees_the_overview(creator_client, order):
    assert creator_client.get(f"/orders/{order.id}/returns").status_code == 404


def test_concurrent_withdrawals_return_each_unit_once(session, fan_client, order):
    body = build_request(session, order, 2)
    send_withdrawal = partial(fan_client.post, f"/orders/{order.id}/withdraw", json=body)

    responses = run_concurrently(session, [send_withdrawal] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_open_return_holds_earnings_past_the_window(session, shop, order_return, time_machine):
    time_machine.shift(timedelta(days=20))

    (balance,) = get_balances(session, shop.id)

    assert balance.available_minor == 0
    assert balance.pending_amounts == [PendingAmount(ClearingStatus.HELD_BY_RETURN, 4500, None)]


def test_delivery_keeps_the_hold_of_an_earlier_return(session, shop, fan, fan_client, variant):
    order = create_shipped_order(session, variant, buyer=fan)
    create_order_return(session, order)

    fan_client.post(f"/orders/{order.id}/confirm-delivery")

    assert get_balances(session, shop.id)[0].pending_amounts[0].status == "held_by_return"


def test_receipt_has_the_items_date_and_time(session, inbox, fan, order_return):
    (email,) = read_user_emails(session, inbox, fan.id, "your withdrawal")

    assert "On 1 March 2027 at 12:00 UTC" in email.text
    assert "Sunrise Tee (M): Quantity 1" in email.text


def test_withdrawal_before_shipping_gets_a_receipt(session, inbox, fan, fan_client, variant):
    withdraw_units(session, fan_client, create_paid_order(session, variant, buyer=fan), 1)

    (email,) = read_user_emails(session, inbox, fan.id, "your withdrawal")

    assert "we have cancelled it" in email.text


def test_creator_is_emailed_about_the_return(session, inbox, shop, order_return):
    (email,) = read_user_emails(session, inbox, shop.owner_id, "return was requested")

    assert "Sunrise Tee (M): Quantity 1" in email.text


@pytest.fixture
def mixed_order(session, fan, variant):
    """A delivered order of one plain unit, followed by one personalized unit."""
    product = session.get_one(Product, variant.product_id)
    items = [build_order_item(product, variant, 1, text) for text in (None, "For Sam")]
    items[1].position = 1
    return create_delivered_order(session, variant, buyer=fan, quantity=2, items=items)


def test_overview_offers_only_the_plain_item_of_a_mixed_order(fan_client, mixed_order):
    plain_item, _ = fan_client.get(f"/orders/{mixed_order.id}").json["items"]

    body = fan_client.get(f"/orders/{mixed_order.id}/returns").json

    assert [item["id"] for item in body["returnableItems"]] == [plain_item["id"]]


def test_return_from_a_mixed_order_refunds_only_its_item(session, staff_client, mixed_order):
    order_return = create_order_return(session, mixed_order)

    staff_client.post(f"/staff/returns/{order_return.id}/refund")

    assert session.scalars(select(Refund.amount_minor)).all() == [2380]
