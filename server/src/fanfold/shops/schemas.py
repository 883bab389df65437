from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints, ValidationInfo, field_validator

from fanfold.core.addresses import Address
from fanfold.core.money import Currency
from fanfold.core.schemas import SINGLE_LINE, RequestSchema, Schema
from fanfold.media.schemas import UploadedImage
from fanfold.shops.models import ShopLayout, TrafficSource
from fanfold.shops.social_links import SocialLink, SocialLinkType, parse_social_url


@cache
def get_time_zone_names() -> set[str]:
    # Some systems list "localtime", which is their own zone and not an IANA name.
    return available_timezones() - {"localtime"}


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("Choose a time zone like Europe/Berlin.")
    return name


class SocialLinkInput(RequestSchema):
    type: SocialLinkType
    url: Annotated[str, Field(min_length=1, max_length=300, description="A handle or a link.")]

    @field_validator("url")
    @classmethod
    def normalize_url(cls, text: str, info: ValidationInfo) -> str:
        # `type` is absent if it failed its own validation.
        return parse_social_url(info.data["type"], text) if "type" in info.data else text


class SaveShopRequest(RequestSchema):
    display_name: Annotated[str, Field(min_length=1, max_length=50), SINGLE_LINE]
    bio: Annotated[str, Field(max_length=300)]
    avatar_image_id: UUID | None
    banner_image_id: UUID | None
    accent_color: Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]
    layout: ShopLayout
    default_currency: Currency
    social_links: Annotated[list[SocialLinkInput], Field(max_length=len(SocialLinkType))]
    return_address: Address
    time_zone: Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]
    should_keep_previous_link: Annotated[
        bool, Field(description="On a rename, whether the slug being replaced keeps resolving.")
    ] = True

    @field_validator("social_links")
    @classmethod
    def reject_duplicate_link_types(cls, links: list[SocialLinkInput]) -> list[SocialLinkInput]:
        if len({link.type for link in links}) < len(links):
            raise ValueError("Add each network only once.")
        return links


class ShareLink(Schema):
    """A link whose views and orders are attributed to `source`."""

    source: TrafficSource
    url: str


class CreatorShop(Schema):
    """A shop as its owner sees it, with the private return address and time zone."""

    id: UUID
    slug: str
    previous_slugs: list[str]
    url: str
    share_links: list[ShareLink]
    display_name: str
    bio: str
    avatar: UploadedImage | None
    banner: UploadedImage | None
    accent_color: str
    layout: ShopLayout
    default_currency: Currency
    social_links: list[SocialLink]
    return_address: Address
    time_zone: str
    suspension_reason: str | None
    created_at: datetime
