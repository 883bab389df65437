import pytest

from fanfold.auth.models import Role
from tests.factories.users import create_user
from tests.support.api_client import create_client


@pytest.fixture
def new_creator_client(session):
    """The client of a creator who has no shop yet."""
    return create_client(session, create_user(session, roles=[Role.CREATOR]).id)
