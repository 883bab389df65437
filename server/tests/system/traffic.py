"""A fixed number of checkouts by concurrent buyers, who retry a request that has no response."""

import time
from concurrent.futures import ThreadPoolExecutor, as_completed
from dataclasses import dataclass, field
from queue import SimpleQueue
from uuid import uuid4

import httpx

CHECKOUT_COUNT = 40
MAX_ATTEMPT_COUNT = 60
RETRY_DELAY_SECONDS = 0.5
CONNECTION_ERROR = "connection error"
# What the buyers do after reserving, in rotation.
BEHAVIORS = ["confirm", "cancel", "confirm", "approve only", "confirm", "never approve", "confirm"]


@dataclass
class TrafficResult:
    # The status code of each request, or CONNECTION_ERROR.
    request_outcomes: list[int | str] = field(default_factory=list)
    # The status of each payment that its buyer confirmed.
    payment_statuses: list[str] = field(default_factory=list)


class CheckoutTraffic:
    def __init__(self, clients, fake_paypal, shop_slug, order_bodies):
        self._fake_paypal = fake_paypal
        self._shop_slug = shop_slug
        self._order_bodies = order_bodies
        # A buyer has one checkout at a time, because a second would replace the first.
        self._idle_clients = SimpleQueue()
        for client in clients:
            self._idle_clients.put(client)

    def run_checkouts(self, *fault_injections):
        """Run CHECKOUT_COUNT checkouts, and call `fault_injections` during the first half."""
        result = TrafficResult()
        pending_injections = list(fault_injections)
        interval = CHECKOUT_COUNT // 2 // (len(fault_injections) + 1)
        with ThreadPoolExecutor(self._idle_clients.qsize()) as executor:
            futures = [
                executor.submit(self._run_checkout, index, result)
                for index in range(CHECKOUT_COUNT)
            ]
            for completed_count, future in enumerate(as_completed(futures), start=1):
                future.result()
                if pending_injections and completed_count % interval == 0:
                    pending_injections.pop(0)()
        return result

    def _run_checkout(self, index, result):
        client = self._idle_clients.get()
        try:
            self._buy_item(
                Buyer(client, result),
                self._order_bodies[index % len(self._order_bodies)],
                BEHAVIORS[index % len(BEHAVIORS)],
            )
        finally:
            self._idle_clients.put(client)

    def _buy_item(self, buyer, body, behavior):
        buyer.send_request("GET", f"/shops/{self._shop_slug}/products")
        headers = {"Idempotency-Key": uuid4().hex}
        payment = buyer.send_request("POST", "/orders", json=body, headers=headers).json()
        if behavior != "never approve":
            self._fake_paypal.orders.approve_order(payment["paypalOrderId"])
        if behavior in ("confirm", "cancel"):
            buyer.confirm_payment(payment["orderId"])
        if behavior == "cancel":
            buyer.send_request("POST", f"/orders/{payment['orderId']}/cancel")


@dataclass
class Buyer:
    client: httpx.Client
    result: TrafficResult

    def send_request(self, method, path, **options):
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = self.client.request(method, path, **options)
            except httpx.TransportError:
                self.result.request_outcomes.append(CONNECTION_ERROR)
            else:
                self.result.request_outcomes.append(response.status_code)
                if not response.is_server_error:
                    return response
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed {MAX_ATTEMPT_COUNT} times")

    def confirm_payment(self, order_id):
        for _ in range(MAX_ATTEMPT_COUNT):
            status = self.send_request("POST", f"/orders/{order_id}/confirm").json()["status"]
            if status not in ("pending", "capturing"):
                break
            time.sleep(RETRY_DELAY_SECONDS)
        self.result.payment_statuses.append(status)
