import { remember } from '../../core/remember';

/** Google Translate writes a site's dots as hyphens and its hyphens twice, and may put `1-` before it all. */
const TRANSLATED = /^(?:1-)?([a-z\d-]+)\.translate\.goog$/;

function untranslated(host: string): string {
  return TRANSLATED.exec(host)?.[1]?.replace(/--?/g, (hyphens) => (hyphens === '-' ? '.' : '-')) ?? host;
}

/** The host of the site whose page is at this address, or empty. Most hits share a few origins and referrers. */
export const siteHostOf = remember(500, (address: string) => untranslated(URL.parse(address)?.hostname ?? ''));
