"""The staff's decisions. Repeating one changes nothing and sends no second email."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from fanfold.auth.models import User
from fanfold.catalog.models import Product
from fanfold.catalog.status import take_down_product
from fanfold.core.clock import get_current_time
from fanfold.core.database import fetch_one, select_for_update
from fanfold.core.live_updates import STAFF_ROOM, get_shop_room, invalidate_resources
from fanfold.core.outbox import publish_event
from fanfold.media.service import set_images_hidden
from fanfold.messaging.models import ThreadRole
from fanfold.moderation.events import (
    ModerationEvent,
    ProductRestored,
    ProductTakenDown,
    ShopReinstated,
    ShopSuspended,
)
from fanfold.moderation.models import AbuseReport, AbuseReportStatus
from fanfold.shops.models import Shop


def dismiss_report(session: Session, staff_id: UUID, report_id: UUID) -> None:
    is_report = AbuseReport.id == report_id
    fetch_one(session, select(AbuseReport.id).where(is_report))
    _resolve_open_reports(session, staff_id, AbuseReportStatus.DISMISSED, is_report)


def apply_takedown(session: Session, staff_id: UUID, product_id: UUID, reason: str) -> None:
    product = _lock_product(session, product_id)
    if product.takedown_reason != reason:
        take_down_product(session, product, reason)
        set_images_hidden(session, product.image_ids, is_hidden=True)
        event = ProductTakenDown(shop_id=product.shop_id, title=product.title, reason=reason)
        _publish_decision(session, event)
    is_about_product = AbuseReport.target_id == product_id
    _resolve_open_reports(session, staff_id, AbuseReportStatus.ACTIONED, is_about_product)


def revert_takedown(session: Session, product_id: UUID) -> None:
    """Allow publishing again. The product stays archived until its creator publishes it."""
    product = _lock_product(session, product_id)
    if product.takedown_reason is not None:
        product.takedown_reason = None
        set_images_hidden(session, product.image_ids, is_hidden=False)
        _publish_decision(session, ProductRestored(shop_id=product.shop_id, title=product.title))


def apply_suspension(session: Session, staff_id: UUID, shop_id: UUID, reason: str) -> None:
    shop = _lock_shop(session, shop_id)
    if shop.suspension_reason != reason:
        shop.suspended_at = get_current_time()
        shop.suspension_reason = reason
        _publish_decision(session, ShopSuspended(shop_id=shop_id, reason=reason))
    is_about_shop = (AbuseReport.shop_id == shop_id) & (
        AbuseReport.author_role == ThreadRole.CREATOR
    )
    _resolve_open_reports(session, staff_id, AbuseReportStatus.ACTIONED, is_about_shop)


def revert_suspension(session: Session, shop_id: UUID) -> None:
    shop = _lock_shop(session, shop_id)
    if shop.suspended_at is not None:
        shop.suspended_at = None
        shop.suspension_reason = None
        _publish_decision(session, ShopReinstated(shop_id=shop_id))


def _lock_product(session: Session, product_id: UUID) -> Product:
    return fetch_one(session, select_for_update(Product).where(Product.id == product_id))


def _lock_shop(session: Session, shop_id: UUID) -> Shop:
    """Raise NotFoundError for the shop of a deleted account, which stays suspended."""
    return fetch_one(
        session,
        select_for_update(Shop).join(User).where(Shop.id == shop_id, User.deleted_at.is_(None)),
    )


def _publish_decision(session: Session, event: ModerationEvent) -> None:
    publish_event(session, event)
    invalidate_resources(session, [get_shop_room(event.shop_id)], ["products", "shop", "stats"])
    invalidate_resources(session, [STAFF_ROOM], ["abuseReports"])


def _resolve_open_reports(
    session: Session, staff_id: UUID, status: AbuseReportStatus, condition: ColumnElement[bool]
) -> None:
    session.execute(
        update(AbuseReport)
        .where(AbuseReport.status == AbuseReportStatus.OPEN, condition)
        .values(status=status, resolver_id=staff_id, resolved_at=get_current_time())
    )
    invalidate_resources(session, [STAFF_ROOM], ["abuseReports"])
