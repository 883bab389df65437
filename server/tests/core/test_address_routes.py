from fanfold.core.countries import COUNTRY_NAMES


def get_address_format(client, country):
    return client.get(f"/countries/{country}/address-format").json


def test_german_format_has_a_city_and_a_numeric_postal_code(guest_client):
    assert get_address_format(guest_client, "DE") == {
        "city": {"label": "City", "isRequired": True},
        "region": None,
        "postalCode": {
            "label": "Postal code",
            "isRequired": True,
            "example": "26133",
            "isNumeric": True,
        },
    }


def test_us_format_offers_states(guest_client):
    region = get_address_format(guest_client, "US")["region"]

    assert (region["label"], region["isRequired"]) == ("State", True)
    assert {"code": "CA", "name": "California"} in region["choices"]


def test_british_postcode_needs_letters(guest_client):
    postal_code = get_address_format(guest_client, "gb")["postalCode"]

    assert (postal_code["label"], postal_code["isNumeric"]) == ("Postcode", False)


def test_hong_kong_format_has_no_postal_code(guest_client):
    assert get_address_format(guest_client, "HK")["postalCode"] is None


def test_region_choices_are_sorted_by_latin_name(guest_client):
    choices = get_address_format(guest_client, "HK")["region"]["choices"]

    assert [choice["name"] for choice in choices] == [
        "Hong Kong Island",
        "Kowloon",
        "New Territories",
    ]


def test_every_country_has_a_format(guest_client):
    paths = [f"/countries/{country}/address-format" for country in COUNTRY_NAMES]

    assert {guest_client.get(path).status_code for path in paths} == {200}


def test_unknown_country_returns_404(guest_client):
    assert guest_client.get("/countries/ZZ/address-format").status_code == 404
