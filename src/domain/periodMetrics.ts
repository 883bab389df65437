import type { ShopStats } from '../data/api/generated/types';
import { formatMoney } from './money';

interface MetricChange {
  direction: 'up' | 'down' | 'none';
  text: string;
}

export interface PeriodMetric {
  label: string;
  value: string;
  previousValue: string;
  /** Null if the previous period has no value to compare with. */
  change: MetricChange | null;
}

type SummedField =
  'revenueMinor' | 'orderCount' | 'unitCount' | 'viewCount' | 'messageCount';

/** Returns the totals of a period, each compared with the period before it. */
export function buildPeriodMetrics({
  currency,
  currentPeriod,
  previousPeriod,
}: Pick<
  ShopStats,
  'currency' | 'currentPeriod' | 'previousPeriod'
>): PeriodMetric[] {
  const buildMetric = (
    label: string,
    field: SummedField,
    formatValue = (value: number) => value.toLocaleString('en'),
  ) => ({
    label,
    value: formatValue(currentPeriod[field]),
    previousValue: formatValue(previousPeriod[field]),
    change: compareTotals(currentPeriod[field], previousPeriod[field]),
  });

  return [
    buildMetric('Revenue', 'revenueMinor', amountMinor =>
      formatMoney(amountMinor, currency),
    ),
    buildMetric('Orders', 'orderCount'),
    buildMetric('Units sold', 'unitCount'),
    buildMetric('Shop views', 'viewCount'),
    {
      label: 'Conversion',
      value: formatRate(currentPeriod.conversionRate),
      previousValue: formatRate(previousPeriod.conversionRate),
      change: compareRates(
        currentPeriod.conversionRate,
        previousPeriod.conversionRate,
      ),
    },
    buildMetric('Messages received', 'messageCount'),
  ];
}

/** Rounds a rate as it is shown, so that two rates and their difference agree. */
function roundToPermille(rate: number): number {
  return Math.round(rate * 1000);
}

function formatRate(rate: number | null): string {
  return rate === null ? '–' : `${(roundToPermille(rate) / 10).toFixed(1)}%`;
}

function compareTotals(current: number, previous: number): MetricChange | null {
  if (previous === 0) {
    return null;
  }
  return buildChange(Math.round((current / previous - 1) * 100), '%');
}

/** Compares in percentage points, because a percentage of a percentage is easily misread. */
function compareRates(
  current: number | null,
  previous: number | null,
): MetricChange | null {
  if (current === null || previous === null) {
    return null;
  }
  return buildChange(
    (roundToPermille(current) - roundToPermille(previous)) / 10,
    ' pt',
  );
}

function buildChange(difference: number, unit: string): MetricChange {
  const text = Math.abs(difference).toLocaleString('en') + unit;
  if (difference === 0) {
    return { direction: 'none', text };
  }
  return difference > 0
    ? { direction: 'up', text: `+${text}` }
    : { direction: 'down', text: `−${text}` };
}
