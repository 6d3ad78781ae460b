import { SECOND } from '../clock';
import type { Parts } from '../parts';

/** Gives a function that counts a hit, and says whether its site is still within this second's allowance. */
export function createSiteLimit({ settings }: Parts): (site: string) => boolean {
  const counts = new Map<string, number>();
  let secondEnds = 0;
  return (site) => {
    const now = performance.now();
    if (now >= secondEnds) {
      counts.clear();
      secondEnds = now + SECOND;
    }
    const count = (counts.get(site) ?? 0) + 1;
    counts.set(site, count);
    return count <= settings.SITE_HITS_PER_SECOND;
  };
}
