import { isIP } from 'node:net';
import { declareDependency } from '../../core/dependencies';
import { builtInOperators, builtInPlaces, type Datasets, type Family } from './data';
import { describeAddress } from './describe';
import { UNKNOWN_NETWORK, type NetworkFacts } from './facts';
import type { Source } from './lists/sources';

export type { NetworkFacts } from './facts';

/** What local data says of an address. It asks no outside service. */
export interface NetworkDirectory {
  /** The user agent verifies a crawler, and tells a carrier's phones from its home lines. */
  lookup(ip: string, userAgent?: string | null): NetworkFacts;
  /** Puts a file of this source in place of the last, for every lookup from now on. */
  use(source: Source, file: Buffer): void;
}

export function createNetworkDirectory(): NetworkDirectory {
  const loaded: Record<Family, Partial<Datasets>> = { 4: {}, 6: {} };
  return {
    lookup(address, userAgent) {
      const ip = address.replace(/^::ffff:(?=\d+\.)/i, '');
      const family = isIP(ip);
      if (family !== 4 && family !== 6) return UNKNOWN_NETWORK;
      return describeAddress(ip, userAgent ?? '', family, loaded[family]);
    },
    use(source, file) {
      const dataset = source.read(file);
      for (const family of source.families) {
        loaded[family] = { ...loaded[family], [source.dataset]: dataset };
        if (source.dataset === 'places') builtInPlaces.cache.delete(family);
        if (source.dataset === 'operators') builtInOperators.cache.delete(family);
      }
    },
  };
}

export const addressDataOf = declareDependency<NetworkDirectory>('the address data');
