import type { Flags } from '@clickweir/contract';

export const CRAWLERS = [
  'google',
  'bing',
  'meta',
  'apple',
  'duckduckgo',
  'yandex',
  'openai',
  'perplexity',
  'mailScanner',
] as const;
export type Crawler = (typeof CRAWLERS)[number];

/** Why many unrelated people may stand behind one address. A gateway is a company's or a public Wi-Fi's way out. */
export type SharedNetwork = 'carrier' | 'relay' | 'satellite' | 'gateway';

/** Null is unknown, or none. */
export interface NetworkFacts {
  /** ISO 3166-1 alpha-2. */
  country: string | null;
  city: string | null;
  isp: string | null;
  asn: number | null;
  /** A relay or a verified crawler is never also `hosting` or `vpn`. */
  flags: Flags;
  /** A user agent alone never sets it. */
  crawler: Crawler | null;
  /** The address is a CDN's, and so no visitor's. */
  cdnEdge: boolean;
  shared: SharedNetwork | null;
}

export const UNKNOWN_NETWORK: NetworkFacts = {
  country: null,
  city: null,
  isp: null,
  asn: null,
  flags: { proxy: null, vpn: null, tor: null, relay: null, anonymous: null, hosting: null, satellite: null },
  crawler: null,
  cdnEdge: false,
  shared: null,
};

/** The facts of a request that carried proxy headers which our own proxies did not add. */
export function behindProxy(facts: NetworkFacts): NetworkFacts {
  return { ...facts, flags: { ...facts.flags, proxy: true, anonymous: true } };
}
