from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from fanfold.catalog.models import Tier
from fanfold.core.money import Currency, calculate_percentage
from fanfold.integrations.rates.provider import RateProvider
from fanfold.integrations.services import get_services
from fanfold.settings import get_settings


@dataclass(frozen=True, kw_only=True)
class PricingConfig:
    """The inputs of a price that are the same for every cart."""

    rates: RateProvider
    warehouse_country: str
    fee_percent_by_tier: Mapping[Tier, Decimal]

    def calculate_fee(self, tier: Tier, revenue_minor: int, currency: Currency) -> int:
        return calculate_percentage(revenue_minor, self.fee_percent_by_tier[tier], currency)


def get_pricing_config() -> PricingConfig:
    settings = get_settings()
    return PricingConfig(
        rates=get_services().rate_provider,
        warehouse_country=settings.company.warehouse_address.country,
        fee_percent_by_tier={
            Tier.BASIC: settings.basic_fee_percent,
            Tier.PREMIUM: settings.premium_fee_percent,
        },
    )
