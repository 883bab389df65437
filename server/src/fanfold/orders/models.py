from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanfold.catalog.models import Tier
from fanfold.core.addresses import Address
from fanfold.core.database import AmountMinor, Base, CreatedAt, UuidPrimaryKey
from fanfold.core.encryption import Encrypted
from fanfold.core.money import Currency
from fanfold.core.variant_names import format_variant_name
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.orders.carriers import Carrier, Tracking, build_tracking
from fanfold.payments.models import Payment, Refund
from fanfold.shops.models import Shop, TrafficSource


class OrderStatus(StrEnum):
    PENDING_PAYMENT = auto()
    PAID = auto()
    SHIPPED = auto()
    DELIVERED = auto()
    CANCELLED = auto()
    FAILED = auto()


# The statuses of orders that are paid and not cancelled.
ACTIVE_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DELIVERED)
SOLD_OR_RESERVED_STATUSES = (OrderStatus.PENDING_PAYMENT, *ACTIVE_STATUSES)


class CancellationSource(StrEnum):
    BUYER = auto()
    CREATOR = auto()
    STAFF = auto()
    PAYMENT_REVERSAL = auto()


class Order(Base):
    """One parcel: the items of a checkout that share a tier and a listing currency."""

    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "shop_id", "status", "number"),
        Index(None, "shop_id", "number"),
        Index(None, "buyer_id", "number"),
        Index(None, "buyer_id", "shop_id", "number"),
        Index(None, "discount_code_id", postgresql_where=text("discount_code_id IS NOT NULL")),
        Index(None, "status", "number", postgresql_where=text("tier = 'premium'")),
        Index(None, "shipped_at", postgresql_where=text("status = 'shipped'")),
        Index(None, "tracking_number", postgresql_where=text("status = 'shipped'")),
        CheckConstraint(
            "total_minor = subtotal_minor + shipping_minor + vat_minor + duties_minor",
            name="total_is_sum",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(start=1001), unique=True)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    discount_code_id: Mapped[UUID | None] = mapped_column(ForeignKey("discount_codes.id"))
    traffic_source: Mapped[TrafficSource] = mapped_column(default=TrafficSource.DIRECT)
    tier: Mapped[Tier]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PENDING_PAYMENT)

    # What the buyer pays. `subtotal_minor` is the items less `discount_minor`.
    currency: Mapped[Currency]
    subtotal_minor: Mapped[AmountMinor]
    discount_minor: Mapped[AmountMinor] = mapped_column(default=0)
    shipping_minor: Mapped[AmountMinor]
    vat_minor: Mapped[AmountMinor]
    duties_minor: Mapped[AmountMinor]
    total_minor: Mapped[AmountMinor]
    # In percent. `vat_country` receives the VAT, and is None outside the EU VAT area.
    vat_rate: Mapped[Decimal]
    vat_country: Mapped[str | None]

    # What the creator earns. `revenue_minor` is the items at list price less the discount.
    # `earnings_minor` is that less `fee_minor`, plus shipping and duties for Basic.
    listing_currency: Mapped[Currency]
    fx_rate: Mapped[Decimal]
    revenue_minor: Mapped[AmountMinor]
    fee_minor: Mapped[AmountMinor]
    earnings_minor: Mapped[AmountMinor]

    # Deferred, so that lists do not decrypt it. None once the buyer's account is deleted.
    shipping_address: Mapped[Address | None] = mapped_column(Encrypted(Address), deferred=True)
    ship_from_country: Mapped[str]
    ship_to_country: Mapped[str]
    crosses_customs_border: Mapped[bool]
    carrier: Mapped[Carrier | None]
    tracking_number: Mapped[str | None]

    created_at: Mapped[CreatedAt]
    paid_at: Mapped[datetime | None]
    shipped_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    # Fixed at delivery, so that changing the setting never reopens or shortens a window.
    return_deadline: Mapped[datetime | None]
    # When a chargeback or a returned debit took back what was not yet refunded.
    reversed_at: Mapped[datetime | None]
    cancellation_source: Mapped[CancellationSource | None]

    shop: Mapped[Shop] = relationship(lazy="raise")
    payment: Mapped[Payment] = relationship(lazy="raise")
    items: Mapped[list["OrderItem"]] = relationship(lazy="raise", order_by="OrderItem.position")
    events: Mapped[list["OrderEvent"]] = relationship(lazy="raise", viewonly=True)

    @hybrid_property
    def earned_shipping_and_duties_minor(self) -> int:
        """In the listing currency, unlike `shipping_minor` and `duties_minor`."""
        return self.earnings_minor - self.revenue_minor + self.fee_minor

    @property
    def quantity_by_item_id(self) -> dict[UUID, int]:
        return {item.id: item.quantity for item in self.items}

    @property
    def tracking(self) -> Tracking | None:
        return build_tracking(self.carrier, self.tracking_number)


