import { hash } from 'node:crypto';
import type { Hit } from '@clickweir/contract';
import { SECOND } from '../../server/src/core/clock';
import type { Arrival } from '../../server/src/protection/collect/arrival';
import { automatedReport, plainReport } from '../support/browser-reports';
import { PATHS } from './landings';
import type { RecordedVisit } from './visit';

/** How long a page is taken to last when its closing hit was lost. */
const UNKNOWN_PAGE_TIME = 5 * SECOND;

/** This page's part of a whole, such that the parts add up. */
function partOf(whole: number, page: number, pages: number): number {
  return Math.floor((whole * (page + 1)) / pages) - Math.floor((whole * page) / pages);
}

export const orderIdOf = ({ id, at }: Pick<RecordedVisit, 'id' | 'at'>): string =>
  hash('md5', id + at)
    .slice(0, 10)
    .toUpperCase();

/** The hits that the tracker sends in one visit, in order of time, as `ingest` takes them. */
export function hitsOfVisit(visit: RecordedVisit, siteKey: string): Arrival[] {
  if (visit.script === false) return [];
  const { ip, userAgent, seconds, interactions, language, timeZone, traits } = visit;
  const pages = Math.max(1, visit.pages);
  const { origin } = new URL(visit.url);
  const headers = { origin, 'user-agent': userAgent, 'accept-language': language };
  const browser = (visit.automated ? automatedReport : plainReport)(userAgent);
  const device = { device: visit.browser, traits, language, timeZone, browser };
  const idOf = (name: string | number): string =>
    hash('md5', `${visit.id} ${visit.at} ${name}`).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const pageTime = seconds === null ? UNKNOWN_PAGE_TIME : Math.floor((seconds * SECOND) / pages);

  const arrivals: Arrival[] = [];
  for (let page = 0; page < pages; page++) {
    const place: Pick<Hit, 'url' | 'navigation' | 'referrer' | 'previous'> =
      page === 0
        ? { url: visit.url, referrer: visit.referrer }
        : { url: origin + PATHS[page % PATHS.length], navigation: 'route', previous: idOf(page - 1) };
    const send = (age: number, news: Pick<Hit, 'id' | 'type'> & Partial<Hit>): void => {
      const at = new Date(Date.parse(visit.at) + page * pageTime + age);
      arrivals.push({ hit: { site: siteKey, age, ...place, ...device, ...news }, ip, headers, at });
    };

    const view = idOf(page);
    send(0, { id: view, type: 'view' });
    const figures = {
      view,
      seconds: seconds === null ? undefined : partOf(seconds, page, pages),
      interactions: interactions === null ? undefined : partOf(interactions, page, pages),
    };
    if (visit.converted && page === pages - 1)
      send(pageTime, {
        id: idOf('conversion'),
        type: 'conversion',
        conversion: { orderId: orderIdOf(visit) },
        ...figures,
      });
    if (seconds !== null)
      send(pageTime, { id: idOf(`closing ${page}`), type: 'engagement', closing: true, ...figures });
  }
  return arrivals;
}
