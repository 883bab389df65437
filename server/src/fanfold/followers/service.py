from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.catalog.models import Product, Variant
from fanfold.catalog.stock import AVAILABLE_STOCK, IS_FOR_SALE
from fanfold.core.counters import increment_counters
from fanfold.core.database import fetch_one
from fanfold.core.errors import ConflictError
from fanfold.core.live_updates import get_shop_room, invalidate_resources
from fanfold.core.pagination import MAX_PAGE_SIZE
from fanfold.followers.models import Follow, FollowerCounter, RestockAlert
from fanfold.followers.schemas import FollowerCounts, RestockAlertCount
from fanfold.shops.models import Shop


def add_follow(session: Session, user_id: UUID, shop: Shop) -> None:
    if shop.owner_id == user_id:
        raise ConflictError("You can't follow your own shop.")
    statement = insert(Follow).values(shop_id=shop.id, user_id=user_id).on_conflict_do_nothing()
    _adjust_follower_counts(session, session.scalars(statement.returning(Follow.shop_id)), delta=1)


def remove_follow(session: Session, user_id: UUID, shop_id: UUID) -> None:
    delete_follows(session, Follow.shop_id == shop_id, Follow.user_id == user_id)


def delete_follows(session: Session, *conditions: ColumnElement[bool]) -> None:
    shop_ids = session.scalars(delete(Follow).where(*conditions).returning(Follow.shop_id))
    _adjust_follower_counts(session, shop_ids, delta=-1)


def add_restock_alert(session: Session, user_id: UUID, variant_id: UUID) -> None:
    # No lock is needed: `announce_delayed_restocks` finds an alert that races with a restock.
    available_quantity = fetch_one(
        session,
        select(AVAILABLE_STOCK)
        .select_from(Variant)
        .join(Product)
        .join(Shop)
        .where(Variant.id == variant_id, IS_FOR_SALE, Shop.suspended_at.is_(None)),
    )
    if available_quantity > 0:
        raise ConflictError("Good news: this is in stock right now.")
    session.execute(
        insert(RestockAlert).values(variant_id=variant_id, user_id=user_id).on_conflict_do_nothing()
    )


def remove_restock_alert(session: Session, user_id: UUID, variant_id: UUID) -> None:
    session.execute(delete(RestockAlert).filter_by(variant_id=variant_id, user_id=user_id))


def remove_shop_restock_alerts(session: Session, user_id: UUID, shop_id: UUID) -> None:
    variant_ids = select(Variant.id).join(Product).where(Product.shop_id == shop_id)
    session.execute(
        delete(RestockAlert).where(
            RestockAlert.user_id == user_id, RestockAlert.variant_id.in_(variant_ids)
        )
    )


def count_followers(session: Session, shop_id: UUID) -> FollowerCounts:
    follower_count = session.scalar(
        select(FollowerCounter.follower_count).filter_by(shop_id=shop_id)
    )
    alert_rows = session.execute(
        select(
            Variant.product_id,
            Product.title,
            Variant.id.label("variant_id"),
            Variant.label.label("variant_label"),
            func.count().label("alert_count"),
        )
        .select_from(RestockAlert)
        .join(Variant)
        .join(Product)
        .where(Product.shop_id == shop_id, IS_FOR_SALE)
        .group_by(Product.id, Variant.id)
        .order_by(func.count().desc(), Product.title, Variant.position)
        .limit(MAX_PAGE_SIZE)
    )
    return FollowerCounts(
        follower_count=follower_count or 0,
        restock_alerts=[RestockAlertCount.model_validate(row) for row in alert_rows],
    )


def _adjust_follower_counts(session: Session, shop_ids: Iterable[UUID], delta: int) -> None:
    """Add `delta` to a shop's counter for each occurrence of its id in `shop_ids`."""
    row_count_by_shop_id = Counter(shop_ids)
    if not row_count_by_shop_id:
        return
    rows = [
        {"shop_id": shop_id, "follower_count": delta * row_count}
        for shop_id, row_count in row_count_by_shop_id.items()
    ]
    increment_counters(session, FollowerCounter, rows)
    rooms = [get_shop_room(shop_id) for shop_id in row_count_by_shop_id]
    invalidate_resources(session, rooms, ["stats"])
