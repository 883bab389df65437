"""Converts PayPal's webhooks to outbox events, which keep only ids and amounts."""

from decimal import Decimal

from fanfold.core.outbox import Event
from fanfold.integrations.paypal.webhooks import Webhook
from fanfold.payments.events import PayPalPayoutCheckDue

CAPTURE_EVENT_TYPES = (
    "PAYMENT.CAPTURE.COMPLETED",
    "PAYMENT.CAPTURE.DECLINED",
    "PAYMENT.CAPTURE.DENIED",
)
REVERSAL_EVENT_TYPE = "PAYMENT.CAPTURE.REVERSED"
DEBIT_EVENT_TYPES = ("PAYMENT.CAPTURE.REFUNDED", REVERSAL_EVENT_TYPE)


class PayPalOrderChanged(Event):
    paypal_order_id: str


class PayPalRefundFailed(Event):
    paypal_refund_id: str


class PayPalCaptureDebited(Event):
    """Money of a capture went back to the buyer, by a refund or by a chargeback."""

    paypal_capture_id: str
    # In major units of the capture's currency.
    amount: Decimal
    is_chargeback: bool
    # The id of our Refund, if we requested it.
    custom_id: str | None


def convert_webhook(webhook: Webhook) -> Event | None:
    """Return None for a webhook that needs no action."""
    event_type, resource = webhook.event_type, webhook.resource
    if event_type == "CHECKOUT.ORDER.APPROVED" and resource.id:
        return PayPalOrderChanged(paypal_order_id=resource.id)
    if event_type in CAPTURE_EVENT_TYPES and resource.order_id:
        return PayPalOrderChanged(paypal_order_id=resource.order_id)
    if event_type == "PAYMENT.REFUND.FAILED" and resource.id:
        return PayPalRefundFailed(paypal_refund_id=resource.id)
    if event_type in DEBIT_EVENT_TYPES and resource.parent_id and resource.amount:
        return PayPalCaptureDebited(
            paypal_capture_id=resource.parent_id,
            # The amount of a reversal is negative.
            amount=abs(resource.amount.value),
            is_chargeback=event_type == REVERSAL_EVENT_TYPE,
            custom_id=resource.custom_id,
        )
    if event_type.startswith("PAYMENT.PAYOUTS") and resource.payout_batch_id:
        return PayPalPayoutCheckDue(payout_batch_id=resource.payout_batch_id)
    return None
