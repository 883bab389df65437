from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey


class DiscountCode(Base):
    __tablename__ = "discount_codes"
    __table_args__ = (
        UniqueConstraint("shop_id", "code"),
        CheckConstraint("use_count BETWEEN 0 AND max_use_count", name="use_count_is_in_range"),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    # Stored in capital letters.
    code: Mapped[str]
    percent: Mapped[int]
    expires_at: Mapped[datetime | None]
    max_use_count: Mapped[int | None]
    # Counts payments that are pending or paid.
    use_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
