from datetime import timedelta

from sqlalchemy.orm import Session

from fanfold.auth.email_codes import CODE_LIFETIME, EmailCodeIssued, is_code_usable
from fanfold.auth.models import CodePurpose
from fanfold.core.outbox import subscribe_to
from fanfold.integrations.mail.email import Email
from fanfold.integrations.services import get_services

HEADING_BY_PURPOSE = {
    CodePurpose.SIGN_IN: "Sign in to Fanfold",
    CodePurpose.PAYOUT_ACCOUNT: "Confirm your payout account",
}


@subscribe_to(EmailCodeIssued)
def send_code_email(session: Session, event: EmailCodeIssued) -> None:
    # During an SMTP outage, a queued code expires or is superseded.
    if not is_code_usable(session, event):
        return
    session.commit()
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    email = Email(
        subject=f"{event.code} is your Fanfold code",
        heading=HEADING_BY_PURPOSE[event.purpose],
        paragraphs=[
            f"Enter this code in the app within {lifetime_minutes} minutes. Never share it.",
            "If you didn't ask for it, you can ignore this email.",
        ],
        code=event.code,
    )
    get_services().mailer.send_email(event.email, email)
