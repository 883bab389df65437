from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey
from fanfold.orders.carriers import Carrier, Tracking, build_tracking
from fanfold.orders.models import Order, OrderRefund

# The time that a return's parcel has to reach the warehouse.
RETURN_TIMEOUT = timedelta(days=60)


class OrderReturnStatus(StrEnum):
    REQUESTED = auto()
    REFUNDED = auto()
    REJECTED = auto()


class OrderReturn(Base):
    """Units of a shipped order that the buyer sends back. The order's row lock guards it."""

    __tablename__ = "order_returns"
    __table_args__ = (
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where=text("is_awaiting_forwarding")),
        CheckConstraint(
            "(status = 'refunded') = (order_refund_id IS NOT NULL)", name="refunded_has_refund"
        ),
        CheckConstraint(
            "(status = 'rejected') = (rejection_reason IS NOT NULL)", name="rejected_has_reason"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    status: Mapped[OrderReturnStatus] = mapped_column(default=OrderReturnStatus.REQUESTED)
    order_refund_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("order_refunds.id"), unique=True
    )
    rejection_reason: Mapped[str | None]
    # True from the refund of a Basic return until staff send its items to the creator.
    is_awaiting_forwarding: Mapped[bool] = mapped_column(default=False)
    forwarding_carrier: Mapped[Carrier | None]
    forwarding_tracking_number: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    resolved_at: Mapped[datetime | None]

    order: Mapped[Order] = relationship(lazy="raise")
    order_refund: Mapped[OrderRefund | None] = relationship(lazy="raise")
    items: Mapped[list["OrderReturnItem"]] = relationship(lazy="raise")

    @property
    def quantity_by_item_id(self) -> dict[UUID, int]:
        return {item.order_item_id: item.quantity for item in self.items}

    @property
    def forwarding_tracking(self) -> Tracking | None:
        return build_tracking(self.forwarding_carrier, self.forwarding_tracking_number)


IS_RETURN_REQUESTED = OrderReturn.status == OrderReturnStatus.REQUESTED


class OrderReturnItem(Base):
    __tablename__ = "order_return_items"
    __table_args__ = (CheckConstraint("quantity > 0", name="quantity_is_positive"),)

    order_return_id: Mapped[UUID] = mapped_column(ForeignKey("order_returns.id"), primary_key=True)
    order_item_id: Mapped[UUID] = mapped_column(ForeignKey("order_items.id"), primary_key=True)
    quantity: Mapped[int]
