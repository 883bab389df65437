"""Emails a user once about messages that stay unread."""

from datetime import timedelta

from sqlalchemy.orm import Session

from fanfold.auth.notifications import send_user_email
from fanfold.core.app_links import build_app_link
from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time
from fanfold.core.database import select_for_update
from fanfold.core.outbox import publish_event, subscribe_to
from fanfold.integrations.mail.email import Email, EmailButton
from fanfold.messaging.events import UnreadEmailDue
from fanfold.messaging.models import ThreadParticipant
from fanfold.messaging.schemas import ThreadDetail
from fanfold.messaging.thread_queries import fetch_thread_detail

BATCH_SIZE = 1000


@run_periodically(timedelta(seconds=30))
def queue_unread_emails(session: Session) -> None:
    recipients = session.scalars(
        select_for_update(ThreadParticipant, skip_locked=True)
        .where(ThreadParticipant.email_due_at <= get_current_time())
        .order_by(ThreadParticipant.email_due_at)
        .limit(BATCH_SIZE)
    )
    for recipient in recipients:
        recipient.email_due_at = None
        event = UnreadEmailDue(thread_id=recipient.thread_id, user_id=recipient.user_id)
        publish_event(session, event)


@subscribe_to(UnreadEmailDue)
def send_unread_email(session: Session, event: UnreadEmailDue) -> None:
    recipient = session.get(ThreadParticipant, (event.thread_id, event.user_id))
    if recipient is None or recipient.unread_count == 0:
        return
    thread = fetch_thread_detail(session, recipient)
    if thread.can_send:
        send_user_email(session, recipient.user_id, _build_unread_email(thread))


def _build_unread_email(thread: ThreadDetail) -> Email:
    # The text is left out, so that nobody can mail links from the platform's address.
    sender_name = thread.counterpart.display_name
    count_text = "a message" if thread.unread_count == 1 else f"{thread.unread_count} messages"
    title = f"{sender_name} sent you {count_text}"
    return Email(
        subject=title,
        heading=title,
        paragraphs=["Open the conversation in Fanfold to read and reply."],
        button=EmailButton("Open conversation", build_app_link(f"threads/{thread.id}")),
    )
