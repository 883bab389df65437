import { screen } from '@testing-library/react-native';

import { readEmailedCode, signInAccount } from '../support/accounts';
import { ApiProxy } from '../support/ApiProxy';
import type { FakeDeviceServices } from '../support/fakeDeviceServices';
import { renderApp } from '../support/renderApp';
import {
  createCreator,
  createPaidOrder,
  createProduct,
} from '../support/testData';
import { waitUntil } from '../support/waitUntil';

const ANY_REQUEST = /./;

let proxy: ApiProxy;

beforeEach(() => {
  proxy = new ApiProxy();
  return proxy.start();
});
afterEach(() => proxy.stop());

/** Returns once the Dashboard of "Harbor Lights", with one low-stock item, is stored. */
async function renderCachedDashboard() {
  const creator = await createCreator({ displayName: 'Harbor Lights' });
  await createProduct(creator, { title: 'Harbor Tee', stock: 2 });
  const { user, device } = await renderApp({
    account: creator,
    apiUrl: proxy.url,
  });
  await waitUntil(() => device.readStoredText().includes('Harbor Tee'));
  return { creator, user, device };
}

async function restartWithUnreachableServer(device: FakeDeviceServices) {
  await screen.unmountAsync();
  proxy.droppedRequestPattern = ANY_REQUEST;
  await renderApp({ device, apiUrl: proxy.url });
  await screen.findByText('Offline');
}

it('shows the cached Dashboard under the banner after a cold start with an unreachable server', async () => {
  const { device } = await renderCachedDashboard();

  await restartWithUnreachableServer(device);

  expect(screen.getByLabelText('Low stock: 1')).toBeOnTheScreen();
});

it('recovers without a restart when the server is reachable again', async () => {
  const { creator, device } = await renderCachedDashboard();
  await restartWithUnreachableServer(device);
  await createProduct(creator, { title: 'Harbor Cap', stock: 1 });

  proxy.droppedRequestPattern = null;

  expect(await screen.findByLabelText('Low stock: 2')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

it("shows a second account on the same phone none of the first one's cache", async () => {
  const { email } = await createCreator({ displayName: 'Night Owls' });
  const { user, device } = await renderCachedDashboard();
  await user.pressTab('Account');
  await user.pressButton('Sign out');
  await user.pressButton('Yes, sign out');
  // A response would replace any leftover data before the test could see it.
  proxy.droppedRequestPattern = /^GET \/dashboard/;

  await user.chooseOption(/I'm a creator/);
  await user.fillField('Email', email);
  await user.pressButton('Email me a code');
  await user.fillField('6-digit code', await readEmailedCode(email));
  await screen.findByText('Offline');

  expect(screen.queryAllByText(/Harbor/)).toHaveLength(0);
  expect(device.readStoredText()).not.toContain('Harbor');
});

it("stores neither the buyer's address nor the return address", async () => {
  const creator = await createCreator();
  const order = await createPaidOrder(
    await signInAccount('fan'),
    await createProduct(creator),
  );
  const { user, device } = await renderApp({
    account: creator,
    linkPath: `open/sales/${order.id}`,
  });
  await screen.findByText(/Beispielstraße 12/);
  await user.pressButton('Back');

  // Share loads the shop with its return address, and copying causes one more write.
  await user.pressButton('Share');
  await user.pressButton('Copy link');
  await waitUntil(() =>
    device.readStoredText().includes('"hasSharedLink":true'),
  );

  expect(device.readStoredText()).not.toMatch(/Beispielstraße|Privatweg/);
});
