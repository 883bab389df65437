import type {
  EarningsEntry,
  LedgerEntryType,
} from '../../../data/api/generated/types';
import { formatDateTime } from '../../../domain/dates';
import { formatEntryAmount, formatEntryTitle } from '../../../domain/payouts';
import { joinDetails } from '../../../domain/text';
import { Button, Column, Sheet, Typography } from '../common';
import { EarningsSection } from '../orders/EarningsSection';

const EXPLANATION_BY_TYPE: Record<LedgerEntryType, string> = {
  sale: 'A fan paid for this order. We handle its VAT.',
  refund: 'The order was cancelled or returned, so we paid the fan back.',
  reversal: "The fan's bank or PayPal took the payment back.",
  payout: 'You requested a payout of your available balance.',
  payout_failure:
    "A payout didn't arrive, so the money is back in your balance.",
};

interface EarningsEntrySheetProps {
  entry: EarningsEntry;
  onOpenOrder(orderId: string): void;
  onClose(): void;
}

export function EarningsEntrySheet({
  entry,
  onOpenOrder,
  onClose,
}: EarningsEntrySheetProps) {
  const { order, currency, clearingStatus, clearsAt } = entry;
  return (
    <Sheet title={formatEntryTitle(entry)} onClose={onClose}>
      <Column>
        <Typography variant="bodyStrong">
          {joinDetails(
            formatEntryAmount(entry),
            formatDateTime(entry.createdAt),
          )}
        </Typography>
        <Typography color="textSecondary">
          {EXPLANATION_BY_TYPE[entry.type]}
        </Typography>
      </Column>
      {order && (
        <>
          <EarningsSection
            earnings={{ ...order, currency, clearingStatus, clearsAt }}
          />
          <Button
            label="View order"
            variant="tonal"
            onPress={() => onOpenOrder(order.id)}
          />
        </>
      )}
    </Sheet>
  );
}
