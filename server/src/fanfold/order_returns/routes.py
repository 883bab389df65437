from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy.orm import Session

from fanfold.auth.access import require_role, require_user
from fanfold.auth.models import Role
from fanfold.core.api import api_route
from fanfold.integrations.pdf.renderer import render_pdf
from fanfold.integrations.pdf.responses import build_pdf_response
from fanfold.order_returns.labels import build_forwarding_label, build_return_label
from fanfold.order_returns.processing import forward_return, refund_return, reject_return
from fanfold.order_returns.queries import load_return, lock_return
from fanfold.order_returns.schemas import (
    CreatorOrderReturnList,
    FanReturnOverview,
    RejectReturnRequest,
    StaffOrderReturn,
    StaffOrderReturnPage,
    StaffReturnQuery,
    WithdrawalRequest,
)
from fanfold.order_returns.staff_views import fetch_staff_return, fetch_staff_returns
from fanfold.order_returns.views import fetch_creator_returns, fetch_return_overview
from fanfold.order_returns.withdrawal import withdraw_items
from fanfold.orders.carriers import TrackingRequest
from fanfold.orders.locks import lock_order
from fanfold.orders.models import Order
from fanfold.shops.access import require_own_shop

blueprint = Blueprint("order_returns", __name__)


@api_route(blueprint, "GET", "/orders/<uuid:order_id>/returns")
def get_return_overview(session: Session, order_id: UUID) -> FanReturnOverview:
    """Return the returns of one of the caller's purchases, and what can still be returned."""
    return fetch_return_overview(session, require_user(session).id, order_id)


@api_route(blueprint, "POST", "/orders/<uuid:order_id>/withdraw")
def withdraw_from_order(
    session: Session, order_id: UUID, json: WithdrawalRequest
) -> FanReturnOverview:
    """Cancel an order that has not shipped, or open a return for one that has."""
    buyer = require_user(session)
    order = lock_order(session, order_id, Order.buyer_id == buyer.id)
    withdraw_items(session, order, json.sum_quantities())
    return fetch_return_overview(session, buyer.id, order_id)


@api_route(blueprint, "GET", "/returns/<uuid:return_id>/label")
def get_return_label(session: Session, return_id: UUID) -> Response:
    """Return the PDF label that addresses the buyer's parcel to the warehouse."""
    order_return = load_return(session, return_id, Order.buyer_id == require_user(session).id)
    content = render_pdf("Return label", [build_return_label(order_return)])
    return build_pdf_response(content, f"return-label-{order_return.order.number}.pdf")


@api_route(blueprint, "GET", "/me/shop/orders/<uuid:order_id>/returns")
def list_creator_returns(session: Session, order_id: UUID) -> CreatorOrderReturnList:
    """List the returns of one of the shop's orders."""
    return fetch_creator_returns(session, require_own_shop(session).id, order_id)


@api_route(blueprint, "GET", "/staff/returns")
def list_staff_returns(session: Session, query: StaffReturnQuery) -> StaffOrderReturnPage:
    """List returns: those that need work oldest first, others newest first."""
    require_role(session, Role.STAFF)
    return fetch_staff_returns(session, query)


@api_route(blueprint, "GET", "/staff/returns/<uuid:return_id>")
def get_staff_return(session: Session, return_id: UUID) -> StaffOrderReturn:
    """Return the details of a return."""
    require_role(session, Role.STAFF)
    return fetch_staff_return(session, return_id)


@api_route(blueprint, "POST", "/staff/returns/<uuid:return_id>/refund")
def refund_order_return(session: Session, return_id: UUID) -> None:
    """Receive a return's parcel and refund its items."""
    require_role(session, Role.STAFF)
    refund_return(session, lock_return(session, return_id))


@api_route(blueprint, "POST", "/staff/returns/<uuid:return_id>/reject")
def reject_order_return(session: Session, return_id: UUID, json: RejectReturnRequest) -> None:
    """Close a return without a refund. The buyer is told the reason."""
    require_role(session, Role.STAFF)
    reject_return(session, lock_return(session, return_id), json.reason)


@api_route(blueprint, "GET", "/staff/returns/<uuid:return_id>/forwarding-label")
def get_forwarding_label(session: Session, return_id: UUID) -> Response:
    """Return the PDF label that addresses a refunded Basic return to the creator."""
    require_role(session, Role.STAFF)
    order_return = load_return(session, return_id)
    content = render_pdf("Forwarding label", [build_forwarding_label(order_return)])
    return build_pdf_response(content, f"forwarding-label-{order_return.order.number}.pdf")


@api_route(blueprint, "POST", "/staff/returns/<uuid:return_id>/forward")
def forward_order_return(session: Session, return_id: UUID, json: TrackingRequest) -> None:
    """Record that a refunded Basic return was sent to the creator."""
    require_role(session, Role.STAFF)
    forward_return(session, lock_return(session, return_id), json.carrier, json.tracking_number)
