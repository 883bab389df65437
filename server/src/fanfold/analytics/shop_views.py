"""Counts each visitor of a shop once a day."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.analytics.models import DailyViewStat, ShopVisit
from fanfold.analytics.periods import get_shop_day
from fanfold.analytics.schemas import RecordShopViewRequest
from fanfold.core.clock import get_current_time
from fanfold.core.counters import increment_counters
from fanfold.core.encryption import calculate_keyed_hash
from fanfold.shops.models import Shop
from fanfold.shops.urls import parse_traffic_source


def count_view(
    session: Session, shop: Shop, user_id: UUID | None, view: RecordShopViewRequest
) -> None:
    """Count the view unless it is the owner's, or its device or account was counted today."""
    day = get_shop_day(shop, get_current_time())
    identities = [f"device:{view.visitor_id}"]
    if user_id is not None:
        identities.append(f"user:{user_id}")
    visits = [
        {"visit_hash": calculate_keyed_hash(f"shop-visit:{shop.id}:{day}:{identity}")}
        for identity in identities
    ]
    new_hashes = session.scalars(
        insert(ShopVisit).on_conflict_do_nothing().returning(ShopVisit.visit_hash), visits
    ).all()
    if len(new_hashes) == len(visits) and user_id != shop.owner_id:
        key = {"shop_id": shop.id, "day": day, "traffic_source": parse_traffic_source(view.ref)}
        increment_counters(session, DailyViewStat, [{**key, "view_count": 1}])
