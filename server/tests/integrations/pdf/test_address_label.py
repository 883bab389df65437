import shutil
import subprocess

import pytest

from fanfold.integrations.pdf.renderer import render_pdf
from fanfold.integrations.pdf.sections import AddressLabel
from tests.factories.addresses import build_address
from tests.support.pdf import extract_pdf_text, read_pdf_pages

LONGEST_ADDRESS = dict.fromkeys(["name", "line1", "line2", "city"], "W" * 100)
# In points from the page's bottom left corner.
ADDRESS_AREA_RIGHT = 267
BARCODE_AREA_TOP = 100


def render_label(barcode="1046", **recipient_fields):
    label = AddressLabel(
        heading="Order",
        sender=build_address(name="Fanfold GmbH"),
        recipient=build_address(**recipient_fields),
        barcode=barcode,
    )
    return render_pdf("Label", [label])


def find_text_positions(page, substring):
    """Return (x, y) of each run of text that contains `substring`."""
    positions = []

    def record_position(text, user_matrix, *_arguments):
        if substring in text:
            positions.append(user_matrix[4:])

    page.extract_text(visitor_text=record_position)
    return positions


def test_label_is_four_by_six_inches():
    [page] = read_pdf_pages(render_label())

    assert (page.mediabox.width, page.mediabox.height) == (288, 432)


@pytest.mark.parametrize(
    "name",
    [
        "王小明",
        "Łukasz Żółć",
        "Иван",
        "محمد",
        "Nguyễn",
        "Ελένη",
        "さくら",
        "김민준",
        "שרה",
        "สมชาย",
    ],
)
def test_label_prints_name_in_its_script(name):
    # A character that no font covers is missing from the extracted text.
    assert name in extract_pdf_text(render_label(name=name))


@pytest.mark.parametrize(
    "name", ["#panic()", "*Ann* _Lee_", "$x^2$ @ref", "<b>Ann</b>", '"] \\ // Ann', "O'Neil -- Jr"]
)
def test_label_prints_markup_as_text(name):
    assert name in extract_pdf_text(render_label(name=name))


def test_longest_address_prints_every_character_on_one_page():
    [page] = read_pdf_pages(render_label(**LONGEST_ADDRESS))

    assert page.extract_text().count("W") == 400


def test_longest_address_stays_above_barcode():
    [page] = read_pdf_pages(render_label(**LONGEST_ADDRESS))

    assert min(y for _, y in find_text_positions(page, "W")) > BARCODE_AREA_TOP


def test_long_word_wraps_inside_border():
    [page] = read_pdf_pages(render_label(name="W" * 40))

    positions = find_text_positions(page, "W")

    assert len({y for _, y in positions}) == 3
    assert max(x for x, _ in positions) < ADDRESS_AREA_RIGHT


@pytest.mark.skipif(
    not (shutil.which("pdftoppm") and shutil.which("zbarimg")), reason="needs Poppler and ZBar"
)
@pytest.mark.parametrize("barcode", ["1046", "9901", "1234567", "KIT-101"])
def test_barcode_scans_at_thermal_printer_resolution(barcode, tmp_path):
    subprocess.run(
        ["pdftoppm", "-r", "203", "-png", "-singlefile", "-", tmp_path / "label"],
        input=render_label(barcode),
        check=True,
    )

    output = subprocess.check_output(["zbarimg", "--quiet", tmp_path / "label.png"], text=True)

    assert output == f"CODE-39:{barcode}\n"
