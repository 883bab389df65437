"""Files an abuse report about content that the reporter can see and did not write."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.catalog.models import Product
from fanfold.catalog.visibility import IS_PUBLIC
from fanfold.core.database import fetch_one
from fanfold.core.errors import ConflictError
from fanfold.core.live_updates import STAFF_ROOM, invalidate_resources
from fanfold.messaging.models import Message, Thread, ThreadParticipant, ThreadRole
from fanfold.moderation.models import (
    OPEN_REPORT_INDEX,
    AbuseReport,
    AbuseTargetType,
    ReportedContent,
)
from fanfold.moderation.schemas import CreateAbuseReportRequest
from fanfold.shops.models import Shop


@dataclass(frozen=True)
class AbuseTarget:
    shop: Shop
    author_id: UUID
    content: ReportedContent

    @property
    def author_role(self) -> ThreadRole:
        return ThreadRole.CREATOR if self.author_id == self.shop.owner_id else ThreadRole.FAN


def add_abuse_report(
    session: Session, reporter_id: UUID, request: CreateAbuseReportRequest
) -> None:
    target = _fetch_target(session, reporter_id, request)
    if target.author_id == reporter_id:
        raise ConflictError(f"You can't report your own {request.target_type}.")
    session.execute(
        insert(AbuseReport)
        .values(
            reporter_id=reporter_id,
            reason=request.reason,
            details=request.details,
            target_type=request.target_type,
            target_id=request.target_id,
            shop_id=target.shop.id,
            author_role=target.author_role,
            content=target.content,
        )
        .on_conflict_do_update(
            constraint=OPEN_REPORT_INDEX,
            set_={"reason": request.reason, "details": request.details},
        )
    )
    invalidate_resources(session, [STAFF_ROOM], ["abuseReports"])


def _fetch_target(
    session: Session, reporter_id: UUID, request: CreateAbuseReportRequest
) -> AbuseTarget:
    match request.target_type:
        case AbuseTargetType.SHOP:
            return _fetch_shop_target(session, request.target_id)
        case AbuseTargetType.PRODUCT:
            return _fetch_product_target(session, request.target_id)
        case AbuseTargetType.MESSAGE:
            return _fetch_message_target(session, request.target_id, reporter_id)


def _fetch_shop_target(session: Session, shop_id: UUID) -> AbuseTarget:
    shop = fetch_one(session, select(Shop).filter_by(id=shop_id, suspended_at=None))
    image_ids = list(filter(None, [shop.avatar_image_id, shop.banner_image_id]))
    text = "\n".join([shop.bio, *(link["url"] for link in shop.social_links)]).strip()
    content = ReportedContent(title=shop.display_name, text=text, image_ids=image_ids)
    return AbuseTarget(shop, shop.owner_id, content)


def _fetch_product_target(session: Session, product_id: UUID) -> AbuseTarget:
    product = fetch_one(
        session, select(Product).join(Shop).where(Product.id == product_id, IS_PUBLIC)
    )
    shop = session.get_one(Shop, product.shop_id)
    content = ReportedContent(
        title=product.title, text=product.description, image_ids=product.image_ids
    )
    return AbuseTarget(shop, shop.owner_id, content)


def _fetch_message_target(session: Session, message_id: UUID, reporter_id: UUID) -> AbuseTarget:
    message = fetch_one(
        session,
        select(Message)
        .join(Thread)
        .join(ThreadParticipant)
        .where(Message.id == message_id, ThreadParticipant.user_id == reporter_id),
    )
    shop = fetch_one(session, select(Shop).join(Thread).where(Thread.id == message.thread_id))
    sender_name = shop.display_name if message.sender_id == shop.owner_id else "a fan"
    content = ReportedContent(title=f"Message from {sender_name}", text=message.text, image_ids=[])
    return AbuseTarget(shop, message.sender_id, content)
