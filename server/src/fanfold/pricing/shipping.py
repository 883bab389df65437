"""The route of a parcel, and its price."""

from dataclasses import dataclass

from fanfold.catalog.models import Product, Tier
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.errors import InvalidInputError
from fanfold.core.money import Currency, round_amount, to_minor_units
from fanfold.integrations.rates.provider import RateProvider
from fanfold.integrations.rates.vat_table import TaxArea
from fanfold.pricing.config import PricingConfig


class NotShippableError(InvalidInputError):
    code = "not_shippable"


@dataclass(frozen=True)
class Destination:
    country: str
    # As `normalize_address` returns it. Empty before the buyer has entered an address.
    postal_code: str = ""


@dataclass(frozen=True, kw_only=True)
class ShippingRoute:
    origin_country: str
    destination_country: str
    destination_area: TaxArea
    crosses_customs_border: bool


def get_shipping_route(
    config: PricingConfig, tier: Tier, shop_country: str, destination: Destination
) -> ShippingRoute:
    origin_country = config.warehouse_country if tier is Tier.PREMIUM else shop_country
    origin_area = config.rates.get_tax_area(origin_country)
    destination_area = config.rates.get_tax_area(destination.country, destination.postal_code)
    return ShippingRoute(
        origin_country=origin_country,
        destination_country=destination.country,
        destination_area=destination_area,
        crosses_customs_border=origin_area.customs_territory != destination_area.customs_territory,
    )


def check_product_is_shippable(product: Product, route: ShippingRoute) -> None:
    if route.crosses_customs_border and not product.is_sold_internationally:
        # The message omits the origin, which is the creator's home country for Basic.
        country_name = COUNTRY_NAMES[route.destination_country]
        raise NotShippableError(f"{product.title} doesn't ship to your address ({country_name}).")


def calculate_shipping(
    rates: RateProvider, route: ShippingRoute, weight_grams: int, currency: Currency
) -> int:
    """Return the price without VAT in minor units of `currency`, or raise NotShippableError."""
    rate = rates.get_shipping_rate(route.origin_country, route.destination_country)
    price = rate.find_price(weight_grams)
    if price is None:
        raise NotShippableError(
            f"This parcel would weigh {weight_grams / 1000:g} kg, and the limit is "
            f"{rate.max_weight_grams / 1000:g} kg. Order fewer items at a time."
        )
    converted_price = price * rates.get_exchange_rate(rate.currency, currency)
    return round_amount(to_minor_units(converted_price, currency), currency)
