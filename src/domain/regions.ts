import { referenceData } from '../data/api/generated/referenceData';
import type { Currency } from '../data/api/generated/types';

/** Where a fan's parcels go and what they pay in. */
export interface Region {
  country: string;
  currency: Currency;
}

const FALLBACK_REGION: Region = { country: 'US', currency: 'USD' };

const countryByCode: Record<string, { name: string; currency: Currency }> =
  referenceData.countries;

export function getCountryName(country: string): string {
  return countryByCode[country]?.name ?? country;
}

export function getDefaultRegion(country: string | null): Region {
  const currency = country ? countryByCode[country]?.currency : undefined;
  return country && currency ? { country, currency } : FALLBACK_REGION;
}

const nameCollator = new Intl.Collator('en');

export const countryOptions = Object.entries(countryByCode)
  .map(([value, { name }]) => ({ value, label: name }))
  .sort((first, second) => nameCollator.compare(first.label, second.label));

export const currencyOptions = Object.entries(referenceData.currencies).map(
  ([code, { name }]) => ({
    // Object.entries widens the keys to string.
    value: code as Currency,
    label: code,
    description: name,
  }),
);
