from functools import partial

import pytest

from fanfold.catalog.events import ProductPublished
from fanfold.catalog.models import Product, ProductStatus
from fanfold.catalog.status import take_down_product
from fanfold.core.database import select_for_update
from tests.factories.catalog import create_product
from tests.support.concurrency import run_during_transaction
from tests.support.events import record_events
from tests.support.product_editor import load_form, post_product, put_product, submit_form

BLANK_FIELDS = {
    "imageIds": [],
    "priceMinor": 0,
    "weightGrams": 0,
    "tariffCode": None,
    "originCountry": None,
}


def test_publishing_without_an_image_flags_the_image_field(session, creator_client, shop):
    response = post_product(session, creator_client, shop, imageIds=[])

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"imageIds": "Add at least one photo."}


def test_publishing_flags_every_blank_field_at_once(session, creator_client, shop):
    response = post_product(session, creator_client, shop, **BLANK_FIELDS)

    assert response.json["fieldErrors"].keys() == BLANK_FIELDS.keys()


def test_draft_may_have_blank_fields(session, creator_client, shop):
    response = post_product(session, creator_client, shop, status="draft", **BLANK_FIELDS)

    assert response.json["status"] == "draft"


def test_published_product_can_become_a_blank_draft(session, creator_client, shop):
    product = create_product(session, shop)

    response = put_product(creator_client, product.id, status="draft", **BLANK_FIELDS)

    assert response.json["status"] == "draft"


def test_domestic_product_needs_no_customs_data(session, creator_client, shop):
    fields = {"isSoldInternationally": False, "tariffCode": None, "originCountry": None}

    response = post_product(session, creator_client, shop, **fields)

    assert response.json["status"] == "published"


def test_creating_a_published_product_publishes_an_event(session, creator_client, shop):
    with record_events(session, ProductPublished) as events:
        response = post_product(session, creator_client, shop)

    assert events == [ProductPublished(product_id=response.json["id"])]


@pytest.mark.parametrize(
    ("previous_status", "status", "expected_count"),
    [("draft", "published", 1), ("published", "published", 0), ("draft", "draft", 0)],
)
def test_only_a_change_to_published_publishes_an_event(
    session, creator_client, shop, previous_status, status, expected_count
):
    product = create_product(session, shop, status=ProductStatus(previous_status))

    with record_events(session, ProductPublished) as events:
        put_product(creator_client, product.id, status=status)

    assert len(events) == expected_count


@pytest.mark.parametrize(
    ("action", "previous_status", "expected_status"),
    [
        ("archive", "published", "archived"),
        ("archive", "archived", "archived"),
        ("unarchive", "archived", "draft"),
        ("unarchive", "published", "published"),
    ],
)
def test_action_sets_status(
    session, creator_client, shop, action, previous_status, expected_status
):
    product = create_product(session, shop, status=ProductStatus(previous_status))

    response = creator_client.post(f"/products/{product.id}/{action}")

    assert response.json["status"] == expected_status


def test_takedown_archives_the_product_with_the_reason(session, creator_client, shop):
    product = create_product(session, shop)

    take_down_product(session, product, "Counterfeit")

    body = creator_client.get(f"/products/{product.id}").json
    assert (body["status"], body["takedownReason"]) == ("archived", "Counterfeit")


def test_taken_down_product_cannot_be_published(session, creator_client, shop):
    product = create_product(session, shop)
    take_down_product(session, product, "Counterfeit")

    response = put_product(creator_client, product.id, status="published")

    assert response.status_code == 409
    assert response.json["message"] == (
        "Fanfold took this product down, so it can't be published: Counterfeit"
    )


def test_publishing_during_a_takedown_is_refused(session, creator_client, shop):
    form = load_form(creator_client, create_product(session, shop, status=ProductStatus.DRAFT).id)
    take_down_product(session, session.scalar(select_for_update(Product)), "Counterfeit")

    response = run_during_transaction(
        session, partial(submit_form, creator_client, form, status="published")
    )

    assert response.status_code == 409
