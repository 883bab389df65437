import type { EarningsEntry } from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import {
  findPendingBadge,
  formatEntryAmount,
  formatEntryTitle,
} from '../../../domain/payouts';
import { joinDetails } from '../../../domain/text';
import { Badge, Card, Column, Row, Typography } from '../common';

interface EarningsEntryCardProps {
  entry: EarningsEntry;
  onPress(): void;
}

export function EarningsEntryCard({ entry, onPress }: EarningsEntryCardProps) {
  const title = formatEntryTitle(entry);
  const amount = formatEntryAmount(entry);
  const caption = joinDetails(
    formatShortDate(entry.createdAt),
    entry.order?.firstItemTitle,
  );
  const badge = findPendingBadge(entry);
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={joinDetails(title, amount, caption, badge?.label)}
    >
      <Column gap="xs">
        <Row justify="space-between" gap="sm">
          <Column fill>
            <Typography variant="bodyStrong">{title}</Typography>
          </Column>
          <Typography
            variant="bodyStrong"
            color={entry.amountMinor > 0 ? 'success' : 'text'}
          >
            {amount}
          </Typography>
        </Row>
        <Row justify="space-between" gap="xs" wrap>
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </Typography>
          {badge && <Badge {...badge} />}
        </Row>
      </Column>
    </Card>
  );
}
