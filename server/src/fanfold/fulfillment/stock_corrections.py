"""Corrections only lower the warehouse stock, and each one records who made it and why."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from fanfold.catalog.models import Product, Variant
from fanfold.core.database import fetch_one, select_for_update
from fanfold.core.errors import ConflictError
from fanfold.core.outbox import publish_event
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.fulfillment.events import StockCorrected
from fanfold.fulfillment.models import StockCorrection
from fanfold.fulfillment.warehouse_schemas import StockCorrectionRequest, StockCorrectionSummary
from fanfold.fulfillment.warehouse_stock import IS_PREMIUM, invalidate_warehouse

NEWEST_FIRST = Keyset(StockCorrection.created_at, StockCorrection.id)
SUMMARY_STATEMENT = (
    select(
        StockCorrection.id,
        StockCorrection.variant_id,
        StockCorrection.quantity,
        StockCorrection.reason,
        StockCorrection.note,
        StockCorrection.created_at,
        Product.title,
        Variant.label.label("variant_label"),
    )
    .join_from(StockCorrection, Variant)
    .join(Product)
)


def record_stock_correction(
    session: Session, staff_id: UUID, variant_id: UUID, request: StockCorrectionRequest
) -> StockCorrectionSummary:
    """Remove the units, unless an earlier attempt with the same id has removed them."""
    shop_id = fetch_one(
        session, select(Product.shop_id).join(Variant).where(Variant.id == variant_id, IS_PREMIUM)
    )
    variant = fetch_one(session, select_for_update(Variant).where(Variant.id == variant_id))
    if earlier_correction := session.get(StockCorrection, request.id):
        _require_same_units(earlier_correction, variant_id, request.quantity)
        return _fetch_summary(session, request.id)
    _remove_units(variant, request.quantity)
    session.add(
        StockCorrection(**dict(request), shop_id=shop_id, variant_id=variant_id, staff_id=staff_id)
    )
    summary = _fetch_summary(session, request.id)
    publish_event(session, StockCorrected(shop_id=shop_id, correction=summary))
    invalidate_warehouse(session, shop_id)
    return summary


def fetch_stock_corrections(
    session: Session, condition: ColumnElement[bool], query: PageQuery
) -> Page[StockCorrectionSummary]:
    rows, next_cursor = NEWEST_FIRST.fetch_rows(session, SUMMARY_STATEMENT.where(condition), query)
    return Page[StockCorrectionSummary](
        items=[StockCorrectionSummary.model_validate(row) for row in rows], next_cursor=next_cursor
    )


def _fetch_summary(session: Session, correction_id: UUID) -> StockCorrectionSummary:
    row = session.execute(SUMMARY_STATEMENT.where(StockCorrection.id == correction_id)).one()
    return StockCorrectionSummary.model_validate(row)


def _require_same_units(correction: StockCorrection, variant_id: UUID, quantity: int) -> None:
    if (correction.variant_id, correction.quantity) != (variant_id, quantity):
        raise ConflictError(f"Your earlier try already removed {correction.quantity} from stock.")


def _remove_units(variant: Variant, quantity: int) -> None:
    # Not `reserve_stock`, which refuses an archived variant that a return has restocked.
    if quantity > variant.fulfillment_stock:
        message = f"Only {variant.fulfillment_stock} in stock."
        raise ConflictError(message, field_errors={"quantity": message})
    variant.fulfillment_stock -= quantity
