import { escape } from 'lodash-es';

/** An optimiser that delays scripts until the first input would hide exactly the bots that give none. */
const OPTIMISER_OPT_OUTS = [
  // WP Rocket
  'nowprocket data-no-minify="1"',
  // LiteSpeed Cache
  'data-no-optimize="1" data-no-defer="1"',
].join(' ');

/** The HTML that a site adds to its pages. */
export function snippetFor(publicUrl: string, siteKey: string): string {
  // Cloudflare's Rocket Loader heeds its attribute only before `src`.
  return `<script async data-cfasync="false" src="${escape(publicUrl)}/t.js" data-site="${siteKey}" ${OPTIMISER_OPT_OUTS}></script>`;
}
