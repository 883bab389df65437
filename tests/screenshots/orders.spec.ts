import type { Page } from '@playwright/test';

import { signInAccount, signInSeededAccount } from '../support/accounts';
import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import { test } from '../support/browser/fixtures';
import {
  createCreator,
  createPaidOrder,
  createPendingPayment,
  createProduct,
} from '../support/testData';
import {
  createSale,
  createSaleWithOpenReturn,
  createShippedSale,
} from '../support/testSales';
import { captureScreen } from './captureScreen';

// Chromium's PDF viewer emits no event when it has rendered a page.
const PDF_RENDER_DELAY_MS = 3000;

function openFirstOrder(page: Page, badgeLabel: string) {
  return page
    .getByRole('button', { name: ` · ${badgeLabel} · ` })
    .first()
    .click();
}

async function captureScreenAtText(page: Page, text: string, name: string) {
  await page.getByText(text, { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

async function captureDocument(
  page: Page,
  buttonName: string | RegExp,
  name: string,
) {
  await pressButton(page, buttonName);
  await expectText(page, 'Print or share');
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureScreen(page, name);
  await pressButton(page, 'Back');
}

test('creator orders', async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('creator'),
  });
  await pressTab(page, 'Orders');
  await pressButton(page, /^Delivered$/);
  await captureScreen(page, 'creator-orders-delivered');

  await pressTab(page, 'Dashboard');
  await pressButton(page, /^Open orders/);
  await captureScreen(page, 'creator-orders');

  await pressButton(page, 'Print open orders');
  await captureScreen(page, 'creator-orders-print');
  await captureDocument(page, 'All documents', 'document-open-orders');

  await openFirstOrder(page, 'Premium');
  await captureScreen(page, 'creator-order-premium');
  await pressButton(page, 'Back');

  await openFirstOrder(page, 'To ship');
  await captureScreen(page, 'creator-order');

  await pressButton(page, 'Mark shipped');
  await pressButton(page, 'Confirm shipment');
  await captureScreen(page, 'creator-order-tracking-errors');
  await pressButton(page, 'Close');

  await captureScreenAtText(page, 'Cancel and refund', 'creator-order-end');
  await pressButton(page, 'Cancel and refund');
  await captureScreen(page, 'creator-order-cancel');
});

test('creator without orders', async ({ openApp }) => {
  const page = await openApp({ account: await createCreator() });
  await pressTab(page, 'Orders');
  await captureScreen(page, 'creator-orders-empty');
});

test('personalized edition with a long title', async ({ openApp }) => {
  const creator = await createCreator({
    displayName: 'The Midnight Harbor Lights Orchestra 🎻 Official',
  });
  const product = await createProduct(creator, {
    title:
      'First Light, the signed and hand-numbered tenth anniversary double LP 🌅',
    personalizationPrompt: 'Who is it for?',
    editionSize: 200,
  });
  const fan = await signInAccount('fan');
  const order = await createPaidOrder(fan, product, {
    currency: 'HUF',
    lines: [
      {
        variantId: product.variants[0]!.id,
        quantity: 2,
        personalizationText:
          'For Łukasz, who ran every single mile with me. Happy 40th! 🎉',
      },
    ],
  });
  await createPendingPayment(fan, await createProduct(creator));

  const creatorPage = await openApp({
    account: creator,
    path: `/open/sales/${order.id}`,
  });
  await captureScreenAtText(
    creatorPage,
    'Personalization',
    'creator-order-personalized',
  );

  const page = await openApp({ account: fan });
  await pressTab(page, 'My Orders');
  await captureScreen(page, 'my-orders-long-names');
  await openFirstOrder(page, 'Paid');
  await captureScreen(page, 'my-order-personalized');
  await pressButton(page, 'Back');
  await openFirstOrder(page, 'Payment pending');
  await captureScreen(page, 'my-order-pending');
});

test('my orders', async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('fan'),
  });
  await pressTab(page, 'My Orders');
  await captureScreen(page, 'my-orders');

  await openFirstOrder(page, 'Shipped');
  await captureScreen(page, 'my-order');
  await captureScreenAtText(page, 'Total', 'my-order-end');

  await pressButton(page, 'Mark as received');
  await captureScreen(page, 'my-order-received');
});

test('fan without orders', async ({ openApp }) => {
  const page = await openApp({
    account: await signInAccount('fan'),
    path: '/open/orders/00000000-0000-4000-8000-000000000000',
  });
  await captureScreenAtText(page, "This isn't available", 'my-order-error');

  await pressButton(page, 'Back');
  await pressTab(page, 'My Orders');
  await captureScreen(page, 'my-orders-empty');
});

test('cancellation by the fan', async ({ openApp }) => {
  const { fan, order } = await createSale();
  const page = await openApp({
    account: fan,
    path: `/open/orders/${order.id}`,
  });
  await pressButton(page, /^Cancel order/);
  await captureScreen(page, 'my-order-cancel');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm withdrawal');
  await expectText(page, 'View credit note');
  await captureScreenAtText(page, 'Refunds', 'my-order-cancelled');
  await captureDocument(page, /^View credit note/, 'document-credit-note');
});

test('return by the fan', async ({ openApp }) => {
  const { creator, fan, order } = await createShippedSale({ quantity: 2 });
  const page = await openApp({
    account: fan,
    path: `/open/orders/${order.id}`,
  });
  await pressButton(page, /^Return items/);
  await captureScreen(page, 'return-request');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'return-request-confirm');

  await pressButton(page, 'Confirm withdrawal');
  await captureScreenAtText(page, 'View return label', 'my-order-return');
  await captureDocument(page, 'View return label', 'document-return-label');

  const creatorPage = await openApp({
    account: creator,
    path: `/open/sales/${order.id}`,
  });
  await captureScreenAtText(
    creatorPage,
    'Correct tracking',
    'creator-order-return',
  );
});

test('staff orders', async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('staff'),
  });
  await pressTab(page, 'Orders');
  await captureScreen(page, 'staff-orders');

  await openFirstOrder(page, 'To ship');
  await captureScreen(page, 'staff-order');
  await captureDocument(page, 'Address label', 'document-label');
  await pressButton(page, 'Back');

  await fillField(page, 'Search by order number', '7');
  await captureScreenAtText(
    page,
    'No order with this number',
    'staff-orders-empty',
  );
});

test('staff returns', async ({ openApp }) => {
  const { order } = await createSaleWithOpenReturn();
  const page = await openApp({ account: await signInAccount('staff') });
  await pressTab(page, 'Orders');
  await pressButton(page, 'Returns');
  await captureScreen(page, 'staff-returns');

  await pressButton(page, new RegExp(`^#${order.number} `));
  await captureScreen(page, 'staff-return');

  await pressButton(page, 'Reject');
  await captureScreen(page, 'staff-return-reject');
  await pressButton(page, 'Close');

  await pressButton(page, 'Refund');
  await captureScreen(page, 'staff-return-refund');

  await pressButton(page, 'Yes, refund');
  await captureScreenAtText(page, 'Forward to', 'staff-return-forward');
  await captureDocument(page, /^Forwarding label/, 'document-forwarding-label');

  await pressButton(page, 'Mark forwarded');
  await pressButton(page, 'Carrier: Choose');
  await captureScreen(page, 'carrier-picker');
  await chooseOption(page, 'GLS');
  await fillField(page, 'Tracking number', 'ZF12345678');
  await pressButton(page, 'Confirm forwarding');
  await captureScreenAtText(
    page,
    'Forwarded to the creator',
    'staff-return-forwarded',
  );
});
