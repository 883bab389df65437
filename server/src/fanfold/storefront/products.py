"""Published products, priced for a market."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from fanfold.catalog.models import COVER_IMAGE_ID, Product, Variant
from fanfold.catalog.stock import AVAILABLE_STOCK
from fanfold.catalog.visibility import HAS_STOCK, IS_PUBLISHED
from fanfold.core.clock import get_current_time
from fanfold.core.errors import NotFoundError
from fanfold.core.pagination import Keyset, PagedStatement, PageQuery
from fanfold.followers.models import RestockAlert
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.orders.models import Order, OrderItem, OrderStatus
from fanfold.pricing.catalog_prices import calculate_catalog_price, calculate_minimum_shipping
from fanfold.pricing.config import get_pricing_config
from fanfold.shops.access import get_public_shop
from fanfold.shops.models import Shop
from fanfold.shops.urls import build_product_url
from fanfold.storefront.markets import Market
from fanfold.storefront.schemas import (
    PublicProduct,
    PublicProductImage,
    PublicProductPage,
    PublicProductSummary,
    PublicVariant,
)
from fanfold.storefront.shops import IS_LISTED_PRODUCT, SHOP_BY_SLUG, build_shop_summary

PRODUCT_SUMMARIES = select(
    Product.id,
    Product.created_at,
    Product.title,
    COVER_IMAGE_ID,
    Product.price_minor,
    Product.currency,
    Product.release_at,
    HAS_STOCK,
).where(IS_PUBLISHED, Product.shop_id == SHOP_BY_SLUG.with_only_columns(Shop.id).scalar_subquery())
PRODUCT_WITH_SHOP = (
    SHOP_BY_SLUG.add_columns(Shop.ship_from_country, Product)
    .join(Product, IS_LISTED_PRODUCT)
    .where(Product.id == bindparam("product_id"))
)
HAS_PENDING_ORDER = exists().where(
    Order.shop_id == Product.shop_id,
    Order.status == OrderStatus.PENDING_PAYMENT,
    OrderItem.order_id == Order.id,
    OrderItem.variant_id == Variant.id,
)
HAS_RESTOCK_ALERT = exists().where(
    RestockAlert.variant_id == Variant.id, RestockAlert.user_id == bindparam("user_id")
)
VARIANTS = (
    select(
        Variant.id,
        Variant.label,
        AVAILABLE_STOCK.label("available_quantity"),
        ((AVAILABLE_STOCK == 0) & HAS_PENDING_ORDER).label("has_pending_reservations"),
        HAS_RESTOCK_ALERT.label("has_restock_alert"),
    )
    .join_from(Variant, Product)
    .where(Variant.product_id == bindparam("product_id"), ~Variant.is_archived)
    .order_by(Variant.position)
)
NEWEST_PRODUCTS = PagedStatement(PRODUCT_SUMMARIES, Keyset(Product.created_at, Product.id))


def fetch_product_page(
    session: Session, slug: str, market: Market, query: PageQuery
) -> PublicProductPage:
    rows, next_cursor = NEWEST_PRODUCTS.fetch_rows(session, {"slug": slug}, query)
    if not rows:
        # Only an empty result needs a second query, which raises if the shop does not exist.
        get_public_shop(session, slug)

    config, now = get_pricing_config(), get_current_time()
    items = [
        PublicProductSummary(
            id=product_id,
            title=title,
            thumbnail_url=build_image_url(image_id, ImageSize.THUMBNAIL),
            price_minor=calculate_catalog_price(
                config, price_minor, currency, country=market.country, currency=market.currency
            ).amount_minor,
            is_sold_out=not has_stock,
            release_at=_get_upcoming_release_time(release_at, now),
        )
        for product_id, _, title, image_id, price_minor, currency, release_at, has_stock in rows
    ]
    return PublicProductPage(
        items=items,
        next_cursor=next_cursor,
        currency=market.currency,
        includes_vat=config.rates.get_tax_area(market.country).vat_country is not None,
        server_time=now,
    )


def fetch_product(
    session: Session, slug: str, product_id: UUID, market: Market, user_id: UUID | None = None
) -> PublicProduct:
    parameters = {"slug": slug, "product_id": product_id, "user_id": user_id}
    row = session.execute(PRODUCT_WITH_SHOP, parameters).one_or_none()
    if row is None:
        raise NotFoundError("This product isn't available.")
    product: Product = row.Product
    variants = [
        PublicVariant(**fields) for fields in session.execute(VARIANTS, parameters).mappings()
    ]

    config, now = get_pricing_config(), get_current_time()
    country, currency = market.country, market.currency
    price = calculate_catalog_price(
        config, product.price_minor, product.currency, country=country, currency=currency
    )
    shipping = calculate_minimum_shipping(
        config, product, shop_country=row.ship_from_country, country=country, currency=currency
    )
    images = [_build_image(image_id) for image_id in product.image_ids]
    return PublicProduct(
        id=product.id,
        url=build_product_url(row.slug, product.id),
        title=product.title,
        description=product.description,
        thumbnail_url=images[0].thumbnail_url,
        images=images,
        variants=variants,
        is_sold_out=all(variant.available_quantity == 0 for variant in variants),
        price_minor=price.amount_minor,
        currency=currency,
        includes_vat=price.includes_vat,
        ships_to_country=shipping is not None,
        minimum_shipping_minor=shipping.amount_minor if shipping else None,
        personalization_prompt=product.personalization_prompt,
        purchase_limit=product.purchase_limit,
        edition_size=product.edition_size,
        release_at=_get_upcoming_release_time(product.release_at, now),
        server_time=now,
        shop=build_shop_summary(row),
        is_own_shop=row.is_own_shop,
    )


def _build_image(image_id: UUID) -> PublicProductImage:
    return PublicProductImage(
        url=build_image_url(image_id, ImageSize.FULL),
        thumbnail_url=build_image_url(image_id, ImageSize.THUMBNAIL),
    )


def _get_upcoming_release_time(release_at: datetime | None, now: datetime) -> datetime | None:
    return release_at if release_at is not None and release_at > now else None
