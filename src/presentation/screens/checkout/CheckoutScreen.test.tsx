import { act, screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  type FakeApiServer,
} from '../../../../tests/support/FakeApiServer';
import {
  buildCheckoutQuote,
  buildPayment,
  renderCheckout,
} from '../../../../tests/support/renderCheckout';

function countIdempotencyKeys(server: FakeApiServer) {
  const keys = server
    .getRequests('POST /orders')
    .map(request => request.headers['idempotency-key']);
  return { requestCount: keys.length, keyCount: new Set(keys).size };
}

it('reuses the idempotency key after a lost response', async () => {
  const { user, server, device } = await renderCheckout({
    'POST /orders': () => 'disconnect',
  });
  await user.pressButton(/^Buy now/);
  await screen.findByText(/Can't reach Fanfold/);
  server.handlers['POST /orders'] = () => ({ body: buildPayment() });
  await act(async () => device.connectivity.setConnected(true));

  await user.pressButton(/^Buy now/);
  await screen.findByLabelText('Web page');

  expect(countIdempotencyKeys(server)).toEqual({
    requestCount: 2,
    keyCount: 1,
  });
});

it('uses a new idempotency key after a failed payment', async () => {
  const { user, server } = await renderCheckout({
    'POST /orders': () => ({ body: buildPayment({ status: 'failed' }) }),
  });
  await user.pressButton(/^Buy now/);
  await user.pressButton('Try again');

  await user.pressButton(/^Buy now/);
  await screen.findByText("The payment didn't go through");

  expect(countIdempotencyKeys(server)).toEqual({
    requestCount: 2,
    keyCount: 2,
  });
});

it('shows the new total after a 409', async () => {
  const { user, server } = await renderCheckout({
    'POST /orders': () => buildErrorResponse(409),
  });
  await screen.findByText('Buy now · €25.00');
  server.handlers['POST /quotes'] = () => ({
    body: buildCheckoutQuote({ totalMinor: 2700 }),
  });

  await user.pressButton(/^Buy now/);

  expect(await screen.findByText('Buy now · €27.00')).toBeOnTheScreen();
});

it('shows "Only 1 left" when another buyer took the stock', async () => {
  const { user, server } = await renderCheckout({
    'POST /orders': () => buildErrorResponse(409),
  });
  await screen.findByText(/^Buy now/);
  server.handlers['POST /quotes'] = () => ({
    body: buildCheckoutQuote({
      problem: { code: 'insufficient_stock', message: 'Only 1 left' },
    }),
  });

  await user.pressButton(/^Buy now/);

  expect(await screen.findByText('Only 1 left')).toBeOnTheScreen();
});

it('disables a payment method that does not apply, with the reason', async () => {
  const sepaOption = {
    method: 'sepa',
    unavailableReason: 'SEPA works in euros only',
    mandateText: 'Mandate',
  } as const;
  const { user } = await renderCheckout({
    'POST /quotes': () => ({
      body: buildCheckoutQuote({ paymentMethods: [sepaOption] }),
    }),
  });

  await user.pressButton(/^Card/);

  expect(
    await screen.findByRole('radio', { name: /SEPA works in euros only/ }),
  ).toBeDisabled();
});

it('disables buying while offline', async () => {
  const { device } = await renderCheckout();
  await screen.findByText(/^Buy now/);

  await act(async () => device.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: /^Buy now/ })).toBeDisabled();
});
