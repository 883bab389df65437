import { generateEmail, signInAccount } from '../support/accounts';
import {
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import { test } from '../support/browser/fixtures';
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
    account: await signInAccount('creator', 'creator@example.com'),
  });
  await pressTab(page, 'Account');
  await captureScreen(page, 'account');

  await pressButton(page, 'Sign out');
  await expectText(page, 'Sign out?');
  await captureScreen(page, 'account-sign-out');
});
