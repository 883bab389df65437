import { signInSeededAccount } from '../support/accounts';
import { pressButton } from '../support/browser/actions';
import {
  CARD_NUMBERS,
  openCheckout,
  submitCard,
} from '../support/browser/checkout';
import { expect, test } from '../support/browser/fixtures';

test('a sale leads to an invoice that the fan opens from My Orders', async ({
  openApp,
}) => {
  const page = await openCheckout(openApp);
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
  const creator = await signInSeededAccount('creator');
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
