import pytest

from tests.factories.messaging import create_thread


@pytest.fixture
def thread(session, shop, fan):
    return create_thread(session, shop, fan)
