import pytest

from tests.contract.access_table import ACCESS_TABLE, OK, OMITTED, Callers
from tests.contract.operations import FIRST_ROW_BY_ROUTE, OPERATION_BY_ROUTE, build_request


def fetch_outcome(client, row, resources):
    private_text = row.private_text.format_map(resources)
    response = client.open(**build_request(row, resources))
    if response.status_code >= 300:
        return response.status_code
    return OK if private_text.encode() in response.data else OMITTED


def test_table_has_a_row_for_every_operation():
    assert set(FIRST_ROW_BY_ROUTE) == set(OPERATION_BY_ROUTE)


@pytest.mark.parametrize("row", ACCESS_TABLE, ids=lambda row: row.route)
def test_each_caller_gets_the_expected_outcome(clients, create_resources, row):
    resources = create_resources()
    outcomes = []

    for client in clients:
        outcomes.append(fetch_outcome(client, row, resources))
        if outcomes[-1] == OK and not row.route.startswith("GET"):
            # The next caller must not be refused merely because the resource has changed.
            resources = create_resources()

    assert Callers(*outcomes) == row.expected
