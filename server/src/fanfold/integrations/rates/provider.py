from decimal import Decimal
from typing import Protocol

from fanfold.core.money import Currency


class RateProvider(Protocol):
    def get_exchange_rate(self, source: Currency, target: Currency) -> Decimal:
        """Return major units of `target` per major unit of `source`."""
