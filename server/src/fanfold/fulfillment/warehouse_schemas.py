from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from fanfold.core.pagination import PageQuery
from fanfold.core.schemas import SINGLE_LINE, ClientGeneratedId, RequestSchema, Schema
from fanfold.fulfillment.models import StockCorrectionReason


class WarehouseStockQuery(PageQuery):
    search: Annotated[
        str, Field(max_length=100, description="Part of a product's title or a shop's name.")
    ] = ""


class StockCorrectionRequest(RequestSchema):
    """`quantity` is the number of units to remove. The creator sees the reason and the note."""

    id: ClientGeneratedId
    quantity: Annotated[int, Field(ge=1, le=1_000_000)]
    reason: StockCorrectionReason
    note: Annotated[str, Field(max_length=300), SINGLE_LINE]

    @field_validator("note")
    @classmethod
    def require_note_for_other_reason(cls, note: str, info: ValidationInfo) -> str:
        if not note and info.data.get("reason") is StockCorrectionReason.OTHER:
            raise ValueError("Say what happened to these units.")
        return note


class WarehouseVariant(Schema):
    """`incomingQuantity` counts the units of shipments that have not been received."""

    id: UUID
    label: str
    fulfillment_stock: int
    incoming_quantity: int
    is_low_stock: bool
    can_request_kit: bool


class CreatorWarehouseProduct(Schema):
    id: UUID
    title: str
    thumbnail_url: str | None
    variants: list[WarehouseVariant]


class StaffWarehouseProduct(Schema):
    id: UUID
    title: str
    shop_name: str
    thumbnail_url: str | None
    variants: list[WarehouseVariant]


class StockCorrectionSummary(Schema):
    id: UUID
    variant_id: UUID
    title: str
    variant_label: str
    quantity: int
    reason: StockCorrectionReason
    note: str
    created_at: datetime
