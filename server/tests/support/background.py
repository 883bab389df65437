from sqlalchemy import select

from fanfold.core.database import create_session
from fanfold.core.outbox import OutboxMessage, process_outbox


def run_in_transaction(function, *arguments):
    with create_session() as session:
        function(session, *arguments)
        session.commit()


def run_task(session, function):
    """Run a periodic task as a worker does, after committing the test's `session`."""
    session.commit()
    run_in_transaction(function)


def run_outbox(session):
    """Run the handlers of all due messages, and fail the test if one raises."""
    run_task(session, process_outbox)
    failures = session.execute(
        select(OutboxMessage.handler_name, OutboxMessage.last_error).where(
            OutboxMessage.last_error.is_not(None)
        )
    ).all()
    assert not failures, f"outbox handlers failed: {failures}"
