"""Receives PayPal's webhooks. The route is not part of the app's API."""

from http import HTTPStatus

from flask import Blueprint, request
from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert

from fanfold.core.database import create_session
from fanfold.core.errors import ApiError, ServiceUnavailableError, UnauthorizedError
from fanfold.core.outbox import publish_event
from fanfold.integrations.paypal.client import PayPalUnavailableError
from fanfold.integrations.paypal.webhooks import Webhook, verify_webhook
from fanfold.integrations.services import get_services
from fanfold.settings import get_settings
from fanfold.webhooks.paypal_events import convert_webhook
from fanfold.webhooks.paypal_models import PayPalWebhookReceipt

blueprint = Blueprint("paypal_webhooks", __name__)


@blueprint.post("/webhooks/paypal")
def receive_paypal_webhook() -> tuple[str, HTTPStatus]:
    """Queue the webhook once. PayPal redelivers it until the response status is 2xx."""
    webhook = _read_verified_webhook()
    event = convert_webhook(webhook)
    if event is not None:
        with create_session() as session, session.begin():
            inserted_id = session.scalar(
                insert(PayPalWebhookReceipt)
                .values(event_id=webhook.id)
                .on_conflict_do_nothing()
                .returning(PayPalWebhookReceipt.event_id)
            )
            if inserted_id is not None:
                publish_event(session, event)
    return "", HTTPStatus.NO_CONTENT


def _read_verified_webhook() -> Webhook:
    body = request.get_data()
    try:
        webhook = Webhook.model_validate_json(body)
    except ValidationError as error:
        raise ApiError("The body is not a PayPal webhook event.") from error
    try:
        is_authentic = verify_webhook(
            get_services().paypal, get_settings().paypal.webhook_id, request.headers, body
        )
    except PayPalUnavailableError as error:
        raise ServiceUnavailableError from error
    if not is_authentic:
        raise UnauthorizedError("PayPal did not verify the signature.")
    return webhook
