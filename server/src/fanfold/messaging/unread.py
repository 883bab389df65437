"""Unread counts, and the time at which unread messages cause an email."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, bindparam, case, func, literal_column, select, update
from sqlalchemy.orm import Session

from fanfold.core.live_updates import get_user_room, invalidate_resources
from fanfold.messaging.models import Message, ThreadParticipant, ThreadRole
from fanfold.messaging.schemas import UnreadCounts
from fanfold.messaging.threads import lock_thread

UNREAD_EMAIL_DELAY = timedelta(minutes=15)

# With a bound parameter, a prepared statement's generic plan could not use the partial index.
HAS_UNREAD_MESSAGES = ThreadParticipant.unread_count > literal_column("0")


def select_unread_count(role: ThreadRole) -> Select[int]:
    """Return a statement that has the parameter `user_id`."""
    return select(func.coalesce(func.sum(ThreadParticipant.unread_count), 0)).where(
        ThreadParticipant.user_id == bindparam("user_id"),
        ThreadParticipant.role == role,
        HAS_UNREAD_MESSAGES,
    )


def count_unread_messages(session: Session, user_id: UUID) -> UnreadCounts:
    columns = [select_unread_count(role).label(role) for role in ThreadRole]
    return UnreadCounts.model_validate(
        session.execute(select(*columns), {"user_id": user_id}).one()
    )


def add_unread_message(session: Session, message: Message) -> None:
    """Count `message` for its recipient. Only the first unread message schedules an email."""
    session.execute(
        update(ThreadParticipant)
        .where(
            ThreadParticipant.thread_id == message.thread_id,
            ThreadParticipant.user_id != message.sender_id,
        )
        .values(
            unread_count=ThreadParticipant.unread_count + 1,
            email_due_at=case(
                (HAS_UNREAD_MESSAGES, ThreadParticipant.email_due_at),
                else_=message.sent_at + UNREAD_EMAIL_DELAY,
            ),
        )
    )


def mark_messages_read(session: Session, reader: ThreadParticipant, sequence_number: int) -> None:
    """Mark the messages up to and including `sequence_number` as read."""
    lock_thread(session, reader.thread_id)
    session.refresh(reader)
    later_count, first_sent_at = session.execute(
        select(func.count(), func.min(Message.sent_at)).where(
            Message.thread_id == reader.thread_id,
            Message.sequence_number > sequence_number,
            Message.sender_id != reader.user_id,
        )
    ).one()
    if later_count >= reader.unread_count:
        return
    reader.unread_count = later_count
    reader.email_due_at = first_sent_at + UNREAD_EMAIL_DELAY if later_count else None
    invalidate_resources(session, [get_user_room(reader.user_id)], ["stats", "threads"])
