import { getInitials } from './text';

it.each([
  ['run with me', 'RW'],
  ['Zoë & Émile', 'ZÉ'],
  ['🌼 Pottery Club', 'PC'],
  ['Fan 7673', 'F'],
  ['山田 太郎', '山'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
