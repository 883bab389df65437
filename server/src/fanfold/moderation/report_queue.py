from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanfold.auth.models import User
from fanfold.catalog.models import Product
from fanfold.core.errors import NotFoundError
from fanfold.core.pagination import Keyset
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.messaging.models import ThreadRole
from fanfold.moderation.models import AbuseReport, AbuseReportStatus
from fanfold.moderation.schemas import AbuseReportQuery, StaffAbuseReport, StaffAbuseReportPage
from fanfold.shops.models import Shop

OLDEST_REPORT_FIRST = Keyset(AbuseReport.created_at, AbuseReport.id, is_descending=False)
NEWEST_REPORT_FIRST = Keyset(AbuseReport.created_at, AbuseReport.id)
REPORT_ROWS = (
    select(AbuseReport, Shop, Product, User.deleted_at, AbuseReport.created_at, AbuseReport.id)
    .join_from(AbuseReport, Shop)
    .join(User, User.id == Shop.owner_id)
    .outerjoin(Product, Product.id == AbuseReport.target_id)
)


def fetch_report(session: Session, report_id: UUID) -> StaffAbuseReport:
    row = session.execute(REPORT_ROWS.where(AbuseReport.id == report_id)).one_or_none()
    if row is None:
        raise NotFoundError
    return _build_report(row.AbuseReport, row.Shop, row.Product, has_owner=row.deleted_at is None)


def fetch_report_page(session: Session, query: AbuseReportQuery) -> StaffAbuseReportPage:
    statement = REPORT_ROWS.where(AbuseReport.status == query.status)
    keyset = OLDEST_REPORT_FIRST if query.status is AbuseReportStatus.OPEN else NEWEST_REPORT_FIRST
    rows, next_cursor = keyset.fetch_rows(session, statement, query)
    items = [
        _build_report(row.AbuseReport, row.Shop, row.Product, has_owner=row.deleted_at is None)
        for row in rows
    ]
    open_count = session.scalars(
        select(func.count()).where(AbuseReport.status == AbuseReportStatus.OPEN)
    ).one()
    return StaffAbuseReportPage(items=items, next_cursor=next_cursor, open_count=open_count)


def _build_report(
    report: AbuseReport, shop: Shop, product: Product | None, *, has_owner: bool
) -> StaffAbuseReport:
    takedown_reason = product.takedown_reason if product else None
    # A fan's message is no reason to act against the shop that received it.
    can_moderate_shop = has_owner and report.author_role is ThreadRole.CREATOR
    can_moderate_product = has_owner and product is not None
    return StaffAbuseReport(
        id=report.id,
        status=report.status,
        reason=report.reason,
        details=report.details,
        target_type=report.target_type,
        target_id=report.target_id,
        author_role=report.author_role,
        title=report.content.title,
        text=report.content.text,
        image_urls=[build_image_url(item, ImageSize.FULL) for item in report.content.image_ids],
        shop_id=shop.id,
        shop_slug=shop.slug,
        shop_name=shop.display_name,
        takedown_reason=takedown_reason,
        suspension_reason=shop.suspension_reason,
        created_at=report.created_at,
        resolved_at=report.resolved_at,
        can_dismiss=report.status is AbuseReportStatus.OPEN,
        can_take_down_product=can_moderate_product and takedown_reason is None,
        can_restore_product=can_moderate_product and takedown_reason is not None,
        can_suspend_shop=can_moderate_shop and shop.suspended_at is None,
        can_reinstate_shop=can_moderate_shop and shop.suspended_at is not None,
    )
