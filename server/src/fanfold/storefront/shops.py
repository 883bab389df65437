"""Public shop queries. They select only public columns."""

from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, func, select
from sqlalchemy.orm import Session

from fanfold.catalog.models import Product
from fanfold.catalog.visibility import IS_PUBLISHED
from fanfold.core.errors import NotFoundError
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.followers.models import Follow
from fanfold.media.urls import ImageSize, build_optional_image_url
from fanfold.shops.models import Shop, ShopSlug
from fanfold.shops.urls import build_shop_url
from fanfold.storefront.schemas import PublicShop, ShopSummary

Ts = TypeVarTuple("Ts")

# These statements are built once and not for each request. `user_id` is None for a guest.
IS_LISTED_PRODUCT = (Product.shop_id == Shop.id) & IS_PUBLISHED
SHOP_SUMMARIES = select(
    Shop.id,
    Shop.slug,
    Shop.display_name,
    Shop.bio,
    Shop.avatar_image_id,
    Shop.banner_image_id,
    Shop.accent_color,
).where(Shop.suspended_at.is_(None))
SHOP_BY_SLUG = (
    SHOP_SUMMARIES.add_columns(
        Shop.owner_id.is_not_distinct_from(bindparam("user_id")).label("is_own_shop")
    )
    .join_from(Shop, ShopSlug)
    .where(ShopSlug.slug == func.lower(bindparam("slug")), ShopSlug.is_active)
)
SHOP_PROFILE = SHOP_BY_SLUG.add_columns(
    Shop.layout,
    Shop.social_links,
    select(func.count()).where(IS_LISTED_PRODUCT).label("product_count"),
    exists()
    .where(Follow.shop_id == Shop.id, Follow.user_id == bindparam("user_id"))
    .label("is_following"),
)
SHOPS_WITH_PRODUCTS = SHOP_SUMMARIES.add_columns(Shop.created_at).where(
    exists().where(IS_LISTED_PRODUCT)
)
NEWEST_SHOP_FIRST = Keyset(Shop.created_at, Shop.id)


def fetch_newest_shops(session: Session, query: PageQuery) -> Page[ShopSummary]:
    rows, next_cursor = NEWEST_SHOP_FIRST.fetch_rows(session, SHOPS_WITH_PRODUCTS, query)
    items = [build_shop_summary(row) for row in rows]
    return Page[ShopSummary](items=items, next_cursor=next_cursor)


def fetch_shop_profile(session: Session, slug: str, user_id: UUID | None = None) -> PublicShop:
    row = session.execute(SHOP_PROFILE, {"slug": slug, "user_id": user_id}).one_or_none()
    if row is None:
        raise NotFoundError("This shop isn't available.")
    return PublicShop(
        **dict(build_shop_summary(row)),
        url=build_shop_url(row.slug),
        layout=row.layout,
        social_links=row.social_links,
        product_count=row.product_count,
        is_following=row.is_following,
        is_own_shop=row.is_own_shop,
    )


def build_shop_summary(row: Row[*Ts]) -> ShopSummary:
    """Convert a row of a statement that extends SHOP_SUMMARIES."""
    return ShopSummary(
        id=row.id,
        slug=row.slug,
        display_name=row.display_name,
        bio=row.bio,
        avatar_url=build_optional_image_url(row.avatar_image_id, ImageSize.THUMBNAIL),
        banner_url=build_optional_image_url(row.banner_image_id, ImageSize.FULL),
        banner_thumbnail_url=build_optional_image_url(row.banner_image_id, ImageSize.THUMBNAIL),
        accent_color=row.accent_color,
    )
