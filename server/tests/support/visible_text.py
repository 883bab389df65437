"""Collects everything that a user can read."""

from itertools import product

from flask import current_app
from sqlalchemy import select

from fanfold.catalog.models import Product, Variant
from fanfold.fulfillment.models import InboundShipment
from fanfold.invoices.models import Invoice
from fanfold.media.models import Image
from fanfold.messaging.models import Thread
from fanfold.moderation.models import AbuseReport
from fanfold.order_returns.models import OrderReturn
from fanfold.orders.models import Order
from fanfold.payments.models import Payment
from fanfold.shops.models import Shop
from tests.support.pdf import extract_pdf_text

# A GET route with a new path parameter needs an entry in one of these two tables.
COLUMN_BY_PARAMETER = {
    "_slug": Shop.slug,
    "image_id": Image.id,
    "invoice_id": Invoice.id,
    "order_id": Order.id,
    "payment_id": Payment.id,
    "product_id": Product.id,
    "report_id": AbuseReport.id,
    "return_id": OrderReturn.id,
    "shipment_id": InboundShipment.id,
    "slug": Shop.slug,
    "thread_id": Thread.id,
    "variant_id": Variant.id,
}
CONSTANT_BY_PARAMETER = {
    "_path": "unknown",
    "country": "DE",
    "filename": "unknown",
    "screen_path": "products",
    "size": "full",
    "token": "unknown",
}
# Every request carries these. A route ignores the ones that it does not declare.
QUERY_PARAMETERS = {"country": "DE", "currency": "EUR", "priceMinor": 2000}


def record_responses(client):
    """Return a list that receives each further response to `client`."""
    responses = []
    send_request = client.open

    def send_recorded_request(*args, **kwargs):
        responses.append(send_request(*args, **kwargs))
        return responses[-1]

    client.open = send_recorded_request
    return responses


def request_every_get_route(session, client, role):
    """Request each GET route for each row that its path can identify."""
    url_adapter = current_app.url_map.bind("")
    rules = [rule for rule in current_app.url_map.iter_rules() if "GET" in rule.methods]
    for rule in rules:
        names = list(rule.arguments)
        for values in product(*(_list_parameter_values(session, name) for name in names)):
            path = url_adapter.build(rule.endpoint, dict(zip(names, values, strict=True)))
            response = client.get(path, query_string=QUERY_PARAMETERS | {"role": role})
            assert response.status_code not in (422, 500), f"GET {path}: {response.text}"


def extract_response_text(response):
    return f"{response.headers} {_decode_content(response.mimetype, response.data)}"


def extract_email_text(email):
    headers = [f"{name}: {value}" for name, value in email.message.items()]
    parts = [
        _decode_content(part.get_content_type(), part.get_payload(decode=True))
        for part in email.message.walk()
        if not part.is_multipart()
    ]
    return " ".join(headers + parts)


def _list_parameter_values(session, name):
    if name in CONSTANT_BY_PARAMETER:
        return [CONSTANT_BY_PARAMETER[name]]
    return session.scalars(select(COLUMN_BY_PARAMETER[name])).all()


def _decode_content(content_type, content):
    if content_type == "application/pdf":
        return extract_pdf_text(content)
    return content.decode(errors="replace")