class OrderItem(Base):
    """A line of an order, with its own copy of the product data."""

    __tablename__ = "order_items"

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    position: Mapped[int]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    variant_id: Mapped[UUID] = mapped_column(ForeignKey("variants.id"), index=True)
    title: Mapped[str]
    variant_label: Mapped[str]
    image_id: Mapped[UUID]
    quantity: Mapped[int]
    # In the buyer's currency. The discount is that of the whole line.
    unit_price_minor: Mapped[AmountMinor]
    discount_minor: Mapped[AmountMinor] = mapped_column(default=0)
    # The line's part of `Order.revenue_minor`, in the listing currency.
    revenue_minor: Mapped[AmountMinor]
    # Of one unit.
    weight_grams: Mapped[int]
    tariff_code: Mapped[str | None]
    origin_country: Mapped[str | None]
    personalization_text: Mapped[str | None]

    edition_numbers: Mapped[list["EditionNumber"]] = relationship(
        lazy="raise", order_by="EditionNumber.number"
    )
    edition_size: Mapped[int | None]

    @property
    def display_name(self) -> str:
        return format_variant_name(self.title, self.variant_label)

    @property
    def subtotal_minor(self) -> int:
        return self.unit_price_minor * self.quantity - self.discount_minor

    @property
    def image_url(self) -> str:
        return build_image_url(self.image_id, ImageSize.THUMBNAIL)


class EditionNumber(Base):
    """The number of one paid unit of a numbered edition."""

    __tablename__ = "edition_numbers"

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    order_item_id: Mapped[UUID] = mapped_column(ForeignKey("order_items.id"), index=True)


class OrderEvent(Base):
    """A status that an order reached, for its timeline."""

    __tablename__ = "order_events"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    status: Mapped[OrderStatus] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]


class OrderRefund(Base):
    """What a cancellation or a return gave back. Amounts are positive and mirror Order's."""

    __tablename__ = "order_refunds"

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    refund_id: Mapped[UUID] = mapped_column(ForeignKey("refunds.id"), unique=True)
    subtotal_minor: Mapped[AmountMinor]
    shipping_minor: Mapped[AmountMinor]
    vat_minor: Mapped[AmountMinor]
    duties_minor: Mapped[AmountMinor]
    total_minor: Mapped[AmountMinor]
    revenue_minor: Mapped[AmountMinor]
    earnings_minor: Mapped[AmountMinor]
    created_at: Mapped[CreatedAt]

    refund: Mapped[Refund] = relationship(lazy="raise")
    items: Mapped[list["OrderRefundItem"]] = relationship(lazy="raise")


class OrderRefundItem(Base):
    __tablename__ = "order_refund_items"

    order_refund_id: Mapped[UUID] = mapped_column(ForeignKey("order_refunds.id"), primary_key=True)
    order_item_id: Mapped[UUID] = mapped_column(ForeignKey("order_items.id"), primary_key=True)
    quantity: Mapped[int]
    subtotal_minor: Mapped[AmountMinor]
    revenue_minor: Mapped[AmountMinor]
