import { waitFor } from '@testing-library/react-native';

import { renderComponent } from '../../../tests/support/renderComponent';
import { CreatorHome } from './CreatorHome';

it("requests the Dashboard without waiting for the shop's response", async () => {
  const { server } = await renderComponent(<CreatorHome />, {
    role: 'creator',
    handlers: { 'GET /me/shop': () => new Promise(() => {}) },
  });

  await waitFor(() =>
    expect(server.getRequests('GET /dashboard')).toHaveLength(1),
  );
});
