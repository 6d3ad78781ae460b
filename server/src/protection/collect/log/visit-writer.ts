import { chunk, max, min } from 'lodash-es';
import { LRUCache } from 'lru-cache';
import type { DomainRow } from '../../../accounts/domains/model';
import { SECOND, shift } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue } from '../../../core/jobs/job';
import { forgetLookups } from '../../traffic/click-lookups';
import type { ClickRow } from '../../traffic/clicks';
import { ingest } from '../ingest';
import { arrivalOf } from './arrivals';
import { MOST_OPEN_VISITS, type LoggedVisit } from './click-finder';
import { TRACKER_WAIT } from '../logged-clicks';
import { reviewLoggedClicks } from './review';

export interface ClickCounts {
  /** The ad clicks that the lines show, whether or not they were known before. */
  adClicks: number;
  /** Those of them that no source had reported yet. */
  newClicks: number;
  fakeClicks: number;
  firstClickAt: Date | null;
  lastClickAt: Date | null;
}

/** Few enough that live hits get the domain's lock before they give up on it. */
export const VISITS_PER_BATCH = 150;

/** Takes one import's visits through the pipeline, and counts their clicks. */
export class VisitWriter {
  readonly counts: ClickCounts = { adClicks: 0, newClicks: 0, fakeClicks: 0, firstClickAt: null, lastClickAt: null };
  /** A click comes by again with its further pages, and with a reload. */
  private readonly wasFake = new LRUCache<string, boolean>({ maxSize: MOST_OPEN_VISITS, sizeCalculation: () => 1 });

  constructor(
    private readonly deps: Dependencies,
    private readonly domain: DomainRow,
  ) {}

  async write(visits: LoggedVisit[]): Promise<void> {
    const { deps, domain } = this;
    for (const batch of chunk(visits, VISITS_PER_BATCH)) {
      const now = deps.clock.now();
      const arrivals = batch.map((visit) => arrivalOf(domain, visit, now));
      const sessionIds: string[] = [];
      const added: Date[] = [];
      for (const { session, opened } of await ingest(deps, arrivals)) {
        if (session?.click) this.count(session.click, opened);
        if (session?.evidence.logOnly?.waiting) sessionIds.push(session.id);
        if (session && opened) added.push(session.startedAt);
      }
      const [first, last] = [min(added), max(added)];
      if (first && last) await forgetLookups(deps.db, domain.id, first, last);
      if (sessionIds.length === 0) continue;
      const runAt = shift(now, TRACKER_WAIT + SECOND);
      await enqueue(deps, reviewLoggedClicks, { domainId: domain.id, sessionIds }, { runAt });
    }
  }

  private count({ id, fake, startedAt }: ClickRow, isNew = false): void {
    const { counts, wasFake } = this;
    if (!wasFake.has(id)) counts.adClicks += 1;
    if (isNew) counts.newClicks += 1;
    counts.fakeClicks += Number(fake) - Number(wasFake.get(id) ?? false);
    wasFake.set(id, fake);
    counts.firstClickAt = min([counts.firstClickAt, startedAt]) ?? null;
    counts.lastClickAt = max([counts.lastClickAt, startedAt]) ?? null;
  }
}
