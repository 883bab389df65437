"""The slug is the part of a shop's link that the creator chooses."""

import re
import unicodedata
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.core.errors import ConflictError, InvalidInputError
from fanfold.shops.models import Shop, ShopSlug

SLUG_PATTERN = re.compile(r"[a-z0-9-]{3,30}")
# A slug is never released, so one shop could otherwise reserve any number of them.
MAX_SLUGS_PER_SHOP = 20


class SlugTakenError(ConflictError):
    code = "slug_taken"
    message = "This link is taken."

    def __init__(self) -> None:
        super().__init__(field_errors={"slug": self.message})


def parse_slug(text: str) -> str:
    slug = unicodedata.normalize("NFKC", text).strip().lower()
    if not SLUG_PATTERN.fullmatch(slug):
        message = "Use 3 to 30 characters: letters a to z, digits and hyphens."
        raise InvalidInputError(field_errors={"slug": message})
    return slug


def reserve_slug(session: Session, shop_id: UUID, slug: str) -> None:
    """Make `slug` resolve to the shop, or raise SlugTakenError if another shop ever had it."""
    reserved_slug = session.scalar(
        insert(ShopSlug)
        .values(slug=slug, shop_id=shop_id)
        .on_conflict_do_update(
            index_elements=[ShopSlug.slug],
            set_={"is_active": True},
            where=ShopSlug.shop_id == shop_id,
        )
        .returning(ShopSlug.slug)
    )
    if reserved_slug is None:
        raise SlugTakenError
    slug_count = session.scalars(select(func.count()).where(ShopSlug.shop_id == shop_id)).one()
    if slug_count > MAX_SLUGS_PER_SHOP:
        message = f"Your shop has had {MAX_SLUGS_PER_SHOP} links already. Choose one of those."
        raise InvalidInputError(field_errors={"slug": message})


def deactivate_slug(session: Session, slug: str) -> None:
    session.execute(update(ShopSlug).where(ShopSlug.slug == slug).values(is_active=False))


def list_previous_slugs(session: Session, shop: Shop) -> list[str]:
    """Return the earlier slugs that still resolve to the shop."""
    return list(
        session.scalars(
            select(ShopSlug.slug)
            .where(ShopSlug.shop_id == shop.id, ShopSlug.is_active, ShopSlug.slug != shop.slug)
            .order_by(ShopSlug.slug)
        )
    )
