from datetime import datetime
from uuid import UUID

from fanfold.catalog.models import Tier
from fanfold.core.money import Currency
from fanfold.core.pagination import Page, PageQuery
from fanfold.core.schemas import Schema
from fanfold.ledger.balances import ClearingStatus
from fanfold.orders.carriers import Tracking
from fanfold.orders.models import CancellationSource, OrderStatus
from fanfold.orders.schemas import (
    FormattedAddress,
    OrderItemEdition,
    OrderItemPreview,
    TimelineEntry,
)


class CreatorOrderQuery(PageQuery):
    status: OrderStatus | None = None


class CreatorOrderSummary(Schema):
    id: UUID
    number: int
    status: OrderStatus
    tier: Tier
    items: list[OrderItemPreview]
    country_name: str
    currency: Currency
    revenue_minor: int
    paid_at: datetime


class CreatorOrderPage(Page[CreatorOrderSummary]):
    """`open_order_count` ignores the status filter. Only the first page has it."""

    open_order_count: int | None


class CreatorOrderItem(Schema):
    id: UUID
    title: str
    variant_label: str
    image_url: str
    quantity: int
    revenue_minor: int
    personalization_text: str | None
    edition: OrderItemEdition | None


class CreatorOrderEarnings(Schema):
    """`netMinor` is revenue plus shipping and duties, less the fee and `refundedMinor`."""

    currency: Currency
    revenue_minor: int
    shipping_and_duties_minor: int
    fee_minor: int
    # Includes what a payment reversal took back.
    refunded_minor: int
    net_minor: int
    clearing_status: ClearingStatus
    clears_at: datetime | None


class CreatorOrder(Schema):
    """`shippingAddress` and `tracking` are null for Premium, and once they are no longer needed."""

    id: UUID
    number: int
    status: OrderStatus
    tier: Tier
    items: list[CreatorOrderItem]
    earnings: CreatorOrderEarnings
    is_payment_reversed: bool
    country_name: str
    crosses_customs_border: bool
    shipping_address: FormattedAddress | None
    sender_address: FormattedAddress
    tracking: Tracking | None
    timeline: list[TimelineEntry]
    cancellation_source: CancellationSource | None
    can_ship: bool
    can_cancel: bool
    can_correct_tracking: bool
    can_print_documents: bool
