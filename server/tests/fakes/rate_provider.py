from decimal import Decimal

from fanfold.core.money import Currency


class FakeRateProvider:
    def __init__(self):
        self.units_per_euro = {
            Currency.EUR: Decimal(1),
            Currency.USD: Decimal("1.1"),
            Currency.JPY: Decimal(160),
            Currency.HUF: Decimal("391.37"),
        }

    def get_exchange_rate(self, source, target):
        return self.units_per_euro[target] / self.units_per_euro[source]
