import pytest

from fanfold.orders.carriers import Carrier, build_tracking, parse_tracking_number


@pytest.mark.parametrize(
    "text",
    [
        "RB123456785GB",
        " rb 1234 5678 5 gb\n",
        "RB-1234–5678.5GB",
        "#RB123456785GB",
        "\u202aRB\u00a0123456785\u200bGB\u202c",
        "ＲＢ１２３４５６７８５ＧＢ",
    ],
)
def test_parse_tracking_number_normalizes_pasted_text(text):
    assert parse_tracking_number(text) == "RB123456785GB"


@pytest.mark.parametrize("text", ["", "12345", "1" * 41, "Tracking: 910003264713", "123456&a=b"])
def test_parse_tracking_number_rejects_other_text(text):
    with pytest.raises(ValueError, match="6 to 40 letters and digits"):
        parse_tracking_number(text)


def test_parse_tracking_number_names_a_pasted_link():
    with pytest.raises(ValueError, match="without a link"):
        parse_tracking_number("https://tracking.dpd.de/status/de_DE/parcel/09980000020033F")


def test_other_carrier_has_no_tracking_url():
    assert build_tracking(Carrier.OTHER, "ABC123456").url is None


def test_list_carriers_returns_every_carrier(guest_client):
    items = guest_client.get("/carriers").json["items"]

    assert [item["carrier"] for item in items] == list(Carrier)
