import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from fanfold.storefront.palettes import build_palettes, calculate_contrast

colors = st.integers(0, 0xFFFFFF).map("#{:06X}".format)


@pytest.mark.parametrize(("color", "expected"), [("#000000", 21), ("#767676", 4.54)])
def test_calculate_contrast_returns_the_wcag_ratio(color, expected):
    assert round(calculate_contrast(color, "#FFFFFF"), 2) == expected


@pytest.mark.parametrize(("scheme", "background"), [("light", "#FFFFFF"), ("dark", "#0C1022")])
@settings(deadline=None)
@given(accent=colors)
@example(accent="#FFFFFF")
@example(accent="#0C1022")
def test_text_contrast_is_at_least_4_5_for_any_accent(scheme, background, accent):
    palette = build_palettes(accent)[scheme]

    assert calculate_contrast(palette.text, background) >= 4.5
    assert calculate_contrast(palette.text, palette.container) >= 4.5
    assert calculate_contrast(palette.on_fill, palette.fill) >= 4.5


def test_visible_accent_is_used_unchanged():
    assert {palette.fill for palette in build_palettes("#C2410C").values()} == {"#C2410C"}
