"""Identifies and authorizes the user of the current request."""

from dataclasses import dataclass
from uuid import UUID

from flask_jwt_extended import get_jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from fanfold.auth.models import AuthSession, Role, User
from fanfold.core.errors import ForbiddenError, UnauthorizedError

AUTH_SESSION_USER = (
    select(User.id, User.roles)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


@dataclass(frozen=True)
class CurrentUser:
    id: UUID
    roles: list[Role]


def require_user(session: Session) -> CurrentUser:
    return get_auth_session_user(session, UUID(get_jwt()["sid"]))


def find_current_user(session: Session) -> CurrentUser | None:
    """Return None for a guest, on a route with optional authentication."""
    return require_user(session) if get_jwt() else None


def require_role(session: Session, role: Role) -> CurrentUser:
    user = require_user(session)
    if role not in user.roles:
        raise ForbiddenError
    return user


def get_auth_session_user(session: Session, auth_session_id: UUID) -> CurrentUser:
    # Read on each request, so that signing out and revoking a role take effect at once.
    row = session.execute(AUTH_SESSION_USER, {"auth_session_id": auth_session_id}).one_or_none()
    if row is None:
        raise UnauthorizedError
    return CurrentUser(row.id, row.roles)
