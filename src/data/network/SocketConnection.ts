import { io, type Socket } from 'socket.io-client';

import { SOCKET_AUTH_RETRY_DELAY_MS } from '../../constants/timing';
import type { TokenManager } from '../api/TokenManager';

type LiveUpdateSocket = Socket<{
  invalidate(event: { resources: string[] }): void;
}>;

export function createSocket(
  apiUrl: string,
  getAccessToken: () => string | undefined,
): LiveUpdateSocket {
  return io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    // A callback, so that each connection attempt sends the current token.
    auth: sendCredentials => sendCredentials({ token: getAccessToken() }),
  });
}

interface SocketConnectionOptions {
  socket: LiveUpdateSocket;
  tokenManager: Pick<TokenManager, 'refreshTokens'>;
  onInvalidate(resource: string): void;
  /** The server does not replay the events that a disconnected socket missed. */
  onReconnect(): void;
}

/** Keeps the socket connected and authorized while enabled. Socket.IO retries network failures. */
export class SocketConnection {
  private isEnabled = false;
  private hasConnected = false;
  private hasRefreshedTokens = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SocketConnectionOptions) {
    const { socket, onInvalidate } = options;
    socket.on('invalidate', ({ resources }) =>
      resources.forEach(resource => onInvalidate(resource)),
    );
    socket.on('connect', () => this.handleConnect());
    socket.on('connect_error', error => {
      if (error.message === 'unauthorized') {
        void this.reconnectWithNewToken();
      }
    });
    socket.on('disconnect', reason => {
      // The server disconnects a revoked session. The refresh then signs this device out.
      if (reason === 'io server disconnect') {
        void this.reconnectWithNewToken();
      }
    });
  }

  get isConnected(): boolean {
    return this.options.socket.connected;
  }

  /** Calls `listener` when `isConnected` changes. Returns the unsubscribe function. */
  readonly subscribeToState = (listener: () => void): (() => void) => {
    const { socket } = this.options;
    socket.on('connect', listener).on('disconnect', listener);
    return () => socket.off('connect', listener).off('disconnect', listener);
  };

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    clearTimeout(this.retryTimer);
    if (isEnabled) {
      this.openSocket();
    } else {
      this.options.socket.disconnect();
    }
  }

  private openSocket(): void {
    this.hasRefreshedTokens = false;
    this.options.socket.connect();
  }

  private handleConnect(): void {
    if (this.hasConnected) {
      this.options.onReconnect();
    }
    this.hasConnected = true;
    this.hasRefreshedTokens = false;
  }

  private async reconnectWithNewToken(): Promise<void> {
    // If the server refuses a new token too, refreshing again would loop.
    if (this.hasRefreshedTokens) {
      return;
    }
    this.hasRefreshedTokens = true;
    const { socket, tokenManager } = this.options;
    const [result] = await Promise.allSettled([tokenManager.refreshTokens()]);
    if (!this.isEnabled) {
      return;
    }
    if (result.status === 'fulfilled') {
      socket.connect();
    } else {
      this.retryTimer = setTimeout(
        () => this.openSocket(),
        SOCKET_AUTH_RETRY_DELAY_MS,
      );
    }
  }
}
