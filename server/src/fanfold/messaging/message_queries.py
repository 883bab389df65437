"""Reads messages as one participant sees them. No result holds a user id."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from fanfold.catalog.models import Product
from fanfold.catalog.visibility import IS_PUBLISHED
from fanfold.core.database import fetch_one
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.messaging.models import Message, ThreadParticipant
from fanfold.messaging.schemas import MessageOrder, MessageProduct, ThreadMessage
from fanfold.orders.models import Order

MESSAGE_KEYSET = Keyset(Message.sequence_number)


def fetch_message_page(
    session: Session, reader: ThreadParticipant, query: PageQuery
) -> Page[ThreadMessage]:
    statement = _select_messages(reader.thread_id)
    messages, next_cursor = MESSAGE_KEYSET.fetch_entities(session, statement, query)
    items = [_build_message(message, reader.user_id) for message in messages]
    return Page[ThreadMessage](items=items, next_cursor=next_cursor)


def fetch_message(session: Session, reader: ThreadParticipant, message_id: UUID) -> ThreadMessage:
    message = fetch_one(session, _select_messages(reader.thread_id).where(Message.id == message_id))
    return _build_message(message, reader.user_id)


def _select_messages(thread_id: UUID) -> Select[Message]:
    published_product = Message.product.and_(IS_PUBLISHED)
    return (
        select(Message)
        .where(Message.thread_id == thread_id)
        .options(
            joinedload(published_product).load_only(Product.title, Product.image_ids),
            joinedload(Message.order).load_only(Order.number),
        )
    )


def _build_message(message: Message, reader_id: UUID) -> ThreadMessage:
    is_own = message.sender_id == reader_id
    return ThreadMessage(
        id=message.id,
        sequence_number=message.sequence_number,
        client_message_id=message.client_message_id if is_own else None,
        is_own=is_own,
        text=message.text,
        product=_build_product(message.product) if message.product else None,
        order=MessageOrder.model_validate(message.order) if message.order else None,
        sent_at=message.sent_at,
    )


def _build_product(product: Product) -> MessageProduct:
    thumbnail_url = build_image_url(product.image_ids[0], ImageSize.THUMBNAIL)
    return MessageProduct(id=product.id, title=product.title, thumbnail_url=thumbnail_url)
