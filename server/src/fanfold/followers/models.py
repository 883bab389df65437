from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import Base, CreatedAt


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (Index(None, "user_id", "created_at", "shop_id"),)

    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[CreatedAt]


class FollowerCounter(Base):
    """The number of a shop's follows. `add_follow` and `delete_follows` keep it current."""

    __tablename__ = "follower_counters"

    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), primary_key=True)
    follower_count: Mapped[int]


class RestockAlert(Base):
    """A request for one email. The row is deleted when that email is queued."""

    __tablename__ = "restock_alerts"
    __table_args__ = (Index(None, "variant_id", "created_at"),)

    variant_id: Mapped[UUID] = mapped_column(
        ForeignKey("variants.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreatedAt]


class ReleaseAnnouncement(Base):
    """A product's release email. The row remains, so that republishing sends no second one."""

    __tablename__ = "release_announcements"
    __table_args__ = (Index(None, "product_id", postgresql_where=text("announced_at IS NULL")),)

    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), primary_key=True
    )
    announced_at: Mapped[datetime | None]
