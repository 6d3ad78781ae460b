import { unescape } from 'node:querystring';
import { reportedPlacement, splitCampaign, type ClickPlatform } from '@clickweir/contract';
import { platformOf, type CampaignParameters } from './ad-platform';
import { siteHostOf } from './site-host';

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
  platform: ClickPlatform;
  /** The id that only this click has. `gbraid` and `wbraid` are shared by many. */
  clickId: string | null;
  gclid: string | null;
  gbraid: string | null;
  wbraid: string | null;
  msclkid: string | null;
  keyword: string | null;
  campaignId: string | null;
  adGroupId: string | null;
  adNetwork: string | null;
  placement: string | null;
  /** With the path, these tell clicks apart when they have no id. */
  parameters: CampaignParameters;
}

const MAX_TEXT = 200;
const MAX_PATH = 300;
const MAX_CLICK_ID = 500;

const CLICK_ID = /(clid|clkid|braid)$/;
/** What a template or a mail program joined to the end of a click id. */
const AFTER_CLICK_ID = /[?&#,;"'<>)].*|[/.]$/;
const PLAIN = /^[!-~]*$/;
const UNFILLED_PLACEHOLDER = /^(\{.*\}|undefined|null)$/;
// Control characters, bytes that were no UTF-8, a pair cut in half, and marks that reverse the text around them.
const UNREADABLE = /[\p{Cc}\p{Cs}\uFFFD\u202A-\u202E\u2066-\u2069]/gu;
// Also one that is still encoded, but not an image such as logo@2x.png.
const MAIL_ADDRESS = /[^[\]\s/?&=#:;,()<>"\\|@]{1,64}(@|%40)(?!\dx\.)([\p{L}\p{N}-]+\.)+\p{L}{2,}/gu;

/** Mailing tools put their reader's address into links, and the totals would keep it for good. */
const maskMailAddresses = (text: string): string => (/@|%40/.test(text) ? text.replace(MAIL_ADDRESS, '[email]') : text);

export function cleanText(text: string, maxLength = MAX_TEXT): string {
  const cut = text.slice(0, maxLength);
  return PLAIN.test(cut) ? cut : cut.replace(/\s/g, ' ').replace(UNREADABLE, '').replace(/ {2,}/g, ' ').trim();
}

/** Of a repeated parameter the first with a value counts, and names match in any case. */
function readParameters(pairs: string[]): CampaignParameters {
  const parameters: Record<string, string> = {};
  new URLSearchParams(pairs.join('&')).forEach((text, typedName) => {
    const name = typedName.toLowerCase();
    const value = CLICK_ID.test(name)
      ? cleanText(text, MAX_CLICK_ID).replace(AFTER_CLICK_ID, '')
      : cleanText(maskMailAddresses(text));
    if (value && !UNFILLED_PLACEHOLDER.test(value)) parameters[name] ??= value;
  });
  return parameters;
}

function firstId(...candidates: (string | undefined)[]): string | null {
  return candidates.find((id) => id && /^\d{1,20}$/.test(id)) ?? null;
}

export function readLanding(url: URL): Landing {
  const { path: encodedPath, pairs } = splitCampaign(url);
  const given = readParameters(pairs);
  const path = cleanText(maskMailAddresses(unescape(encodedPath)), MAX_PATH);
  const utmSource = given.utm_source?.toLowerCase() ?? null;
  const utmMedium = given.utm_medium?.toLowerCase() ?? null;
  const platform = platformOf(given);
  // Any gclid or campaign number on a Microsoft click was copied from Google, and would match Google's records.
  const isMicrosofts = platform === 'microsoft';
  const placement = given.cw_plc ?? given.placement ?? null;
  const ad = platform && {
    platform,
    clickId: given.msclkid ?? given.gclid ?? given.fbclid ?? null,
    gclid: isMicrosofts ? null : (given.gclid ?? null),
    gbraid: given.gbraid ?? null,
    wbraid: given.wbraid ?? null,
    msclkid: given.msclkid ?? null,
    keyword: (given.utm_term ?? given.keyword)?.toLowerCase() ?? null,
    campaignId: isMicrosofts ? null : firstId(given.gad_campaignid, given.campaignid, given.utm_id),
    adGroupId: isMicrosofts ? null : firstId(given.adgroupid),
    adNetwork: (given.cw_net ?? given.network)?.toLowerCase() ?? null,
    placement: placement && platform === 'google' ? reportedPlacement(placement) : placement,
    parameters: given,
  };
  return { path, utmSource, utmMedium, utmCampaign: given.utm_campaign ?? null, fbclid: given.fbclid ?? null, ad };
}

/** The referrer's host without `www.`. Its path may hold what someone searched for, and is not kept. */
export function referrerHost(referrer = ''): string | null {
  return cleanText(siteHostOf(referrer).replace(/^www\./, '')) || null;
}
