"""Reads threads as one participant sees them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from fanfold.auth.models import User
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.media.urls import ImageSize, build_image_url, build_optional_image_url
from fanfold.messaging.models import Message, Thread, ThreadParticipant, ThreadRole
from fanfold.messaging.schemas import (
    ThreadDetail,
    ThreadFan,
    ThreadListQuery,
    ThreadOrder,
    ThreadShop,
    ThreadSummary,
)
from fanfold.messaging.threads import find_send_restriction, is_order_visible_to
from fanfold.messaging.unread import HAS_UNREAD_MESSAGES
from fanfold.orders.models import Order
from fanfold.shops.models import Shop

THREAD_KEYSET = Keyset(ThreadParticipant.last_message_at, ThreadParticipant.thread_id)
ORDER_KEYSET = Keyset(Order.number)


def fetch_thread_page(
    session: Session, user_id: UUID, query: ThreadListQuery
) -> Page[ThreadSummary]:
    statement = (
        select(
            ThreadParticipant.thread_id,
            ThreadParticipant.last_message_at,
            ThreadParticipant.unread_count,
            Message.text,
            Message.sender_id,
        )
        .join_from(ThreadParticipant, Thread)
        .join(Message)
        .where(
            ThreadParticipant.user_id == user_id,
            ThreadParticipant.role == query.role,
            ThreadParticipant.last_message_at.is_not(None),
            Message.sequence_number == Thread.last_sequence_number,
        )
    )
    if query.unread_only:
        statement = statement.where(HAS_UNREAD_MESSAGES)
    rows, next_cursor = THREAD_KEYSET.fetch_rows(session, statement, query)
    counterparts = _fetch_counterparts(session, query.role, [row.thread_id for row in rows])
    items = [
        ThreadSummary(
            id=row.thread_id,
            counterpart=counterparts[row.thread_id],
            last_message_text=row.text,
            last_message_at=row.last_message_at,
            is_last_message_own=row.sender_id == user_id,
            unread_count=row.unread_count,
        )
        for row in rows
    ]
    return Page[ThreadSummary](items=items, next_cursor=next_cursor)


def fetch_thread_detail(session: Session, participant: ThreadParticipant) -> ThreadDetail:
    thread_id = participant.thread_id
    send_restriction = find_send_restriction(session, participant)
    return ThreadDetail(
        id=thread_id,
        role=participant.role,
        counterpart=_fetch_counterparts(session, participant.role, [thread_id])[thread_id],
        unread_count=participant.unread_count,
        can_send=send_restriction is None,
        send_restriction=send_restriction,
    )


def fetch_thread_orders(
    session: Session, participant: ThreadParticipant, query: PageQuery
) -> Page[ThreadOrder]:
    statement = (
        select(Order)
        .join(Shop)
        .join(Thread, (Thread.shop_id == Order.shop_id) & (Thread.fan_id == Order.buyer_id))
        .where(Thread.id == participant.thread_id, is_order_visible_to(participant.user_id))
        .options(selectinload(Order.items))
    )
    orders, next_cursor = ORDER_KEYSET.fetch_entities(session, statement, query)
    items = [_build_thread_order(order) for order in orders]
    return Page[ThreadOrder](items=items, next_cursor=next_cursor)


def _fetch_counterparts(
    session: Session, own_role: ThreadRole, thread_ids: list[UUID]
) -> dict[UUID, ThreadShop] | dict[UUID, ThreadFan]:
    """Return the other side of each thread, keyed by thread id."""
    if own_role is ThreadRole.FAN:
        return _fetch_shops(session, thread_ids)
    return _fetch_fans(session, thread_ids)


def _fetch_shops(session: Session, thread_ids: list[UUID]) -> dict[UUID, ThreadShop]:
    rows = session.execute(
        select(Thread.id, Shop.display_name, Shop.slug, Shop.avatar_image_id, Shop.accent_color)
        .join_from(Thread, Shop)
        .where(Thread.id.in_(thread_ids))
    )
    return {
        row.id: ThreadShop(
            display_name=row.display_name,
            slug=row.slug,
            avatar_url=build_optional_image_url(row.avatar_image_id, ImageSize.THUMBNAIL),
            accent_color=row.accent_color,
        )
        for row in rows
    }


def _fetch_fans(session: Session, thread_ids: list[UUID]) -> dict[UUID, ThreadFan]:
    rows = session.execute(
        select(Thread.id, User.display_name)
        .join_from(Thread, User)
        .where(Thread.id.in_(thread_ids))
    )
    return {row.id: ThreadFan(display_name=row.display_name) for row in rows}


def _build_thread_order(order: Order) -> ThreadOrder:
    return ThreadOrder(
        id=order.id,
        number=order.number,
        status=order.status,
        title=order.items[0].title,
        thumbnail_url=build_image_url(order.items[0].image_id, ImageSize.THUMBNAIL),
        total_minor=order.total_minor,
        currency=order.currency,
        created_at=order.created_at,
    )
