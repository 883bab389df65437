import pytest

from fanfold.catalog.events import VariantRestocked
from fanfold.catalog.models import Tier
from tests.factories.catalog import create_variant
from tests.factories.fulfillment import create_inbound_shipment
from tests.factories.orders import create_paid_order
from tests.support.events import record_events
from tests.support.product_editor import post_product, put_product


def put_variants(client, variant, variants):
    """Replace the variants of the product that `variant` belongs to."""
    return put_product(client, variant.product_id, variants=variants)


def list_labels_and_stock(response):
    return [(variant["label"], variant["stock"]) for variant in response.json["variants"]]


def test_variant_is_added_at_its_position(session, creator_client, shop):
    variant = create_variant(session, shop, label="M", stock=5)

    response = put_variants(
        creator_client, variant, [{"label": "S", "stock": 2}, {"id": variant.id, "label": "M"}]
    )

    assert list_labels_and_stock(response) == [("S", 2), ("M", 5)]


def test_variants_are_reordered(session, creator_client, shop):
    variants = [{"label": "S", "stock": 1}, {"label": "M", "stock": 2}]
    product = post_product(session, creator_client, shop, variants=variants).json
    small, medium = ({"id": item["id"], "label": item["label"]} for item in product["variants"])

    response = put_product(creator_client, product["id"], variants=[medium, small])

    assert list_labels_and_stock(response) == [("M", 2), ("S", 1)]


def test_variant_with_an_order_can_be_removed(session, creator_client, shop):
    variant = create_variant(session, shop, label="M")
    create_paid_order(session, variant)

    response = put_variants(creator_client, variant, [{"label": "L"}])

    assert list_labels_and_stock(response) == [("L", 0)]


def test_adding_a_removed_label_restores_its_variant(session, creator_client, shop):
    variant = create_variant(session, shop, label="M", stock=5)
    put_variants(creator_client, variant, [{"label": "L"}])

    put_variants(creator_client, variant, [{"label": "M", "stock": 2}])

    assert (variant.is_archived, variant.stock) == (False, 2)


def test_restoring_a_variant_with_stock_publishes_a_restock(session, creator_client, shop):
    variant = create_variant(session, shop, label="M", stock=0)
    put_variants(creator_client, variant, [{"label": "L"}])

    with record_events(session, VariantRestocked) as events:
        put_variants(creator_client, variant, [{"label": "M", "stock": 2}])

    assert events == [VariantRestocked(variant_id=variant.id)]


def test_variant_with_warehouse_stock_cannot_be_removed(session, creator_client, shop):
    variant = create_variant(session, shop, label="M", tier=Tier.PREMIUM, fulfillment_stock=1)

    response = put_variants(creator_client, variant, [{"label": "L"}])

    assert response.json["fieldErrors"] == {
        "variants": "You can't remove M while it has stock in or on its way to our warehouse."
    }


def test_variant_in_an_open_inbound_shipment_cannot_be_removed(session, creator_client, shop):
    variant = create_variant(session, shop, tier=Tier.PREMIUM)
    create_inbound_shipment(session, variant)

    assert put_variants(creator_client, variant, [{"label": "L"}]).status_code == 409


def test_variant_of_another_product_is_refused(session, creator_client, shop):
    variant, other_variant = create_variant(session, shop), create_variant(session, shop)

    response = put_variants(creator_client, variant, [{"id": other_variant.id, "label": "L"}])

    assert response.status_code == 409


def test_duplicate_variant_id_is_refused(session, creator_client, shop):
    variant = create_variant(session, shop)
    variants = [{"id": variant.id, "label": "M"}, {"id": variant.id, "label": "L"}]

    assert put_variants(creator_client, variant, variants).status_code == 409


@pytest.mark.parametrize(
    ("label", "expected_message"),
    [("", "Name this option."), (" xl", "Another option has this name.")],
)
def test_second_variant_needs_its_own_label(session, creator_client, shop, label, expected_message):
    variants = [{"label": "XL"}, {"label": label}]

    response = post_product(session, creator_client, shop, variants=variants)

    assert response.json["fieldErrors"] == {"variants.1.label": expected_message}
