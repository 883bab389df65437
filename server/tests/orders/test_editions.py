from functools import partial

import pytest
from sqlalchemy import select

from fanfold.orders.models import EditionNumber
from fanfold.orders.settlement import mark_orders_paid, reverse_orders
from tests.factories.catalog import create_variant
from tests.factories.orders import create_paid_order, create_pending_order
from tests.support.background import run_in_transaction
from tests.support.concurrency import run_concurrently


@pytest.fixture
def edition_variant(session, shop):
    return create_variant(session, shop, stock=200, edition_size=200)


def get_assigned_numbers(session):
    return sorted(session.scalars(select(EditionNumber.number)))


def test_fan_sees_a_number_for_each_paid_unit(session, fan, fan_client, edition_variant):
    create_paid_order(session, edition_variant)
    order = create_paid_order(session, edition_variant, buyer=fan, quantity=2)

    (item,) = fan_client.get(f"/orders/{order.id}").json["items"]

    assert item["edition"] == {"numbers": [2, 3], "size": 200}


def test_cancelling_frees_the_number_for_the_next_order(session, creator_client, edition_variant):
    _, second_order, _ = [create_paid_order(session, edition_variant) for _ in range(3)]
    creator_client.post(f"/orders/{second_order.id}/cancel")

    order = create_paid_order(session, edition_variant, quantity=2)

    (item,) = creator_client.get(f"/me/shop/orders/{order.id}").json["items"]
    assert item["edition"]["numbers"] == [2, 4]


def test_reversal_of_an_unshipped_order_frees_its_number(session, edition_variant):
    first_order, _ = [create_paid_order(session, edition_variant) for _ in range(2)]

    reverse_orders(session, first_order.payment_id)

    assert get_assigned_numbers(session) == [2]


def test_product_without_an_edition_gets_no_number(session, variant):
    create_paid_order(session, variant)

    assert get_assigned_numbers(session) == []


def test_concurrent_payments_get_distinct_numbers(session, edition_variant):
    payment_ids = [create_pending_order(session, edition_variant).payment_id for _ in range(6)]

    run_concurrently(
        session,
        [partial(run_in_transaction, mark_orders_paid, payment_id) for payment_id in payment_ids],
    )

    assert get_assigned_numbers(session) == [1, 2, 3, 4, 5, 6]
