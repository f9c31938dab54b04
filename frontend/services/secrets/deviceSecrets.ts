import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './secretStore';

// The default is unreadable while the phone is locked, which is when background syncs run.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecrets: SecretStore = {
  get: (userId) => SecureStore.getItemAsync(userId, OPTIONS),
  set: (userId, secret) => SecureStore.setItemAsync(userId, secret, OPTIONS),
  remove: (userId) => SecureStore.deleteItemAsync(userId, OPTIONS),
};
