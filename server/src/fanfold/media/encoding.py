"""Converts an uploaded file to upright sRGB JPEGs that hold nothing but pixels."""

import struct
from contextlib import suppress
from http import HTTPStatus
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from fanfold.core.errors import ApiError
from fanfold.media.urls import ImageSize

MAX_IMAGE_MEGABYTES = 20
MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024
MAX_IMAGE_MEGAPIXELS = 64
MAX_EDGE_PIXELS_BY_SIZE = {ImageSize.FULL: 1600, ImageSize.THUMBNAIL: 600}
JPEG_QUALITY = 85
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
# Bytes 4 to 11 of a file: the type of its first box, and its major brand.
HEIC_SIGNATURES = (b"ftypheic", b"ftypheix", b"ftyphevc", b"ftypmif1", b"ftypmsf1")
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
# Pillow has no common exception class for a corrupt file.
DECODING_ERRORS = (
    AttributeError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
)


class ImageFileTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "image_file_too_large"
    message = f"This photo is larger than {MAX_IMAGE_MEGABYTES} MB. Choose a smaller one."


class ImageResolutionTooHighError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "image_resolution_too_high"
    message = f"This photo has more than {MAX_IMAGE_MEGAPIXELS} megapixels. Choose a smaller one."


class UnsupportedImageError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_image"
    message = "We can't open this file. Choose a JPEG, PNG, WebP, AVIF or GIF photo."


class CorruptImageError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "corrupt_image"
    message = "This photo is damaged or incomplete. Choose another one."


def encode_image(content: bytes) -> dict[ImageSize, bytes]:
    """Return a JPEG for each size, or raise an ApiError that names what is wrong with `content`."""
    image = _decode_image(content)
    color_profile = image.info.get("icc_profile")
    image = _convert_to_srgb(_remove_transparency(image), color_profile)
    # The JPEG encoder would copy a comment from `info`.
    image.info.clear()
    return {size: _encode_jpeg(image, size) for size in ImageSize}


def _decode_image(content: bytes) -> Image.Image:
    """Return the first frame, upright and reduced to the full size."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageFileTooLargeError
    if content[4:12] in HEIC_SIGNATURES:
        raise UnsupportedImageError("HEIC photos aren't supported. Save it as a JPEG first.")
    try:
        return _load_pixels(Image.open(BytesIO(content), formats=INPUT_FORMATS))
    except Image.DecompressionBombError as error:
        raise ImageResolutionTooHighError from error
    except UnidentifiedImageError as error:
        raise UnsupportedImageError from error
    except DECODING_ERRORS as error:
        raise CorruptImageError from error


def _load_pixels(image: Image.Image) -> Image.Image:
    # Only the header has been read, so this refusal costs no memory.
    if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
        raise ImageResolutionTooHighError
    dimensions = _calculate_dimensions(image, ImageSize.FULL)
    # Lets the JPEG decoder skip detail that resizing would discard.
    image.draft(None, dimensions)
    return _apply_orientation(_convert_to_8_bit_channels(image).resize(dimensions))


def _calculate_dimensions(image: Image.Image, size: ImageSize) -> tuple[int, int]:
    """Return the width and height that fit `size` without enlarging the image."""
    scale = min(1, MAX_EDGE_PIXELS_BY_SIZE[size] / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _apply_orientation(image: Image.Image) -> Image.Image:
    # `ImageOps.exif_transpose` also rewrites the other tags, and fails on a malformed one.
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    transposition = TRANSPOSITION_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def _convert_to_8_bit_channels(image: Image.Image) -> Image.Image:
    """Return the image in L, RGB, RGBA or CMYK mode, all of which resize smoothly."""
    if image.mode == "I;16":
        # `convert` alone clips the values instead of scaling them.
        return image.point(lambda value: value / 256).convert("L")
    if image.mode != "RGBA" and (image.mode in ("1", "P") or image.has_transparency_data):
        return image.convert("RGBA")
    return image


def _remove_transparency(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def _convert_to_srgb(image: Image.Image, color_profile: bytes | None) -> Image.Image:
    """Apply the profile, such as a phone's Display P3, since the output carries none."""
    if color_profile:
        # Photo viewers also ignore a profile that is corrupt or does not match the pixels.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(color_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image, size: ImageSize) -> bytes:
    resized_image = image.resize(_calculate_dimensions(image, size))
    output = BytesIO()
    # Chroma subsampling blurs the colored edges of printed artwork.
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4")
    return output.getvalue()
