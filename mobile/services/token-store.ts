import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const KEY = 'clickweir.token';
// A backup that is restored to another phone must not carry the sign-in with it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

interface TokenStore {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  remove: () => Promise<void>;
}

/** The keychain on a phone. A browser has none, so there it is the page's own storage. */
export const tokenStore: TokenStore =
  Platform.OS === 'web'
    ? {
        read: () => AsyncStorage.getItem(KEY),
        write: (token) => AsyncStorage.setItem(KEY, token),
        remove: () => AsyncStorage.removeItem(KEY),
      }
    : {
        read: () => SecureStore.getItemAsync(KEY, OPTIONS),
        write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
        remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
      };
