import { signInAccount, signInSeededAccount } from '../support/accounts';
import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { captureScreen } from './captureScreen';

test('new shop', async ({ openApp }) => {
  const page = await openApp({ account: await signInAccount('creator') });
  await expectText(page, 'Set up your shop');
  await captureScreen(page, 'shop-setup');

  await fillField(
    page,
    'Shop name',
    '🌼 Björk’s Very Long Sunday Morning Pottery Club',
  );
  await chooseOption(page, 'Butter');
  await page.getByText('Preview').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shop-setup-pale-accent');

  await pressButton(page, 'Add a social link');
  await captureScreen(page, 'shop-setup-social-sheet');
  await chooseOption(page, 'Instagram');
  await fillField(page, 'Instagram', '@pottery');
  await captureScreen(page, 'shop-setup-social');

  await pressButton(page, 'Open my shop');
  await expect(
    page.getByText('This field is required.').first(),
  ).toBeInViewport();
  await captureScreen(page, 'shop-setup-errors');

  await pressButton(page, 'Leave setup');
  await captureScreen(page, 'shop-setup-leave');
});

test('shop settings', async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('creator'),
  });
  await pressTab(page, 'Account');
  await pressButton(page, /^Shop settings/);
  await expectText(page, 'Preview');
  await captureScreen(page, 'shop-settings');

  await fillField(page, 'Shop link', 'run-club');
  await captureScreen(page, 'shop-settings-rename');
});
