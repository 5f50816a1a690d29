import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '@/common/services/deviceServices';

// Keeps tokens from being restored onto another phone, and lets a refresh that finishes after the
// screen has locked still be saved.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
