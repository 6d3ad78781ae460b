import { makeRedirectUri } from 'expo-auth-session';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { CONSENT_RETURN_PATH } from '@/generated/constants';

export function consentReturnUrl(): string {
  return makeRedirectUri({ path: CONSENT_RETURN_PATH.slice(1) });
}

/** Shows a platform's consent page in the system's browser. However it ends, the app's return route takes over. */
export async function openConsentPage(url: string): Promise<void> {
  // A browser may block a pop-up that opens after waiting for the server, so the page itself goes there and back.
  if (Platform.OS === 'web') return window.location.assign(url);

  // Android delivers the return address as a link, even when it reports the sheet as dismissed. iOS gives it only here.
  const result = await openAuthSessionAsync(url, consentReturnUrl());
  if (result.type !== 'success') return;
  router.navigate({ pathname: CONSENT_RETURN_PATH, params: Object.fromEntries(new URL(result.url).searchParams) });
}
