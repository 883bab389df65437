"""Converts every exception of a request to the one error body."""

from http import HTTPStatus

import structlog
from flask import Flask, Response, request
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, InternalServerError, MethodNotAllowed

from fanfold.core.errors import (
    ApiError,
    ErrorResponse,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)

MESSAGE_BY_VALIDATION_ERROR_TYPE = {
    "missing": "This field is required.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "string_pattern_mismatch": "This is not in the expected format.",
    "string_unicode": "This text contains an invalid character.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add at most {max_length}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "value_error": "{error}",
}
MESSAGE_BY_STATUS = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "This is too large to send.",
    HTTPStatus.TOO_MANY_REQUESTS: "Too many tries. Wait a while and try again.",
    HTTPStatus.INTERNAL_SERVER_ERROR: "Something went wrong on our side. Try again.",
}

logger = structlog.get_logger()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(Exception, _handle_unexpected_error)


def reject_nul_in_path() -> None:
    """Return 404 before a path parameter that PostgreSQL cannot compare reaches a query."""
    if "\0" in request.path:
        raise NotFoundError


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    field_errors = {
        ".".join(map(str, details["loc"])) or "body": _format_field_error(details)
        for details in error.errors()
    }
    return InvalidInputError(field_errors=field_errors)


def _format_field_error(details: ErrorDetails) -> str:
    context = details.get("ctx", {})
    is_blank = details["type"] == "string_too_short" and context["min_length"] == 1
    template = MESSAGE_BY_VALIDATION_ERROR_TYPE.get("missing" if is_blank else details["type"])
    return template.format(**context) if template else details["msg"]


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(error.status, error.to_response())


def _handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    message = MESSAGE_BY_STATUS.get(status) or error.description or status.phrase
    code = error.name.lower().replace(" ", "_")
    response = _build_response(status, ErrorResponse(code=code, message=message, field_errors={}))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def _handle_unexpected_error(error: Exception) -> Response:
    # Flask's own log message contains the path, which can hold a token.
    logger.error("unexpected_error", exc_info=error)
    return _handle_http_exception(InternalServerError())


def _handle_database_outage(error: OperationalError) -> Response:
    logger.error("database_unavailable", exc_info=error)
    return _handle_api_error(ServiceUnavailableError())


def _build_response(status: HTTPStatus, body: ErrorResponse) -> Response:
    return Response(body.model_dump_json(), status, mimetype="application/json")
