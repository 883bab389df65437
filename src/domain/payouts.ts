import type {
  ClearingStatus,
  EarningsEntry,
  LedgerEntryType,
  MaskedPayoutAccount,
  PayoutMethod,
  PayoutRefusal,
  PayoutStatus,
} from '../data/api/generated/types';
import { formatShortDate } from './dates';
import { formatMoney } from './money';
import type { StatusBadge } from './orderStatus';
import { joinDetails } from './text';

export const LABEL_BY_PAYOUT_METHOD: Record<PayoutMethod, string> = {
  bank: 'Bank account',
  paypal: 'PayPal',
};

export const BADGE_BY_PAYOUT_STATUS: Record<PayoutStatus, StatusBadge> = {
  pending: { label: 'On its way', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

const LABEL_BY_ENTRY_TYPE: Record<LedgerEntryType, string> = {
  sale: 'Sale',
  refund: 'Refund',
  reversal: 'Chargeback',
  payout: 'Payout',
  payout_failure: 'Failed payout',
};

const LABEL_BY_CLEARING_STATUS: Record<ClearingStatus, string> = {
  awaiting_delivery: 'Waiting for delivery',
  in_return_window: 'In the return window',
  held_by_return: 'On hold for a return',
  cleared: 'Cleared',
};

const ACCOUNT_REFUSALS: (PayoutRefusal | null)[] = [
  'payout_account_required',
  'payout_method_unavailable',
  'currency_not_supported',
];

/** Returns whether adding or replacing the payout account resolves `refusal`. */
export function isAccountRefusal(refusal: PayoutRefusal | null): boolean {
  return ACCOUNT_REFUSALS.includes(refusal);
}

export function formatPayoutAccount({
  method,
  maskedIdentifier,
}: MaskedPayoutAccount): string {
  return joinDetails(LABEL_BY_PAYOUT_METHOD[method], maskedIdentifier);
}

export function formatClearingStatus(
  status: ClearingStatus,
  clearsAt: string | null,
): string {
  return status === 'in_return_window' && clearsAt
    ? `Clears on ${formatShortDate(clearsAt)}`
    : LABEL_BY_CLEARING_STATUS[status];
}

/** Returns "Sale #1048" or "Payout". */
export function formatEntryTitle({ type, order }: EarningsEntry): string {
  const label = LABEL_BY_ENTRY_TYPE[type];
  return order ? `${label} #${order.number}` : label;
}

export function formatEntryAmount({
  amountMinor,
  currency,
}: EarningsEntry): string {
  // Hermes on iOS lacks the `signDisplay` option of NumberFormat.
  return (amountMinor > 0 ? '+' : '') + formatMoney(amountMinor, currency);
}

/** Returns a badge for a sale whose earnings are still to clear. */
export function findPendingBadge({
  type,
  order,
  clearingStatus,
  clearsAt,
}: EarningsEntry): StatusBadge | null {
  if (
    type !== 'sale' ||
    clearingStatus === 'cleared' ||
    order?.netMinor === 0
  ) {
    return null;
  }
  return {
    label: formatClearingStatus(clearingStatus, clearsAt),
    tone: clearingStatus === 'held_by_return' ? 'warning' : 'primary',
  };
}
