"""Calculates the available quantity of each cart line, and which limit bounds it."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, load_only

from fanfold.catalog.models import Product, Variant
from fanfold.catalog.stock import AVAILABLE_STOCK, IS_FOR_SALE, InsufficientStockError
from fanfold.checkout.quote_schemas import (
    MAX_LINE_QUANTITY,
    CartLineRequest,
    CartProblem,
    CartProblemCode,
)
from fanfold.core.clock import get_current_time
from fanfold.core.errors import InvalidInputError
from fanfold.orders.models import SOLD_OR_RESERVED_STATUSES, Order, OrderItem, OrderStatus
from fanfold.payments.models import IS_UNAPPROVED, Payment
from fanfold.pricing.config import get_pricing_config
from fanfold.pricing.shipping import (
    Destination,
    NotShippableError,
    check_product_is_shippable,
    get_shipping_route,
)
from fanfold.shops.models import Shop

UNAVAILABLE = CartProblem(
    code=CartProblemCode.UNAVAILABLE, message="This item is no longer available."
)

OFFERS = (
    select(Shop, Product, Variant, AVAILABLE_STOCK)
    .join_from(Variant, Product)
    .join(Shop)
    .where(Variant.id.in_(bindparam("variant_ids")), IS_FOR_SALE, Shop.suspended_at.is_(None))
    .options(load_only(Shop.slug, Shop.display_name, Shop.ship_from_country))
)
BUYER_UNITS = (
    select(OrderItem.product_id, OrderItem.variant_id, OrderItem.quantity, IS_UNAPPROVED)
    .join_from(OrderItem, Order)
    .join(Payment)
    .where(
        Order.buyer_id == bindparam("buyer_id"),
        Order.status.in_(bindparam("statuses")),
        IS_UNAPPROVED | OrderItem.product_id.in_(bindparam("limited_product_ids")),
    )
)


@dataclass(frozen=True)
class Offer:
    """A variant that is for sale."""

    shop: Shop
    product: Product
    variant: Variant
    stock: int


@dataclass(frozen=True)
class CheckedLine:
    request: CartLineRequest
    offer: Offer | None
    available_quantity: int
    problem: CartProblem | None
    limit_message: str | None = None


def check_lines(
    session: Session,
    buyer_id: UUID | None,
    lines: Sequence[CartLineRequest],
    destination: Destination,
) -> list[CheckedLine]:
    """Check the lines in order. Each uses up stock and purchase limit for the ones after it."""
    offer_by_variant_id = _load_offers(session, lines)
    products = [offer.product for offer in offer_by_variant_id.values()]
    releasable_by_variant_id, purchased_by_product_id = _count_units(session, buyer_id, products)
    requested_by_variant_id: Counter[UUID] = Counter()

    checked_lines = []
    for line in lines:
        offer = offer_by_variant_id.get(line.variant_id)
        if offer is None:
            checked_lines.append(CheckedLine(line, None, 0, UNAVAILABLE))
        elif problem := _find_product_problem(line, offer, destination):
            checked_lines.append(CheckedLine(line, offer, 0, problem))
        else:
            checked_lines.append(
                _check_quantity(
                    line,
                    offer,
                    stock=offer.stock + releasable_by_variant_id[line.variant_id],
                    requested_quantity=requested_by_variant_id[line.variant_id],
                    purchased_quantity=purchased_by_product_id[offer.product.id],
                )
            )
            requested_by_variant_id[line.variant_id] += line.quantity
            purchased_by_product_id[offer.product.id] += line.quantity
    return checked_lines


def _load_offers(session: Session, lines: Sequence[CartLineRequest]) -> dict[UUID, Offer]:
    rows = session.execute(OFFERS, {"variant_ids": [line.variant_id for line in lines]})
    offers = [Offer(*row) for row in rows]
    if len({offer.shop.id for offer in offers}) > 1:
        raise InvalidInputError("A cart can hold items from one shop only.")
    return {offer.variant.id: offer for offer in offers}


def _count_units(
    session: Session, buyer_id: UUID | None, products: Sequence[Product]
) -> tuple[Counter[UUID], Counter[UUID]]:
    """Return the buyer's releasable units by variant id, and purchased units by product id.

    Units of an unapproved checkout are releasable, because a new checkout replaces it. Purchased
    units are counted only for products that have a purchase limit.
    """
    releasable_by_variant_id: Counter[UUID] = Counter()
    purchased_by_product_id: Counter[UUID] = Counter()
    if buyer_id is None:
        return releasable_by_variant_id, purchased_by_product_id
    limited_product_ids = [product.id for product in products if product.purchase_limit]
    # Without a purchase limit, the query skips the buyer's order history.
    statuses = SOLD_OR_RESERVED_STATUSES if limited_product_ids else (OrderStatus.PENDING_PAYMENT,)
    rows = session.execute(
        BUYER_UNITS,
        {"buyer_id": buyer_id, "statuses": statuses, "limited_product_ids": limited_product_ids},
    )
    for product_id, variant_id, quantity, is_releasable in rows:
        if is_releasable:
            releasable_by_variant_id[variant_id] += quantity
        else:
            purchased_by_product_id[product_id] += quantity
    return releasable_by_variant_id, purchased_by_product_id


def _find_product_problem(
    line: CartLineRequest, offer: Offer, destination: Destination
) -> CartProblem | None:
    product = offer.product
    if product.release_at is not None and product.release_at > get_current_time():
        message = f"{product.title} isn't on sale yet."
        return CartProblem(code=CartProblemCode.NOT_RELEASED, message=message)
    if line.personalization_text and product.personalization_prompt is None:
        message = f"{product.title} can't be personalized."
        return CartProblem(code=CartProblemCode.NOT_PERSONALIZABLE, message=message)
    route = get_shipping_route(
        get_pricing_config(), product.tier, offer.shop.ship_from_country, destination
    )
    try:
        check_product_is_shippable(product, route)
    except NotShippableError as error:
        return CartProblem(code=CartProblemCode.NOT_SHIPPABLE, message=error.message)
    return None


def _check_quantity(
    line: CartLineRequest,
    offer: Offer,
    *,
    stock: int,
    requested_quantity: int,
    purchased_quantity: int,
) -> CheckedLine:
    """Apply the lower of the two bounds that stock and purchase limit set."""
    limit = offer.product.purchase_limit
    max_quantity = stock - requested_quantity
    if limit is not None and limit - purchased_quantity <= max_quantity:
        max_quantity = limit - purchased_quantity
        message = f"Limit of {limit} per fan"
        problem = CartProblem(code=CartProblemCode.PURCHASE_LIMIT_EXCEEDED, message=message)
    else:
        message = InsufficientStockError(line.variant_id, stock).message
        problem = CartProblem(code=CartProblemCode.INSUFFICIENT_STOCK, message=message)
    return CheckedLine(
        line,
        offer,
        available_quantity=min(max(max_quantity, 0), MAX_LINE_QUANTITY),
        problem=problem if line.quantity > max_quantity else None,
        limit_message=message,
    )
