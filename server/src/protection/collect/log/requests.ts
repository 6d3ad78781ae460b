/** What one request in a log is for, as far as its address tells. */
import { readLanding, type Ad } from '../landing';
import type { LogLine } from './log-line';

/** Far quicker than reading the address, which only the few lines that pass need. */
const MAY_NAME_AD = /clid|clkid|braid|gad_campaignid|utm_/i;
const ASSET = /\.(css|m?js|png|jpe?g|gif|webp|avif|svg|woff2?|ttf|otf|mp4|webm)$|^\/_next\/image/i;
/** Browsers ask the site itself for these, even when it serves its assets from elsewhere. */
const SITE_ICON = /favicon|apple-touch-icon/i;
const DATA =
  /\.(ico|json|xml|txt|map|webmanifest)$|\/(api|graphql|wp-json|cdn-cgi|\.well-known)(\/|$)|ajax|\/collect$/i;

export const pathOf = ({ target }: LogLine): string => target.replace(/\?.*/s, '');

export function kindOfPath(path: string): 'page' | 'asset' | 'other' {
  if (DATA.test(path) || SITE_ICON.test(path)) return 'other';
  return ASSET.test(path) ? 'asset' : 'page';
}

export const isRedirect = ({ status }: LogLine): boolean => status >= 300 && status < 400 && status !== 304;

/** The ad that a request lands from. Its status does not matter: a click on a broken page is billed too. */
export function adOf(line: LogLine): Ad | null {
  if (!MAY_NAME_AD.test(line.target) || kindOfPath(pathOf(line)) !== 'page') return null;
  const url = URL.parse(`https://site${line.target}`);
  return url && readLanding(url).ad;
}
