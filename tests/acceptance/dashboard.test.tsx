import { screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { AppRuntime } from '../../src/presentation/runtime/AppRuntime';
import type { AuthTokens } from '../../src/services/DeviceServices';
import { signInAccount } from '../support/accounts';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';
import { renderApp } from '../support/renderApp';
import { storeSession } from '../support/storedSession';
import {
  createCreator,
  createPaidOrder,
  createProduct,
} from '../support/testData';
import { getServerUrls } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

describe('the Dashboard', () => {
  async function renderLiveDashboard() {
    const creator = await createCreator();
    const product = await createProduct(creator, { priceMinor: 2000 });
    const { user } = await renderApp({ account: creator });
    await screen.findByLabelText('Revenue today: €0.00');
    await screen.findByLabelText('Live updates are on');
    return { user, shop: creator.shop, product };
  }

  it('shows the revenue of a sale once the worker has counted it', async () => {
    const { product } = await renderLiveDashboard();

    await createPaidOrder(await signInAccount('fan'), product);

    expect(
      await screen.findByLabelText('Revenue today: €20.00'),
    ).toBeOnTheScreen();
  });

  it.each([
    { tileName: 'Open orders: 0', filterName: 'Open' },
    { tileName: 'Low stock: 0', filterName: 'Low stock' },
    { tileName: 'Unread: 0', filterName: 'Unread' },
  ])(
    'opens the filter $filterName from its tile',
    async ({ tileName, filterName }) => {
      const { user } = await renderLiveDashboard();

      await user.pressButton(tileName);

      expect(
        await screen.findByRole('button', { name: filterName }),
      ).toBeSelected();
    },
  );

  it("leads to Analytics, which attributes a sale to its link's channel", async () => {
    const { user, product } = await renderLiveDashboard();
    await createPaidOrder(await signInAccount('fan'), product, {
      ref: 'tiktok',
    });

    await user.pressButton('Analytics');

    expect(await screen.findByText('TikTok')).toBeOnTheScreen();
  });

  it('shows the reason when staff suspend the shop', async () => {
    const staff = await signInAccount('staff');
    const { shop } = await renderLiveDashboard();

    await staff.api.request('put', '/staff/shops/{shop_id}/suspension', {
      path: { shop_id: shop.id },
      body: { reason: 'Counterfeit goods' },
    });

    expect(await screen.findByText(/Counterfeit goods/)).toBeOnTheScreen();
  });
});

describe('the socket', () => {
  let stopSubscriptions: () => void;

  afterEach(() => {
    setAppState('active');
    stopSubscriptions();
  });

  function setAppState(state: AppStateStatus) {
    const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    listener(state);
  }

  /** Starts the runtime without screens, so that the socket makes the only requests. */
  async function startRuntime(tokenOverrides: Partial<AuthTokens> = {}) {
    const account = await signInAccount('fan');
    const device = createFakeDeviceServices();
    await storeSession(device, { ...account.tokens, ...tokenOverrides }, 'fan');
    const runtime = await AppRuntime.load(device, {
      apiUrl: getServerUrls().apiUrl,
    });
    stopSubscriptions = runtime.startSubscriptions();
    return { account, runtime, connection: runtime.socketConnection };
  }

  it('refreshes a refused access token and connects', async () => {
    const { connection } = await startRuntime({ accessToken: 'expired' });

    await waitFor(() => expect(connection.isConnected).toBe(true));
  });

  it('closes in the background', async () => {
    const { connection } = await startRuntime();
    await waitUntil(() => connection.isConnected);

    setAppState('background');

    expect(connection.isConnected).toBe(false);
  });

  it('invalidates cached queries when it reconnects in the foreground', async () => {
    const { runtime, connection } = await startRuntime();
    await waitUntil(() => connection.isConnected);
    runtime.queryClient.setQueryData(['orders'], []);
    setAppState('background');

    setAppState('active');
    await waitUntil(() => connection.isConnected);

    expect(runtime.queryClient.getQueryState(['orders'])?.isInvalidated).toBe(
      true,
    );
  });

  it('closes on sign-out', async () => {
    const { runtime, connection } = await startRuntime();
    await waitUntil(() => connection.isConnected);

    await runtime.clearSession();

    expect(connection.isConnected).toBe(false);
  });

  it('signs the device out when its session is revoked elsewhere', async () => {
    const { account, runtime, connection } = await startRuntime();
    await waitUntil(() => connection.isConnected);

    await account.api.request('delete', '/me/sessions');

    await waitFor(() => expect(runtime.api.tokenManager.tokens).toBeNull());
  });
});
