"""The RateProvider that reads the table files and the imported exchange rates."""

from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache
from pathlib import Path
from typing import TypeVar

from pydantic import ValidationError

from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.core.money import Currency
from fanfold.integrations.rates.duty_table import DutyTable, ImportRules
from fanfold.integrations.rates.exchange_table import ExchangeRateTable
from fanfold.integrations.rates.imported_rates import find_imported_rates
from fanfold.integrations.rates.shipping_table import ShippingRate, ShippingTable
from fanfold.integrations.rates.table_base import RateTable
from fanfold.integrations.rates.vat_table import TaxArea, VatTable

TableT = TypeVar("TableT", bound=RateTable)

BUNDLED_TABLE_DIRECTORY = Path(__file__).parent / "tables"


class TableRateProvider:
    def __init__(self, override_directory: Path | None = None) -> None:
        """A file in `override_directory` replaces the bundled file of the same name."""
        self._exchange = _load_table(ExchangeRateTable, "exchange_rates.json", override_directory)
        self._vat = _load_table(VatTable, "vat.json", override_directory)
        self._duties = _load_table(DutyTable, "duties.json", override_directory)
        self._shipping = _load_table(ShippingTable, "shipping.json", override_directory)
        self._get_cached_rates = lru_cache(maxsize=1)(self._load_current_rates)

    def get_exchange_rate(self, source: Currency, target: Currency) -> Decimal:
        # With the minute as the cache key, all processes switch to imported rates together.
        current_minute = get_current_time().replace(second=0, microsecond=0)
        return self._get_cached_rates(current_minute).get_rate(source, target)

    def find_exchange_rates(self, day: date) -> ExchangeRateTable | None:
        with create_session() as session:
            candidates = [find_imported_rates(session, day), self._exchange]
        tables = [table for table in candidates if table and table.effective_date <= day]
        return max(tables, key=lambda table: table.effective_date, default=None)

    def get_tax_area(self, country: str, postal_code: str = "") -> TaxArea:
        return self._vat.get_tax_area(country, postal_code)

    def get_import_rules(self, customs_territory: str) -> ImportRules:
        duties = self._duties
        return duties.rules_by_customs_territory.get(customs_territory, duties.default_rules)

    def get_shipping_rate(self, origin_country: str, destination_country: str) -> ShippingRate:
        return self._shipping.get_rate(origin_country, destination_country)

    def _load_current_rates(self, current_minute: datetime) -> ExchangeRateTable:
        return self.find_exchange_rates(current_minute.date()) or self._exchange


def _load_table(
    table_type: type[TableT], file_name: str, override_directory: Path | None
) -> TableT:
    path = BUNDLED_TABLE_DIRECTORY / file_name
    if override_directory and (override_directory / file_name).exists():
        path = override_directory / file_name
    try:
        return table_type.model_validate_json(path.read_text(encoding="utf-8-sig"))
    except (UnicodeDecodeError, ValidationError) as error:
        raise ValueError(f"invalid rate table {path}: {error}") from None
