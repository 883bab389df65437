from datetime import UTC, datetime
from functools import cache

import pytest
import xmlschema
from sqlalchemy import select

from dev.fake_bank import read_payment_file, render_statement
from fanfold.orders.cancellation import cancel_and_refund_order
from fanfold.orders.locks import lock_order
from fanfold.orders.models import CancellationSource
from fanfold.payments.models import Refund
from fanfold.settings import get_settings
from tests.factories.banking import create_sepa_order
from tests.support.commands import run_command

MONDAY = datetime(2027, 3, 1, 10, tzinfo=UTC)

load_cached_schema = cache(xmlschema.XMLSchema)


@pytest.fixture(autouse=True)
def schema_cache(monkeypatch):
    """sepaxml compiles its XSD for every file, which takes longer than the rest of a test."""
    monkeypatch.setattr(xmlschema, "XMLSchema", load_cached_schema)


@pytest.fixture(autouse=True)
def start_time(time_machine):
    time_machine.move_to(MONDAY)


@pytest.fixture
def export_files(session, tmp_path_factory):
    """Runs `fanfold bank export` and returns the paths that it wrote."""

    def run_export(*options):
        directory = tmp_path_factory.mktemp("export")
        run_command(session, "bank", "export", "--output-directory", directory, *options)
        return sorted(directory.iterdir())

    return run_export


@pytest.fixture
def export_entries(export_files):
    """Runs `fanfold bank export` and returns the statement entry that books each instruction."""
    return lambda: [entry for path in export_files() for entry in read_payment_file(path)]


@pytest.fixture
def import_entries(session, tmp_path):
    """Runs `fanfold bank import` on a statement of the entries and returns its output."""

    def run_import(*entries, account_iban=None):
        path = tmp_path / "statement.xml"
        path.write_bytes(render_statement(account_iban or get_settings().sepa.iban, entries))
        return run_command(session, "bank", "import", path).output

    return run_import


@pytest.fixture
def find_schema_errors(sample_data_directory):
    def validate_content(content, schema_name):
        schema = xmlschema.XMLSchema(sample_data_directory / f"iso20022/xsd/{schema_name}.xsd")
        return [error.reason for error in schema.iter_errors(content.decode())]

    return validate_content


@pytest.fixture
def order(session, shop):
    return create_sepa_order(session, shop)


@pytest.fixture
def collection(order, export_entries):
    """The entry that books the exported debit of `order`."""
    [entry] = export_entries()
    return entry


@pytest.fixture
def refund(session, order, collection, import_entries):
    """The refund of `order`, which was collected and cancelled on MONDAY."""
    import_entries(collection)
    cancel_and_refund_order(session, lock_order(session, order.id), CancellationSource.BUYER)
    session.commit()
    return session.scalars(select(Refund)).one()


@pytest.fixture
def due_refund(refund, time_machine):
    time_machine.move_to(datetime(2027, 3, 9, 10, tzinfo=UTC))
    return refund
