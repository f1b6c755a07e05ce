import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretStore} from '../services/sync';

const service = 'com.loudyears.app.sync';

export const secretStore: SecretStore = {
  async read() {
    const item = await getGenericPassword({service});
    return item ? item.password : null;
  },

  async write(secret) {
    const result = await setGenericPassword('sync', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the secret.');
    }
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
