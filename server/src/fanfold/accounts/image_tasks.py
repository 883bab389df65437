"""Erases unreferenced images, because a photo can identify its creator."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, delete, exists, or_, select
from sqlalchemy.orm import Session

from fanfold.accounts.handlers import ImageErased
from fanfold.catalog.models import Product
from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time
from fanfold.core.outbox import publish_event
from fanfold.media.models import Image
from fanfold.moderation.models import AbuseReport, AbuseReportStatus
from fanfold.orders.models import Order, OrderItem
from fanfold.shops.models import Shop

# The time that a creator has between uploading an image and saving the form that attaches it.
UPLOAD_RETENTION = timedelta(days=1)
# Covers delivery, returns and payment disputes.
ORDER_IMAGE_RETENTION = timedelta(days=180)
BATCH_SIZE = 1000


@run_periodically(timedelta(hours=1))
def erase_unused_images(session: Session) -> None:
    is_unused = _build_unused_condition(session)
    batch = select(Image.id).where(is_unused).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    while locked_ids := session.scalars(batch).all():
        # The second check sees an attachment that was committed during the first statement.
        deletion = delete(Image).where(Image.id.in_(locked_ids), is_unused).returning(Image.id)
        for image_id in session.scalars(deletion):
            publish_event(session, ImageErased(image_id=image_id))
        session.commit()


def _build_unused_condition(session: Session) -> ColumnElement[bool]:
    now = get_current_time()
    is_owners_shop = Shop.owner_id == Image.owner_id
    is_shop_image = exists().where(
        is_owners_shop, or_(Shop.avatar_image_id == Image.id, Shop.banner_image_id == Image.id)
    )
    is_product_image = exists().where(
        is_owners_shop, Product.shop_id == Shop.id, Image.id == any_(Product.image_ids)
    )
    is_recent_order_image = exists().where(
        OrderItem.image_id == Image.id,
        OrderItem.order_id == Order.id,
        Order.created_at > now - ORDER_IMAGE_RETENTION,
    )
    return and_(
        Image.created_at <= now - UPLOAD_RETENTION,
        Image.id.not_in(_load_reported_image_ids(session)),
        ~is_shop_image,
        ~is_product_image,
        ~is_recent_order_image,
    )


def _load_reported_image_ids(session: Session) -> set[UUID]:
    contents = session.scalars(
        select(AbuseReport.content).where(AbuseReport.status == AbuseReportStatus.OPEN)
    )
    return {image_id for content in contents for image_id in content.image_ids}
