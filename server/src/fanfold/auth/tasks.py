from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from fanfold.auth.email_codes import CODE_LIFETIME, CODE_RETENTION, EmailCodeIssued
from fanfold.auth.models import AuthSession, CodePurpose, EmailCode
from fanfold.auth.tokens import REFRESH_TOKEN_LIFETIME
from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time
from fanfold.core.outbox import subscribe_to
from fanfold.integrations.mail.email import Email
from fanfold.integrations.services import get_services

HEADING_BY_PURPOSE = {
    CodePurpose.SIGN_IN: "Sign in to Fanfold",
    CodePurpose.PAYOUT_ACCOUNT: "Confirm your payout account",
}


@subscribe_to(EmailCodeIssued)
def send_code_email(session: Session, event: EmailCodeIssued) -> None:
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


@run_periodically(timedelta(hours=1))
def delete_expired_credentials(session: Session) -> None:
    now = get_current_time()
    session.execute(delete(EmailCode).where(EmailCode.created_at < now - CODE_RETENTION))
    session.execute(
        delete(AuthSession).where(AuthSession.refreshed_at < now - REFRESH_TOKEN_LIFETIME)
    )
