import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { RootNavigator } from '../../src/presentation/navigation/RootNavigator';
import { AppProviders } from '../../src/presentation/runtime/AppProviders';
import { AppRuntime } from '../../src/presentation/runtime/AppRuntime';
import { type Handlers, startFakeApiServer } from './FakeApiServer';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { buildProduct, buildProductPage, SHOP } from './storefrontFixtures';
import { createUser } from './user';

export const SHOP_ROUTE = 'GET /shops/run-with-me';
export const PRODUCT_LIST_ROUTE = `${SHOP_ROUTE}/products`;
export const PRODUCT_ROUTE = `${PRODUCT_LIST_ROUTE}/product-1`;

/** Opens `linkPath` signed out, with a FakeApiServer that has one shop and one product. */
export async function renderStorefront(linkPath: string, handlers?: Handlers) {
  const server = await startFakeApiServer({
    'GET /shops': () => ({ body: { items: [SHOP], nextCursor: null } }),
    [SHOP_ROUTE]: () => ({ body: SHOP }),
    [PRODUCT_LIST_ROUTE]: () => ({ body: buildProductPage() }),
    [PRODUCT_ROUTE]: () => ({ body: buildProduct() }),
    ...handlers,
  });
  const device = createFakeDeviceServices();
  const runtime = await AppRuntime.load(device, { apiUrl: server.url });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`fanfold://${linkPath}`);
  await renderAsync(
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>,
  );
  return { user: createUser(), device, server, store: runtime.store };
}
