import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Linking } from 'react-native';

import {
  generateEmail,
  readEmailedCode,
  signInAccount,
} from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { createCreator, createProduct } from '../support/testData';

const SEARCH_LABEL = 'Search or paste a link';

async function createListing(
  overrides: Parameters<typeof createProduct>[1] = {},
) {
  const creator = await createCreator();
  const product = await createProduct(creator, overrides);
  const shopPath = `s/${creator.shop.slug}`;
  return { creator, shopPath, productPath: `${shopPath}/p/${product.id}` };
}

it('acceptance 5: adding 2 with a stock of 1 shows "Only 1 left" and caps the quantity at 1', async () => {
  const { productPath } = await createListing({ stock: 1 });
  const { user } = await renderApp({ linkPath: productPath });

  await user.pressButton('Increase quantity');
  expect(screen.getByRole('alert')).toHaveTextContent('Only 1 left');
  await user.pressButton('Add to cart');
  await user.pressButton('View cart');

  expect(await screen.findByText('1 item')).toBeOnTheScreen();
});

it('finds a shop by its name without the accent', async () => {
  const suffix = randomUUID().slice(0, 8);
  await createProduct(await createCreator({ displayName: `Zoë ${suffix}` }));
  const { user } = await renderApp({ account: await signInAccount('fan') });
  await screen.findByText('New shops');

  await user.fillField(SEARCH_LABEL, `zoe ${suffix}`);
  await waitFor(() => expect(screen.queryByText('New shops')).toBeNull());

  expect(await screen.findByText(`Zoë ${suffix}`)).toBeOnTheScreen();
});

it('opens a product link that is pasted into Discover', async () => {
  const { productPath } = await createListing();
  const { user } = await renderApp({ account: await signInAccount('fan') });

  await user.fillField(SEARCH_LABEL, `https://fanfold.example/${productPath}`);

  expect(
    await screen.findByRole('heading', { name: 'Harbor Tee' }),
  ).toBeOnTheScreen();
});

it("shows a shop's prices in the currency that the fan picks", async () => {
  const { shopPath } = await createListing({ priceMinor: 2000 });
  const { user } = await renderApp({ linkPath: shopPath });

  await user.pressButton(/^Country and currency/);
  await user.pressButton('Ship to: Germany');
  await user.fillField('Search', 'Japan');
  await user.chooseOption('Japan');

  expect(await screen.findByText('¥3,200')).toBeOnTheScreen();
});

it("shows a followed shop's upcoming release in Discover", async () => {
  const { shopPath } = await createListing({
    title: 'Signed LP',
    releaseAt: addDays(Date.now(), 3).toISOString(),
  });
  const { user } = await renderApp({
    account: await signInAccount('fan'),
    linkPath: shopPath,
  });

  await user.pressButton('Follow');
  await screen.findByRole('button', { name: 'Following' });
  await user.pressButton('Back');

  await screen.findByText('Coming up');
  expect(screen.getByText('Signed LP')).toBeOnTheScreen();
});

it('saves a restock alert for a sold-out product', async () => {
  const { productPath } = await createListing({ stock: 0 });
  const { user } = await renderApp({
    account: await signInAccount('fan'),
    linkPath: productPath,
  });

  await user.pressButton('Notify me');

  expect(await screen.findByText('Stop notifying me')).toBeOnTheScreen();
});

it('continues to checkout after a guest signs in', async () => {
  const { productPath } = await createListing();
  const { user } = await renderApp({ linkPath: productPath });
  const email = generateEmail();
  await user.pressButton('Add to cart');
  await user.pressButton('View cart');

  await user.pressButton('Check out');
  await user.fillField('Email', email);
  await user.pressButton('Email me a code');
  await user.fillField('6-digit code', await readEmailedCode(email));

  expect(
    await screen.findByRole('heading', { name: 'Checkout' }),
  ).toBeOnTheScreen();
});

describe('the products link of an email, for a creator in the fan role', () => {
  async function createCreatorInFanRole() {
    const { creator } = await createListing();
    return { ...creator, role: 'fan' as const };
  }

  it('launches the app on the Products tab', async () => {
    await renderApp({
      account: await createCreatorInFanRole(),
      linkPath: 'open/products',
    });

    expect(
      await screen.findByRole('tab', { name: 'Products', selected: true }),
    ).toBeOnTheScreen();
  });

  it('switches the running app to the Products tab', async () => {
    await renderApp({ account: await createCreatorInFanRole() });
    await screen.findByText('New shops');
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

    await act(async () => handleUrl({ url: 'fanfold://open/products' }));

    expect(
      await screen.findByRole('tab', { name: 'Products', selected: true }),
    ).toBeOnTheScreen();
  });
});
