"""The product editor's tariff presets and price preview."""

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.catalog.models import Tier
from fanfold.core.api import api_route
from fanfold.core.money import Currency
from fanfold.core.schemas import RequestSchema, Schema
from fanfold.listings.schemas import PriceMinor
from fanfold.pricing.catalog_prices import calculate_catalog_price
from fanfold.pricing.config import PricingConfig, get_pricing_config
from fanfold.pricing.tariff_presets import TARIFF_CODE_BY_PRESET_LABEL
from fanfold.shops.access import require_own_shop

blueprint = Blueprint("pricing", __name__)


class TariffPreset(Schema):
    label: str
    tariff_code: str


class TariffPresetList(Schema):
    items: list[TariffPreset]


class PricePreviewQuery(RequestSchema):
    price_minor: PriceMinor
    currency: Currency


class TierEarnings(Schema):
    fee_percent: float
    # Excludes the shipping and duties that Basic passes on to the creator.
    earnings_minor: int


class PricePreview(Schema):
    currency: Currency
    fan_country: str
    fan_price_minor: int
    includes_vat: bool
    basic: TierEarnings
    premium: TierEarnings


@api_route(blueprint, "GET", "/tariff-presets", authentication="none")
def list_tariff_presets() -> TariffPresetList:
    """List common products with their tariff codes."""
    return TariffPresetList(
        items=[
            TariffPreset(label=label, tariff_code=tariff_code)
            for label, tariff_code in TARIFF_CODE_BY_PRESET_LABEL.items()
        ]
    )


@api_route(blueprint, "GET", "/price-preview")
def preview_price(session: Session, query: PricePreviewQuery) -> PricePreview:
    """Return what one unit earns in each tier, and what it costs in the creator's country."""
    country = require_own_shop(session).ship_from_country
    config = get_pricing_config()
    fan_price = calculate_catalog_price(
        config, query.price_minor, query.currency, country=country, currency=query.currency
    )
    return PricePreview(
        currency=query.currency,
        fan_country=country,
        fan_price_minor=fan_price.amount_minor,
        includes_vat=fan_price.includes_vat,
        basic=_calculate_tier_earnings(config, Tier.BASIC, query),
        premium=_calculate_tier_earnings(config, Tier.PREMIUM, query),
    )


def _calculate_tier_earnings(
    config: PricingConfig, tier: Tier, query: PricePreviewQuery
) -> TierEarnings:
    fee_minor = config.calculate_fee(tier, query.price_minor, query.currency)
    return TierEarnings(
        fee_percent=float(config.fee_percent_by_tier[tier]),
        earnings_minor=query.price_minor - fee_minor,
    )
