from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from fanfold.analytics.schemas import LowStock, LowStockItem
from fanfold.catalog.models import COVER_IMAGE_ID, Product, Variant
from fanfold.catalog.stock import AVAILABLE_STOCK, IS_LOW_STOCK
from fanfold.media.urls import ImageSize, build_image_url

MAX_LOW_STOCK_ITEM_COUNT = 10
LOW_STOCK_VARIANTS = (
    select(
        Variant.id,
        Variant.product_id,
        Variant.label,
        Product.title,
        COVER_IMAGE_ID,
        Product.tier,
        AVAILABLE_STOCK.label("available_stock"),
        func.count().over().label("total_count"),
    )
    .join_from(Variant, Product)
    .where(Product.shop_id == bindparam("shop_id"), IS_LOW_STOCK)
    .order_by("available_stock", Product.title, Product.id, Variant.position)
    .limit(MAX_LOW_STOCK_ITEM_COUNT)
)


def fetch_low_stock(session: Session, shop_id: UUID) -> LowStock:
    rows = session.execute(LOW_STOCK_VARIANTS, {"shop_id": shop_id}).all()
    items = [
        LowStockItem(
            product_id=row.product_id,
            variant_id=row.id,
            title=row.title,
            variant_label=row.label,
            thumbnail_url=build_image_url(row.cover_image_id, ImageSize.THUMBNAIL),
            tier=row.tier,
            stock=row.available_stock,
        )
        for row in rows
    ]
    return LowStock(total_count=rows[0].total_count if rows else 0, items=items)
