from functools import partial
from uuid import uuid4

import pytest

from fanfold.catalog.events import VariantRestocked
from fanfold.catalog.models import Tier
from fanfold.catalog.stock import InsufficientStockError, StockKey, add_stock, reserve_stock
from fanfold.core.database import create_session
from tests.factories.catalog import create_variant
from tests.support.concurrency import run_concurrently
from tests.support.events import record_events


def try_reserve_unit(variant_id):
    with create_session() as session:
        try:
            reserve_stock(session, {StockKey(variant_id, Tier.BASIC): 1})
        except InsufficientStockError:
            return False
        session.commit()
    return True


def test_reserve_stock_names_the_available_quantity(session, shop):
    variant = create_variant(session, shop, stock=1)

    with pytest.raises(InsufficientStockError, match="Only 1 left"):
        reserve_stock(session, {StockKey(variant.id, Tier.BASIC): 2})


def test_reserve_stock_refuses_a_deleted_variant(session):
    with pytest.raises(InsufficientStockError, match="Sold out"):
        reserve_stock(session, {StockKey(uuid4(), Tier.BASIC): 1})


def test_reserve_stock_refuses_an_archived_variant(session, shop):
    variant = create_variant(session, shop, stock=5)
    variant.is_archived = True

    with pytest.raises(InsufficientStockError, match="Sold out"):
        reserve_stock(session, {StockKey(variant.id, Tier.BASIC): 1})


def test_reserve_stock_refuses_the_stock_of_a_previous_tier(session, shop):
    variant = create_variant(session, shop, stock=5, tier=Tier.PREMIUM)

    with pytest.raises(InsufficientStockError, match="Sold out"):
        reserve_stock(session, {StockKey(variant.id, Tier.BASIC): 1})


def test_concurrent_reservations_do_not_exceed_stock(session, shop):
    variant = create_variant(session, shop, stock=2)

    results = run_concurrently(session, [partial(try_reserve_unit, variant.id)] * 5)

    assert results.count(True) == 2


@pytest.mark.parametrize("tier", Tier)
def test_add_stock_publishes_restock_of_sold_out_variant(session, shop, tier):
    variant = create_variant(session, shop, stock=0, fulfillment_stock=0, tier=tier)

    with record_events(session, VariantRestocked) as events:
        add_stock(session, {StockKey(variant.id, tier): 2})

    assert events == [VariantRestocked(variant_id=variant.id)]


@pytest.mark.parametrize(
    ("stock", "tier", "quantity"),
    [
        pytest.param(1, Tier.BASIC, 1, id="in stock"),
        pytest.param(0, Tier.BASIC, 0, id="zero quantity"),
        pytest.param(0, Tier.PREMIUM, 1, id="stock of the other tier"),
    ],
)
def test_add_stock_publishes_no_restock(session, shop, stock, tier, quantity):
    variant = create_variant(session, shop, stock=stock, tier=Tier.BASIC)

    with record_events(session, VariantRestocked) as events:
        add_stock(session, {StockKey(variant.id, tier): quantity})

    assert events == []
