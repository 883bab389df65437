from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from fanfold.auth.email_codes import CODE_RETENTION
from fanfold.auth.models import AuthSession, EmailCode
from fanfold.auth.tokens import REFRESH_TOKEN_LIFETIME
from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time


@run_periodically(timedelta(hours=1))
def delete_expired_credentials(session: Session) -> None:
    now = get_current_time()
    session.execute(delete(EmailCode).where(EmailCode.created_at < now - CODE_RETENTION))
    session.execute(
        delete(AuthSession).where(AuthSession.refreshed_at < now - REFRESH_TOKEN_LIFETIME)
    )
