from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from fanfold.core.money import Currency
from fanfold.core.pagination import PageQuery
from fanfold.core.schemas import RequestSchema, Schema
from fanfold.messaging.models import ThreadRole
from fanfold.orders.models import OrderStatus

MAX_MESSAGE_LENGTH = 1000
MAX_SEQUENCE_NUMBER = 2**31 - 1


class SendRestriction(StrEnum):
    BLOCKED_BY_YOU = auto()
    # The other side's block, a deleted account and a suspended shop look the same.
    UNAVAILABLE = auto()


class OpenThreadRequest(RequestSchema):
    """The origin of the thread. Exactly one field is set."""

    shop_slug: Annotated[str, Field(min_length=1, max_length=30)] | None = None
    product_id: UUID | None = None
    order_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_origin(self) -> Self:
        origins = [self.shop_slug, self.product_id, self.order_id]
        if sum(origin is not None for origin in origins) != 1:
            raise ValueError("Set exactly one of shopSlug, productId and orderId.")
        return self


class ThreadListQuery(PageQuery):
    role: ThreadRole
    unread_only: bool = False


class SendMessageRequest(RequestSchema):
    client_message_id: Annotated[str, Field(min_length=1, max_length=64)]
    text: Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    product_id: UUID | None = None
    order_id: UUID | None = None


class MarkThreadReadRequest(RequestSchema):
    """Names the newest message on screen, so that one not yet fetched stays unread."""

    sequence_number: Annotated[int, Field(ge=1, le=MAX_SEQUENCE_NUMBER)]


class ThreadShop(Schema):
    """What a fan sees of the other side."""

    type: Literal["shop"] = "shop"
    display_name: str
    slug: str
    avatar_url: str | None
    accent_color: str


class ThreadFan(Schema):
    """What a creator sees of the other side."""

    type: Literal["fan"] = "fan"
    display_name: str


class ThreadSummary(Schema):
    id: UUID
    counterpart: ThreadShop | ThreadFan
    last_message_text: str
    last_message_at: datetime
    is_last_message_own: bool
    unread_count: int


class ThreadDetail(Schema):
    id: UUID
    role: ThreadRole
    counterpart: ThreadShop | ThreadFan
    unread_count: int
    can_send: bool
    send_restriction: SendRestriction | None


class UnreadCounts(Schema):
    """The number of unread messages in each role."""

    creator: int
    fan: int


class MessageProduct(Schema):
    id: UUID
    title: str
    thumbnail_url: str


class MessageOrder(Schema):
    id: UUID
    number: int


class ThreadMessage(Schema):
    id: UUID
    sequence_number: int
    # None on the other side's messages.
    client_message_id: str | None
    is_own: bool
    text: str
    product: MessageProduct | None
    order: MessageOrder | None
    sent_at: datetime


class ThreadOrder(Schema):
    id: UUID
    number: int
    status: OrderStatus
    # Of the first item.
    title: str
    thumbnail_url: str
    total_minor: int
    currency: Currency
    created_at: datetime
