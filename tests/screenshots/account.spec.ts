import { setThreadBlocked } from '../../src/data/api/blocks';
import {
  generateEmail,
  signInAccount,
  signInSeededAccount,
} from '../support/accounts';
import {
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import { test } from '../support/browser/fixtures';
import {
  createCreator,
  createPaidOrder,
  createProduct,
} from '../support/testData';
import { createFanThread } from '../support/threads';
import { captureScreen } from './captureScreen';

test('welcome', async ({ openApp }) => {
  const page = await openApp();
  await expectText(page, 'Create your account');
  await captureScreen(page, 'welcome');

  await fillField(page, 'Email', generateEmail());
  await pressButton(page, 'Email me a code');
  await fillField(page, '6-digit code', '482');
  await captureScreen(page, 'welcome-code');
});

test('account', async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('creator'),
  });
  await pressTab(page, 'Account');
  await captureScreen(page, 'account');

  await pressButton(page, 'Sign out');
  await expectText(page, 'Sign out?');
  await captureScreen(page, 'account-sign-out');
});

test("guest's account", async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Browse shops first');
  await pressTab(page, 'Account');
  await captureScreen(page, 'account-guest');
});

test("fan's account", async ({ openApp }) => {
  const page = await openApp({ account: await signInAccount('fan') });
  await pressTab(page, 'Account');
  await captureScreen(page, 'account-fan');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'account-edit-profile');
  await pressButton(page, 'Back');

  await pressButton(page, 'Privacy and security');
  await captureScreen(page, 'privacy');
  await pressButton(page, /^Blocked/);
  await captureScreen(page, 'privacy-blocked-empty');
  await pressButton(page, 'Back');

  await pressButton(page, /^Delete my account/);
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'privacy-delete');
});

test('privacy with a block and an open order', async ({ openApp }) => {
  const creator = await createCreator();
  const { fan, threadId } = await createFanThread(creator.shop.slug);
  await createPaidOrder(fan, await createProduct(creator));
  await setThreadBlocked(fan.api, threadId, true);
  const page = await openApp({ account: fan });
  await pressTab(page, 'Account');
  await pressButton(page, 'Privacy and security');

  await pressButton(page, /^Blocked/);
  await captureScreen(page, 'privacy-blocked');
  await pressButton(page, 'Back');

  await pressButton(page, /^Delete my account/);
  await captureScreen(page, 'privacy-delete-blockers');
});
