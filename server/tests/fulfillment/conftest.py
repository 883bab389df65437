import pytest

from tests.factories.fulfillment import create_premium_variant


@pytest.fixture
def variant(session, shop):
    """A Premium variant without warehouse stock."""
    return create_premium_variant(session, shop)
