from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time
from fanfold.webhooks.paypal_models import PayPalWebhookReceipt

# PayPal redelivers a webhook for 3 days.
RECEIPT_RETENTION = timedelta(days=30)


@run_periodically(timedelta(hours=1))
def delete_old_webhook_receipts(session: Session) -> None:
    cutoff = get_current_time() - RECEIPT_RETENTION
    session.execute(delete(PayPalWebhookReceipt).where(PayPalWebhookReceipt.created_at < cutoff))
