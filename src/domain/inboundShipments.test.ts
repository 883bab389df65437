import type { InboundLine } from '../data/api/generated/types';
import {
  applyCounts,
  getDifferenceBadge,
  getInboundBadge,
  groupLinesByProduct,
} from './inboundShipments';

function buildLine(variantId: string, quantity: number): InboundLine {
  return {
    variantId,
    quantity,
    productId: 'product-1',
    title: 'Harbor Tee',
    variantLabel: '',
    thumbnailUrl: null,
    receivedQuantity: null,
    difference: null,
  };
}

describe('getInboundBadge', () => {
  it.each([
    ['staff', 'kit_requested', 'To send'],
    ['creator', 'kit_sent', 'To pack'],
    ['staff', 'in_transit', 'To receive'],
  ] as const)('asks %s to act on the status %s', (role, status, label) => {
    expect(
      getInboundBadge(role, { status, contents: { hasDifference: false } }),
    ).toEqual({ label, tone: 'warning' });
  });

  it('flags a received shipment whose count differs', () => {
    expect(
      getInboundBadge('creator', {
        status: 'received',
        contents: { hasDifference: true },
      }).label,
    ).toBe('Count differs');
  });
});

describe('getDifferenceBadge', () => {
  it.each([
    [-2, '2 missing'],
    [0, 'Matches'],
    [3, '3 extra'],
  ])('labels a difference of %d as "%s"', (difference, expected) => {
    expect(getDifferenceBadge(difference).label).toBe(expected);
  });
});

describe('applyCounts', () => {
  it('matches counts to lines by variant id', () => {
    const lines = applyCounts(
      [buildLine('small', 10), buildLine('large', 5)],
      [
        { variantId: 'large', receivedQuantity: 6 },
        { variantId: 'small', receivedQuantity: 0 },
      ],
    );

    expect(lines).toMatchObject([
      { variantId: 'small', receivedQuantity: 0, difference: -10 },
      { variantId: 'large', receivedQuantity: 6, difference: 1 },
    ]);
  });
});

describe('groupLinesByProduct', () => {
  it('separates products that have the same title', () => {
    const groups = groupLinesByProduct([
      buildLine('small', 1),
      buildLine('large', 1),
      { ...buildLine('medium', 1), productId: 'product-2' },
    ]);

    expect(groups).toMatchObject([
      { id: 'product-1', variants: [{ id: 'small' }, { id: 'large' }] },
      { id: 'product-2', variants: [{ id: 'medium' }] },
    ]);
  });
});
