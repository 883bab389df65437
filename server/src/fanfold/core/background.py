"""The Celery application and the registry of periodic tasks."""

from collections.abc import Callable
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

logger = structlog.get_logger()


def run_periodically(interval: timedelta) -> Callable[[TaskFunctionT], TaskFunctionT]:
    """Schedule the function as a task. Its session is committed when it returns."""

    def register_task(function: TaskFunctionT) -> TaskFunctionT:
        INTERVAL_BY_TASK[function] = interval
        return function

    return register_task


def trigger_task(function: TaskFunction) -> None:
    """Ask a worker to run a periodic task now. Without Redis it waits for its next interval."""
    celery: Celery = current_app.extensions["celery"]
    try:
        celery.send_task(function.__name__)
    except OperationalError:
        logger.warning("broker_unavailable", task=function.__name__)


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery("fanfold", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            # A request must not wait for an unreachable broker.
            "max_retries": 0,
            "socket_connect_timeout": 1,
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
