"""Reads inbound shipments into each audience's schema."""

import re
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, contains_eager

from fanfold.catalog.models import COVER_IMAGE_ID, Product, Variant
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.fulfillment.inbound_schemas import (
    CreatorInboundShipment,
    InboundContents,
    InboundLine,
    InboundStatusCounts,
    InboundTimelineStep,
    StaffInboundPage,
    StaffInboundQuery,
    StaffInboundShipment,
    StaffInboundSummary,
)
from fanfold.fulfillment.inbound_service import (
    KIT_TRACKING_STATUSES,
    RECEIVABLE_STATUSES,
    UNSENT_STATUSES,
)
from fanfold.fulfillment.models import InboundShipment, InboundShipmentLine, InboundShipmentStatus
from fanfold.fulfillment.warehouse_stock import build_text_match
from fanfold.media.urls import ImageSize, build_optional_image_url
from fanfold.orders.carriers import build_tracking
from fanfold.orders.views import build_formatted_address
from fanfold.shops.models import Shop

NEWEST_FIRST = Keyset(InboundShipment.number)
OLDEST_FIRST = Keyset(InboundShipment.number, is_descending=False)
# Matches "101", "#101", "Kit #101" and the barcode "KIT-101".
KIT_NUMBER_PATTERN = re.compile(r"(?:kit)?[ #-]*(\d{1,18})", re.IGNORECASE)


def fetch_creator_shipments(
    session: Session, shop_id: UUID, query: PageQuery
) -> Page[CreatorInboundShipment]:
    statement = select(InboundShipment).where(InboundShipment.shop_id == shop_id)
    shipments, next_cursor = NEWEST_FIRST.fetch_entities(session, statement, query)
    contents_by_id = _fetch_contents_by_id(session, shipments)
    return Page[CreatorInboundShipment](
        items=[_build_creator_shipment(item, contents_by_id[item.id]) for item in shipments],
        next_cursor=next_cursor,
    )


def fetch_creator_shipment(session: Session, shipment: InboundShipment) -> CreatorInboundShipment:
    return _build_creator_shipment(shipment, fetch_contents(session, shipment))


def fetch_staff_shipments(session: Session, query: StaffInboundQuery) -> StaffInboundPage:
    statement = select(InboundShipment).join(Shop).options(contains_eager(InboundShipment.shop))
    if query.status:
        statement = statement.where(InboundShipment.status == query.status)
    if query.search:
        statement = statement.where(_build_search_condition(query.search))
    is_work_queue = query.status not in (None, InboundShipmentStatus.RECEIVED)
    keyset = OLDEST_FIRST if is_work_queue else NEWEST_FIRST
    shipments, next_cursor = keyset.fetch_entities(session, statement, query)
    contents_by_id = _fetch_contents_by_id(session, shipments)
    return StaffInboundPage(
        items=[_build_staff_summary(item, contents_by_id[item.id]) for item in shipments],
        next_cursor=next_cursor,
        counts=_count_open_shipments(session),
    )


def fetch_staff_shipment(session: Session, shipment: InboundShipment) -> StaffInboundShipment:
    shop = session.get_one(Shop, shipment.shop_id)
    can_send_kit = shipment.status in UNSENT_STATUSES
    return StaffInboundShipment(
        id=shipment.id,
        number=shipment.number,
        status=shipment.status,
        shop_name=shop.display_name,
        kit_address=build_formatted_address(shop.return_address) if can_send_kit else None,
        contents=fetch_contents(session, shipment),
        timeline=_build_timeline(shipment),
        kit_tracking=build_tracking(shipment.kit_carrier, shipment.kit_tracking_number),
        inbound_tracking=build_tracking(shipment.inbound_carrier, shipment.inbound_tracking_number),
        can_send_kit=can_send_kit,
        can_correct_kit_tracking=shipment.status in KIT_TRACKING_STATUSES,
        can_receive=shipment.status in RECEIVABLE_STATUSES,
    )


def fetch_contents(session: Session, shipment: InboundShipment) -> InboundContents:
    return _fetch_contents_by_id(session, [shipment])[shipment.id]


