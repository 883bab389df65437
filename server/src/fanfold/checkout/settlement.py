"""Records a payment's collection, failure, expiry or reversal. Each function is idempotent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from fanfold.checkout import failure_reasons
from fanfold.core.clock import get_current_time
from fanfold.core.database import select_for_update
from fanfold.core.outbox import publish_event
from fanfold.discounts.service import release_discount_use
from fanfold.orders.locks import lock_payment_orders
from fanfold.orders.settlement import mark_orders_failed, mark_orders_paid, reverse_orders
from fanfold.payments.events import PaymentCollectedLate, PaymentFailed, PaymentSucceeded
from fanfold.payments.models import (
    UNSETTLED_STATUSES,
    Payment,
    PaymentMethod,
    PaymentReversal,
    PaymentStatus,
)
from fanfold.payments.refunds import is_payment_reversed, request_refund

LOCKED_PAYMENT = select_for_update(Payment).where(Payment.id == bindparam("payment_id"))


def record_collection(session: Session, payment_id: UUID) -> None:
    """Record that the money arrived: pay the orders, or refund it if they have failed."""
    collect_locked_payment(session, lock_payment(session, payment_id))


def fail_payment(session: Session, payment_id: UUID, reason: str) -> None:
    """Fail a payment that is not settled, and notify the buyer. `reason` is shown to them."""
    payment = lock_payment(session, payment_id)
    if payment.status in UNSETTLED_STATUSES:
        release_locked_payment(session, payment, reason)
        publish_event(session, PaymentFailed(payment_id=payment.id, reason=reason))


def expire_payment(session: Session, payment_id: UUID, now: datetime) -> None:
    """Fail the payment if it has expired by `now` and no capture of it has started."""
    payment = lock_payment(session, payment_id)
    if payment.status is PaymentStatus.PENDING and payment.expires_at <= now:
        is_sepa = payment.method is PaymentMethod.SEPA
        reason = failure_reasons.DEBIT_TIMED_OUT if is_sepa else failure_reasons.EXPIRED
        fail_payment(session, payment_id, reason)


def reverse_payment(
    session: Session, payment_id: UUID, reason: str, *, amount_minor: int | None = None
) -> None:
    """Record a chargeback or a returned debit of `amount_minor`, which defaults to the total.

    A payment that is not settled fails with `reason`, and a later collection of it is ignored.
    """
    payment = lock_payment(session, payment_id)
    if is_payment_reversed(session, payment.id):
        return
    session.add(
        PaymentReversal(
            payment_id=payment.id, amount_minor=amount_minor or payment.total_minor, reason=reason
        )
    )
    if payment.status is PaymentStatus.PAID:
        reverse_orders(session, payment.id)
    else:
        fail_payment(session, payment.id, reason)


def lock_payment(session: Session, payment_id: UUID) -> Payment:
    return session.scalars(LOCKED_PAYMENT, {"payment_id": payment_id}).one()


def collect_locked_payment(session: Session, payment: Payment) -> None:
    if payment.collected_at is not None:
        return
    payment.collected_at = get_current_time()
    if payment.status in UNSETTLED_STATUSES:
        payment.status = PaymentStatus.PAID
        mark_orders_paid(session, payment.id)
        publish_event(session, PaymentSucceeded(payment_id=payment.id))
    elif not is_payment_reversed(session, payment.id):
        request_refund(session, payment.id, payment.total_minor)
        publish_event(session, PaymentCollectedLate(payment_id=payment.id))


def release_locked_payment(session: Session, payment: Payment, reason: str) -> None:
    """Fail an unsettled payment and its orders, and release their discount use and stock."""
    payment.status = PaymentStatus.FAILED
    payment.failure_reason = reason
    # The orders of a payment share one discount code, which is locked before their variants.
    discount_code_id = lock_payment_orders(session, payment.id)[0].discount_code_id
    if discount_code_id is not None:
        release_discount_use(session, discount_code_id)
    mark_orders_failed(session, payment.id)
