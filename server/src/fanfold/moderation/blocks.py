"""Blocks are addressed by thread, so that no request or response holds a user id."""

from uuid import UUID

from sqlalchemy import Select, case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.auth.models import User
from fanfold.core.live_updates import get_shop_room, get_user_room, invalidate_resources
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.media.urls import ImageSize, build_optional_image_url
from fanfold.messaging.models import Block, Thread, ThreadParticipant, ThreadRole
from fanfold.moderation.schemas import BlockedThread
from fanfold.shops.models import Shop

IS_BLOCK_BY_FAN = Block.blocker_role == ThreadRole.FAN
NEWEST_BLOCK_FIRST = Keyset(Block.created_at, Block.id)


def add_block(session: Session, blocker: ThreadParticipant) -> None:
    thread = session.get_one(Thread, blocker.thread_id)
    session.execute(
        insert(Block)
        .values(
            shop_id=thread.shop_id,
            fan_id=thread.fan_id,
            blocker_role=blocker.role,
            blocker_id=blocker.user_id,
        )
        .on_conflict_do_nothing()
    )
    _invalidate_thread(session, thread)


def remove_block(session: Session, blocker: ThreadParticipant) -> None:
    thread = session.get_one(Thread, blocker.thread_id)
    session.execute(
        delete(Block).filter_by(
            shop_id=thread.shop_id, fan_id=thread.fan_id, blocker_role=blocker.role
        )
    )
    _invalidate_thread(session, thread)


def select_blocks(blocker_id: UUID) -> Select[*tuple[object, ...]]:
    # As a join, PostgreSQL may read all of the shop's threads for each block.
    thread_id = select(Thread.id).where(
        Thread.shop_id == Block.shop_id, Thread.fan_id == Block.fan_id
    )
    return (
        select(
            Block.id,
            Block.created_at,
            Block.blocker_role,
            thread_id.label("thread_id"),
            case((IS_BLOCK_BY_FAN, Shop.display_name), else_=User.display_name).label("name"),
            case((IS_BLOCK_BY_FAN, Shop.avatar_image_id)).label("avatar_image_id"),
        )
        .join_from(Block, Shop)
        .join(User, User.id == Block.fan_id)
        .where(Block.blocker_id == blocker_id)
    )


def fetch_block_page(session: Session, user_id: UUID, query: PageQuery) -> Page[BlockedThread]:
    rows, next_cursor = NEWEST_BLOCK_FIRST.fetch_rows(session, select_blocks(user_id), query)
    items = [
        BlockedThread(
            thread_id=row.thread_id,
            blocker_role=row.blocker_role,
            display_name=row.name,
            avatar_url=build_optional_image_url(row.avatar_image_id, ImageSize.THUMBNAIL),
            created_at=row.created_at,
        )
        for row in rows
    ]
    return Page[BlockedThread](items=items, next_cursor=next_cursor)


def _invalidate_thread(session: Session, thread: Thread) -> None:
    rooms = [get_user_room(thread.fan_id), get_shop_room(thread.shop_id)]
    invalidate_resources(session, rooms, ["threads"])
