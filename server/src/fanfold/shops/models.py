from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.addresses import Address
from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey
from fanfold.core.encryption import Encrypted
from fanfold.core.money import Currency


class ShopLayout(StrEnum):
    GRID = auto()
    LIST = auto()


class TrafficSource(StrEnum):
    """The channel whose link brought a fan to the shop. Links carry it as `ref`."""

    DIRECT = auto()
    INSTAGRAM = auto()
    TIKTOK = auto()
    YOUTUBE = auto()
    X = auto()
    TWITCH = auto()
    DISCORD = auto()
    NEWSLETTER = auto()


class Shop(Base):
    __tablename__ = "shops"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    slug: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(display_name)", persisted=True)
    )
    bio: Mapped[str]
    avatar_image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id"))
    banner_image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id"))
    accent_color: Mapped[str]
    layout: Mapped[ShopLayout]
    default_currency: Mapped[Currency]
    # Each element has the keys "type" and "url".
    social_links: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    # Deferred, so that only code that reads the address decrypts it.
    return_address: Mapped[Address] = mapped_column(Encrypted(Address), deferred=True)
    # The return address's country, which prices Basic shipping.
    ship_from_country: Mapped[str]
    time_zone: Mapped[str]
    suspended_at: Mapped[datetime | None]
    suspension_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class ShopSlug(Base):
    """A slug that a shop has or once had. It stays reserved for that shop."""

    __tablename__ = "shop_slugs"

    slug: Mapped[str] = mapped_column(primary_key=True)
    # Checked at commit, so that a new shop reserves its slug before its own row is inserted.
    shop_id: Mapped[UUID] = mapped_column(
        ForeignKey("shops.id", deferrable=True, initially="DEFERRED"), index=True
    )
    # False if the link no longer opens the shop.
    is_active: Mapped[bool] = mapped_column(default=True)
