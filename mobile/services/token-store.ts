import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

// A backup that is restored to another phone must not carry the sign-in with it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface TokenStore {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  remove: () => Promise<void>;
}

/** The keychain on a phone. A browser has none, so there it is the page's own storage. */
export function tokenStore(key: string): TokenStore {
  if (Platform.OS === 'web') {
    return {
      read: () => AsyncStorage.getItem(key),
      write: (value) => AsyncStorage.setItem(key, value),
      remove: () => AsyncStorage.removeItem(key),
    };
  }
  return {
    read: () => SecureStore.getItemAsync(key, OPTIONS),
    write: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
    remove: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
