import { fireEvent, screen } from '@testing-library/react-native';

import { checkOwnShopExists, fetchOwnShop } from '../../src/data/api/shops';
import { signInAccount } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { createCreator } from '../support/testData';

async function submitShopSetup(slug: string) {
  const creator = await signInAccount('creator');
  const { user } = await renderApp({ account: creator });
  await user.fillField('Shop name', 'Run With Me');
  await user.fillField('Shop link', slug);
  await user.fillField('Full name', 'Maya Lindner');
  await user.fillField('Street and number', 'Privatweg 3');
  await user.fillField('City', 'Berlin');
  await user.fillField('Postal code', '10115');
  await user.pressButton('Open my shop');
  return { user, creator };
}

// A slug is never released, so each platform's run starts its own unseeded server.
it('acceptance 1: a new shop gets the empty Dashboard and a link with its slug', async () => {
  const { user } = await submitShopSetup('run-with-me');

  expect(await screen.findByText('List your first product')).toBeOnTheScreen();
  await user.pressButton('Share');
  expect(await screen.findByText(/\/s\/run-with-me$/)).toBeOnTheScreen();
});

it('acceptance 2: a taken slug shows an error and saves nothing', async () => {
  const { shop } = await createCreator();

  const { creator } = await submitShopSetup(shop.slug);

  expect(await screen.findByText('This link is taken.')).toBeOnTheScreen();
  expect(await checkOwnShopExists(creator.api)).toBe(false);
});

it('renames a shop without keeping its previous link', async () => {
  const creator = await createCreator();
  const slug = `${creator.shop.slug}-renamed`;
  const { user } = await renderApp({ account: creator });
  await user.pressTab('Account');
  await user.pressButton(/^Shop settings/);

  await user.fillField('Shop link', slug);
  fireEvent(
    screen.getByLabelText('Keep the old link working'),
    'valueChange',
    false,
  );
  await user.pressButton('Save');
  await screen.findByText('Shop saved');

  expect(await fetchOwnShop(creator.api)).toMatchObject({
    slug,
    previousSlugs: [],
  });
});

it('lets a creator without a shop continue as a fan', async () => {
  const { user } = await renderApp({ account: await signInAccount('creator') });

  await user.pressButton('Leave setup');
  await user.pressButton('Shop as a fan');

  expect(
    await screen.findByRole('tab', { name: 'Discover' }),
  ).toBeOnTheScreen();
});
