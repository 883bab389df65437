"""Payouts v1. The part of the receiver's address before "@" selects the result."""

from http import HTTPStatus

from flask import Blueprint, request

from dev.fake_paypal.protocol import FakePayPalError, JsonObject, generate_id
from dev.fake_paypal.webhooks import FakeWebhooks

STATUS_AND_ERROR_BY_LOCAL_PART = {
    "locked": ("FAILED", "RECEIVER_ACCOUNT_LOCKED"),
    "unclaimed": ("UNCLAIMED", "RECEIVER_UNREGISTERED"),
}


class FakePayouts:
    def __init__(self, webhooks: FakeWebhooks) -> None:
        self.batch_by_id: dict[str, JsonObject] = {}
        self.has_funds = True
        self._webhooks = webhooks
        self.blueprint = Blueprint("payouts", __name__, url_prefix="/v1/payments/payouts")
        self.blueprint.post("")(self.create_payout_batch)
        self.blueprint.get("/<batch_id>")(self.get_payout_batch)

    def reset_state(self) -> None:
        self.batch_by_id.clear()
        self.has_funds = True

    def create_payout_batch(self) -> tuple[JsonObject, HTTPStatus]:
        body = request.get_json()
        if not self.has_funds:
            return _build_error("INSUFFICIENT_FUNDS"), HTTPStatus.UNPROCESSABLE_ENTITY
        for batch_id, batch in list(self.batch_by_id.items()):
            if batch["batch_header"]["sender_batch_header"] == body["sender_batch_header"]:
                return _build_duplicate_error(batch_id), HTTPStatus.BAD_REQUEST

        batch_id = generate_id()
        header = {"payout_batch_id": batch_id, "sender_batch_header": body["sender_batch_header"]}
        [item] = body["items"]
        self.batch_by_id[batch_id] = {
            "batch_header": header | {"batch_status": "SUCCESS"},
            "items": [
                {"payout_item_id": generate_id(), "payout_batch_id": batch_id, "payout_item": item}
            ],
        }
        local_part = item["receiver"].partition("@")[0]
        status, error_name = STATUS_AND_ERROR_BY_LOCAL_PART.get(local_part, ("SUCCESS", None))
        self.set_item_status(batch_id, status, error_name)
        return {"batch_header": header | {"batch_status": "PENDING"}}, HTTPStatus.CREATED

    def get_payout_batch(self, batch_id: str) -> JsonObject:
        if batch_id not in self.batch_by_id:
            raise FakePayPalError("INVALID_RESOURCE_ID", HTTPStatus.NOT_FOUND)
        return self.batch_by_id[batch_id]

    def set_item_status(self, batch_id: str, status: str, error_name: str | None = None) -> None:
        """Change the batch's only item and send its webhook."""
        [item] = self.batch_by_id[batch_id]["items"]
        item["transaction_status"] = status
        if error_name is not None:
            item["errors"] = _build_error(error_name)
        event_name = "SUCCEEDED" if status == "SUCCESS" else status
        self._webhooks.send_event(f"PAYMENT.PAYOUTS-ITEM.{event_name}", "payouts_item", item)


def _build_error(name: str) -> JsonObject:
    return {"name": name, "message": "The payout was not completed.", "debug_id": generate_id()}


def _build_duplicate_error(batch_id: str) -> JsonObject:
    link = {"rel": "self", "method": "GET", "href": f"{request.base_url}/{batch_id}"}
    detail = {"field": "SENDER_BATCH_ID", "issue": "The batch already exists.", "link": [link]}
    return _build_error("USER_BUSINESS_ERROR") | {"details": [detail]}
