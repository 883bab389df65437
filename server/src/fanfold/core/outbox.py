"""Side effects, stored in the business transaction and run by a worker at least once.

A package publishes an event, and packages above it subscribe. A handler's uncommitted database
writes commit together with the deletion of its message, so they apply exactly once. Anything
else that it does must be safe to repeat.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar

import structlog
from pydantic import BaseModel
from sqlalchemy import BigInteger, Identity, Index, delete, select, text, update
from sqlalchemy.orm import Mapped, Session, mapped_column

from fanfold.core.background import run_periodically, trigger_task
from fanfold.core.clock import get_current_time
from fanfold.core.database import Base, CreatedAt, run_after_commit, select_for_update
from fanfold.core.encryption import Encrypted

# A message whose worker crashed is due again after this time.
LEASE_DURATION = timedelta(minutes=2)
INITIAL_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 30

logger = structlog.get_logger()


class Event(BaseModel):
    """Base class of the payloads that `publish_event` stores."""


EventT = TypeVar("EventT", bound=Event)
Handler = Callable[[Session, EventT], None]


class OutboxMessage(Base):
    """One event that one handler has yet to process."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "due_at", "id", postgresql_where=text("failed_at IS NULL")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    handler_name: Mapped[str]
    # Deferred, so that a decryption error fails this message and not the query that claims it.
    payload: Mapped[str] = mapped_column(Encrypted(str), deferred=True)
    due_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    failed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


@dataclass(frozen=True)
class Subscription:
    event_type: type[Event]
    handle_payload: Callable[[Session, str], None]


SUBSCRIPTION_BY_HANDLER_NAME: dict[str, Subscription] = {}


def subscribe_to(event_type: type[EventT]) -> Callable[[Handler[EventT]], Handler[EventT]]:
    """Register a handler. Messages store its function name, so renaming needs a migration."""

    def register_handler(handler: Handler[EventT]) -> Handler[EventT]:
        if handler.__name__ in SUBSCRIPTION_BY_HANDLER_NAME:
            raise ValueError(f"handler name {handler.__name__!r} is already registered")
        SUBSCRIPTION_BY_HANDLER_NAME[handler.__name__] = Subscription(
            event_type,
            lambda session, payload: handler(session, event_type.model_validate_json(payload)),
        )
        return handler

    return register_handler


def publish_event(session: Session, event: Event) -> None:
    """Add one message for each subscriber of the event to the current transaction."""
    session.add_all(
        OutboxMessage(handler_name=name, payload=event.model_dump_json(), due_at=get_current_time())
        for name, subscription in SUBSCRIPTION_BY_HANDLER_NAME.items()
        if subscription.event_type is type(event)
    )
    run_after_commit(session, _trigger_processing)


@run_periodically(timedelta(seconds=5))
def process_outbox(session: Session) -> None:
    while message := _claim_message(session):
        _process_message(session, message)


def _trigger_processing() -> None:
    trigger_task(process_outbox)


def _claim_message(session: Session) -> OutboxMessage | None:
    """Lease the oldest due message and commit, so that no lock is held while its handler runs."""
    now = get_current_time()
    message = session.scalar(
        select_for_update(OutboxMessage, skip_locked=True)
        .where(OutboxMessage.failed_at.is_(None), OutboxMessage.due_at <= now)
        .order_by(OutboxMessage.due_at, OutboxMessage.id)
        .limit(1)
    )
    if message is not None:
        message.attempt_count += 1
        message.due_at = now + LEASE_DURATION
    session.commit()
    # Each handler starts with an empty identity map, and so reads current rows.
    session.expunge_all()
    return message


def _process_message(session: Session, message: OutboxMessage) -> None:
    try:
        # A handler that kills its worker never reaches `_record_failure`.
        if message.attempt_count > MAX_ATTEMPT_COUNT:
            raise TimeoutError(f"the last lease of message {message.id} expired")
        payload = _read_payload(session, message)
        SUBSCRIPTION_BY_HANDLER_NAME[message.handler_name].handle_payload(session, payload)
        deleted_id = session.scalar(
            delete(OutboxMessage).where(OutboxMessage.id == message.id).returning(OutboxMessage.id)
        )
        if deleted_id is None:
            # The lease expired and another worker completed the message first.
            session.rollback()
        else:
            session.commit()
    except Exception as error:  # Task boundary: one failing handler must not block the others.
        session.rollback()
        logger.exception("handler_failed", handler=message.handler_name, message_id=message.id)
        _record_failure(session, message, error)


def _read_payload(session: Session, message: OutboxMessage) -> str:
    with session.begin():
        statement = select(OutboxMessage.payload).where(OutboxMessage.id == message.id)
        return session.scalars(statement).one()


def _record_failure(session: Session, message: OutboxMessage, error: Exception) -> None:
    now = get_current_time()
    # Expired leases can raise `attempt_count` until the delay overflows a timedelta.
    exponent = min(message.attempt_count, MAX_ATTEMPT_COUNT) - 1
    retry_delay = min(INITIAL_RETRY_DELAY * 2**exponent, MAX_RETRY_DELAY)
    session.execute(
        update(OutboxMessage)
        .where(OutboxMessage.id == message.id)
        .values(
            due_at=now + retry_delay,
            # The exception's text can contain personal data.
            last_error=type(error).__name__,
            failed_at=now if message.attempt_count >= MAX_ATTEMPT_COUNT else None,
        )
    )
    session.commit()
