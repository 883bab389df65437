import type { WarehouseVariant } from '../data/api/generated/types';
import {
  describeVariantStock,
  filterKitProducts,
  findLowStockBadge,
} from './warehouseStock';

function buildVariant(
  overrides: Partial<WarehouseVariant> = {},
): WarehouseVariant {
  return {
    id: 'variant-1',
    label: 'M',
    fulfillmentStock: 12,
    incomingQuantity: 0,
    isLowStock: false,
    canRequestKit: true,
    ...overrides,
  };
}

function buildProduct(variants: WarehouseVariant[]) {
  return { id: 'product-1', title: 'Harbor Tee', thumbnailUrl: null, variants };
}

describe('describeVariantStock', () => {
  it.each([
    [0, '12 in stock'],
    [30, '12 in stock · 30 incoming'],
  ])('describes %d incoming units as "%s"', (incomingQuantity, expected) => {
    expect(describeVariantStock(buildVariant({ incomingQuantity }))).toBe(
      expected,
    );
  });
});

describe('findLowStockBadge', () => {
  it.each([
    [0, 'Sold out'],
    [3, 'Low stock'],
  ])('labels a low stock of %d as "%s"', (fulfillmentStock, expected) => {
    expect(
      findLowStockBadge(buildVariant({ fulfillmentStock, isLowStock: true }))
        ?.label,
    ).toBe(expected);
  });

  it('returns null if the stock is not low', () => {
    expect(findLowStockBadge(buildVariant())).toBeNull();
  });
});

describe('filterKitProducts', () => {
  const archivedVariant = buildVariant({
    id: 'archived',
    canRequestKit: false,
  });

  it('drops a variant that cannot go in a kit', () => {
    const product = buildProduct([
      archivedVariant,
      buildVariant({ id: 'active' }),
    ]);

    expect(filterKitProducts([product])).toMatchObject([
      { variants: [{ id: 'active' }] },
    ]);
  });

  it('drops a product without an eligible variant', () => {
    expect(filterKitProducts([buildProduct([archivedVariant])])).toEqual([]);
  });
});
