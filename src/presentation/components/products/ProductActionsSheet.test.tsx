import { act, screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { SAMPLE_CREATOR_PRODUCT } from '../../../../tests/support/sampleProduct';
import { ProductActionsSheet } from './ProductActionsSheet';

it.each([
  ['DELETE /products/product-1', 'published', ['Delete', 'Delete product']],
  [
    'POST /products/product-1/archive',
    'published',
    ['Archive', 'Archive product'],
  ],
  ['POST /products/product-1/unarchive', 'archived', ['Restore as draft']],
] as const)('sends %s and closes', async (route, status, buttonNames) => {
  const onClose = jest.fn();
  const { user, server } = await renderComponent(
    <ProductActionsSheet
      product={{ ...SAMPLE_CREATOR_PRODUCT, status }}
      onClose={onClose}
    />,
    { role: 'creator', handlers: { [route]: () => ({}) } },
  );

  for (const name of buttonNames) {
    await user.pressButton(name);
  }
  await waitFor(() => expect(onClose).toHaveBeenCalled());

  expect(server.getRequests(route)).toHaveLength(1);
});

it.each(['Archive', 'Delete'])('disables %s while offline', async name => {
  const { device } = await renderComponent(
    <ProductActionsSheet
      product={SAMPLE_CREATOR_PRODUCT}
      onClose={jest.fn()}
    />,
  );

  await act(async () => device.connectivity.setConnected(false));

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});
