import { signInSeededAccount } from '../support/accounts';
import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
} from '../support/browser/actions';
import { test } from '../support/browser/fixtures';
import {
  buildPayout,
  buildPayoutBalance,
  buildPayoutOverview,
} from '../support/payoutResponses';
import { createCreator } from '../support/testData';
import { getServerUrls } from '../support/testServer';
import { captureScreen } from './captureScreen';

test('payouts', async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('creator'),
    path: '/open/payouts',
  });
  await expectText(page, 'Payout history');
  await captureScreen(page, 'payouts');

  await pressButton(page, /^€.* pending/);
  await captureScreen(page, 'payouts-pending');

  await pressButton(page, 'Close');
  await pressButton(page, 'Request payout in EUR');
  await captureScreen(page, 'payouts-confirmation');

  await pressButton(page, 'Not now');
  await pressButton(page, /^Payout account/);
  await captureScreen(page, 'payouts-account');

  await pressButton(page, 'Back');
  await pressButton(page, /^Statement/);
  await captureScreen(page, 'payouts-statement');

  await page
    .getByRole('button', { name: /^Sale #/ })
    .first()
    .click();
  await captureScreen(page, 'payouts-statement-entry');
});

test('payouts of a new shop', async ({ openApp }) => {
  const page = await openApp({
    account: await createCreator(),
    path: '/open/payouts',
  });
  await expectText(page, 'No payouts yet');
  await captureScreen(page, 'payouts-empty');

  await pressButton(page, /^Statement/);
  await captureScreen(page, 'payouts-statement-empty');

  await pressButton(page, 'Back');
  await pressButton(page, /^Payout account/);
  await fillField(page, 'Account holder', 'Maya Lindner');
  await fillField(page, 'IBAN', 'DE88 3704 0044 0532 0130 00');
  await pressButton(page, 'Email me a code');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'payouts-account-invalid');

  await chooseOption(page, /^PayPal/);
  await fillField(page, 'PayPal email', 'maya@example.com');
  await pressButton(page, 'Email me a code');
  await fillField(page, '6-digit code', '482');
  await captureScreen(page, 'payouts-account-code');
});

test('payout failures', async ({ openApp }) => {
  const { apiUrl } = getServerUrls();
  const page = await openApp({
    account: await signInSeededAccount('creator'),
  });
  const items = [
    buildPayout(),
    buildPayout({
      id: 'payout-2',
      status: 'failed',
      failureReason: 'This PayPal account is locked.',
    }),
  ];
  await page.route(`${apiUrl}/payouts`, route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.route(`${apiUrl}/payouts/overview`, route =>
    route.fulfill({ status: 500 }),
  );
  await pressButton(page, 'Payouts');
  await expectText(page, "This didn't load");
  await captureScreen(page, 'payouts-error');

  const balances = [
    buildPayoutBalance({ availableMinor: 12_345_678 }),
    buildPayoutBalance({ currency: 'JPY' }),
  ];
  await page.route(`${apiUrl}/payouts/overview`, route =>
    route.fulfill({ json: buildPayoutOverview({ balances }) }),
  );
  await page.goto('/open/payouts');
  await expectText(page, 'Failed');
  await captureScreen(page, 'payouts-failed');
});
