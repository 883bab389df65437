import pytest

from fanfold.catalog.models import Tier
from tests.factories.catalog import create_variant


@pytest.fixture
def premium_variant(session, shop):
    """One unit costs the buyer 2975 and earns the creator 1800."""
    return create_variant(
        session, shop, price_minor=2000, tier=Tier.PREMIUM, stock=0, fulfillment_stock=10
    )
