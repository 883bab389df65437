from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from dev.seed.run import SEED_MARKER_TABLE, is_seed_incomplete, seed_empty_database
from fanfold.auth.models import User
from fanfold.catalog.models import Product, ProductStatus
from fanfold.settings import get_settings
from fanfold.shops.models import Shop


def test_seed_creates_three_shops_with_published_products(session):
    seed_empty_database(session)

    product_counts = session.execute(
        select(Shop.slug, func.count())
        .join(Product)
        .where(Product.status == ProductStatus.PUBLISHED)
        .group_by(Shop.slug)
    ).all()
    assert dict(product_counts) == {"run-with-me": 7, "noctilune": 4, "mochi-and-moss": 4}


def test_seed_skips_a_database_that_has_a_user(session, fan):
    seed_empty_database(session)

    assert session.scalars(select(User)).all() == [fan]


@pytest.fixture
def _seed_without_shops(session, monkeypatch):
    monkeypatch.setattr("dev.seed.run.seed_shops", Mock())
    yield
    SEED_MARKER_TABLE.drop(session.connection(), checkfirst=True)
    session.commit()


@pytest.mark.usefixtures("_seed_without_shops")
def test_interrupted_seed_is_incomplete(session):
    with pytest.raises(SystemExit):
        seed_empty_database(session, Mock(side_effect=SystemExit))

    assert is_seed_incomplete(get_settings().database_url)


@pytest.mark.usefixtures("_seed_without_shops")
def test_finished_seed_is_complete(session):
    seed_empty_database(session, Mock())

    assert not is_seed_incomplete(get_settings().database_url)
