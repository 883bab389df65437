"""Applies PayPal's webhooks. They arrive in any order, so each handler asks for current data."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.checkout.capturing import reconcile_payment
from fanfold.checkout.settlement import reverse_payment
from fanfold.core.money import format_money, to_minor_units
from fanfold.core.outbox import publish_event, subscribe_to
from fanfold.integrations.paypal.captures import fetch_capture
from fanfold.integrations.services import get_services
from fanfold.payments.events import PaymentNeedsReview
from fanfold.payments.models import Payment, Refund, RefundStatus
from fanfold.payments.refund_tasks import reconcile_refund
from fanfold.payments.refunds import complete_reversed_refunds
from fanfold.webhooks.paypal_events import (
    PayPalCaptureDebited,
    PayPalOrderChanged,
    PayPalRefundFailed,
)


@subscribe_to(PayPalOrderChanged)
def reconcile_changed_paypal_order(session: Session, event: PayPalOrderChanged) -> None:
    if payment := _find_payment(session, event.paypal_order_id):
        reconcile_payment(session, payment)


@subscribe_to(PayPalRefundFailed)
def reconcile_failed_paypal_refund(session: Session, event: PayPalRefundFailed) -> None:
    is_reported_refund = Refund.paypal_refund_id == event.paypal_refund_id
    if refund_id := session.scalar(select(Refund.id).where(is_reported_refund)):
        reconcile_refund(session, refund_id)


@subscribe_to(PayPalCaptureDebited)
def record_paypal_capture_debit(session: Session, event: PayPalCaptureDebited) -> None:
    if not event.is_chargeback and (refund := _find_refund(session, event.custom_id)):
        reconcile_refund(session, refund.id)
        return
    session.commit()
    capture = fetch_capture(get_services().paypal, event.paypal_capture_id)
    if capture.order_id and (payment := _find_payment(session, capture.order_id)):
        # The debit can be reported before the capture itself.
        reconcile_payment(session, payment)
        _record_unrequested_debit(session, payment, event, capture.status == "REFUNDED")


def _find_payment(session: Session, paypal_order_id: str) -> Payment | None:
    """Return None for an order that another system created with the same PayPal account."""
    return session.scalar(select(Payment).where(Payment.paypal_order_id == paypal_order_id))


def _find_refund(session: Session, custom_id: str | None) -> Refund | None:
    try:
        refund_id = UUID(custom_id or "")
    except ValueError:
        return None
    return session.get(Refund, refund_id)


def _record_unrequested_debit(
    session: Session, payment: Payment, event: PayPalCaptureDebited, is_fully_refunded: bool
) -> None:
    """Reverse a fully debited payment. Report a partial debit, which identifies no order."""
    amount_minor = int(to_minor_units(event.amount, payment.currency))
    cause = "Chargeback" if event.is_chargeback else "Refund made in PayPal"
    refunded_minor = sum(
        session.scalars(
            select(Refund.amount_minor).where(
                Refund.payment_id == payment.id, Refund.status == RefundStatus.COMPLETED
            )
        )
    )
    if is_fully_refunded or amount_minor + refunded_minor >= payment.total_minor:
        reverse_payment(session, payment.id, cause, amount_minor=amount_minor)
        complete_reversed_refunds(session, payment.id)
        return
    description = (
        f"{cause}: {format_money(amount_minor, payment.currency)} of "
        f"{format_money(payment.total_minor, payment.currency)} went back to the buyer. "
        "The orders and the creator's earnings are unchanged."
    )
    publish_event(session, PaymentNeedsReview(payment_id=payment.id, description=description))
