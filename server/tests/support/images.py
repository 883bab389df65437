from io import BytesIO

from PIL import Image


def save_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image_file(image_format="JPEG", *, size=(40, 20), **options):
    """Return the file content of a red image."""
    return save_image(Image.new("RGB", size, "red"), image_format, **options)


def open_image(content):
    return Image.open(BytesIO(content))
