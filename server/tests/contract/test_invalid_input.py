"""Replaces one field of a valid request at a time, in every operation."""

import copy
import json

import pytest

from tests.contract.operations import (
    FIRST_ROW_BY_ROUTE,
    build_request,
    get_authorized_client,
    get_operation,
)

OUT_OF_RANGE_INTEGER = 10**30
INVALID_VALUE_BY_NAME = {
    "NUL": "a\0b",
    "lone surrogate": "a\ud800b",
    "integer above the range": OUT_OF_RANGE_INTEGER,
    "integer below the range": -OUT_OF_RANGE_INTEGER,
    "deep nesting": json.loads("[" * 200 + "]" * 200),
}


def get_query_parameters(row):
    return [item for item in get_operation(row)["parameters"] if item["in"] == "query"]


def has_json_body(row):
    return "application/json" in get_operation(row).get("requestBody", {}).get("content", {})


def parametrize_rows(condition):
    rows = list(filter(condition, FIRST_ROW_BY_ROUTE.values()))
    return pytest.mark.parametrize("row", rows, ids=lambda row: row.route)


def find_leaf_paths(value, path=()):
    if not isinstance(value, dict | list):
        return [path]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [leaf for key, item in items for leaf in find_leaf_paths(item, (*path, key))]


def replace_leaf(container, path, value):
    key, *remaining_path = path
    result = copy.copy(container)
    result[key] = replace_leaf(container[key], remaining_path, value) if remaining_path else value
    return result


def is_field_refused(response, field_name):
    return response.status_code in (400, 422) and field_name in response.json["fieldErrors"]


@parametrize_rows(has_json_body)
def test_invalid_body_field_is_named(clients, create_resources, row):
    client = get_authorized_client(row, clients)
    request = build_request(row, create_resources())
    body = json.loads(json.dumps(request.pop("json")))

    unnamed_fields = [
        (path, value_name)
        for path in find_leaf_paths(body)
        for value_name, value in INVALID_VALUE_BY_NAME.items()
        if not is_field_refused(
            client.open(**request, json=replace_leaf(body, path, value)), ".".join(map(str, path))
        )
    ]

    assert unnamed_fields == []


@parametrize_rows(get_query_parameters)
def test_invalid_query_parameter_is_named(clients, create_resources, row):
    client = get_authorized_client(row, clients)
    path = build_request(row, create_resources())["path"].partition("?")[0]

    unnamed_parameters = [
        (name, value[:10])
        for name in (parameter["name"] for parameter in get_query_parameters(row))
        for value in ("a\0b", "9" * 5000)
        if not is_field_refused(client.get(path, query_string={name: value}), name)
    ]

    assert unnamed_parameters == []
