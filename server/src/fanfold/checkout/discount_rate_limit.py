"""Limits the guessing of discount codes in quotes. Only unknown codes count."""

from dataclasses import replace

from flask import g
from flask_jwt_extended import get_jwt_identity
from flask_limiter import RateLimitExceeded
from flask_limiter.util import get_remote_address

from fanfold.checkout.carts import DiscountResult, PricedCart
from fanfold.core.rate_limits import limiter
from fanfold.discounts.service import UnknownDiscountCodeError, UnusableDiscountCodeError
from fanfold.settings import get_settings

UNKNOWN_CODE_LIMIT = limiter.limit(
    lambda: get_settings().rate_limits.unknown_discount_codes,
    key_func=lambda: get_jwt_identity() or get_remote_address(),
    deduct_when=lambda _response: g.get("is_discount_code_unknown", False),
)


def is_unknown_code_limit_reached() -> bool:
    try:
        with UNKNOWN_CODE_LIMIT:
            return False
    except RateLimitExceeded:
        return True


def count_unknown_code(cart: PricedCart) -> None:
    g.is_discount_code_unknown = isinstance(cart.discount.error, UnknownDiscountCodeError)


def add_rate_limit_error(cart: PricedCart) -> PricedCart:
    error = UnusableDiscountCodeError("Too many codes tried. Wait a while and try again.")
    return replace(cart, discount=DiscountResult(error=error))
