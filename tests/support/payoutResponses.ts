/** Responses of the payout routes, for balances that take weeks to arise on the real server. */
import type {
  CreatorPayout,
  EarningsEntry,
  EarningsOrder,
  PayoutBalance,
  PayoutOverview,
} from '../../src/data/api/generated/types';

const PAYPAL_ACCOUNT = {
  method: 'paypal',
  maskedIdentifier: 'm•••@example.com',
} as const;

export function buildPayoutBalance(
  overrides: Partial<PayoutBalance> = {},
): PayoutBalance {
  return {
    currency: 'EUR',
    availableMinor: 12_500,
    payableMinor: 12_500,
    pendingMinor: 0,
    pendingAmounts: [],
    canRequestPayout: !overrides.refusal,
    refusal: null,
    refusalMessage: null,
    ...overrides,
  };
}

export function buildPayoutOverview(
  overrides: Partial<PayoutOverview> = {},
): PayoutOverview {
  return {
    balances: [buildPayoutBalance()],
    account: PAYPAL_ACCOUNT,
    availableMethods: ['bank', 'paypal'],
    returnWindowDays: 14,
    ...overrides,
  };
}

export function buildPayout(
  overrides: Partial<CreatorPayout> = {},
): CreatorPayout {
  return {
    id: 'payout-1',
    number: 1,
    currency: 'EUR',
    amountMinor: 12_500,
    status: 'pending',
    destination: PAYPAL_ACCOUNT,
    failureReason: null,
    createdAt: '2025-03-20T12:00:00Z',
    completedAt: null,
    ...overrides,
  };
}

export function buildEarningsOrder(
  overrides: Partial<EarningsOrder> = {},
): EarningsOrder {
  return {
    id: 'order-1',
    number: 1048,
    firstItemTitle: 'Harbor Tee',
    revenueMinor: 2000,
    feeMinor: 200,
    shippingAndDutiesMinor: 0,
    refundedMinor: 0,
    netMinor: 1800,
    ...overrides,
  };
}

export function buildEarningsEntry(
  overrides: Partial<EarningsEntry> = {},
): EarningsEntry {
  return {
    id: 1,
    type: 'sale',
    currency: 'EUR',
    amountMinor: 1800,
    clearingStatus: 'awaiting_delivery',
    clearsAt: null,
    createdAt: '2025-03-01T12:00:00Z',
    order: buildEarningsOrder(),
    ...overrides,
  };
}
