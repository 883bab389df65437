import { screen } from '@testing-library/react-native';

import { FAN_ORDER } from '../../../../tests/support/orderResponses';
import { renderComponent } from '../../../../tests/support/renderComponent';
import { OrderTotals } from './OrderTotals';

it('shows the items before the discount, so that the lines add up', async () => {
  await renderComponent(
    <OrderTotals
      totals={{ ...FAN_ORDER.totals, subtotalMinor: 2000, discountMinor: 500 }}
    />,
  );

  expect(
    await screen.findByLabelText('Items (before VAT): €25.00'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Discount: -€5.00')).toBeOnTheScreen();
});
