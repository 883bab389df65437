import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../../services/DeviceServices';
import { cartSlice } from './cartSlice';
import { pendingPurchasesSlice } from './pendingPurchasesSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { unsentMessagesSlice } from './unsentMessagesSlice';

const STORAGE_KEY = 'state.v1';

const rootReducer = combineSlices(
  cartSlice,
  pendingPurchasesSlice,
  preferencesSlice,
  sessionSlice,
  unsentMessagesSlice,
);

export type StoreState = ReturnType<typeof rootReducer>;

/** Returns a store that starts from the saved state and saves each change, except unsent messages. */
export async function loadStore(
  storage: KeyValueStorage,
): Promise<Store<StoreState>> {
  let savedJson = await storage.getItem(STORAGE_KEY);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: savedJson ? JSON.parse(savedJson) : undefined,
  });

  async function saveState() {
    // `storage` is unencrypted, and a message can hold an address.
    const { unsentMessages, ...persistedState } = store.getState();
    const json = JSON.stringify(persistedState);
    if (json !== savedJson) {
      savedJson = json;
      // A full disk must not keep the app from starting.
      await storage.setItem(STORAGE_KEY, json).catch(console.error);
    }
  }

  store.subscribe(saveState);
  await saveState();
  return store;
}
