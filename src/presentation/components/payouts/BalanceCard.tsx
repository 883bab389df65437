import { StyleSheet } from 'react-native';

import type {
  MaskedPayoutAccount,
  PayoutBalance,
} from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { radii, spacing } from '../../theme';
import { Column, GradientView, Row, Typography } from '../common';
import { RequestPayoutButton } from './RequestPayoutButton';

interface BalanceCardProps {
  balance: PayoutBalance;
  account: MaskedPayoutAccount | null;
}

export function BalanceCard({ balance, account }: BalanceCardProps) {
  const label = `Available in ${balance.currency}`;
  const amount = formatMoney(balance.availableMinor, balance.currency);
  return (
    <GradientView style={styles.card}>
      <Row justify="space-between" gap="sm" wrap>
        <Column
          accessible
          aria-label={`${label}: ${amount}`}
          style={styles.amount}
        >
          <Typography variant="footnote" color="onGradient">
            {label}
          </Typography>
          <Typography
            variant="title"
            color="onGradient"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {amount}
          </Typography>
        </Column>
        <RequestPayoutButton balance={balance} account={account} />
      </Row>
      {balance.refusalMessage ? (
        <Typography variant="footnote" color="onGradient">
          {balance.refusalMessage}
        </Typography>
      ) : null}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
  card: { borderRadius: radii.card, gap: spacing.sm, padding: spacing.lg },
});
