from typing import Annotated, Self
from uuid import UUID

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from fanfold.core.schemas import RequestSchema, Schema
from fanfold.media.urls import ImageSize, build_image_url


class UploadImageForm(RequestSchema):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]


class UploadedImage(Schema):
    """An image as its owner sees it. Requests attach it by `id`."""

    id: UUID
    url: str
    thumbnail_url: str

    @classmethod
    def from_id(cls, image_id: UUID) -> Self:
        return cls(
            id=image_id,
            url=build_image_url(image_id, ImageSize.FULL),
            thumbnail_url=build_image_url(image_id, ImageSize.THUMBNAIL),
        )
