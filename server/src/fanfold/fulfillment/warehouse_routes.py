from http import HTTPStatus
from uuid import UUID

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.auth.access import require_role
from fanfold.auth.models import Role
from fanfold.core.api import api_route
from fanfold.core.pagination import Page, PageQuery
from fanfold.fulfillment.models import StockCorrection
from fanfold.fulfillment.stock_corrections import fetch_stock_corrections, record_stock_correction
from fanfold.fulfillment.warehouse_schemas import (
    CreatorWarehouseProduct,
    StaffWarehouseProduct,
    StockCorrectionRequest,
    StockCorrectionSummary,
    WarehouseStockQuery,
)
from fanfold.fulfillment.warehouse_stock import fetch_creator_stock, fetch_staff_stock
from fanfold.shops.access import require_own_shop

STAFF_CORRECTIONS_PATH = "/staff/warehouse-stock/<uuid:variant_id>/corrections"

blueprint = Blueprint("warehouse_stock", __name__)


@api_route(blueprint, "GET", "/warehouse-stock")
def list_warehouse_stock(session: Session, query: PageQuery) -> Page[CreatorWarehouseProduct]:
    """List the shop's Premium products that can go in a kit or have warehouse stock."""
    return fetch_creator_stock(session, require_own_shop(session).id, query)


@api_route(blueprint, "GET", "/warehouse-stock/corrections")
def list_stock_corrections(session: Session, query: PageQuery) -> Page[StockCorrectionSummary]:
    """List what staff removed from the shop's warehouse stock, newest first."""
    shop = require_own_shop(session)
    return fetch_stock_corrections(session, StockCorrection.shop_id == shop.id, query)


@api_route(blueprint, "GET", "/staff/warehouse-stock")
def list_staff_warehouse_stock(
    session: Session, query: WarehouseStockQuery
) -> Page[StaffWarehouseProduct]:
    """List all shops' products that have warehouse stock."""
    require_role(session, Role.STAFF)
    return fetch_staff_stock(session, query)


@api_route(blueprint, "GET", STAFF_CORRECTIONS_PATH)
def list_variant_stock_corrections(
    session: Session, variant_id: UUID, query: PageQuery
) -> Page[StockCorrectionSummary]:
    """List the corrections of one variant, newest first."""
    require_role(session, Role.STAFF)
    return fetch_stock_corrections(session, StockCorrection.variant_id == variant_id, query)


@api_route(blueprint, "POST", STAFF_CORRECTIONS_PATH, status=HTTPStatus.CREATED)
def correct_warehouse_stock(
    session: Session, variant_id: UUID, json: StockCorrectionRequest
) -> StockCorrectionSummary:
    """Remove damaged or lost units from a variant's warehouse stock."""
    staff = require_role(session, Role.STAFF)
    return record_stock_correction(session, staff.id, variant_id, json)
