from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey, create_enum_type


class Role(StrEnum):
    CREATOR = auto()
    FAN = auto()
    STAFF = auto()


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    PAYOUT_ACCOUNT = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    roles: Mapped[list[Role]] = mapped_column(ARRAY(create_enum_type(Role)))
    created_at: Mapped[CreatedAt]
    # A deleted account keeps its row, without personal data, because orders reference it.
    deleted_at: Mapped[datetime | None]


class EmailCode(Base):
    __tablename__ = "email_codes"
    __table_args__ = (Index(None, "email", "created_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str]
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str]
    # The role chosen at sign-up, granted when the code is verified.
    requested_role: Mapped[Role | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    used_at: Mapped[datetime | None]


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Incremented by each refresh. A refresh token carries the value that it was issued for.
    generation: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[datetime] = mapped_column(index=True)
