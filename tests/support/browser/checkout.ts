/** The fan's steps from a product page to a payment. */
import type { Page } from '@playwright/test';

import { signInAccount } from '../accounts';
import { BERLIN_ADDRESS, createCreator, createProduct } from '../testData';
import { chooseOption, fillField, pressButton } from './actions';
import type { OpenApp } from './fixtures';

/** The fake PayPal server's test cards. */
export const CARD_NUMBERS = {
  approved: '4111 1111 1111 1111',
  insufficientFunds: '4000 0000 0000 9995',
  threeDSecure: '4000 0000 0000 3220',
  slow: '4000 0000 0000 0077',
};

export async function checkOutProduct(page: Page): Promise<void> {
  await pressButton(page, 'Add to cart');
  await pressButton(page, 'View cart');
  await pressButton(page, /^Check out/);
}

export async function fillAddress(
  page: Page,
  address = BERLIN_ADDRESS,
): Promise<void> {
  await fillField(page, 'Full name', address.name);
  await fillField(page, 'Street and number', address.line1);
  await fillField(page, 'City', address.city);
  await fillField(page, 'Postal code', address.postalCode);
}

export async function enterShippingAddress(page: Page): Promise<void> {
  await pressButton(page, 'Continue to address');
  await fillAddress(page);
  await pressButton(page, 'Use this address');
}

/** Returns a new fan's page at Checkout, with a new shop's product and an address. */
export async function openCheckout(openApp: OpenApp): Promise<Page> {
  const creator = await createCreator();
  const product = await createProduct(creator);
  const page = await openApp({
    account: await signInAccount('fan'),
    path: `/s/${creator.shop.slug}/p/${product.id}`,
  });
  await checkOutProduct(page);
  await enterShippingAddress(page);
  return page;
}

export async function choosePaymentMethod(
  page: Page,
  name: RegExp,
): Promise<void> {
  await pressButton(page, /^Card, /);
  await chooseOption(page, name);
}

export async function applyDiscountCode(
  page: Page,
  code: string,
): Promise<void> {
  await pressButton(page, 'Add a code');
  await fillField(page, 'Discount code', code);
  await pressButton(page, 'Apply code');
}

function getWebView(page: Page) {
  return page.getByTitle('Web page').contentFrame();
}

export function pressWebViewButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  return getWebView(page).getByRole('button', { name }).click();
}

export async function submitCard(
  page: Page,
  cardNumber: string,
): Promise<void> {
  const webView = getWebView(page);
  await webView.getByLabel('Card number').fill(cardNumber);
  await webView.getByLabel('Expiry date').fill('12 / 99');
  await webView.getByLabel('Security code').fill('123');
  await pressWebViewButton(page, /^Pay /);
}

export async function submitSepaMandate(
  page: Page,
  iban: string,
): Promise<void> {
  await fillField(page, 'IBAN', iban);
  await page.getByRole('switch', { name: 'I accept this mandate' }).check();
  await pressButton(page, /^Buy now/);
}
