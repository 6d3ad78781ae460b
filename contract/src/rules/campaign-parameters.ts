// The tracker bundles this file, so it imports nothing.

/** All that is read of a URL besides its path. */
export const CAMPAIGN_PARAMETERS = [
  'gclid',
  'gclsrc',
  'gbraid',
  'wbraid',
  'gad_campaignid',
  'fbclid',
  'msclkid',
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
  'adgroupid',
  'network',
  'placement',
] as const;
export type CampaignParameter = (typeof CAMPAIGN_PARAMETERS)[number];

const NAME = `(?:${CAMPAIGN_PARAMETERS.join('|')})`;
const PAIR = new RegExp(`^${NAME}=`, 'i');
/** An ampersand as HTML or JSON escapes it, an anchor, or a mark or a space that a template put before a name. */
const SEPARATOR = new RegExp(`(?:&|\\\\u0026)(?:amp(?:;|%3B)|#0*38;|#x26;)*|#|(?:[?;/]|%20|%0[9AD])(?=${NAME}=)`, 'i');
/** The start of a parameter that a redirect has percent-encoded, once or several times. */
const ENCODED = new RegExp(`(^|%(25){0,3}(3F|26|23))(amp%(25){0,3}3B)?${NAME}(=|%(25){0,3}3D)`, 'i');
/** A suffix that was joined to the path without a question mark, or with an encoded one. */
const IN_PATH = new RegExp(`([&;/]|%(25){0,3}3F)(amp;)?${NAME}(=|%(25){0,3}3D)|(&|%3F)\\w+(=|%3D)`, 'i');
const MOST_ENCODINGS = 4;

function findPairs(text: string, depth: number): string[] {
  const pairs: string[] = [];
  const encoded: string[] = [];
  for (const part of text.split(SEPARATOR)) {
    const valueStart = PAIR.exec(part)?.[0].length ?? 0;
    const found = part.slice(valueStart).search(ENCODED);
    const end = found < 0 ? part.length : valueStart + found;
    if (valueStart) pairs.push(part.slice(0, end));
    if (found >= 0) encoded.push(part.slice(end).replace(/%(2[356]|3[BDF])/gi, decodeURIComponent));
  }
  return encoded.length > 0 && depth < MOST_ENCODINGS ? pairs.concat(findPairs(encoded.join('&'), depth + 1)) : pairs;
}

/**
 * Finds the campaign parameters wherever redirects and templates leave them: in the path, the query, the anchor, or
 * another parameter's value. Each pair is `name=value` with the value still encoded, and the outermost come first.
 */
export function splitCampaign({ pathname, search, hash }: Pick<URL, 'pathname' | 'search' | 'hash'>): {
  path: string;
  pairs: string[];
} {
  const start = pathname.search(IN_PATH);
  const path = start < 0 ? pathname : pathname.slice(0, start) || '/';
  return { path, pairs: findPairs(`${pathname.slice(path.length)}&${search.slice(1)}${hash}`, 0) };
}
