import pytest

from fanfold.shops.urls import parse_traffic_source


@pytest.mark.parametrize(
    ("ref", "expected_source"), [("TikTok", "tiktok"), ("podcast", "direct"), (None, "direct")]
)
def test_parse_traffic_source_maps_ref_to_a_channel(ref, expected_source):
    assert parse_traffic_source(ref) == expected_source
