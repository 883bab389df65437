import { signInAccount } from '../support/accounts';
import { expectText, fillField, pressButton } from '../support/browser/actions';
import {
  CARD_NUMBERS,
  checkOutProduct,
  enterShippingAddress,
  submitCard,
} from '../support/browser/checkout';
import { expect, type OpenApp, test } from '../support/browser/fixtures';
import { createCreator, createProduct } from '../support/testData';

/** Opens the creator's Dashboard and, on a second device, their shop as a fan. */
async function openCreatorAndFanApps(openApp: OpenApp) {
  const creator = await createCreator();
  await createProduct(creator, { title: 'Harbor Tee', priceMinor: 2000 });
  const creatorPage = await openApp({ account: creator });
  const fanPage = await openApp({
    account: await signInAccount('fan'),
    path: `/s/${creator.shop.slug}`,
  });
  await expectText(creatorPage, '● Live');
  return { creatorPage, fanPage };
}

test("a purchase reaches the creator's Dashboard without a reload", async ({
  openApp,
}) => {
  const { creatorPage, fanPage } = await openCreatorAndFanApps(openApp);

  await pressButton(fanPage, /^Harbor Tee/);
  await checkOutProduct(fanPage);
  await enterShippingAddress(fanPage);
  await pressButton(fanPage, /^Buy now/);
  await submitCard(fanPage, CARD_NUMBERS.approved);
  await expectText(fanPage, 'Order confirmed');

  await expect(creatorPage.getByLabel('Open orders: 1')).toBeVisible();
  await expect(creatorPage.getByLabel('Revenue today: €20.00')).toBeVisible();
});

test('a reply reaches the fan without a reload', async ({ openApp }) => {
  const { creatorPage, fanPage } = await openCreatorAndFanApps(openApp);
  await pressButton(fanPage, 'Message');
  await fillField(fanPage, 'Your message', 'Does the tee run small?');
  await pressButton(fanPage, 'Send');

  await pressButton(creatorPage, 'Unread: 1');
  await pressButton(creatorPage, /Does the tee run small/);
  await fillField(creatorPage, 'Your message', 'No, take your usual size.');
  await pressButton(creatorPage, 'Send');

  await expectText(fanPage, 'No, take your usual size.');
});
