from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.auth.models import User
from fanfold.integrations.mail.email import Email
from fanfold.integrations.services import get_services


def send_user_email(session: Session, user_id: UUID, email: Email) -> None:
    """Email a user from an outbox handler, unless the account is deleted.

    Commits first, so that no transaction stays open during the SMTP call.
    """
    recipient = session.scalar(
        select(User.email).where(User.id == user_id, User.deleted_at.is_(None))
    )
    session.commit()
    if recipient is not None:
        get_services().mailer.send_email(recipient, email)
