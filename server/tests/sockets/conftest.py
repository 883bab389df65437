from contextlib import ExitStack

import pytest

from dev.local_servers import serve_in_thread
from fanfold.app import create_app
from fanfold.sockets.server import SocketServer
from tests.support.sockets import open_user_socket


@pytest.fixture(scope="session")
def socket_app(app):
    """A second application, which shares only PostgreSQL and Redis with the one that emits."""
    return create_app(app.extensions["settings"], app.extensions["services"])


@pytest.fixture(scope="session")
def socket_server(socket_app):
    return SocketServer(socket_app, async_mode="threading")


@pytest.fixture(scope="session")
def socket_url(socket_app, socket_server):
    with serve_in_thread(socket_app) as url:
        yield url


@pytest.fixture
def connect_user(session, socket_url):
    """Return a function that signs a user in and opens a socket until the end of the test."""
    with ExitStack() as stack:
        yield lambda user_id: stack.enter_context(open_user_socket(session, socket_url, user_id))
