import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { Dashboard } from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { radii, spacing } from '../../theme';
import { GradientView, Touchable, Typography } from '../common';

export function RevenueCard({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useNavigation();
  const { currency, revenueTodayMinor, periodRevenueMinor } = dashboard;
  return (
    <GradientView style={styles.card}>
      <RevenueTile
        isPrimary
        label="Revenue today"
        amount={formatMoney(revenueTodayMinor, currency)}
        onPress={() => navigation.navigate('Analytics', { dayCount: 7 })}
      />
      <RevenueTile
        label="Last 30 days"
        amount={formatMoney(periodRevenueMinor, currency)}
        onPress={() => navigation.navigate('Analytics', { dayCount: 30 })}
      />
    </GradientView>
  );
}

interface RevenueTileProps {
  label: string;
  amount: string;
  isPrimary?: boolean;
  onPress(): void;
}

function RevenueTile({ label, amount, isPrimary, onPress }: RevenueTileProps) {
  return (
    <Touchable
      aria-label={`${label}: ${amount}`}
      hitSlop={spacing.sm}
      onPress={onPress}
      style={[styles.tile, !isPrimary && styles.secondaryTile]}
    >
      <Typography variant="footnote" color="onGradient">
        {label}
      </Typography>
      <Typography
        variant={isPrimary ? 'title' : 'heading'}
        color="onGradient"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  secondaryTile: {
    alignItems: 'flex-end',
    marginLeft: 'auto',
    paddingBottom: spacing.xs,
  },
  tile: { flexShrink: 1, gap: 2, justifyContent: 'space-between' },
});
