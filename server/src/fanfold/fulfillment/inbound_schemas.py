from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field

from fanfold.core.pagination import Page, PageQuery
from fanfold.core.schemas import ClientGeneratedId, RequestSchema, Schema
from fanfold.fulfillment.models import InboundShipmentStatus
from fanfold.orders.carriers import Tracking
from fanfold.orders.schemas import FormattedAddress

MAX_LINE_COUNT = 100
MAX_LINE_QUANTITY = 10_000


class RequestedKitLine(RequestSchema):
    variant_id: UUID
    quantity: Annotated[int, Field(ge=1, le=MAX_LINE_QUANTITY)]


class CountedKitLine(RequestSchema):
    variant_id: UUID
    received_quantity: Annotated[int, Field(ge=0, le=MAX_LINE_QUANTITY)]


LineT = TypeVar("LineT", RequestedKitLine, CountedKitLine)


def reject_repeated_variants(lines: list[LineT]) -> list[LineT]:
    if len({line.variant_id for line in lines}) < len(lines):
        raise ValueError("List each item only once.")
    return lines


KitLines = Annotated[
    list[LineT],
    Field(min_length=1, max_length=MAX_LINE_COUNT),
    AfterValidator(reject_repeated_variants),
]


class KitRequest(RequestSchema):
    id: ClientGeneratedId
    lines: KitLines[RequestedKitLine]


class ReceiveInboundRequest(RequestSchema):
    lines: KitLines[CountedKitLine]


class StaffInboundQuery(PageQuery):
    status: InboundShipmentStatus | None = None
    search: Annotated[
        str, Field(max_length=100, description="A kit's number or barcode, or a shop's name.")
    ] = ""


class InboundLine(Schema):
    """`difference` is `receivedQuantity` less `quantity`. Both are null until the count."""

    variant_id: UUID
    product_id: UUID
    title: str
    variant_label: str
    thumbnail_url: str | None
    quantity: int
    received_quantity: int | None
    difference: int | None


class InboundContents(Schema):
    lines: list[InboundLine]
    quantity: int
    received_quantity: int | None
    has_difference: bool


class InboundTimelineStep(Schema):
    """`reachedAt` is null for a step that has not been reached."""

    status: InboundShipmentStatus
    reached_at: datetime | None


class CreatorInboundShipment(Schema):
    id: UUID
    number: int
    status: InboundShipmentStatus
    contents: InboundContents
    timeline: list[InboundTimelineStep]
    kit_tracking: Tracking | None
    inbound_tracking: Tracking | None
    created_at: datetime
    updated_at: datetime
    can_cancel: bool
    can_set_tracking: bool
    can_print_return_label: bool


class StaffInboundSummary(Schema):
    id: UUID
    number: int
    status: InboundShipmentStatus
    shop_name: str
    contents: InboundContents
    created_at: datetime
    updated_at: datetime


class InboundStatusCounts(Schema):
    kit_requested: int = 0
    kit_sent: int = 0
    in_transit: int = 0


class StaffInboundPage(Page[StaffInboundSummary]):
    counts: InboundStatusCounts


class StaffInboundShipment(Schema):
    """`kitAddress` is the creator's return address, and null once the kit is sent."""

    id: UUID
    number: int
    status: InboundShipmentStatus
    shop_name: str
    kit_address: FormattedAddress | None
    contents: InboundContents
    timeline: list[InboundTimelineStep]
    kit_tracking: Tracking | None
    inbound_tracking: Tracking | None
    can_send_kit: bool
    can_correct_kit_tracking: bool
    can_receive: bool
