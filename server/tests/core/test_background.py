import queue
import socket
import threading

import pytest
from kombu.exceptions import OperationalError

from dev.local_servers import LOOPBACK_HOST
from fanfold.core.background import TaskSender, create_celery
from fanfold.settings import get_settings

TIMEOUT_SECONDS = 10


class FakeCelery:
    """Its `send_task` does not return until `can_finish` is set."""

    def __init__(self):
        self.can_finish = threading.Event()
        self._task_names = queue.SimpleQueue()

    def send_task(self, task_name):
        self._task_names.put(task_name)
        self.can_finish.wait(TIMEOUT_SECONDS)

    def wait_for_tasks(self, task_count):
        return [self._task_names.get(timeout=TIMEOUT_SECONDS) for _ in range(task_count)]


@pytest.fixture
def celery():
    return FakeCelery()


@pytest.fixture
def busy_sender(celery):
    """A sender that is in the middle of sending `process_outbox`."""
    sender = TaskSender(celery)
    sender.enqueue_task("process_outbox")
    celery.wait_for_tasks(1)
    return sender


def test_trigger_during_a_send_is_sent_afterwards(celery, busy_sender):
    busy_sender.enqueue_task("process_outbox")
    celery.can_finish.set()

    assert celery.wait_for_tasks(1) == ["process_outbox"]


def test_pending_triggers_of_one_task_are_sent_once(celery, busy_sender):
    busy_sender.enqueue_task("process_outbox")
    busy_sender.enqueue_task("process_outbox")
    busy_sender.enqueue_task("expire_payments")
    celery.can_finish.set()

    assert celery.wait_for_tasks(2) == ["process_outbox", "expire_payments"]


def test_send_fails_when_redis_does_not_respond(app, session):
    with socket.create_server((LOOPBACK_HOST, 0)) as redis_server:
        redis_url = f"redis://{LOOPBACK_HOST}:{redis_server.getsockname()[1]}"
        celery = create_celery(app, get_settings().model_copy(update={"redis_url": redis_url}))

        with pytest.raises(OperationalError, match="Timeout"):
            celery.send_task("process_outbox")
