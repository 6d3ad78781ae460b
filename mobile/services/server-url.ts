import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { serverChoice } from './server-choice';

/** The origin of the server in the app's configuration. */
export function defaultServerUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  const configured: unknown = extra?.apiUrl;
  if (typeof configured !== 'string' || !configured) {
    if (Platform.OS === 'web') return window.location.origin;
    throw new Error('This build has no server. Set CLICKWEIR_API_URL and build it again.');
  }
  const url = new URL(configured);
  // On a phone, localhost is the phone. The machine that is meant is the one that serves the bundle.
  if (Platform.OS !== 'web' && hostUri && url.hostname === 'localhost') {
    url.hostname = new URL(`http://${hostUri}`).hostname;
  }
  return url.origin;
}

/** The origin of the server in use. */
export const serverUrl = (): string => serverChoice.current() ?? defaultServerUrl();

/** Plain HTTP stays in sight, and so does an encoded name, which could otherwise pass for another. */
export const nameOfServer = (origin: string): string => origin.replace('https://', '');
