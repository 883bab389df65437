import type { Address } from '../data/api/generated/types';
import { getCountryName } from './regions';

/** Returns the lines to show on a screen, from the name to the country. The server formats labels. */
export function formatAddressLines(address: Address): string[] {
  const { name, line1, line2, city, region, postalCode, country } = address;
  const localityParts = region
    ? [city, region, postalCode]
    : [postalCode, city];
  return [
    name,
    line1,
    line2,
    localityParts.filter(Boolean).join(' '),
    getCountryName(country),
  ].filter(Boolean);
}
