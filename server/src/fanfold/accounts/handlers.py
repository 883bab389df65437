from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.core.outbox import Event, subscribe_to
from fanfold.integrations.services import get_services
from fanfold.media.service import build_image_key
from fanfold.media.urls import ImageSize


class ImageErased(Event):
    image_id: UUID


@subscribe_to(ImageErased)
def delete_erased_image_files(session: Session, event: ImageErased) -> None:
    for size in ImageSize:
        get_services().file_store.delete_file(build_image_key(event.image_id, size))
