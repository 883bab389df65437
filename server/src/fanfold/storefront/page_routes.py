"""The web pages that a link opens when the app is not installed."""

import re
from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response, request
from pydantic import ValidationError

from fanfold.catalog.stock import LOW_STOCK_THRESHOLD
from fanfold.core.database import create_session
from fanfold.core.errors import ApiError, InvalidInputError, NotFoundError
from fanfold.core.money import format_money
from fanfold.core.pages import render_page
from fanfold.core.pagination import PageQuery
from fanfold.shops.models import TrafficSource
from fanfold.shops.social_links import get_social_link_label
from fanfold.shops.urls import parse_traffic_source
from fanfold.storefront.markets import resolve_browser_market
from fanfold.storefront.palettes import build_palettes
from fanfold.storefront.products import fetch_product, fetch_product_page
from fanfold.storefront.shops import fetch_shop_profile

SCREEN_PATH_PATTERN = re.compile(r"[a-z0-9/-]{1,100}")

blueprint = Blueprint("storefront_pages", __name__, template_folder="templates")


@blueprint.context_processor
def build_template_context() -> dict[str, object]:
    traffic_source = parse_traffic_source(request.args.get("ref"))
    return {
        "build_palettes": build_palettes,
        "format_money": format_money,
        "get_social_link_label": get_social_link_label,
        "low_stock_threshold": LOW_STOCK_THRESHOLD,
        "ref": None if traffic_source is TrafficSource.DIRECT else traffic_source,
    }


@blueprint.get("/s/<slug>", strict_slashes=False)
def show_shop_page(slug: str) -> Response:
    market = resolve_browser_market(request.accept_languages)
    with create_session() as session, session.begin():
        shop = fetch_shop_profile(session, slug)
        products = fetch_product_page(session, slug, market, _parse_page_query())
    return render_page("storefront/shop.html", shop=shop, products=products, market=market)


@blueprint.get("/s/<slug>/p/<uuid:product_id>", strict_slashes=False)
def show_product_page(slug: str, product_id: UUID) -> Response:
    market = resolve_browser_market(request.accept_languages)
    with create_session() as session, session.begin():
        product = fetch_product(session, slug, product_id, market)
    return render_page("storefront/product.html", shop=product.shop, product=product, market=market)


@blueprint.get("/open/<path:screen_path>")
def show_open_app_page(screen_path: str) -> Response:
    if not SCREEN_PATH_PATTERN.fullmatch(screen_path):
        raise NotFoundError
    return render_page("storefront/open_app.html", screen_path=screen_path)


@blueprint.get("/s/<_slug>/<path:_path>")
def reject_malformed_link(_slug: str, _path: str) -> Response:
    """Give a truncated product link the 404 page instead of the API's JSON error."""
    raise NotFoundError


@blueprint.errorhandler(NotFoundError)
@blueprint.errorhandler(InvalidInputError)
def show_not_found_page(_error: ApiError) -> Response:
    return render_page("storefront/not_found.html", status=HTTPStatus.NOT_FOUND)


def _parse_page_query() -> PageQuery:
    try:
        return PageQuery(cursor=request.args.get("cursor"))
    except ValidationError as error:
        raise NotFoundError from error
