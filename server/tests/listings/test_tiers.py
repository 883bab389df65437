import pytest

from fanfold.catalog.events import VariantRestocked
from fanfold.catalog.models import Tier
from fanfold.fulfillment.models import InboundShipmentStatus
from tests.factories.catalog import create_product, create_variant
from tests.factories.fulfillment import create_inbound_shipment
from tests.factories.orders import (
    create_cancelled_order,
    create_paid_order,
    create_pending_order,
    create_shipped_order,
)
from tests.support.events import record_events
from tests.support.product_editor import post_product, put_product


@pytest.mark.parametrize(
    ("create_order", "expected_status"),
    [
        (create_pending_order, 409),
        (create_paid_order, 409),
        (create_shipped_order, 200),
        (create_cancelled_order, 200),
    ],
)
def test_only_an_unshipped_order_locks_the_tier(
    session, creator_client, shop, create_order, expected_status
):
    variant = create_variant(session, shop, tier=Tier.BASIC)
    create_order(session, variant)

    response = put_product(creator_client, variant.product_id, tier="premium")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("shipment_status", "expected_status"),
    [("kit_requested", 409), ("kit_sent", 409), ("in_transit", 409), ("received", 200)],
)
def test_only_an_open_inbound_shipment_locks_the_tier(
    session, creator_client, shop, shipment_status, expected_status
):
    variant = create_variant(session, shop, tier=Tier.PREMIUM)
    create_inbound_shipment(session, variant, status=InboundShipmentStatus(shipment_status))

    response = put_product(creator_client, variant.product_id, tier="basic")

    assert response.status_code == expected_status


def test_warehouse_stock_locks_the_tier(session, creator_client, shop):
    variant = create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=1)

    response = put_product(creator_client, variant.product_id, tier="basic")

    assert (response.status_code, list(response.json["fieldErrors"])) == (409, ["tier"])


def test_basic_product_with_returned_warehouse_stock_can_become_premium(
    session, creator_client, shop
):
    variant = create_variant(session, shop, tier=Tier.BASIC, fulfillment_stock=1)

    response = put_product(creator_client, variant.product_id, tier="premium")

    assert response.status_code == 200


def test_locked_tier_leaves_other_fields_editable(session, creator_client, shop):
    variant = create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=1)

    product = put_product(creator_client, variant.product_id, title="Tempo Hoodie").json

    assert (product["canChangeTier"], product["title"]) == (False, "Tempo Hoodie")


def test_another_product_does_not_lock_the_tier(session, creator_client, shop):
    other_variant = create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=5)
    create_paid_order(session, other_variant)
    create_inbound_shipment(session, other_variant)

    response = put_product(creator_client, create_product(session, shop).id, tier="premium")

    assert response.json["tier"] == "premium"


def test_tier_change_that_makes_stock_available_publishes_a_restock(session, creator_client, shop):
    variant = create_variant(session, shop, tier=Tier.PREMIUM, stock=5, fulfillment_stock=0)

    with record_events(session, VariantRestocked) as events:
        put_product(creator_client, variant.product_id, tier="basic")

    assert events == [VariantRestocked(variant_id=variant.id)]


@pytest.mark.parametrize(
    ("field", "value"), [("personalizationPrompt", "Who is it for?"), ("editionSize", 200)]
)
def test_premium_product_refuses_basic_only_option(session, creator_client, shop, field, value):
    response = post_product(session, creator_client, shop, tier="premium", **{field: value})

    assert list(response.json["fieldErrors"]) == [field]
