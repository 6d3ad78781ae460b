import { unescape } from 'node:querystring';
import type { Platform } from '@clickweir/contract';
import { remember } from '../remember';

/** All that is read of a URL's query. */
export const CAMPAIGN_PARAMETERS = [
  'gclid',
  'gbraid',
  'wbraid',
  'gad_campaignid',
  'fbclid',
  'utm_source',
  'utm_medium',
  'utm_campaign',
  'utm_term',
  'utm_content',
  'utm_id',
  'cw_net',
  'cw_plc',
  'keyword',
  'campaignid',
  'network',
  'placement',
] as const;
type Parameters = Partial<Record<(typeof CAMPAIGN_PARAMETERS)[number], string>>;

/** What a page's address says of how the visitor got there. */
export interface Landing {
  path: string;
  utmSource: string | null;
  utmMedium: string | null;
  utmCampaign: string | null;
  fbclid: string | null;
  /** Null unless the address is an ad's. */
  ad: Ad | null;
}

export interface Ad {
  platform: Platform;
  gclid: string | null;
  keyword: string | null;
  campaignId: string | null;
  network: string | null;
  placement: string | null;
  /** With the path, these tell clicks apart when they have no id. */
  parameters: Parameters;
}

const MAX_TEXT = 200;
const MAX_PATH = 300;
const MAX_CLICK_ID = 500;

const KEPT = new Set<string>(CAMPAIGN_PARAMETERS);
const PAID_MEDIUM = /^(cp[acmv]|ppc|sem|paid.*|.*[ _-]paid|ads?|display|banner|re(marketing|targeting)|pmax|.*pago)$/;
const GOOGLE_SOURCE = /^(google|adwords|gads$|gdn$|youtube)/;
const META_SOURCE = /^(facebook|instagram|messenger|threads|(meta|fb|ig|msg|an|th)([ _-]?ads?)?$)/;
const PLAIN = /^[!-~]*$/;
const UNFILLED_PLACEHOLDER = /^\{.*\}$/;
// Control characters, bytes that were no UTF-8, a pair cut in half, and marks that reverse the text around them.
const UNREADABLE = /[\p{Cc}\p{Cs}\uFFFD\u202A-\u202E\u2066-\u2069]/gu;

export function cleanText(text: string, maxLength = MAX_TEXT): string {
  const cut = text.slice(0, maxLength);
  return PLAIN.test(cut) ? cut : cut.replace(/\s/g, ' ').replace(UNREADABLE, '').replace(/ {2,}/g, ' ').trim();
}

/** Of a repeated parameter the first with a value counts, and names match in any case. */
function readParameters(url: URL): Parameters {
  const parameters: Record<string, string> = {};
  url.searchParams.forEach((text, typedName) => {
    const name = typedName.toLowerCase();
    if (!KEPT.has(name)) return;
    const value = cleanText(text, name.endsWith('clid') ? MAX_CLICK_ID : MAX_TEXT);
    if (value && !UNFILLED_PLACEHOLDER.test(value)) parameters[name] ??= value;
  });
  return parameters;
}

function platformOf(given: Parameters, source: string | null, medium: string | null): Platform | null {
  if (given.gclid || given.gbraid || given.wbraid || given.gad_campaignid) return 'google';
  if (!medium || !PAID_MEDIUM.test(medium)) return null;
  if (source && GOOGLE_SOURCE.test(source)) return 'google';
  return (source ? META_SOURCE.test(source) : given.fbclid) ? 'meta' : null;
}

export function readLanding(url: URL): Landing {
  const given = readParameters(url);
  const path = cleanText(unescape(url.pathname), MAX_PATH);
  const utmSource = given.utm_source?.toLowerCase() ?? null;
  const utmMedium = given.utm_medium?.toLowerCase() ?? null;
  const platform = platformOf(given, utmSource, utmMedium);
  const ad = platform && {
    platform,
    gclid: given.gclid ?? null,
    keyword: (given.utm_term ?? given.keyword)?.toLowerCase() ?? null,
    campaignId:
      [given.gad_campaignid, given.campaignid, given.utm_id].find((id) => id && /^\d{1,20}$/.test(id)) ?? null,
    network: (given.cw_net ?? given.network)?.toLowerCase() ?? null,
    placement: given.cw_plc ?? given.placement ?? null,
    parameters: given,
  };
  return { path, utmSource, utmMedium, utmCampaign: given.utm_campaign ?? null, fbclid: given.fbclid ?? null, ad };
}

/** Empty for what is no address. Most hits share a few origins and referrers. */
export const hostOf = remember(500, (address: string) => URL.parse(address)?.hostname ?? '');

/** The referrer's host without `www.`. Its path may hold what someone searched for, and is not kept. */
export function referrerHost(referrer = ''): string | null {
  return cleanText(hostOf(referrer).replace(/^www\./, '')) || null;
}
