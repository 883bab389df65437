"""Fixtures that every test can use. Tests run against a real, migrated PostgreSQL database."""

import dataclasses
import os
from pathlib import Path

import pytest

from dev.databases import check_prerequisites, create_temporary_database
from dev.environment import LocalEnvironment
from dev.fake_paypal.server import FakePayPalServer
from dev.local_servers import find_free_port, serve_in_thread
from dev.mail_inbox import MailInbox
from fanfold.app import create_app
from fanfold.auth.models import Role
from fanfold.core.database import create_session, get_engine
from fanfold.integrations.services import create_services
from tests.factories.catalog import create_variant
from tests.factories.messaging import create_thread
from tests.factories.shops import create_shop
from tests.factories.users import create_user
from tests.fakes.rate_provider import FakeRateProvider
from tests.support.api_client import create_client
from tests.support.database import delete_all_rows


def pytest_configure():
    check_prerequisites()


@pytest.fixture(scope="session")
def inbox():
    inbox = MailInbox(find_free_port())
    with inbox.serve_smtp():
        yield inbox


@pytest.fixture(scope="session")
def fake_paypal():
    return FakePayPalServer()


@pytest.fixture(scope="session")
def app(inbox, fake_paypal, tmp_path_factory):
    with create_temporary_database() as database_url, serve_in_thread(fake_paypal.app) as url:
        settings = LocalEnvironment(
            database_url=database_url,
            public_url="https://fanfold.example",
            paypal_url=url,
            smtp_port=inbox.port,
            data_directory=tmp_path_factory.mktemp("data"),
        ).build_settings()
        yield create_app(settings, create_services(settings))


@pytest.fixture
def rate_provider():
    return FakeRateProvider()


@pytest.fixture
def session(app, inbox, fake_paypal, rate_provider, monkeypatch):
    """A session on an empty database, in an app context whose fakes are in their initial state."""
    inbox.emails.clear()
    fake_paypal.reset_state()
    services = dataclasses.replace(app.extensions["services"], rate_provider=rate_provider)
    monkeypatch.setitem(app.extensions, "services", services)
    with app.app_context():
        with create_session() as session:
            # Entities then show what a request on another connection has changed.
            session.expire_on_commit = True
            yield session
        delete_all_rows(get_engine())


@pytest.fixture
def override_settings(app, monkeypatch):
    def apply_overrides(**overrides):
        settings = app.extensions["settings"].model_copy(update=overrides)
        monkeypatch.setitem(app.extensions, "settings", settings)

    return apply_overrides


@pytest.fixture
def sample_data_directory():
    if "SAMPLE_DATA_DIR" not in os.environ:
        pytest.skip("SAMPLE_DATA_DIR is not set")
    return Path(os.environ["SAMPLE_DATA_DIR"])


@pytest.fixture
def fan(session):
    return create_user(session)


@pytest.fixture
def shop(session):
    return create_shop(session)


@pytest.fixture
def variant(session, shop):
    """Basic, at EUR 20.00 with a stock of 10. One unit costs the buyer 2975 and earns 2500."""
    return create_variant(session, shop)


@pytest.fixture
def thread(session, shop, fan):
    return create_thread(session, shop, fan)


@pytest.fixture
def guest_client(session):
    return create_client(session)


@pytest.fixture
def fan_client(session, fan):
    return create_client(session, fan.id)


@pytest.fixture
def creator_client(session, shop):
    return create_client(session, shop.owner_id)


@pytest.fixture
def staff_client(session):
    return create_client(session, create_user(session, roles=[Role.STAFF]).id)
