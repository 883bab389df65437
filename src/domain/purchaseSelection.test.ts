import {
  buildLine,
  buildProduct,
  buildVariant,
} from '../../tests/support/storefrontFixtures';
import {
  getStockWarning,
  getVariantPickerLabel,
  resolvePurchaseSelection,
} from './purchaseSelection';

const SMALL = buildVariant({ id: 'small', label: 'S', availableQuantity: 3 });
const LARGE = buildVariant({ id: 'large', label: '2XL', availableQuantity: 9 });

describe('resolvePurchaseSelection', () => {
  const product = buildProduct({ variants: [SMALL, LARGE] });

  it('selects the only variant', () => {
    const selection = resolvePurchaseSelection(
      buildProduct({ variants: [SMALL] }),
      { variantId: null, quantity: 1 },
      [],
    );

    expect(selection.variant).toBe(SMALL);
  });

  it('selects none of several variants', () => {
    const selection = resolvePurchaseSelection(
      product,
      { variantId: null, quantity: 1 },
      [],
    );

    expect(selection.variant).toBeUndefined();
  });

  it('accepts a quantity equal to the stock', () => {
    const selection = resolvePurchaseSelection(
      product,
      { variantId: 'small', quantity: 3 },
      [],
    );

    expect(selection).toMatchObject({ quantity: 3, limitMessage: undefined });
  });

  it("counts the cart's units against the stock", () => {
    const selection = resolvePurchaseSelection(
      product,
      { variantId: 'small', quantity: 3 },
      [buildLine({ variantId: 'small', quantity: 1 })],
    );

    expect(selection).toMatchObject({
      quantity: 2,
      limitMessage: 'Only 3 left',
    });
  });

  it('counts other variants in the cart against the purchase limit', () => {
    const selection = resolvePurchaseSelection(
      { ...product, purchaseLimit: 2 },
      { variantId: 'large', quantity: 2 },
      [buildLine({ variantId: 'small', quantity: 1 })],
    );

    expect(selection).toMatchObject({
      quantity: 1,
      limitMessage: 'Limit of 2 per fan',
    });
  });

  it('refuses to add when the cart holds the whole stock', () => {
    const selection = resolvePurchaseSelection(
      product,
      { variantId: 'small', quantity: 1 },
      [buildLine({ variantId: 'small', quantity: 3 })],
    );

    expect(selection.canAddToCart).toBe(false);
  });
});

it.each([
  [0, 'Sold out'],
  [5, 'Only 5 left'],
  [6, null],
])('getStockWarning for a stock of %d is %j', (availableQuantity, expected) => {
  expect(getStockWarning([buildVariant({ availableQuantity })])).toBe(expected);
});

it.each([
  ['Size', [SMALL, LARGE]],
  ['Option', [SMALL, buildVariant({ label: 'Signed' })]],
])('getVariantPickerLabel returns "%s"', (expectedLabel, variants) => {
  expect(getVariantPickerLabel(variants)).toBe(expectedLabel);
});
