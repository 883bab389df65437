import type { Socket } from 'socket.io-client';

import { createSocket, SocketConnection } from './SocketConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns an enabled connection whose socket never opens. `server` emits its events. */
function createConnection() {
  const socket = createSocket('http://fanfold.invalid', () => 'access-token');
  const connect = jest.spyOn(socket, 'connect').mockReturnThis();
  const refreshTokens = jest.fn().mockResolvedValue(undefined);
  const onInvalidate = jest.fn();
  const onReconnect = jest.fn();
  const connection = new SocketConnection({
    socket,
    tokenManager: { refreshTokens },
    onInvalidate,
    onReconnect,
  });
  connection.setEnabled(true);
  connect.mockClear();

  const server = {
    acceptConnection: () => socket.listeners('connect')[0]!(),
    sendInvalidation: (resources: string[]) =>
      socket.listeners('invalidate')[0]!({ resources }),
    refuseConnection: (message: string) =>
      socket.listeners('connect_error')[0]!(new Error(message)),
    closeConnection: (reason: Socket.DisconnectReason) =>
      socket.listeners('disconnect')[0]!(reason),
  };
  return {
    connection,
    server,
    connect,
    refreshTokens,
    onInvalidate,
    onReconnect,
  };
}

it('reports each resource of an event', () => {
  const { server, onInvalidate } = createConnection();

  server.sendInvalidation(['orders', 'stats']);

  expect(onInvalidate.mock.calls).toEqual([['orders'], ['stats']]);
});

it('does not report the first connection as a reconnect', () => {
  const { server, onReconnect } = createConnection();

  server.acceptConnection();

  expect(onReconnect).not.toHaveBeenCalled();
});

it('reports a reconnect', () => {
  const { server, onReconnect } = createConnection();
  server.acceptConnection();

  server.closeConnection('transport close');
  server.acceptConnection();

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it('does not refresh the tokens after a network failure', () => {
  const { server, refreshTokens } = createConnection();

  server.refuseConnection('websocket error');

  expect(refreshTokens).not.toHaveBeenCalled();
});

it('refreshes the tokens when the server disconnects the socket', () => {
  const { server, refreshTokens } = createConnection();
  server.acceptConnection();

  server.closeConnection('io server disconnect');

  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

describe('when the server refuses the token', () => {
  it('reconnects only once if it refuses the new token too', async () => {
    const { server, connect } = createConnection();
    server.refuseConnection('unauthorized');
    await jest.runAllTimersAsync();

    server.refuseConnection('unauthorized');
    await jest.runAllTimersAsync();

    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('refreshes again when the new token expires later', async () => {
    const { server, refreshTokens } = createConnection();
    server.refuseConnection('unauthorized');
    await jest.runAllTimersAsync();
    server.acceptConnection();

    server.closeConnection('transport close');
    server.refuseConnection('unauthorized');

    expect(refreshTokens).toHaveBeenCalledTimes(2);
  });

  it('stays closed if it was disabled during the refresh', async () => {
    const { connection, server, connect } = createConnection();

    server.refuseConnection('unauthorized');
    connection.setEnabled(false);
    await jest.runAllTimersAsync();

    expect(connect).not.toHaveBeenCalled();
  });

  it.each([
    { elapsedMs: 29_999, expectedCount: 0 },
    { elapsedMs: 30_000, expectedCount: 1 },
  ])(
    'has made $expectedCount attempts $elapsedMs ms after a failed refresh',
    async ({ elapsedMs, expectedCount }) => {
      const { server, connect, refreshTokens } = createConnection();
      refreshTokens.mockRejectedValue(new Error('status 502'));

      server.refuseConnection('unauthorized');
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(connect).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('cancels the retry of a failed refresh when it is disabled', async () => {
    const { connection, server, connect, refreshTokens } = createConnection();
    refreshTokens.mockRejectedValue(new Error('status 502'));
    server.refuseConnection('unauthorized');
    await jest.advanceTimersByTimeAsync(1_000);

    connection.setEnabled(false);
    await jest.runAllTimersAsync();

    expect(connect).not.toHaveBeenCalled();
  });
});
