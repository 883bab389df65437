"""Orders in each state, messages, follows and reports, mostly of fan@example.com."""

from collections.abc import Sequence
from itertools import cycle
from uuid import uuid4

from dev.seed.history.client import SeedClient
from dev.seed.history.purchases import Buyer, Line, buy_product
from dev.seed.history.sales import BUYERS
from dev.seed.history.simulation import Scenario
from fanfold.core.database import create_session
from fanfold.followers.release_tasks import announce_due_releases

DEFAULT_BUYER = Buyer("fan@example.com", "Sam Keller", "Beispielstraße 12", "Berlin", "10115", "DE")
REPLY_DELAY_DAYS = 0.02


def create_fan_scenarios() -> list[Scenario]:
    return [
        _buy_numbered_print(),
        _buy_shirts_with_discount(),
        _cancel_order(),
        _request_return(DEFAULT_BUYER, Line("Tempo Hoodie", "S")),
        _request_return(BUYERS[1], Line("Sunrise Tee", "M")),
        _follow_shops(),
        _report_shop(),
        _exchange_messages(
            DEFAULT_BUYER,
            age_days=4.2,
            texts=[
                "Hi! Does the Sunrise Tee run small? I'm between M and L.",
                "It's a relaxed fit. For running I'd take the L 🏃",
                "Perfect, ordering two.",
                "Thank you! They'll go out this week.",
            ],
        ),
        _exchange_messages(BUYERS[2], age_days=1.1, texts=["Will the Trail Cap come back?"]),
        _exchange_messages(
            BUYERS[8], age_days=0.1, texts=["The record arrived in Tokyo. Love it!"]
        ),
    ]


def _buy_numbered_print() -> Scenario:
    yield 12
    order = buy_product(DEFAULT_BUYER, Line("Morning Nap Print", personalization_text="Biscuit"))
    yield 11
    order.mark_shipped("illustrator@example.com")
    yield 3
    order.confirm_delivery()


def _buy_shirts_with_discount() -> Scenario:
    yield 8
    discount = {"code": "NEWYEAR", "percent": 15, "maxUseCount": 100}
    SeedClient("creator@example.com").send_request("POST /discount-codes", discount)
    yield 4
    order = buy_product(
        DEFAULT_BUYER, Line("Sunrise Tee", "L", quantity=2), discount_code="NEWYEAR"
    )
    yield 2
    order.mark_shipped()


def _cancel_order() -> Scenario:
    yield 21
    order = buy_product(DEFAULT_BUYER, Line("Rest Day Mug"))
    yield 20.9
    order.buyer.send_request(f"POST /orders/{order.id}/cancel")


def _request_return(buyer: Buyer, line: Line) -> Scenario:
    yield 10
    order = buy_product(buyer, line)
    yield 9
    order.mark_shipped()
    yield 6
    order.confirm_delivery()
    yield 2
    [item] = order.buyer.send_request(f"GET /orders/{order.id}/returns")["returnableItems"]
    withdrawal = {"items": [{"orderItemId": item["id"], "quantity": 1}]}
    order.buyer.send_request(f"POST /orders/{order.id}/withdraw", withdrawal)


def _follow_shops() -> Scenario:
    yield 31
    # The seeded products are announced while their shops have no followers to email.
    with create_session() as session, session.begin():
        announce_due_releases(session)
    yield 30
    DEFAULT_BUYER.create_client().send_request("PUT /shops/noctilune/follow")
    for buyer in [DEFAULT_BUYER, *BUYERS]:
        buyer.create_client().send_request("PUT /shops/run-with-me/follow")


def _report_shop() -> Scenario:
    yield 0.3
    reporter = BUYERS[6].create_client()
    report = {
        "targetType": "shop",
        "targetId": reporter.send_request("GET /shops/noctilune")["id"],
        "reason": "impersonation",
        "details": "I can't find this shop on the band's own site.",
    }
    reporter.send_request("POST /abuse-reports", report)


def _exchange_messages(buyer: Buyer, age_days: float, texts: Sequence[str]) -> Scenario:
    """Send `texts` alternately as the buyer and as the creator of Run With Me."""
    yield age_days
    fan = buyer.create_client()
    thread_path = f"/threads/{fan.send_request('POST /threads', {'shopSlug': 'run-with-me'})['id']}"
    senders = cycle([fan, SeedClient("creator@example.com")])
    for index, (text, sender) in enumerate(zip(texts, senders, strict=False)):
        yield age_days - index * REPLY_DELAY_DAYS
        body = {"clientMessageId": str(uuid4()), "text": text}
        message = sender.send_request(f"POST {thread_path}/messages", body)
        sender.send_request(
            f"POST {thread_path}/read", {"sequenceNumber": message["sequenceNumber"]}
        )
