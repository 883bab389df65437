"""Access tokens and rotating refresh tokens."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete
from sqlalchemy.orm import Session

from fanfold.auth.models import AuthSession
from fanfold.auth.schemas import TokenPair
from fanfold.core.clock import get_current_time
from fanfold.core.database import select_for_update
from fanfold.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
# Lets an app whose refresh response was lost repeat the request.
REUSE_GRACE_PERIOD = timedelta(seconds=60)


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    generation: int


def start_auth_session(session: Session, user_id: UUID) -> AuthSession:
    auth_session = AuthSession(user_id=user_id, refreshed_at=get_current_time())
    session.add(auth_session)
    session.flush()
    return auth_session


def create_tokens(auth_session: AuthSession) -> TokenPair:
    subject = str(auth_session.user_id)
    claims = {"sid": str(auth_session.id), "generation": auth_session.generation}
    return TokenPair(
        access_token=create_access_token(
            subject, expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims
        ),
        refresh_token=create_refresh_token(
            subject, expires_delta=REFRESH_TOKEN_LIFETIME, additional_claims=claims
        ),
    )


def rotate_tokens(session: Session, refresh_token: str) -> TokenPair:
    """Exchange a refresh token. Reusing a superseded one revokes its auth session."""
    claims = decode_claims(refresh_token, "refresh")
    auth_session = session.scalar(
        select_for_update(AuthSession).where(AuthSession.id == claims.auth_session_id)
    )
    if auth_session is None:
        raise UnauthorizedError

    if claims.generation == auth_session.generation:
        auth_session.generation += 1
        auth_session.refreshed_at = get_current_time()
    elif not _is_retry(claims, auth_session):
        session.delete(auth_session)
        session.commit()
        raise UnauthorizedError
    return create_tokens(auth_session)


def revoke_auth_session(session: Session, refresh_token: str) -> None:
    claims = decode_claims(refresh_token, "refresh")
    session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))


def revoke_all_auth_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))


def _is_retry(claims: TokenClaims, auth_session: AuthSession) -> bool:
    return (
        claims.generation == auth_session.generation - 1
        and get_current_time() <= auth_session.refreshed_at + REUSE_GRACE_PERIOD
    )


def decode_claims(token: str, expected_type: Literal["access", "refresh"]) -> TokenClaims:
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError from error
    if claims["type"] != expected_type:
        raise UnauthorizedError
    return TokenClaims(UUID(claims["sid"]), claims["generation"])
