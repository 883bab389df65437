"""Readable colors derived from any accent color, by the contrast ratio of WCAG 2."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache

WHITE = "#FFFFFF"
BLACK = "#000000"
# The values of `--background` in templates/base.css.
BACKGROUND_BY_COLOR_SCHEME = {"light": WHITE, "dark": "#0C1022"}

MIN_TEXT_CONTRAST = 4.5
# Keeps a white or black button visible while leaving nearly every other color unchanged.
MIN_FILL_CONTRAST = 1.25
CONTAINER_ACCENT_PERCENT = 14


@dataclass(frozen=True)
class Palette:
    fill: str
    on_fill: str
    text: str
    container: str


@lru_cache(maxsize=1024)
def build_palettes(accent: str) -> Mapping[str, Palette]:
    """Return the palette of each color scheme."""
    return {
        color_scheme: _build_palette(accent, background)
        for color_scheme, background in BACKGROUND_BY_COLOR_SCHEME.items()
    }


def calculate_contrast(first_color: str, second_color: str) -> float:
    darker, lighter = sorted(map(_calculate_luminance, [first_color, second_color]))
    return (lighter + 0.05) / (darker + 0.05)


def _build_palette(accent: str, background: str) -> Palette:
    fill = _increase_contrast(accent, background, MIN_FILL_CONTRAST)
    container = _mix_colors(background, fill, CONTAINER_ACCENT_PERCENT)
    return Palette(
        fill=fill,
        on_fill=_select_foreground(fill),
        # Text has less contrast with the container than with the background.
        text=_increase_contrast(fill, container, MIN_TEXT_CONTRAST),
        container=container,
    )


def _increase_contrast(color: str, background: str, min_contrast: float) -> str:
    """Mix as little black or white into `color` as reaches `min_contrast`."""
    foreground = _select_foreground(background)
    candidate_colors = (_mix_colors(color, foreground, percent) for percent in range(0, 101, 2))
    return next(
        item for item in candidate_colors if calculate_contrast(item, background) >= min_contrast
    )


def _select_foreground(background: str) -> str:
    return max(WHITE, BLACK, key=lambda color: calculate_contrast(color, background))


def _mix_colors(base: str, target: str, target_percent: int) -> str:
    pairs = zip(_parse_channels(base), _parse_channels(target), strict=True)
    channels = bytes(round(start + (end - start) * target_percent / 100) for start, end in pairs)
    return f"#{channels.hex().upper()}"


def _calculate_luminance(color: str) -> float:
    red, green, blue = (_linearize_channel(channel / 255) for channel in _parse_channels(color))
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


def _linearize_channel(value: float) -> float:
    return value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4


def _parse_channels(color: str) -> bytes:
    return bytes.fromhex(color.removeprefix("#"))
