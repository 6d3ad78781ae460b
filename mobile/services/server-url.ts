import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server's origin, from app config. */
export function serverUrl(): string {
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
