import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet } from 'react-native';

import type { PayoutOverview } from '../../../data/api/generated/types';
import { formatPayoutAccount } from '../../../domain/payouts';
import { sizes, spacing } from '../../theme';
import { Card, Column, IconCircle, MenuRow, Typography } from '../common';
import { BalanceCard } from './BalanceCard';
import { PendingBalanceRow } from './PendingBalanceRow';

export function PayoutOverviewHeader({
  overview,
}: {
  overview: PayoutOverview;
}) {
  const navigation = useNavigation();
  const { balances, account, returnWindowDays } = overview;
  return (
    <Column gap="md" style={styles.header}>
      {balances.map(balance => (
        <BalanceCard
          key={balance.currency}
          balance={balance}
          account={account}
        />
      ))}
      <Card variant="rows">
        {balances.map(balance => (
          <PendingBalanceRow
            key={balance.currency}
            balance={balance}
            returnWindowDays={returnWindowDays}
          />
        ))}
        <MenuRow
          title="Statement"
          subtitle="What each order earned"
          leading={<IconCircle icon={ReceiptText} />}
          onPress={() => navigation.navigate('EarningsStatement')}
        />
        <MenuRow
          title="Payout account"
          subtitle={
            account
              ? formatPayoutAccount(account)
              : 'Add one before your first payout'
          }
          leading={<IconCircle icon={Landmark} />}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      </Card>
      <Typography variant="labelStrong" role="heading">
        Payout history
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
});
