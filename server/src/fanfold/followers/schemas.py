from uuid import UUID

from fanfold.core.schemas import Schema


class RestockAlertCount(Schema):
    product_id: UUID
    title: str
    variant_id: UUID
    variant_label: str
    alert_count: int


class FollowerCounts(Schema):
    """The only follower data that a creator receives."""

    follower_count: int
    # Highest count first.
    restock_alerts: list[RestockAlertCount]
