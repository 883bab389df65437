from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey
from fanfold.core.encryption import Encrypted
from fanfold.messaging.models import ThreadRole


class AbuseTargetType(StrEnum):
    SHOP = auto()
    PRODUCT = auto()
    MESSAGE = auto()


class AbuseReason(StrEnum):
    SCAM = auto()
    IMPERSONATION = auto()
    INTELLECTUAL_PROPERTY = auto()
    HARASSMENT = auto()
    ILLEGAL_CONTENT = auto()
    SPAM = auto()
    OTHER = auto()


class AbuseReportStatus(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class ReportedContent(BaseModel):
    """A copy of the target, so that editing or deleting it does not change the report."""

    title: str
    text: str
    image_ids: list[UUID]


OPEN_REPORT_INDEX = Index(
    None, "target_id", "reporter_id", unique=True, postgresql_where=text("status = 'open'")
)


class AbuseReport(Base):
    __tablename__ = "abuse_reports"
    __table_args__ = (Index(None, "status", "created_at", "id"), OPEN_REPORT_INDEX)

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[AbuseReason]
    details: Mapped[str] = mapped_column(Encrypted(str))
    target_type: Mapped[AbuseTargetType]
    target_id: Mapped[UUID]
    # For a message, the shop of its thread.
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    author_role: Mapped[ThreadRole]
    content: Mapped[ReportedContent] = mapped_column(Encrypted(ReportedContent))
    status: Mapped[AbuseReportStatus] = mapped_column(default=AbuseReportStatus.OPEN)
    created_at: Mapped[CreatedAt]
    resolved_at: Mapped[datetime | None]
    resolver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
