"""The pages of a payment, which the app shows in a WebView or the buyer in a browser.

They need no sign-in: only the buyer knows the payment's id, and no page changes anything.
"""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from fanfold.checkout.payment_states import build_payment_state, load_payment_orders
from fanfold.checkout.schemas import PaymentState
from fanfold.core.database import create_session
from fanfold.core.errors import NotFoundError
from fanfold.core.money import format_money
from fanfold.core.pages import render_page
from fanfold.payments.models import PaymentMethod
from fanfold.settings import get_settings

PAYPAL_SOURCES = "https://*.paypal.com https://*.paypalobjects.com"

blueprint = Blueprint(
    "payment_pages", __name__, url_prefix="/payments/<uuid:payment_id>", template_folder="templates"
)


@blueprint.get("/card")
def show_card_page(payment_id: UUID) -> Response:
    payment = _load_payment_state(payment_id)
    if payment.method is not PaymentMethod.CARD or payment.approval_url is None:
        return _render_notice(
            payment, "This payment page has closed", "Open Fanfold to see your order."
        )
    paypal_settings = get_settings().paypal
    script_config = {
        "clientId": paypal_settings.client_id,
        "paypalOrderId": payment.paypal_order_id,
        "currency": payment.currency,
        "returnUrl": payment.return_url,
        "remainingMs": (payment.expires_at - payment.server_time) // timedelta(milliseconds=1),
    }
    return render_page(
        "checkout/card.html",
        csp_sources=_build_card_page_sources(paypal_settings.web_url),
        payment=payment,
        total=format_money(payment.total_minor, payment.currency),
        seller_name=get_settings().company.legal_address.name,
        sdk_url=f"{paypal_settings.web_url}/web-sdk/v6/core",
        script_config=script_config,
    )


@blueprint.get("/return")
def show_return_page(payment_id: UUID) -> Response:
    return _render_notice(
        _load_payment_state(payment_id),
        "Almost done",
        "Go back to Fanfold to see whether your payment went through. We'll also email you.",
    )


@blueprint.get("/cancel")
def show_cancel_page(payment_id: UUID) -> Response:
    return _render_notice(
        _load_payment_state(payment_id),
        "You left the payment",
        "Go back to Fanfold to try again or to pay another way.",
    )


@blueprint.errorhandler(NotFoundError)
def show_unknown_payment_page(_error: NotFoundError) -> Response:
    return render_page(
        "checkout/back_to_app.html",
        status=HTTPStatus.NOT_FOUND,
        title="We couldn't find this payment",
        message="Open Fanfold and check out again.",
    )


def _load_payment_state(payment_id: UUID) -> PaymentState:
    with create_session() as session:
        orders = load_payment_orders(session, payment_id)
        if not orders:
            raise NotFoundError
        return build_payment_state(session, orders)


def _render_notice(payment: PaymentState, title: str, message: str) -> Response:
    return render_page(
        "checkout/back_to_app.html", title=title, message=message, order_id=payment.order_id
    )


def _build_card_page_sources(paypal_web_url: str) -> dict[str, str]:
    sources = f"{paypal_web_url} {PAYPAL_SOURCES}"
    return {
        "script-src": sources,
        "connect-src": sources,
        "frame-src": sources,
        "form-action": sources,
        "img-src": f"{sources} data:",
        # PayPal's script adds inline styles, which have no nonce.
        "style-src-elem": f"{sources} 'unsafe-inline'",
        "style-src-attr": "'unsafe-inline'",
    }
