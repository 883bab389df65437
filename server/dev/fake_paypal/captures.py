"""The captures and refunds of the Payments v2 API."""

import threading
from decimal import Decimal
from http import HTTPStatus

from flask import Blueprint, request

from dev.fake_paypal.protocol import (
    FakePayPalError,
    JsonObject,
    generate_id,
    get_resource,
    parse_amount,
)
from dev.fake_paypal.webhooks import FakeWebhooks

EVENT_TYPE_BY_REFUND_STATUS = {
    "PENDING": "PAYMENT.REFUND.PENDING",
    "COMPLETED": "PAYMENT.CAPTURE.REFUNDED",
    "FAILED": "PAYMENT.REFUND.FAILED",
}


class FakeCaptures:
    def __init__(self, webhooks: FakeWebhooks) -> None:
        self._webhooks = webhooks
        self.capture_by_id: dict[str, JsonObject] = {}
        self.refund_by_id: dict[str, JsonObject] = {}
        self._refund_by_request_id: dict[str, JsonObject] = {}
        self._refunds_by_capture_id: dict[str, list[JsonObject]] = {}
        # The status of new refunds, or the issue with which they are refused.
        self.refund_outcome = "COMPLETED"
        self._lock = threading.Lock()
        self.blueprint = Blueprint("captures", __name__, url_prefix="/v2/payments")
        self.blueprint.get("/captures/<capture_id>")(self.show_capture)
        self.blueprint.post("/captures/<capture_id>/refund")(self.refund_capture)
        self.blueprint.get("/refunds/<refund_id>")(self.show_refund)

    def reset_state(self) -> None:
        self.capture_by_id.clear()
        self.refund_by_id.clear()
        self._refund_by_request_id.clear()
        self._refunds_by_capture_id.clear()
        self.refund_outcome = "COMPLETED"

    def create_capture(self, order: JsonObject, result: JsonObject) -> JsonObject:
        purchase_unit = order["purchase_units"][0]
        capture: JsonObject = {
            "id": generate_id(),
            "amount": {key: purchase_unit["amount"][key] for key in ("currency_code", "value")},
            "custom_id": purchase_unit["custom_id"],
            "supplementary_data": {"related_ids": {"order_id": order["id"]}},
            **result,
        }
        self.capture_by_id[capture["id"]] = capture
        return capture

    def announce_capture(self, capture: JsonObject) -> None:
        self._webhooks.send_event(f"PAYMENT.CAPTURE.{capture['status']}", "capture", capture)

    def settle_capture(self, capture_id: str, status: str) -> None:
        """End the review of a pending capture with "COMPLETED" or "DECLINED"."""
        capture = self.show_capture(capture_id)
        capture["status"] = status
        self.announce_capture(capture)

    def reverse_capture(self, capture_id: str, value: str | None = None) -> None:
        """Charge back `value`, which defaults to the whole capture."""
        amount = self.show_capture(capture_id)["amount"]
        negative_amount = {**amount, "value": f"-{value or amount['value']}"}
        reversal = _build_refund(capture_id, {"amount": negative_amount}, "COMPLETED")
        self._webhooks.send_event("PAYMENT.CAPTURE.REVERSED", "refund", reversal)

    def add_refund(self, capture_id: str, fields: JsonObject, status: str) -> JsonObject:
        """Refund as the API or PayPal's dashboard does.

        An unknown capture has no limit, because seeded orders and those of an earlier process
        were not paid here.
        """
        capture = self.capture_by_id.get(capture_id)
        if capture is not None:
            balance = self._calculate_balance(capture)
            if balance == 0:
                raise FakePayPalError("CAPTURE_FULLY_REFUNDED")
            amount = parse_amount(fields["amount"])
            if amount > balance:
                raise FakePayPalError("REFUND_AMOUNT_EXCEEDED")
            capture["status"] = "REFUNDED" if amount == balance else "PARTIALLY_REFUNDED"
        refund = _build_refund(capture_id, fields, status)
        self.refund_by_id[refund["id"]] = refund
        self._refunds_by_capture_id.setdefault(capture_id, []).append(refund)
        self.settle_refund(refund["id"], status)
        return refund

    def settle_refund(self, refund_id: str, status: str) -> None:
        refund = self.show_refund(refund_id)
        refund["status"] = status
        self._webhooks.send_event(EVENT_TYPE_BY_REFUND_STATUS[status], "refund", refund)

    def show_capture(self, capture_id: str) -> JsonObject:
        return get_resource(self.capture_by_id, capture_id)

    def show_refund(self, refund_id: str) -> JsonObject:
        return get_resource(self.refund_by_id, refund_id)

    def refund_capture(self, capture_id: str) -> tuple[JsonObject, HTTPStatus]:
        request_id = request.headers["PayPal-Request-Id"]
        with self._lock:
            if request_id in self._refund_by_request_id:
                return self._refund_by_request_id[request_id], HTTPStatus.OK
            if self.refund_outcome not in EVENT_TYPE_BY_REFUND_STATUS:
                raise FakePayPalError(self.refund_outcome)
            refund = self.add_refund(capture_id, request.get_json(), self.refund_outcome)
            self._refund_by_request_id[request_id] = refund
        return refund, HTTPStatus.CREATED

    def _calculate_balance(self, capture: JsonObject) -> Decimal:
        refunds = self._refunds_by_capture_id.get(capture["id"], [])
        return parse_amount(capture["amount"]) - sum(
            parse_amount(refund["amount"]) for refund in refunds if refund["status"] != "FAILED"
        )


def _build_refund(capture_id: str, fields: JsonObject, status: str) -> JsonObject:
    capture_url = f"https://paypal.example/v2/payments/captures/{capture_id}"
    return {
        **fields,
        "id": generate_id(),
        "status": status,
        "links": [{"rel": "up", "href": capture_url}],
    }
