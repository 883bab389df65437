from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey


class InboundShipmentStatus(StrEnum):
    KIT_REQUESTED = auto()
    KIT_SENT = auto()
    IN_TRANSIT = auto()
    RECEIVED = auto()


class InboundShipment(Base):
    """Premium stock on its way from a creator to the warehouse."""

    __tablename__ = "inbound_shipments"

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(start=101), unique=True)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), index=True)
    status: Mapped[InboundShipmentStatus] = mapped_column(
        default=InboundShipmentStatus.KIT_REQUESTED
    )
    created_at: Mapped[CreatedAt]
    received_at: Mapped[datetime | None]

    lines: Mapped[list["InboundShipmentLine"]] = relationship(lazy="raise")


class InboundShipmentLine(Base):
    __tablename__ = "inbound_shipment_lines"

    inbound_shipment_id: Mapped[UUID] = mapped_column(
        ForeignKey("inbound_shipments.id"), primary_key=True
    )
    variant_id: Mapped[UUID] = mapped_column(
        ForeignKey("variants.id"), primary_key=True, index=True
    )
    quantity: Mapped[int]
    received_quantity: Mapped[int | None]
