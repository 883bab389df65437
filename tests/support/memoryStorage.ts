import type {
  AuthTokens,
  KeyValueStorage,
  TokenStore,
} from '../../src/services/DeviceServices';

export function createMemoryTokenStore(): TokenStore {
  let storedTokens: AuthTokens | null = null;
  return {
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}

export function createMemoryStorage(
  items: Map<string, string>,
): KeyValueStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}
