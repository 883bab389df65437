from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, request
from sqlalchemy.orm import Session

from fanfold.auth.access import find_current_user, require_user
from fanfold.checkout.carts import price_cart
from fanfold.checkout.discount_rate_limit import (
    add_rate_limit_error,
    count_unknown_code,
    is_unknown_code_limit_reached,
)
from fanfold.checkout.payment_states import build_payment_state, load_payment_orders
from fanfold.checkout.quote_schemas import Quote, QuoteRequest
from fanfold.checkout.quotes import build_quote
from fanfold.checkout.reservations import Checkout
from fanfold.checkout.schemas import (
    CreateOrderHeaders,
    CreateOrderRequest,
    LastShippingAddress,
    PaymentState,
    QuoteChangedResponse,
    ShippingAddressRequest,
)
from fanfold.checkout.service import (
    capture_approved_payment,
    find_last_shipping_address,
    get_own_payment,
    release_unapproved_payment,
    start_checkout,
)
from fanfold.core.addresses import Address, normalize_address, normalize_postal_code
from fanfold.core.api import api_route
from fanfold.core.rate_limits import limit_per_user
from fanfold.pricing.shipping import Destination

blueprint = Blueprint("checkout", __name__)


@api_route(blueprint, "POST", "/quotes", authentication="optional")
def create_quote(session: Session, json: QuoteRequest) -> Quote:
    """Price a cart and report what prevents its checkout. Nothing is reserved."""
    # Past the limit, a valid code is ignored too. Otherwise the response would still reveal it.
    is_code_ignored = bool(json.discount_code) and is_unknown_code_limit_reached()
    if is_code_ignored:
        json.discount_code = None
    user = find_current_user(session)
    buyer_id = user.id if user else None
    postal_code = normalize_postal_code(json.country, json.postal_code or "")
    cart = price_cart(session, buyer_id, json, Destination(json.country, postal_code))
    count_unknown_code(cart)
    return build_quote(session, buyer_id, add_rate_limit_error(cart) if is_code_ignored else cart)


@api_route(
    blueprint,
    "POST",
    "/orders",
    status=HTTPStatus.CREATED,
    error_schemas={HTTPStatus.CONFLICT: QuoteChangedResponse},
)
@limit_per_user(lambda limits: limits.orders)
def create_order(
    session: Session, json: CreateOrderRequest, headers: CreateOrderHeaders
) -> PaymentState:
    """Reserve the cart as one payment with one order per parcel.

    It replaces the buyer's unapproved checkout at the same shop. After a 503 or a timeout, repeat
    the request with the same key.
    """
    buyer = require_user(session)
    address = normalize_address(json.shipping_address, "shippingAddress")
    checkout = Checkout(
        buyer_id=buyer.id,
        idempotency_key=headers.idempotency_key,
        request=json.model_copy(update={"shipping_address": address}),
        ip_address=request.remote_addr,
    )
    return start_checkout(session, checkout)


@api_route(blueprint, "GET", "/orders/<uuid:order_id>/payment")
def get_payment_state(session: Session, order_id: UUID) -> PaymentState:
    """Return the stored state of the order's payment, without asking PayPal."""
    payment = get_own_payment(session, require_user(session).id, order_id)
    return build_payment_state(session, load_payment_orders(session, payment.id))


@api_route(blueprint, "POST", "/orders/<uuid:order_id>/confirm")
def confirm_order(session: Session, order_id: UUID) -> PaymentState:
    """Capture the order's payment if the buyer has approved it. It is safe to repeat.

    A decline is a 200 with the status `failed`. `capturing` means that the result is not known
    yet, and `pending` that the buyer has not approved or that the SEPA debit is outstanding.
    """
    payment = get_own_payment(session, require_user(session).id, order_id)
    capture_approved_payment(session, payment)
    return build_payment_state(session, load_payment_orders(session, payment.id))


@api_route(blueprint, "POST", "/orders/<uuid:order_id>/abandon")
def abandon_payment(session: Session, order_id: UUID) -> PaymentState:
    """Release the reservation, unless a capture has started or a SEPA mandate is signed."""
    payment = get_own_payment(session, require_user(session).id, order_id)
    release_unapproved_payment(session, payment.id)
    return build_payment_state(session, load_payment_orders(session, payment.id))


@api_route(blueprint, "GET", "/checkout/address")
def get_last_shipping_address(session: Session) -> LastShippingAddress:
    """Return the address of the buyer's latest checkout."""
    address = find_last_shipping_address(session, require_user(session).id)
    return LastShippingAddress(address=address)


@api_route(blueprint, "POST", "/checkout/address/normalize")
def normalize_shipping_address(session: Session, json: ShippingAddressRequest) -> Address:
    """Apply the country's address rules as `POST /orders` does, and store nothing."""
    require_user(session)
    return normalize_address(json.shipping_address, "shippingAddress")
