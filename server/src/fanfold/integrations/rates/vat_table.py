from dataclasses import dataclass
from decimal import Decimal

from fanfold.core.countries import CountryCode
from fanfold.integrations.rates.table_base import RateRow, RateTable
from fanfold.settings import Percentage

EU_CUSTOMS_TERRITORY = "EU"


@dataclass(frozen=True)
class TaxArea:
    # A parcel between two different territories crosses a customs border.
    customs_territory: str
    # The member state that receives the VAT. None outside the EU VAT area.
    vat_country: str | None = None
    vat_percent: Decimal = Decimal(0)


class PostalRegion(RateRow):
    name: str
    postal_code_prefixes: tuple[str, ...]
    # None if the region is outside the EU VAT area. Its name is then its customs territory.
    vat_percent: Percentage | None


class VatTable(RateTable):
    percent_by_member_state: dict[CountryCode, Percentage]
    # Countries that are taxed as a part of another, such as Monaco as France.
    parent_by_country: dict[CountryCode, CountryCode]
    regions_by_member_state: dict[CountryCode, list[PostalRegion]]

    def get_tax_area(self, country: str, postal_code: str) -> TaxArea:
        tax_country = self.parent_by_country.get(country, country)
        if tax_country not in self.percent_by_member_state:
            return TaxArea(customs_territory=tax_country)
        for region in self.regions_by_member_state.get(country, []):
            if postal_code.replace(" ", "").startswith(region.postal_code_prefixes):
                if region.vat_percent is None:
                    return TaxArea(customs_territory=region.name)
                return TaxArea(EU_CUSTOMS_TERRITORY, tax_country, region.vat_percent)
        return TaxArea(EU_CUSTOMS_TERRITORY, tax_country, self.percent_by_member_state[tax_country])
