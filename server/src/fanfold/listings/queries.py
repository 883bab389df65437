"""Reads a shop's products for its creator."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from fanfold.catalog.models import COVER_IMAGE_ID, Product, ProductStatus, Variant
from fanfold.catalog.stock import AVAILABLE_STOCK, IS_LOW_STOCK
from fanfold.core.errors import NotFoundError
from fanfold.core.pagination import Keyset
from fanfold.listings.schemas import (
    CreatorProduct,
    CreatorProductCounts,
    CreatorProductPage,
    CreatorProductQuery,
    CreatorProductSummary,
    CreatorVariant,
    VariantStockLevel,
)
from fanfold.listings.usage import CAN_CHANGE_EDITION_SIZE, CAN_CHANGE_TIER, CAN_DELETE
from fanfold.media.schemas import UploadedImage
from fanfold.media.urls import ImageSize, build_optional_image_url
from fanfold.shops.models import Shop
from fanfold.shops.service import build_share_links
from fanfold.shops.urls import build_product_url

NEWEST_FIRST = Keyset(Product.created_at, Product.id)
HAS_LOW_STOCK = exists().where(Variant.product_id == Product.id, IS_LOW_STOCK)
SUMMARY_COLUMNS = (Product.__table__, COVER_IMAGE_ID, CAN_DELETE.label("can_delete"))


def fetch_product_page(
    session: Session, shop: Shop, query: CreatorProductQuery
) -> CreatorProductPage:
    statement = select(*SUMMARY_COLUMNS).where(Product.shop_id == shop.id)
    if query.status is not None:
        statement = statement.where(Product.status == query.status)
    if query.is_low_stock:
        statement = statement.where(HAS_LOW_STOCK)
    rows, next_cursor = NEWEST_FIRST.fetch_rows(session, statement, query)
    stock_levels = _fetch_stock_levels(session, [row.id for row in rows])
    items = [
        CreatorProductSummary(
            **row._asdict(),
            url=build_product_url(shop.slug, row.id),
            images=[UploadedImage.from_id(image_id) for image_id in row.image_ids],
            thumbnail_url=build_optional_image_url(row.cover_image_id, ImageSize.THUMBNAIL),
            variants=stock_levels[row.id],
            available_stock=sum(level.available_stock for level in stock_levels[row.id]),
        )
        for row in rows
    ]
    counts = _count_products(session, shop)
    return CreatorProductPage(items=items, next_cursor=next_cursor, counts=counts)


def fetch_creator_product(session: Session, shop: Shop, product_id: UUID) -> CreatorProduct:
    row = session.execute(
        select(
            Product.__table__,
            CAN_DELETE.label("can_delete"),
            CAN_CHANGE_TIER.label("can_change_tier"),
            CAN_CHANGE_EDITION_SIZE.label("can_change_edition_size"),
        ).where(Product.id == product_id, Product.shop_id == shop.id)
    ).one_or_none()
    if row is None:
        raise NotFoundError
    variants = session.scalars(
        select(Variant)
        .where(Variant.product_id == product_id, ~Variant.is_archived)
        .order_by(Variant.position)
    )
    url = build_product_url(shop.slug, product_id)
    return CreatorProduct(
        **row._asdict(),
        url=url,
        share_links=build_share_links(url),
        images=[UploadedImage.from_id(image_id) for image_id in row.image_ids],
        variants=[CreatorVariant.model_validate(variant) for variant in variants],
    )


def _fetch_stock_levels(
    session: Session, product_ids: list[UUID]
) -> dict[UUID, list[VariantStockLevel]]:
    rows = session.execute(
        select(
            Variant.product_id,
            Variant.id,
            Variant.label,
            Variant.stock,
            Variant.fulfillment_stock,
            AVAILABLE_STOCK.label("available_stock"),
            IS_LOW_STOCK.label("is_low_stock"),
        )
        .join_from(Variant, Product)
        .where(Variant.product_id.in_(product_ids), ~Variant.is_archived)
        .order_by(Variant.position)
    )
    levels_by_product_id = defaultdict(list)
    for row in rows:
        levels_by_product_id[row.product_id].append(VariantStockLevel.model_validate(row))
    return levels_by_product_id


def _count_products(session: Session, shop: Shop) -> CreatorProductCounts:
    row = session.execute(
        select(
            func.count().label("all"),
            func.count().filter(HAS_LOW_STOCK).label("low_stock"),
            *(
                func.count().filter(Product.status == status).label(status.value)
                for status in ProductStatus
            ),
        ).where(Product.shop_id == shop.id)
    ).one()
    return CreatorProductCounts.model_validate(row)