def _fetch_contents_by_id(
    session: Session, shipments: Sequence[InboundShipment]
) -> dict[UUID, InboundContents]:
    rows = session.execute(
        select(InboundShipmentLine, Product.id, Product.title, COVER_IMAGE_ID, Variant.label)
        .join_from(InboundShipmentLine, Variant)
        .join(Product)
        .where(InboundShipmentLine.inbound_shipment_id.in_([item.id for item in shipments]))
        .order_by(Product.title, Product.id, Variant.position)
    )
    lines_by_id: dict[UUID, list[InboundLine]] = defaultdict(list)
    for line, product_id, title, image_id, variant_label in rows:
        received_quantity = line.received_quantity
        lines_by_id[line.inbound_shipment_id].append(
            InboundLine(
                variant_id=line.variant_id,
                product_id=product_id,
                title=title,
                variant_label=variant_label,
                thumbnail_url=build_optional_image_url(image_id, ImageSize.THUMBNAIL),
                quantity=line.quantity,
                received_quantity=received_quantity,
                difference=None if received_quantity is None else received_quantity - line.quantity,
            )
        )
    return {shipment.id: _build_contents(lines_by_id[shipment.id]) for shipment in shipments}


def _build_contents(lines: list[InboundLine]) -> InboundContents:
    counts = [line.received_quantity for line in lines if line.received_quantity is not None]
    return InboundContents(
        lines=lines,
        quantity=sum(line.quantity for line in lines),
        received_quantity=sum(counts) if counts else None,
        has_difference=any(line.difference for line in lines),
    )


def _build_timeline(shipment: InboundShipment) -> list[InboundTimelineStep]:
    time_by_status = {
        InboundShipmentStatus.KIT_REQUESTED: shipment.created_at,
        InboundShipmentStatus.KIT_SENT: shipment.kit_sent_at,
        InboundShipmentStatus.IN_TRANSIT: shipment.shipped_at,
        InboundShipmentStatus.RECEIVED: shipment.received_at,
    }
    return [
        InboundTimelineStep(status=status, reached_at=reached_at)
        for status, reached_at in time_by_status.items()
        # Goods that arrive without tracking skip a step.
        if reached_at or shipment.received_at is None
    ]


def _build_creator_shipment(
    shipment: InboundShipment, contents: InboundContents
) -> CreatorInboundShipment:
    return CreatorInboundShipment(
        id=shipment.id,
        number=shipment.number,
        status=shipment.status,
        contents=contents,
        timeline=_build_timeline(shipment),
        kit_tracking=build_tracking(shipment.kit_carrier, shipment.kit_tracking_number),
        inbound_tracking=build_tracking(shipment.inbound_carrier, shipment.inbound_tracking_number),
        created_at=shipment.created_at,
        updated_at=shipment.updated_at,
        can_cancel=shipment.status in UNSENT_STATUSES,
        can_set_tracking=shipment.status in RECEIVABLE_STATUSES,
        can_print_return_label=shipment.status in RECEIVABLE_STATUSES,
    )


def _build_staff_summary(
    shipment: InboundShipment, contents: InboundContents
) -> StaffInboundSummary:
    return StaffInboundSummary(
        id=shipment.id,
        number=shipment.number,
        status=shipment.status,
        shop_name=shipment.shop.display_name,
        contents=contents,
        created_at=shipment.created_at,
        updated_at=shipment.updated_at,
    )


def _build_search_condition(search: str) -> ColumnElement[bool]:
    matches_shop = build_text_match(Shop.search_name, search)
    if match := KIT_NUMBER_PATTERN.fullmatch(search):
        return matches_shop | (InboundShipment.number == int(match[1]))
    return matches_shop


def _count_open_shipments(session: Session) -> InboundStatusCounts:
    rows = session.execute(
        select(InboundShipment.status, func.count())
        .where(InboundShipment.status.in_(UNSENT_STATUSES | RECEIVABLE_STATUSES))
        .group_by(InboundShipment.status)
    )
    return InboundStatusCounts.model_validate({status.value: count for status, count in rows})
