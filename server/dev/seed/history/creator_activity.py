"""Inbound shipments in each state, and a payout."""

from dev.mail_inbox import MailInbox
from dev.seed.history.client import SeedClient
from dev.seed.history.purchases import build_tracking
from dev.seed.history.simulation import Scenario

KIT_QUANTITY = 20


def create_creator_scenarios(inbox: MailInbox) -> list[Scenario]:
    return [
        _send_stock("creator@example.com", "Rest Day Mug", age_days=40),
        _send_stock("creator@example.com", "Tempo Hoodie", age_days=3),
        _send_stock("musician@example.com", "Crescent Tee", age_days=7),
        _send_stock("illustrator@example.com", "Matcha Mug", age_days=0.5),
        _request_payout(inbox),
    ]


def _send_stock(creator_email: str, product_title: str, age_days: float) -> Scenario:
    yield age_days
    creator, staff = SeedClient(creator_email), SeedClient("staff@example.com")
    products = creator.send_request("GET /products")["items"]
    [product_id] = [product["id"] for product in products if product["title"] == product_title]
    product = creator.send_request(f"GET /products/{product_id}")
    lines = [
        {"variantId": variant["id"], "quantity": KIT_QUANTITY} for variant in product["variants"]
    ]
    shipment = creator.send_request("POST /inbound", {"lines": lines})
    path = f"/inbound/{shipment['id']}"
    yield age_days - 1
    staff.send_request(f"POST /staff{path}/send-kit", build_tracking(shipment["number"]))
    yield age_days - 5
    creator.send_request(f"PUT {path}/tracking", build_tracking(shipment["number"] + 500))
    yield age_days - 9
    counted_lines = [line | {"receivedQuantity": KIT_QUANTITY - 1} for line in lines]
    staff.send_request(f"POST /staff{path}/receive", {"lines": counted_lines})


def _request_payout(inbox: MailInbox) -> Scenario:
    yield 35
    creator = SeedClient("creator@example.com")
    account = {"bankAccount": {"holderName": "Maya Lindner", "iban": "DE89370400440532013000"}}
    creator.send_request("POST /payouts/account/code", account)
    # The email is sent between two steps.
    yield 35
    code = inbox.get_emails(creator.email)[-1].subject.split()[0]
    creator.send_request("PUT /payouts/account", {**account, "code": code})
    creator.send_request("POST /payouts", {"currency": "EUR"})
