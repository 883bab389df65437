from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response, request
from sqlalchemy.orm import Session

from fanfold.auth.access import require_role
from fanfold.auth.models import Role
from fanfold.core.api import api_route
from fanfold.core.rate_limits import limit_per_user
from fanfold.media.encoding import MAX_IMAGE_BYTES, ImageFileTooLargeError
from fanfold.media.schemas import UploadedImage, UploadImageForm
from fanfold.media.service import read_image, store_image
from fanfold.media.urls import ImageSize

# Leaves room for the multipart boundaries and headers around the file.
MAX_UPLOAD_BODY_BYTES = MAX_IMAGE_BYTES + 16 * 1024

blueprint = Blueprint("media", __name__)


@blueprint.before_request
def apply_upload_body_limit() -> None:
    """Replace the application's body limit, and refuse a declared excess without reading it."""
    request.max_content_length = MAX_UPLOAD_BODY_BYTES
    if (request.content_length or 0) > MAX_UPLOAD_BODY_BYTES:
        raise ImageFileTooLargeError


@api_route(blueprint, "POST", "/media", status=HTTPStatus.CREATED)
@limit_per_user(lambda limits: limits.uploads)
def upload_image(session: Session, form: UploadImageForm) -> UploadedImage:
    """Store a photo, upright and without metadata, for use in the caller's shop."""
    creator = require_role(session, Role.CREATOR)
    return UploadedImage.from_id(store_image(session, creator.id, form.file.read()))


@api_route(
    blueprint, "GET", "/media/<uuid:image_id>/<any(thumbnail,full):size>.jpg", authentication="none"
)
def get_image(session: Session, image_id: UUID, size: str) -> Response:
    """Return a JPEG. The content at a URL never changes."""
    return Response(
        read_image(session, image_id, ImageSize(size)),
        mimetype="image/jpeg",
        # `s-maxage` bounds the time for which a CDN serves a hidden or deleted image.
        headers={"Cache-Control": "public, max-age=31536000, s-maxage=3600, immutable"},
    )
