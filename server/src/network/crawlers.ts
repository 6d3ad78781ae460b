import { CRAWLERS, type Crawler } from './facts';
import { rangeSet, type AddressKey, type RangeTable } from './ranges';

interface Identity {
  userAgent: RegExp;
  /** Its entries in ipverse's list. Google's user-triggered fetchers are left out, since anyone can send those. */
  services: string[];
  /** A network in which outsiders cannot rent a machine. */
  asn?: number;
  ranges?: RangeTable<true>;
}

export const CRAWLER_IDENTITIES: Record<Crawler, Identity> = {
  google: {
    userAgent: /Googlebot|GoogleOther|-Google\b|\bGoogle-/i,
    services: ['Googlebot', 'Google (special)'],
    asn: 15169,
    ranges: rangeSet('66.249.64.0/19 192.178.4.0/22 2001:4860:4801::/48'),
  },
  bing: {
    userAgent: /bingbot|BingPreview|adidxbot|MicrosoftPreview/i,
    services: ['Bingbot'],
    ranges: rangeSet('157.55.39.0/24 207.46.13.0/24 40.77.167.0/24 52.167.144.0/24'),
  },
  // Meta reviews ads under ordinary browsers' names too, and no customer comes from its network.
  meta: { userAgent: /^/, services: ['Meta-ExternalAgent'], asn: 32934 },
  apple: { userAgent: /Applebot/i, services: ['Applebot'], asn: 714 },
  duckduckgo: { userAgent: /DuckDuckBot|DuckAssistBot/i, services: ['DuckDuckBot'] },
  yandex: { userAgent: /yandex\.com\/bots/i, services: ['Yandex'], asn: 13238 },
  openai: { userAgent: /GPTBot|OAI-SearchBot|ChatGPT-User/i, services: ['GPTBot', 'OAI-SearchBot', 'ChatGPT-User'] },
  perplexity: { userAgent: /PerplexityBot/i, services: ['PerplexityBot'] },
};

interface Origin {
  key: AddressKey;
  asn: number | undefined;
  /** The crawler to which the loaded list gives this address. */
  listed: Crawler | undefined;
}

/** A user agent is free to copy, and an owner's network carries other traffic too, so both must agree. */
export function verifyCrawler({ key, asn, listed }: Origin, userAgent: string): Crawler | null {
  const isVerified = (crawler: Crawler): boolean => {
    const identity = CRAWLER_IDENTITIES[crawler];
    const isOwnAddress =
      listed === crawler || (asn !== undefined && asn === identity.asn) || identity.ranges?.find(key);
    return isOwnAddress === true && identity.userAgent.test(userAgent);
  };
  return CRAWLERS.find(isVerified) ?? null;
}
