"""The Celery application and the registry of periodic tasks."""

import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import TypeVar

import structlog
from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from fanfold.core.database import create_session
from fanfold.settings import Settings

TaskFunction = Callable[[Session], None]
TaskFunctionT = TypeVar("TaskFunctionT", bound=TaskFunction)

INTERVAL_BY_TASK: dict[TaskFunction, timedelta] = {}
MIN_TRIGGER_INTERVAL_SECONDS = 0.1

logger = structlog.get_logger()


class TaskSender:
    """Sends from a background thread, and merges the triggers of a task that is not sent yet.

    One run of a task does all of its pending work, so a burst of orders needs only a few runs.
    """

    def __init__(self, celery: Celery) -> None:
        self._celery = celery
        self._pending_task_names: set[str] = set()
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task_sender")

    def enqueue_task(self, task_name: str) -> None:
        if task_name not in self._pending_task_names:
            self._pending_task_names.add(task_name)
            self._executor.submit(self._send_task, task_name)

    def _send_task(self, task_name: str) -> None:
        # Before sending, because the run may start before a later trigger's commit.
        self._pending_task_names.discard(task_name)
        try:
            self._celery.send_task(task_name)
        except OperationalError:
            logger.warning("broker_unavailable", task=task_name)
        time.sleep(MIN_TRIGGER_INTERVAL_SECONDS)


def run_periodically(interval: timedelta) -> Callable[[TaskFunctionT], TaskFunctionT]:
    """Schedule the function as a task. Its session is committed when it returns."""

    def register_task(function: TaskFunctionT) -> TaskFunctionT:
        INTERVAL_BY_TASK[function] = interval
        return function

    return register_task


def trigger_task(function: TaskFunction) -> None:
    """Ask a worker to run a periodic task now. Without Redis it waits for its next interval."""
    sender: TaskSender = current_app.extensions["task_sender"]
    sender.enqueue_task(function.__name__)


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery("fanfold", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            # If a trigger fails, the next scheduled run does its work.
            "max_retries": 0,
            "socket_connect_timeout": 1,
            # Longer than the worker's blocking read, which takes 1 second.
            "socket_timeout": 2,
        },
        task_publish_retry=False,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    for function, interval in INTERVAL_BY_TASK.items():
        _schedule_task(celery, app, function, interval)
    return celery


def _schedule_task(celery: Celery, app: Flask, function: TaskFunction, interval: timedelta) -> None:
    @celery.task(name=function.__name__, shared=False)
    def run_task() -> None:
        with app.app_context(), create_session() as session:
            function(session)
            session.commit()

    celery.conf.beat_schedule[function.__name__] = {
        "task": function.__name__,
        "schedule": interval,
        # A run that no worker started within the interval is superseded by the next one.
        "options": {"expires": interval.total_seconds()},
    }
