import type { Href } from 'expo-router';

/** The screen on which connecting began. On the web the trip to the consent page leaves no history to go back through. */
export function originOf(from: string | undefined, domainId: string): Href {
  return from === 'setup' ? { pathname: '/setup', params: { domainId, step: 'connect' } } : '/connect';
}
