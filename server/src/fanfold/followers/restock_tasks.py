"""Sends one email for each restock alert when its variant is buyable again."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.auth.notifications import send_user_email
from fanfold.catalog.events import VariantRestocked
from fanfold.catalog.models import Product, Variant
from fanfold.catalog.stock import AVAILABLE_STOCK
from fanfold.catalog.visibility import IS_PUBLIC, IS_RELEASED
from fanfold.core.background import run_periodically
from fanfold.core.database import select_for_update
from fanfold.core.outbox import Event, publish_event, subscribe_to
from fanfold.core.subqueries import build_id_lookup
from fanfold.core.variant_names import format_variant_name
from fanfold.followers.batches import EMAIL_BATCH_SIZE
from fanfold.followers.models import RestockAlert
from fanfold.followers.unsubscribe import EmailTopic, build_unsubscribe_url
from fanfold.integrations.mail.email import Email, EmailButton
from fanfold.shops.models import Shop
from fanfold.shops.urls import build_product_url

BUYABLE_VARIANT_IDS = (
    select(Variant.id)
    .join(Product)
    .join(Shop)
    .where(IS_PUBLIC, IS_RELEASED, ~Variant.is_archived, AVAILABLE_STOCK > 0)
)
IS_ALERT_DUE = RestockAlert.variant_id.in_(BUYABLE_VARIANT_IDS)


class RestockBatchDue(Event):
    variant_id: UUID


class RestockEmailDue(Event):
    variant_id: UUID
    user_id: UUID


@subscribe_to(VariantRestocked)
def announce_restock(session: Session, event: VariantRestocked) -> None:
    publish_event(session, RestockBatchDue(variant_id=event.variant_id))


@run_periodically(timedelta(minutes=1))
def announce_delayed_restocks(session: Session) -> None:
    """Cover variants that were restocked while unpublished, unreleased or suspended."""
    is_awaited = build_id_lookup(Variant.id, select(RestockAlert.variant_id).distinct())
    variant_ids = session.scalars(BUYABLE_VARIANT_IDS.where(is_awaited))
    for variant_id in variant_ids:
        publish_event(session, RestockBatchDue(variant_id=variant_id))


@subscribe_to(RestockBatchDue)
def queue_restock_emails(session: Session, event: RestockBatchDue) -> None:
    """Process the oldest alerts first. If the variant sells out again, the others remain."""
    alerts = session.scalars(
        select_for_update(RestockAlert, skip_locked=True)
        .where(RestockAlert.variant_id == event.variant_id, IS_ALERT_DUE)
        .order_by(RestockAlert.created_at)
        .limit(EMAIL_BATCH_SIZE)
    ).all()
    for alert in alerts:
        publish_event(session, RestockEmailDue(variant_id=alert.variant_id, user_id=alert.user_id))
        session.delete(alert)
    if len(alerts) == EMAIL_BATCH_SIZE:
        publish_event(session, event)


@subscribe_to(RestockEmailDue)
def send_restock_email(session: Session, event: RestockEmailDue) -> None:
    row = session.execute(
        select(Variant.label, Product, Shop)
        .join_from(Variant, Product)
        .join(Shop)
        .where(Variant.id == event.variant_id, IS_PUBLIC)
    ).one_or_none()
    if row is not None:
        send_user_email(session, event.user_id, _build_email(event.user_id, *row))


def _build_email(user_id: UUID, variant_label: str, product: Product, shop: Shop) -> Email:
    name = format_variant_name(product.title, variant_label)
    return Email(
        subject=f"Back in stock: {name}",
        heading=f"{name} is back in stock",
        paragraphs=[
            f"You asked us to tell you when {shop.display_name} has this again.",
            "It isn't reserved for you, and we send this alert only once.",
        ],
        button=EmailButton("Take a look", build_product_url(shop.slug, product.id)),
        unsubscribe_url=build_unsubscribe_url(user_id, shop.id, EmailTopic.RESTOCKS),
    )
