"""Creates the payment and orders of a checkout and reserves their stock, in one transaction."""

import hmac
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from fanfold.auth.users import lock_user
from fanfold.catalog.models import Variant
from fanfold.catalog.stock import InsufficientStockError, reserve_stock
from fanfold.checkout import failure_reasons
from fanfold.checkout.carts import PricedCart, price_cart
from fanfold.checkout.errors import IdempotencyKeyReusedError, QuoteChangedError
from fanfold.checkout.order_building import build_order
from fanfold.checkout.payment_states import load_payment_orders
from fanfold.checkout.quote_schemas import CartProblem, CartProblemCode
from fanfold.checkout.quotes import build_quote
from fanfold.checkout.schemas import CreateOrderRequest
from fanfold.checkout.sepa import add_sepa_payment, calculate_sepa_timeout, find_duplicate_debit
from fanfold.checkout.settlement import release_locked_payment
from fanfold.core.clock import get_current_time
from fanfold.core.database import select_for_update
from fanfold.discounts.models import DiscountCode
from fanfold.discounts.service import claim_discount_use
from fanfold.orders.locks import lock_payment_orders
from fanfold.orders.models import Order
from fanfold.orders.settlement import sum_quantities
from fanfold.payments.models import IS_UNAPPROVED, Payment, PaymentMethod
from fanfold.pricing.shipping import Destination
from fanfold.settings import get_settings
from fanfold.shops.models import Shop

RESERVATION_DURATION = timedelta(minutes=30)

LOCKED_EARLIER_PAYMENTS = (
    select_for_update(Payment)
    .where(Payment.buyer_id == bindparam("buyer_id"))
    .where(IS_UNAPPROVED | (Payment.idempotency_key == bindparam("idempotency_key")))
    .order_by(Payment.id)
)


@dataclass(frozen=True, kw_only=True)
class Checkout:
    buyer_id: UUID
    idempotency_key: str
    # Its shipping address is normalized.
    request: CreateOrderRequest
    ip_address: str | None


def reserve_checkout(session: Session, checkout: Checkout) -> Sequence[Order]:
    """Return the new orders, or those of the earlier request that `checkout` repeats.

    They have the relationships that `load_payment_orders` loads.
    """
    # Serializes the buyer's checkouts, so that each counts the earlier ones against the limits.
    lock_user(session, checkout.buyer_id)
    parameters = {"buyer_id": checkout.buyer_id, "idempotency_key": checkout.idempotency_key}
    earlier_payments = session.scalars(LOCKED_EARLIER_PAYMENTS, parameters).all()
    if repeated_payment := _find_repeated_payment(session, earlier_payments, checkout):
        return load_payment_orders(session, repeated_payment.id)

    cart = _price_buyable_cart(session, checkout)
    payment = _add_payment(session, checkout, cart)
    for earlier_payment in earlier_payments:
        if earlier_payment.shop_id == payment.shop_id:
            _release_replaced_payment(session, earlier_payment, cart)

    discount_code_id = cart.discount.code_id
    if discount_code_id is not None:
        claim_discount_use(session, discount_code_id)
    shop = session.get_one(Shop, payment.shop_id)
    orders = [
        build_order(payment, shop, parcel, checkout.request, discount_code_id)
        for parcel in cart.parcels
    ]
    # The stock comes first, because its lock keeps a variant from being deleted under its item.
    _reserve_order_stock(session, checkout, orders)
    session.add_all(orders)
    return orders


def _find_repeated_payment(
    session: Session, payments: Sequence[Payment], checkout: Checkout
) -> Payment | None:
    for payment in payments:
        if payment.idempotency_key == checkout.idempotency_key:
            if payment.request_digest != _calculate_digest(checkout.request):
                raise IdempotencyKeyReusedError
            return payment
    if checkout.request.payment_method is PaymentMethod.SEPA:
        return find_duplicate_debit(session, checkout.buyer_id, _calculate_digest(checkout.request))
    return None


def _calculate_digest(request: CreateOrderRequest) -> str:
    # The key prevents guessing the address or the IBAN from the stored digest.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, request.model_dump_json().encode(), "sha256").hexdigest()


def _price_checkout(session: Session, checkout: Checkout) -> PricedCart:
    address = checkout.request.shipping_address
    destination = Destination(address.country, address.postal_code)
    return price_cart(session, checkout.buyer_id, checkout.request, destination)


def _price_buyable_cart(session: Session, checkout: Checkout) -> PricedCart:
    cart = _price_checkout(session, checkout)
    if cart.discount.error is not None:
        raise cart.discount.error
    if cart.problem is not None or cart.total_minor != checkout.request.expected_total_minor:
        raise QuoteChangedError(build_quote(session, checkout.buyer_id, cart))
    return cart


def _add_payment(session: Session, checkout: Checkout, cart: PricedCart) -> Payment:
    now = get_current_time()
    request = checkout.request
    is_sepa = request.payment_method is PaymentMethod.SEPA
    payment = Payment(
        buyer_id=checkout.buyer_id,
        shop_id=cart.priced_lines[0].product.shop_id,
        idempotency_key=checkout.idempotency_key,
        request_digest=_calculate_digest(request),
        method=request.payment_method,
        currency=cart.currency,
        total_minor=cart.total_minor,
        created_at=now,
        expires_at=calculate_sepa_timeout(now) if is_sepa else now + RESERVATION_DURATION,
    )
    if is_sepa:
        add_sepa_payment(session, payment, cart, request.sepa_mandate, checkout.ip_address)
    else:
        session.add(payment)
    return payment


def _reserve_order_stock(session: Session, checkout: Checkout, orders: Sequence[Order]) -> None:
    try:
        reserve_stock(session, sum_quantities(orders))
    except InsufficientStockError as error:
        # Another buyer took the stock after the cart was priced.
        session.rollback()
        problem = CartProblem(code=CartProblemCode.INSUFFICIENT_STOCK, message=error.message)
        cart = replace(_price_checkout(session, checkout), problem=problem)
        raise QuoteChangedError(build_quote(session, checkout.buyer_id, cart)) from error


def _release_replaced_payment(session: Session, payment: Payment, cart: PricedCart) -> None:
    """Release within the new checkout's transaction, so that nobody else can take the stock."""
    orders = lock_payment_orders(session, payment.id)
    # Releasing and then reserving would take these locks out of id order, and could deadlock.
    code_ids = [orders[0].discount_code_id, cart.discount.code_id]
    session.execute(
        select_for_update(DiscountCode)
        .where(DiscountCode.id.in_(code_ids))
        .order_by(DiscountCode.id)
    )
    variant_ids = [item.variant_id for order in orders for item in order.items]
    variant_ids += [line.variant.id for line in cart.priced_lines]
    session.execute(
        select_for_update(Variant).where(Variant.id.in_(variant_ids)).order_by(Variant.id)
    )
    release_locked_payment(session, payment, failure_reasons.REPLACED)
