import type { PeriodTotals } from '../data/api/generated/types';
import { buildPeriodMetrics } from './periodMetrics';

const EMPTY_PERIOD: PeriodTotals = {
  firstDate: '2027-01-01',
  lastDate: '2027-01-07',
  revenueMinor: 0,
  orderCount: 0,
  unitCount: 0,
  viewCount: 0,
  conversionRate: null,
  messageCount: 0,
};

function findMetric(
  label: string,
  previous: Partial<PeriodTotals>,
  current: Partial<PeriodTotals>,
) {
  return buildPeriodMetrics({
    currency: 'EUR',
    previousPeriod: { ...EMPTY_PERIOD, ...previous },
    currentPeriod: { ...EMPTY_PERIOD, ...current },
  }).find(metric => metric.label === label)!;
}

it("formats both periods' revenue in the shop's currency", () => {
  expect(
    findMetric('Revenue', { revenueMinor: 2_000 }, { revenueMinor: 683_000 }),
  ).toMatchObject({ previousValue: '€20.00', value: '€6,830.00' });
});

it.each([
  { unitCount: 1_250, direction: 'up', text: '+25%' },
  { unitCount: 0, direction: 'down', text: '−100%' },
  { unitCount: 999, direction: 'none', text: '0%' },
])(
  'shows $text for $unitCount units after 1000',
  ({ unitCount, ...expected }) => {
    const metric = findMetric(
      'Units sold',
      { unitCount: 1_000 },
      { unitCount },
    );

    expect(metric.change).toEqual(expected);
  },
);

it('shows no percentage if the previous total is 0', () => {
  const metric = findMetric('Orders', { orderCount: 0 }, { orderCount: 5 });

  expect(metric.change).toBeNull();
});

it('compares conversion in percentage points', () => {
  const metric = findMetric(
    'Conversion',
    { conversionRate: 0.02 },
    { conversionRate: 0.035 },
  );

  expect(metric.change?.text).toBe('+1.5 pt');
});

it('shows no conversion for a period without views', () => {
  expect(
    findMetric(
      'Conversion',
      { conversionRate: 0.02 },
      { conversionRate: null },
    ),
  ).toMatchObject({ value: '–', change: null });
});
