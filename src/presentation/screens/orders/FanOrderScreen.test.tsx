import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { buildFanOrderHandlers } from '../../../../tests/support/orderResponses';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type { FanOrder } from '../../../data/api/generated/types';
import { FanOrderScreen } from './FanOrderScreen';

function ScreenWithRoute() {
  return (
    <FanOrderScreen
      navigation={useNavigation()}
      route={{
        key: 'order',
        name: 'FanOrder',
        params: { orderId: 'order-1' },
      }}
    />
  );
}

async function renderOrder(overrides: Partial<FanOrder>) {
  await renderComponent(<ScreenWithRoute />, {
    handlers: buildFanOrderHandlers(overrides),
  });
  await screen.findByText('Order #1046');
}

it('offers to continue a pending card payment', async () => {
  await renderOrder({ status: 'pending_payment', paymentMethod: 'card' });

  expect(
    screen.getByRole('button', { name: 'Continue payment' }),
  ).toBeOnTheScreen();
});

it('does not offer to continue a pending direct debit', async () => {
  await renderOrder({ status: 'pending_payment', paymentMethod: 'sepa' });

  expect(
    screen.queryByRole('button', { name: 'Continue payment' }),
  ).not.toBeOnTheScreen();
});

it('shows why the payment failed', async () => {
  await renderOrder({
    status: 'failed',
    paymentFailureReason: 'Your card has expired.',
  });

  expect(screen.getByText('Your card has expired.')).toBeOnTheScreen();
});
