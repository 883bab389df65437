import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Role } from '../../src/data/api/generated/types';
import { AppProviders } from '../../src/presentation/runtime/AppProviders';
import { AppRuntime } from '../../src/presentation/runtime/AppRuntime';
import { type Handlers, startFakeApiServer } from './FakeApiServer';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from './fakeDeviceServices';
import { storeSession } from './storedSession';
import { createUser } from './user';

const Stack = createNativeStackNavigator();

interface Options {
  handlers?: Handlers;
  device?: FakeDeviceServices;
  /** Without a role the user is signed out. */
  role?: Role;
}

/** Renders `element` as the only screen, inside the app's providers and with a FakeApiServer. */
export async function renderComponent(
  element: ReactElement,
  { handlers, device = createFakeDeviceServices(), role }: Options = {},
) {
  const server = await startFakeApiServer(handlers);
  if (role) {
    await storeSession(
      device,
      { accessToken: 'access-token', refreshToken: 'refresh-token' },
      role,
    );
  }
  const runtime = await AppRuntime.load(device, { apiUrl: server.url });
  await renderAsync(
    <AppProviders runtime={runtime}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </AppProviders>,
  );
  return { user: createUser(), device, server, runtime };
}
