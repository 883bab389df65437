from enum import StrEnum, auto
from uuid import UUID

from fanfold.settings import get_settings


class ImageSize(StrEnum):
    THUMBNAIL = auto()
    FULL = auto()


def build_image_url(image_id: UUID, size: ImageSize) -> str:
    return f"{get_settings().public_url}/media/{image_id}/{size}.jpg"


def build_optional_image_url(image_id: UUID | None, size: ImageSize) -> str | None:
    return build_image_url(image_id, size) if image_id else None
