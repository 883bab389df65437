from uuid import UUID

from fanfold.settings import get_settings
from fanfold.shops.models import TrafficSource


def build_shop_url(slug: str) -> str:
    return f"{get_settings().public_url}/s/{slug}"


def build_product_url(slug: str, product_id: UUID) -> str:
    return f"{build_shop_url(slug)}/p/{product_id}"


def parse_traffic_source(ref: str | None) -> TrafficSource:
    """Return the channel that a link's `ref` names. An unknown value counts as direct."""
    return TrafficSource.__members__.get((ref or "").upper(), TrafficSource.DIRECT)
