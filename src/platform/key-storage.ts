import * as SecureStore from 'expo-secure-store';
import type { KeyStorage } from './types';

// Left out of backups, so that a restored phone has to sign in again.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keyStorage: KeyStorage = {
  read: (name) => SecureStore.getItemAsync(name, options),
  write: (name, secret) => SecureStore.setItemAsync(name, secret, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
};
