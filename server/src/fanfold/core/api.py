"""The decorator that makes a typed function a validated and documented API operation."""

import re
from collections.abc import Callable, Mapping
from functools import wraps
from http import HTTPStatus
from types import NoneType
from typing import Literal, TypeVar, get_type_hints

import spectree
from flask import Blueprint, Response, g, request
from flask_jwt_extended import verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import ValidationError
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from fanfold.core.database import create_session
from fanfold.core.error_handlers import convert_validation_error
from fanfold.core.errors import ApiError, ErrorResponse, UnauthorizedError
from fanfold.core.schemas import Schema

ViewResult = Schema | Response | None
ViewT = TypeVar("ViewT", bound=Callable[..., ViewResult])
Authentication = Literal["required", "optional", "none"]

ERROR_STATUSES = (400, 401, 403, 404, 409, 413, 415, 422, 429, 503)
SECURITY_BY_AUTHENTICATION: dict[Authentication, list[dict[str, list[str]]]] = {
    "required": [{"accessToken": []}],
    "optional": [{"accessToken": []}, {}],
    "none": [],
}


def _get_schema_name(model: type) -> str:
    """Return the class name, with `Page[Order]` written as `OrderPage`."""
    return re.sub(r"(\w+)\[(\w+)]", r"\2\1", model.__name__)


def _raise_validation_error(
    _request: object, _response: object, error: Exception | None, *_hook_arguments: object
) -> None:
    if isinstance(error, ValidationError):
        raise convert_validation_error(error)


specification = spectree.SpecTree(
    "flask",
    title="Fanfold API",
    mode="strict",
    before=_raise_validation_error,
    naming_strategy=_get_schema_name,
    nested_naming_strategy=lambda _parent_name, child_name: child_name,
    security_schemes=[{"name": "accessToken", "data": {"type": "http", "scheme": "bearer"}}],
)


def api_route(
    blueprint: Blueprint,
    method: Literal["GET", "POST", "PUT", "PATCH", "DELETE"],
    path: str,
    *,
    authentication: Authentication = "required",
    status: HTTPStatus = HTTPStatus.OK,
    error_schemas: Mapping[int, type[ErrorResponse]] | None = None,
) -> Callable[[ViewT], ViewT]:
    """Register a view as the operation that has the function's name.

    The view receives its path parameters and, if it declares them, `session` and the validated
    `json`, `query`, `form` and `headers`. The session is committed when the view returns. The
    return annotation is a Schema, None for status 204, or Response for a file.
    """

    def register_view(view: ViewT) -> ViewT:
        annotations = get_type_hints(view)

        @specification.validate(
            resp=_describe_responses(annotations["return"], status, error_schemas or {}),
            operation_id=view.__name__,
            tags=[blueprint.name],
            security=SECURITY_BY_AUTHENTICATION[authentication],
        )
        @wraps(view)
        def run_view(**arguments: object) -> tuple[Schema | str, int]:
            with create_session() as session:
                if "session" in annotations:
                    arguments["session"] = session
                result = view(**arguments)
                _check_result_type(result, annotations["return"])
                session.commit()
            if isinstance(result, Response):
                # It bypasses spectree, which would read a streamed body into memory.
                g.file_response = result
                return "", status.value
            return ("", HTTPStatus.NO_CONTENT.value) if result is None else (result, status.value)

        @wraps(run_view)
        def handle_request(**path_parameters: object) -> Response:
            _verify_access_token(authentication)
            _check_body_format(annotations)
            validated_response = run_view(**path_parameters)
            response: Response = g.pop("file_response", validated_response)
            return response

        blueprint.add_url_rule(path, view_func=handle_request, methods=[method])
        return view

    return register_view


def _describe_responses(
    result_type: type, status: HTTPStatus, error_schemas: Mapping[int, type[ErrorResponse]]
) -> spectree.Response:
    schemas: dict[int, type[Schema] | None] = dict.fromkeys(ERROR_STATUSES, ErrorResponse)
    schemas.update(error_schemas)
    success_status = HTTPStatus.NO_CONTENT if result_type is NoneType else status
    schemas[success_status] = result_type if issubclass(result_type, Schema) else None
    return spectree.Response(**{f"HTTP_{code}": schema for code, schema in sorted(schemas.items())})


def _verify_access_token(authentication: Authentication) -> None:
    if authentication == "none":
        return
    try:
        verify_jwt_in_request(optional=authentication == "optional")
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError from error


def _check_body_format(annotations: Mapping[str, type]) -> None:
    """Refuse a body that spectree would silently treat as empty."""
    if "form" in annotations and request.mimetype != "multipart/form-data":
        raise UnsupportedMediaType("Content-Type must be multipart/form-data.")
    if "json" in annotations:
        try:
            request.get_json()
        except (BadRequest, RecursionError) as error:
            raise ApiError(field_errors={"body": "Malformed or too deeply nested JSON."}) from error


def _check_result_type(result: ViewResult, expected_type: type) -> None:
    # An instance of a subclass would send its extra fields to the wrong audience.
    if type(result) is not expected_type:
        raise TypeError(f"view must return {expected_type}, got {type(result)}")
