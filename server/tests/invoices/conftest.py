import pytest

from tests.factories.catalog import create_variant


@pytest.fixture(autouse=True)
def _fixed_date(time_machine):
    time_machine.move_to("2027-03-01T10:00Z")


@pytest.fixture
def variant(session, shop):
    """Costs EUR 20.00. An order of one unit totals EUR 29.75 with shipping and VAT."""
    return create_variant(session, shop, stock=100)
