import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../storage';
import { hasErrorCode } from './errors';

const service = 'app.stillgood.session';

export const keychain: Keychain = {
  async getCredentials() {
    try {
      const entry = await getGenericPassword({ service });
      return entry ? { uid: entry.username, token: entry.password } : null;
    } catch (error) {
      // Android reports this for an entry whose Keystore key is lost. Signing in replaces the entry.
      if (hasErrorCode(error, ERROR_CODE.INTERNAL_ERROR)) {
        return null;
      }
      throw error;
    }
  },

  async saveCredentials({ uid, token }) {
    const result = await setGenericPassword(uid, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the credentials of service "${service}".`);
    }
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
