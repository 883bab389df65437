import { signInSeededAccount } from '../support/accounts';
import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { addImage } from '../support/browser/productEditor';
import { createCreator, createProduct } from '../support/testData';
import { captureScreen } from './captureScreen';

test('seeded products', async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('creator'),
  });
  await pressTab(page, 'Products');
  await captureScreen(page, 'products');

  await pressButton(page, 'Discount codes');
  await captureScreen(page, 'discount-codes');
  await pressButton(page, 'Back');

  await pressButton(page, /^Low stock \d/);
  await captureScreen(page, 'products-low-stock');

  await pressButton(page, 'Actions for Tempo Hoodie');
  await captureScreen(page, 'products-actions');

  await pressButton(page, 'Edit');
  await expectText(page, /^You earn/);
  await captureScreen(page, 'product-editor');

  await page.getByLabel('Add an option').scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-editor-variants');
});

test('new product', async ({ openApp }) => {
  const page = await openApp({ account: await createCreator() });
  await pressTab(page, 'Products');
  await captureScreen(page, 'products-empty');

  await pressButton(page, 'Add a product');
  await pressButton(page, 'Publish');
  await expectText(page, 'Add at least one photo.');
  await captureScreen(page, 'product-editor-errors');

  await addImage(page, {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not an image'),
  });
  await expectText(page, "1 photo didn't upload");
  // Leaves the next upload without a response.
  await page.route('**/media', () => {});
  await addImage(page);
  await captureScreen(page, 'product-editor-uploads');

  await pressButton(page, 'Photo 1, upload failed');
  await captureScreen(page, 'product-editor-photo-actions');
  await pressButton(page, 'Remove');

  await page.evaluate("localStorage.setItem('dev.photoPermission', 'denied')");
  await pressButton(page, 'Add photos');
  await captureScreen(page, 'product-editor-photo-access');
  await pressButton(page, 'Not now');

  await pressButton(page, /^Customs category/);
  await captureScreen(page, 'product-editor-customs');

  await chooseOption(page, 'Other');
  await pressButton(page, 'Add sizes S to XL');
  await captureScreen(page, 'product-editor-sizes');

  await pressButton(page, /^Make it a drop/);
  await expect(page.getByLabel('Edition size')).toBeInViewport();
  await captureScreen(page, 'product-editor-release');
});

test('product with a long title', async ({ openApp }) => {
  const creator = await createCreator();
  await createProduct(creator, {
    title:
      '🌙 Midnight Harbor Sessions, hand-numbered double LP with a fold-out poster',
    priceMinor: 123_450,
  });
  const page = await openApp({ account: creator });
  await pressTab(page, 'Products');
  await pressButton(page, /^Actions for/);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'products-delete');

  await pressButton(page, 'Not now');
  await page.context().setOffline(true);
  await captureScreen(page, 'products-offline');

  await pressButton(page, /^🌙 Midnight/);
  await captureScreen(page, 'product-editor-offline');
});

test('new discount code', async ({ openApp }) => {
  const page = await openApp({ account: await createCreator() });
  await pressTab(page, 'Products');
  await pressButton(page, 'Discount codes');
  await captureScreen(page, 'discount-codes-empty');

  await pressButton(page, 'New code');
  await fillField(page, 'Code', 'WELCOME-BACK-SUMMER-TOUR');
  await fillField(page, 'Percent off', '15');
  await captureScreen(page, 'discount-code-editor');

  await pressButton(page, 'Create code');
  await pressButton(page, 'End WELCOME-BACK-SUMMER-TOUR');
  await captureScreen(page, 'discount-codes-end');
});
