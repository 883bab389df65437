import { screen } from '@testing-library/react-native';

import {
  generateEmail,
  readEmailedCode,
  signInAccount,
} from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { createCreator } from '../support/testData';

async function requestFanCode() {
  const email = generateEmail();
  const { user, device } = await renderApp();
  await user.chooseOption(/I'm a fan/);
  await user.fillField('Email', email);
  await user.pressButton('Email me a code');
  return { user, device, email, code: await readEmailedCode(email) };
}

it('signs up with the emailed code', async () => {
  const { user, email, code } = await requestFanCode();

  await user.fillField('6-digit code', code);
  await user.pressTab('Account');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  const { user, code } = await requestFanCode();

  await user.fillField('6-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('stays signed in after a restart', async () => {
  const { user, device, code } = await requestFanCode();
  await user.fillField('6-digit code', code);
  await screen.findByRole('tab', { name: 'Account' });
  await screen.unmountAsync();

  await renderApp({ device });

  expect(await screen.findByRole('tab', { name: 'Account' })).toBeOnTheScreen();
});

it('removes the tokens from the device when signing out', async () => {
  const { user, device } = await renderApp({
    account: await signInAccount('fan'),
  });

  await user.pressTab('Account');
  await user.pressButton('Sign out');
  await user.pressButton('Yes, sign out');
  await screen.findByText('Create your account');

  expect(await device.tokenStore.loadTokens()).toBeNull();
});

it('returns to Welcome when the session has been revoked', async () => {
  const account = await signInAccount('fan');
  await account.api.request('delete', '/me/sessions');

  await renderApp({ account });

  expect(await screen.findByText('Create your account')).toBeOnTheScreen();
});

it('opens the Products tab of a link after the creator signs in', async () => {
  const { email } = await createCreator();
  const { user } = await renderApp({ linkPath: 'open/products' });

  await user.pressButton('Sign in or sign up');
  await user.fillField('Email', email);
  await user.pressButton('Email me a code');
  await user.fillField('6-digit code', await readEmailedCode(email));

  expect(
    await screen.findByRole('tab', { name: 'Products', selected: true }),
  ).toBeOnTheScreen();
});
