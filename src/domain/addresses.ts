import type { Address, AddressFormat } from '../data/api/generated/types';
import { getCountryName } from './regions';

/** Returns the lines to show on a screen, from the name to the country. The server formats labels. */
export function formatAddressLines(
  address: Address,
  addressFormat?: AddressFormat,
): string[] {
  const { name, line1, line2, city, region, postalCode, country } = address;
  const regionName =
    addressFormat?.region?.choices.find(({ code }) => code === region)?.name ??
    region;
  const localityParts = region
    ? [city && `${city},`, regionName, postalCode]
    : [postalCode, city];
  return [
    name,
    line1,
    line2,
    localityParts.filter(Boolean).join(' '),
    getCountryName(country),
  ].filter(Boolean);
}
