from uuid import UUID

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.auth.access import require_role, require_user
from fanfold.auth.models import Role
from fanfold.core.api import api_route
from fanfold.core.pagination import Page, PageQuery
from fanfold.core.rate_limits import limit_per_user
from fanfold.messaging.threads import get_participant
from fanfold.moderation.blocks import add_block, fetch_block_page, remove_block
from fanfold.moderation.decisions import (
    apply_suspension,
    apply_takedown,
    dismiss_report,
    revert_suspension,
    revert_takedown,
)
from fanfold.moderation.report_queue import fetch_report, fetch_report_page
from fanfold.moderation.reporting import add_abuse_report
from fanfold.moderation.schemas import (
    AbuseReportQuery,
    BlockedThread,
    CreateAbuseReportRequest,
    ModerationRequest,
    StaffAbuseReport,
    StaffAbuseReportPage,
)

blueprint = Blueprint("moderation", __name__)


@api_route(blueprint, "PUT", "/threads/<uuid:thread_id>/block")
def block_thread(session: Session, thread_id: UUID) -> None:
    """Block the other participant of a thread."""
    add_block(session, get_participant(session, thread_id, require_user(session).id))


@api_route(blueprint, "DELETE", "/threads/<uuid:thread_id>/block")
def unblock_thread(session: Session, thread_id: UUID) -> None:
    """Remove the user's own block. One by the other participant remains."""
    remove_block(session, get_participant(session, thread_id, require_user(session).id))


@api_route(blueprint, "GET", "/blocks")
def list_blocks(session: Session, query: PageQuery) -> Page[BlockedThread]:
    """List the shops and fans that the user has blocked, newest first."""
    return fetch_block_page(session, require_user(session).id, query)


@api_route(blueprint, "POST", "/abuse-reports")
@limit_per_user(lambda limits: limits.abuse_reports)
def create_abuse_report(session: Session, json: CreateAbuseReportRequest) -> None:
    """Report a shop, product or message, or update the user's open report about it."""
    add_abuse_report(session, require_user(session).id, json)


@api_route(blueprint, "GET", "/staff/abuse-reports")
def list_abuse_reports(session: Session, query: AbuseReportQuery) -> StaffAbuseReportPage:
    """List open reports oldest first, or resolved reports newest first."""
    require_role(session, Role.STAFF)
    return fetch_report_page(session, query)


@api_route(blueprint, "GET", "/staff/abuse-reports/<uuid:report_id>")
def get_abuse_report(session: Session, report_id: UUID) -> StaffAbuseReport:
    """Return a report in any status."""
    require_role(session, Role.STAFF)
    return fetch_report(session, report_id)


@api_route(blueprint, "POST", "/staff/abuse-reports/<uuid:report_id>/dismiss")
def dismiss_abuse_report(session: Session, report_id: UUID) -> None:
    """Resolve an open report without action."""
    dismiss_report(session, require_role(session, Role.STAFF).id, report_id)


@api_route(blueprint, "PUT", "/staff/products/<uuid:product_id>/takedown")
def take_down_product(session: Session, product_id: UUID, json: ModerationRequest) -> None:
    """Take down a product, resolve its open reports and email the creator."""
    apply_takedown(session, require_role(session, Role.STAFF).id, product_id, json.reason)


@api_route(blueprint, "DELETE", "/staff/products/<uuid:product_id>/takedown")
def restore_taken_down_product(session: Session, product_id: UUID) -> None:
    """Let the creator publish the product again."""
    require_role(session, Role.STAFF)
    revert_takedown(session, product_id)


@api_route(blueprint, "PUT", "/staff/shops/<uuid:shop_id>/suspension")
def suspend_shop(session: Session, shop_id: UUID, json: ModerationRequest) -> None:
    """Suspend a shop, resolve the open reports about it and email the creator."""
    apply_suspension(session, require_role(session, Role.STAFF).id, shop_id, json.reason)


@api_route(blueprint, "DELETE", "/staff/shops/<uuid:shop_id>/suspension")
def reinstate_shop(session: Session, shop_id: UUID) -> None:
    """End a shop's suspension."""
    require_role(session, Role.STAFF)
    revert_suspension(session, shop_id)
