from uuid import UUID

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.auth.access import require_role, require_user
from fanfold.auth.models import Role
from fanfold.core.api import api_route
from fanfold.core.pagination import Page, PageQuery
from fanfold.orders.access import authorize_cancellation, lock_order_as_shipper
from fanfold.orders.cancellation import cancel_and_refund_order
from fanfold.orders.carriers import DETAILS_BY_CARRIER, TrackingRequest
from fanfold.orders.creator_schemas import CreatorOrder, CreatorOrderPage, CreatorOrderQuery
from fanfold.orders.creator_views import fetch_creator_order, fetch_creator_orders
from fanfold.orders.fan_schemas import FanOrder, FanOrderSummary
from fanfold.orders.fan_views import fetch_fan_order, fetch_fan_orders
from fanfold.orders.locks import lock_order
from fanfold.orders.models import Order
from fanfold.orders.schemas import CarrierList, CarrierOption
from fanfold.orders.shipping import correct_tracking, mark_order_delivered, mark_order_shipped
from fanfold.orders.staff_schemas import StaffOrder, StaffOrderPage, StaffOrderQuery
from fanfold.orders.staff_views import fetch_staff_order, fetch_staff_orders
from fanfold.shops.access import require_own_shop

blueprint = Blueprint("orders", __name__)


@api_route(blueprint, "GET", "/orders")
def list_fan_orders(session: Session, query: PageQuery) -> Page[FanOrderSummary]:
    """List the caller's purchases, newest first."""
    return fetch_fan_orders(session, require_user(session).id, query)


@api_route(blueprint, "GET", "/orders/<uuid:order_id>")
def get_fan_order(session: Session, order_id: UUID) -> FanOrder:
    """Return one of the caller's purchases."""
    return fetch_fan_order(session, require_user(session).id, order_id)


@api_route(blueprint, "GET", "/me/shop/orders")
def list_creator_orders(session: Session, query: CreatorOrderQuery) -> CreatorOrderPage:
    """List the shop's orders that were paid, newest first."""
    return fetch_creator_orders(session, require_own_shop(session).id, query)


@api_route(blueprint, "GET", "/me/shop/orders/<uuid:order_id>")
def get_creator_order(session: Session, order_id: UUID) -> CreatorOrder:
    """Return one of the shop's orders."""
    return fetch_creator_order(session, require_own_shop(session).id, order_id)


@api_route(blueprint, "GET", "/staff/orders")
def list_staff_orders(session: Session, query: StaffOrderQuery) -> StaffOrderPage:
    """List Premium orders: open ones oldest first, others newest first."""
    require_role(session, Role.STAFF)
    return fetch_staff_orders(session, query)


@api_route(blueprint, "GET", "/staff/orders/<uuid:order_id>")
def get_staff_order(session: Session, order_id: UUID) -> StaffOrder:
    """Return a Premium order."""
    require_role(session, Role.STAFF)
    return fetch_staff_order(session, order_id)


@api_route(blueprint, "PATCH", "/orders/<uuid:order_id>/ship")
def ship_order(session: Session, order_id: UUID, json: TrackingRequest) -> None:
    """Mark an order shipped, as its creator for Basic or as staff for Premium."""
    order = lock_order_as_shipper(session, require_user(session), order_id)
    mark_order_shipped(session, order, json.carrier, json.tracking_number)


@api_route(blueprint, "PATCH", "/orders/<uuid:order_id>/tracking")
def update_order_tracking(session: Session, order_id: UUID, json: TrackingRequest) -> None:
    """Correct the carrier or tracking number of an order that is not yet delivered."""
    order = lock_order_as_shipper(session, require_user(session), order_id)
    correct_tracking(session, order, json.carrier, json.tracking_number)


@api_route(blueprint, "POST", "/orders/<uuid:order_id>/cancel")
def cancel_order(session: Session, order_id: UUID) -> None:
    """Cancel and refund an unshipped order, as its buyer or as whoever would ship it."""
    user = require_user(session)
    order = lock_order(session, order_id)
    cancel_and_refund_order(session, order, authorize_cancellation(session, user, order))


@api_route(blueprint, "POST", "/orders/<uuid:order_id>/confirm-delivery")
def confirm_order_delivery(session: Session, order_id: UUID) -> None:
    """Mark an order delivered, as its buyer."""
    order = lock_order(session, order_id, Order.buyer_id == require_user(session).id)
    mark_order_delivered(session, order)


@api_route(blueprint, "GET", "/carriers", authentication="none")
def list_carriers() -> CarrierList:
    """List the carriers that a tracking number can belong to."""
    return CarrierList(
        items=[
            CarrierOption(carrier=carrier, name=details.name)
            for carrier, details in DETAILS_BY_CARRIER.items()
        ]
    )
