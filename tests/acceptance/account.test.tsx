import { screen } from '@testing-library/react-native';

import { fetchAccount } from '../../src/data/api/account';
import { signInAccount } from '../support/accounts';
import { renderApp } from '../support/renderApp';

async function renderAccountTab() {
  const account = await signInAccount('fan');
  const { user } = await renderApp({ account });
  await user.pressTab('Account');
  return { user, account };
}

it('changes the display name', async () => {
  const { user } = await renderAccountTab();

  await user.pressButton('Choose a name');
  await user.fillField('Display name', 'Erika 🎸');
  await user.pressButton('Save');

  expect(await screen.findByText('Erika 🎸')).toBeOnTheScreen();
});

it('signs out other devices', async () => {
  const { user, account } = await renderAccountTab();
  const otherSession = await signInAccount('fan', account.email);

  await user.pressButton('Privacy and security');
  await user.pressButton(/^Sign out everywhere/);
  await user.pressButton('Yes, sign out everywhere');
  await screen.findByText('Create your account');

  await expect(fetchAccount(otherSession.api)).rejects.toMatchObject({
    status: 401,
  });
});

it('deletes the account', async () => {
  const { user, account } = await renderAccountTab();

  await user.pressButton('Privacy and security');
  await user.pressButton(/^Delete my account/);
  await user.pressButton('Delete account');
  await user.pressButton('Yes, delete it');
  await screen.findByText('Create your account');

  const newAccount = await signInAccount('fan', account.email);
  expect(newAccount.id).not.toBe(account.id);
});

it('returns a guest to the sign-up form for creators', async () => {
  const { user } = await renderApp();
  await user.pressButton('Browse shops first');

  await user.pressTab('Account');
  await user.pressButton('Open your own shop');

  expect(
    await screen.findByRole('radio', { name: /I'm a creator/ }),
  ).toBeChecked();
});
