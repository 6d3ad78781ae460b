import { CRAWLERS, type Crawler } from './facts';
import { numbersIn } from './operators/numbers';
import { rangeSet, type AddressKey, type RangeTable } from './ranges';

interface Identity {
  userAgent: RegExp;
  /** Its entries in ipverse's list. Google's user-triggered fetchers are left out, since anyone can send those. */
  services: string[];
  /** Networks in which outsiders cannot rent a machine. */
  asns?: Set<number>;
  /** Only its owner's machines are here. They also check pages under ordinary browsers' names, so any name will do. */
  ranges?: RangeTable<true>;
}

const ANY_NAME = /^/;

export const CRAWLER_IDENTITIES: Record<Crawler, Identity> = {
  google: {
    userAgent: /Googlebot|GoogleOther|-Google\b|\bGoogle-|pageburst/i,
    services: ['Googlebot', 'Google (special)'],
    // Not all of AS15169, which also announces ranges of Google Cloud's customers.
    ranges: rangeSet(`
      64.233.160.0/19 66.102.0.0/20 66.249.64.0/19 72.14.192.0/18 74.125.0.0/16 104.132.0.0/14 108.170.192.0/18
      108.177.0.0/17 142.250.0.0/15 172.217.0.0/16 172.253.0.0/16 173.194.0.0/16 192.178.0.0/15 209.85.128.0/17
      216.58.192.0/19 216.239.32.0/19
      2001:4860::/32 2404:6800::/32 2607:f8b0::/32 2800:3f0::/32 2a00:1450::/32 2c0f:fb50::/32
    `),
  },
  bing: {
    userAgent: /bingbot|BingPreview|adidxbot|MicrosoftPreview/i,
    services: ['Bingbot'],
    ranges: rangeSet('157.55.39.0/24 207.46.13.0/24 40.77.167.0/24 52.167.144.0/24'),
  },
  // Meta reviews ads under ordinary browsers' names too, and no customer comes from its network.
  meta: { userAgent: ANY_NAME, services: ['Meta-ExternalAgent'], asns: new Set([32934]) },
  apple: { userAgent: /Applebot/i, services: ['Applebot'], asns: new Set([714]) },
  duckduckgo: { userAgent: /DuckDuckBot|DuckAssistBot/i, services: ['DuckDuckBot'] },
  yandex: { userAgent: /yandex\.com\/bots/i, services: ['Yandex'], asns: new Set([13238]) },
  openai: { userAgent: /GPTBot|OAI-SearchBot|ChatGPT-User/i, services: ['GPTBot', 'OAI-SearchBot', 'ChatGPT-User'] },
  perplexity: { userAgent: /PerplexityBot/i, services: ['PerplexityBot'] },
  // These open the links in their customers' mail, in a browser that is meant to pass for a person's.
  mailScanner: {
    userAgent: ANY_NAME,
    services: [],
    asns: numbersIn(`
      Proofpoint 13916 22843 26211 52129, Mimecast 30031 33538 37235 39588 42427 60492 136792 208638 397726,
      Barracuda 15324, Cisco IronPort 16417 30215 30238 40427, Trend Micro 16880, Hornetsecurity 401943,
      Retarus 48328, AppRiver 53780
    `),
    // Exchange Online Protection, which shares AS8075 with Azure's customers.
    ranges: rangeSet('40.92.0.0/14 40.107.0.0/16 52.100.0.0/14 104.47.0.0/17 2a01:111:f400::/48 2a01:111:f403::/48'),
  },
};

interface Origin {
  key: AddressKey;
  asn: number | undefined;
  /** The crawler to which the loaded list gives this address. */
  listed: Crawler | undefined;
}

/** A user agent is free to copy, so it counts only from its owner's addresses. */
export function verifyCrawler({ key, asn, listed }: Origin, userAgent: string): Crawler | null {
  const isVerified = (crawler: Crawler): boolean => {
    const identity = CRAWLER_IDENTITIES[crawler];
    if (identity.ranges?.find(key)) return true;
    const isOwnAddress = listed === crawler || (asn !== undefined && identity.asns?.has(asn));
    return isOwnAddress === true && identity.userAgent.test(userAgent);
  };
  return CRAWLERS.find(isVerified) ?? null;
}
