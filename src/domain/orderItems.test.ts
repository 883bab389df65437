import { formatEdition, formatItem, summarizeItems } from './orderItems';

const TEE = { title: 'Sunrise Tee', variantLabel: 'L', quantity: 2 };
const MUG = { title: 'Rest Day Mug', variantLabel: '', quantity: 1 };

it('names the variant and the quantity of an item', () => {
  expect(formatItem(TEE)).toBe('Sunrise Tee · L × 2');
});

it('names only the title of a single unit without options', () => {
  expect(formatItem(MUG)).toBe('Rest Day Mug');
});

it('counts the items after the first', () => {
  expect(summarizeItems([MUG, TEE, TEE])).toBe('Rest Day Mug and 2 more');
});

it.each([
  [[17], 'No. 17 of 200'],
  [[3, 17], 'Nos. 3, 17 of 200'],
])('formats the edition numbers %j', (numbers, expectedText) => {
  expect(formatEdition({ numbers, size: 200 })).toBe(expectedText);
});
