"""What the buyer sees of PayPal: the approval page and the card fields."""

from dataclasses import dataclass
from urllib.parse import urlencode

from flask import Blueprint, current_app, redirect, render_template, request
from flask_cors import cross_origin
from werkzeug import Response

from dev.fake_paypal.orders import FakeOrders, Outcome
from dev.fake_paypal.protocol import JsonObject


@dataclass(frozen=True)
class CardBehavior:
    outcome: Outcome = Outcome.APPROVED
    processor_code: str | None = None
    requires_challenge: bool = False


BEHAVIOR_BY_CARD_NUMBER = {
    "4111111111111111": CardBehavior(),
    "4000000000000002": CardBehavior(Outcome.DECLINED, "5100"),
    "4000000000009995": CardBehavior(Outcome.DECLINED, "5120"),
    "4000000000003220": CardBehavior(requires_challenge=True),
    "4000000000000077": CardBehavior(Outcome.SLOW),
}
AUTHENTICATION_RESULT_BY_CHALLENGE_RESULT = {
    "passed": {
        "liability_shift": "POSSIBLE",
        "three_d_secure": {"enrollment_status": "Y", "authentication_status": "Y"},
    },
    "failed": {
        "liability_shift": "NO",
        "three_d_secure": {"enrollment_status": "Y", "authentication_status": "N"},
    },
}
LABEL_BY_DECLINE_ISSUE = {
    "INSTRUMENT_DECLINED": "The bank declines",
    "PAYER_CANNOT_PAY": "The account can't pay",
    "TRANSACTION_REFUSED": "PayPal refuses",
}


def create_pages_blueprint(orders: FakeOrders) -> Blueprint:
    blueprint = Blueprint("pages", __name__)

    @blueprint.get("/checkoutnow")
    def show_approval_page() -> str:
        order = orders.get_order(request.args["token"])
        return render_template(
            "approval.html",
            purchase_unit=order.body["purchase_units"][0],
            brand_name=order.experience_context.get("brand_name"),
            cancel_url=f"{order.experience_context['cancel_url']}?token={order.body['id']}",
            label_by_issue=LABEL_BY_DECLINE_ISSUE,
        )

    @blueprint.post("/checkoutnow")
    def submit_approval() -> Response:
        order_id = request.args["token"]
        outcome = Outcome(request.form["outcome"])
        orders.approve_order(order_id, outcome, decline_reason=request.form.get("reason"))
        return_url = orders.get_order(order_id).experience_context["return_url"]
        return redirect(f"{return_url}?{urlencode({'token': order_id, 'PayerID': 'TESTPAYER'})}")

    @blueprint.get("/web-sdk/v6/core")
    def send_sdk_script() -> Response:
        return current_app.send_static_file("sdk.js")

    @blueprint.post("/web-sdk/v6/orders/<order_id>/card")
    @cross_origin()
    def submit_card(order_id: str) -> JsonObject:
        body = request.get_json()
        return {"state": attach_card(orders, order_id, body["number"], body.get("challengeResult"))}

    return blueprint


def attach_card(
    orders: FakeOrders, order_id: str, number: str, challenge_result: str | None = None
) -> str:
    """Approve the order with a test card, and return the state for the script."""
    behavior = BEHAVIOR_BY_CARD_NUMBER.get(number)
    if behavior is None:
        return "failed"
    card: JsonObject = {"last_digits": number[-4:], "brand": "VISA"}
    if behavior.requires_challenge:
        if challenge_result is None:
            return "challenge_required"
        card["authentication_result"] = AUTHENTICATION_RESULT_BY_CHALLENGE_RESULT[challenge_result]
    orders.approve_order(
        order_id, behavior.outcome, decline_reason=behavior.processor_code, card=card
    )
    return "succeeded"
