import datetime
from enum import IntEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanfold.catalog.models import Tier
from fanfold.core.money import Currency
from fanfold.core.schemas import RequestSchema, Schema
from fanfold.shops.models import TrafficSource


class StatsDayCount(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class StatsQuery(RequestSchema):
    days: StatsDayCount = StatsDayCount.MONTH


class RecordShopViewRequest(RequestSchema):
    # A random value that the app creates once per installation.
    visitor_id: Annotated[str, Field(min_length=1, max_length=64)]
    # The `ref` parameter of the link that opened the shop.
    ref: Annotated[str, Field(max_length=2000)] | None = None


class DailySales(Schema):
    date: datetime.date
    revenue_minor: int
    order_count: int
    unit_count: int


class LowStockItem(Schema):
    product_id: UUID
    variant_id: UUID
    title: str
    variant_label: str
    thumbnail_url: str
    tier: Tier
    stock: int


class LowStock(Schema):
    total_count: int
    # The variants with the least stock.
    items: list[LowStockItem]


class ShopChecklist(Schema):
    """The steps that follow setting up the shop."""

    has_published_product: bool
    has_shared_link: bool
    has_sale: bool


class SuspensionNotice(Schema):
    suspended_at: datetime.datetime
    reason: str | None


class Dashboard(Schema):
    shop_name: str
    currency: Currency
    revenue_today_minor: int
    # The sum of `daily_sales`, which holds the last 30 days.
    period_revenue_minor: int
    daily_sales: list[DailySales]
    open_order_count: int
    unread_message_count: int
    low_stock: LowStock
    # Drafts and archived products count too.
    has_products: bool
    checklist: ShopChecklist
    suspension: SuspensionNotice | None


class PeriodTotals(Schema):
    first_date: datetime.date
    last_date: datetime.date
    revenue_minor: int
    order_count: int
    unit_count: int
    view_count: int
    # Orders divided by views, or None without views.
    conversion_rate: float | None
    message_count: int


class ProductSales(Schema):
    product_id: UUID
    title: str
    thumbnail_url: str | None
    revenue_minor: int
    unit_count: int


class CountrySales(Schema):
    country: str
    country_name: str
    revenue_minor: int
    order_count: int


class TrafficSourceStats(Schema):
    traffic_source: TrafficSource
    view_count: int
    order_count: int
    revenue_minor: int


class ShopStats(Schema):
    currency: Currency
    current_period: PeriodTotals
    previous_period: PeriodTotals
    daily_sales: list[DailySales]
    top_products: list[ProductSales]
    countries: list[CountrySales]
    traffic_sources: list[TrafficSourceStats]
    low_stock: LowStock
