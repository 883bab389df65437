import { parseCountry } from './locale';

it.each([
  ['de-AT', 'AT'],
  ['zh-Hant-HK', 'HK'],
  ['th-TH-u-ca-buddhist', 'TH'],
  ['en-US-u-rg-dezzzz', 'DE'],
  ['es-419', null],
  ['en-u-ca-gregory', null],
  ['en', null],
])('parses the country of %s as %s', (languageTag, expected) => {
  expect(parseCountry(languageTag)).toBe(expected);
});
