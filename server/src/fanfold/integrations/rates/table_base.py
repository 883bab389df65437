"""Base classes and value types of the rate table files."""

from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

AmountMajor = Annotated[Decimal, Field(ge=0)]


class TableModel(BaseModel):
    # A misspelled key must fail instead of leaving its field at the default.
    model_config = ConfigDict(extra="forbid", frozen=True)


class RateTable(TableModel):
    effective_date: date
    source: str


class RateRow(TableModel):
    # True if any value of the row is an approximation or is not from the table's source.
    is_estimated: bool = False
