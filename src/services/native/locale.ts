import type { DeviceLocale } from '../DeviceServices';

// Present when the device's region differs from its language's, as in "en-US-u-rg-dezzzz".
const REGION_OVERRIDE = /-rg-([a-z]{2})/;
const REGION_SUBTAG = /-([A-Z]{2})\b/;

/** `languageTag` is a canonical BCP 47 tag. */
export function parseCountry(languageTag: string): string | null {
  const match =
    REGION_OVERRIDE.exec(languageTag) ?? REGION_SUBTAG.exec(languageTag);
  return match?.[1]?.toUpperCase() ?? null;
}

export const deviceLocale: DeviceLocale = {
  getCountry: () =>
    parseCountry(Intl.DateTimeFormat().resolvedOptions().locale),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
