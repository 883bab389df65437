"""Sends webhooks and verifies their signatures."""

import json
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from uuid import uuid4

import httpx
from flask import Blueprint, request

from dev.fake_paypal.protocol import JsonObject, generate_id
from fanfold.core.clock import get_current_time

DELIVERY_DELAYS_SECONDS = (0, 1, 5)


@dataclass(frozen=True)
class Webhook:
    event_type: str
    headers: dict[str, str]
    body: bytes


class FakeWebhooks:
    """Records each webhook, and also posts it once `url` is set."""

    def __init__(self) -> None:
        self.url: str | None = None
        self._webhook_by_signature: dict[str, Webhook] = {}
        self._http = httpx.Client()
        self._executor = ThreadPoolExecutor(max_workers=4)
        self.blueprint = Blueprint("webhooks", __name__)
        self.blueprint.post("/v1/notifications/verify-webhook-signature")(self.verify_signature)

    def reset_state(self) -> None:
        self._webhook_by_signature.clear()

    def get_latest_webhook(self, event_type: str) -> Webhook:
        webhooks = list(self._webhook_by_signature.values())
        return [webhook for webhook in webhooks if webhook.event_type == event_type][-1]

    def send_event(self, event_type: str, resource_type: str, resource: JsonObject) -> None:
        timestamp = get_current_time().strftime("%Y-%m-%dT%H:%M:%SZ")
        event = {
            "id": f"WH-{generate_id()}",
            "create_time": timestamp,
            "event_type": event_type,
            "resource_type": resource_type,
            "resource": resource,
        }
        signature = f"S{uuid4().hex}"
        headers = {
            "Content-Type": "application/json",
            "PayPal-Auth-Algo": "SHA256withRSA",
            "PayPal-Cert-Url": "https://paypal.example/certificate",
            "PayPal-Transmission-Id": f"T{generate_id()}",
            "PayPal-Transmission-Sig": signature,
            "PayPal-Transmission-Time": timestamp,
        }
        # The indentation makes a body that was parsed and serialized again fail verification.
        webhook = Webhook(event_type, headers, json.dumps(event, indent=1).encode())
        self._webhook_by_signature[signature] = webhook
        if self.url is not None:
            self._executor.submit(self._deliver_webhook, self.url, webhook)

    def verify_signature(self) -> JsonObject:
        webhook = self._webhook_by_signature.get(request.get_json()["transmission_sig"])
        is_authentic = webhook is not None and webhook.body in request.get_data()
        return {"verification_status": "SUCCESS" if is_authentic else "FAILURE"}

    def _deliver_webhook(self, url: str, webhook: Webhook) -> None:
        for delay_seconds in DELIVERY_DELAYS_SECONDS:
            time.sleep(delay_seconds)
            with suppress(httpx.HTTPError):
                if self._http.post(url, content=webhook.body, headers=webhook.headers).is_success:
                    return
