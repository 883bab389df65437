from decimal import Decimal

from fanfold.catalog.models import Product, Tier, Variant
from fanfold.core.money import Currency
from fanfold.pricing.config import PricingConfig
from fanfold.pricing.quotes import QuoteLine, calculate_quote
from fanfold.pricing.shipping import Destination
from tests.fakes.rate_provider import FakeRateProvider


def build_pricing_config(rates=None):
    return PricingConfig(
        rates=rates or FakeRateProvider(),
        warehouse_country="DE",
        fee_percent_by_tier={Tier.BASIC: Decimal(0), Tier.PREMIUM: Decimal(10)},
    )


def build_quote_line(quantity=1, **product_overrides):
    """By default, a Basic cotton T-shirt of 200 g for EUR 20.00."""
    defaults = {
        "title": "Sunrise Tee",
        "price_minor": 2000,
        "currency": Currency.EUR,
        "weight_grams": 200,
        "tier": Tier.BASIC,
        "is_sold_internationally": True,
        "tariff_code": "610910",
        "origin_country": "PT",
    }
    return QuoteLine(Product(**defaults | product_overrides), Variant(), quantity)


def quote_cart(
    *lines,
    rates=None,
    shop_country="DE",
    country="DE",
    postal_code="",
    currency=Currency.EUR,
    discount_percent=0,
):
    return calculate_quote(
        build_pricing_config(rates),
        lines,
        shop_country=shop_country,
        destination=Destination(country, postal_code),
        currency=currency,
        discount_percent=discount_percent,
    )


def quote_parcel(*lines, **options):
    """Quote a cart that ships in one parcel. Without `lines`, it holds the default line."""
    [parcel] = quote_cart(*(lines or [build_quote_line()]), **options)
    return parcel
