"""Sends Schemathesis's requests, valid and invalid, to the application in this process."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.contract.operations import (
    FIRST_ROW_BY_ROUTE,
    OPENAPI_DOCUMENT,
    build_request,
    get_authorized_client,
    get_operation,
)

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema(app):
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.app = app
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.mark.parametrize("row", FIRST_ROW_BY_ROUTE.values(), ids=lambda row: row.route)
def test_responses_match_the_schema(app, session, schema, clients, create_resources, row):
    operation = schema.find_operation_by_id(get_operation(row)["operationId"])
    resources = create_resources()
    request = build_request(row, resources)
    # With generated ids, every request would end at a 404.
    _, arguments = app.url_map.bind("").match(request["path"].partition("?")[0], request["method"])
    path_parameters = {name: str(value) for name, value in arguments.items()}
    headers = get_authorized_client(row, clients).get_authorization_header()
    session.commit()

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(
        operation.as_strategy(GenerationMode.POSITIVE, path_parameters=path_parameters)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def check_response(case):
        with app.app_context():
            case.call_and_validate(headers=headers, checks=CHECKS)

    check_response()
