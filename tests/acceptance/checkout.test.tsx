import { fireEventAsync, screen } from '@testing-library/react-native';
import axios from 'axios';

import type { CreatorProduct } from '../../src/data/api/generated/types';
import { signInAccount, type TestAccount } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { navigateWebView } from '../support/renderCheckout';
import {
  approvePayment,
  createCreator,
  createPendingPayment,
  createProduct,
  NO_RESPONSE_IBAN,
} from '../support/testData';
import { getServerUrls } from '../support/testServer';

type Checkout = Awaited<ReturnType<typeof openCheckout>>;

/** A new fan checks out 1 of the 2 units of a EUR 20.00 product. */
async function openCheckout(postalCode = '10115') {
  const creator = await createCreator();
  const product = await createProduct(creator, { stock: 2, priceMinor: 2000 });
  const fan = await signInAccount('fan');
  const { user, device } = await renderApp({
    account: fan,
    linkPath: `s/${creator.shop.slug}/p/${product.id}`,
  });
  await user.pressButton('Add to cart');
  await user.pressButton('View cart');
  await user.pressButton(/^Check out/);
  await user.pressButton('Continue to address');
  await user.fillField('Full name', 'Erika Mustermann');
  await user.fillField('Street and number', 'Beispielstraße 12');
  await user.fillField('City', 'Berlin');
  await user.fillField('Postal code', postalCode);
  await user.pressButton('Use this address');
  return { user, device, creator, product, fan };
}

async function payBySepa({ user }: Checkout, iban: string) {
  await user.pressButton(/^Card/);
  await user.chooseOption(/SEPA direct debit/);
  await user.pressButton('Continue to bank details');
  await user.fillField('IBAN', iban);
  await fireEventAsync(
    screen.getByLabelText('I accept this mandate'),
    'valueChange',
    true,
  );
  await user.pressButton(/^Buy now/);
}

async function approveCard({ user, fan }: Checkout) {
  await user.pressButton(/^Buy now/);
  await screen.findByLabelText('Web page');
  const payment = await fetchLatestPayment(fan);
  await approvePayment(payment);
  return payment;
}

async function fetchLatestOrder({ api }: TestAccount) {
  const { items } = await api.request('get', '/orders');
  return api.request('get', '/orders/{order_id}', {
    path: { order_id: items[0]!.id },
  });
}

async function fetchLatestPayment(fan: TestAccount) {
  const order = await fetchLatestOrder(fan);
  return fan.api.request('get', '/orders/{order_id}/payment', {
    path: { order_id: order.id },
  });
}

async function fetchStock({ api }: TestAccount, product: CreatorProduct) {
  const { variants } = await api.request('get', '/products/{product_id}', {
    path: { product_id: product.id },
  });
  return variants[0]!.stock;
}

it('acceptance 4: a card purchase is paid, lowers the stock and opens an order', async () => {
  const checkout = await openCheckout();
  const { creator, device, fan, product } = checkout;

  const payment = await approveCard(checkout);
  await navigateWebView(device, payment.returnUrl);
  await screen.findByText('Order confirmed');

  expect(await fetchLatestOrder(fan)).toMatchObject({
    status: 'paid',
    paymentMethod: 'card',
  });
  expect(await fetchStock(creator, product)).toBe(1);
  expect(await creator.api.request('get', '/dashboard')).toMatchObject({
    openOrderCount: 1,
  });
});

it('acceptance 6: an order in USD has the converted subtotal and saves the rate', async () => {
  const checkout = await openCheckout();
  await checkout.user.pressButton('Currency: EUR');
  await checkout.user.fillField('Search', 'USD');
  await checkout.user.chooseOption(/USD/);
  await screen.findByLabelText('Items (before VAT): $22.00');

  await approveCard(checkout);

  expect((await fetchLatestOrder(checkout.fan)).totals).toMatchObject({
    currency: 'USD',
    subtotalMinor: 2200,
    fxRate: 1.1,
  });
});

it('acceptance 7: the SEPA timeout fails the order and releases its stock', async () => {
  const checkout = await openCheckout();
  const { creator, fan, product } = checkout;
  await payBySepa(checkout, NO_RESPONSE_IBAN);
  await screen.findByText('Order placed');
  const { orderId, expiresAt } = await fetchLatestPayment(fan);
  expect(await fetchStock(creator, product)).toBe(1);

  await axios.post(`${getServerUrls().inboxUrl}/orders/${orderId}/expire`, {
    now: expiresAt,
  });
  await screen.findByText("The direct debit didn't reach us in time.");

  expect((await fetchLatestOrder(fan)).status).toBe('failed');
  expect(await fetchStock(creator, product)).toBe(2);
});

it("flags a postal code that breaks the country's rules", async () => {
  await openCheckout('101');

  expect(await screen.findByText(/^Enter a code like \d{5}/)).toBeOnTheScreen();
});

it('flags an IBAN with a typo', async () => {
  await payBySepa(await openCheckout(), 'DE89 3704 0044 0532 0130 01');

  expect(await screen.findByText(/This IBAN isn't valid/)).toBeOnTheScreen();
});

it('stores neither the address nor the IBAN on the device', async () => {
  const checkout = await openCheckout();

  await payBySepa(checkout, NO_RESPONSE_IBAN);
  await screen.findByText('Order placed');

  const storedText = checkout.device.readStoredText();
  expect(storedText).not.toContain('Beispielstraße');
  expect(storedText).not.toContain(NO_RESPONSE_IBAN);
});

it('empties the cart when the payment was approved while the app was closed', async () => {
  const { user, device, fan } = await openCheckout();
  await user.pressButton(/^Buy now/);
  await user.pressButton('Open in browser');
  await screen.unmountAsync();
  await approvePayment(await fetchLatestPayment(fan));

  const restarted = await renderApp({ device });
  await restarted.user.pressTab(/Cart/);

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

it("shows the result when the return page's link launches the app", async () => {
  const fan = await signInAccount('fan');
  const product = await createProduct(await createCreator());
  const payment = await createPendingPayment(fan, product);
  await approvePayment(payment);

  await renderApp({
    account: fan,
    linkPath: `open/payments/${payment.orderId}`,
  });

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});
