"""Creates, reads and captures orders of PayPal's Orders v2 API."""

from collections.abc import Mapping
from typing import Literal

from pydantic import BaseModel

from fanfold.integrations.paypal.amounts import Amount
from fanfold.integrations.paypal.captures import Capture
from fanfold.integrations.paypal.client import Link, PayPalClient

# The card or its issuer takes no part in 3-D Secure: not enrolled, unavailable, bypassed.
UNENROLLED_STATUSES = ("N", "U", "B")


class ThreeDSecureResult(BaseModel):
    enrollment_status: str | None = None
    authentication_status: str | None = None


class AuthenticationResult(BaseModel):
    liability_shift: str | None = None
    three_d_secure: ThreeDSecureResult | None = None

    @property
    def has_failed(self) -> bool:
        if self.liability_shift != "NO":
            return self.liability_shift == "UNKNOWN"
        result = self.three_d_secure
        return result is not None and (
            result.enrollment_status not in UNENROLLED_STATUSES
            or result.authentication_status is not None
        )


class Card(BaseModel):
    authentication_result: AuthenticationResult | None = None


class PaymentSource(BaseModel):
    card: Card = Card()


class PurchaseUnitPayments(BaseModel):
    captures: list[Capture] = []


class PurchaseUnit(BaseModel):
    amount: Amount | None = None
    payments: PurchaseUnitPayments = PurchaseUnitPayments()


class PayPalOrder(BaseModel):
    id: str
    status: Literal["CREATED", "SAVED", "PAYER_ACTION_REQUIRED", "APPROVED", "COMPLETED", "VOIDED"]
    payment_source: PaymentSource = PaymentSource()
    purchase_units: tuple[PurchaseUnit] = (PurchaseUnit(),)
    links: list[Link] = []

    @property
    def amount(self) -> Amount | None:
        return self.purchase_units[0].amount

    @property
    def capture(self) -> Capture | None:
        return next(iter(self.purchase_units[0].payments.captures), None)

    @property
    def authentication_result(self) -> AuthenticationResult | None:
        return self.payment_source.card.authentication_result

    @property
    def is_approved(self) -> bool:
        # A card order keeps the status CREATED after 3-D Secure.
        has_finished_3d_secure = self.authentication_result is not None
        return self.status == "APPROVED" or (self.status == "CREATED" and has_finished_3d_secure)

    @property
    def approval_url(self) -> str:
        return next(link.href for link in self.links if link.rel in ("payer-action", "approve"))


def create_order(client: PayPalClient, body: Mapping[str, object], request_id: str) -> PayPalOrder:
    return client.send_request(
        "POST", "/v2/checkout/orders", PayPalOrder, body=body, request_id=request_id
    )


def fetch_order(client: PayPalClient, order_id: str) -> PayPalOrder:
    return client.send_request("GET", f"/v2/checkout/orders/{order_id}", PayPalOrder)


def capture_order(client: PayPalClient, order_id: str, request_id: str) -> PayPalOrder:
    path = f"/v2/checkout/orders/{order_id}/capture"
    return client.send_request("POST", path, PayPalOrder, body={}, request_id=request_id)
