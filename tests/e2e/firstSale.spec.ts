import type { Page } from '@playwright/test';

import { generateEmail, readEmailedCode } from '../support/accounts';
import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import {
  checkOutProduct,
  choosePaymentMethod,
  enterShippingAddress,
  fillAddress,
  pressWebViewButton,
} from '../support/browser/checkout';
import { test } from '../support/browser/fixtures';
import { fillProduct } from '../support/browser/productEditor';
import { RETURN_ADDRESS, TRACKING } from '../support/testData';

async function signUp(page: Page) {
  const email = generateEmail();
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await fillField(page, '6-digit code', await readEmailedCode(email));
}

test('a creator lists a product, a guest buys it, and the creator ships it', async ({
  openApp,
}) => {
  const slug = `paper-comets-${Date.now()}`;
  const creatorPage = await openApp();

  await test.step('the creator signs up and opens a shop', async () => {
    await chooseOption(creatorPage, "I'm a creator");
    await signUp(creatorPage);
    await fillField(creatorPage, 'Shop name', 'Paper Comets');
    await fillField(creatorPage, 'Shop link', slug);
    await fillAddress(creatorPage, RETURN_ADDRESS);
    await pressButton(creatorPage, 'Open my shop');
  });

  await test.step('the creator publishes a product', async () => {
    await pressButton(creatorPage, 'Add a product');
    await fillProduct(creatorPage, 'Comet LP');
    await pressButton(creatorPage, 'Publish');
    await pressTab(creatorPage, 'Orders');
  });

  const fanPage = await openApp({ path: `/s/${slug}` });

  await test.step('a guest signs up at the checkout and pays with PayPal', async () => {
    await pressButton(fanPage, /^Comet LP/);
    await checkOutProduct(fanPage);
    await signUp(fanPage);
    await enterShippingAddress(fanPage);
    await choosePaymentMethod(fanPage, /^PayPal/);
    await pressButton(fanPage, 'Buy now · €31.17');
    await pressWebViewButton(fanPage, 'Approve');
    await expectText(fanPage, 'Order confirmed');
  });

  await test.step('the creator ships the order', async () => {
    await pressButton(creatorPage, /Comet LP/);
    await pressButton(creatorPage, 'Mark shipped');
    await pressButton(creatorPage, 'Carrier: Choose');
    await chooseOption(creatorPage, /^DHL$/);
    await fillField(creatorPage, 'Tracking number', TRACKING.trackingNumber);
    await pressButton(creatorPage, 'Confirm shipment');
    await expectText(creatorPage, 'Marked as shipped');
  });

  await test.step('the fan tracks the order', async () => {
    await pressButton(fanPage, 'Go to My Orders');
    await pressButton(fanPage, /Shipped · Comet LP/);
    await expectText(fanPage, TRACKING.trackingNumber);
  });
});
