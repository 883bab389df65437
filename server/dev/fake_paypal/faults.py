"""Makes the next request of an operation fail."""

import threading
from enum import StrEnum, auto
from http import HTTPStatus

from flask import Blueprint, Response, g, request

from dev.fake_paypal.protocol import FakePayPalError

# Longer than the default timeout of the PayPal client.
MAX_HANG_SECONDS = 12


class Fault(StrEnum):
    # The request takes effect after MAX_HANG_SECONDS, or after `resume_requests`.
    HANG = auto()
    # The request has no effect, and the response status is 500.
    SERVER_ERROR = auto()
    # The request has no effect, and the response status is 422.
    REFUSAL = auto()
    # The request takes effect, and the response is a gateway's empty 504.
    LOST_RESPONSE = auto()


class FakeFaults:
    def __init__(self) -> None:
        self._fault_by_operation: dict[str, Fault] = {}
        self._hang_started = threading.Event()
        self._hang_ended = threading.Event()
        self.blueprint = Blueprint("faults", __name__)
        self.blueprint.before_app_request(self._apply_request_fault)
        self.blueprint.after_app_request(self._apply_response_fault)

    def reset_state(self) -> None:
        self._fault_by_operation.clear()
        self.resume_requests()
        self._hang_started = threading.Event()
        self._hang_ended = threading.Event()

    def inject_fault(self, operation: str, fault: Fault) -> None:
        """Apply `fault` once. `operation` is the name of a view, such as "capture_order"."""
        self._fault_by_operation[operation] = fault

    def hang_request(self) -> None:
        self._hang_started.set()
        self._hang_ended.wait(MAX_HANG_SECONDS)

    def wait_until_hanging(self) -> None:
        if not self._hang_started.wait(MAX_HANG_SECONDS):
            raise TimeoutError(f"no request started to hang within {MAX_HANG_SECONDS} seconds")

    def resume_requests(self) -> None:
        self._hang_ended.set()

    def _apply_request_fault(self) -> None:
        g.fault = self._fault_by_operation.pop(get_operation_name(), None)
        if g.fault is Fault.HANG:
            self.hang_request()
        elif g.fault is Fault.SERVER_ERROR:
            raise FakePayPalError("INTERNAL_SERVICE_ERROR", HTTPStatus.INTERNAL_SERVER_ERROR)
        elif g.fault is Fault.REFUSAL:
            raise FakePayPalError("TRANSACTION_REFUSED")

    def _apply_response_fault(self, response: Response) -> Response:
        is_lost = g.get("fault") is Fault.LOST_RESPONSE
        return Response(status=HTTPStatus.GATEWAY_TIMEOUT) if is_lost else response


def get_operation_name() -> str:
    """Return the name of the current request's view, without its blueprint."""
    return (request.endpoint or "").rpartition(".")[2]
