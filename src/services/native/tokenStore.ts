import type * as Keychain from 'react-native-keychain';

import type { TokenStore } from '../DeviceServices';

const SERVICE = 'com.fanfold.app.session';
const ACCOUNT = 'tokens';

type KeychainModule = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'getGenericPassword'
  | 'setGenericPassword'
  | 'resetGenericPassword'
>;

export function createTokenStore(keychain: KeychainModule): TokenStore {
  return {
    async loadTokens() {
      try {
        const entry = await keychain.getGenericPassword({ service: SERVICE });
        return entry ? JSON.parse(entry.password) : null;
      } catch (error) {
        // Android can lose a keystore key. Rejecting would then fail every start of the app.
        console.error(error);
        return null;
      }
    },

    async saveTokens(tokens) {
      await keychain.setGenericPassword(ACCOUNT, JSON.stringify(tokens), {
        service: SERVICE,
        // A refresh can finish while the phone is locked. No backup restores the entry elsewhere.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },

    async clearTokens() {
      await keychain.resetGenericPassword({ service: SERVICE });
    },
  };
}
