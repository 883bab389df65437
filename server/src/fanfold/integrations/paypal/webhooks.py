"""Parses and verifies PayPal's webhooks."""

import json

from pydantic import AliasChoices, AliasPath, BaseModel, Field
from werkzeug.datastructures import Headers

from fanfold.integrations.paypal.amounts import Amount
from fanfold.integrations.paypal.captures import ORDER_ID_PATH
from fanfold.integrations.paypal.client import Link, PayPalClient, PayPalRefusalError

HEADER_BY_FIELD = {
    "auth_algo": "PayPal-Auth-Algo",
    "cert_url": "PayPal-Cert-Url",
    "transmission_id": "PayPal-Transmission-Id",
    "transmission_sig": "PayPal-Transmission-Sig",
    "transmission_time": "PayPal-Transmission-Time",
}


class WebhookResource(BaseModel):
    """The fields that identify an order, a capture, a refund or a payout."""

    id: str | None = None
    custom_id: str | None = None
    amount: Amount | None = None
    order_id: str | None = Field(default=None, validation_alias=ORDER_ID_PATH)
    payout_batch_id: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            "payout_batch_id", AliasPath("batch_header", "payout_batch_id")
        ),
    )
    links: list[Link] = []

    @property
    def parent_id(self) -> str | None:
        """The id in the `up` link, which for a refund or a reversal is that of the capture."""
        return next((link.href.rpartition("/")[2] for link in self.links if link.rel == "up"), None)


class Webhook(BaseModel):
    id: str
    event_type: str
    resource: WebhookResource


class Verification(BaseModel):
    verification_status: str


def verify_webhook(client: PayPalClient, webhook_id: str, headers: Headers, body: bytes) -> bool:
    """Ask PayPal whether it sent `body`, which the caller has parsed as one JSON object."""
    fields = {field: headers.get(header) for field, header in HEADER_BY_FIELD.items()}
    if not all(fields.values()):
        return False
    # The signature covers the exact bytes, which serializing the parsed event would change.
    open_object = json.dumps({**fields, "webhook_id": webhook_id}).encode().removesuffix(b"}")
    content = open_object + b', "webhook_event": ' + body + b"}"
    try:
        verification = client.send_request(
            "POST", "/v1/notifications/verify-webhook-signature", Verification, body=content
        )
    except PayPalRefusalError:
        return False
    return verification.verification_status == "SUCCESS"
