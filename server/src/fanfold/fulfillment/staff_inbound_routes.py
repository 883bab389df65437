from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy.orm import Session

from fanfold.auth.access import require_role
from fanfold.auth.models import Role
from fanfold.core.api import api_route
from fanfold.fulfillment.inbound_queries import fetch_staff_shipment, fetch_staff_shipments
from fanfold.fulfillment.inbound_schemas import (
    ReceiveInboundRequest,
    StaffInboundPage,
    StaffInboundQuery,
    StaffInboundShipment,
)
from fanfold.fulfillment.inbound_service import (
    UNSENT_STATUSES,
    get_shipment,
    lock_shipment,
    mark_kit_sent,
    mark_shipment_received,
    require_status,
    set_kit_tracking,
)
from fanfold.fulfillment.kit_labels import build_kit_address_label, build_kit_return_label
from fanfold.integrations.pdf.renderer import render_pdf
from fanfold.integrations.pdf.responses import build_pdf_response
from fanfold.orders.carriers import TrackingRequest
from fanfold.shops.models import Shop

blueprint = Blueprint("staff_inbound", __name__)


@api_route(blueprint, "GET", "/staff/inbound")
def list_staff_inbound_shipments(session: Session, query: StaffInboundQuery) -> StaffInboundPage:
    """List all shops' shipments: oldest first for an open status, and otherwise newest first."""
    require_role(session, Role.STAFF)
    return fetch_staff_shipments(session, query)


@api_route(blueprint, "GET", "/staff/inbound/<uuid:shipment_id>")
def get_staff_inbound_shipment(session: Session, shipment_id: UUID) -> StaffInboundShipment:
    """Return a shipment, with the creator's address while its kit has not been sent."""
    require_role(session, Role.STAFF)
    return fetch_staff_shipment(session, get_shipment(session, shipment_id))


@api_route(blueprint, "GET", "/staff/inbound/<uuid:shipment_id>/labels")
def download_kit_labels(session: Session, shipment_id: UUID) -> Response:
    """Return a PDF of the kit's address label and return label, until the kit is sent."""
    require_role(session, Role.STAFF)
    shipment = get_shipment(session, shipment_id)
    require_status(shipment, UNSENT_STATUSES)
    creator_address = session.get_one(Shop, shipment.shop_id).return_address
    labels = [build_kit_address_label(shipment, creator_address), build_kit_return_label(shipment)]
    content = render_pdf(f"Kit #{shipment.number}", labels)
    return build_pdf_response(content, f"kit-{shipment.number}-labels.pdf")


@api_route(blueprint, "POST", "/staff/inbound/<uuid:shipment_id>/send-kit")
def send_kit(session: Session, shipment_id: UUID, json: TrackingRequest) -> StaffInboundShipment:
    """Mark the kit as sent, which hides the creator's address."""
    require_role(session, Role.STAFF)
    shipment = lock_shipment(session, shipment_id)
    mark_kit_sent(session, shipment, json)
    return fetch_staff_shipment(session, shipment)


@api_route(blueprint, "PUT", "/staff/inbound/<uuid:shipment_id>/kit-tracking")
def correct_kit_tracking(
    session: Session, shipment_id: UUID, json: TrackingRequest
) -> StaffInboundShipment:
    """Replace the tracking of a kit that is on its way to the creator."""
    require_role(session, Role.STAFF)
    shipment = lock_shipment(session, shipment_id)
    set_kit_tracking(session, shipment, json)
    return fetch_staff_shipment(session, shipment)


@api_route(blueprint, "POST", "/staff/inbound/<uuid:shipment_id>/receive")
def receive_inbound_shipment(
    session: Session, shipment_id: UUID, json: ReceiveInboundRequest
) -> StaffInboundShipment:
    """Record the count of every line, once, and add it to the warehouse stock."""
    require_role(session, Role.STAFF)
    shipment = lock_shipment(session, shipment_id)
    mark_shipment_received(session, shipment, json.lines)
    return fetch_staff_shipment(session, shipment)
