import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Currency, DailySales } from '../data/api/generated/types';
import { formatMoney } from './money';
import { pluralizeCount } from './text';

// Keeps each axis label a whole number of major units, also without sales.
const MIN_AXIS_STEP_MINOR = 1000;
const AXIS_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const MAX_BAR_HEIGHT_RATIO = 0.3;

interface ChartSize {
  width: number;
  height: number;
}

/** One day of the chart. `y` is the revenue, measured from the top. */
interface ChartPoint {
  x: number;
  y: number;
  barHeight: number;
}

/** Returns a round amount that is at least the highest revenue and whose half is round too. */
export function calculateAxisMaximumMinor(dailySales: DailySales[]): number {
  const minStep = Math.max(
    MIN_AXIS_STEP_MINOR,
    ...dailySales.map(day => day.revenueMinor / 2),
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = AXIS_STEP_FACTORS.find(value => value * magnitude >= minStep);
  return 2 * (factor ?? 10) * magnitude;
}

/** Divides the width into one column a day, and centers each point in its column. */
export function calculateChartPoints(
  dailySales: DailySales[],
  { width, height }: ChartSize,
): ChartPoint[] {
  const axisMaximumMinor = calculateAxisMaximumMinor(dailySales);
  const maxOrderCount = Math.max(1, ...dailySales.map(day => day.orderCount));
  return dailySales.map((day, index) => ({
    x: ((index + 0.5) * width) / dailySales.length,
    y: height * (1 - day.revenueMinor / axisMaximumMinor),
    barHeight: (height * MAX_BAR_HEIGHT_RATIO * day.orderCount) / maxOrderCount,
  }));
}

/** Returns the index of the column at `x`, or of the nearest column if `x` is outside the chart. */
export function findDayIndex(
  x: number,
  width: number,
  dayCount: number,
): number {
  const index = Math.floor((x / width) * dayCount);
  return Math.min(Math.max(index, 0), dayCount - 1);
}

/** Returns the labels of the first, middle and last day. A period always ends today. */
export function buildDateLabels(dailySales: DailySales[]): string[] {
  const middleIndex = Math.floor((dailySales.length - 1) / 2);
  return dailySales
    .filter((_, index) => index === 0 || index === middleIndex)
    .map(day => format(parseISO(day.date), 'd MMM'))
    .concat('Today');
}

/** Returns "Thu 24 Dec". */
export function formatChartDay(date: string): string {
  return format(parseISO(date), 'EEE d MMM');
}

export function describeDailySales(
  day: DailySales,
  currency: Currency,
): string {
  return `${formatChartDay(day.date)}: ${describeTotal([day], currency)}`;
}

/** Returns the chart's text alternative. */
export function describeSalesChart(
  dailySales: DailySales[],
  currency: Currency,
): string {
  const [bestDay] = dailySales
    .filter(day => day.orderCount > 0)
    .sort((first, second) => second.revenueMinor - first.revenueMinor);
  const period = `in the last ${dailySales.length} days`;
  return bestDay
    ? `${describeTotal(dailySales, currency)} ${period}. The best day was ${describeDailySales(bestDay, currency)}.`
    : `No sales ${period}.`;
}

function describeTotal(dailySales: DailySales[], currency: Currency): string {
  const revenueMinor = dailySales.reduce(
    (sum, day) => sum + day.revenueMinor,
    0,
  );
  const orderCount = dailySales.reduce((sum, day) => sum + day.orderCount, 0);
  return `${formatMoney(revenueMinor, currency)} from ${pluralizeCount(orderCount, 'order')}`;
}
