from decimal import ROUND_HALF_UP, Context, Decimal
from typing import Annotated

from pydantic import Field, field_validator

from fanfold.core.money import Currency
from fanfold.integrations.rates.table_base import RateTable

# Bounds the significant digits of a cross rate, which orders store and invoices print.
CROSS_RATE_CONTEXT = Context(prec=10, rounding=ROUND_HALF_UP)


class ExchangeRateTable(RateTable):
    units_per_euro: dict[Currency, Annotated[Decimal, Field(gt=0, max_digits=12)]]

    @field_validator("units_per_euro")
    @classmethod
    def require_all_currencies(cls, rates: dict[Currency, Decimal]) -> dict[Currency, Decimal]:
        if missing_currencies := sorted(set(Currency) - set(rates)):
            raise ValueError(f"missing rates for {', '.join(missing_currencies)}")
        return rates

    def get_rate(self, source: Currency, target: Currency) -> Decimal:
        """Return major units of `target` per major unit of `source`."""
        return CROSS_RATE_CONTEXT.divide(self.units_per_euro[target], self.units_per_euro[source])
