"""Buyers, and the steps of an order that the scenarios share."""

from dataclasses import dataclass
from uuid import uuid4

import httpx
from sqlalchemy import select

from dev.seed.history.client import JsonObject, SeedClient
from fanfold.catalog.models import Product, Tier, Variant
from fanfold.catalog.stock import StockKey, add_stock
from fanfold.core.database import create_session
from fanfold.settings import get_settings


@dataclass(frozen=True)
class Buyer:
    email: str
    name: str
    line1: str
    city: str
    postal_code: str
    country: str
    currency: str = "EUR"
    region: str = ""

    def create_client(self) -> SeedClient:
        return SeedClient(self.email, display_name=self.name.split()[0])

    def build_address(self) -> JsonObject:
        return {
            "name": self.name,
            "line1": self.line1,
            "line2": "",
            "city": self.city,
            "region": self.region,
            "postalCode": self.postal_code,
            "country": self.country,
        }


@dataclass(frozen=True)
class Line:
    title: str
    label: str = ""
    quantity: int = 1
    personalization_text: str | None = None


@dataclass(frozen=True)
class PaidOrder:
    id: str
    number: int
    tier: Tier
    buyer: SeedClient

    def mark_shipped(self, creator_email: str = "creator@example.com") -> None:
        shipper = SeedClient(creator_email if self.tier is Tier.BASIC else "staff@example.com")
        shipper.send_request(f"PATCH /orders/{self.id}/ship", build_tracking(self.number))

    def confirm_delivery(self) -> None:
        self.buyer.send_request(f"POST /orders/{self.id}/confirm-delivery")


def build_tracking(serial_number: int) -> JsonObject:
    return {"carrier": "dhl", "trackingNumber": f"003404341610{serial_number * 7919:08}"}


def buy_product(
    buyer: Buyer, line: Line, *, ref: str | None = None, discount_code: str | None = None
) -> PaidOrder:
    stock_key = _add_stock_for_line(line)
    client = buyer.create_client()
    address = buyer.build_address()
    cart_line = {
        "variantId": str(stock_key.variant_id),
        "quantity": line.quantity,
        "personalizationText": line.personalization_text,
    }
    cart = {"lines": [cart_line], "currency": buyer.currency, "discountCode": discount_code}
    quote = client.send_request("POST /quotes", cart | address)
    checkout = {
        "shippingAddress": address,
        "paymentMethod": "card",
        "expectedTotalMinor": quote["totals"]["totalMinor"],
        "ref": ref,
    }
    payment = client.send_request("POST /orders", cart | checkout, {"Idempotency-Key": uuid4().hex})
    approval_path = f"/controls/orders/{payment['paypalOrderId']}/approve"
    httpx.post(get_settings().paypal.api_url + approval_path).raise_for_status()
    [order] = client.send_request(f"POST /orders/{payment['orderId']}/confirm")["orders"]
    return PaidOrder(order["id"], order["number"], stock_key.tier, client)


def _add_stock_for_line(line: Line) -> StockKey:
    """Add the units that the purchase takes, so that today's stock equals that in shop.toml."""
    with create_session() as session, session.begin():
        row = session.execute(
            select(Variant.id, Product.tier)
            .join(Product)
            .where(Product.title == line.title, Variant.label == line.label)
        ).one()
        stock_key = StockKey(row.id, row.tier)
        add_stock(session, {stock_key: line.quantity})
    return stock_key
