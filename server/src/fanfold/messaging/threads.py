"""Opens threads and decides who may use them."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.auth.models import User
from fanfold.catalog.models import Product
from fanfold.catalog.visibility import IS_PUBLISHED
from fanfold.core.database import fetch_one, select_for_update
from fanfold.core.errors import ConflictError
from fanfold.messaging.models import Block, Thread, ThreadParticipant, ThreadRole
from fanfold.messaging.schemas import OpenThreadRequest, SendRestriction
from fanfold.orders.models import Order
from fanfold.orders.privacy import SALE_STATUSES
from fanfold.shops.access import get_public_shop
from fanfold.shops.models import Shop


class OwnShopThreadError(ConflictError):
    code = "own_shop"
    message = "This is your own shop, so there's nobody to message."


def join_thread(session: Session, user_id: UUID, origin: OpenThreadRequest) -> ThreadParticipant:
    """Return the user's side of the thread that `origin` leads to, creating it if needed."""
    shop, fan_id = _resolve_origin(session, user_id, origin)
    if shop.owner_id == fan_id:
        raise OwnShopThreadError
    return get_participant(session, _get_or_create_thread_id(session, shop, fan_id), user_id)


def get_participant(session: Session, thread_id: UUID, user_id: UUID) -> ThreadParticipant:
    """Return the user's side of the thread, or raise NotFoundError."""
    return fetch_one(
        session, select(ThreadParticipant).filter_by(thread_id=thread_id, user_id=user_id)
    )


def lock_thread(session: Session, thread_id: UUID) -> Thread:
    """Serialize changes to the thread's messages and unread counts."""
    return fetch_one(session, select_for_update(Thread).where(Thread.id == thread_id))


def find_send_restriction(
    session: Session, participant: ThreadParticipant
) -> SendRestriction | None:
    has_block = exists().where(Block.shop_id == Thread.shop_id, Block.fan_id == Thread.fan_id)
    has_deleted_user = exists().where(
        User.id.in_([Thread.fan_id, Shop.owner_id]), User.deleted_at.is_not(None)
    )
    has_own_block, is_unavailable = session.execute(
        select(
            has_block.where(Block.blocker_role == participant.role),
            has_block | has_deleted_user | Shop.suspended_at.is_not(None),
        )
        .join_from(Thread, Shop)
        .where(Thread.id == participant.thread_id)
    ).one()
    if has_own_block:
        return SendRestriction.BLOCKED_BY_YOU
    return SendRestriction.UNAVAILABLE if is_unavailable else None


def is_order_visible_to(user_id: UUID) -> ColumnElement[bool]:
    """Return a condition on Order joined to Shop. A creator sees no abandoned checkout."""
    is_own_sale = (Shop.owner_id == user_id) & Order.status.in_(SALE_STATUSES)
    return (Order.buyer_id == user_id) | is_own_sale


def _resolve_origin(
    session: Session, user_id: UUID, origin: OpenThreadRequest
) -> tuple[Shop, UUID]:
    """Return the thread's shop and the id of its fan."""
    if origin.shop_slug is not None:
        return get_public_shop(session, origin.shop_slug), user_id
    if origin.product_id is not None:
        slug = fetch_one(
            session,
            select(Shop.slug).join(Product).where(Product.id == origin.product_id, IS_PUBLISHED),
        )
        return get_public_shop(session, slug), user_id
    order = fetch_one(
        session,
        select(Order).join(Shop).where(Order.id == origin.order_id, is_order_visible_to(user_id)),
    )
    return session.get_one(Shop, order.shop_id), order.buyer_id


def _get_or_create_thread_id(session: Session, shop: Shop, fan_id: UUID) -> UUID:
    thread_id = session.scalar(
        insert(Thread)
        .values(shop_id=shop.id, fan_id=fan_id)
        .on_conflict_do_nothing()
        .returning(Thread.id)
    )
    if thread_id is None:
        return fetch_one(session, select(Thread.id).filter_by(shop_id=shop.id, fan_id=fan_id))
    for user_id, role in ((shop.owner_id, ThreadRole.CREATOR), (fan_id, ThreadRole.FAN)):
        session.add(ThreadParticipant(thread_id=thread_id, user_id=user_id, role=role))
    return thread_id
