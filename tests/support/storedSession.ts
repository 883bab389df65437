import type { Role } from '../../src/data/api/generated/types';
import { startSession } from '../../src/presentation/redux/sessionSlice';
import { loadStore } from '../../src/presentation/redux/store';
import type {
  AuthTokens,
  DeviceServices,
} from '../../src/services/DeviceServices';

/** Stores on the device what an earlier sign-in would have left there. */
export async function storeSession(
  device: Pick<DeviceServices, 'tokenStore' | 'keyValueStorage'>,
  tokens: AuthTokens,
  role: Role,
): Promise<void> {
  await device.tokenStore.saveTokens(tokens);
  const store = await loadStore(device.keyValueStorage);
  store.dispatch(startSession(role));
}
