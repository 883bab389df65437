from uuid import uuid4

import pytest

from fanfold.catalog.models import Variant
from tests.factories.catalog import create_image, create_product
from tests.factories.orders import create_paid_order
from tests.factories.shops import create_shop
from tests.support.concurrency import run_concurrently
from tests.support.product_editor import build_product_body


@pytest.fixture
def submit_product(session, creator_client, shop):
    body = build_product_body(create_image(session, shop.owner_id).id) | {"id": uuid4()}
    return lambda **changes: creator_client.post("/products", json=body | changes)


def test_repeated_id_replaces_the_product(creator_client, submit_product):
    submit_product(title="Sunrise Tee")

    submit_product(title="Sunset Tee")

    products = creator_client.get("/products").json["items"]
    assert [(item["title"], item["availableStock"]) for item in products] == [("Sunset Tee", 5)]


def test_concurrent_requests_with_one_id_create_one_product(session, submit_product):
    responses = run_concurrently(session, [submit_product] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert responses[0].json["id"] == responses[1].json["id"]


def test_repeated_id_does_not_restore_sold_stock(session, submit_product):
    variant = session.get_one(Variant, submit_product().json["variants"][0]["id"])
    create_paid_order(session, variant)

    response = submit_product()

    assert (response.status_code, variant.stock) == (409, 4)


def test_id_of_another_shops_product_returns_404(session, submit_product):
    product = create_product(session, create_shop(session))

    assert submit_product(id=product.id).status_code == 404
