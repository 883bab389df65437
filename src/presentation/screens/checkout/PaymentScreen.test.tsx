import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  type Handlers,
} from '../../../../tests/support/FakeApiServer';
import {
  buildPayment,
  navigateWebView,
  renderCheckout,
} from '../../../../tests/support/renderCheckout';
import { buildLine, SHOP } from '../../../../tests/support/storefrontFixtures';
import type { PaymentState } from '../../../data/api/generated/types';
import { addCartLine, selectCartItemCount } from '../../redux/cartSlice';

const CONFIRM = 'POST /orders/order-1/confirm';
const ABANDON = 'POST /orders/order-1/abandon';
const { returnUrl, cancelUrl } = buildPayment();

function createPaymentHandler(overrides: Partial<PaymentState>) {
  return () => ({ body: buildPayment(overrides) });
}

async function renderPayment(handlers: Handlers = {}) {
  const rendered = await renderCheckout(handlers);
  await rendered.user.pressButton(/^Buy now/);
  await screen.findByLabelText('Web page');
  return rendered;
}

it("counts the reservation down on the server's clock", async () => {
  await renderPayment({
    'POST /orders': createPaymentHandler({
      serverTime: '2020-01-01T12:00:00Z',
      expiresAt: '2020-01-01T12:10:59Z',
    }),
  });

  expect(screen.getByText(/^Held for 10 min/)).toBeOnTheScreen();
});

it('shows the result when the reservation expires', async () => {
  const { user } = await renderCheckout({
    'POST /orders': createPaymentHandler({
      serverTime: '2020-01-01T12:29:59.8Z',
    }),
    [CONFIRM]: createPaymentHandler({
      status: 'failed',
      failureReason: 'Too late.',
    }),
  });

  await user.pressButton(/^Buy now/);

  expect(await screen.findByText('Too late.')).toBeOnTheScreen();
});

it("does not load a page that is neither PayPal's nor ours", async () => {
  const { device } = await renderPayment();

  expect(await navigateWebView(device, 'https://other.example/')).toBe(false);
});

it('abandons the payment at the cancel URL', async () => {
  const { device, server } = await renderPayment({
    [ABANDON]: createPaymentHandler({ status: 'failed' }),
  });

  await navigateWebView(device, cancelUrl);
  await screen.findByRole('button', { name: /^Buy now/ });

  expect(server.getRequests(ABANDON)).toHaveLength(1);
});

it('goes back after asking, even if abandoning fails', async () => {
  const { user } = await renderPayment({
    [ABANDON]: () => buildErrorResponse(503),
  });

  await user.pressButton('Back');
  await user.pressButton('Cancel payment');

  expect(
    await screen.findByRole('button', { name: /^Buy now/ }),
  ).toBeOnTheScreen();
});

it('shows the order if it was paid before the buyer cancelled', async () => {
  const { user } = await renderPayment({
    [ABANDON]: createPaymentHandler({ status: 'paid' }),
  });

  await user.pressButton('Back');
  await user.pressButton('Cancel payment');

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

it('confirms a payment made in the browser when the app returns to the foreground', async () => {
  const { user } = await renderPayment({
    [CONFIRM]: createPaymentHandler({ status: 'paid' }),
  });
  await user.pressButton('Open in browser');

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

it('polls until a slow capture has a result', async () => {
  const { device, server } = await renderPayment({
    [CONFIRM]: createPaymentHandler({ status: 'capturing' }),
  });
  await navigateWebView(device, returnUrl);
  await screen.findByText('This is taking a little longer');

  server.handlers[CONFIRM] = createPaymentHandler({ status: 'paid' });

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

it('warns against paying again while a capture has no result', async () => {
  const { user, device } = await renderPayment({
    [CONFIRM]: createPaymentHandler({ status: 'capturing' }),
  });
  await navigateWebView(device, returnUrl);
  await screen.findByText('This is taking a little longer');

  await user.pressButton('Back');

  expect(
    await screen.findByText('Paying again would place a second order.'),
  ).toBeOnTheScreen();
});

it('keeps the units that were added to the cart during the payment', async () => {
  const { device, runtime } = await renderPayment({
    [CONFIRM]: createPaymentHandler({ status: 'paid' }),
  });
  const line = buildLine({ quantity: 1 });
  await act(async () =>
    runtime.store.dispatch(addCartLine({ shop: SHOP, line })),
  );

  await navigateWebView(device, returnUrl);
  await screen.findByText('Order confirmed');

  expect(selectCartItemCount(runtime.store.getState())).toBe(1);
});
