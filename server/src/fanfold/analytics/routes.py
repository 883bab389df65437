from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.analytics.dashboard import fetch_dashboard, mark_link_shared
from fanfold.analytics.schemas import Dashboard, RecordShopViewRequest, ShopStats, StatsQuery
from fanfold.analytics.shop_views import count_view
from fanfold.analytics.stats import fetch_stats
from fanfold.auth.access import find_current_user
from fanfold.core.api import api_route
from fanfold.core.rate_limits import limit_per_ip_address
from fanfold.shops.access import get_public_shop, require_own_shop

blueprint = Blueprint("analytics", __name__)


@api_route(blueprint, "GET", "/dashboard")
def get_dashboard(session: Session) -> Dashboard:
    """Return everything that the creator's Dashboard shows."""
    return fetch_dashboard(session, require_own_shop(session))


@api_route(blueprint, "POST", "/dashboard/link-shared")
def record_link_share(session: Session) -> None:
    """Complete the checklist's step of sharing the shop link."""
    mark_link_shared(session, require_own_shop(session).id)


@api_route(blueprint, "GET", "/stats")
def get_stats(session: Session, query: StatsQuery) -> ShopStats:
    """Return the shop's analytics for the last 7, 30 or 90 days, including today."""
    return fetch_stats(session, require_own_shop(session), query.days)


@api_route(blueprint, "POST", "/shops/<slug>/views", authentication="optional")
@limit_per_ip_address(lambda limits: limits.views)
def record_shop_view(session: Session, slug: str, json: RecordShopViewRequest) -> None:
    """Count a view, once per visitor per day and never for the owner."""
    user = find_current_user(session)
    count_view(session, get_public_shop(session, slug), user.id if user else None, json)
