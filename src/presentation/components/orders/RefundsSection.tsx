import type {
  Currency,
  FanOrderRefund,
  RefundStatus,
} from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import {
  Badge,
  type BadgeProps,
  Card,
  ListRow,
  Notice,
  Section,
} from '../common';

const BADGE_BY_STATUS: Record<RefundStatus, BadgeProps> = {
  pending: { label: 'On its way', tone: 'warning' },
  completed: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

interface RefundsSectionProps {
  refunds: FanOrderRefund[];
  currency: Currency;
}

export function RefundsSection({ refunds, currency }: RefundsSectionProps) {
  return (
    <Section title="Refunds">
      <Card variant="rows">
        {refunds.map(refund => (
          <ListRow
            key={refund.id}
            title={formatMoney(refund.amountMinor, currency)}
            subtitle={`${formatShortDate(refund.createdAt)}, to the account that you paid from`}
            trailing={<Badge {...BADGE_BY_STATUS[refund.status]} />}
          />
        ))}
      </Card>
      {refunds.some(refund => refund.status === 'failed') && (
        <Notice
          tone="warning"
          message="A refund didn't go through. We still owe it to you."
        />
      )}
    </Section>
  );
}
