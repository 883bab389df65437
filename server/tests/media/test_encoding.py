import pytest
from PIL import ExifTags, Image, ImageChops, ImageCms, ImageStat

from fanfold.media.encoding import (
    CorruptImageError,
    ImageResolutionTooHighError,
    UnsupportedImageError,
    encode_image,
)
from fanfold.media.urls import ImageSize
from tests.support.images import build_image_file, open_image, save_image


def encode_full_image(content):
    return open_image(encode_image(content)[ImageSize.FULL])


def get_encoded_color(content):
    """Return the first pixel, compared with a tolerance for lossy compression."""
    return pytest.approx(encode_full_image(content).getpixel((0, 0)), abs=4)


def list_metadata_segments(jpeg):
    # APP0 is the JFIF header, which every output has.
    return [name for name, _ in open_image(jpeg).applist if name != "APP0"]


def build_swapped_color_profile():
    """Return an ICC profile in which the first channel is green and the second is red."""
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return srgb.replace(b"rXYZ", b"_XYZ").replace(b"gXYZ", b"rXYZ").replace(b"_XYZ", b"gXYZ")


def test_large_image_is_reduced_to_each_size():
    jpeg_by_size = encode_image(build_image_file(size=(4000, 3000)))

    assert open_image(jpeg_by_size[ImageSize.FULL]).size == (1600, 1200)
    assert open_image(jpeg_by_size[ImageSize.THUMBNAIL]).size == (600, 450)


def test_very_wide_image_keeps_a_height_of_one_pixel():
    assert encode_full_image(build_image_file(size=(4000, 1))).size == (1600, 1)


def test_small_image_is_not_enlarged():
    assert encode_full_image(build_image_file(size=(40, 20))).size == (40, 20)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "GIF"])
def test_supported_format_keeps_its_color(image_format):
    assert get_encoded_color(build_image_file(image_format)) == (255, 0, 0)


def test_jpeg_with_a_second_picture_keeps_the_first():
    gain_map = Image.new("RGB", (10, 10), "blue")

    content = build_image_file("MPO", save_all=True, append_images=[gain_map])

    assert get_encoded_color(content) == (255, 0, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
def test_orientation_tag_is_applied(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = build_image_file(image_format, size=(40, 20), exif=exif)

    assert encode_full_image(content).size == (20, 40)


def test_orientation_tag_is_applied_despite_another_malformed_tag():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Software] = "text"
    software_tag, resolution_tag = b"\x01\x31", b"\x01\x1a"
    exif_with_text_as_resolution = exif.tobytes().replace(software_tag, resolution_tag)

    content = build_image_file("WEBP", size=(40, 20), exif=exif_with_text_as_resolution)

    assert encode_full_image(content).size == (20, 40)


@pytest.mark.parametrize("size", ImageSize)
def test_output_has_no_metadata(size):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Maya Lindner"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53.0, 33.0, 0.0)}
    content = build_image_file(
        exif=exif, comment="Maya", xmp=b"<x>Maya</x>", icc_profile=build_swapped_color_profile()
    )

    jpeg = encode_image(content)[size]

    assert list_metadata_segments(jpeg) == []


def test_color_profile_is_applied():
    content = build_image_file("PNG", icc_profile=build_swapped_color_profile())

    assert get_encoded_color(content) == (0, 255, 0)


def test_corrupt_color_profile_is_ignored():
    assert get_encoded_color(build_image_file(icc_profile=b"corrupt")) == (255, 0, 0)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("LA", (0, 128), "PNG", (127, 127, 127)),
        ("L", 100, "JPEG", (100, 100, 100)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("1", 0, "PNG", (0, 0, 0)),
        ("CMYK", (255, 0, 0, 0), "JPEG", (0, 255, 255)),
    ],
)
def test_color_mode_is_converted_to_rgb_on_white(mode, color, image_format, expected_color):
    content = save_image(Image.new(mode, (8, 8), color), image_format)

    assert get_encoded_color(content) == expected_color


def test_transparent_palette_entry_becomes_white():
    content = save_image(Image.new("P", (8, 8), 0), "PNG", transparency=0)

    assert get_encoded_color(content) == (255, 255, 255)


def test_image_of_64_megapixels_is_accepted():
    assert encode_full_image(save_image(Image.new("L", (8000, 8000)))).size == (1600, 1600)


@pytest.mark.parametrize("size", [(8001, 8000), (14000, 14000)])
def test_image_above_64_megapixels_is_refused(size):
    with pytest.raises(ImageResolutionTooHighError, match="more than 64 megapixels"):
        encode_image(save_image(Image.new("1", size), "PNG"))


@pytest.mark.parametrize("content", [b"", b"<svg/>", b"%PDF-1.7"])
def test_other_file_type_is_refused(content):
    with pytest.raises(UnsupportedImageError, match="Choose a JPEG, PNG"):
        encode_image(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
def test_truncated_file_is_refused(image_format):
    content = build_image_file(image_format, size=(400, 400))

    with pytest.raises(CorruptImageError):
        encode_image(content[: len(content) // 2])


def test_sample_phone_photo_loses_its_gps_tags(sample_data_directory):
    content = (sample_data_directory / "images/phone-gps.jpg").read_bytes()

    jpeg = encode_image(content)[ImageSize.FULL]

    assert ExifTags.IFD.GPSInfo in open_image(content).getexif()
    assert list_metadata_segments(jpeg) == []


def test_sample_rotated_photo_matches_the_upright_one(sample_data_directory):
    upright = encode_full_image((sample_data_directory / "images/Landscape_1.jpg").read_bytes())
    rotated = encode_full_image((sample_data_directory / "images/Landscape_6.jpg").read_bytes())

    # The photos differ only in the digit that is printed on them.
    assert max(ImageStat.Stat(ImageChops.difference(upright, rotated)).mean) < 8


def test_sample_heic_file_is_refused_by_name(sample_data_directory):
    with pytest.raises(UnsupportedImageError, match="HEIC"):
        encode_image((sample_data_directory / "images/small.heic").read_bytes())
