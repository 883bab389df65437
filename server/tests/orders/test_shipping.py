from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from fanfold.core.database import create_session
from fanfold.orders import tasks
from fanfold.orders.locks import lock_order
from fanfold.orders.tasks import deliver_overdue_orders
from tests.factories.orders import (
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
    create_shipped_order,
)
from tests.support.background import run_task
from tests.support.concurrency import run_concurrently

TRACKING = {"carrier": "ups", "trackingNumber": "1z 5r8 939 03 5756 7127"}
SHIPPED_AT = datetime(2027, 3, 1, 12, tzinfo=UTC)


def ship_order(client, order):
    return client.patch(f"/orders/{order.id}/ship", json=TRACKING)


def test_shipping_shows_the_tracking_number_to_the_fan(
    session, creator_client, fan, fan_client, variant
):
    ship_order(creator_client, create_paid_order(session, variant, buyer=fan))

    (summary,) = fan_client.get("/orders").json["items"]
    assert summary["status"] == "shipped"
    assert summary["tracking"]["trackingNumber"] == "1Z5R89390357567127"


def test_staff_ship_a_premium_order(session, staff_client, premium_variant):
    order = create_paid_order(session, premium_variant)

    ship_order(staff_client, order)

    assert order.status == "shipped"


def test_creator_cannot_ship_a_premium_order(session, creator_client, premium_variant):
    order = create_paid_order(session, premium_variant)

    assert ship_order(creator_client, order).status_code == 403


def test_staff_cannot_ship_a_basic_order(session, staff_client, variant):
    assert ship_order(staff_client, create_paid_order(session, variant)).status_code == 404


def test_buyer_cannot_ship(session, fan, fan_client, variant):
    assert ship_order(fan_client, create_paid_order(session, variant, buyer=fan)).status_code == 404


def test_unpaid_order_cannot_be_shipped(session, creator_client, variant):
    assert ship_order(creator_client, create_pending_order(session, variant)).status_code == 404


def test_cancelled_order_cannot_be_shipped(session, creator_client, variant):
    response = ship_order(creator_client, create_cancelled_order(session, variant))

    assert response.status_code == 409
    assert response.json["message"] == "This order has been cancelled."


def test_invalid_tracking_number_flags_its_field(session, creator_client, variant):
    order = create_paid_order(session, variant)

    response = creator_client.patch(
        f"/orders/{order.id}/ship", json={"carrier": "dhl", "trackingNumber": "12"}
    )

    assert list(response.json["fieldErrors"]) == ["trackingNumber"]


def test_shipper_corrects_the_tracking_number(session, creator_client, variant):
    order = create_shipped_order(session, variant)

    creator_client.patch(f"/orders/{order.id}/tracking", json=TRACKING)

    assert (order.carrier, order.tracking_number) == ("ups", "1Z5R89390357567127")


def test_buyer_cannot_correct_the_tracking_number(session, fan, fan_client, variant):
    order = create_shipped_order(session, variant, buyer=fan)

    assert fan_client.patch(f"/orders/{order.id}/tracking", json=TRACKING).status_code == 404


@pytest.mark.parametrize("create_order", [create_paid_order, create_delivered_order])
def test_tracking_can_be_corrected_only_in_transit(session, creator_client, variant, create_order):
    order = create_order(session, variant)

    assert creator_client.patch(f"/orders/{order.id}/tracking", json=TRACKING).status_code == 409


def test_buyer_confirms_delivery(session, fan, fan_client, variant):
    order = create_shipped_order(session, variant, buyer=fan)

    fan_client.post(f"/orders/{order.id}/confirm-delivery")

    assert order.status == "delivered"


def test_creator_cannot_confirm_delivery(session, creator_client, variant):
    order = create_shipped_order(session, variant)

    assert creator_client.post(f"/orders/{order.id}/confirm-delivery").status_code == 404


def test_concurrent_confirmations_deliver_once(session, fan, fan_client, variant):
    order = create_shipped_order(session, variant, buyer=fan)
    confirm_delivery = partial(fan_client.post, f"/orders/{order.id}/confirm-delivery")

    responses = run_concurrently(session, [confirm_delivery] * 2)

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status"),
    [(timedelta(days=30, seconds=-1), "shipped"), (timedelta(days=30), "delivered")],
)
def test_order_is_delivered_30_days_after_shipping(
    session, variant, time_machine, elapsed_time, expected_status
):
    time_machine.move_to(SHIPPED_AT, tick=False)
    order = create_shipped_order(session, variant)
    time_machine.shift(elapsed_time)

    run_task(session, deliver_overdue_orders)

    assert order.status == expected_status


def test_delivery_task_processes_every_batch(session, variant, time_machine, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 1)
    time_machine.move_to(SHIPPED_AT)
    orders = [create_shipped_order(session, variant) for _ in range(2)]
    time_machine.shift(timedelta(days=31))

    run_task(session, deliver_overdue_orders)

    assert [order.status for order in orders] == ["delivered", "delivered"]


def test_delivery_task_skips_a_locked_order(session, variant, time_machine):
    time_machine.move_to(SHIPPED_AT)
    order = create_shipped_order(session, variant)
    time_machine.shift(timedelta(days=31))

    with create_session() as other_session:
        lock_order(other_session, order.id)
        run_task(session, deliver_overdue_orders)

    assert order.status == "shipped"
