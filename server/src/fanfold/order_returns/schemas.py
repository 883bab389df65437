from collections import Counter
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanfold.catalog.models import Tier
from fanfold.core.money import Currency
from fanfold.core.pagination import Page
from fanfold.core.schemas import RequestSchema, Schema
from fanfold.order_returns.models import OrderReturnStatus
from fanfold.orders.carriers import Tracking
from fanfold.orders.schemas import FormattedAddress, OrderItemPreview
from fanfold.orders.search import OrderSearchQuery


class WithdrawalItem(RequestSchema):
    order_item_id: UUID
    quantity: Annotated[int, Field(ge=1, le=10_000)]


class WithdrawalRequest(RequestSchema):
    items: Annotated[list[WithdrawalItem], Field(min_length=1, max_length=100)]

    def sum_quantities(self) -> Counter[UUID]:
        quantities: Counter[UUID] = Counter()
        for item in self.items:
            quantities[item.order_item_id] += item.quantity
        return quantities


class RejectReturnRequest(RequestSchema):
    reason: Annotated[str, Field(min_length=1, max_length=500)]


class FanOrderReturn(Schema):
    id: UUID
    status: OrderReturnStatus
    items: list[OrderItemPreview]
    currency: Currency
    refund_minor: int | None
    rejection_reason: str | None
    created_at: datetime
    resolved_at: datetime | None
    can_print_label: bool


class FanReturnOverview(Schema):
    """An order's returns, and what its buyer can still withdraw from."""

    returns: list[FanOrderReturn]
    can_withdraw: bool
    # True before shipping, when a withdrawal must list every item and cancels the order.
    is_cancellation: bool
    # Each quantity is the most that a withdrawal may list.
    returnable_items: list[OrderItemPreview]
    # None until delivery.
    return_deadline: datetime | None
    warehouse_address: FormattedAddress


class CreatorOrderReturn(Schema):
    id: UUID
    status: OrderReturnStatus
    items: list[OrderItemPreview]
    is_awaiting_forwarding: bool
    forwarding_tracking: Tracking | None
    created_at: datetime
    resolved_at: datetime | None


class CreatorOrderReturnList(Schema):
    items: list[CreatorOrderReturn]


class StaffReturnFilter(StrEnum):
    REQUESTED = auto()
    AWAITING_FORWARDING = auto()
    REFUNDED = auto()
    REJECTED = auto()


class StaffReturnQuery(OrderSearchQuery):
    status: StaffReturnFilter = StaffReturnFilter.REQUESTED


class StaffOrderReturnSummary(Schema):
    id: UUID
    order_number: int
    shop_name: str
    tier: Tier
    status: OrderReturnStatus
    is_awaiting_forwarding: bool
    items: list[OrderItemPreview]
    created_at: datetime


class StaffOrderReturnPage(Page[StaffOrderReturnSummary]):
    requested_count: int
    awaiting_forwarding_count: int


class StaffOrderReturn(StaffOrderReturnSummary):
    """`forwardingAddress` is the creator's, and is null unless the return awaits forwarding."""

    currency: Currency
    # What was refunded, or what would be. None if the return cannot be refunded.
    refund_minor: int | None
    rejection_reason: str | None
    is_payment_reversed: bool
    forwarding_address: FormattedAddress | None
    forwarding_tracking: Tracking | None
    resolved_at: datetime | None
    can_refund: bool
    can_reject: bool
