from datetime import date

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import Base


class ImportedExchangeRates(Base):
    """One day's ExchangeRateTable. Past days are kept for the VAT report."""

    __tablename__ = "imported_exchange_rates"

    effective_date: Mapped[date] = mapped_column(primary_key=True)
    source: Mapped[str]
    # The rates are strings, because a JSON number would be read as a float.
    units_per_euro: Mapped[dict[str, str]] = mapped_column(JSONB)
