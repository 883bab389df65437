import type { StatsDayCount } from '../../../data/api/generated/types';
import { AudienceSections } from '../../components/analytics/AudienceSections';
import { EmptySection } from '../../components/analytics/BreakdownSection';
import { LowStockList } from '../../components/analytics/LowStockList';
import { MetricGrid } from '../../components/analytics/MetricGrid';
import { SalesBreakdowns } from '../../components/analytics/SalesBreakdowns';
import { SalesChart } from '../../components/analytics/SalesChart';
import {
  FilterChips,
  QueryView,
  Screen,
  ScrollContent,
  Section,
} from '../../components/common';
import { useFollowerCounts, useShopStats } from '../../hooks/stats';
import type { StackScreenProps } from '../../navigation/routeParams';

const PERIOD_OPTIONS: { value: StatsDayCount; label: string }[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
];

export function AnalyticsScreen({
  navigation,
  route,
}: StackScreenProps<'Analytics'>) {
  const dayCount = route.params?.dayCount ?? 30;
  const statsQuery = useShopStats(dayCount);
  const followersQuery = useFollowerCounts();
  const refetchQueries = () =>
    Promise.all([statsQuery.refetch(), followersQuery.refetch()]);

  return (
    <Screen title="Analytics">
      <FilterChips
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={value => navigation.setParams({ dayCount: value })}
      />
      <QueryView query={statsQuery} skeletonHeights={[84, 84, 84, 196, 196]}>
        {stats => (
          <ScrollContent onRefresh={refetchQueries}>
            <MetricGrid stats={stats} />
            <SalesChart
              dailySales={stats.dailySales}
              currency={stats.currency}
            />
            <SalesBreakdowns stats={stats} />
            {stats.lowStock.totalCount > 0 ? (
              <Section title="Running out">
                <LowStockList lowStock={stats.lowStock} />
              </Section>
            ) : (
              <EmptySection
                title="Running out"
                text="Nothing is low on stock."
              />
            )}
            <QueryView query={followersQuery} skeletonHeights={[84]}>
              {counts => <AudienceSections counts={counts} />}
            </QueryView>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
