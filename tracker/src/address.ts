import { splitCampaign } from '@clickweir/contract/campaign-parameters';

const LONGEST_PART = 600;
const MOST_PARAMETERS = 20;

export function withoutQuery(url: string): string {
  return url.replace(/[?#].*/, '').slice(0, LONGEST_PART);
}

/** Other parameters may hold an e-mail address or a token, and never leave the page. */
export function withCampaignOnly(address: string): string {
  const url = new URL(address);
  const { path, pairs } = splitCampaign(url);
  const kept = new Set(pairs.map((pair) => pair.slice(0, LONGEST_PART)));
  // Ad platforms append their click id, so the end of an overlong query is the part to keep.
  const query = [...kept].slice(-MOST_PARAMETERS).join('&');
  return withoutQuery(url.origin + path) + (query && `?${query}`);
}
