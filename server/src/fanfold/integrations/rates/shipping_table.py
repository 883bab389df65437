from decimal import Decimal
from typing import Annotated

from pydantic import Field, PositiveInt

from fanfold.core.countries import CountryCode
from fanfold.core.money import Currency
from fanfold.integrations.rates.table_base import AmountMajor, RateRow, RateTable


class ShippingRate(RateRow):
    """Parcel prices without VAT, in major units of `currency`."""

    currency: Currency = Currency.EUR
    price_by_max_weight_grams: Annotated[dict[PositiveInt, AmountMajor], Field(min_length=1)]

    @property
    def max_weight_grams(self) -> int:
        return max(self.price_by_max_weight_grams)

    def find_price(self, weight_grams: int) -> Decimal | None:
        """Return None if `weight_grams` exceeds `max_weight_grams`."""
        limits = [limit for limit in self.price_by_max_weight_grams if weight_grams <= limit]
        return self.price_by_max_weight_grams[min(limits)] if limits else None


class ShippingZone(ShippingRate):
    destination_countries: frozenset[CountryCode]


class ShippingTable(RateTable):
    zones_by_origin_country: dict[CountryCode, list[ShippingZone]]
    # These three price every route that no zone lists.
    domestic_rate: ShippingRate
    regional_rate: ShippingRate
    world_rate: ShippingRate
    countries_by_region: dict[str, frozenset[CountryCode]]

    def get_rate(self, origin_country: str, destination_country: str) -> ShippingRate:
        for zone in self.zones_by_origin_country.get(origin_country, []):
            if destination_country in zone.destination_countries:
                return zone
        if origin_country == destination_country:
            return self.domestic_rate
        is_same_region = any(
            {origin_country, destination_country} <= countries
            for countries in self.countries_by_region.values()
        )
        return self.regional_rate if is_same_region else self.world_rate
