from io import BytesIO
from uuid import uuid4

import pytest

from fanfold.settings import RateLimitSettings
from tests.support.images import build_image_file, open_image

MEGABYTE = 1024 * 1024


def upload_file(client, content):
    return client.post("/media", data={"file": (BytesIO(content), "photo.jpg")})


@pytest.mark.parametrize(
    ("url_field", "expected_size"), [("url", (1600, 800)), ("thumbnailUrl", (600, 300))]
)
def test_uploaded_image_is_served_to_guests(creator_client, guest_client, url_field, expected_size):
    image = upload_file(creator_client, build_image_file("PNG", size=(2000, 1000))).json

    response = guest_client.get(image[url_field])

    assert response.mimetype == "image/jpeg"
    assert open_image(response.data).size == expected_size


def test_image_is_cached_as_immutable(creator_client, guest_client):
    image = upload_file(creator_client, build_image_file()).json

    response = guest_client.get(image["url"])

    assert response.headers["Cache-Control"] == "public, max-age=31536000, s-maxage=3600, immutable"


def test_unknown_image_returns_an_uncached_404(guest_client):
    response = guest_client.get(f"/media/{uuid4()}/full.jpg")

    assert response.status_code == 404
    assert response.headers["Cache-Control"] == "no-store"


def test_file_of_20_megabytes_is_accepted(creator_client):
    response = upload_file(creator_client, build_image_file().ljust(20 * MEGABYTE))

    assert response.status_code == 201


@pytest.mark.parametrize("byte_count", [20 * MEGABYTE + 1, 21 * MEGABYTE])
def test_file_above_20_megabytes_returns_413(creator_client, byte_count):
    response = upload_file(creator_client, build_image_file().ljust(byte_count))

    assert response.status_code == 413
    assert response.json["message"] == "This photo is larger than 20 MB. Choose a smaller one."


def test_heic_file_returns_415_with_the_cause(creator_client):
    response = upload_file(creator_client, b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")

    assert response.status_code == 415
    assert response.json["message"] == "HEIC photos aren't supported. Save it as a JPEG first."


@pytest.mark.parametrize("fields", [{"other": "text"}, {"file": "text"}])
def test_form_without_a_file_returns_422(creator_client, fields):
    response = creator_client.post("/media", data=fields, content_type="multipart/form-data")

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == ["file"]


def test_upload_returns_429_past_the_rate_limit(creator_client, override_settings):
    override_settings(rate_limits=RateLimitSettings(uploads="2/hour"))

    responses = [upload_file(creator_client, build_image_file()) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 429]
