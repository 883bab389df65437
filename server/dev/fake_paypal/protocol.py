"""Identifiers, amounts and errors in PayPal's format."""

from collections.abc import Mapping
from decimal import Decimal
from http import HTTPStatus
from typing import Any, TypeVar
from uuid import uuid4

# The stand-in reads and echoes PayPal's nested JSON. Tests validate it against PayPal's schemas.
JsonObject = dict[str, Any]

T = TypeVar("T")

CURRENCIES_WITHOUT_DECIMALS = ("HUF", "JPY", "TWD")
# PayPal's schemas allow exactly one name and one message for each status.
NAME_AND_MESSAGE_BY_STATUS = {
    HTTPStatus.BAD_REQUEST: (
        "INVALID_REQUEST",
        "Request is not well-formed, syntactically incorrect, or violates schema.",
    ),
    HTTPStatus.UNAUTHORIZED: (
        "AUTHENTICATION_FAILURE",
        "Authentication failed due to missing authorization header, "
        "or invalid authentication credentials.",
    ),
    HTTPStatus.NOT_FOUND: ("RESOURCE_NOT_FOUND", "The specified resource does not exist."),
    HTTPStatus.UNPROCESSABLE_ENTITY: (
        "UNPROCESSABLE_ENTITY",
        "The requested action could not be performed, semantically incorrect, "
        "or failed business validation.",
    ),
    HTTPStatus.INTERNAL_SERVER_ERROR: (
        "INTERNAL_SERVER_ERROR",
        "An internal server error occurred.",
    ),
}


def generate_id() -> str:
    return uuid4().hex[:17].upper()


class FakePayPalError(Exception):
    """Raised by a view to respond with PayPal's error body."""

    def __init__(self, issue: str, status: HTTPStatus = HTTPStatus.UNPROCESSABLE_ENTITY) -> None:
        super().__init__(issue)
        self.issue = issue
        self.status = status

    def to_response(self) -> tuple[JsonObject, HTTPStatus]:
        name, message = NAME_AND_MESSAGE_BY_STATUS[self.status]
        body = {"name": name, "message": message, "debug_id": generate_id()}
        return {**body, "details": [{"issue": self.issue}]}, self.status


def get_resource(resource_by_id: Mapping[str, T], resource_id: str) -> T:
    if resource_id not in resource_by_id:
        raise FakePayPalError("INVALID_RESOURCE_ID", HTTPStatus.NOT_FOUND)
    return resource_by_id[resource_id]


def parse_amount(amount: JsonObject) -> Decimal:
    if amount["currency_code"] in CURRENCIES_WITHOUT_DECIMALS and "." in amount["value"]:
        raise FakePayPalError("DECIMALS_NOT_SUPPORTED")
    return Decimal(amount["value"])
