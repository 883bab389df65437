from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from fanfold.core.api import api_route
from fanfold.core.pagination import Page, PageQuery
from fanfold.fulfillment.inbound_queries import fetch_creator_shipment, fetch_creator_shipments
from fanfold.fulfillment.inbound_schemas import CreatorInboundShipment, KitRequest
from fanfold.fulfillment.inbound_service import (
    RECEIVABLE_STATUSES,
    cancel_shipment,
    create_shipment,
    get_shipment,
    lock_shipment,
    mark_shipment_in_transit,
    require_status,
)
from fanfold.fulfillment.kit_labels import build_kit_return_label
from fanfold.fulfillment.models import InboundShipment
from fanfold.integrations.pdf.renderer import render_pdf
from fanfold.integrations.pdf.responses import build_pdf_response
from fanfold.orders.carriers import TrackingRequest
from fanfold.shops.access import require_own_shop

blueprint = Blueprint("creator_inbound", __name__)


@api_route(blueprint, "POST", "/inbound", status=HTTPStatus.CREATED)
def request_kit(session: Session, json: KitRequest) -> CreatorInboundShipment:
    """Request a packaging kit for Premium variants. A repeated `id` replaces an unsent request."""
    shipment = create_shipment(session, require_own_shop(session), json)
    return fetch_creator_shipment(session, shipment)


@api_route(blueprint, "GET", "/inbound")
def list_inbound_shipments(session: Session, query: PageQuery) -> Page[CreatorInboundShipment]:
    """List the shop's inbound shipments, newest first."""
    return fetch_creator_shipments(session, require_own_shop(session).id, query)


@api_route(blueprint, "GET", "/inbound/<uuid:shipment_id>")
def get_inbound_shipment(session: Session, shipment_id: UUID) -> CreatorInboundShipment:
    """Return a shipment with its timeline and its sent and counted quantities."""
    shipment = get_shipment(session, shipment_id, _filter_by_own_shop(session))
    return fetch_creator_shipment(session, shipment)


@api_route(blueprint, "DELETE", "/inbound/<uuid:shipment_id>")
def cancel_kit_request(session: Session, shipment_id: UUID) -> None:
    """Delete a request whose kit has not been sent."""
    cancel_shipment(session, lock_shipment(session, shipment_id, _filter_by_own_shop(session)))


@api_route(blueprint, "PUT", "/inbound/<uuid:shipment_id>/tracking")
def set_inbound_tracking(
    session: Session, shipment_id: UUID, json: TrackingRequest
) -> CreatorInboundShipment:
    """Enter or correct the tracking of the goods on their way to the warehouse."""
    shipment = lock_shipment(session, shipment_id, _filter_by_own_shop(session))
    mark_shipment_in_transit(session, shipment, json)
    return fetch_creator_shipment(session, shipment)


@api_route(blueprint, "GET", "/inbound/<uuid:shipment_id>/return-label")
def download_kit_return_label(session: Session, shipment_id: UUID) -> Response:
    """Return a PDF of the return label that came in the kit."""
    shipment = get_shipment(session, shipment_id, _filter_by_own_shop(session))
    require_status(shipment, RECEIVABLE_STATUSES)
    label = build_kit_return_label(shipment)
    content = render_pdf(label.heading, [label])
    return build_pdf_response(content, f"kit-{shipment.number}-return-label.pdf")


def _filter_by_own_shop(session: Session) -> ColumnElement[bool]:
    return InboundShipment.shop_id == require_own_shop(session).id
