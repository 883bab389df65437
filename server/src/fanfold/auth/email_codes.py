"""Six-digit codes that prove control of an email address."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanfold.auth.models import CodePurpose, EmailCode, Role
from fanfold.core.clock import get_current_time
from fanfold.core.encryption import calculate_keyed_hash
from fanfold.core.errors import ApiError, InvalidInputError
from fanfold.core.outbox import Event, publish_event

CODE_LIFETIME = timedelta(minutes=10)
CODE_RETENTION = timedelta(days=1)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILED_ATTEMPTS_PER_DAY = 20
MAX_UNUSED_CODES_PER_HOUR = 10


class EmailCodeIssued(Event):
    email: str
    code: str
    purpose: CodePurpose


class CodeLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_requests"


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"

    def __init__(self, message: str) -> None:
        super().__init__(message, field_errors={"code": message})


def issue_email_code(
    session: Session, email: str, purpose: CodePurpose, requested_role: Role | None = None
) -> None:
    """Email a new code, which supersedes earlier codes for the same purpose."""
    one_hour_ago = get_current_time() - timedelta(hours=1)
    unused_code_count = sum(
        email_code.used_at is None and email_code.created_at > one_hour_ago
        for email_code in _lock_recent_codes(session, email)
    )
    if unused_code_count >= MAX_UNUSED_CODES_PER_HOUR:
        raise CodeLimitError("We've sent too many codes to this address. Try again in an hour.")

    code = f"{secrets.randbelow(1_000_000):06}"
    code_hash = _hash_code(email, code)
    session.add(
        EmailCode(email=email, purpose=purpose, code_hash=code_hash, requested_role=requested_role)
    )
    publish_event(session, EmailCodeIssued(email=email, code=code, purpose=purpose))


def consume_email_code(session: Session, email: str, purpose: CodePurpose, code: str) -> EmailCode:
    """Mark the newest code as used if it equals `code`.

    A mismatch is committed before InvalidCodeError is raised, so call this before other writes.
    """
    recent_codes = _lock_recent_codes(session, email)
    if sum(item.failed_attempt_count for item in recent_codes) >= MAX_FAILED_ATTEMPTS_PER_DAY:
        raise CodeLimitError("Too many wrong codes for this address. Try again tomorrow.")

    email_code = _find_usable_code(recent_codes, purpose)
    if email_code is None:
        raise InvalidCodeError("This code no longer works. Ask for a new one.")
    if not hmac.compare_digest(email_code.code_hash, _hash_code(email, code)):
        email_code.failed_attempt_count += 1
        session.commit()
        raise InvalidCodeError("That code isn't right. Check the newest email from us.")

    email_code.used_at = get_current_time()
    return email_code


def is_code_usable(session: Session, event: EmailCodeIssued) -> bool:
    email_code = _find_usable_code(_lock_recent_codes(session, event.email), event.purpose)
    return email_code is not None and email_code.code_hash == _hash_code(event.email, event.code)


def _lock_recent_codes(session: Session, email: str) -> Sequence[EmailCode]:
    """Return the address's codes of the last day, newest first."""
    # An advisory lock also serializes requests for an address that has no rows yet.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    return session.scalars(
        select(EmailCode)
        .where(EmailCode.email == email, EmailCode.created_at > get_current_time() - CODE_RETENTION)
        .order_by(EmailCode.id.desc())
    ).all()


def _find_usable_code(recent_codes: Sequence[EmailCode], purpose: CodePurpose) -> EmailCode | None:
    """Return the newest code for `purpose`, unless it is used, expired or out of attempts."""
    email_code = next((item for item in recent_codes if item.purpose is purpose), None)
    is_usable = (
        email_code is not None
        and email_code.used_at is None
        and email_code.failed_attempt_count < MAX_ATTEMPTS_PER_CODE
        and get_current_time() < email_code.created_at + CODE_LIFETIME
    )
    return email_code if is_usable else None


def _hash_code(email: str, code: str) -> str:
    return calculate_keyed_hash(f"email-code:{email}:{code}")
