import json
from decimal import Decimal

import pytest

from fanfold.integrations.rates.table_provider import BUNDLED_TABLE_DIRECTORY, TableRateProvider
from fanfold.integrations.rates.vat_table import TaxArea
from tests.factories.quotes import quote_parcel


@pytest.fixture
def bundled_rates():
    return TableRateProvider()


def write_vat_table(directory, encoding="utf-8", **overrides):
    table = json.loads((BUNDLED_TABLE_DIRECTORY / "vat.json").read_bytes()) | overrides
    (directory / "vat.json").write_text(json.dumps(table), encoding=encoding)


@pytest.mark.parametrize(
    ("country", "postal_code", "expected"),
    [
        ("ES", "28001", TaxArea("EU", "ES", 21)),
        ("ES", "35001", TaxArea("Canary Islands")),
        ("FI", "00550", TaxArea("EU", "FI", Decimal("25.5"))),
        ("FI", "22100", TaxArea("Åland")),
        ("AX", "22100", TaxArea("AX")),
        ("DE", "27498", TaxArea("Heligoland")),
        ("FR", "97400", TaxArea("French overseas regions")),
        ("GR", "630 86", TaxArea("Mount Athos")),
        ("IT", "23030", TaxArea("EU", "IT", 22)),
        ("PT", "9000-018", TaxArea("EU", "PT", 22)),
        ("MC", "98000", TaxArea("EU", "FR", 20)),
        ("LI", "9490", TaxArea("CH")),
    ],
)
def test_bundled_table_returns_the_tax_area(bundled_rates, country, postal_code, expected):
    assert bundled_rates.get_tax_area(country, postal_code) == expected


@pytest.mark.parametrize(
    ("origin", "destination", "expected"),
    [
        ("DE", "DE", ("6.19", False)),
        ("DE", "FR", ("14.49", False)),
        ("US", "US", ("7", True)),
        ("US", "CA", ("17", True)),
        ("KE", "DE", ("30", True)),
    ],
)
def test_bundled_table_returns_the_shipping_rate(bundled_rates, origin, destination, expected):
    rate = bundled_rates.get_shipping_rate(origin, destination)

    assert (str(rate.find_price(500)), rate.is_estimated) == expected


@pytest.mark.parametrize(
    ("origin", "destination", "expected_minor"),
    [
        ("DE", "US", 330),
        ("DE", "GB", 940),
        ("DE", "AU", 0),
        ("DE", "HK", 0),
        ("US", "DE", 500),
        ("DE", "KE", 1325),
    ],
)
def test_bundled_table_gives_the_duties_of_a_20_eur_t_shirt(
    session, bundled_rates, origin, destination, expected_minor
):
    parcel = quote_parcel(rates=bundled_rates, shop_country=origin, country=destination)

    assert parcel.duties_minor == expected_minor


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_file_in_the_override_directory_replaces_the_bundled_file(tmp_path, encoding):
    write_vat_table(tmp_path, encoding, percent_by_member_state={"DE": "21"})

    assert TableRateProvider(tmp_path).get_tax_area("DE").vat_percent == 21


def test_invalid_table_error_names_the_file_and_the_field(tmp_path):
    write_vat_table(tmp_path, percent_by_member_state={"DE": "190"})

    with pytest.raises(ValueError, match=r"(?s)vat\.json.*percent_by_member_state\.DE"):
        TableRateProvider(tmp_path)
