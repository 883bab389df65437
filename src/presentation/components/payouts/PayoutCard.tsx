import type { CreatorPayout } from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import {
  BADGE_BY_PAYOUT_STATUS,
  formatPayoutAccount,
} from '../../../domain/payouts';
import { joinDetails } from '../../../domain/text';
import { Badge, Card, Column, Notice, Row, Typography } from '../common';

export function PayoutCard({ payout }: { payout: CreatorPayout }) {
  const amount = formatMoney(payout.amountMinor, payout.currency);
  const badge = BADGE_BY_PAYOUT_STATUS[payout.status];
  const caption = joinDetails(
    formatShortDate(payout.createdAt),
    formatPayoutAccount(payout.destination),
  );
  return (
    <Card>
      <Column
        accessible
        aria-label={joinDetails(amount, badge.label, caption)}
        gap="xs"
      >
        <Row justify="space-between" gap="sm">
          <Typography variant="bodyStrong">{amount}</Typography>
          <Badge {...badge} />
        </Row>
        <Typography variant="caption" color="textSecondary">
          {caption}
        </Typography>
      </Column>
      {payout.failureReason ? (
        <Notice
          tone="warning"
          title="The money is back in your balance"
          message={payout.failureReason}
        />
      ) : null}
    </Card>
  );
}
