from collections.abc import Sequence
from functools import cache
from pathlib import Path

import noto_cjk_sans_otc
import typst
from pydantic_core import to_json

from fanfold.integrations.pdf.sections import Section

FONT_DIRECTORY = Path(__file__).parent / "fonts"
CJK_FONT_DIRECTORY = Path(noto_cjk_sans_otc.FONT_PATH).parent
MAIN_TEMPLATE_PATH = Path(__file__).parent / "templates" / "main.typ"


def render_pdf(title: str, sections: Sequence[Section]) -> bytes:
    """Return a PDF in which each section starts a new page of that section's size."""
    # Typst parses the input as JSON data, so markup in users' text is never evaluated.
    document_json = to_json({"title": title, "sections": sections}).decode()
    return typst.compile(
        MAIN_TEMPLATE_PATH, font_paths=_load_fonts(), sys_inputs={"document": document_json}
    )


@cache
def _load_fonts() -> typst.Fonts:
    # Without system fonts, a document looks the same on every machine.
    return typst.Fonts(include_system_fonts=False, font_paths=[FONT_DIRECTORY, CJK_FONT_DIRECTORY])
