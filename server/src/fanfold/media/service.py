from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from fanfold.core.database import fetch_one
from fanfold.core.errors import InvalidInputError, NotFoundError
from fanfold.integrations.services import get_services
from fanfold.media.encoding import encode_image
from fanfold.media.models import Image
from fanfold.media.urls import ImageSize


def store_image(session: Session, owner_id: UUID, content: bytes) -> UUID:
    """Store `content` in every size and return the image's id. Commits the session."""
    jpeg_by_size = encode_image(content)
    image = Image(owner_id=owner_id)
    session.add(image)
    # The file store may be remote. If a write fails, the row's id is never returned.
    session.commit()
    for size, jpeg in jpeg_by_size.items():
        get_services().file_store.write_file(build_image_key(image.id, size), jpeg)
    return image.id


def read_image(session: Session, image_id: UUID, size: ImageSize) -> bytes:
    fetch_one(session, select(Image.id).where(Image.id == image_id, ~Image.is_hidden))
    # No transaction stays open during the download.
    session.commit()
    try:
        return get_services().file_store.read_file(build_image_key(image_id, size))
    except FileNotFoundError as error:
        raise NotFoundError from error


def set_images_hidden(session: Session, image_ids: Collection[UUID], *, is_hidden: bool) -> None:
    session.execute(update(Image).where(Image.id.in_(image_ids)).values(is_hidden=is_hidden))


def require_own_images(
    session: Session, owner_id: UUID, image_ids: Collection[UUID], field_path: str
) -> None:
    """Raise InvalidInputError for `field_path` unless `owner_id` uploaded every image."""
    own_image_ids = session.scalars(
        select(Image.id)
        .where(Image.id.in_(image_ids), Image.owner_id == owner_id)
        # FOR KEY SHARE keeps an unused image from being deleted while the caller attaches it.
        .with_for_update(read=True, key_share=True)
    )
    if set(own_image_ids) != set(image_ids):
        raise InvalidInputError(field_errors={field_path: "A photo is missing. Upload it again."})


def build_image_key(image_id: UUID, size: ImageSize) -> str:
    return f"images/{image_id}/{size}.jpg"
