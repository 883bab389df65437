"""Estimates the duty and import tax of a parcel that crosses a customs border."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from fanfold.core.money import Currency, round_amount, to_major_units, to_minor_units
from fanfold.integrations.rates.duty_table import ImportRules
from fanfold.integrations.rates.provider import RateProvider
from fanfold.integrations.rates.vat_table import TaxArea


@dataclass(frozen=True)
class CustomsLine:
    tariff_code: str
    origin_country: str | None
    value_minor: int


def estimate_duties(
    rates: RateProvider,
    destination_area: TaxArea,
    lines: Sequence[CustomsLine],
    shipping_minor: int,
    currency: Currency,
) -> int:
    """Return duty, fees and import tax. Every amount is in minor units of `currency`."""
    rules = rates.get_import_rules(destination_area.customs_territory)
    fx_rate = rates.get_exchange_rate(rules.currency, currency)
    goods_minor = sum(line.value_minor for line in lines)
    tariff_codes = {line.tariff_code for line in lines}

    def is_eligible_for_relief(limit: Decimal) -> bool:
        return to_major_units(goods_minor, currency) <= limit * fx_rate and not any(
            code.startswith(rules.relief_excluded_tariff_prefixes) for code in tariff_codes
        )

    def calculate_flat_charge(amount_per_tariff_code: Decimal) -> Decimal:
        return to_minor_units(amount_per_tariff_code * len(tariff_codes) * fx_rate, currency)

    if is_eligible_for_relief(rules.duty_relief_limit):
        duty_minor = calculate_flat_charge(rules.flat_duty_per_tariff_code)
    else:
        duty_minor = _calculate_percentage_duty(rules, lines, shipping_minor)
    fee_minor = calculate_flat_charge(rules.handling_fee_per_tariff_code)

    is_taxed = destination_area.vat_country is None and not is_eligible_for_relief(
        rules.tax_relief_limit
    )
    taxable_minor = goods_minor + duty_minor + (shipping_minor if rules.is_shipping_taxable else 0)
    tax_minor = taxable_minor * rules.tax_percent / 100 if is_taxed else 0
    return round_amount(duty_minor + fee_minor + tax_minor, currency)


def _calculate_percentage_duty(
    rules: ImportRules, lines: Sequence[CustomsLine], shipping_minor: int
) -> Decimal:
    duty_minor = Decimal(
        sum(
            line.value_minor * rules.get_duty_percent(line.tariff_code, line.origin_country) / 100
            for line in lines
        )
    )
    if duty_minor == 0 or not rules.is_shipping_dutiable:
        return duty_minor
    # Each line bears a share of the shipping in proportion to its value.
    goods_minor = sum(line.value_minor for line in lines)
    return duty_minor * (goods_minor + shipping_minor) / goods_minor
