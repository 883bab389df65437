import {
  buildErrorResponse,
  startFakeApiServer,
} from '../../../tests/support/FakeApiServer';
import { createFakeDeviceServices } from '../../../tests/support/fakeDeviceServices';
import { ApiClient } from './ApiClient';
import { NetworkError } from './ApiError';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

/** Returns a client whose access token the server refuses. */
async function createExpiredClient() {
  const server = await startFakeApiServer({
    'GET /me': request =>
      request.headers.authorization === 'Bearer new-access'
        ? { body: { displayName: 'Sam' } }
        : buildErrorResponse(401),
    'POST /auth/refresh': () => ({ body: NEW_TOKENS }),
  });
  const { tokenStore, fileSystem } = createFakeDeviceServices();
  const callbacks = {
    onSessionExpired: jest.fn(),
    onServerUnreachable: jest.fn(),
  };
  const api = new ApiClient({
    apiUrl: server.url,
    tokenStore,
    fileSystem,
    ...callbacks,
  });
  await api.tokenManager.saveTokens({
    accessToken: 'old-access',
    refreshToken: 'old-refresh',
  });
  return { api, server, tokenStore, ...callbacks };
}

it('repeats a request after refreshing', async () => {
  const { api } = await createExpiredClient();

  await expect(api.request('get', '/me')).resolves.toEqual({
    displayName: 'Sam',
  });
});

it('refreshes once for five simultaneous 401 responses', async () => {
  const { api, server } = await createExpiredClient();

  await Promise.all(Array.from({ length: 5 }, () => api.request('get', '/me')));

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('does not refresh again when the repeated request gets 401', async () => {
  const { api, server } = await createExpiredClient();
  server.handlers['GET /me'] = () => buildErrorResponse(401);

  await expect(api.request('get', '/me')).rejects.toMatchObject({
    status: 401,
  });

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('saves refreshed tokens in the token store', async () => {
  const { api, tokenStore } = await createExpiredClient();

  await api.request('get', '/me');

  expect(await tokenStore.loadTokens()).toEqual(NEW_TOKENS);
});

it('ends the session when the refresh token is refused', async () => {
  const { api, server, onSessionExpired } = await createExpiredClient();
  server.handlers['POST /auth/refresh'] = () => buildErrorResponse(401);

  await expect(api.request('get', '/me')).rejects.toMatchObject({
    status: 401,
  });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it('keeps the session when the refresh fails on the network', async () => {
  const { api, server, onSessionExpired } = await createExpiredClient();
  server.handlers['POST /auth/refresh'] = () => 'disconnect';

  await expect(api.request('get', '/me')).rejects.toThrow(NetworkError);

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('discards a refresh that completes after signing out', async () => {
  const { api, tokenStore } = await createExpiredClient();
  const refresh = api.tokenManager.refreshTokens();

  await api.tokenManager.clearTokens();
  await refresh;

  expect(await tokenStore.loadTokens()).toBeNull();
});

it('reports the server as unreachable after a timeout', async () => {
  const { api, server, onServerUnreachable } = await createExpiredClient();
  server.handlers['GET /me'] = () => new Promise(() => {});

  await expect(api.request('get', '/me', { timeout: 20 })).rejects.toThrow(
    NetworkError,
  );

  expect(onServerUnreachable).toHaveBeenCalledTimes(1);
});
