"""HTTP endpoints with which other processes act as the buyer and inject faults."""

from flask import Blueprint, request

from dev.fake_paypal.captures import FakeCaptures
from dev.fake_paypal.faults import FakeFaults, Fault
from dev.fake_paypal.orders import FakeOrders, Outcome
from dev.fake_paypal.protocol import FakePayPalError, JsonObject


def create_controls_blueprint(
    orders: FakeOrders, captures: FakeCaptures, faults: FakeFaults
) -> Blueprint:
    blueprint = Blueprint("controls", __name__, url_prefix="/controls")

    def get_capture_id(order_id: str) -> str:
        payments = orders.get_order(order_id).body["purchase_units"][0].get("payments")
        if payments is None:
            raise FakePayPalError("ORDER_NOT_CAPTURED")
        return str(payments["captures"][0]["id"])

    @blueprint.post("/orders/<order_id>/approve")
    def approve_order(order_id: str) -> JsonObject:
        outcome = Outcome(request.args.get("outcome", Outcome.APPROVED))
        orders.approve_order(order_id, outcome, decline_reason=request.args.get("reason"))
        return {}

    @blueprint.post("/orders/<order_id>/settle/<any(COMPLETED, DECLINED):status>")
    def settle_capture(order_id: str, status: str) -> JsonObject:
        captures.settle_capture(get_capture_id(order_id), status)
        return {}

    @blueprint.post("/orders/<order_id>/reverse")
    def reverse_capture(order_id: str) -> JsonObject:
        captures.reverse_capture(get_capture_id(order_id))
        return {}

    @blueprint.post("/faults/<operation>/<any(hang, server_error, refusal, lost_response):fault>")
    def inject_fault(operation: str, fault: str) -> JsonObject:
        faults.inject_fault(operation, Fault(fault))
        return {}

    return blueprint
