import { createFakeDeviceServices } from '../../../tests/support/fakeDeviceServices';
import { storeSession } from '../../../tests/support/storedSession';
import { AppRuntime } from './AppRuntime';

afterEach(() => jest.restoreAllMocks());

it('starts signed in when the stored query cache is unreadable', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const device = createFakeDeviceServices();
  await storeSession(
    device,
    { accessToken: 'access', refreshToken: 'refresh' },
    'fan',
  );
  await device.keyValueStorage.setItem('queryCache', '{"truncated');

  const runtime = await AppRuntime.load(device, {
    apiUrl: 'https://fanfold.invalid',
  });

  expect(runtime.api.tokenManager.tokens?.accessToken).toBe('access');
});

it('starts when the storage refuses writes', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const device = createFakeDeviceServices();
  jest
    .spyOn(device.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk is full'));

  const runtime = AppRuntime.load(device, {
    apiUrl: 'https://fanfold.invalid',
  });

  await expect(runtime).resolves.toBeInstanceOf(AppRuntime);
});

it('starts when the keychain cannot be reset', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const device = createFakeDeviceServices();
  jest
    .spyOn(device.tokenStore, 'clearTokens')
    .mockRejectedValue(new Error('keystore is unavailable'));

  const runtime = AppRuntime.load(device, {
    apiUrl: 'https://fanfold.invalid',
  });

  await expect(runtime).resolves.toBeInstanceOf(AppRuntime);
});
