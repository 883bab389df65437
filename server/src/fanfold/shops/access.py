from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from fanfold.auth.access import require_role
from fanfold.auth.models import Role
from fanfold.core.database import fetch_one
from fanfold.shops.models import Shop, ShopSlug

SHOP_BY_OWNER = select(Shop).where(Shop.owner_id == bindparam("owner_id"))


def require_own_shop(session: Session) -> Shop:
    """Return the current creator's shop, or raise NotFoundError before it is set up."""
    creator = require_role(session, Role.CREATOR)
    return fetch_one(session, SHOP_BY_OWNER, {"owner_id": creator.id})


def get_public_shop(session: Session, slug: str) -> Shop:
    """Return the shop that a link opens, or raise NotFoundError."""
    return fetch_one(
        session,
        select(Shop)
        .join(ShopSlug)
        .where(ShopSlug.slug == slug.lower(), ShopSlug.is_active, Shop.suspended_at.is_(None)),
    )
