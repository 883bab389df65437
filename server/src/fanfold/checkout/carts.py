"""Checks and prices a cart. A quote shows the result, and a checkout stores it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.checkout.availability import CheckedLine, check_lines
from fanfold.checkout.quote_schemas import CartProblem, CartProblemCode, CartRequest
from fanfold.core.money import Currency
from fanfold.discounts.models import DiscountCode, DiscountCodeStatus
from fanfold.discounts.service import UnusableDiscountCodeError, get_usable_discount_code
from fanfold.orders.models import Order
from fanfold.payments.models import IS_UNAPPROVED, Payment
from fanfold.pricing.config import get_pricing_config
from fanfold.pricing.quotes import ParcelQuote, QuoteLine, calculate_quote
from fanfold.pricing.shipping import Destination, NotShippableError


@dataclass(frozen=True)
class DiscountResult:
    code: DiscountCode | None = None
    error: UnusableDiscountCodeError | None = None

    @property
    def code_id(self) -> UUID | None:
        return self.code.id if self.code else None


@dataclass(frozen=True)
class PricedCart:
    destination: Destination
    currency: Currency
    lines: Sequence[CheckedLine]
    discount: DiscountResult
    # Of the lines that have no problem.
    parcels: Sequence[ParcelQuote]
    problem: CartProblem | None

    @property
    def total_minor(self) -> int:
        return sum(parcel.total_minor for parcel in self.parcels)

    @property
    def priced_lines(self) -> list[QuoteLine]:
        return [item.line for parcel in self.parcels for item in parcel.items]


def price_cart(
    session: Session, buyer_id: UUID | None, request: CartRequest, destination: Destination
) -> PricedCart:
    lines = check_lines(session, buyer_id, request.lines, destination)
    problem = next((line.problem for line in lines if line.problem), None)
    shop = next((line.offer.shop for line in lines if line.offer), None)
    if shop is None:
        return PricedCart(destination, request.currency, lines, DiscountResult(), [], problem)

    discount = _find_discount(session, buyer_id, shop.id, request.discount_code)
    try:
        parcels = calculate_quote(
            get_pricing_config(),
            _select_buyable_lines(lines),
            shop_country=shop.ship_from_country,
            destination=destination,
            currency=request.currency,
            discount_percent=discount.code.percent if discount.code else 0,
        )
    except NotShippableError as error:
        parcels = []
        problem = problem or CartProblem(code=CartProblemCode.NOT_SHIPPABLE, message=error.message)
    return PricedCart(destination, request.currency, lines, discount, parcels, problem)


def _select_buyable_lines(lines: Sequence[CheckedLine]) -> list[QuoteLine]:
    return [
        QuoteLine(
            line.offer.product,
            line.offer.variant,
            line.request.quantity,
            line.request.personalization_text or None,
        )
        for line in lines
        if line.offer and not line.problem
    ]


def _find_discount(
    session: Session, buyer_id: UUID | None, shop_id: UUID, text: str | None
) -> DiscountResult:
    if not text:
        return DiscountResult()
    try:
        return DiscountResult(code=get_usable_discount_code(session, shop_id, text))
    except UnusableDiscountCodeError as error:
        # The last use may belong to the buyer's unapproved checkout, which a new one replaces.
        held_code = session.scalar(
            select(DiscountCode)
            .join(Order)
            .join(Order.payment)
            .where(Payment.buyer_id == buyer_id, Payment.shop_id == shop_id, IS_UNAPPROVED)
            .where(DiscountCode.code == text.upper())
        )
        if held_code and held_code.status is DiscountCodeStatus.EXHAUSTED:
            return DiscountResult(code=held_code)
        return DiscountResult(error=error)
