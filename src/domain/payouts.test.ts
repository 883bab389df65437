import {
  buildEarningsEntry,
  buildEarningsOrder,
} from '../../tests/support/payoutResponses';
import {
  findPendingBadge,
  formatClearingStatus,
  formatEntryAmount,
  formatEntryTitle,
  isAccountRefusal,
} from './payouts';

describe('isAccountRefusal', () => {
  it.each([
    ['payout_account_required', true],
    ['payout_method_unavailable', true],
    ['currency_not_supported', true],
    ['negative_balance', false],
    ['no_available_balance', false],
    ['shop_suspended', false],
    [null, false],
  ] as const)('maps %s to %s', (refusal, expected) => {
    expect(isAccountRefusal(refusal)).toBe(expected);
  });
});

describe('formatClearingStatus', () => {
  it('gives the date during the return window', () => {
    expect(
      formatClearingStatus('in_return_window', '2025-03-15T12:00:00Z'),
    ).toBe('Clears on 15 Mar 2025');
  });

  it('omits the date while a return holds the earnings', () => {
    expect(formatClearingStatus('held_by_return', '2025-03-15T12:00:00Z')).toBe(
      'On hold for a return',
    );
  });
});

describe('formatEntryTitle', () => {
  it("includes the number of the entry's order", () => {
    expect(formatEntryTitle(buildEarningsEntry({ type: 'refund' }))).toBe(
      'Refund #1048',
    );
  });

  it('has no number for an entry without an order', () => {
    expect(
      formatEntryTitle(buildEarningsEntry({ type: 'payout', order: null })),
    ).toBe('Payout');
  });
});

describe('formatEntryAmount', () => {
  it.each([
    [1800, '+€18.00'],
    [-1800, '-€18.00'],
    [0, '€0.00'],
  ])('formats %d as %s', (amountMinor, expected) => {
    expect(formatEntryAmount(buildEarningsEntry({ amountMinor }))).toBe(
      expected,
    );
  });
});

describe('findPendingBadge', () => {
  it('returns a badge for an undelivered sale', () => {
    expect(findPendingBadge(buildEarningsEntry())?.label).toBe(
      'Waiting for delivery',
    );
  });

  it.each([
    ['a cleared sale', { clearingStatus: 'cleared' }],
    ['a refund', { type: 'refund' }],
    ['a fully refunded sale', { order: buildEarningsOrder({ netMinor: 0 }) }],
  ] as const)('returns null for %s', (_description, overrides) => {
    expect(findPendingBadge(buildEarningsEntry(overrides))).toBeNull();
  });
});
