import type { CampaignParameter, ClickPlatform } from '@clickweir/contract';

export type CampaignParameters = Partial<Record<CampaignParameter, string>>;

const PAID_MEDIUM =
  /^(cp[acmv]|ppc|sem|paid.*|(?!no[nt]?[ _-]).*[ _-]paid|ads?|display|banner|re(marketing|targeting)|pmax|.*pago)$/;
const PAID_WORD = /^(cp[acmv]|ppc|sem|paid(social|search|media)?|g?ads|ad|adwords|gdn|pmax|pago)$/;
const UNPAID = /\b(non?|not)[ _-]paid/;
const GOOGLE_SOURCE = /^(google|adwords|gads$|gdn$|youtube)/;
const META_SOURCE = /^(facebook|instagram|messenger|threads|(meta|fb|ig|msg|an|th)$)/;
/** As in `googleads` and `fbpaid`. */
const JOINED_NAME = /^(google|youtube|facebook|instagram|meta|fb|ig)(?=(ads?|paid|cpc|ppc)$)/;
/** Words that may stand before a source's name, as in `paid_social_fb` and `l.facebook.com`. */
const FILLER = /^(social|search|media|trafego|www|l|m|lm)$/;

/** Which platform billed for a landing with these parameters, if any did. */
export function platformOf(given: CampaignParameters): ClickPlatform | null {
  // Microsoft's import copies a Google campaign's URL suffix, and Search Ads 360 gives its clicks a third-party gclid.
  if (given.msclkid || (given.gclid && given.gclsrc === '3p.ds')) return 'microsoft';
  if (given.gclid || given.gbraid || given.wbraid || given.gad_campaignid) return 'google';

  const source = given.utm_source?.toLowerCase() ?? '';
  const words: string[] = source.replace(JOINED_NAME, '$1 ').match(/[\p{L}\d]+/gu) ?? [];
  const isPaidSource = words.some((word) => PAID_WORD.test(word)) && !UNPAID.test(words.join(' '));
  if (!isPaidSource && !PAID_MEDIUM.test(given.utm_medium?.toLowerCase() ?? '')) return null;

  const name = words.find((word) => GOOGLE_SOURCE.test(word) || !(PAID_WORD.test(word) || FILLER.test(word)));
  if (name && GOOGLE_SOURCE.test(name)) return 'google';
  return (name ? META_SOURCE.test(name) : given.fbclid) ? 'meta' : null;
}
