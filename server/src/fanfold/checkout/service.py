"""Starts, confirms and abandons a buyer's checkout."""

from uuid import UUID

import structlog
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from fanfold.checkout import failure_reasons
from fanfold.checkout.approval import create_paypal_order
from fanfold.checkout.capturing import reconcile_payment
from fanfold.checkout.errors import PaymentServiceUnavailableError
from fanfold.checkout.payment_states import build_payment_state, load_payment_orders
from fanfold.checkout.reservations import Checkout, reserve_checkout
from fanfold.checkout.schemas import PaymentState
from fanfold.checkout.settlement import release_locked_payment
from fanfold.core.addresses import Address
from fanfold.core.database import fetch_one, select_for_update
from fanfold.integrations.paypal.client import PayPalError
from fanfold.orders.models import Order
from fanfold.payments.models import IS_UNAPPROVED, Payment, PaymentStatus

OWN_PAYMENT = (
    select(Payment)
    .join(Order)
    .where(Order.id == bindparam("order_id"), Order.buyer_id == bindparam("buyer_id"))
)

logger = structlog.get_logger()


def start_checkout(session: Session, checkout: Checkout) -> PaymentState:
    orders = reserve_checkout(session, checkout)
    # Other buyers wait for the locks on the stock.
    session.commit()
    payment = orders[0].payment
    if payment.is_approvable and payment.paypal_order_id is None:
        create_paypal_order(session, orders, checkout.request.shipping_address)
    if payment.status is PaymentStatus.FAILED:
        # Failing a payment reloads its orders without their relationships.
        orders = load_payment_orders(session, payment.id)
    return build_payment_state(session, orders)


def get_own_payment(session: Session, buyer_id: UUID, order_id: UUID) -> Payment:
    return fetch_one(session, OWN_PAYMENT, {"order_id": order_id, "buyer_id": buyer_id})


def capture_approved_payment(session: Session, payment: Payment) -> None:
    try:
        reconcile_payment(session, payment)
    except PayPalError as error:
        logger.warning("paypal_request_failed", payment_id=str(payment.id), error=str(error))
        # The status `pending` would tell the app that the buyer has not approved.
        if payment.status is PaymentStatus.PENDING:
            raise PaymentServiceUnavailableError from error


def release_unapproved_payment(session: Session, payment_id: UUID) -> None:
    payment = session.scalar(
        select_for_update(Payment).where(Payment.id == payment_id, IS_UNAPPROVED)
    )
    if payment is not None:
        release_locked_payment(session, payment, failure_reasons.ABANDONED)


def find_last_shipping_address(session: Session, buyer_id: UUID) -> Address | None:
    return session.scalar(
        select(Order.shipping_address)
        .where(Order.buyer_id == buyer_id)
        .order_by(Order.number.desc())
        .limit(1)
    )
