import secrets
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from fanfold.auth.models import Role, User
from fanfold.core.database import select_for_update
from fanfold.core.errors import UnauthorizedError

LOCKED_USER = select_for_update(User).where(User.id == bindparam("user_id"))


def register_user(session: Session, email: str, requested_role: Role | None) -> User:
    """Return the user of a verified address, creating it and adding the role as needed."""
    user = session.scalar(select_for_update(User).where(User.email == email))
    if user is None:
        # Creators see this name, so it must not derive from the email address.
        display_name = f"Fan {secrets.randbelow(9000) + 1000}"
        user = User(email=email, display_name=display_name, roles=[requested_role or Role.FAN])
        session.add(user)
        session.flush()
    elif requested_role is not None:
        grant_role(user, requested_role)
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    """Serialize the user's writes. Raise UnauthorizedError if a deletion held the lock first."""
    user = session.scalars(LOCKED_USER, {"user_id": user_id}).one()
    if user.deleted_at is not None:
        raise UnauthorizedError
    return user


def grant_role(user: User, role: Role) -> None:
    user.roles = sorted({*user.roles, role})


def revoke_role(user: User, role: Role) -> None:
    """Remove the role. A user who has no other role becomes a fan."""
    user.roles = sorted(set(user.roles) - {role}) or [Role.FAN]
