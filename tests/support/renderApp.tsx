import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../src/App';
import type { TestAccount } from './accounts';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from './fakeDeviceServices';
import { storeSession } from './storedSession';
import { getServerUrls } from './testServer';
import { createUser } from './user';

interface Options {
  account?: TestAccount;
  /** Pass the device of an earlier render to simulate a restart. */
  device?: FakeDeviceServices;
  /** The path of the link that launches the app, such as "s/run-with-me". */
  linkPath?: string;
  apiUrl?: string;
}

/** Renders the whole app against the real server. */
export async function renderApp({
  account,
  device = createFakeDeviceServices(),
  linkPath,
  apiUrl = getServerUrls().apiUrl,
}: Options = {}) {
  if (account) {
    await storeSession(device, account.tokens, account.role);
  }
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(linkPath ? `fanfold://${linkPath}` : null);
  await renderAsync(<App services={device} config={{ apiUrl }} />);
  return { user: createUser(), device };
}
