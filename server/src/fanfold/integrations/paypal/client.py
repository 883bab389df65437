"""Authenticated requests to PayPal's REST API."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Literal, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from fanfold.core.clock import get_current_time
from fanfold.settings import PayPalSettings

ModelT = TypeVar("ModelT", bound=BaseModel)

TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)
REFUSAL_STATUSES = {
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.UNPROCESSABLE_ENTITY,
}


class Link(BaseModel):
    rel: str
    href: str


class ErrorDetail(BaseModel):
    issue: str
    field: str | None = None
    # Only the Payouts API has it, to name the batch that a duplicate request repeats.
    link: list[Link] = []


class ErrorBody(BaseModel):
    name: str
    debug_id: str | None = None
    details: list[ErrorDetail] = []
    links: list[Link] = []


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class PayPalError(Exception):
    """A request did not succeed."""


class PayPalUnavailableError(PayPalError):
    """The result is unknown: the request may have taken effect. Retry with the same request id."""


class PayPalRefusalError(PayPalError):
    """PayPal refused the request, which had no effect."""

    def __init__(self, status_code: int, body: ErrorBody) -> None:
        self.status_code = status_code
        self.body = body
        self.issue = body.details[0].issue if body.details else body.name
        super().__init__(f"status {status_code}, issue {self.issue}, debug_id {body.debug_id}")


@dataclass(frozen=True)
class AccessToken:
    value: str
    renew_at: datetime


class PayPalClient:
    """One instance serves all threads of a process, which share its token and connections."""

    def __init__(self, settings: PayPalSettings) -> None:
        self._credentials = (settings.client_id, settings.client_secret.get_secret_value())
        self._http = httpx.Client(base_url=settings.api_url, timeout=settings.timeout_seconds)
        self._token: AccessToken | None = None

    def send_request(
        self,
        method: Literal["GET", "POST"],
        path: str,
        response_type: type[ModelT],
        *,
        body: Mapping[str, object] | bytes | None = None,
        request_id: str | None = None,
    ) -> ModelT:
        """Return the parsed response, or raise PayPalRefusalError or PayPalUnavailableError.

        A `body` of bytes is JSON that is sent unchanged. PayPal applies all requests with the
        same `request_id` once.
        """
        content = json.dumps(body).encode() if isinstance(body, Mapping) else body
        headers = {"Content-Type": "application/json", "Prefer": "return=representation"}
        if request_id is not None:
            headers["PayPal-Request-Id"] = request_id
        request = self._http.build_request(method, path, content=content, headers=headers)
        try:
            response = self._send_authorized_request(request)
            if response.status_code == HTTPStatus.UNAUTHORIZED:
                self._token = None
                response = self._send_authorized_request(request)
        except httpx.HTTPError as error:
            raise PayPalUnavailableError(f"{method} {path}: {type(error).__name__}") from error
        return _parse_response(response, response_type)

    def _send_authorized_request(self, request: httpx.Request) -> httpx.Response:
        # No lock: concurrent renewals are harmless, and a lock would queue their timeouts.
        token = self._token
        if token is None or token.renew_at <= get_current_time():
            token = self._token = self._fetch_token()
        request.headers["Authorization"] = f"Bearer {token.value}"
        return self._http.send(request)

    def _fetch_token(self) -> AccessToken:
        response = self._http.post(
            "/v1/oauth2/token", auth=self._credentials, data={"grant_type": "client_credentials"}
        )
        token = _parse_response(response.raise_for_status(), TokenResponse)
        expires_at = get_current_time() + timedelta(seconds=token.expires_in)
        return AccessToken(token.access_token, renew_at=expires_at - TOKEN_RENEWAL_MARGIN)


def _parse_response(response: httpx.Response, response_type: type[ModelT]) -> ModelT:
    description = f"{response.request.method} {response.url.path}: status {response.status_code}"
    try:
        if response.status_code in (HTTPStatus.OK, HTTPStatus.CREATED):
            return response_type.model_validate_json(response.content)
        if response.status_code in REFUSAL_STATUSES:
            body = ErrorBody.model_validate_json(response.content)
            raise PayPalRefusalError(response.status_code, body)
    except ValidationError as error:
        # The exception is not chained, because its text quotes the body's personal data.
        locations = [details["loc"] for details in error.errors()]
        raise PayPalUnavailableError(f"{description}, invalid body at {locations}") from None
    raise PayPalUnavailableError(description)
