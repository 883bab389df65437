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

/** Returns a store that starts from the saved state and saves each change. */
export async function loadStore(
  storage: KeyValueStorage,
): Promise<Store<StoreState>> {
  const savedState = await storage.getItem(STORAGE_KEY);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: savedState ? JSON.parse(savedState) : undefined,
  });
  const saveState = () =>
    storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
  store.subscribe(saveState);
  await saveState();
  return store;
}
