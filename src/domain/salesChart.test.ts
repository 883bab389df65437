import {
  buildDateLabels,
  calculateAxisMaximumMinor,
  calculateChartPoints,
  describeSalesChart,
  findDayIndex,
} from './salesChart';

/** Returns consecutive days from 1 December 2026, a Tuesday. */
function buildDailySales(
  days: { revenueMinor?: number; orderCount?: number }[],
) {
  return days.map((day, index) => ({
    date: `2026-12-${String(index + 1).padStart(2, '0')}`,
    revenueMinor: 0,
    orderCount: 0,
    unitCount: 0,
    ...day,
  }));
}

it.each([
  { revenueMinor: 0, expectedMinor: 2_000 },
  { revenueMinor: 2_001, expectedMinor: 3_000 },
  { revenueMinor: 58_000, expectedMinor: 60_000 },
  { revenueMinor: 60_000, expectedMinor: 60_000 },
  { revenueMinor: 170_000, expectedMinor: 200_000 },
])(
  'ends the axis at $expectedMinor for a revenue of $revenueMinor',
  ({ revenueMinor, expectedMinor }) => {
    const dailySales = buildDailySales([{ revenueMinor }]);

    expect(calculateAxisMaximumMinor(dailySales)).toBe(expectedMinor);
  },
);

it('scales revenue to the axis and orders to the busiest day', () => {
  const dailySales = buildDailySales([
    { revenueMinor: 30_000, orderCount: 4 },
    { revenueMinor: 60_000, orderCount: 2 },
  ]);

  expect(calculateChartPoints(dailySales, { width: 200, height: 100 })).toEqual(
    [
      { x: 50, y: 50, barHeight: 30 },
      { x: 150, y: 0, barHeight: 15 },
    ],
  );
});

it('draws a period without sales on the baseline', () => {
  const dailySales = buildDailySales([{}]);

  expect(calculateChartPoints(dailySales, { width: 200, height: 100 })).toEqual(
    [{ x: 100, y: 100, barHeight: 0 }],
  );
});

it.each([
  { x: -20, expectedIndex: 0 },
  { x: 19, expectedIndex: 1 },
  { x: 300, expectedIndex: 29 },
])(
  'selects day $expectedIndex of 30 at x = $x of 300',
  ({ x, expectedIndex }) => {
    expect(findDayIndex(x, 300, 30)).toBe(expectedIndex);
  },
);

it('labels the first, middle and last day', () => {
  const dailySales = buildDailySales(Array(7).fill({}));

  expect(buildDateLabels(dailySales)).toEqual(['1 Dec', '4 Dec', 'Today']);
});

it('describes the total and the best day', () => {
  const dailySales = buildDailySales([
    { revenueMinor: 2_000, orderCount: 2 },
    { revenueMinor: 5_500, orderCount: 1 },
  ]);

  expect(describeSalesChart(dailySales, 'EUR')).toBe(
    '€75.00 from 3 orders in the last 2 days. The best day was Wed 2 Dec: €55.00 from 1 order.',
  );
});

it('describes a period without sales', () => {
  expect(describeSalesChart(buildDailySales([{}, {}]), 'EUR')).toBe(
    'No sales in the last 2 days.',
  );
});
