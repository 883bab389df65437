from datetime import datetime
from uuid import UUID

from fanfold.core.money import Currency
from fanfold.core.pagination import Page
from fanfold.core.schemas import Schema
from fanfold.orders.carriers import Tracking
from fanfold.orders.models import CancellationSource, OrderStatus
from fanfold.orders.schemas import FormattedAddress, OrderItemPreview, TimelineEntry
from fanfold.orders.search import OrderSearchQuery


class StaffOrderQuery(OrderSearchQuery):
    status: OrderStatus = OrderStatus.PAID


class StaffOrderSummary(Schema):
    id: UUID
    number: int
    status: OrderStatus
    shop_name: str
    items: list[OrderItemPreview]
    country_name: str
    paid_at: datetime


class StaffOrderPage(Page[StaffOrderSummary]):
    open_order_count: int


class StaffOrder(Schema):
    id: UUID
    number: int
    status: OrderStatus
    shop_name: str
    items: list[OrderItemPreview]
    currency: Currency
    total_minor: int
    weight_grams: int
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
