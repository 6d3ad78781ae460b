import type { RouteName, ServerAddressFault } from '@clickweir/contract';
import { parseServerAddress } from '@clickweir/contract/light';
import { Platform } from 'react-native';
import { isAnswerTo } from './answer-checks';
import { apiPath } from './api-path';
import { parseJson } from './json';

export interface FoundServer {
  /** Where the server is, or the address that the fault is about. */
  origin: string;
  fault?: ServerAddressFault | 'noAnswer' | 'notClickweir' | 'redirected' | 'tooOld' | 'mixedContent';
}

const TIMEOUT_MS = 8000;

const isMixedContent = (origin: string): boolean =>
  Platform.OS === 'web' && window.location.protocol === 'https:' && origin.startsWith('http:');

/** Asks the question that Sign in asks first. It carries no token. */
async function ask(origin: string, signal: AbortSignal): Promise<FoundServer> {
  const get = (name: RouteName): Promise<Response> => fetch(origin + apiPath(name), { signal, credentials: 'omit' });
  try {
    const response = await get('getSignInOptions');
    if (!response.ok || !isAnswerTo('getSignInOptions', parseJson(await response.text()))) {
      return { origin, fault: response.status >= 500 ? 'noAnswer' : 'notClickweir' };
    }
    // A redirect can lead to any host, or out of HTTPS, so the user has to name that address.
    if (response.redirected) return { origin: new URL(response.url).origin, fault: 'redirected' };
    // A server from before teams names no roles, without which the app cannot read its answers.
    return (await get('listInvitations')).status === 404 ? { origin, fault: 'tooOld' } : { origin };
  } catch {
    return { origin, fault: isMixedContent(origin) ? 'mixedContent' : 'noAnswer' };
  }
}

/** Looks for a Clickweir server at an address as someone typed it. */
export async function findServer(typed: string): Promise<FoundServer> {
  const address = parseServerAddress(typed);
  if ('fault' in address) return { origin: typed, ...address };

  const aborter = new AbortController();
  const timer = setTimeout(() => aborter.abort(), TIMEOUT_MS);
  let found: FoundServer = { origin: typed, fault: 'noAnswer' };
  for (const answer of address.origins.map((origin) => ask(origin, aborter.signal))) {
    found = await answer;
    if (!found.fault) break;
  }
  clearTimeout(timer);
  aborter.abort();
  return found;
}
