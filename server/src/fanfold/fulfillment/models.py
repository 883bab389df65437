from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanfold.core.clock import get_current_time
from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey
from fanfold.orders.carriers import Carrier
from fanfold.shops.models import Shop


class InboundShipmentStatus(StrEnum):
    KIT_REQUESTED = auto()
    KIT_SENT = auto()
    IN_TRANSIT = auto()
    RECEIVED = auto()


class StockCorrectionReason(StrEnum):
    DAMAGED = auto()
    LOST = auto()
    MISCOUNTED = auto()
    OTHER = auto()


class InboundShipment(Base):
    """Premium stock on its way from a creator to the warehouse."""

    __tablename__ = "inbound_shipments"
    __table_args__ = (Index(None, "shop_id", "number"), Index(None, "status", "number"))

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(start=101), unique=True)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    status: Mapped[InboundShipmentStatus] = mapped_column(
        default=InboundShipmentStatus.KIT_REQUESTED
    )
    # The empty kit, from the warehouse to the creator.
    kit_carrier: Mapped[Carrier | None]
    kit_tracking_number: Mapped[str | None]
    # The packed goods, from the creator to the warehouse.
    inbound_carrier: Mapped[Carrier | None]
    inbound_tracking_number: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    kit_sent_at: Mapped[datetime | None]
    shipped_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    shop: Mapped[Shop] = relationship(lazy="raise")
    lines: Mapped[list["InboundShipmentLine"]] = relationship(
        lazy="raise", cascade="all, delete-orphan"
    )


class InboundShipmentLine(Base):
    __tablename__ = "inbound_shipment_lines"
    __table_args__ = (
        CheckConstraint("quantity > 0 AND received_quantity >= 0", name="quantities_are_valid"),
    )

    inbound_shipment_id: Mapped[UUID] = mapped_column(
        ForeignKey("inbound_shipments.id"), primary_key=True
    )
    variant_id: Mapped[UUID] = mapped_column(
        ForeignKey("variants.id"), primary_key=True, index=True
    )
    quantity: Mapped[int]
    received_quantity: Mapped[int | None]


class StockCorrection(Base):
    """Units that a staff member removed from the warehouse stock."""

    __tablename__ = "stock_corrections"
    __table_args__ = (
        Index(None, "shop_id", "created_at", "id"),
        Index(None, "variant_id", "created_at", "id"),
        CheckConstraint("quantity > 0", name="quantity_is_positive"),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    variant_id: Mapped[UUID] = mapped_column(ForeignKey("variants.id", ondelete="CASCADE"))
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    quantity: Mapped[int]
    reason: Mapped[StockCorrectionReason]
    note: Mapped[str]
    created_at: Mapped[CreatedAt]
