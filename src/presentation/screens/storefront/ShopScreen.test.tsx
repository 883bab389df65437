import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../tests/support/FakeApiServer';
import {
  PRODUCT_LIST_ROUTE,
  PRODUCT_ROUTE,
  renderStorefront,
  SHOP_ROUTE,
} from '../../../../tests/support/renderStorefront';
import {
  buildProduct,
  buildProductPage,
} from '../../../../tests/support/storefrontFixtures';
import { selectCartRef } from '../../redux/cartSlice';

const withholdResponse = () => new Promise<never>(() => {});

it("requests the products without waiting for the shop's response", async () => {
  const { server } = await renderStorefront('s/run-with-me', {
    [SHOP_ROUTE]: withholdResponse,
  });

  await waitFor(() =>
    expect(server.getRequests(PRODUCT_LIST_ROUTE)).toHaveLength(1),
  );
});

it("shows a product's page from list data before its response", async () => {
  const { user } = await renderStorefront('s/run-with-me', {
    [PRODUCT_ROUTE]: withholdResponse,
  });

  await user.pressButton(/^Sunrise Tee/);

  expect(
    screen.getByRole('heading', { name: 'Sunrise Tee' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('€29.75')).toBeOnTheScreen();
});

it("records a view with the link's ref", async () => {
  const { server } = await renderStorefront('s/run-with-me?ref=tiktok');

  await waitFor(() =>
    expect(server.getRequests('POST /shops/run-with-me/views')).toMatchObject([
      { body: { ref: 'tiktok' } },
    ]),
  );
});

it("stores the link's ref in the cart", async () => {
  const { user, store } = await renderStorefront('s/run-with-me?ref=tiktok');

  await user.pressButton(/^Sunrise Tee/);
  await user.pressButton('Add to cart');

  expect(selectCartRef(store.getState())).toBe('tiktok');
});

it('marks a sold-out product', async () => {
  const body = buildProductPage(buildProduct({ isSoldOut: true }));

  await renderStorefront('s/run-with-me', {
    [PRODUCT_LIST_ROUTE]: () => ({ body }),
  });

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});

it('opens a social link', async () => {
  const { user, device } = await renderStorefront('s/run-with-me');

  await user.pressButton('Instagram');

  expect(device.openExternalUrl).toHaveBeenCalledWith(
    'https://instagram.com/runwithme',
  );
});

it("shares the shop's link", async () => {
  const { user, device } = await renderStorefront('s/run-with-me');

  await user.pressButton('Share');

  expect(device.shareSheet.shareLink).toHaveBeenCalledWith({
    url: 'https://fanfold.example/s/run-with-me',
    message: 'Run With Me on Fanfold',
  });
});

it('navigates from an unknown shop to Discover', async () => {
  const { user } = await renderStorefront('s/run-with-me', {
    [SHOP_ROUTE]: () => buildErrorResponse(404),
  });

  await user.pressButton('Discover shops');

  expect(await screen.findByText('New shops')).toBeOnTheScreen();
});
