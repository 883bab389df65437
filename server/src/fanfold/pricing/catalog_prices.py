"""The prices that a fan sees on products and cart lines, which include VAT where it is due."""

from dataclasses import dataclass

from fanfold.catalog.models import Product
from fanfold.core.money import Currency, calculate_percentage, convert_amount
from fanfold.integrations.rates.vat_table import TaxArea
from fanfold.pricing.config import PricingConfig
from fanfold.pricing.shipping import (
    Destination,
    NotShippableError,
    calculate_shipping,
    check_product_is_shippable,
    get_shipping_route,
)


@dataclass(frozen=True)
class CatalogPrice:
    amount_minor: int
    includes_vat: bool


def calculate_catalog_price(
    config: PricingConfig,
    price_minor: int,
    listing_currency: Currency,
    *,
    country: str,
    currency: Currency,
    postal_code: str = "",
) -> CatalogPrice:
    """Return the unit price in `currency`, with the VAT of `postal_code` or else of `country`."""
    fx_rate = config.rates.get_exchange_rate(listing_currency, currency)
    net_minor = convert_amount(price_minor, listing_currency, currency, fx_rate)
    return _add_vat(net_minor, config.rates.get_tax_area(country, postal_code), currency)


def calculate_minimum_shipping(
    config: PricingConfig, product: Product, *, shop_country: str, country: str, currency: Currency
) -> CatalogPrice | None:
    """Return the shipping price of one unit, or None if the product cannot ship to `country`."""
    route = get_shipping_route(config, product.tier, shop_country, Destination(country))
    try:
        check_product_is_shippable(product, route)
        net_minor = calculate_shipping(config.rates, route, product.weight_grams, currency)
    except NotShippableError:
        return None
    return _add_vat(net_minor, route.destination_area, currency)


def _add_vat(net_minor: int, area: TaxArea, currency: Currency) -> CatalogPrice:
    vat_minor = calculate_percentage(net_minor, area.vat_percent, currency)
    return CatalogPrice(net_minor + vat_minor, includes_vat=area.vat_country is not None)
