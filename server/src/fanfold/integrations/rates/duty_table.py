from decimal import Decimal
from typing import Annotated

from pydantic import Field

from fanfold.core.countries import CountryCode
from fanfold.core.money import Currency
from fanfold.integrations.rates.table_base import AmountMajor, RateRow, RateTable
from fanfold.settings import Percentage

TariffPrefix = Annotated[str, Field(pattern=r"^[0-9]{2,10}$")]


class OriginSurcharge(RateRow):
    """An increase of the general duty for goods that were made in one of `countries`."""

    countries: frozenset[CountryCode]
    additional_percent: Percentage = Decimal(0)
    minimum_percent: Percentage = Decimal(0)


class ImportRules(RateRow):
    """Amounts are in `currency`. A relief applies while the goods' value is at most its limit."""

    currency: Currency = Currency.EUR

    default_duty_percent: Percentage
    duty_percent_by_tariff_prefix: dict[TariffPrefix, Percentage] = Field(default_factory=dict)
    is_shipping_dutiable: bool = True
    origin_surcharges: tuple[OriginSurcharge, ...] = ()
    surcharge_exempt_tariff_prefixes: tuple[TariffPrefix, ...] = ()

    tax_percent: Percentage
    is_shipping_taxable: bool = True

    duty_relief_limit: AmountMajor = Decimal(0)
    tax_relief_limit: AmountMajor = Decimal(0)
    relief_excluded_tariff_prefixes: tuple[TariffPrefix, ...] = ()

    # Replaces the percentage while the duty relief applies.
    flat_duty_per_tariff_code: AmountMajor = Decimal(0)
    handling_fee_per_tariff_code: AmountMajor = Decimal(0)

    def get_duty_percent(self, tariff_code: str, origin_country: str | None) -> Decimal:
        percent = self._get_general_duty_percent(tariff_code)
        if tariff_code.startswith(self.surcharge_exempt_tariff_prefixes):
            return percent
        for surcharge in self.origin_surcharges:
            if origin_country in surcharge.countries:
                return max(percent + surcharge.additional_percent, surcharge.minimum_percent)
        return percent

    def _get_general_duty_percent(self, tariff_code: str) -> Decimal:
        prefixes = filter(tariff_code.startswith, self.duty_percent_by_tariff_prefix)
        longest_prefix = max(prefixes, key=len, default="")
        return self.duty_percent_by_tariff_prefix.get(longest_prefix, self.default_duty_percent)


class DutyTable(RateTable):
    rules_by_customs_territory: dict[str, ImportRules]
    default_rules: ImportRules
