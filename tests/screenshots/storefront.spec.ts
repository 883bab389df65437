import { addHours } from 'date-fns/addHours';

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
  createPendingPayment,
  createProduct,
} from '../support/testData';
import { captureScreen } from './captureScreen';

test('discover', { tag: '@seed-only' }, async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('fan'),
  });
  await expectText(page, 'Coming up');
  await captureScreen(page, 'discover');

  await fillField(page, 'Search or paste a link', 'noctilune');
  await captureScreen(page, 'discover-search');

  await fillField(page, 'Search or paste a link', 'zzzz');
  await expectText(page, 'No shops found');
  await captureScreen(page, 'discover-empty');

  await pressTab(page, 'Cart');
  await captureScreen(page, 'cart-empty');
});

test('shop', async ({ openApp }) => {
  const page = await openApp({ path: '/s/run-with-me' });
  await expectText(page, 'Sunrise Tee');
  await captureScreen(page, 'shop');

  await pressButton(page, /^Country and currency/);
  await captureScreen(page, 'shop-region');
  await pressButton(page, 'Done');

  await page.getByText('Sold out').scrollIntoViewIfNeeded();
  await pressButton(page, 'More');
  await captureScreen(page, 'shop-menu');
});

test('shop in the list layout', async ({ openApp }) => {
  const page = await openApp({ path: '/s/noctilune' });
  await expectText(page, /\d products/);
  await captureScreen(page, 'shop-list');

  await pressButton(page, /In \d+ [dh]/);
  await expectText(page, 'On sale in');
  await captureScreen(page, 'product-upcoming');
});

test('unknown shop', async ({ openApp }) => {
  const page = await openApp({ path: '/s/no-such-shop' });
  await expectText(page, "This shop isn't available");
  await captureScreen(page, 'shop-not-found');
});

test('product and cart', async ({ openApp }) => {
  const page = await openApp({ path: '/s/run-with-me' });
  await pressButton(page, /^Sunrise Tee/);
  await captureScreen(page, 'product');

  await pressButton(page, /^Photo 1 of/);
  await captureScreen(page, 'product-photo');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add to cart');
  await captureScreen(page, 'product-variants');

  await chooseOption(page, /^M/);
  await captureScreen(page, 'product-added');

  await pressButton(page, 'View cart');
  await expectText(page, 'Subtotal');
  await captureScreen(page, 'cart');

  await page.context().setOffline(true);
  await expectText(page, 'Offline');
  await captureScreen(page, 'cart-offline');
});

test('long text and a pale accent', async ({ openApp }) => {
  const creator = await createCreator({
    displayName: 'The Midnight Lemonade Orchestra & Friends 🍋',
    bio: 'Eleven musicians, one van and far too many tambourines.',
    accentColor: '#FFF3A3',
  });
  await createProduct(creator, {
    releaseAt: addHours(Date.now(), 5).toISOString(),
  });
  const product = await createProduct(creator, {
    title:
      'Live at the Old Lighthouse 🎺 hand-numbered double LP with a fold-out poster',
    stock: 2,
    editionSize: 200,
    purchaseLimit: 2,
    personalizationPrompt: 'Who should we sign it for?',
  });
  const page = await openApp({
    account: await signInAccount('fan'),
    path: `/s/${creator.shop.slug}`,
  });
  await expectText(page, '2 products');
  await captureScreen(page, 'shop-long');

  await pressButton(page, /^Live at/);
  await pressButton(page, 'Increase quantity');
  await pressButton(page, 'Increase quantity');
  await fillField(
    page,
    'Who should we sign it for?',
    'For Ana, who never missed a show',
  );
  await page.getByText('Report this product').scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-limit');

  await pressButton(page, 'Add to cart');
  await expectText(page, 'Added to your cart');
  await createPendingPayment(await signInAccount('fan'), product);
  await page.goto('/');
  await pressTab(page, 'Cart');
  await expectText(page, 'Only 1 left');
  await captureScreen(page, 'cart-problem');

  await createPendingPayment(await signInAccount('fan'), product);
  await pressButton(page, /^Live at/);
  await expectText(page, 'Notify me');
  await captureScreen(page, 'product-sold-out');

  await page.goto('/s/run-with-me');
  await pressButton(page, /^Sunrise Tee/);
  await pressButton(page, 'Add to cart');
  await chooseOption(page, /^M/);
  await expectText(page, 'Start a new cart?');
  await captureScreen(page, 'product-replace-cart');
});
