import pytest
from sqlalchemy import select, update

from fanfold.orders.models import Order
from fanfold.orders.settlement import reverse_orders
from fanfold.payments.models import Refund, RefundStatus
from fanfold.payouts.models import PayoutStatus
from tests.factories.catalog import create_variant
from tests.factories.fulfillment import create_inbound_shipment
from tests.factories.order_returns import create_order_return
from tests.factories.orders import (
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
    create_shipped_order,
)
from tests.factories.payouts import create_cleared_order, create_pending_payout
from tests.factories.shops import create_shop


def get_blocker_codes(client):
    return [blocker["code"] for blocker in client.get("/me/deletion-blockers").json["items"]]


@pytest.mark.parametrize(
    "create_order", [create_pending_order, create_paid_order, create_shipped_order]
)
def test_undelivered_order_blocks_buyer_and_creator(
    session, variant, fan, fan_client, creator_client, create_order
):
    create_order(session, variant, buyer=fan)

    assert get_blocker_codes(fan_client) == ["open_purchase"]
    assert "open_sale" in get_blocker_codes(creator_client)


def test_open_return_blocks_buyer_and_creator(session, variant, fan, fan_client, creator_client):
    create_order_return(session, create_delivered_order(session, variant, buyer=fan))

    assert get_blocker_codes(fan_client) == ["pending_refund"]
    assert "open_return" in get_blocker_codes(creator_client)


@pytest.mark.parametrize(
    ("status", "expected_codes"),
    [
        (RefundStatus.PENDING, ["pending_refund"]),
        (RefundStatus.FAILED, ["pending_refund"]),
        (RefundStatus.COMPLETED, []),
    ],
)
def test_refund_blocks_until_completed(session, variant, fan, fan_client, status, expected_codes):
    create_cancelled_order(session, variant, buyer=fan)
    session.execute(update(Refund).values(status=status))

    assert get_blocker_codes(fan_client) == expected_codes


def test_balance_blocks_creator(session, shop, creator_client):
    create_cleared_order(session, shop)

    assert get_blocker_codes(creator_client) == ["balance"]


def test_negative_balance_blocks_creator(session, shop, creator_client):
    create_pending_payout(session, shop).status = PayoutStatus.PAID
    reverse_orders(session, session.scalar(select(Order.payment_id)))

    assert get_blocker_codes(creator_client) == ["negative_balance"]


def test_pending_payout_blocks_creator(session, shop, creator_client):
    create_pending_payout(session, shop)

    assert get_blocker_codes(creator_client) == ["pending_payout"]


def test_warehouse_stock_blocks_creator(variant, creator_client):
    variant.fulfillment_stock = 1

    assert get_blocker_codes(creator_client) == ["warehouse_stock"]


def test_open_inbound_shipment_blocks_creator(session, variant, creator_client):
    create_inbound_shipment(session, variant)

    assert get_blocker_codes(creator_client) == ["warehouse_stock"]


def test_obligations_of_other_users_do_not_block(session, creator_client):
    other_shop = create_shop(session)
    other_variant = create_variant(session, other_shop, fulfillment_stock=1)
    create_pending_payout(session, other_shop)
    create_cancelled_order(session, other_variant)
    create_order_return(session, create_shipped_order(session, other_variant))
    create_inbound_shipment(session, other_variant)

    assert get_blocker_codes(creator_client) == []


def test_blocked_deletion_returns_409_with_reason(session, variant, fan, fan_client):
    create_paid_order(session, variant, buyer=fan)

    response = fan_client.delete("/me")

    assert response.status_code == 409
    assert response.json["message"] == "You have an order that hasn't arrived yet."
