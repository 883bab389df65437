import type { ACCESSIBLE } from 'react-native-keychain';

import { createTokenStore } from './tokenStore';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function createFakeKeychain() {
  const entryByService = new Map<string, { password: string }>();
  return {
    // Importing the enum would load the native module.
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    } as typeof ACCESSIBLE,
    getGenericPassword: jest
      .fn()
      .mockImplementation(
        async ({ service }) => entryByService.get(service) ?? false,
      ),
    setGenericPassword: jest
      .fn()
      .mockImplementation(async (_account, password, { service }) =>
        entryByService.set(service, { password }),
      ),
    resetGenericPassword: jest
      .fn()
      .mockImplementation(async ({ service }) =>
        entryByService.delete(service),
      ),
  };
}

afterEach(() => jest.restoreAllMocks());

it('loads the saved tokens', async () => {
  const store = createTokenStore(createFakeKeychain());

  await store.saveTokens(TOKENS);

  expect(await store.loadTokens()).toEqual(TOKENS);
});

it('loads null after the tokens are cleared', async () => {
  const store = createTokenStore(createFakeKeychain());
  await store.saveTokens(TOKENS);

  await store.clearTokens();

  expect(await store.loadTokens()).toBeNull();
});

it('restricts the entry to this device', async () => {
  const keychain = createFakeKeychain();

  await createTokenStore(keychain).saveTokens(TOKENS);

  expect(keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('loads null when the entry cannot be decrypted', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const keychain = createFakeKeychain();
  keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await createTokenStore(keychain).loadTokens()).toBeNull();
});
