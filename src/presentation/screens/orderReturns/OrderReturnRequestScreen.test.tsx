import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { buildFanOrderHandlers } from '../../../../tests/support/orderResponses';
import { renderComponent } from '../../../../tests/support/renderComponent';
import { OrderReturnRequestScreen } from './OrderReturnRequestScreen';

function ScreenWithRoute() {
  return (
    <OrderReturnRequestScreen
      navigation={useNavigation()}
      route={{
        key: 'return',
        name: 'OrderReturnRequest',
        params: { orderId: 'order-1' },
      }}
    />
  );
}

function renderReturnOfTwoUnits() {
  return renderComponent(<ScreenWithRoute />, {
    handlers: buildFanOrderHandlers(),
  });
}

it('caps the quantity at the returnable units', async () => {
  const { user } = await renderReturnOfTwoUnits();

  await user.pressButton(/^Increase quantity/);

  expect(screen.getByText('You can return up to 2.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity 2')).toBeOnTheScreen();
});

it('cannot continue without a selected unit', async () => {
  const { user } = await renderReturnOfTwoUnits();

  await user.pressButton(/^Decrease quantity/);
  await user.pressButton(/^Decrease quantity/);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('lists the selection for confirmation before it sends the withdrawal', async () => {
  const { user, server } = await renderReturnOfTwoUnits();

  await user.pressButton('Continue');

  expect(await screen.findByText(/Sunrise Tee · L × 2$/)).toBeOnTheScreen();
  expect(server.getRequests('POST /orders/order-1/withdraw')).toEqual([]);
});
