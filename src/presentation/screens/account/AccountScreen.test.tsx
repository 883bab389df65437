import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../tests/support/FakeApiServer';
import { renderComponent } from '../../../../tests/support/renderComponent';
import { AccountScreen } from './AccountScreen';

async function renderFanAccount(displayName: string) {
  const account = { email: 'fan@example.com', displayName, roles: ['fan'] };
  await renderComponent(<AccountScreen />, {
    role: 'fan',
    handlers: { 'GET /me': () => ({ body: account }) },
  });
  await screen.findByText('fan@example.com');
}

it('prompts for a display name while it is the generated one', async () => {
  await renderFanAccount('Fan 1234');

  expect(screen.getByText('Choose a name')).toBeOnTheScreen();
});

it('does not prompt once a display name is chosen', async () => {
  await renderFanAccount('Fan of Maya');

  expect(screen.queryByText('Choose a name')).toBeNull();
});

it('signs out when the account fails to load', async () => {
  const { user, device } = await renderComponent(<AccountScreen />, {
    role: 'fan',
    handlers: { 'GET /me': () => buildErrorResponse(429) },
  });
  await screen.findByText("This didn't load");

  await user.pressButton('Sign out');
  await user.pressButton('Yes, sign out');

  expect(await device.tokenStore.loadTokens()).toBeNull();
});

it('shows a guest the ship-to country and currency', async () => {
  await renderComponent(<AccountScreen />);

  expect(screen.getByText('Germany · EUR')).toBeOnTheScreen();
});

it("opens the support URL from the server's settings", async () => {
  const { user, device } = await renderComponent(<AccountScreen />, {
    handlers: {
      'GET /links': () => ({
        body: { supportUrl: 'https://example.com/help' },
      }),
    },
  });

  await user.pressButton('Contact support');

  await waitFor(() =>
    expect(device.openExternalUrl).toHaveBeenCalledWith(
      'https://example.com/help',
    ),
  );
});
