from uuid import UUID

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.auth.access import require_user
from fanfold.core.api import api_route
from fanfold.core.pagination import Page, PageQuery
from fanfold.core.rate_limits import limit_per_user
from fanfold.messaging.message_queries import fetch_message, fetch_message_page
from fanfold.messaging.models import ThreadParticipant
from fanfold.messaging.schemas import (
    MarkThreadReadRequest,
    OpenThreadRequest,
    SendMessageRequest,
    ThreadDetail,
    ThreadListQuery,
    ThreadMessage,
    ThreadOrder,
    ThreadSummary,
    UnreadCounts,
)
from fanfold.messaging.sending import add_message
from fanfold.messaging.thread_queries import (
    fetch_thread_detail,
    fetch_thread_orders,
    fetch_thread_page,
)
from fanfold.messaging.threads import get_participant, join_thread
from fanfold.messaging.unread import count_unread_messages, mark_messages_read

blueprint = Blueprint("messaging", __name__)


@api_route(blueprint, "POST", "/threads")
@limit_per_user(lambda limits: limits.messages)
def open_thread(session: Session, json: OpenThreadRequest) -> ThreadDetail:
    """Return the thread for a shop, product or order. It is listed once it has a message."""
    return fetch_thread_detail(session, join_thread(session, require_user(session).id, json))


@api_route(blueprint, "GET", "/threads")
def list_threads(session: Session, query: ThreadListQuery) -> Page[ThreadSummary]:
    """List the user's threads in one role, the most recent first."""
    return fetch_thread_page(session, require_user(session).id, query)


@api_route(blueprint, "GET", "/threads/unread-counts")
def get_unread_counts(session: Session) -> UnreadCounts:
    """Return the totals for the tab badges."""
    return count_unread_messages(session, require_user(session).id)


@api_route(blueprint, "GET", "/threads/<uuid:thread_id>")
def get_thread(session: Session, thread_id: UUID) -> ThreadDetail:
    """Return the other side of a thread, and whether it accepts messages."""
    return fetch_thread_detail(session, _require_participant(session, thread_id))


@api_route(blueprint, "GET", "/threads/<uuid:thread_id>/messages")
def list_messages(session: Session, thread_id: UUID, query: PageQuery) -> Page[ThreadMessage]:
    """List a thread's messages, the newest first."""
    return fetch_message_page(session, _require_participant(session, thread_id), query)


@api_route(blueprint, "POST", "/threads/<uuid:thread_id>/messages")
@limit_per_user(lambda limits: limits.messages)
def send_message(session: Session, thread_id: UUID, json: SendMessageRequest) -> ThreadMessage:
    """Send a message. Repeating a `clientMessageId` returns the stored message."""
    sender = _require_participant(session, thread_id)
    return fetch_message(session, sender, add_message(session, sender, json))


@api_route(blueprint, "POST", "/threads/<uuid:thread_id>/read")
def mark_thread_read(session: Session, thread_id: UUID, json: MarkThreadReadRequest) -> None:
    """Mark the messages up to a sequence number as read."""
    mark_messages_read(session, _require_participant(session, thread_id), json.sequence_number)


@api_route(blueprint, "GET", "/threads/<uuid:thread_id>/orders")
def list_thread_orders(session: Session, thread_id: UUID, query: PageQuery) -> Page[ThreadOrder]:
    """List the fan's orders at the thread's shop, the newest first."""
    return fetch_thread_orders(session, _require_participant(session, thread_id), query)


def _require_participant(session: Session, thread_id: UUID) -> ThreadParticipant:
    return get_participant(session, thread_id, require_user(session).id)
