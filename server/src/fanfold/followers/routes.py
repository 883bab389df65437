from uuid import UUID

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.auth.access import require_user
from fanfold.core.api import api_route
from fanfold.followers.schemas import FollowerCounts
from fanfold.followers.service import (
    add_follow,
    add_restock_alert,
    count_followers,
    remove_follow,
    remove_restock_alert,
)
from fanfold.shops.access import get_public_shop, require_own_shop

blueprint = Blueprint("followers", __name__)


@api_route(blueprint, "PUT", "/shops/<slug>/follow")
def follow_shop(session: Session, slug: str) -> None:
    """Follow a shop, which emails the user about each release."""
    add_follow(session, require_user(session).id, get_public_shop(session, slug))


@api_route(blueprint, "DELETE", "/shops/<slug>/follow")
def unfollow_shop(session: Session, slug: str) -> None:
    """Stop following a shop."""
    remove_follow(session, require_user(session).id, get_public_shop(session, slug).id)


@api_route(blueprint, "PUT", "/variants/<uuid:variant_id>/restock-alert")
def create_restock_alert(session: Session, variant_id: UUID) -> None:
    """Request one email when a sold-out variant is restocked."""
    add_restock_alert(session, require_user(session).id, variant_id)


@api_route(blueprint, "DELETE", "/variants/<uuid:variant_id>/restock-alert")
def delete_restock_alert(session: Session, variant_id: UUID) -> None:
    """Withdraw a restock alert."""
    remove_restock_alert(session, require_user(session).id, variant_id)


@api_route(blueprint, "GET", "/stats/followers")
def get_follower_counts(session: Session) -> FollowerCounts:
    """Return the numbers of followers and restock alerts of the creator's shop."""
    return count_followers(session, require_own_shop(session).id)
