"""Emails each follower once when a product becomes buyable."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.auth.notifications import send_user_email
from fanfold.catalog.events import ProductPublished
from fanfold.catalog.models import Product
from fanfold.catalog.visibility import HAS_STOCK, IS_PUBLIC, IS_RELEASED
from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time
from fanfold.core.database import select_for_update
from fanfold.core.outbox import Event, publish_event, subscribe_to
from fanfold.followers.batches import EMAIL_BATCH_SIZE
from fanfold.followers.models import Follow, ReleaseAnnouncement
from fanfold.followers.unsubscribe import EmailTopic, build_unsubscribe_url
from fanfold.integrations.mail.email import Email, EmailButton
from fanfold.shops.models import Shop
from fanfold.shops.urls import build_product_url


class ReleaseBatchDue(Event):
    product_id: UUID
    after_user_id: UUID = UUID(int=0)


class ReleaseEmailDue(Event):
    product_id: UUID
    user_id: UUID


@subscribe_to(ProductPublished)
def schedule_release_announcement(session: Session, event: ProductPublished) -> None:
    session.execute(
        insert(ReleaseAnnouncement)
        .from_select(["product_id"], select(Product.id).where(Product.id == event.product_id))
        .on_conflict_do_nothing()
    )


@run_periodically(timedelta(seconds=5))
def announce_due_releases(session: Session) -> None:
    # HAS_STOCK delays a Premium product until the warehouse has received it.
    announcements = session.scalars(
        select_for_update(ReleaseAnnouncement, skip_locked=True)
        .join(Product)
        .join(Shop)
        .where(ReleaseAnnouncement.announced_at.is_(None), IS_PUBLIC, IS_RELEASED, HAS_STOCK)
    )
    for announcement in announcements:
        announcement.announced_at = get_current_time()
        publish_event(session, ReleaseBatchDue(product_id=announcement.product_id))


@subscribe_to(ReleaseBatchDue)
def queue_release_emails(session: Session, event: ReleaseBatchDue) -> None:
    product_id = event.product_id
    user_ids = session.scalars(
        select(Follow.user_id)
        .join(Product, Product.shop_id == Follow.shop_id)
        .where(Product.id == product_id, Follow.user_id > event.after_user_id)
        .order_by(Follow.user_id)
        .limit(EMAIL_BATCH_SIZE)
    ).all()
    for user_id in user_ids:
        publish_event(session, ReleaseEmailDue(product_id=product_id, user_id=user_id))
    if len(user_ids) == EMAIL_BATCH_SIZE:
        publish_event(session, ReleaseBatchDue(product_id=product_id, after_user_id=user_ids[-1]))


@subscribe_to(ReleaseEmailDue)
def send_release_email(session: Session, event: ReleaseEmailDue) -> None:
    row = session.execute(
        select(Product, Shop)
        .join(Shop)
        .join(Follow)
        .where(Product.id == event.product_id, Follow.user_id == event.user_id, IS_PUBLIC)
    ).one_or_none()
    if row is not None:
        send_user_email(session, event.user_id, _build_email(event.user_id, *row))


def _build_email(user_id: UUID, product: Product, shop: Shop) -> Email:
    limits = {"Numbered edition of": product.edition_size, "Limit per fan": product.purchase_limit}
    return Email(
        subject=f"New from {shop.display_name}: {product.title}",
        heading=f"{product.title} is out now",
        paragraphs=[f"{shop.display_name}, a shop you follow, has a new release."],
        rows=[(label, str(limit)) for label, limit in limits.items() if limit is not None],
        button=EmailButton("Take a look", build_product_url(shop.slug, product.id)),
        unsubscribe_url=build_unsubscribe_url(user_id, shop.id, EmailTopic.RELEASES),
    )
