import {
  formatPricePreview,
  formatStockSummary,
  getProductStatusBadge,
} from './products';

function buildVariant(label: string, stock: number, isLowStock: boolean) {
  return {
    id: label,
    label,
    stock,
    fulfillmentStock: 0,
    availableStock: stock,
    isLowStock,
  };
}

it.each([
  ['Published', '2020-01-01T00:00:00Z', null],
  ['Scheduled', '2099-01-01T00:00:00Z', null],
  ['Taken down', null, 'Counterfeit'],
])('labels a product as %s', (expectedLabel, releaseAt, takedownReason) => {
  const badge = getProductStatusBadge({
    status: 'published',
    releaseAt,
    takedownReason,
  });

  expect(badge.label).toBe(expectedLabel);
});

it('names the low variants in the stock summary', () => {
  const variants = [
    buildVariant('S', 9, false),
    buildVariant('M', 2, true),
    buildVariant('L', 0, true),
  ];

  expect(
    formatStockSummary({ availableStock: 11, variants, tier: 'basic' }),
  ).toBe('11 in stock · M: 2 left · L: sold out');
});

it('does not repeat the stock of a single variant', () => {
  const variants = [buildVariant('', 2, true)];

  expect(
    formatStockSummary({ availableStock: 2, variants, tier: 'basic' }),
  ).toBe('2 in stock');
});

it('names the warehouse if a Premium product has no stock', () => {
  const variants = [buildVariant('', 0, true)];

  expect(
    formatStockSummary({ availableStock: 0, variants, tier: 'premium' }),
  ).toBe('None in our warehouse');
});

it('previews the earnings of the selected tier', () => {
  const text = formatPricePreview(
    {
      currency: 'EUR',
      fanCountry: 'DE',
      fanPriceMinor: 3808,
      includesVat: true,
      basic: { feePercent: 0, earningsMinor: 3200 },
      premium: { feePercent: 10, earningsMinor: 2880 },
    },
    'premium',
  );

  expect(text).toBe('You earn €28.80. Fans in Germany pay €38.08 incl. VAT.');
});
