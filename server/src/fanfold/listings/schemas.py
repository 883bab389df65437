import re
import unicodedata
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from fanfold.catalog.models import ProductStatus, Tier
from fanfold.core.countries import CountryCode
from fanfold.core.money import Currency
from fanfold.core.pagination import Page, PageQuery
from fanfold.core.schemas import SINGLE_LINE, ClientGeneratedId, RequestSchema, Schema
from fanfold.media.schemas import UploadedImage
from fanfold.shops.schemas import ShareLink

MAX_IMAGE_COUNT = 8
MAX_VARIANT_COUNT = 50
MAX_PRICE_MINOR = 100_000_000
MAX_WEIGHT_GRAMS = 30_000
MAX_STOCK = 1_000_000
MAX_PURCHASE_LIMIT = 99
MAX_EDITION_SIZE = 10_000
RELEASE_YEARS = range(2000, 2100)


def parse_tariff_code(text: str) -> str:
    """Return the digits of a code, which tariff schedules print as "6109.10" or "6109 10 00"."""
    code = re.sub(r"[\s.-]", "", unicodedata.normalize("NFKC", text))
    if not re.fullmatch(r"[0-9]{6,10}", code):
        raise ValueError("Enter a tariff code of 6 to 10 digits.")
    return code


def validate_release_time(release_at: datetime) -> datetime:
    if release_at.year not in RELEASE_YEARS:
        raise ValueError(f"Choose a year from {RELEASE_YEARS[0]} to {RELEASE_YEARS[-1]}.")
    return release_at


PriceMinor = Annotated[int, Field(ge=0, le=MAX_PRICE_MINOR)]
StockCount = Annotated[int, Field(ge=0, le=MAX_STOCK)]
TariffCode = Annotated[str, Field(max_length=20), AfterValidator(parse_tariff_code)]
PersonalizationPrompt = Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
ReleaseTime = Annotated[AwareDatetime, AfterValidator(validate_release_time)]


class VariantInput(RequestSchema):
    """A variant to add or, with `id`, to keep.

    `loadedStock` is the stock that the editor loaded. `stock` is written only if it differs.
    """

    id: UUID | None = None
    label: Annotated[str, Field(max_length=40), SINGLE_LINE]
    stock: StockCount | None = None
    loaded_stock: StockCount | None = None

    @model_validator(mode="after")
    def require_loaded_stock(self) -> Self:
        if self.id is not None and self.stock is not None and self.loaded_stock is None:
            raise ValueError("loadedStock is required when id and stock are set.")
        return self

    @property
    def edited_stock(self) -> int | None:
        """The stock to write, or None if the creator did not change it."""
        return None if self.stock == self.loaded_stock else self.stock


class SaveProductRequest(RequestSchema):
    """The whole product. In a draft, a price or weight of 0 means that it is not set."""

    status: ProductStatus
    title: Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
    description: Annotated[str, Field(max_length=2000)]
    image_ids: Annotated[list[UUID], Field(max_length=MAX_IMAGE_COUNT)]
    price_minor: PriceMinor
    currency: Currency
    tier: Tier
    variants: Annotated[list[VariantInput], Field(min_length=1, max_length=MAX_VARIANT_COUNT)]
    weight_grams: Annotated[int, Field(ge=0, le=MAX_WEIGHT_GRAMS)]
    is_sold_internationally: bool = True
    tariff_code: TariffCode | None = None
    origin_country: CountryCode | None = None
    personalization_prompt: PersonalizationPrompt | None = None
    release_at: ReleaseTime | None = None
    purchase_limit: Annotated[int, Field(ge=1, le=MAX_PURCHASE_LIMIT)] | None = None
    edition_size: Annotated[int, Field(ge=1, le=MAX_EDITION_SIZE)] | None = None


class CreateProductRequest(SaveProductRequest):
    id: ClientGeneratedId


class CreatorVariant(Schema):
    id: UUID
    label: str
    stock: int
    fulfillment_stock: int


class CreatorProductBase(Schema):
    """The editor's fields. List rows have them too, so that the editor opens offline."""

    id: UUID
    url: str
    status: ProductStatus
    title: str
    description: str
    images: list[UploadedImage]
    price_minor: int
    currency: Currency
    tier: Tier
    weight_grams: int
    is_sold_internationally: bool
    tariff_code: str | None
    origin_country: str | None
    personalization_prompt: str | None
    release_at: datetime | None
    purchase_limit: int | None
    edition_size: int | None
    takedown_reason: str | None
    can_delete: bool


class CreatorProduct(CreatorProductBase):
    """A product as its creator edits it."""

    share_links: list[ShareLink]
    variants: list[CreatorVariant]
    updated_at: datetime
    can_change_tier: bool
    can_change_edition_size: bool


class CreatorProductQuery(PageQuery):
    status: ProductStatus | None = None
    is_low_stock: bool = False


class VariantStockLevel(CreatorVariant):
    available_stock: int
    is_low_stock: bool


class CreatorProductSummary(CreatorProductBase):
    """A row of the creator's product list. `availableStock` is the sum over its variants."""

    thumbnail_url: str | None
    variants: list[VariantStockLevel]
    available_stock: int


class CreatorProductCounts(Schema):
    """The number of products under each filter, whichever filter the request used."""

    all: int
    draft: int
    published: int
    archived: int
    low_stock: int


class CreatorProductPage(Page[CreatorProductSummary]):
    counts: CreatorProductCounts
