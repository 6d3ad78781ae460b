import type { Settings } from '../../settings';

export type MetaClient = object;

export function createMetaClient(_settings: Settings): MetaClient | null {
  return null;
}
