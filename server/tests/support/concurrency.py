import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import patch

from flask import current_app
from sqlalchemy import event, text

from fanfold.core.database import get_engine

WRITE_DELAY_SECONDS = 0.01
POLL_INTERVAL_SECONDS = 0.005
IS_BLOCKING_QUERY = text(
    "SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def run_concurrently(session, functions):
    """Call each function in its own thread and return the results in order.

    Bind arguments with `functools.partial`: a thread must not read the entities of `session`.
    """
    session.commit()
    app = current_app._get_current_object()
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            # Opening a connection is slow enough to serialize the threads.
            get_engine().connect().close()
            barrier.wait()
            return function()

    event.listen(get_engine(), "before_cursor_execute", _delay_write)
    try:
        with ThreadPoolExecutor(len(functions)) as executor:
            return list(executor.map(run_function, functions))
    finally:
        event.remove(get_engine(), "before_cursor_execute", _delay_write)
        # Parallel test processes share PostgreSQL's default limit of 100 connections.
        get_engine().dispose()


@contextmanager
def defer_commits(session):
    """Keep the writes and locks of the factories in the block in one open transaction."""
    with patch.object(session, "commit", session.flush):
        yield


def run_during_transaction(session, function):
    """Call `function` in a thread, commit `session` once it is blocked, and return its result."""
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        while not future.done() and not session.scalar(IS_BLOCKING_QUERY):
            time.sleep(POLL_INTERVAL_SECONDS)
        session.commit()
        return future.result()


def _delay_write(_connection, _cursor, statement, *_arguments):
    """Widen the gap between a read and its write, so that a missing lock fails reliably."""
    if not statement.startswith("SELECT"):
        time.sleep(WRITE_DELAY_SECONDS)
