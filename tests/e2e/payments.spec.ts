import { expectText, pressButton, pressTab } from '../support/browser/actions';
import {
  CARD_NUMBERS,
  choosePaymentMethod,
  openCheckout,
  pressWebViewButton,
  submitCard,
  submitSepaMandate,
} from '../support/browser/checkout';
import { test } from '../support/browser/fixtures';

test('a fan pays by card with 3-D Secure, and Back skips the finished checkout', async ({
  openApp,
}) => {
  const page = await openCheckout(openApp);

  await pressButton(page, /^Buy now/);
  await submitCard(page, CARD_NUMBERS.threeDSecure);
  await pressWebViewButton(page, 'Pass the check');
  await expectText(page, 'Order confirmed');

  await pressButton(page, 'Back');
  await expectText(page, 'Add to cart');
});

test('a fan pays by SEPA direct debit', async ({ openApp }) => {
  const page = await openCheckout(openApp);

  await choosePaymentMethod(page, /^SEPA/);
  await pressButton(page, 'Continue to bank details');
  await submitSepaMandate(page, 'de89 3704 0044 0532 0130 00');
  await expectText(page, 'Order confirmed');

  await pressButton(page, 'Go to My Orders');
  await pressTab(page, 'Cart');
  await expectText(page, 'Your cart is empty');
});

test('a decline shows its reason and keeps the cart for another card', async ({
  openApp,
}) => {
  const page = await openCheckout(openApp);

  await pressButton(page, /^Buy now/);
  await submitCard(page, CARD_NUMBERS.insufficientFunds);
  await expectText(page, 'The card has insufficient funds.');

  await pressButton(page, 'Try again');
  await expectText(page, 'Harbor Tee');
  await pressButton(page, /^Buy now/);
  await submitCard(page, CARD_NUMBERS.approved);
  await expectText(page, 'Order confirmed');
});
