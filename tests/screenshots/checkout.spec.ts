import { signInAccount } from '../support/accounts';
import {
  chooseOption,
  chooseSearchedOption,
  expectText,
  fillField,
  pressButton,
} from '../support/browser/actions';
import {
  applyDiscountCode,
  CARD_NUMBERS,
  checkOutProduct,
  choosePaymentMethod,
  enterShippingAddress,
  fillAddress,
  submitCard,
  submitSepaMandate,
} from '../support/browser/checkout';
import { type OpenApp, test } from '../support/browser/fixtures';
import {
  BERLIN_ADDRESS,
  createCreator,
  createProduct,
  createStockedPremiumProduct,
  NO_RESPONSE_IBAN,
} from '../support/testData';
import { captureScreen } from './captureScreen';

/** Buying here would change the seeded shop's figures. */
async function openSeededCheckout(openApp: OpenApp) {
  const page = await openApp({
    account: await signInAccount('fan'),
    path: '/s/run-with-me',
  });
  await pressButton(page, /^Rest Day Mug/);
  await checkOutProduct(page);
  return page;
}

test('checkout', async ({ openApp }) => {
  const page = await openSeededCheckout(openApp);
  await expectText(page, 'Add your address');
  await captureScreen(page, 'checkout-no-address');

  await pressButton(page, 'Continue to address');
  await fillAddress(page, { ...BERLIN_ADDRESS, postalCode: '101' });
  await pressButton(page, 'Use this address');
  await expectText(page, 'Enter a code like');
  await captureScreen(page, 'checkout-address');

  await fillField(page, 'Postal code', '10115');
  await pressButton(page, 'Use this address');
  await expectText(page, 'Buy now');
  await captureScreen(page, 'checkout');

  await applyDiscountCode(page, 'WINTER');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'checkout-discount-error');
  await pressButton(page, 'Close');

  await choosePaymentMethod(page, /^SEPA/);
  await pressButton(page, /^Currency/);
  await chooseSearchedOption(page, 'USD');
  await expectText(page, 'SEPA works in euros only');
  await captureScreen(page, 'checkout-method-unavailable');

  await pressButton(page, /^SEPA/);
  await captureScreen(page, 'checkout-methods');

  await chooseOption(page, /^Card/);
  await page.context().setOffline(true);
  await captureScreen(page, 'checkout-offline');
});

test('card payment', async ({ openApp }) => {
  const creator = await createCreator();
  const product = await createProduct(creator, {
    title:
      'First Light 🌅 signed double LP, midnight blue anniversary pressing',
    editionSize: 200,
    personalizationPrompt: 'Dedication',
  });
  const page = await openApp({
    account: await signInAccount('fan'),
    path: `/s/${creator.shop.slug}/p/${product.id}`,
  });
  await fillField(page, /Dedication/, 'For Erika, who was there first');
  await checkOutProduct(page);
  await enterShippingAddress(page);
  await pressButton(page, /^Buy now/);
  await expectText(page, 'Held for');
  await captureScreen(page, 'payment');

  await pressButton(page, 'Open in browser');
  await expectText(page, 'Finish paying in your browser');
  await captureScreen(page, 'payment-browser');
  await pressButton(page, 'Pay here instead');

  await pressButton(page, 'Back');
  await captureScreen(page, 'payment-cancel');
  await pressButton(page, 'Keep paying');

  await submitCard(page, CARD_NUMBERS.insufficientFunds);
  await expectText(page, 'insufficient funds');
  await captureScreen(page, 'confirmation-failed');

  await pressButton(page, 'Try again');
  await pressButton(page, /^Buy now/);
  await submitCard(page, CARD_NUMBERS.slow);
  await expectText(page, /Confirming your payment|taking a little longer/);
  await captureScreen(page, 'confirmation-waiting');

  await expectText(page, 'No. 1 of 200');
  await captureScreen(page, 'confirmation');
});

test('SEPA payment of two parcels', async ({ openApp }) => {
  const creator = await createCreator();
  const poster = await createProduct(creator, { title: 'Harbor Poster' });
  const premiumProduct = await createStockedPremiumProduct(creator);
  await creator.api.request('post', '/discount-codes', {
    body: { code: 'WINTER', percent: 10 },
  });
  const page = await openApp({
    account: await signInAccount('fan'),
    path: `/s/${creator.shop.slug}/p/${poster.id}`,
  });
  await pressButton(page, 'Add to cart');
  await expectText(page, 'View cart');
  await page.goto(`/s/${creator.shop.slug}/p/${premiumProduct.id}`);
  await checkOutProduct(page);
  await enterShippingAddress(page);
  await applyDiscountCode(page, 'winter');
  await expectText(page, 'Remove code');
  await choosePaymentMethod(page, /^SEPA/);
  await captureScreen(page, 'checkout-parcels');

  await pressButton(page, 'Continue to bank details');
  await captureScreen(page, 'checkout-mandate');

  await submitSepaMandate(page, NO_RESPONSE_IBAN);
  await expectText(page, 'Order placed');
  await captureScreen(page, 'confirmation-sepa');
});
