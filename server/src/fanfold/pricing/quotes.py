"""Prices a cart. A field has the meaning of the Order or OrderItem column of the same name."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from fanfold.catalog.models import Product, Tier, Variant
from fanfold.core.money import Currency, calculate_percentage, convert_amount, round_amount
from fanfold.integrations.rates.provider import RateProvider
from fanfold.pricing.config import PricingConfig
from fanfold.pricing.duties import CustomsLine, estimate_duties
from fanfold.pricing.shipping import (
    Destination,
    ShippingRoute,
    calculate_shipping,
    check_product_is_shippable,
    get_shipping_route,
)


@dataclass(frozen=True)
class QuoteLine:
    product: Product
    variant: Variant
    quantity: int
    personalization_text: str | None = None


@dataclass(frozen=True, kw_only=True)
class ItemQuote:
    line: QuoteLine
    unit_price_minor: int
    discount_minor: int
    revenue_minor: int

    @property
    def subtotal_minor(self) -> int:
        return self.unit_price_minor * self.line.quantity - self.discount_minor


@dataclass(frozen=True, kw_only=True)
class ParcelQuote:
    tier: Tier
    items: list[ItemQuote]
    ship_from_country: str
    crosses_customs_border: bool

    currency: Currency
    subtotal_minor: int
    discount_minor: int
    shipping_minor: int
    vat_minor: int
    duties_minor: int
    vat_rate: Decimal
    vat_country: str | None

    listing_currency: Currency
    fx_rate: Decimal
    revenue_minor: int
    fee_minor: int
    earnings_minor: int

    @property
    def total_minor(self) -> int:
        return self.subtotal_minor + self.shipping_minor + self.vat_minor + self.duties_minor


def calculate_quote(
    config: PricingConfig,
    lines: Sequence[QuoteLine],
    *,
    shop_country: str,
    destination: Destination,
    currency: Currency,
    discount_percent: int = 0,
) -> list[ParcelQuote]:
    """Return one quote per tier and listing currency in cart order, or raise NotShippableError."""
    lines_by_parcel: dict[tuple[Tier, Currency], list[QuoteLine]] = defaultdict(list)
    for line in lines:
        lines_by_parcel[line.product.tier, line.product.currency].append(line)

    parcels = []
    for (tier, _), parcel_lines in lines_by_parcel.items():
        route = get_shipping_route(config, tier, shop_country, destination)
        for line in parcel_lines:
            check_product_is_shippable(line.product, route)
        parcels.append(_quote_parcel(config, parcel_lines, route, currency, discount_percent))
    return parcels


def _quote_parcel(
    config: PricingConfig,
    lines: Sequence[QuoteLine],
    route: ShippingRoute,
    currency: Currency,
    discount_percent: int,
) -> ParcelQuote:
    rates, area = config.rates, route.destination_area
    tier, listing_currency = lines[0].product.tier, lines[0].product.currency
    fx_rate = rates.get_exchange_rate(listing_currency, currency)
    items = [_quote_item(line, currency, fx_rate, discount_percent) for line in lines]
    weight_grams = sum(line.product.weight_grams * line.quantity for line in lines)

    subtotal_minor = sum(item.subtotal_minor for item in items)
    shipping_minor = calculate_shipping(rates, route, weight_grams, currency)

    # These are in the listing currency, so that the buyer's currency never changes the earnings.
    revenue_minor = sum(item.revenue_minor for item in items)
    fee_minor = config.calculate_fee(tier, revenue_minor, listing_currency)
    listing_shipping_minor = calculate_shipping(rates, route, weight_grams, listing_currency)
    listing_duties_minor = _estimate_parcel_duties(rates, route, items, listing_shipping_minor)
    reimbursement_minor = listing_shipping_minor + listing_duties_minor if tier is Tier.BASIC else 0

    return ParcelQuote(
        tier=tier,
        items=items,
        ship_from_country=route.origin_country,
        crosses_customs_border=route.crosses_customs_border,
        currency=currency,
        subtotal_minor=subtotal_minor,
        discount_minor=sum(item.discount_minor for item in items),
        shipping_minor=shipping_minor,
        vat_minor=calculate_percentage(subtotal_minor + shipping_minor, area.vat_percent, currency),
        duties_minor=convert_amount(listing_duties_minor, listing_currency, currency, fx_rate),
        vat_rate=area.vat_percent,
        vat_country=area.vat_country,
        listing_currency=listing_currency,
        fx_rate=fx_rate,
        revenue_minor=revenue_minor,
        fee_minor=fee_minor,
        earnings_minor=revenue_minor - fee_minor + reimbursement_minor,
    )


def _quote_item(
    line: QuoteLine, currency: Currency, fx_rate: Decimal, discount_percent: int
) -> ItemQuote:
    product, quantity = line.product, line.quantity
    unit_price_minor = convert_amount(product.price_minor, product.currency, currency, fx_rate)
    list_total_minor = round_amount(Decimal(product.price_minor), product.currency) * quantity
    list_discount_minor = calculate_percentage(list_total_minor, discount_percent, product.currency)
    return ItemQuote(
        line=line,
        unit_price_minor=unit_price_minor,
        discount_minor=calculate_percentage(
            unit_price_minor * quantity, discount_percent, currency
        ),
        revenue_minor=list_total_minor - list_discount_minor,
    )


def _estimate_parcel_duties(
    rates: RateProvider, route: ShippingRoute, items: Sequence[ItemQuote], shipping_minor: int
) -> int:
    """`shipping_minor` and the result are in the listing currency."""
    if not route.crosses_customs_border:
        return 0
    customs_lines = [
        CustomsLine(
            tariff_code=item.line.product.tariff_code or "",
            origin_country=item.line.product.origin_country,
            value_minor=item.revenue_minor,
        )
        for item in items
    ]
    currency = items[0].line.product.currency
    return estimate_duties(rates, route.destination_area, customs_lines, shipping_minor, currency)
