"""Counters that are updated on each event, so that no report reads orders.

Each `day` is a date in the shop's time zone.
"""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanfold.core.database import AmountMinor, Base, CreatedAt
from fanfold.core.money import Currency
from fanfold.shops.models import TrafficSource

ShopKey = Annotated[UUID, mapped_column(ForeignKey("shops.id"), primary_key=True)]


class Dimension(StrEnum):
    PRODUCT = auto()
    COUNTRY = auto()
    TRAFFIC_SOURCE = auto()


class Granularity(StrEnum):
    DAY = auto()
    WEEK = auto()


class SalesCounters:
    """Net of refunds and reversals. An order counts while it has a unit that is not refunded."""

    revenue_minor: Mapped[AmountMinor]
    order_count: Mapped[int]
    unit_count: Mapped[int]


class DailyStat(SalesCounters, Base):
    """A shop's sales of one day in one listing currency."""

    __tablename__ = "daily_stats"

    shop_id: Mapped[ShopKey]
    day: Mapped[date] = mapped_column(primary_key=True)
    currency: Mapped[Currency] = mapped_column(primary_key=True)


class SegmentStat(SalesCounters, Base):
    """The sales of one product, country or traffic source.

    Each sale counts for its day and for its week, so that 90 days are at most 18 rows a segment.
    """

    __tablename__ = "segment_stats"

    shop_id: Mapped[ShopKey]
    granularity: Mapped[Granularity] = mapped_column(primary_key=True)
    # A week is stored under its Monday.
    day: Mapped[date] = mapped_column(primary_key=True)
    dimension: Mapped[Dimension] = mapped_column(primary_key=True)
    # The product id, country code or traffic source.
    segment: Mapped[str] = mapped_column(primary_key=True)
    currency: Mapped[Currency] = mapped_column(primary_key=True)


class CountedOrderItem(Base):
    """What the sales counters currently include of an order item."""

    __tablename__ = "counted_order_items"

    order_item_id: Mapped[UUID] = mapped_column(ForeignKey("order_items.id"), primary_key=True)
    # Stored, so that a refund lowers the same day after the shop's time zone has changed.
    day: Mapped[date]
    revenue_minor: Mapped[AmountMinor]
    unit_count: Mapped[int]


class DailyViewStat(Base):
    __tablename__ = "daily_view_stats"

    shop_id: Mapped[ShopKey]
    day: Mapped[date] = mapped_column(primary_key=True)
    traffic_source: Mapped[TrafficSource] = mapped_column(primary_key=True)
    view_count: Mapped[int]


class DailyMessageStat(Base):
    """The number of messages that fans sent to a shop on one day."""

    __tablename__ = "daily_message_stats"

    shop_id: Mapped[ShopKey]
    day: Mapped[date] = mapped_column(primary_key=True)
    message_count: Mapped[int]


class ShopVisit(Base):
    """Marks a visitor as counted for one shop and day."""

    __tablename__ = "shop_visits"

    # A keyed hash of shop, day and visitor, so that rows cannot be linked to a person.
    visit_hash: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)


class ShopLinkShare(Base):
    """Exists once the creator has shared the shop's link."""

    __tablename__ = "shop_link_shares"

    shop_id: Mapped[ShopKey]
