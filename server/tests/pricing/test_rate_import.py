from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from fanfold.core.money import Currency
from fanfold.integrations.rates.imported_rates import find_imported_rates
from fanfold.integrations.rates.table_provider import TableRateProvider
from tests.support.commands import run_command
from tests.support.database import record_queries

OTHER_CURRENCIES = [currency for currency in Currency if currency not in ("EUR", "USD")]


def build_csv(*rows):
    """Each row is a date and its USD rate. Every other rate is 2."""
    header = ["Date", "USD", *OTHER_CURRENCIES]
    lines = [header, *([*row, *["2"] * len(OTHER_CURRENCIES)] for row in rows)]
    return "".join(", ".join(cells) + ", \n" for cells in lines)


def get_usd_rate(provider):
    return provider.get_exchange_rate(Currency.EUR, Currency.USD)


@pytest.fixture
def import_file(session, tmp_path, time_machine):
    time_machine.move_to(datetime(2040, 3, 5, 16, tzinfo=UTC), tick=False)

    def run_import(text, file_name="rates.csv"):
        (tmp_path / file_name).write_text(text, encoding="utf-8")
        return run_command(session, "rates", "import", tmp_path / file_name)

    return run_import


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("eurofxref.csv", (date(2026, 12, 31), Decimal("1.0585"))),
        ("eurofxref-daily.xml", (date(2026, 5, 28), Decimal("1.1617"))),
    ],
)
def test_import_reads_a_real_ecb_file(session, sample_data_directory, file_name, expected):
    run_command(session, "rates", "import", sample_data_directory / "ecb" / file_name)

    table = find_imported_rates(session, date.max)
    assert (table.effective_date, table.units_per_euro[Currency.USD]) == expected


def test_import_reads_xml(import_file):
    cubes = "".join(f"<Cube currency='{code}' rate='1.25'/>" for code in ["USD", *OTHER_CURRENCIES])
    namespace = "http://www.ecb.int/vocabulary/2002-08-01/eurofxref"

    import_file(f"<Cube xmlns='{namespace}'><Cube time='2040-03-05'>{cubes}</Cube></Cube>", "a.XML")

    assert get_usd_rate(TableRateProvider()) == Decimal("1.25")


def test_import_reads_csv_with_a_byte_order_mark_and_blank_lines(import_file):
    text = "\ufeff" + build_csv(("05 March 2040", "1.25")).replace("\n", "\r\n\r\n")

    assert import_file(text).output == "Imported the rates of 2040-03-05.\n"


def test_running_provider_uses_imported_rates_after_a_minute(import_file, time_machine):
    provider = TableRateProvider()
    get_usd_rate(provider)

    import_file(build_csv(("05 March 2040", "1.25")))
    time_machine.shift(timedelta(minutes=1))

    assert get_usd_rate(provider) == Decimal("1.25")


def test_provider_queries_once_per_minute(session, time_machine):
    time_machine.move_to(datetime(2040, 3, 5, 16, tzinfo=UTC), tick=False)
    provider = TableRateProvider()

    with record_queries() as statements:
        get_usd_rate(provider)
        time_machine.shift(timedelta(seconds=59))
        get_usd_rate(provider)

    assert len(statements) == 1


def test_second_import_of_a_day_replaces_the_first(import_file):
    import_file(build_csv(("2040-03-05", "1.25")))
    import_file(build_csv(("2040-03-05", "1.26")))

    assert get_usd_rate(TableRateProvider()) == Decimal("1.26")


def test_import_older_than_the_bundled_table_does_not_change_the_current_rate(import_file):
    bundled_rate = get_usd_rate(TableRateProvider())

    import_file(build_csv(("2020-01-02", "9")))

    assert get_usd_rate(TableRateProvider()) == bundled_rate


def test_day_without_rates_uses_the_previous_imported_day(import_file):
    import_file(build_csv(("2040-03-05", "1.25"), ("2040-03-02", "1.2"), ("2040-03-01", "1.1")))

    table = TableRateProvider().find_exchange_rates(date(2040, 3, 4))

    assert table.effective_date == date(2040, 3, 2)


def test_day_before_all_known_rates_has_none(session):
    assert TableRateProvider().find_exchange_rates(date(2020, 1, 1)) is None


@pytest.mark.parametrize(
    ("file_name", "text", "expected_message"),
    [
        ("a.csv", "", "header with a Date column"),
        ("a.csv", build_csv(), "contains no reference rates"),
        ("a.csv", "Date, USD\n2040-03-05, 1.25", "missing rates for AUD, CAD"),
        ("a.csv", build_csv(("2040-03-05", "1,25")), "row 2 has 22 columns, expected 21"),
        ("a.csv", build_csv(("2040-03-05", "1"), ("2040-03-02", "N/A")), "2040-03-02, USD"),
        ("a.csv", build_csv(("2040-03-05", "0")), "USD: Input should be greater than 0"),
        ("a.csv", build_csv(("03/05/2040", "1")), "got '03/05/2040'"),
        ("a.csv", build_csv(("2040-03-06", "1")), "2040-03-06 is in the future"),
        ("a.csv", build_csv(("2040-03-05", "1"), ("2040-03-05", "2")), "more than once"),
        ("a.xml", "<Cube>", "malformed XML"),
        ("a.xml", "<!DOCTYPE a [<!ENTITY b 'c'>]><a>&b;</a>", "malformed XML"),
        ("a.xml", "<html/>", "contains no reference rates"),
        ("a.zip", "", "expected the extension .csv or .xml"),
    ],
)
def test_invalid_file_is_refused_with_the_cause_and_stores_nothing(
    session, import_file, file_name, text, expected_message
):
    result = import_file(text, file_name)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert find_imported_rates(session, date.max) is None
