"""The behavior that `api_route` gives every operation."""

from collections import Counter
from enum import Enum

import pytest
from pydantic import ValidationError

from fanfold.core.schemas import RequestSchema, Schema


def patch_account(client, body, content_type="application/json"):
    return client.patch("/me", data=body, content_type=content_type)


def get_subclasses(base_class):
    children = set(base_class.__subclasses__())
    return children.union(*map(get_subclasses, children))


def find_duplicates(names):
    return [name for name, count in Counter(names).items() if count > 1]


@pytest.mark.parametrize(
    ("json_value", "expected_message"),
    [
        (r'"a\u0000b"', "Remove the invisible NUL character from this text."),
        (r'"a\ud800b"', "This text contains an invalid character."),
        ('"   "', "This field is required."),
    ],
)
def test_invalid_text_returns_422_for_its_field(fan_client, json_value, expected_message):
    response = patch_account(fan_client, f'{{"displayName": {json_value}}}')

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"displayName": expected_message}


def test_nul_character_in_a_list_is_rejected():
    class TagRequest(RequestSchema):
        tags: list[str]

    with pytest.raises(ValidationError, match="NUL"):
        TagRequest(tags=["a\0b"])


def test_nul_character_in_the_path_returns_404(guest_client):
    assert guest_client.get("/shops/a%00b").status_code == 404


@pytest.mark.parametrize("json_value", [str(2**64), "1e999", "NaN", "1.5"])
def test_unrepresentable_integer_returns_422_for_its_field(creator_client, json_value):
    body = f'{{"code": "TOUR10", "percent": {json_value}}}'

    response = creator_client.post("/discount-codes", data=body, content_type="application/json")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["percent"])


@pytest.mark.parametrize(
    "body",
    ["", "{", b'"\xff"', "[" * 100_000 + "]" * 100_000, "9" * 10_000],
    ids=["empty", "truncated", "invalid_utf8", "deeply_nested", "too_many_digits"],
)
def test_unparsable_json_returns_400(fan_client, body):
    response = patch_account(fan_client, body)

    assert (response.status_code, list(response.json["fieldErrors"])) == (400, ["body"])


@pytest.mark.parametrize("body", ["null", "[]", "[1]", '"text"', r'{"\ud800": 1}'])
def test_json_of_another_structure_returns_422(fan_client, body):
    assert patch_account(fan_client, body).status_code == 422


@pytest.mark.parametrize("content_type", ["text/plain", "multipart/form-data", None])
def test_wrong_content_type_returns_415(fan_client, content_type):
    response = patch_account(fan_client, '{"displayName": "Ada"}', content_type)

    assert (response.status_code, response.json["code"]) == (415, "unsupported_media_type")


def test_oversized_body_returns_413(fan_client):
    assert patch_account(fan_client, " " * (256 * 1024 + 1)).status_code == 413


def test_authentication_is_checked_before_the_body(guest_client):
    assert patch_account(guest_client, "{").status_code == 401


def test_unknown_path_returns_the_error_body(guest_client):
    assert set(guest_client.get("/unknown").json) == {"code", "message", "fieldErrors"}


def test_unsupported_method_lists_the_allowed_methods(guest_client):
    assert "GET" in guest_client.delete("/health").allow


def test_operation_names_are_unique(app):
    names = [endpoint.rpartition(".")[2] for endpoint in app.view_functions]

    assert find_duplicates(name for name in names if name != "static") == []


def test_schema_and_enum_names_are_unique(app):
    classes = get_subclasses(Schema) | get_subclasses(Enum)
    names = [cls.__name__ for cls in classes if cls.__module__.startswith("fanfold.")]

    assert find_duplicates(names) == []
