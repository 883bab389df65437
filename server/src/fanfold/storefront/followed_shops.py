"""The personal sections of Discover."""

from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Bundle, Session

from fanfold.catalog.models import COVER_IMAGE_ID, Product
from fanfold.catalog.visibility import IS_PUBLIC, IS_RELEASED
from fanfold.core.clock import get_current_time
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.followers.models import Follow
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.shops.models import Shop
from fanfold.storefront.schemas import ShopSummary, UpcomingRelease, UpcomingReleasePage
from fanfold.storefront.shops import SHOP_SUMMARIES, build_shop_summary

NESTED_SHOP: Bundle[Row[*tuple[object, ...]]] = Bundle("shop", *SHOP_SUMMARIES.selected_columns)
NEWEST_FOLLOW_FIRST = Keyset(Follow.created_at, Follow.shop_id)
EARLIEST_RELEASE_FIRST = Keyset(Product.release_at, Product.id, is_descending=False)


def fetch_followed_shops(session: Session, user_id: UUID, query: PageQuery) -> Page[ShopSummary]:
    statement = (
        SHOP_SUMMARIES.add_columns(Follow.created_at, Follow.shop_id)
        .join_from(Shop, Follow)
        .where(Follow.user_id == user_id)
    )
    rows, next_cursor = NEWEST_FOLLOW_FIRST.fetch_rows(session, statement, query)
    items = [build_shop_summary(row) for row in rows]
    return Page[ShopSummary](items=items, next_cursor=next_cursor)


def fetch_upcoming_releases(
    session: Session, user_id: UUID, query: PageQuery
) -> UpcomingReleasePage:
    statement = (
        select(Product.id, Product.title, COVER_IMAGE_ID, Product.release_at, NESTED_SHOP)
        .join_from(Product, Shop)
        .join(Follow)
        .where(Follow.user_id == user_id, IS_PUBLIC, ~IS_RELEASED)
    )
    rows, next_cursor = EARLIEST_RELEASE_FIRST.fetch_rows(session, statement, query)
    items = [
        UpcomingRelease(
            product_id=row.id,
            title=row.title,
            thumbnail_url=build_image_url(row.cover_image_id, ImageSize.THUMBNAIL),
            release_at=row.release_at,
            shop=build_shop_summary(row.shop),
        )
        for row in rows
    ]
    return UpcomingReleasePage(items=items, next_cursor=next_cursor, server_time=get_current_time())
