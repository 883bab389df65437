from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanfold.core.countries import CountryCode
from fanfold.core.money import Currency
from fanfold.core.pagination import Page, PageQuery
from fanfold.core.schemas import SINGLE_LINE, RequestSchema, Schema
from fanfold.shops.models import ShopLayout
from fanfold.shops.social_links import SocialLink


class ShopSearchQuery(PageQuery):
    search: Annotated[str, Field(max_length=100), SINGLE_LINE] = ""


class MarketQuery(RequestSchema):
    """`country` defaults to the platform company's, and `currency` to that of `country`."""

    country: CountryCode | None = None
    currency: Currency | None = None


class PublicProductsQuery(PageQuery, MarketQuery):
    pass


class ShopSummary(Schema):
    id: UUID
    # The current slug, also if the request used a previous one.
    slug: str
    display_name: str
    bio: str
    avatar_url: str | None
    banner_url: str | None
    banner_thumbnail_url: str | None
    accent_color: str


class PublicShop(ShopSummary):
    url: str
    layout: ShopLayout
    social_links: list[SocialLink]
    product_count: int
    is_following: bool
    is_own_shop: bool


class PublicProductSummary(Schema):
    id: UUID
    title: str
    thumbnail_url: str
    price_minor: int
    is_sold_out: bool
    # None unless the release time is in the future.
    release_at: datetime | None


class PublicProductPage(Page[PublicProductSummary]):
    currency: Currency
    includes_vat: bool
    server_time: datetime


class PublicProductImage(Schema):
    url: str
    thumbnail_url: str


class PublicVariant(Schema):
    id: UUID
    label: str
    available_quantity: int
    # True if the variant is sold out but unpaid orders hold units, which may come back.
    has_pending_reservations: bool
    has_restock_alert: bool


class PublicProduct(PublicProductSummary):
    url: str
    description: str
    images: list[PublicProductImage]
    variants: list[PublicVariant]
    currency: Currency
    includes_vat: bool
    ships_to_country: bool
    # The shipping price of one unit. None if `ships_to_country` is false.
    minimum_shipping_minor: int | None
    personalization_prompt: str | None
    purchase_limit: int | None
    edition_size: int | None
    server_time: datetime
    shop: ShopSummary
    is_own_shop: bool


class UpcomingRelease(Schema):
    product_id: UUID
    title: str
    thumbnail_url: str
    release_at: datetime
    shop: ShopSummary


class UpcomingReleasePage(Page[UpcomingRelease]):
    server_time: datetime


class PlatformLinks(Schema):
    terms_url: str
    privacy_url: str
    support_url: str
