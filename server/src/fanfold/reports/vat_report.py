"""Net sales and EU VAT of a quarter, by member state and rate."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import BigInteger, func, select
from sqlalchemy.orm import Session

from fanfold.core.clock import get_current_time
from fanfold.core.company_calendar import get_company_date
from fanfold.core.money import Currency, convert_amount, to_major_units
from fanfold.integrations.rates.exchange_table import ExchangeRateTable
from fanfold.integrations.services import get_services
from fanfold.invoices.models import Invoice

# The ECB's longest pause, from the Thursday before Easter to Easter Monday.
MAX_RATE_AGE = timedelta(days=4)
LAST_MONTH_AND_DAY_BY_QUARTER = {1: (3, 31), 2: (6, 30), 3: (9, 30), 4: (12, 31)}


class MissingExchangeRatesError(Exception):
    def __init__(self, day: date) -> None:
        super().__init__(f"no exchange rates for {day}; add them with `fanfold rates import`")


@dataclass(frozen=True)
class Quarter:
    year: int
    number: int

    @property
    def first_day(self) -> date:
        return date(self.year, self.number * 3 - 2, 1)

    @property
    def last_day(self) -> date:
        return date(self.year, *LAST_MONTH_AND_DAY_BY_QUARTER[self.number])

    @property
    def has_ended(self) -> bool:
        return self.last_day < get_company_date(get_current_time())


class CurrencyTotal(NamedTuple):
    country: str
    vat_rate: Decimal
    currency: Currency
    net_minor: int
    vat_minor: int


class VatReportRow(NamedTuple):
    country: str
    vat_percent: str
    net_eur: Decimal
    vat_eur: Decimal


class VatReport(NamedTuple):
    rows: list[VatReportRow]
    # None if every invoice is in euros.
    exchange_rate_date: date | None


def build_vat_report(session: Session, quarter: Quarter) -> VatReport:
    """Sum invoices and credit notes, or raise MissingExchangeRatesError."""
    totals = _sum_invoices(session, quarter)
    needs_conversion = any(total.currency is not Currency.EUR for total in totals)
    rates = _get_closing_rates(quarter) if needs_conversion else None
    return VatReport(_convert_totals(totals, rates), rates.effective_date if rates else None)


def _sum_invoices(session: Session, quarter: Quarter) -> list[CurrencyTotal]:
    group_columns = (Invoice.vat_country, Invoice.vat_rate, Invoice.currency)
    rows = session.execute(
        select(
            *group_columns,
            func.sum(Invoice.net_minor).cast(BigInteger),
            func.sum(Invoice.vat_minor).cast(BigInteger),
        )
        .where(
            Invoice.vat_country.is_not(None),
            Invoice.tax_date.between(quarter.first_day, quarter.last_day),
        )
        .group_by(*group_columns)
        .order_by(*group_columns)
    )
    return [CurrencyTotal._make(row) for row in rows]


def _get_closing_rates(quarter: Quarter) -> ExchangeRateTable:
    """Return the rates of the quarter's last day, or the latest ones while it has not ended."""
    rates = get_services().rate_provider.find_exchange_rates(quarter.last_day)
    if rates is None:
        raise MissingExchangeRatesError(quarter.last_day)
    if quarter.has_ended and quarter.last_day - rates.effective_date > MAX_RATE_AGE:
        raise MissingExchangeRatesError(quarter.last_day)
    return rates


def _convert_totals(
    totals: Sequence[CurrencyTotal], rates: ExchangeRateTable | None
) -> list[VatReportRow]:
    net_cents: Counter[tuple[str, str]] = Counter()
    vat_cents: Counter[tuple[str, str]] = Counter()
    for total in totals:
        key = (total.country, f"{total.vat_rate.normalize():f}")
        fx_rate = rates.get_rate(total.currency, Currency.EUR) if rates else Decimal(1)
        net_cents[key] += convert_amount(total.net_minor, total.currency, Currency.EUR, fx_rate)
        vat_cents[key] += convert_amount(total.vat_minor, total.currency, Currency.EUR, fx_rate)
    return [
        VatReportRow(
            *key,
            net_eur=to_major_units(net_cents[key], Currency.EUR),
            vat_eur=to_major_units(vat_cents[key], Currency.EUR),
        )
        for key in net_cents
    ]
