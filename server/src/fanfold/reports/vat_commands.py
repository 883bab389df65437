import csv
import re
import sys

import click
from flask.cli import AppGroup

from fanfold.core.database import create_session
from fanfold.reports.vat_report import (
    MissingExchangeRatesError,
    Quarter,
    VatReportRow,
    build_vat_report,
)

commands = AppGroup("reports", help="Write reports for the tax authorities.")


def parse_quarter(text: str) -> Quarter:
    match = re.fullmatch(r"([1-9]\d{3})[- ]?Q([1-4])", text.strip(), re.IGNORECASE)
    if match is None:
        raise ValueError(f"quarter must have the form 2027-Q1, got {text!r}")
    return Quarter(year=int(match[1]), number=int(match[2]))


@commands.command("vat")
@click.option("--quarter", type=parse_quarter, required=True, metavar="YYYY-QN")
def write_vat_report(quarter: Quarter) -> None:
    """Write net sales and VAT in euros, by country and rate, to standard output as CSV."""
    with create_session() as session:
        try:
            report = build_vat_report(session, quarter)
        except MissingExchangeRatesError as error:
            raise click.ClickException(str(error)) from error

    csv.writer(sys.stdout, lineterminator="\n").writerows([VatReportRow._fields, *report.rows])
    if report.exchange_rate_date:
        click.echo(f"Converted at the exchange rates of {report.exchange_rate_date}.", err=True)
    if not quarter.has_ended:
        click.echo(f"Provisional: the quarter ends on {quarter.last_day}.", err=True)
