from uuid import UUID

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.auth.access import find_current_user, require_user
from fanfold.core.api import api_route
from fanfold.core.pagination import Page, PageQuery
from fanfold.settings import get_settings
from fanfold.storefront.followed_shops import fetch_followed_shops, fetch_upcoming_releases
from fanfold.storefront.markets import resolve_market
from fanfold.storefront.products import fetch_product, fetch_product_page
from fanfold.storefront.schemas import (
    MarketQuery,
    PlatformLinks,
    PublicProduct,
    PublicProductPage,
    PublicProductsQuery,
    PublicShop,
    ShopSearchQuery,
    ShopSummary,
    UpcomingReleasePage,
)
from fanfold.storefront.search import search_shops
from fanfold.storefront.shops import fetch_newest_shops, fetch_shop_profile

blueprint = Blueprint("storefront", __name__)


@api_route(blueprint, "GET", "/shops", authentication="none")
def list_shops(session: Session, query: ShopSearchQuery) -> Page[ShopSummary]:
    """List the newest shops that have products, or one page of the best matches of `search`."""
    if not query.search:
        return fetch_newest_shops(session, query)
    shops = search_shops(session, query.search, query.limit)
    return Page[ShopSummary](items=shops, next_cursor=None)


@api_route(blueprint, "GET", "/shops/<slug>", authentication="optional")
def get_public_shop(session: Session, slug: str) -> PublicShop:
    """Return the shop that has, or once had, the slug."""
    return fetch_shop_profile(session, slug, _find_user_id(session))


@api_route(blueprint, "GET", "/shops/<slug>/products", authentication="none")
def list_public_products(
    session: Session, slug: str, query: PublicProductsQuery
) -> PublicProductPage:
    """List a shop's published products, newest first."""
    return fetch_product_page(session, slug, resolve_market(query.country, query.currency), query)


@api_route(blueprint, "GET", "/shops/<slug>/products/<uuid:product_id>", authentication="optional")
def get_public_product(
    session: Session, slug: str, product_id: UUID, query: MarketQuery
) -> PublicProduct:
    """Return a published product with its variants and shipping price."""
    market = resolve_market(query.country, query.currency)
    return fetch_product(session, slug, product_id, market, _find_user_id(session))


@api_route(blueprint, "GET", "/me/followed-shops")
def list_followed_shops(session: Session, query: PageQuery) -> Page[ShopSummary]:
    """List the shops that the user follows, most recently followed first."""
    return fetch_followed_shops(session, require_user(session).id, query)


@api_route(blueprint, "GET", "/me/upcoming-releases")
def list_upcoming_releases(session: Session, query: PageQuery) -> UpcomingReleasePage:
    """List the scheduled releases of followed shops, earliest first."""
    return fetch_upcoming_releases(session, require_user(session).id, query)


@api_route(blueprint, "GET", "/links", authentication="none")
def get_platform_links() -> PlatformLinks:
    """Return the URLs of the terms, the privacy policy and support."""
    return PlatformLinks.model_validate(get_settings().links)


def _find_user_id(session: Session) -> UUID | None:
    user = find_current_user(session)
    return user.id if user else None
