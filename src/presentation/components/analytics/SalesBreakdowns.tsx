import type { ShopStats } from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { joinDetails, pluralizeCount } from '../../../domain/text';
import { TRAFFIC_SOURCE_LABELS } from '../../../domain/trafficSources';
import { BreakdownSection } from './BreakdownSection';

export function SalesBreakdowns({ stats }: { stats: ShopStats }) {
  const formatRevenue = (amountMinor: number) =>
    formatMoney(amountMinor, stats.currency);
  return (
    <>
      <BreakdownSection
        title="Top products"
        emptyText="Nothing sold in this period."
        formatValue={formatRevenue}
        entries={stats.topProducts.map(product => ({
          id: product.productId,
          title: product.title,
          detail: pluralizeCount(product.unitCount, 'unit'),
          thumbnailUrl: product.thumbnailUrl,
          value: product.revenueMinor,
        }))}
      />
      <BreakdownSection
        title="Traffic sources"
        emptyText="Post a channel's link from Share to see where your fans come from."
        formatValue={formatRevenue}
        entries={stats.trafficSources.map(source => ({
          id: source.trafficSource,
          title: TRAFFIC_SOURCE_LABELS[source.trafficSource],
          detail: joinDetails(
            pluralizeCount(source.viewCount, 'view'),
            pluralizeCount(source.orderCount, 'order'),
          ),
          value: source.revenueMinor,
        }))}
      />
      <BreakdownSection
        title="Buyer countries"
        emptyText="No buyers in this period."
        formatValue={formatRevenue}
        entries={stats.countries.map(sales => ({
          id: sales.country,
          title: sales.countryName,
          detail: pluralizeCount(sales.orderCount, 'order'),
          value: sales.revenueMinor,
        }))}
      />
    </>
  );
}
