from sqlalchemy.orm import Session

from fanfold.core.outbox import subscribe_to
from fanfold.integrations.mail.email import Email
from fanfold.integrations.services import get_services
from fanfold.payments.events import PaymentNeedsReview
from fanfold.settings import get_settings


@subscribe_to(PaymentNeedsReview)
def send_payment_review_email(session: Session, event: PaymentNeedsReview) -> None:
    email = Email(
        subject="A payment needs your review",
        heading="A payment needs your review",
        paragraphs=[event.description],
        rows=[("Payment (custom ID in PayPal)", str(event.payment_id))],
    )
    get_services().mailer.send_email(get_settings().company.support_email, email)
