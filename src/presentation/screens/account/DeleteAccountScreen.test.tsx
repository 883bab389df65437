import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { DeleteAccountScreen } from './DeleteAccountScreen';

it('disables deletion while a blocker is listed', async () => {
  const items = [{ code: 'balance', message: 'Your shop still has earnings.' }];
  await renderComponent(<DeleteAccountScreen />, {
    role: 'creator',
    handlers: { 'GET /me/deletion-blockers': () => ({ body: { items } }) },
  });

  await screen.findByText('Your shop still has earnings.');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});
