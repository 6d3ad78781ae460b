import { UNKNOWN_NETWORK, type NetworkFacts } from './facts';

export type { NetworkFacts } from './facts';

export interface NetworkDirectory {
  lookup(ip: string, userAgent?: string | null): NetworkFacts;
}

export function createNetworkDirectory(): NetworkDirectory {
  return { lookup: () => UNKNOWN_NETWORK };
}
