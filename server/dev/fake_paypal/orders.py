"""The Orders v2 API, and the buyer's approval of an order."""

import threading
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto
from http import HTTPStatus

from flask import Blueprint, request, url_for

from dev.fake_paypal.captures import FakeCaptures
from dev.fake_paypal.faults import FakeFaults
from dev.fake_paypal.protocol import (
    FakePayPalError,
    JsonObject,
    generate_id,
    get_resource,
    parse_amount,
)
from dev.fake_paypal.webhooks import FakeWebhooks


class Outcome(StrEnum):
    """What happens when the approved order is captured."""

    APPROVED = auto()
    DECLINED = auto()
    # The capture completes after the client's timeout.
    SLOW = auto()
    # The capture is under review until `FakeCaptures.settle_capture`.
    PENDING = auto()


@dataclass
class FakeOrder:
    body: JsonObject
    experience_context: JsonObject
    # None until the buyer approves.
    outcome: Outcome | None = None
    # PayPal's issue for a PayPal account, and the processor's response code for a card.
    decline_reason: str | None = None
    capture_request_id: str | None = None

    @property
    def is_card(self) -> bool:
        return "card" in self.body["payment_source"]


class FakeOrders:
    def __init__(self, captures: FakeCaptures, webhooks: FakeWebhooks, faults: FakeFaults) -> None:
        self._captures = captures
        self._webhooks = webhooks
        self._faults = faults
        self._order_by_id: dict[str, FakeOrder] = {}
        self._order_by_request_id: dict[str, FakeOrder] = {}
        self._lock = threading.Lock()
        self.blueprint = Blueprint("orders", __name__, url_prefix="/v2/checkout/orders")
        self.blueprint.post("")(self.create_order)
        self.blueprint.get("/<order_id>")(self.show_order)
        self.blueprint.post("/<order_id>/capture")(self.capture_order)

    def reset_state(self) -> None:
        self._order_by_id.clear()
        self._order_by_request_id.clear()

    def get_order(self, order_id: str) -> FakeOrder:
        return get_resource(self._order_by_id, order_id)

    def approve_order(
        self,
        order_id: str,
        outcome: Outcome = Outcome.APPROVED,
        *,
        decline_reason: str | None = None,
        card: JsonObject | None = None,
    ) -> None:
        order = self.get_order(order_id)
        with self._lock:
            if order.body["status"] == "COMPLETED":
                return
            order.outcome = outcome
            order.decline_reason = decline_reason
            if card is not None:
                order.body["payment_source"] = {"card": card}
            # As at PayPal, 3-D Secure leaves the status CREATED.
            if card is None or "authentication_result" not in card:
                order.body["status"] = "APPROVED"
                self._webhooks.send_event("CHECKOUT.ORDER.APPROVED", "checkout-order", order.body)

    def create_order(self) -> tuple[JsonObject, HTTPStatus]:
        new_order = _build_order(request.get_json())
        request_id = request.headers["PayPal-Request-Id"]
        order = self._order_by_request_id.setdefault(request_id, new_order)
        self._order_by_id[order.body["id"]] = order
        return order.body, HTTPStatus.CREATED if order is new_order else HTTPStatus.OK

    def show_order(self, order_id: str) -> JsonObject:
        return self.get_order(order_id).body

    def capture_order(self, order_id: str) -> tuple[JsonObject, HTTPStatus]:
        order = self.get_order(order_id)
        request_id = request.headers["PayPal-Request-Id"]
        if order.outcome is Outcome.SLOW:
            self._faults.hang_request()
        with self._lock:
            if order.capture_request_id == request_id:
                return order.body, HTTPStatus.OK
            _check_order_is_capturable(order)
            order.capture_request_id = request_id
            capture = self._captures.create_capture(order.body, _describe_capture_result(order))
            # A new list, because another thread may be serializing the current one.
            order.body["purchase_units"] = [
                {**order.body["purchase_units"][0], "payments": {"captures": [capture]}}
            ]
            order.body["status"] = "COMPLETED"
        self._captures.announce_capture(capture)
        return order.body, HTTPStatus.CREATED


def _build_order(request_body: JsonObject) -> FakeOrder:
    _check_amounts(request_body["purchase_units"][0])
    order_id = generate_id()
    [(source_name, source)] = request_body["payment_source"].items()
    is_card = source_name == "card"
    approval_url = url_for("pages.show_approval_page", token=order_id, _external=True)
    body = {
        "id": order_id,
        "intent": request_body["intent"],
        "status": "CREATED" if is_card else "PAYER_ACTION_REQUIRED",
        "payment_source": {source_name: {}},
        "purchase_units": request_body["purchase_units"],
        "links": [{"rel": "approve" if is_card else "payer-action", "href": approval_url}],
    }
    return FakeOrder(body, source["experience_context"])


def _check_amounts(purchase_unit: JsonObject) -> None:
    amount = purchase_unit["amount"]
    parts = {name: parse_amount(part) for name, part in amount["breakdown"].items()}
    discount = parts.pop("discount", Decimal(0))
    if parse_amount(amount) <= 0:
        raise FakePayPalError("CANNOT_BE_ZERO_OR_NEGATIVE")
    if parse_amount(amount) != sum(parts.values()) - discount:
        raise FakePayPalError("AMOUNT_MISMATCH")
    item_total = sum(
        parse_amount(item["unit_amount"]) * int(item["quantity"]) for item in purchase_unit["items"]
    )
    if item_total != parts["item_total"]:
        raise FakePayPalError("ITEM_TOTAL_MISMATCH")


def _check_order_is_capturable(order: FakeOrder) -> None:
    if order.body["status"] == "COMPLETED":
        raise FakePayPalError("ORDER_ALREADY_CAPTURED")
    if order.outcome is None:
        raise FakePayPalError("ORDER_NOT_APPROVED")
    # A declined card is not refused: it gives status 201 and a declined capture.
    if order.outcome is Outcome.DECLINED and not order.is_card:
        raise FakePayPalError(order.decline_reason or "INSTRUMENT_DECLINED")


def _describe_capture_result(order: FakeOrder) -> JsonObject:
    if order.outcome is Outcome.DECLINED:
        processor_response = {"response_code": order.decline_reason or "5100"}
        return {"status": "DECLINED", "processor_response": processor_response}
    if order.outcome is Outcome.PENDING:
        return {"status": "PENDING", "status_details": {"reason": "PENDING_REVIEW"}}
    return {"status": "COMPLETED"}
