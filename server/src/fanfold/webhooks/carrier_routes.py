import hmac
from typing import Annotated

from flask import Blueprint, request
from pydantic import Field
from sqlalchemy.orm import Session

from fanfold.core.api import api_route
from fanfold.core.errors import UnauthorizedError
from fanfold.orders.carriers import TrackingRequest
from fanfold.orders.shipping import mark_parcel_delivered
from fanfold.settings import get_settings

SIGNATURE_HEADER = "Fanfold-Signature"

blueprint = Blueprint("carrier_webhooks", __name__)


class CarrierUpdate(TrackingRequest):
    status: Annotated[str, Field(min_length=1, max_length=100)]


class InvalidCarrierSignatureError(UnauthorizedError):
    code = "invalid_signature"
    message = f"{SIGNATURE_HEADER} must be the hexadecimal HMAC-SHA256 of the request body."


@api_route(blueprint, "POST", "/webhooks/carrier", authentication="none")
def receive_carrier_update(session: Session, json: CarrierUpdate) -> None:
    """Deliver a parcel's orders. Other statuses, unknown parcels and repeats are ignored."""
    _verify_signature()
    if json.status.lower() == "delivered":
        mark_parcel_delivered(session, json.carrier, json.tracking_number)


def _verify_signature() -> None:
    # The signature covers no timestamp, because replaying a delivery changes nothing.
    secret = get_settings().carrier_webhook_secret
    if not secret:
        raise InvalidCarrierSignatureError("CARRIER_WEBHOOK_SECRET is not set on this server.")
    expected = hmac.new(secret.get_secret_value().encode(), request.get_data(), "sha256")
    signature = request.headers.get(SIGNATURE_HEADER, "").lower()
    if not hmac.compare_digest(signature.encode(), expected.hexdigest().encode()):
        raise InvalidCarrierSignatureError
