from functools import partial

import pytest

from tests.contract.access_table import Callers
from tests.contract.resources import Resources
from tests.factories.shops import create_shop
from tests.factories.users import create_user
from tests.support.api_client import create_client


@pytest.fixture
def clients(session, guest_client, fan_client, creator_client, staff_client):
    return Callers(
        anonymous=guest_client,
        fan=fan_client,
        other_fan=create_client(session, create_user(session).id),
        creator=creator_client,
        other_creator=create_client(session, create_shop(session).owner_id),
        staff=staff_client,
    )


@pytest.fixture
def create_resources(session, inbox, clients, fan, shop):
    return partial(Resources, session, inbox, clients, fan, shop)
