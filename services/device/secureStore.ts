import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStore } from '@/types/Services';

export const secureStore: SecureStore = {
  getItem: (key) => getItemAsync(key),
  // With the default accessibility, an iOS backup restores the item on another phone.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteItem: (key) => deleteItemAsync(key),
};
