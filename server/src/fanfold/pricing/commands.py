from pathlib import Path

import click
from flask.cli import AppGroup

from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.integrations.rates.ecb_files import InvalidRateFileError, parse_ecb_csv, parse_ecb_xml
from fanfold.integrations.rates.exchange_table import ExchangeRateTable
from fanfold.integrations.rates.imported_rates import save_imported_rates

PARSER_BY_SUFFIX = {".csv": parse_ecb_csv, ".xml": parse_ecb_xml}

commands = AppGroup("rates", help="Manage exchange rates.")


@commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_rates(file: Path) -> None:
    """Store the ECB reference rates in FILE, a .csv or .xml file.

    Every process uses the latest day's rates within a minute.
    """
    try:
        tables = _read_tables(file)
    except InvalidRateFileError as error:
        raise click.ClickException(f"{file}: {error}") from error
    with create_session() as session, session.begin():
        save_imported_rates(session, tables)
    days = sorted(table.effective_date for table in tables)
    period = days[0] if len(days) == 1 else f"{len(days)} days, {days[0]} to {days[-1]}"
    click.echo(f"Imported the rates of {period}.")


def _read_tables(path: Path) -> list[ExchangeRateTable]:
    parse_file = PARSER_BY_SUFFIX.get(path.suffix.lower())
    if parse_file is None:
        raise InvalidRateFileError(f"expected the extension .csv or .xml, got {path.suffix!r}")
    tables = parse_file(path.read_bytes())
    days = {table.effective_date for table in tables}
    if not days:
        raise InvalidRateFileError("the file contains no reference rates")
    if len(days) < len(tables):
        raise InvalidRateFileError("the file contains a date more than once")
    if max(days) > get_current_time().date():
        raise InvalidRateFileError(f"the date {max(days)} is in the future")
    return tables
