from sqlalchemy import func, select

from dev.seed.run import seed_empty_database
from fanfold.auth.models import User
from fanfold.catalog.models import Product, ProductStatus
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
