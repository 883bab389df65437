from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from fanfold.catalog.models import Product
from fanfold.core.clock import get_current_time
from fanfold.core.database import fetch_one
from fanfold.core.errors import ForbiddenError
from fanfold.core.live_updates import get_user_room, invalidate_resources
from fanfold.core.outbox import publish_event
from fanfold.messaging.events import FanMessageSent
from fanfold.messaging.models import Message, Thread, ThreadParticipant, ThreadRole
from fanfold.messaging.schemas import SendMessageRequest, SendRestriction
from fanfold.messaging.threads import find_send_restriction, lock_thread
from fanfold.messaging.unread import add_unread_message
from fanfold.orders.models import Order

REFUSAL_MESSAGE_BY_RESTRICTION = {
    SendRestriction.BLOCKED_BY_YOU: "You blocked this conversation. Unblock it to send a message.",
    SendRestriction.UNAVAILABLE: "You can't send messages in this conversation.",
}


class SendRestrictedError(ForbiddenError):
    code = "send_restricted"


def add_message(session: Session, sender: ThreadParticipant, request: SendMessageRequest) -> UUID:
    """Store a message and return its id. A repeated `client_message_id` returns the first id."""
    thread = lock_thread(session, sender.thread_id)
    existing_id = session.scalar(
        select(Message.id).filter_by(
            sender_id=sender.user_id,
            thread_id=thread.id,
            client_message_id=request.client_message_id,
        )
    )
    if existing_id is not None:
        return existing_id

    if restriction := find_send_restriction(session, sender):
        raise SendRestrictedError(REFUSAL_MESSAGE_BY_RESTRICTION[restriction])
    _check_references(session, thread, request)

    message = _append_message(session, thread, sender.user_id, request)
    _update_thread_lists(session, message)
    add_unread_message(session, message)
    if sender.role is ThreadRole.FAN:
        publish_event(session, FanMessageSent(shop_id=thread.shop_id, sent_at=message.sent_at))
    return message.id


def _check_references(session: Session, thread: Thread, request: SendMessageRequest) -> None:
    """Raise NotFoundError for a product or an order that does not belong to `thread`."""
    if request.product_id is not None:
        shop_products = select(Product.id).filter_by(shop_id=thread.shop_id)
        fetch_one(session, shop_products.filter_by(id=request.product_id))
    if request.order_id is not None:
        fan_orders = select(Order.id).filter_by(shop_id=thread.shop_id, buyer_id=thread.fan_id)
        fetch_one(session, fan_orders.filter_by(id=request.order_id))


def _append_message(
    session: Session, thread: Thread, sender_id: UUID, request: SendMessageRequest
) -> Message:
    thread.last_sequence_number += 1
    message = Message(
        thread_id=thread.id,
        sequence_number=thread.last_sequence_number,
        sender_id=sender_id,
        client_message_id=request.client_message_id,
        text=request.text,
        product_id=request.product_id,
        order_id=request.order_id,
        sent_at=get_current_time(),
    )
    session.add(message)
    session.flush()
    return message


def _update_thread_lists(session: Session, message: Message) -> None:
    user_ids = session.scalars(
        update(ThreadParticipant)
        .where(ThreadParticipant.thread_id == message.thread_id)
        .values(last_message_at=message.sent_at)
        .returning(ThreadParticipant.user_id)
    )
    invalidate_resources(session, [get_user_room(user_id) for user_id in user_ids], ["threads"])
