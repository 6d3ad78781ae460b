import type { Settings } from '../../settings';

export type GoogleClient = object;

export function createGoogleClient(_settings: Settings): GoogleClient | null {
  return null;
}
