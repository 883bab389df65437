"""Signed links that end an email subscription without sign-in. They do not expire."""

from enum import StrEnum, auto
from hashlib import sha256
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from pydantic import BaseModel
from sqlalchemy.orm import Session

from fanfold.core.errors import NotFoundError
from fanfold.followers.service import remove_follow, remove_shop_restock_alerts
from fanfold.settings import get_settings


class EmailTopic(StrEnum):
    RELEASES = auto()
    RESTOCKS = auto()


class EmailSubscription(BaseModel):
    user_id: UUID
    shop_id: UUID
    topic: EmailTopic


def build_unsubscribe_url(user_id: UUID, shop_id: UUID, topic: EmailTopic) -> str:
    subscription = EmailSubscription(user_id=user_id, shop_id=shop_id, topic=topic)
    token = _create_serializer().dumps(subscription.model_dump(mode="json"))
    return f"{get_settings().public_url}/unsubscribe/{token}"


def parse_unsubscribe_token(token: str) -> EmailSubscription:
    """Return the subscription, or raise NotFoundError if the signature does not match."""
    try:
        return EmailSubscription.model_validate(_create_serializer().loads(token))
    except BadData as error:
        raise NotFoundError from error


def cancel_subscription(session: Session, subscription: EmailSubscription) -> None:
    if subscription.topic is EmailTopic.RELEASES:
        remove_follow(session, subscription.user_id, subscription.shop_id)
    else:
        remove_shop_restock_alerts(session, subscription.user_id, subscription.shop_id)


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(
        get_settings().secret_key.get_secret_value(),
        salt="unsubscribe",
        signer_kwargs={"digest_method": sha256},
    )
