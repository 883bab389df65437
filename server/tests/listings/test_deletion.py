from functools import partial

import pytest

from fanfold.catalog.models import Tier
from tests.factories.catalog import create_product, create_variant
from tests.factories.fulfillment import create_inbound_shipment
from tests.factories.orders import create_cancelled_order, create_paid_order, create_pending_order
from tests.support.concurrency import defer_commits, run_during_transaction


def test_unused_product_is_deleted(session, creator_client, shop):
    path = f"/products/{create_product(session, shop).id}"

    assert creator_client.delete(path).status_code == 204
    assert creator_client.get(path).status_code == 404


@pytest.mark.parametrize("create_order", [create_pending_order, create_cancelled_order])
def test_product_with_an_order_cannot_be_deleted(session, creator_client, shop, create_order):
    variant = create_variant(session, shop)
    create_order(session, variant)

    response = creator_client.delete(f"/products/{variant.product_id}")

    assert (response.status_code, response.json["code"]) == (409, "product_in_use")


def test_product_with_an_inbound_shipment_cannot_be_deleted(session, creator_client, shop):
    variant = create_variant(session, shop, tier=Tier.PREMIUM)
    create_inbound_shipment(session, variant)

    assert creator_client.delete(f"/products/{variant.product_id}").status_code == 409


def test_list_offers_delete_only_for_unused_products(session, creator_client, shop):
    create_paid_order(session, create_variant(session, shop, title="Ordered"))
    create_inbound_shipment(session, create_variant(session, shop, title="Sent", tier=Tier.PREMIUM))
    create_product(session, shop, title="Unused")

    items = creator_client.get("/products").json["items"]

    assert [item["title"] for item in items if item["canDelete"]] == ["Unused"]


def test_delete_during_the_first_checkout_is_refused(session, creator_client, shop):
    variant = create_variant(session, shop)
    with defer_commits(session):
        create_pending_order(session, variant)

    response = run_during_transaction(
        session, partial(creator_client.delete, f"/products/{variant.product_id}")
    )

    assert response.status_code == 409
