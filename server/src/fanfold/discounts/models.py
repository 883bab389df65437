from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.clock import get_current_time
from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey


class DiscountCodeStatus(StrEnum):
    ACTIVE = auto()
    EXPIRED = auto()
    EXHAUSTED = auto()


class DiscountCode(Base):
    __tablename__ = "discount_codes"
    __table_args__ = (
        UniqueConstraint("shop_id", "code"),
        Index(None, "shop_id", "created_at", "id"),
        CheckConstraint("percent BETWEEN 1 AND 100", name="percent_is_in_range"),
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

    @property
    def status(self) -> DiscountCodeStatus:
        if self.expires_at is not None and self.expires_at <= get_current_time():
            return DiscountCodeStatus.EXPIRED
        if self.use_count == self.max_use_count:
            return DiscountCodeStatus.EXHAUSTED
        return DiscountCodeStatus.ACTIVE

    @property
    def can_end(self) -> bool:
        # An exhausted code becomes active again when a payment that used it fails.
        return self.status is not DiscountCodeStatus.EXPIRED
