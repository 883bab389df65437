"""The production entry points as separate processes, and the API's independence of Redis."""

import socket
from uuid import uuid4

import pytest

from dev.environment import LocalEnvironment
from dev.local_servers import LOOPBACK_HOST, find_free_port
from dev.processes import run_python_module, wait_until_ready
from fanfold.app import create_app
from fanfold.core.background import trigger_task
from fanfold.core.outbox import process_outbox
from fanfold.core.socket_emitter import SocketEmitter
from fanfold.settings import get_settings
from tests.factories.catalog import create_variant
from tests.factories.orders import create_paid_order
from tests.support.sockets import TIMEOUT_SECONDS, open_user_socket


@pytest.fixture
def process_variables(session, override_settings, inbox, tmp_path):
    """The environment of processes that use the test's database and their own Redis keys."""
    override_settings(redis_key_prefix=f"fanfold_test_{uuid4().hex}")
    settings = get_settings()
    environment = LocalEnvironment(
        database_url=settings.database_url,
        paypal_url=settings.paypal.api_url,
        smtp_port=inbox.port,
        data_directory=tmp_path,
    )
    return environment.build_variables() | {"REDIS_KEY_PREFIX": settings.redis_key_prefix}


@pytest.fixture
def gunicorn_url(process_variables):
    address = f"{LOOPBACK_HOST}:{find_free_port()}"
    command = "gunicorn --worker-class gevent --no-control-socket fanfold.socket_wsgi:app"
    with run_python_module([*command.split(), f"--bind={address}"], process_variables) as process:
        wait_until_ready(f"http://{address}", process)
        yield f"http://{address}"


@pytest.fixture
def celery_worker(process_variables):
    command = "celery -q --app fanfold.worker worker -c 1 --without-mingle --without-gossip"
    with run_python_module(command.split(), process_variables):
        yield


def test_gunicorn_delivers_an_event_of_a_celery_worker(
    app, session, shop, celery_worker, gunicorn_url
):
    create_paid_order(session, create_variant(session, shop))

    with open_user_socket(session, gunicorn_url, shop.owner_id) as client:
        with create_app(get_settings(), app.extensions["services"]).app_context():
            trigger_task(process_outbox)

        assert client.receive_resources() == ["stats"]


def test_api_does_not_serve_sockets(guest_client):
    assert guest_client.get("/socket.io/?EIO=4&transport=websocket").status_code == 404


def test_request_does_not_wait_for_an_unresponsive_redis(app, shop, fan_client, monkeypatch):
    thread_id = fan_client.post("/threads", json={"shopSlug": shop.slug}).json["id"]
    with socket.create_server((LOOPBACK_HOST, 0)) as redis_server:
        redis_server.settimeout(TIMEOUT_SECONDS)
        redis_url = f"redis://{LOOPBACK_HOST}:{redis_server.getsockname()[1]}"
        monkeypatch.setattr("fanfold.core.socket_emitter.REDIS_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
        emitter = SocketEmitter(get_settings().model_copy(update={"redis_url": redis_url}))
        monkeypatch.setitem(app.extensions, "socket_emitter", emitter)

        body = {"clientMessageId": "1", "text": "Hello"}
        response = fan_client.post(f"/threads/{thread_id}/messages", json=body)

        assert response.status_code == 200
        assert is_client_awaiting_reply(redis_server)


def is_client_awaiting_reply(server):
    """Return False if the first client of `server` has timed out and closed its connection."""
    with server.accept()[0] as connection:
        connection.setblocking(False)
        try:
            while connection.recv(4096):
                pass
        except BlockingIOError:
            return True
        return False
