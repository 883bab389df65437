import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { ApiError } from '../../../data/api/ApiError';
import { QueryFallback } from './QueryView';

function renderFailedQuery(status: number) {
  const error = new ApiError(status, null);
  return renderComponent(
    <QueryFallback query={{ error, refetch: jest.fn() }} />,
  );
}

it('offers a retry after a server error', async () => {
  await renderFailedQuery(500);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it.each([403, 404])('offers no retry after status %i', async status => {
  await renderFailedQuery(status);

  expect(screen.getByText("This isn't available")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
