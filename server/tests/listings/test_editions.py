from functools import partial

import pytest

from tests.factories.catalog import create_variant
from tests.factories.orders import (
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
    create_shipped_order,
)
from tests.support.concurrency import defer_commits, run_during_transaction
from tests.support.product_editor import (
    load_form,
    post_product,
    put_product,
    submit_form,
    submit_stock,
)


@pytest.fixture
def variant(session, shop):
    return create_variant(session, shop, stock=5, edition_size=10)


def test_stock_of_all_variants_cannot_exceed_the_edition(session, creator_client, shop):
    variants = [{"label": "Black", "stock": 150}, {"label": "Teal", "stock": 51}]

    response = post_product(session, creator_client, shop, editionSize=200, variants=variants)

    assert response.json["fieldErrors"] == {
        "editionSize": "You have 201 in stock, which is more than an edition of 200."
    }


@pytest.mark.parametrize(
    "create_order",
    [create_pending_order, create_paid_order, create_shipped_order, create_delivered_order],
)
def test_ordered_units_count_toward_the_edition(session, creator_client, variant, create_order):
    create_order(session, variant, quantity=2)

    response = submit_stock(creator_client, load_form(creator_client, variant.product_id), 9)

    assert response.json["fieldErrors"] == {
        "editionSize": "You have 9 in stock and 2 ordered, which is more than an edition of 10."
    }


def test_stock_can_fill_the_rest_of_the_edition(session, creator_client, variant):
    create_paid_order(session, variant, quantity=2)

    submit_stock(creator_client, load_form(creator_client, variant.product_id), 8)

    assert variant.stock == 8


def test_cancelled_units_do_not_count_toward_the_edition(session, creator_client, variant):
    create_cancelled_order(session, variant, quantity=2)

    submit_stock(creator_client, load_form(creator_client, variant.product_id), 10)

    assert variant.stock == 10


def test_edition_size_can_change_before_the_first_order(creator_client, variant):
    response = put_product(creator_client, variant.product_id, editionSize=20)

    assert response.json["editionSize"] == 20


@pytest.mark.parametrize("edition_size", [20, None])
def test_edition_size_is_locked_by_an_order(session, creator_client, variant, edition_size):
    create_paid_order(session, variant)

    response = put_product(creator_client, variant.product_id, editionSize=edition_size)

    assert response.json["fieldErrors"] == {
        "editionSize": "Fans have ordered from this edition of 10, so its size can't change."
    }


def test_edition_size_is_not_locked_by_an_unnumbered_order(session, creator_client, shop):
    variant = create_variant(session, shop, stock=5, edition_size=None)
    create_paid_order(session, variant)

    response = put_product(creator_client, variant.product_id, editionSize=10)

    assert response.json["canChangeEditionSize"] is True


def test_edition_size_change_during_a_checkout_is_refused(session, creator_client, variant):
    form = load_form(creator_client, variant.product_id)
    with defer_commits(session):
        create_pending_order(session, variant)

    response = run_during_transaction(
        session, partial(submit_form, creator_client, form, editionSize=20)
    )

    assert response.status_code == 409
