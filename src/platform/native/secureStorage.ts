import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../storage';

const SERVICE = 'app.lunula.user';
const USERNAME = 'appUserId';

export const secureStorage: SecureStorage = {
  async readAppUserId() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials === false ? null : credentials.password;
  },

  async writeAppUserId(appUserId) {
    const result = await setGenericPassword(USERNAME, appUserId, {
      service: SERVICE,
      // Not THIS_DEVICE_ONLY: the user's credits must follow them to a new iPhone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`The keychain did not store the entry for service=${SERVICE}`);
    }
  },
};
