"""The steps of an inbound shipment. Each step after the request takes a locked shipment."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, selectinload

from fanfold.auth.users import lock_user
from fanfold.catalog.models import Product, Tier, Variant
from fanfold.catalog.stock import StockKey, add_stock
from fanfold.core.clock import get_current_time
from fanfold.core.database import fetch_one, select_for_update
from fanfold.core.errors import ConflictError, InvalidInputError
from fanfold.core.outbox import publish_event
from fanfold.fulfillment.events import InboundShipmentReceived, KitSent
from fanfold.fulfillment.inbound_schemas import CountedKitLine, KitRequest, RequestedKitLine
from fanfold.fulfillment.models import InboundShipment, InboundShipmentLine, InboundShipmentStatus
from fanfold.fulfillment.warehouse_stock import CAN_REQUEST_KIT, invalidate_warehouse
from fanfold.orders.carriers import TrackingRequest
from fanfold.shops.models import Shop

UNSENT_STATUSES = {InboundShipmentStatus.KIT_REQUESTED}
KIT_TRACKING_STATUSES = {InboundShipmentStatus.KIT_SENT}
# The kit has left the warehouse and has not come back.
RECEIVABLE_STATUSES = {InboundShipmentStatus.KIT_SENT, InboundShipmentStatus.IN_TRANSIT}

REFUSAL_MESSAGE_BY_STATUS = {
    InboundShipmentStatus.KIT_REQUESTED: "This kit hasn't been sent yet.",
    InboundShipmentStatus.KIT_SENT: "This kit has already been sent.",
    InboundShipmentStatus.IN_TRANSIT: "This kit is already on its way back to the warehouse.",
    InboundShipmentStatus.RECEIVED: "This shipment has already been received.",
}
INELIGIBLE_VARIANT_MESSAGE = "Kits are only for your Premium products that aren't archived."
INCOMPLETE_COUNT_MESSAGE = "Enter a count for every item of this shipment, and for no others."


class InvalidInboundStatusError(ConflictError):
    code = "invalid_inbound_status"


def require_status(shipment: InboundShipment, statuses: Collection[InboundShipmentStatus]) -> None:
    if shipment.status not in statuses:
        raise InvalidInboundStatusError(REFUSAL_MESSAGE_BY_STATUS[shipment.status])


def get_shipment(
    session: Session, shipment_id: UUID, *conditions: ColumnElement[bool]
) -> InboundShipment:
    return fetch_one(
        session, select(InboundShipment).where(InboundShipment.id == shipment_id, *conditions)
    )


def lock_shipment(
    session: Session, shipment_id: UUID, *conditions: ColumnElement[bool]
) -> InboundShipment:
    return fetch_one(
        session,
        select_for_update(InboundShipment)
        .where(InboundShipment.id == shipment_id, *conditions)
        .options(selectinload(InboundShipment.lines)),
    )


def create_shipment(session: Session, shop: Shop, request: KitRequest) -> InboundShipment:
    """Create the shipment, or replace the one that an earlier attempt with its id created."""
    # Waits for an earlier attempt that has not committed, whose row cannot be locked yet.
    lock_user(session, shop.owner_id)
    if session.get(InboundShipment, request.id) is None:
        shipment = InboundShipment(id=request.id, shop_id=shop.id)
    else:
        shipment = lock_shipment(session, request.id, InboundShipment.shop_id == shop.id)
        require_status(shipment, UNSENT_STATUSES)
    _require_eligible_variants(session, shop.id, request.lines)
    shipment.lines = [
        InboundShipmentLine(variant_id=line.variant_id, quantity=line.quantity)
        for line in request.lines
    ]
    session.add(shipment)
    session.flush()
    invalidate_warehouse(session, shop.id)
    return shipment


def cancel_shipment(session: Session, shipment: InboundShipment) -> None:
    require_status(shipment, UNSENT_STATUSES)
    session.delete(shipment)
    invalidate_warehouse(session, shipment.shop_id)


def mark_kit_sent(session: Session, shipment: InboundShipment, tracking: TrackingRequest) -> None:
    require_status(shipment, UNSENT_STATUSES)
    shipment.status = InboundShipmentStatus.KIT_SENT
    shipment.kit_sent_at = get_current_time()
    set_kit_tracking(session, shipment, tracking)
    publish_event(session, KitSent(inbound_shipment_id=shipment.id))


def set_kit_tracking(
    session: Session, shipment: InboundShipment, tracking: TrackingRequest
) -> None:
    require_status(shipment, KIT_TRACKING_STATUSES)
    shipment.kit_carrier = tracking.carrier
    shipment.kit_tracking_number = tracking.tracking_number
    invalidate_warehouse(session, shipment.shop_id)


def mark_shipment_in_transit(
    session: Session, shipment: InboundShipment, tracking: TrackingRequest
) -> None:
    """Record the goods' tracking. A second call corrects it and keeps `shipped_at`."""
    require_status(shipment, RECEIVABLE_STATUSES)
    shipment.status = InboundShipmentStatus.IN_TRANSIT
    shipment.shipped_at = shipment.shipped_at or get_current_time()
    shipment.inbound_carrier = tracking.carrier
    shipment.inbound_tracking_number = tracking.tracking_number
    invalidate_warehouse(session, shipment.shop_id)


def mark_shipment_received(
    session: Session, shipment: InboundShipment, counted_lines: Sequence[CountedKitLine]
) -> None:
    """Record the counted quantities and add them to the warehouse stock."""
    require_status(shipment, RECEIVABLE_STATUSES)
    count_by_variant_id = {line.variant_id: line.received_quantity for line in counted_lines}
    if count_by_variant_id.keys() != {line.variant_id for line in shipment.lines}:
        raise InvalidInputError(INCOMPLETE_COUNT_MESSAGE)

    for line in shipment.lines:
        line.received_quantity = count_by_variant_id[line.variant_id]
    shipment.status = InboundShipmentStatus.RECEIVED
    shipment.received_at = get_current_time()
    add_stock(
        session,
        {StockKey(line.variant_id, Tier.PREMIUM): line.received_quantity for line in counted_lines},
    )
    publish_event(session, InboundShipmentReceived(inbound_shipment_id=shipment.id))
    invalidate_warehouse(session, shipment.shop_id)


def _require_eligible_variants(
    session: Session, shop_id: UUID, lines: Sequence[RequestedKitLine]
) -> None:
    eligible_ids = _lock_eligible_variants(session, shop_id, [line.variant_id for line in lines])
    field_errors = {
        f"lines.{index}.variantId": INELIGIBLE_VARIANT_MESSAGE
        for index, line in enumerate(lines)
        if line.variant_id not in eligible_ids
    }
    if field_errors:
        raise InvalidInputError(INELIGIBLE_VARIANT_MESSAGE, field_errors=field_errors)


def _lock_eligible_variants(session: Session, shop_id: UUID, variant_ids: list[UUID]) -> set[UUID]:
    is_requested = Variant.id.in_(variant_ids) & (Product.shop_id == shop_id)
    # A tier change and a variant's removal take the product's lock too. The second statement
    # therefore sees the result of either.
    session.execute(
        select_for_update(Product).join(Variant).where(is_requested).order_by(Product.id)
    )
    return set(
        session.scalars(select(Variant.id).join(Product).where(is_requested, CAN_REQUEST_KIT))
    )
