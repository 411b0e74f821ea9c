import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TextStore } from '../textStore';

const storage = createAsyncStorage('preferences');

export const preferences: TextStore = {
  get: key => storage.getItem(key),
  set: (key, value) => storage.setItem(key, value),
  remove: key => storage.removeItem(key),
};

// iOS keeps the keychain when the app is removed. A mark among the preferences, which
// do go, tells this installation's secrets from an earlier one's.
const markOf = (key: string) => `hasSecret.${key}`;

export const secrets: TextStore = {
  async get(service) {
    if (!(await preferences.get(markOf(service)))) {
      await resetGenericPassword({ service });
      return null;
    }
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async set(service, value) {
    await preferences.set(markOf(service), 'yes');
    await setGenericPassword(service, value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
