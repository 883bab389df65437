import { signInAccount } from '../support/accounts';
import {
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import {
  applyDiscountCode,
  CARD_NUMBERS,
  checkOutProduct,
  enterShippingAddress,
  submitCard,
} from '../support/browser/checkout';
import { test } from '../support/browser/fixtures';
import { fillProduct } from '../support/browser/productEditor';
import { createCreator } from '../support/testData';

// Long enough to publish the product and open its page on a busy machine.
const RELEASE_DELAY_MS = 20_000;

test('a fan waits for a scheduled release and buys with a discount code', async ({
  openApp,
  timezoneId,
}) => {
  const creator = await createCreator();
  const creatorPage = await openApp({ account: creator });
  const fanPage = await openApp({ account: await signInAccount('fan') });

  await test.step('the creator adds a discount code', async () => {
    await pressTab(creatorPage, 'Products');
    await pressButton(creatorPage, 'Discount codes');
    await pressButton(creatorPage, 'New code');
    await fillField(creatorPage, 'Code', 'EARLY');
    await fillField(creatorPage, 'Percent off', '25');
    await pressButton(creatorPage, 'Create code');
    await expectText(creatorPage, 'Active');
    await pressButton(creatorPage, 'Back');
  });

  await test.step('the creator schedules a numbered edition', async () => {
    await pressButton(creatorPage, 'Add a product');
    await fillProduct(creatorPage, 'Midnight LP');
    await pressButton(creatorPage, /^Make it a drop/);
    await fillField(creatorPage, 'Edition size', '5');
    await pressButton(creatorPage, /^Release time/);
    // Swedish notation is ISO 8601 with a space.
    const releaseTime = new Date(Date.now() + RELEASE_DELAY_MS)
      .toLocaleString('sv', { timeZone: timezoneId })
      .replace(' ', 'T')
      // The input accepts only its normalized form, which omits 0 seconds.
      .replace(/:00$/, '');
    await creatorPage.getByLabel('Date and time').fill(releaseTime);
    await pressButton(creatorPage, 'Set');
    await pressButton(creatorPage, 'Publish');
    await creatorPage.getByRole('button', { name: /^Midnight LP/ }).waitFor();
  });

  await test.step('the fan waits on the product page', async () => {
    await fanPage.goto(`/s/${creator.shop.slug}`);
    await pressButton(fanPage, /^Midnight LP/);
    await expectText(fanPage, 'On sale in');
    await fanPage
      .getByRole('button', { name: 'Add to cart' })
      .waitFor({ timeout: 2 * RELEASE_DELAY_MS });
  });

  await test.step('the fan buys with the code', async () => {
    await checkOutProduct(fanPage);
    await enterShippingAddress(fanPage);
    await applyDiscountCode(fanPage, 'early');
    await pressButton(fanPage, 'Buy now · €25.22');
    await submitCard(fanPage, CARD_NUMBERS.approved);
    await expectText(fanPage, 'No. 1 of 5');
  });
});
