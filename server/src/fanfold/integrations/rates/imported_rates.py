"""Exchange rates in PostgreSQL, where every process on every machine can read them."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.integrations.rates.exchange_table import ExchangeRateTable
from fanfold.integrations.rates.models import ImportedExchangeRates


def save_imported_rates(session: Session, tables: Sequence[ExchangeRateTable]) -> None:
    """Insert the tables, replacing any stored table of the same day."""
    statement = insert(ImportedExchangeRates)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[ImportedExchangeRates.effective_date], set_=statement.excluded
        ),
        [
            table.model_dump(mode="json") | {"effective_date": table.effective_date}
            for table in tables
        ],
    )


def find_imported_rates(session: Session, day: date) -> ExchangeRateTable | None:
    """Return the latest imported table of `day` or earlier."""
    imported_rates = session.scalar(
        select(ImportedExchangeRates)
        .where(ImportedExchangeRates.effective_date <= day)
        .order_by(ImportedExchangeRates.effective_date.desc())
        .limit(1)
    )
    if imported_rates is None:
        return None
    return ExchangeRateTable.model_validate(imported_rates, from_attributes=True)
