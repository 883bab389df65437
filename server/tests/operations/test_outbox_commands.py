from datetime import UTC, datetime

from fanfold.core.clock import get_current_time
from fanfold.core.outbox import OutboxMessage
from tests.support.commands import run_command
from tests.support.database import save_entity


def create_message(session, **overrides):
    """By default, a message that has used all its attempts."""
    defaults = {
        "handler_name": "send_receipt",
        "payload": '{"email": "ada@example.com"}',
        "due_at": datetime(2100, 1, 1, tzinfo=UTC),
        "attempt_count": 30,
        "last_error": "ConnectionError",
        "failed_at": get_current_time(),
        "created_at": datetime(2027, 1, 4, 9, 30, tzinfo=UTC),
    }
    return save_entity(session, OutboxMessage(**defaults | overrides))


def test_list_shows_a_failed_job_without_its_payload(session):
    create_message(session, id=7)

    row = run_command(session, "outbox", "list").output.splitlines()[1]

    assert " ".join(row.split()) == "7 failed 30 2027-01-04 09:30 send_receipt ConnectionError"


def test_list_omits_jobs_without_an_error(session):
    create_message(session, last_error=None, failed_at=None)

    assert run_command(session, "outbox", "list").output == "No jobs with errors.\n"


def test_list_all_includes_jobs_without_an_error(session):
    create_message(session, last_error=None, failed_at=None)

    assert "pending" in run_command(session, "outbox", "list", "--all").output


def test_list_reports_the_total_count_beyond_the_limit(session):
    create_message(session)
    create_message(session)

    assert "Listed 1 of 2." in run_command(session, "outbox", "list", "--limit", 1).output


def test_retry_makes_the_job_due_with_a_new_attempt_count(session):
    message = create_message(session)

    run_command(session, "outbox", "retry", message.id)

    assert (message.failed_at, message.attempt_count) == (None, 0)
    assert message.due_at <= get_current_time()


def test_retry_leaves_other_jobs_unchanged(session):
    message, other_message = create_message(session), create_message(session)

    run_command(session, "outbox", "retry", message.id)

    assert other_message.attempt_count == 30


def test_retry_all_queues_only_jobs_with_an_error(session):
    create_message(session)
    create_message(session, failed_at=None)
    create_message(session, failed_at=None, last_error=None)

    assert run_command(session, "outbox", "retry", "--all").output == "Jobs queued: 2\n"


def test_retry_with_an_unknown_id_changes_nothing(session):
    message = create_message(session, id=7)

    result = run_command(session, "outbox", "retry", 7, 8)

    assert (result.exit_code, message.attempt_count) == (1, 30)


def test_retry_requires_ids_or_all(session):
    assert "pass either job IDs or --all" in run_command(session, "outbox", "retry").output
