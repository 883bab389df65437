from functools import partial

import pytest

from fanfold.catalog.events import VariantRestocked
from tests.factories.catalog import create_variant
from tests.factories.orders import create_paid_order, create_pending_order
from tests.support.concurrency import defer_commits, run_during_transaction
from tests.support.events import record_events
from tests.support.product_editor import load_form, submit_form, submit_stock


@pytest.fixture
def variant(session, shop):
    return create_variant(session, shop, stock=5)


@pytest.fixture
def form(creator_client, variant):
    """The editor's values, loaded while the stock was 5."""
    return load_form(creator_client, variant.product_id)


@pytest.mark.parametrize("stock", [0, 12])
def test_stock_edit_is_saved(creator_client, variant, form, stock):
    submit_stock(creator_client, form, stock)

    assert variant.stock == stock


def test_saving_a_title_after_a_sale_does_not_restore_stock(session, creator_client, variant, form):
    create_paid_order(session, variant, quantity=1)

    response = submit_form(creator_client, form, title="Sunset Tee")

    assert response.json["title"] == "Sunset Tee"
    assert variant.stock == 4


def test_variant_without_stock_fields_keeps_its_stock(creator_client, variant, form):
    submit_form(creator_client, form, variants=[{"id": variant.id, "label": "Medium"}])

    assert (variant.label, variant.stock) == ("Medium", 5)


def test_stock_edit_after_a_sale_returns_the_current_stock(session, creator_client, variant, form):
    create_paid_order(session, variant, quantity=1)

    response = submit_stock(creator_client, form, 12)

    assert response.status_code == 409
    assert response.json["fieldErrors"] == {"variants.0.stock": "The stock is now 4."}
    assert response.json["currentStockByVariantId"] == {str(variant.id): 4}


def test_stock_edit_during_a_sale_does_not_overwrite_it(session, creator_client, variant, form):
    with defer_commits(session):
        create_pending_order(session, variant, quantity=1)

    run_during_transaction(session, partial(submit_stock, creator_client, form, 12))

    assert variant.stock == 4


def test_stock_edit_requires_the_loaded_stock(creator_client, variant, form):
    variants = [{"id": variant.id, "label": "M", "stock": 0}]

    response = submit_form(creator_client, form, variants=variants)

    assert response.json["fieldErrors"] == {
        "variants.0": "loadedStock is required when id and stock are set."
    }


@pytest.mark.parametrize(
    ("previous_stock", "stock", "expected_count"), [(0, 3, 1), (1, 3, 0), (0, 0, 0)]
)
def test_only_a_rise_from_zero_publishes_a_restock(
    session, creator_client, variant, previous_stock, stock, expected_count
):
    variant.stock = previous_stock

    with record_events(session, VariantRestocked) as events:
        submit_stock(creator_client, load_form(creator_client, variant.product_id), stock)

    assert len(events) == expected_count
