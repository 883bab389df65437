from datetime import UTC, datetime

import pytest

from tests.factories.catalog import create_variant
from tests.support.background import run_outbox


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 20, 12, tzinfo=UTC))


@pytest.fixture
def variant(session, shop):
    return create_variant(session, shop, price_minor=2000, stock=1000)


@pytest.fixture
def fetch_stats(session, creator_client):
    def fetch_current_stats(days=7):
        run_outbox(session)
        return creator_client.get(f"/stats?days={days}").json

    return fetch_current_stats
