"""Values from which the fan's, the creator's and the staff's views of an order are composed."""

from datetime import datetime
from uuid import UUID

from fanfold.core.addresses import Address
from fanfold.core.schemas import Schema
from fanfold.orders.carriers import Carrier
from fanfold.orders.models import OrderStatus


class OrderItemPreview(Schema):
    id: UUID
    title: str
    variant_label: str
    image_url: str
    quantity: int


class OrderItemEdition(Schema):
    # One for each unit.
    numbers: list[int]
    size: int


class TimelineEntry(Schema):
    status: OrderStatus
    occurred_at: datetime


class FormattedAddress(Schema):
    # For display, in the order of the address's country.
    lines: list[str]
    # For copying into a carrier's form.
    fields: Address


class CarrierOption(Schema):
    carrier: Carrier
    name: str


class CarrierList(Schema):
    items: list[CarrierOption]
