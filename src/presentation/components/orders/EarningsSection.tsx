import type { CreatorOrderEarnings } from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import { AmountSummary, Section, Typography } from '../common';

export function EarningsSection({
  earnings,
}: {
  earnings: CreatorOrderEarnings;
}) {
  const adjustmentLines = [
    {
      label: 'Shipping and duties',
      amountMinor: earnings.shippingAndDutiesMinor,
    },
    { label: 'Fanfold fee', amountMinor: -earnings.feeMinor },
    { label: 'Paid back to the buyer', amountMinor: -earnings.refundedMinor },
  ].filter(line => line.amountMinor !== 0);

  return (
    <Section title="Earnings">
      <AmountSummary
        currency={earnings.currency}
        lines={[
          { label: 'Items', amountMinor: earnings.revenueMinor },
          ...adjustmentLines,
        ]}
        total={{ label: 'You earn', amountMinor: earnings.netMinor }}
      />
      {earnings.netMinor > 0 && (
        <Typography variant="caption" color="textSecondary">
          {describeClearing(earnings)}
        </Typography>
      )}
    </Section>
  );
}

function describeClearing({
  clearingStatus,
  clearsAt,
}: CreatorOrderEarnings): string {
  if (clearingStatus === 'cleared') {
    return 'Added to your available balance.';
  }
  if (clearingStatus === 'held_by_return') {
    return 'On hold until the return is settled.';
  }
  return clearsAt
    ? `Available for payout on ${formatShortDate(clearsAt)}.`
    : 'Available for payout after delivery, once the return window has closed.';
}
