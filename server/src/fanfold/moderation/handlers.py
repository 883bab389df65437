"""Emails the creator about each decision. No email names the reporter."""

from sqlalchemy.orm import Session

from fanfold.core.app_links import build_app_link
from fanfold.core.outbox import subscribe_to
from fanfold.integrations.mail.email import Email, EmailButton
from fanfold.moderation.events import (
    ProductRestored,
    ProductTakenDown,
    ShopReinstated,
    ShopSuspended,
)
from fanfold.settings import get_settings
from fanfold.shops.notifications import send_creator_email


@subscribe_to(ProductTakenDown)
def send_takedown_email(session: Session, event: ProductTakenDown) -> None:
    email = _build_restriction_email(
        f"We took down {event.title}",
        "Fans can no longer see or buy this product. Existing orders aren't affected.",
        event.reason,
    )
    send_creator_email(session, event.shop_id, email)


@subscribe_to(ShopSuspended)
def send_suspension_email(session: Session, event: ShopSuspended) -> None:
    email = _build_restriction_email(
        "We suspended your shop",
        "Fans can no longer see it, buy from it or message it, and payouts are paused. "
        "Please ship or cancel your open orders.",
        event.reason,
    )
    send_creator_email(session, event.shop_id, email)


@subscribe_to(ProductRestored)
def send_product_restored_email(session: Session, event: ProductRestored) -> None:
    email = _build_reinstatement_email(
        f"You can sell {event.title} again",
        "We've reversed our decision. Publish it from your archived products when you're ready.",
    )
    send_creator_email(session, event.shop_id, email)


@subscribe_to(ShopReinstated)
def send_shop_reinstated_email(session: Session, event: ShopReinstated) -> None:
    email = _build_reinstatement_email(
        "Your shop is open again", "We've lifted the suspension, and your links work again."
    )
    send_creator_email(session, event.shop_id, email)


def _build_restriction_email(subject: str, effect: str, reason: str) -> Email:
    return Email(
        subject=subject,
        heading=subject,
        paragraphs=[f"Why: {reason}", effect, "If you think this is a mistake, please tell us."],
        button=EmailButton("Contact support", get_settings().links.support_url),
    )


def _build_reinstatement_email(subject: str, effect: str) -> Email:
    button = EmailButton("See your products", build_app_link("products"))
    return Email(subject=subject, heading=subject, paragraphs=[effect], button=button)
