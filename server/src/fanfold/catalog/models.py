from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanfold.core.clock import get_current_time
from fanfold.core.database import AmountMinor, Base, CreatedAt, UuidPrimaryKey
from fanfold.core.money import Currency


class Tier(StrEnum):
    BASIC = auto()
    PREMIUM = auto()


class ProductStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    ARCHIVED = auto()


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "shop_id", "created_at", "id"),
        Index(None, "shop_id", "status", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where=text("tier = 'premium'")),
        Index(None, "shop_id", "release_at", postgresql_where=text("release_at IS NOT NULL")),
        Index(
            None,
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
            postgresql_where=text("tier = 'premium'"),
        ),
        CheckConstraint(
            "status <> 'published' OR "
            "(cardinality(image_ids) > 0 AND price_minor > 0 AND weight_grams > 0)",
            name="published_is_complete",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    title: Mapped[str]
    search_title: Mapped[str] = mapped_column(
        Computed("normalize_search_text(title)", persisted=True), deferred=True
    )
    description: Mapped[str]
    image_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # Excludes VAT. In a draft, 0 means that the price or weight is not set.
    price_minor: Mapped[AmountMinor]
    currency: Mapped[Currency]
    weight_grams: Mapped[int]
    tier: Mapped[Tier]
    status: Mapped[ProductStatus]
    is_sold_internationally: Mapped[bool]
    tariff_code: Mapped[str | None]
    origin_country: Mapped[str | None]
    # None if the product cannot be personalized.
    personalization_prompt: Mapped[str | None]
    release_at: Mapped[datetime | None]
    purchase_limit: Mapped[int | None]
    edition_size: Mapped[int | None]
    # Set by staff, who also archive the product. While it is set, publishing is refused.
    takedown_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    variants: Mapped[list["Variant"]] = relationship(
        lazy="raise", order_by="Variant.position", cascade="all, delete-orphan"
    )

    @property
    def active_variants(self) -> list["Variant"]:
        return [variant for variant in self.variants if not variant.is_archived]


class Variant(Base):
    __tablename__ = "variants"
    __table_args__ = (
        CheckConstraint("stock >= 0 AND fulfillment_stock >= 0", name="stock_is_not_negative"),
    )

    id: Mapped[UuidPrimaryKey]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    # Empty for the only variant of a product without options.
    label: Mapped[str]
    position: Mapped[int]
    # Both count the units available now: reserved units are already subtracted.
    stock: Mapped[int] = mapped_column(default=0)
    fulfillment_stock: Mapped[int] = mapped_column(default=0)
    # A removed variant keeps its row, which carts, orders and inbound shipments may reference.
    is_archived: Mapped[bool] = mapped_column(default=False)


# NULL for a draft without images. PostgreSQL arrays start at index 1.
COVER_IMAGE_ID = Product.image_ids[1].label("cover_image_id")
