"""Connects the rows of the access table with the operations in openapi.json."""

import json
import re
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from tests.contract.access_table import ACCESS_TABLE, OK
from tests.contract.bodies import BODY_BUILDER_BY_OPERATION_ID
from tests.support.images import build_image_file

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())


def normalize_route(route):
    """Return "GET /orders/{}" for "GET /orders/{order_id}?limit=1"."""
    return re.sub(r"{.*?}", "{}", route.partition("?")[0])


OPERATION_BY_ROUTE = {
    normalize_route(f"{method.upper()} {path}"): operation
    for path, operation_by_method in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operation_by_method.items()
}
FIRST_ROW_BY_ROUTE = {normalize_route(row.route): row for row in reversed(ACCESS_TABLE)}


def get_operation(row):
    return OPERATION_BY_ROUTE[normalize_route(row.route)]


def get_authorized_client(row, clients):
    return clients[row.expected.index(OK)] if OK in row.expected else clients.anonymous


def build_request(row, resources):
    """Return the test client's arguments for a request that only authorization can refuse."""
    if row.required_resource:
        getattr(resources, row.required_resource)
    method, path = row.route.format_map(resources).split()
    request = {"method": method, "path": path, "headers": {"Idempotency-Key": uuid4().hex}}
    operation = get_operation(row)
    content_types = operation.get("requestBody", {}).get("content", {})
    if "multipart/form-data" in content_types:
        request["data"] = {"file": (BytesIO(build_image_file()), "photo.jpg")}
    elif content_types:
        request["json"] = BODY_BUILDER_BY_OPERATION_ID[operation["operationId"]](resources)
    return request
