"""Rasterizes the SVG drawings, since the server accepts only bitmaps."""

from pathlib import Path

import typst

# At 72 pixels per inch, one point is one pixel. The page clips what `zoom` enlarges.
PIXELS_PER_INCH = 72
DOCUMENT = b"""
#set page(width: int(sys.inputs.width) * 1pt, height: auto, margin: 0pt)
#scale(float(sys.inputs.zoom) * 100%, image(bytes(sys.inputs.svg), width: 100%))
"""


def render_png(svg_path: Path, *, width_pixels: int, zoom: float = 1) -> bytes:
    inputs = {"svg": svg_path.read_text("utf-8"), "width": str(width_pixels), "zoom": str(zoom)}
    return typst.compile(
        DOCUMENT, format="png", ppi=PIXELS_PER_INCH, sys_inputs=inputs, ignore_system_fonts=True
    )
