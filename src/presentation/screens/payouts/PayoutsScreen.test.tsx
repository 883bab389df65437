import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../tests/support/FakeApiServer';
import {
  buildPayout,
  buildPayoutBalance,
  buildPayoutOverview,
} from '../../../../tests/support/payoutResponses';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type {
  CreatorPayout,
  PayoutOverview,
} from '../../../data/api/generated/types';
import { PayoutAccountScreen } from './PayoutAccountScreen';
import { PayoutsScreen } from './PayoutsScreen';

const Stack = createNativeStackNavigator();

function renderPayouts(
  overview: Partial<PayoutOverview> = {},
  payouts: CreatorPayout[] = [],
) {
  return renderComponent(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Payouts" component={PayoutsScreen} />
      <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
    </Stack.Navigator>,
    {
      role: 'creator',
      handlers: {
        'GET /payouts/overview': () => ({
          body: buildPayoutOverview(overview),
        }),
        'GET /payouts': () => ({ body: { items: payouts, nextCursor: null } }),
        'POST /payouts': () => ({ status: 201, body: buildPayout() }),
      },
    },
  );
}

it('lists the date on which pending earnings clear', async () => {
  const balance = buildPayoutBalance({
    pendingMinor: 2500,
    pendingAmounts: [
      {
        status: 'in_return_window',
        amountMinor: 2500,
        clearsAt: '2025-03-15T12:00:00Z',
      },
    ],
  });
  const { user } = await renderPayouts({ balances: [balance] });

  await user.pressButton(/^€25.00 pending/);

  expect(
    await screen.findByLabelText('Clears on 15 Mar 2025: €25.00'),
  ).toBeOnTheScreen();
});

it('requests a payout in the currency of the chosen balance', async () => {
  const { user, server } = await renderPayouts({
    balances: [buildPayoutBalance(), buildPayoutBalance({ currency: 'USD' })],
  });

  await user.pressButton('Request payout in USD');
  await user.pressButton('Yes, pay out');
  await screen.findByText(/^Payout of .* requested/);

  expect(server.getRequests('POST /payouts')).toMatchObject([
    { body: { currency: 'USD' } },
  ]);
});

it('confirms the payable amount rather than the rounded balance', async () => {
  const { user } = await renderPayouts({
    balances: [
      buildPayoutBalance({
        currency: 'HUF',
        availableMinor: 100_060,
        payableMinor: 100_000,
      }),
    ],
  });

  await user.pressButton('Request payout in HUF');

  expect(await screen.findByText('Pay out HUF 1,000?')).toBeOnTheScreen();
});

it("shows the server's reason for refusing a payout", async () => {
  const { user, server } = await renderPayouts();
  server.handlers['POST /payouts'] = () =>
    buildErrorResponse(409, { message: 'Payouts are paused.' });

  await user.pressButton('Request payout in EUR');
  await user.pressButton('Yes, pay out');

  expect(await screen.findByText('Payouts are paused.')).toBeOnTheScreen();
});

it('opens the account setup for a payout without an account', async () => {
  const { user } = await renderPayouts({
    account: null,
    balances: [buildPayoutBalance({ refusal: 'payout_account_required' })],
  });

  await user.pressButton('Request payout in EUR');

  expect(await screen.findByLabelText('IBAN')).toBeOnTheScreen();
});

it('starts the account setup with PayPal if bank payouts are unavailable', async () => {
  const { user } = await renderPayouts({ availableMethods: ['paypal'] });

  await user.pressButton(/^Payout account/);

  expect(await screen.findByLabelText('PayPal email')).toBeOnTheScreen();
});

it('offers no payout of a negative balance', async () => {
  await renderPayouts({
    balances: [
      buildPayoutBalance({
        availableMinor: -2500,
        refusal: 'negative_balance',
      }),
    ],
  });

  await screen.findByLabelText('Available in EUR: -€25.00');

  expect(
    screen.queryByRole('button', { name: 'Request payout in EUR' }),
  ).toBeNull();
});

it('disables the payout request while offline', async () => {
  const { device } = await renderPayouts();
  const button = await screen.findByRole('button', {
    name: 'Request payout in EUR',
  });

  await act(async () => device.connectivity.setConnected(false));

  expect(button).toBeDisabled();
});

it('shows why a payout failed', async () => {
  await renderPayouts({}, [
    buildPayout({
      status: 'failed',
      failureReason: 'The bank account is closed.',
    }),
  ]);

  expect(
    await screen.findByText('The bank account is closed.'),
  ).toBeOnTheScreen();
});
