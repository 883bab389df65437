from datetime import date
from decimal import Decimal

import pytest

from fanfold.core.money import Currency
from fanfold.orders.settlement import reverse_orders
from tests.factories.catalog import create_variant
from tests.factories.orders import create_cancelled_order, create_paid_order
from tests.support.background import run_outbox
from tests.support.commands import run_command


@pytest.fixture(autouse=True)
def _first_quarter(time_machine):
    time_machine.move_to("2027-02-01T10:00Z")


@pytest.fixture
def usd_variant(session, shop):
    return create_variant(session, shop, currency=Currency.USD)


def run_report(session, quarter="2027-Q1"):
    run_outbox(session)
    return run_command(session, "reports", "vat", "--quarter", quarter)


def read_rows(session, quarter="2027-Q1"):
    return run_report(session, quarter).stdout.splitlines()[1:]


def test_empty_report_has_only_header(session):
    assert run_report(session).stdout == "country,vat_percent,net_eur,vat_eur\n"


def test_report_groups_by_country_and_rate(session, variant):
    create_paid_order(session, variant)
    create_paid_order(session, variant)
    for vat_rate, vat_minor in [(23, 575), (16, 400)]:
        amounts = {"vat_rate": vat_rate, "vat_minor": vat_minor, "total_minor": 2500 + vat_minor}
        create_paid_order(session, variant, vat_country="PT", **amounts)

    assert read_rows(session) == ["DE,19,50.00,9.50", "PT,16,25.00,4.00", "PT,23,25.00,5.75"]


def test_report_subtracts_credit_notes(session, variant):
    create_paid_order(session, variant)
    create_cancelled_order(session, variant, quantity=3)

    assert read_rows(session) == ["DE,19,25.00,4.75"]


def test_credit_note_counts_in_its_own_quarter(session, variant, time_machine):
    order = create_paid_order(session, variant)
    time_machine.move_to("2027-04-02T10:00Z")
    reverse_orders(session, order.payment_id)

    assert read_rows(session, "2027-Q1") == ["DE,19,25.00,4.75"]
    assert read_rows(session, "2027-Q2") == ["DE,19,-25.00,-4.75"]


def test_quarter_ends_at_midnight_in_company_time_zone(session, variant, time_machine):
    time_machine.move_to("2027-03-31T21:59Z")
    create_paid_order(session, variant, quantity=1)
    time_machine.move_to("2027-03-31T22:00Z")
    create_paid_order(session, variant, quantity=2)

    assert read_rows(session) == ["DE,19,25.00,4.75"]


def test_report_omits_exports(session, variant):
    create_paid_order(session, variant, vat_country=None, vat_rate=0, vat_minor=0, total_minor=2500)
    create_paid_order(session, variant)

    assert read_rows(session) == ["DE,19,25.00,4.75"]


def test_report_sums_currencies_in_euros(session, shop, variant):
    jpy_variant = create_variant(session, shop, currency=Currency.JPY, price_minor=2700)
    create_paid_order(session, jpy_variant)
    create_paid_order(session, variant)

    assert read_rows(session) == ["DE,19,45.00,8.55"]


def test_report_converts_at_closing_rate(session, usd_variant, rate_provider):
    create_paid_order(session, usd_variant)
    run_outbox(session)
    rate_provider.units_per_euro[Currency.USD] = Decimal("1.25")

    result = run_report(session)

    assert "DE,19,20.00,3.80" in result.stdout
    assert "Converted at the exchange rates of 2027-03-31." in result.stderr


def test_report_fails_on_outdated_rates(session, usd_variant, rate_provider, time_machine):
    create_paid_order(session, usd_variant)
    outdated_rates = rate_provider.find_exchange_rates(date(2027, 3, 26))
    rate_provider.find_exchange_rates = lambda _day: outdated_rates
    time_machine.move_to("2027-04-10T10:00Z")

    result = run_report(session)

    assert result.exit_code == 1
    assert "no exchange rates for 2027-03-31; add them with `fanfold rates import`" in result.stderr


def test_report_warns_before_quarter_ends(session):
    assert run_report(session).stderr == "Provisional: the quarter ends on 2027-03-31.\n"


@pytest.mark.parametrize("quarter", ["2027-Q5", "2027", "Q1-2027", "0000-Q1"])
def test_report_rejects_malformed_quarter(session, quarter):
    result = run_report(session, quarter)

    assert result.exit_code == 2
    assert "quarter must have the form 2027-Q1" in result.stderr
