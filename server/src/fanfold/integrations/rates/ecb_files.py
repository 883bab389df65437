"""Parses the European Central Bank's reference rates: the daily and history files, CSV and XML."""

import csv
import io
from collections.abc import Mapping
from datetime import UTC, date, datetime

from defusedxml import DefusedXmlException, ElementTree
from pydantic import ValidationError

from fanfold.core.money import Currency
from fanfold.integrations.rates.exchange_table import ExchangeRateTable

SOURCE = "European Central Bank, euro foreign exchange reference rates"
CUBE_TAG = "{http://www.ecb.int/vocabulary/2002-08-01/eurofxref}Cube"


class InvalidRateFileError(ValueError):
    pass


def parse_ecb_xml(content: bytes) -> list[ExchangeRateTable]:
    try:
        root = ElementTree.fromstring(content)
    except (ElementTree.ParseError, DefusedXmlException, LookupError) as error:
        raise InvalidRateFileError(f"malformed XML: {error}") from error
    return [
        _build_table(
            day.attrib["time"], {cube.get("currency", ""): cube.get("rate", "") for cube in day}
        )
        for day in root.iterfind(f".//{CUBE_TAG}[@time]")
    ]


def parse_ecb_csv(content: bytes) -> list[ExchangeRateTable]:
    header, *rows = _read_csv_rows(content) or [[]]
    column_names = [name.upper() for name in header]
    if "DATE" not in column_names:
        raise InvalidRateFileError("expected a comma-separated header with a Date column")
    tables = []
    for row_number, row in enumerate(rows, start=2):
        if len(row) != len(header):
            raise InvalidRateFileError(
                f"row {row_number} has {len(row)} columns, expected {len(header)}"
            )
        cell_by_column_name = dict(zip(column_names, row, strict=True))
        tables.append(_build_table(cell_by_column_name["DATE"], cell_by_column_name))
    return tables


def _read_csv_rows(content: bytes) -> list[list[str]]:
    try:
        reader = csv.reader(
            io.StringIO(content.decode("utf-8-sig"), newline=""), skipinitialspace=True
        )
        rows = [[cell.strip() for cell in row] for row in reader]
    except (UnicodeDecodeError, csv.Error) as error:
        raise InvalidRateFileError(f"not a UTF-8 CSV file: {error}") from error
    return [row for row in rows if any(row)]


def _build_table(date_text: str, rate_by_currency: Mapping[str, str]) -> ExchangeRateTable:
    effective_date = _parse_date(date_text)
    supported_rates = {
        code: rate_by_currency[code] for code in Currency if code in rate_by_currency
    }
    try:
        return ExchangeRateTable.model_validate(
            {
                "effective_date": effective_date,
                "source": SOURCE,
                "units_per_euro": {Currency.EUR: "1", **supported_rates},
            }
        )
    except ValidationError as error:
        details = error.errors()[0]
        raise InvalidRateFileError(
            f"{effective_date}, {details['loc'][-1]}: {details['msg']}"
        ) from error


def _parse_date(text: str) -> date:
    # The daily CSV spells out the month, and the other files use ISO 8601.
    date_format = "%d %B %Y" if " " in text else "%Y-%m-%d"
    try:
        return datetime.strptime(text, date_format).replace(tzinfo=UTC).date()
    except ValueError as error:
        raise InvalidRateFileError(
            f"expected a date like '31 December 2026' or '2026-12-31', got {text!r}"
        ) from error
