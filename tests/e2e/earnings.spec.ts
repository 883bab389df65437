import { signInAccount } from '../support/accounts';
import { pressButton } from '../support/browser/actions';
import {
  CARD_NUMBERS,
  checkOutProduct,
  enterShippingAddress,
  submitCard,
} from '../support/browser/checkout';
import { expect, test } from '../support/browser/fixtures';
import { createCreator, createProduct } from '../support/testData';

test('a sale leads to an invoice that the fan opens from My Orders', async ({
  openApp,
}) => {
  const creator = await createCreator();
  const product = await createProduct(creator);
  const page = await openApp({
    account: await signInAccount('fan'),
    path: `/s/${creator.shop.slug}/p/${product.id}`,
  });
  await checkOutProduct(page);
  await enterShippingAddress(page);
  await pressButton(page, /^Buy now/);
  await submitCard(page, CARD_NUMBERS.approved);

  await pressButton(page, 'Go to My Orders');
  await pressButton(page, /Paid · Harbor Tee/);
  await pressButton(page, 'View invoice');

  await expect(page.getByTitle(/\d{4}-\d+\.pdf$/)).toBeVisible();
});

// Earnings clear 14 days after delivery, so only a seeded shop has an available balance.
test("a creator's available balance becomes a paid payout", async ({
  openApp,
}) => {
  const creator = await signInAccount('creator', 'creator@example.com');
  const page = await openApp({ account: creator });
  await pressButton(page, 'Payouts');
  const amount = await page
    .getByLabel(/^Available in EUR/)
    .getByText('€')
    .innerText();

  await pressButton(page, 'Request payout in EUR');
  await pressButton(page, 'Yes, pay out');

  await expect(page.getByLabel(`${amount} · Paid`)).toContainText(
    'DE•• •••• 3000',
  );
  await expect(page.getByLabel('Available in EUR: €0.00')).toBeVisible();
});
