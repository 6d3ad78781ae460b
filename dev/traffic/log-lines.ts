import type { Domain } from '@clickweir/contract';
import { range } from 'lodash-es';
import { SECOND } from '../../server/src/core/clock';
import type { Arrival } from '../../server/src/protection/collect/arrival';
import { arrivalOf } from '../../server/src/protection/collect/log/arrivals';
import { ClickFinder } from '../../server/src/protection/collect/log/click-finder';
import type { LogLine } from '../../server/src/protection/collect/log/log-line';
import { TRACKER_WAIT } from '../../server/src/protection/collect/logged-clicks';
import type { RecordedVisit } from './visit';

const ASSETS = ['/styles.css', '/hero.jpg'];
const PAGE_TIME = 20 * SECOND;

/** What the site's web server writes down in one visit. */
function linesOfVisit(visit: RecordedVisit): LogLine[] {
  const { ip, userAgent, url } = visit;
  const { pathname, search } = new URL(url);
  const line = (after: number, target: string, referrer = url): LogLine => {
    return { at: Date.parse(visit.at) + after, ip, method: 'GET', target, status: 200, referrer, userAgent };
  };
  return [
    line(0, pathname + search, visit.referrer),
    ...(visit.assets ? ASSETS.map((asset) => line(SECOND / 10, asset)) : []),
    ...range(1, visit.pages, 1).map((page) => line(page * PAGE_TIME, `/products/${page}`)),
  ];
}

/** What the collector makes of those lines, when each is read once the wait for the tracker is over. */
export function loggedArrivalsOf(visit: RecordedVisit, domain: Domain): Arrival[] {
  if (visit.script === undefined) return [];
  const finder = new ClickFinder();
  const lines = linesOfVisit(visit);
  // Further pages add nothing to a visit that the tracker reported, so its lines are read together.
  const isReadAlone = (next?: LogLine): boolean => !next || (!visit.script && !ASSETS.includes(next.target));
  return lines.flatMap((line, index) => {
    finder.add(line);
    const found = isReadAlone(lines[index + 1]) ? finder.take() : [];
    return found.map((logged) => arrivalOf(domain, logged, new Date(line.at + TRACKER_WAIT)));
  });
}
