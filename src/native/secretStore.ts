import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecretStore } from '../shared/services/SecretStore';

const getService = (name: string): string => `app.evenwave.${name}`;

export const secretStore: SecretStore = {
  getSecret: async name => {
    const credentials = await getGenericPassword({ service: getService(name) });
    return credentials ? credentials.password : null;
  },

  setSecret: async (name, value) => {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      // A notification's Taken button must work while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keychain did not store "${name}"`);
    }
  },

  deleteSecret: async name => {
    await resetGenericPassword({ service: getService(name) });
  },
};
