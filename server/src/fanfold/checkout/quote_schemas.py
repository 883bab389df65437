"""The request and response bodies of a quote."""

from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanfold.core.countries import CountryCode
from fanfold.core.money import Currency
from fanfold.core.schemas import RequestSchema, Schema
from fanfold.payments.models import PaymentMethod

MAX_LINE_COUNT = 50
MAX_LINE_QUANTITY = 999
MAX_PERSONALIZATION_LENGTH = 200


class CartLineRequest(RequestSchema):
    variant_id: UUID
    quantity: Annotated[int, Field(ge=1, le=MAX_LINE_QUANTITY)]
    personalization_text: Annotated[str, Field(max_length=MAX_PERSONALIZATION_LENGTH)] | None = None


class CartRequest(RequestSchema):
    lines: Annotated[list[CartLineRequest], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    currency: Currency
    discount_code: Annotated[str, Field(max_length=100)] | None = None


class QuoteRequest(CartRequest):
    country: CountryCode
    postal_code: Annotated[str, Field(max_length=100)] | None = None


class CartProblemCode(StrEnum):
    UNAVAILABLE = auto()
    NOT_RELEASED = auto()
    NOT_PERSONALIZABLE = auto()
    NOT_SHIPPABLE = auto()
    INSUFFICIENT_STOCK = auto()
    PURCHASE_LIMIT_EXCEEDED = auto()


class CartProblem(Schema):
    code: CartProblemCode
    message: str


class QuotedProduct(Schema):
    id: UUID
    title: str
    variant_label: str
    image_url: str
    price_minor: int = Field(description="The unit price that the catalog shows.")
    line_total_minor: int = Field(description="`priceMinor` times the line's quantity.")


class QuotedLine(Schema):
    variant_id: UUID
    product: QuotedProduct | None = Field(description="Null if it is no longer for sale.")
    available_quantity: int = Field(
        description="What stock and purchase limit leave for this line after the earlier lines."
    )
    limit_message: str | None = Field(
        description="Why the quantity stops there. Null if the product itself cannot be bought."
    )
    problem: CartProblem | None


class QuoteTotals(Schema):
    """`totalMinor` = items - discount + shipping + VAT + duties."""

    items_minor: int
    discount_minor: int
    subtotal_minor: int = Field(description="Items less discount.")
    shipping_minor: int
    vat_minor: int
    duties_minor: int
    total_minor: int
    vat_rate: float = Field(description="In percent.")


class QuotedParcel(Schema):
    variant_ids: list[UUID]
    crosses_customs_border: bool
    totals: QuoteTotals


class AppliedDiscount(Schema):
    code: str
    percent: int


class PaymentMethodOption(Schema):
    method: PaymentMethod
    unavailable_reason: str | None = Field(description="Null if the buyer can use the method.")
    mandate_text: str | None = Field(description="What the buyer accepts to pay by SEPA.")


class Quote(Schema):
    currency: Currency
    lines: list[QuotedLine] = Field(description="In the order of the request's lines.")
    cart_total_minor: int = Field(description="The sum of `lineTotalMinor` without problem lines.")
    prices_include_vat: bool = Field(description="Applies to `lines` and `cartTotalMinor`.")
    problem: CartProblem | None = Field(description="The first reason that prevents checkout.")
    parcels: list[QuotedParcel] = Field(description="Of the lines that have no problem.")
    totals: QuoteTotals | None = Field(description="Null if there is no parcel.")
    discount: AppliedDiscount | None
    discount_error: str | None = Field(description="Why the request's code is not applied.")
    payment_methods: list[PaymentMethodOption]
    seller_name: str
    return_window_days: int
