import { screen, waitFor } from '@testing-library/react-native';

import type { Handlers } from '../../../../tests/support/FakeApiServer';
import { createFakeDeviceServices } from '../../../../tests/support/fakeDeviceServices';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type { AddressFormat } from '../../../data/api/generated/types';
import { NewShopScreen } from './NewShopScreen';

const HONG_KONG_FORMAT: AddressFormat = {
  city: { label: 'District', isRequired: false },
  region: {
    label: 'Area',
    isRequired: true,
    choices: [{ code: 'Kowloon', name: 'Kowloon' }],
  },
  postalCode: null,
};

async function renderInHongKong() {
  const device = createFakeDeviceServices();
  device.locale.getCountry.mockReturnValue('HK');
  const handlers: Handlers = {
    'GET /countries/HK/address-format': () => ({ body: HONG_KONG_FORMAT }),
  };
  return renderComponent(<NewShopScreen />, { device, handlers });
}

it('suggests the slug from the name', async () => {
  const { user } = await renderComponent(<NewShopScreen />);

  await user.fillField('Shop name', 'Run With Me');

  expect(screen.getByLabelText('Shop link')).toHaveDisplayValue('run-with-me');
});

it('keeps a typed slug when the name changes', async () => {
  const { user } = await renderComponent(<NewShopScreen />);

  await user.fillField('Shop link', 'miles');
  await user.fillField('Shop name', 'Run With Me');

  expect(screen.getByLabelText('Shop link')).toHaveDisplayValue('miles');
});

it('shows the typed name in the preview', async () => {
  const { user } = await renderComponent(<NewShopScreen />);

  await user.fillField('Shop name', 'Run With Me');

  expect(
    screen.getByRole('heading', { name: 'Run With Me' }),
  ).toBeOnTheScreen();
});

it("saves the picked branding with the device's time zone", async () => {
  const { user, server } = await renderComponent(<NewShopScreen />, {
    handlers: { 'POST /media': () => ({ body: { id: 'image-1' } }) },
  });
  await user.fillField('Shop name', 'Miles');
  await user.fillField('Full name', 'Maya Lindner');
  await user.fillField('Street and number', 'Privatweg 3');

  await user.chooseOption('Teal');
  await user.pressButton('Add avatar');
  await screen.findByLabelText('Avatar');
  await user.pressButton('Open my shop');

  await waitFor(() =>
    expect(server.getRequests('PUT /shops/miles')[0]?.body).toMatchObject({
      accentColor: '#0D9488',
      avatarImageId: 'image-1',
      bannerImageId: null,
      timeZone: 'Europe/Berlin',
    }),
  );
});

it('omits the postal code in a country that has none', async () => {
  await renderInHongKong();

  await screen.findByLabelText('District (optional)');

  expect(screen.queryByLabelText('Postal code')).toBeNull();
});

it("offers the country's regions in a picker", async () => {
  const { user } = await renderInHongKong();

  await user.pressButton('Area: Choose');
  await user.chooseOption('Kowloon');

  expect(await screen.findByLabelText('Area: Kowloon')).toBeOnTheScreen();
});
