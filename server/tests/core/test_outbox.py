from contextlib import suppress
from datetime import timedelta

import pytest
from sqlalchemy import select, text, update
from structlog.testing import capture_logs

from fanfold.auth.models import User
from fanfold.core import outbox
from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.core.outbox import Event, OutboxMessage, process_outbox, publish_event, subscribe_to
from tests.factories.users import create_user
from tests.support.concurrency import run_concurrently


class SampleEvent(Event):
    index: int = 0


class WorkerKilled(BaseException):
    """Bypasses the outbox's error handling, as a terminated process does."""


@pytest.fixture(autouse=True)
def isolated_outbox(monkeypatch, time_machine):
    monkeypatch.setattr(outbox, "SUBSCRIPTION_BY_HANDLER_NAME", {})
    time_machine.move_to(get_current_time(), tick=False)
    # Rendering the tracebacks of expected failures takes a second each.
    with capture_logs():
        yield


def subscribe_handler(error=None):
    """Register a handler that raises `error`, and return the list of indexes that it receives."""
    received_indexes = []

    @subscribe_to(SampleEvent)
    def record_event(_session, event):
        received_indexes.append(event.index)
        if error:
            raise error

    return received_indexes


def publish_events(session, count=1):
    for index in range(count):
        publish_event(session, SampleEvent(index=index))
    session.commit()


def run_worker():
    with create_session() as session:
        process_outbox(session)


def append_to_display_names(session):
    session.execute(update(User).values(display_name=User.display_name + "!"))


def test_committed_event_is_handled_once(session):
    received_indexes = subscribe_handler()
    publish_events(session)

    run_worker()
    run_worker()

    assert received_indexes == [0]


def test_rolled_back_event_is_not_handled(session):
    received_indexes = subscribe_handler()
    publish_event(session, SampleEvent())
    session.flush()
    session.rollback()

    run_worker()

    assert received_indexes == []


def test_concurrent_workers_handle_each_event_once(session):
    received_indexes = subscribe_handler()
    publish_events(session, count=4)

    run_concurrently(session, [run_worker] * 4)

    assert sorted(received_indexes) == [0, 1, 2, 3]


def test_failure_does_not_block_later_messages(session):
    received_indexes = subscribe_handler(ConnectionError())
    publish_events(session, count=2)

    run_worker()

    assert received_indexes == [0, 1]


def test_undecryptable_message_does_not_block_later_messages(session):
    received_indexes = subscribe_handler()
    publish_events(session)
    session.execute(text("UPDATE outbox_messages SET payload = 'encrypted with a removed key'"))
    publish_event(session, SampleEvent(index=7))
    session.commit()

    run_worker()

    assert received_indexes == [7]


def test_failure_stores_the_error_type_without_its_text(session):
    subscribe_handler(ConnectionError("ada@example.com"))
    publish_events(session)

    run_worker()

    assert session.scalar(select(OutboxMessage.last_error)) == "ConnectionError"


@pytest.mark.parametrize(
    ("previous_attempt_count", "expected_seconds"), [(0, 5), (1, 10), (20, 3600), (100, 3600)]
)
def test_retry_delay_doubles_up_to_an_hour(session, previous_attempt_count, expected_seconds):
    subscribe_handler(ConnectionError())
    publish_events(session)
    session.execute(update(OutboxMessage).values(attempt_count=previous_attempt_count))
    session.commit()

    run_worker()

    due_at = session.scalar(select(OutboxMessage.due_at))
    assert due_at - get_current_time() == timedelta(seconds=expected_seconds)


@pytest.mark.parametrize("error_type", [ConnectionError, WorkerKilled])
def test_retries_stop_after_30_attempts(session, time_machine, error_type):
    received_indexes = subscribe_handler(error_type())
    publish_events(session)

    for _ in range(32):
        with suppress(WorkerKilled):
            run_worker()
        time_machine.shift(timedelta(hours=1))

    assert len(received_indexes) == 30


@pytest.mark.parametrize(("elapsed_seconds", "expected_attempt_count"), [(119, 1), (120, 2)])
def test_message_of_a_killed_worker_is_retried_when_its_lease_expires(
    session, time_machine, elapsed_seconds, expected_attempt_count
):
    received_indexes = subscribe_handler(WorkerKilled())
    publish_events(session)
    with suppress(WorkerKilled):
        run_worker()

    time_machine.shift(timedelta(seconds=elapsed_seconds))
    with suppress(WorkerKilled):
        run_worker()

    assert len(received_indexes) == expected_attempt_count


def test_writes_of_a_failed_handler_are_rolled_back(session):
    user = create_user(session, display_name="Ada")

    @subscribe_to(SampleEvent)
    def raise_error_after_write(handler_session, _event):
        append_to_display_names(handler_session)
        raise ConnectionError

    publish_events(session)
    run_worker()

    assert user.display_name == "Ada"


def test_writes_apply_once_when_a_handler_exceeds_its_lease(session, time_machine):
    user = create_user(session, display_name="Ada")
    start_time = get_current_time()

    @subscribe_to(SampleEvent)
    def write_after_second_worker(handler_session, _event):
        if get_current_time() == start_time:
            time_machine.shift(outbox.LEASE_DURATION)
            run_worker()
        append_to_display_names(handler_session)

    publish_events(session)
    run_worker()

    assert user.display_name == "Ada!"
