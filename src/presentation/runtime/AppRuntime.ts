import type { Store } from '@reduxjs/toolkit';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import { ApiClient } from '../../data/api/ApiClient';
import { createPersistOptions } from '../../data/cache/persistence';
import {
  createQueryClient,
  invalidateResources,
} from '../../data/cache/queryClient';
import { ConnectionMonitor } from '../../data/network/ConnectionMonitor';
import { InvalidationThrottle } from '../../data/network/InvalidationThrottle';
import {
  createSocket,
  SocketConnection,
} from '../../data/network/SocketConnection';
import type { AppConfig } from '../../services/AppConfig';
import type { DeviceServices } from '../../services/DeviceServices';
import { endSession, selectIsSignedIn } from '../redux/sessionSlice';
import { loadStore, type StoreState } from '../redux/store';

/** Creates and connects the objects that have the app's lifetime. */
export class AppRuntime {
  readonly queryClient = createQueryClient();
  readonly api: ApiClient;
  readonly socketConnection: SocketConnection;
  private readonly connectionMonitor: ConnectionMonitor;
  private readonly persistOptions: PersistQueryClientOptions;

  static async load(
    services: DeviceServices,
    config: AppConfig,
  ): Promise<AppRuntime> {
    const runtime = new AppRuntime(
      services,
      config,
      await loadStore(services.keyValueStorage),
    );
    await runtime.restoreSession();
    return runtime;
  }

  private constructor(
    readonly services: DeviceServices,
    readonly config: AppConfig,
    readonly store: Store<StoreState>,
  ) {
    this.persistOptions = createPersistOptions(
      this.queryClient,
      services.keyValueStorage,
    );
    this.connectionMonitor = new ConnectionMonitor(services.connectivity, () =>
      this.api.request('get', '/health'),
    );
    this.api = new ApiClient({
      apiUrl: config.apiUrl,
      tokenStore: services.tokenStore,
      fileSystem: services.fileSystem,
      onSessionExpired: () => void this.clearSession(),
      onServerUnreachable: () =>
        this.connectionMonitor.reportServerUnreachable(),
    });
    this.socketConnection = this.createSocketConnection();
  }

  /** Returns the function that stops the subscriptions. */
  startSubscriptions(): () => void {
    this.connectionMonitor.startMonitoring();
    const stopPersisting = persistQueryClientSubscribe(this.persistOptions);
    const appStateSubscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    const stopLiveUpdates = this.startLiveUpdates();
    return () => {
      stopLiveUpdates();
      appStateSubscription.remove();
      stopPersisting();
      this.connectionMonitor.stopMonitoring();
    };
  }

  /** Removes the account's tokens and cached data from the device, and shows Welcome. */
  async clearSession(): Promise<void> {
    await this.api.tokenManager.clearTokens();
    this.store.dispatch(endSession());
    this.queryClient.clear();
    await this.persistOptions.persister.removeClient();
  }

  private createSocketConnection(): SocketConnection {
    const { tokenManager } = this.api;
    const throttle = new InvalidationThrottle(resource =>
      invalidateResources(this.queryClient, [resource]),
    );
    return new SocketConnection({
      socket: createSocket(
        this.config.apiUrl,
        () => tokenManager.tokens?.accessToken,
      ),
      tokenManager,
      onInvalidate: resource => throttle.invalidateResource(resource),
      onReconnect: () => void this.queryClient.invalidateQueries(),
    });
  }

  /** Keeps the socket open while signed in, online and in the foreground. */
  private startLiveUpdates(): () => void {
    const updateSocket = () =>
      this.socketConnection.setEnabled(
        selectIsSignedIn(this.store.getState()) &&
          onlineManager.isOnline() &&
          focusManager.isFocused(),
      );
    const unsubscribeFunctions = [this.store, onlineManager, focusManager].map(
      source => source.subscribe(updateSocket),
    );
    updateSocket();
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.socketConnection.setEnabled(false);
    };
  }

  private async restoreSession(): Promise<void> {
    if (!selectIsSignedIn(this.store.getState())) {
      // The iOS keychain outlives an uninstall, and a sign-out may have been interrupted.
      await this.api.tokenManager.clearTokens().catch(console.error);
      await this.persistOptions.persister.removeClient();
      return;
    }
    await this.api.tokenManager.loadTokens();
    if (this.api.tokenManager.tokens) {
      // An unreadable cache is discarded, and must not keep the app from starting.
      await persistQueryClientRestore(this.persistOptions).catch(console.error);
    } else {
      await this.clearSession();
    }
  }
}
