import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { SalesChart } from './SalesChart';

const DAILY_SALES = [
  { date: '2026-12-22', revenueMinor: 2_000, orderCount: 1, unitCount: 1 },
  { date: '2026-12-23', revenueMinor: 0, orderCount: 0, unitCount: 0 },
  { date: '2026-12-24', revenueMinor: 58_000, orderCount: 14, unitCount: 16 },
];

it.each([
  { actionName: 'increment', expectedText: 'Tue 22 Dec: €20.00 from 1 order' },
  {
    actionName: 'decrement',
    expectedText: 'Thu 24 Dec: €580.00 from 14 orders',
  },
])(
  'reads "$expectedText" after a screen reader\'s first $actionName',
  async ({ actionName, expectedText }) => {
    await renderComponent(
      <SalesChart dailySales={DAILY_SALES} currency="EUR" />,
    );

    fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: expectedText,
    });
  },
);
