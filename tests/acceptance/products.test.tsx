import { act, fireEvent, screen } from '@testing-library/react-native';

import { fetchOwnProduct, fetchOwnProducts } from '../../src/data/api/products';
import { signInAccount, type TestAccount } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import {
  createCreator,
  createPaidOrder,
  createProduct,
  RETURN_ADDRESS,
} from '../support/testData';
import { waitUntil } from '../support/waitUntil';

async function openProducts(creator: TestAccount) {
  const app = await renderApp({ account: creator });
  await app.user.pressTab('Products');
  return app;
}

it('acceptance 3: publishing without an image is blocked and flags the image field', async () => {
  const creator = await createCreator();
  const draft = await createProduct(creator, { status: 'draft', imageIds: [] });
  const { user } = await openProducts(creator);

  await user.pressButton(/^Harbor Tee/);
  await user.pressButton('Publish');

  expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
  expect((await fetchOwnProduct(creator.api, draft.id)).status).toBe('draft');
});

it('acceptance 11: offline, cached products show under a banner and saving is disabled', async () => {
  const creator = await createCreator();
  await createProduct(creator);
  const { user, device } = await openProducts(creator);
  await screen.findByText('Harbor Tee');

  await act(async () => device.connectivity.setConnected(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await user.pressButton(/^Harbor Tee/);
  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

it('acceptance 11: after an offline cold start, a cached product opens and saving is disabled', async () => {
  const creator = await createCreator();
  await createProduct(creator);
  const { device } = await openProducts(creator);
  await waitUntil(() => device.readStoredText().includes('Harbor Tee'));
  await screen.unmountAsync();
  device.connectivity.setConnected(false);

  const { user } = await renderApp({ device });
  await user.pressTab('Products');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await user.pressButton(/^Harbor Tee/);
  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('20.00');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('acceptance 12: a product with an order offers only archiving', async () => {
  const creator = await createCreator();
  await createPaidOrder(
    await signInAccount('fan'),
    await createProduct(creator),
  );
  const { user } = await openProducts(creator);

  await user.pressButton('Actions for Harbor Tee');

  expect(await screen.findByRole('button', { name: 'Archive' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('publishes a new product and shows it in the list', async () => {
  const creator = await createCreator();
  const { user } = await openProducts(creator);

  await user.pressButton('Add a product');
  await user.pressButton('Add photos');
  await user.fillField('Title', 'Sunrise Tee');
  await user.fillField('Price', '12,34');
  fireEvent(
    screen.getByLabelText('Sell internationally'),
    'valueChange',
    false,
  );
  await user.fillField('Weight in grams', '180');
  await user.fillField('Stock', '5');
  await screen.findByLabelText('Photo 1');
  await user.pressButton('Publish');

  expect(await screen.findByText('€12.34 · Basic')).toBeOnTheScreen();
  expect((await fetchOwnProducts(creator.api, {})).counts.published).toBe(1);
});

it('does not restore stock when saving an editor that was opened before a sale', async () => {
  const creator = await createCreator();
  const product = await createProduct(creator, { stock: 10 });
  const { user } = await openProducts(creator);
  await user.pressButton(/^Harbor Tee/);
  await user.fillField('Title', 'Harbor Shirt');

  await createPaidOrder(await signInAccount('fan'), product);
  await user.pressButton('Save');
  await screen.findByText('Harbor Shirt');

  expect(screen.getByText('9 in stock')).toBeOnTheScreen();
});

it('does not persist the return address', async () => {
  const { user, device } = await openProducts(await createCreator());

  // The editor loads the shop, and then the tariff presets.
  await user.pressButton('Add a product');
  await waitUntil(() => device.readStoredText().includes('Vinyl record'));

  expect(device.readStoredText()).not.toContain(RETURN_ADDRESS.line1);
});

it('returns to the low-stock filter after a restock', async () => {
  const creator = await createCreator();
  await createProduct(creator, { stock: 2 });
  const { user } = await renderApp({ account: creator });
  await user.pressButton('Low stock: 1');

  await user.pressButton(/^Harbor Tee/);
  await user.fillField('Stock', '20');
  await user.pressButton('Save');

  expect(await screen.findByText('Nothing is running low')).toBeOnTheScreen();
});
