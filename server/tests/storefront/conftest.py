import pytest

from tests.factories.shops import create_shop


@pytest.fixture
def shop(session):
    return create_shop(session, slug="run-with-me")
