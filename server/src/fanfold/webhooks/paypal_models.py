from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import Base, CreatedAt


class PayPalWebhookReceipt(Base):
    """Marks a webhook as received, so that its redeliveries are ignored."""

    __tablename__ = "paypal_webhook_receipts"

    event_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
