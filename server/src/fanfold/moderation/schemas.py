from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanfold.core.pagination import Page, PageQuery
from fanfold.core.schemas import SINGLE_LINE, RequestSchema, Schema
from fanfold.messaging.models import ThreadRole
from fanfold.moderation.models import AbuseReason, AbuseReportStatus, AbuseTargetType


class CreateAbuseReportRequest(RequestSchema):
    target_type: AbuseTargetType
    target_id: UUID
    reason: AbuseReason
    details: Annotated[str, Field(max_length=1000)] = ""


class AbuseReportQuery(PageQuery):
    status: AbuseReportStatus = AbuseReportStatus.OPEN


class ModerationRequest(RequestSchema):
    """`reason` is shown and emailed to the creator."""

    reason: Annotated[str, Field(min_length=1, max_length=500), SINGLE_LINE]


class StaffAbuseReport(Schema):
    """A report without its reporter, who may be a creator."""

    id: UUID
    status: AbuseReportStatus
    reason: AbuseReason
    details: str
    target_type: AbuseTargetType
    target_id: UUID
    author_role: ThreadRole
    # The target's content at the time of the report.
    title: str
    text: str
    image_urls: list[str]
    shop_id: UUID
    shop_slug: str
    shop_name: str
    takedown_reason: str | None
    suspension_reason: str | None
    created_at: datetime
    resolved_at: datetime | None
    can_dismiss: bool
    can_take_down_product: bool
    can_restore_product: bool
    can_suspend_shop: bool
    can_reinstate_shop: bool


class StaffAbuseReportPage(Page[StaffAbuseReport]):
    open_count: int


class BlockedThread(Schema):
    thread_id: UUID
    # The current user's role. A fan has blocked a shop, and a creator has blocked a fan.
    blocker_role: ThreadRole
    display_name: str
    avatar_url: str | None
    created_at: datetime
