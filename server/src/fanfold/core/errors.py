"""Errors that become an HTTP response. Their messages are shown to users."""

from collections.abc import Mapping
from http import HTTPStatus

from fanfold.core.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str
    # Keyed by the field's path in the request, such as "shippingAddress.postalCode".
    field_errors: dict[str, str]


class ApiError(Exception):
    """A subclass overrides the class attributes, and an instance may override the message."""

    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"
    message = "That request could not be understood."

    def __init__(
        self, message: str | None = None, *, field_errors: Mapping[str, str] | None = None
    ) -> None:
        self.message = message or self.message
        self.field_errors = dict(field_errors or {})
        super().__init__(self.message)

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message, field_errors=self.field_errors)


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    message = "Sign in to continue."


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"
    message = "Your account can't do this. Check that you signed in with the right email."


class NotFoundError(ApiError):
    """The resource does not exist, or belongs to another user."""

    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "We couldn't find that. It may have been removed, or belong to another account."


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conflict"
    message = "This has changed in the meantime. Reload and try again."


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"
    message = "Check the highlighted fields."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Fanfold is briefly unavailable. Try again in a moment."
