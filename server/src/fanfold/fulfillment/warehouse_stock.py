"""Lists what the warehouse holds and expects, by product and variant."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from fanfold.catalog.models import COVER_IMAGE_ID, Product, ProductStatus, Tier, Variant
from fanfold.catalog.stock import IS_LOW_STOCK
from fanfold.core.live_updates import STAFF_ROOM, get_shop_room, invalidate_resources
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.core.subqueries import build_id_lookup
from fanfold.fulfillment.models import InboundShipmentLine
from fanfold.fulfillment.warehouse_schemas import (
    CreatorWarehouseProduct,
    StaffWarehouseProduct,
    WarehouseStockQuery,
    WarehouseVariant,
)
from fanfold.media.urls import ImageSize, build_optional_image_url
from fanfold.shops.models import Shop

NEWEST_FIRST = Keyset(Product.created_at, Product.id)
PRODUCT_COLUMNS = (Product.id, Product.title, COVER_IMAGE_ID, Product.created_at)

# SQL expressions for queries that join Variant and Product.
IS_PREMIUM = Product.tier == Tier.PREMIUM
IS_IN_WAREHOUSE = Variant.fulfillment_stock > 0
CAN_REQUEST_KIT = IS_PREMIUM & (Product.status != ProductStatus.ARCHIVED) & ~Variant.is_archived
INCOMING_QUANTITY = (
    select(func.coalesce(func.sum(InboundShipmentLine.quantity), 0))
    .where(
        InboundShipmentLine.variant_id == Variant.id,
        InboundShipmentLine.received_quantity.is_(None),
    )
    .scalar_subquery()
)
USES_WAREHOUSE = IS_IN_WAREHOUSE | (INCOMING_QUANTITY > 0)


def fetch_creator_stock(
    session: Session, shop_id: UUID, query: PageQuery
) -> Page[CreatorWarehouseProduct]:
    statement = select(*PRODUCT_COLUMNS).where(
        Product.shop_id == shop_id, Product.variants.any(CAN_REQUEST_KIT | IS_IN_WAREHOUSE)
    )
    rows, next_cursor = NEWEST_FIRST.fetch_rows(session, statement, query)
    variants_by_product_id = _fetch_variants(session, [row.id for row in rows])
    products = [
        CreatorWarehouseProduct(
            id=row.id,
            title=row.title,
            thumbnail_url=build_optional_image_url(row.cover_image_id, ImageSize.THUMBNAIL),
            variants=variants_by_product_id[row.id],
        )
        for row in rows
    ]
    return Page[CreatorWarehouseProduct](items=products, next_cursor=next_cursor)


def fetch_staff_stock(session: Session, query: WarehouseStockQuery) -> Page[StaffWarehouseProduct]:
    statement = (
        select(*PRODUCT_COLUMNS, Shop.display_name)
        .join(Shop)
        .where(IS_PREMIUM, Product.variants.any(IS_IN_WAREHOUSE))
    )
    for word in query.search.split():
        statement = statement.where(_build_product_match(word))
    rows, next_cursor = NEWEST_FIRST.fetch_rows(session, statement, query)
    variants_by_product_id = _fetch_variants(session, [row.id for row in rows])
    products = [
        StaffWarehouseProduct(
            id=row.id,
            title=row.title,
            shop_name=row.display_name,
            thumbnail_url=build_optional_image_url(row.cover_image_id, ImageSize.THUMBNAIL),
            variants=variants_by_product_id[row.id],
        )
        for row in rows
    ]
    return Page[StaffWarehouseProduct](items=products, next_cursor=next_cursor)


def invalidate_warehouse(session: Session, shop_id: UUID) -> None:
    rooms = [get_shop_room(shop_id), STAFF_ROOM]
    invalidate_resources(session, rooms, ["inboundShipments", "products", "stats"])


def build_text_match(column: InstrumentedAttribute[str], text: str) -> ColumnElement[bool]:
    """Return whether the normalized `column` contains `text`, ignoring case and accents."""
    # Escaping follows normalization, which turns a full-width percent sign into "%".
    term = func.regexp_replace(func.normalize_search_text(text), "([%_/])", r"/\1", "g")
    return column.contains(term, escape="/")


def _build_product_match(word: str) -> ColumnElement[bool]:
    shop_ids = select(Shop.id).where(build_text_match(Shop.search_name, word))
    return build_text_match(Product.search_title, word) | build_id_lookup(Product.shop_id, shop_ids)


def _fetch_variants(
    session: Session, product_ids: list[UUID]
) -> dict[UUID, list[WarehouseVariant]]:
    rows = session.execute(
        select(
            Variant.id,
            Variant.product_id,
            Variant.label,
            Variant.fulfillment_stock,
            INCOMING_QUANTITY.label("incoming_quantity"),
            IS_LOW_STOCK.label("is_low_stock"),
            CAN_REQUEST_KIT.label("can_request_kit"),
        )
        .join_from(Variant, Product)
        .where(Product.id.in_(product_ids), CAN_REQUEST_KIT | IS_IN_WAREHOUSE)
        .order_by(Variant.position)
    )
    variants_by_product_id = defaultdict(list)
    for row in rows:
        variants_by_product_id[row.product_id].append(WarehouseVariant.model_validate(row))
    return variants_by_product_id
