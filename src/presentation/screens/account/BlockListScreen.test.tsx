import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { BlockListScreen } from './BlockListScreen';

it('removes an unblocked fan from the list', async () => {
  let items = [
    { threadId: 'thread-1', displayName: 'Erika', createdAt: '2027-01-08' },
  ];
  const { user } = await renderComponent(<BlockListScreen />, {
    role: 'creator',
    handlers: {
      'GET /blocks': () => ({ body: { items, nextCursor: null } }),
      'DELETE /threads/thread-1/block': () => {
        items = [];
        return { status: 204 };
      },
    },
  });

  await user.pressButton('Unblock Erika');

  expect(
    await screen.findByText("You haven't blocked anyone"),
  ).toBeOnTheScreen();
});
