"""A checkout, and the state of its payment."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from fanfold.checkout.quote_schemas import CartRequest, Quote
from fanfold.core.addresses import Address
from fanfold.core.errors import ErrorResponse
from fanfold.core.money import Currency
from fanfold.core.schemas import RequestSchema, Schema
from fanfold.integrations.sepa.accounts import AccountHolderName, Iban
from fanfold.orders.models import OrderStatus
from fanfold.orders.schemas import OrderItemEdition
from fanfold.payments.models import PaymentMethod, PaymentStatus


class SepaMandateRequest(RequestSchema):
    holder_name: AccountHolderName
    iban: Iban
    is_accepted: bool

    @field_validator("is_accepted")
    @classmethod
    def require_acceptance(cls, is_accepted: bool) -> bool:
        if not is_accepted:
            raise ValueError("Accept the mandate to pay by direct debit.")
        return is_accepted


class CreateOrderRequest(CartRequest):
    shipping_address: Address
    payment_method: PaymentMethod
    sepa_mandate: SepaMandateRequest | None = None
    expected_total_minor: Annotated[int, Field(ge=0, le=2**53 - 1)]
    ref: Annotated[str, Field(max_length=2000)] | None = Field(
        default=None, description="The `ref` of the shop link. An unknown value counts as direct."
    )


class CreateOrderHeaders(RequestSchema):
    idempotency_key: str = Field(
        alias="Idempotency-Key",
        min_length=1,
        max_length=100,
        description="Reuse it only to retry the same body. A new attempt needs a new key.",
    )


class QuoteChangedResponse(ErrorResponse):
    """`code` is `total_changed` or a CartProblemCode."""

    quote: Quote


class CheckoutShop(Schema):
    slug: str
    display_name: str


class CheckoutItem(Schema):
    title: str
    variant_label: str
    image_url: str
    quantity: int
    personalization_text: str | None
    edition: OrderItemEdition | None


class CheckoutOrder(Schema):
    id: UUID
    number: int
    status: OrderStatus
    total_minor: int
    items: list[CheckoutItem]


class SepaDebitNotice(Schema):
    mandate_reference: str
    masked_iban: str
    collection_date: date


class PaymentState(Schema):
    order_id: UUID = Field(description="The first of `orders`. Any of them names the payment.")
    method: PaymentMethod
    status: PaymentStatus
    failure_reason: str | None
    currency: Currency
    total_minor: int
    paypal_order_id: str | None
    approval_url: str | None = Field(description="The page to open, while the buyer can approve.")
    return_url: str = Field(description="The prefix of the URL that opens after approval.")
    cancel_url: str = Field(description="The prefix of the URL that opens after cancellation.")
    expires_at: datetime
    server_time: datetime
    sepa_debit: SepaDebitNotice | None
    shop: CheckoutShop
    orders: list[CheckoutOrder]


class ShippingAddressRequest(RequestSchema):
    shipping_address: Address


class LastShippingAddress(Schema):
    address: Address | None
