import type { Platform } from '@clickweir/contract';
import type { Href } from 'expo-router';

/** The account picker. No address of the app may have a `platform` parameter: Expo's dev server takes it for its own. */
export function pickerAddress(provider: Platform, from?: string): Href {
  return { pathname: '/connect/accounts', params: { provider, from } };
}
