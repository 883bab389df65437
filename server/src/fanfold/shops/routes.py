from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.auth.access import require_role
from fanfold.auth.models import Role
from fanfold.core.api import api_route
from fanfold.shops.access import require_own_shop
from fanfold.shops.schemas import CreatorShop, SaveShopRequest
from fanfold.shops.service import build_creator_shop, save_shop
from fanfold.shops.slugs import parse_slug

blueprint = Blueprint("shops", __name__)


@api_route(blueprint, "GET", "/me/shop")
def get_own_shop(session: Session) -> CreatorShop:
    """Return the caller's shop, or 404 before it is set up."""
    return build_creator_shop(session, require_own_shop(session))


@api_route(blueprint, "PUT", "/shops/<slug>")
def save_own_shop(session: Session, slug: str, json: SaveShopRequest) -> CreatorShop:
    """Create or update the caller's shop. A slug other than its current one renames it."""
    creator = require_role(session, Role.CREATOR)
    return build_creator_shop(session, save_shop(session, creator.id, parse_slug(slug), json))
