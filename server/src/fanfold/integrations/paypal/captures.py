"""Reads and refunds captures of PayPal's Payments v2 API."""

from collections.abc import Mapping
from typing import Literal

from pydantic import AliasPath, BaseModel, Field

from fanfold.integrations.paypal.client import PayPalClient

ORDER_ID_PATH = AliasPath("supplementary_data", "related_ids", "order_id")


class Capture(BaseModel):
    id: str
    status: Literal["PENDING", "COMPLETED", "PARTIALLY_REFUNDED", "REFUNDED", "DECLINED", "FAILED"]
    # Absent from a capture that is nested in its order.
    order_id: str | None = Field(default=None, validation_alias=ORDER_ID_PATH)
    processor_code: str | None = Field(
        default=None, validation_alias=AliasPath("processor_response", "response_code")
    )

    @property
    def is_collected(self) -> bool:
        return self.status in ("COMPLETED", "PARTIALLY_REFUNDED", "REFUNDED")

    @property
    def is_declined(self) -> bool:
        return self.status in ("DECLINED", "FAILED")


class PayPalRefund(BaseModel):
    id: str
    status: Literal["PENDING", "COMPLETED", "FAILED", "CANCELLED"]


def fetch_capture(client: PayPalClient, capture_id: str) -> Capture:
    return client.send_request("GET", f"/v2/payments/captures/{capture_id}", Capture)


def refund_capture(
    client: PayPalClient, capture_id: str, body: Mapping[str, object], request_id: str
) -> PayPalRefund:
    path = f"/v2/payments/captures/{capture_id}/refund"
    return client.send_request("POST", path, PayPalRefund, body=body, request_id=request_id)


def fetch_refund(client: PayPalClient, refund_id: str) -> PayPalRefund:
    return client.send_request("GET", f"/v2/payments/refunds/{refund_id}", PayPalRefund)
