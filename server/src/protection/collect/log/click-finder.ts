import { isEqual, sortBy, union } from 'lodash-es';
import { LRUCache } from 'lru-cache';
import { CLOCK_SLACK } from '../../../core/clock';
import { hashOf } from '../../../core/hash';
import { MOST_LOGGED_PAGES, type Fetched } from '../../scoring/observations';
import type { Ad } from '../landing';
import { VISIT_TIMEOUT } from '../steps/identify';
import { copyText } from './copy-text';
import type { LogLine } from './log-line';
import { adOf, isRedirect, kindOfPath, pathOf } from './requests';

/** An ad's landing in a log, with what the same browser went on to fetch. */
export interface LoggedVisit extends Fetched {
  landing: Pick<LogLine, 'at' | 'ip' | 'addressHidden' | 'target' | 'referrer' | 'userAgent'>;
  /** Set when its landing was stored by an earlier import. */
  sessionId?: string;
}

interface OpenVisit extends LoggedVisit {
  ad?: Ad;
  /** Of the landing page, after any redirects. */
  path: string;
  isRedirected?: boolean;
}

/** On a site with more clicks than this in half an hour, the earliest lose their further pages. */
export const MOST_OPEN_VISITS = 10_000;
/** Too few to tell which page it was. */
const PAGE_TAGS = 1000;

const browserOf = ({ ip, userAgent }: LoggedVisit['landing']): string => `${ip} ${userAgent}`;

function isSameLanding(visit: OpenVisit, line: LogLine, ad: Ad): boolean {
  if (ad.clickId) return ad.clickId === visit.ad?.clickId;
  return isEqual(ad.parameters, visit.ad?.parameters) && (visit.isRedirected || pathOf(line) === visit.path);
}

/** Picks the ad clicks out of a log, and what followed them. Its memory does not grow with the log. */
export class ClickFinder {
  private readonly open = new LRUCache<string, OpenVisit>({ maxSize: MOST_OPEN_VISITS, sizeCalculation: () => 1 });
  /** Spares most lines the longer key, which has their user agent in it. */
  private readonly addresses = new LRUCache<string, true>({ maxSize: MOST_OPEN_VISITS, sizeCalculation: () => 1 });
  private readonly changed = new Set<OpenVisit>();
  /** The time of the last line. */
  private time = 0;

  /** How many visits have news that was not taken yet. */
  get waiting(): number {
    return this.changed.size;
  }

  /** Lets the coming lines add to a visit that an earlier import began. */
  resume(visit: LoggedVisit): void {
    this.keepOpen({ ...visit, path: visit.landing.target });
  }

  add(line: LogLine): void {
    this.time = line.at;
    if (line.method !== 'GET') return;
    const visit = this.visitUnderWay(line);
    const ad = adOf(line);
    if (ad && !(visit && isSameLanding(visit, line, ad))) this.begin(line, ad);
    else if (visit) this.follow(visit, line, ad);
  }

  /** The visits with news, in order of time. Those that landed in the log's last `margin` milliseconds stay. */
  take(margin = 0): LoggedVisit[] {
    const due = [...this.changed].filter(({ landing }) => Math.abs(this.time - landing.at) >= margin);
    for (const visit of due) this.changed.delete(visit);
    return sortBy(due, ({ landing }) => landing.at);
  }

  private keepOpen(visit: OpenVisit): void {
    this.open.set(browserOf(visit.landing), visit);
    this.addresses.set(visit.landing.ip, true);
  }

  private visitUnderWay(line: LogLine): OpenVisit | undefined {
    if (!this.addresses.has(line.ip)) return undefined;
    const visit = this.open.peek(browserOf(line));
    const age = line.at - (visit?.landing.at ?? NaN);
    return age > -CLOCK_SLACK && age < VISIT_TIMEOUT ? visit : undefined;
  }

  private begin(line: LogLine, ad: Ad): void {
    const { target, referrer, userAgent } = line;
    const landing = { ...line, target: copyText(target), referrer: copyText(referrer), userAgent: copyText(userAgent) };
    const visit = { landing, ad, path: pathOf(landing), isRedirected: isRedirect(line), assets: false, pages: [] };
    this.keepOpen(visit);
    this.changed.add(visit);
  }

  private follow(visit: OpenVisit, line: LogLine, ad: Ad | null): void {
    const path = pathOf(line);
    const kind = kindOfPath(path);
    if (kind === 'asset' && !visit.assets) {
      visit.assets = true;
      this.changed.add(visit);
    } else if (kind === 'page' && visit.isRedirected) {
      // The tracker will report the address at which the redirects end.
      if (ad) visit.landing.target = copyText(line.target);
      Object.assign(visit, { path: copyText(path), isRedirected: isRedirect(line) });
    } else if (kind === 'page' && path !== visit.path && line.status < 400 && !isRedirect(line)) {
      const pages = union(visit.pages, [hashOf(path) % PAGE_TAGS]).slice(0, MOST_LOGGED_PAGES);
      if (pages.length > visit.pages.length) this.changed.add(Object.assign(visit, { pages }));
    }
  }
}
