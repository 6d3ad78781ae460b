const CAMPAIGN_PARAMETER = /^((utm|gad|cw)_\w+|gclid|fbclid|[gw]braid|keyword|campaignid|network|placement)=/i;
const LONGEST_PART = 600;
const MOST_PARAMETERS = 20;

export function withoutQuery(url: string): string {
  return url.replace(/[?#].*/, '').slice(0, LONGEST_PART);
}

/** Other parameters may hold an e-mail address or a token, and never leave the page. Nothing is decoded here. */
export function withCampaignOnly(url: string): string {
  const { origin, pathname, search } = new URL(url);
  const pairs = search.slice(1).split('&');
  const kept = pairs.filter((pair) => CAMPAIGN_PARAMETER.test(pair)).map((pair) => pair.slice(0, LONGEST_PART));
  // Ad platforms append their click id, so the end of an overlong query is the part to keep.
  const query = kept.slice(-MOST_PARAMETERS).join('&');
  return withoutQuery(origin + pathname) + (query && `?${query}`);
}
