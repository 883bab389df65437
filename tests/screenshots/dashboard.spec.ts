import type { Page } from '@playwright/test';

import { signInAccount, signInSeededAccount } from '../support/accounts';
import { expectText, pressButton, pressTab } from '../support/browser/actions';
import { test } from '../support/browser/fixtures';
import { createCreator, createProduct } from '../support/testData';
import { captureScreen } from './captureScreen';

const LONG_SHOP_NAME = 'The Midnight Harbor Lights Orchestra 🌙🎻';
const LONG_TITLE =
  'Hand-numbered tour poster on recycled cotton paper, signed by the band 🎸';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name })
    .evaluate(heading => heading.scrollIntoView());
}

test('dashboard', async ({ openApp }) => {
  const page = await openApp({ account: await signInSeededAccount('creator') });
  await expectText(page, '● Live');
  await captureScreen(page, 'dashboard');

  await page.getByRole('slider').click();
  await expectText(page, /^\d+ orders?$/);
  await captureScreen(page, 'dashboard-selected-day');

  await page.context().setOffline(true);
  await expectText(page, 'Offline');
  await captureScreen(page, 'dashboard-offline');
});

test('analytics', async ({ openApp }) => {
  const page = await openApp({ account: await signInSeededAccount('creator') });
  await pressButton(page, 'Analytics');
  await captureScreen(page, 'analytics');

  await pressButton(page, '7 days');
  await captureScreen(page, 'analytics-7-days');
  await pressButton(page, '90 days');
  await captureScreen(page, 'analytics-90-days');

  await scrollToHeading(page, 'Top products');
  await captureScreen(page, 'analytics-breakdowns');
  await scrollToHeading(page, 'Running out');
  await captureScreen(page, 'analytics-audience');
});

test('share', async ({ openApp }) => {
  const page = await openApp({
    account: await createCreator({ displayName: LONG_SHOP_NAME }),
  });
  await pressButton(page, 'Share');
  await captureScreen(page, 'share');

  await scrollToHeading(page, 'A link for each channel');
  await captureScreen(page, 'share-channels');
});

test('share a product', async ({ openApp }) => {
  const creator = await createCreator();
  await createProduct(creator, { title: LONG_TITLE });
  const page = await openApp({ account: creator });
  await pressTab(page, 'Products');
  await pressButton(page, /^Actions for/);
  await pressButton(page, 'Share');
  await expectText(page, 'Share product');
  await captureScreen(page, 'share-product');
});

test('new shop', async ({ openApp }) => {
  const creator = await createCreator({ displayName: LONG_SHOP_NAME });
  const page = await openApp({ account: creator });
  await expectText(page, '● Live');
  await captureScreen(page, 'dashboard-empty');

  await createProduct(creator, { title: LONG_TITLE, stock: 2 });
  await expectText(page, '2 of 4 done');
  await captureScreen(page, 'dashboard-checklist');

  await pressButton(page, 'Analytics');
  await captureScreen(page, 'analytics-empty');
  await scrollToHeading(page, 'Top products');
  await captureScreen(page, 'analytics-empty-breakdowns');
});

test('suspended shop', async ({ openApp }) => {
  const creator = await createCreator();
  await createProduct(creator);
  const staff = await signInAccount('staff');
  await staff.api.request('put', '/staff/shops/{shop_id}/suspension', {
    path: { shop_id: creator.shop.id },
    body: { reason: "The shop sells another artist's designs." },
  });
  const page = await openApp({ account: creator });
  await expectText(page, /Your shop was suspended/);
  await captureScreen(page, 'dashboard-suspended');
});

test('server errors', async ({ openApp }) => {
  const page = await openApp({ account: await createCreator() });
  await expectText(page, 'List your first product');
  await page.route(/\/(dashboard|stats\?.*)$/, route =>
    route.fulfill({ status: 503 }),
  );
  await pressButton(page, 'Analytics');
  await expectText(page, "This didn't load");
  await captureScreen(page, 'analytics-error');

  await page.addInitScript(() => localStorage.removeItem('queryCache'));
  await page.goto('/');
  await expectText(page, "This didn't load");
  await captureScreen(page, 'dashboard-error');
});
