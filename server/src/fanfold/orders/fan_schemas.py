from datetime import datetime
from uuid import UUID

from fanfold.core.money import Currency
from fanfold.core.schemas import Schema
from fanfold.orders.carriers import Tracking
from fanfold.orders.models import CancellationSource, OrderStatus
from fanfold.orders.schemas import (
    FormattedAddress,
    OrderItemEdition,
    OrderItemPreview,
    TimelineEntry,
)
from fanfold.payments.models import PaymentMethod, RefundStatus


class FanOrderSummary(Schema):
    id: UUID
    number: int
    status: OrderStatus
    shop_name: str
    shop_slug: str
    items: list[OrderItemPreview]
    currency: Currency
    total_minor: int
    tracking: Tracking | None
    created_at: datetime


class FanOrderItem(Schema):
    id: UUID
    product_id: UUID
    title: str
    variant_label: str
    image_url: str
    quantity: int
    unit_price_minor: int
    personalization_text: str | None
    edition: OrderItemEdition | None


class FanOrderTotals(Schema):
    """`subtotalMinor` is the items less `discountMinor`. `vatRate` is in percent."""

    currency: Currency
    subtotal_minor: int
    discount_minor: int
    shipping_minor: int
    vat_minor: int
    duties_minor: int
    total_minor: int
    vat_rate: float
    fx_rate: float


class FanOrderRefund(Schema):
    id: UUID
    amount_minor: int
    status: RefundStatus
    created_at: datetime


class FanOrder(Schema):
    id: UUID
    number: int
    status: OrderStatus
    shop_name: str
    shop_slug: str
    items: list[FanOrderItem]
    totals: FanOrderTotals
    refunds: list[FanOrderRefund]
    payment_method: PaymentMethod
    payment_failure_reason: str | None
    is_payment_reversed: bool
    shipping_address: FormattedAddress | None
    tracking: Tracking | None
    timeline: list[TimelineEntry]
    cancellation_source: CancellationSource | None
    can_cancel: bool
    can_confirm_delivery: bool
