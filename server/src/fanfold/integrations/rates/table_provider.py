import json
from decimal import Decimal
from pathlib import Path

from fanfold.core.money import Currency
from fanfold.integrations.storage import FileStore

BUNDLED_TABLE_DIRECTORY = Path(__file__).parent / "tables"


class TableRateProvider:
    def __init__(self, table_directory: Path | None, file_store: FileStore) -> None:
        path = (table_directory or BUNDLED_TABLE_DIRECTORY) / "exchange_rates.json"
        self._units_per_euro = json.loads(path.read_bytes())["units_per_euro"]
        self._file_store = file_store

    def get_exchange_rate(self, source: Currency, target: Currency) -> Decimal:
        return Decimal(self._units_per_euro[target]) / Decimal(self._units_per_euro[source])
