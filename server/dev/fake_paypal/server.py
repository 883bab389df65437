"""Assembles the stand-in, and authenticates and records its API requests."""

from collections import deque
from dataclasses import dataclass
from http import HTTPStatus

from flask import Flask, Response, request

from dev.fake_paypal.captures import FakeCaptures
from dev.fake_paypal.controls import create_controls_blueprint
from dev.fake_paypal.faults import FakeFaults, get_operation_name
from dev.fake_paypal.orders import FakeOrders
from dev.fake_paypal.pages import create_pages_blueprint
from dev.fake_paypal.payouts import FakePayouts
from dev.fake_paypal.protocol import FakePayPalError, JsonObject, generate_id
from dev.fake_paypal.webhooks import FakeWebhooks

API_PATH_PREFIXES = ("/v1/", "/v2/")
TOKEN_LIFETIME_SECONDS = 9 * 60 * 60
MAX_RECORDED_CALL_COUNT = 1000


@dataclass(frozen=True)
class ApiCall:
    operation: str
    request_id: str | None
    request_body: JsonObject | None
    status_code: int
    response_body: JsonObject | None


class FakePayPalServer:
    """A local stand-in for PayPal's REST API and pages. The caller serves `app`."""

    def __init__(self) -> None:
        self.calls: deque[ApiCall] = deque(maxlen=MAX_RECORDED_CALL_COUNT)
        self._access_tokens: list[str] = []
        self.faults = FakeFaults()
        self.webhooks = FakeWebhooks()
        self.captures = FakeCaptures(self.webhooks)
        self.orders = FakeOrders(self.captures, self.webhooks, self.faults)
        self.payouts = FakePayouts(self.webhooks)
        self._components = (self.faults, self.webhooks, self.captures, self.orders, self.payouts)

        self.app = Flask(__name__)
        self.app.register_error_handler(FakePayPalError, FakePayPalError.to_response)
        self.app.before_request(self._check_access_token)
        self.app.after_request(self._record_call)
        self.app.post("/v1/oauth2/token")(self.create_token)
        for component in self._components:
            self.app.register_blueprint(component.blueprint)
        self.app.register_blueprint(create_pages_blueprint(self.orders))
        self.app.register_blueprint(
            create_controls_blueprint(self.orders, self.captures, self.faults)
        )

    def reset_state(self) -> None:
        """Clear the state that earlier requests created."""
        self.calls.clear()
        for component in self._components:
            component.reset_state()

    def get_calls(self, operation: str) -> list[ApiCall]:
        return [call for call in list(self.calls) if call.operation == operation]

    def revoke_latest_token(self) -> None:
        self._access_tokens.pop()

    def create_token(self) -> JsonObject:
        if request.authorization is None or request.authorization.type != "basic":
            raise FakePayPalError("INVALID_CLIENT", HTTPStatus.UNAUTHORIZED)
        access_token = generate_id()
        self._access_tokens.append(access_token)
        return {
            "access_token": access_token,
            "token_type": "Bearer",
            "expires_in": TOKEN_LIFETIME_SECONDS,
        }

    def _check_access_token(self) -> None:
        if not request.path.startswith(API_PATH_PREFIXES) or request.endpoint == "create_token":
            return
        if request.authorization is None or request.authorization.token not in self._access_tokens:
            raise FakePayPalError("INVALID_TOKEN", HTTPStatus.UNAUTHORIZED)

    def _record_call(self, response: Response) -> Response:
        if request.path.startswith(API_PATH_PREFIXES):
            call = ApiCall(
                operation=get_operation_name(),
                request_id=request.headers.get("PayPal-Request-Id"),
                request_body=request.get_json(silent=True),
                status_code=response.status_code,
                response_body=response.get_json(silent=True),
            )
            self.calls.append(call)
        return response
