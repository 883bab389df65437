import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../tests/support/FakeApiServer';
import { renderComponent } from '../../../../tests/support/renderComponent';
import { PrivacyAndSecurityScreen } from './PrivacyAndSecurityScreen';

it('passes the exported data to the share sheet', async () => {
  const { user, device } = await renderComponent(<PrivacyAndSecurityScreen />, {
    role: 'fan',
    handlers: { 'GET /me/export': () => ({ body: {} }) },
  });

  await user.pressButton(/^Export my data/);

  await waitFor(() =>
    expect(device.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'fanfold-data.json' }),
    ),
  );
});

it('stays signed in when signing out everywhere fails', async () => {
  const { user, device } = await renderComponent(<PrivacyAndSecurityScreen />, {
    role: 'fan',
    handlers: { 'DELETE /me/sessions': () => buildErrorResponse(503) },
  });

  await user.pressButton(/^Sign out everywhere/);
  await user.pressButton('Yes, sign out everywhere');
  await screen.findByText('Error 503');

  expect(await device.tokenStore.loadTokens()).not.toBeNull();
});
