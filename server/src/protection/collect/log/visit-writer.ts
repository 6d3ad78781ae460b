import { setTimeout as sleep } from 'node:timers/promises';
import { chunk, max, min } from 'lodash-es';
import { LRUCache } from 'lru-cache';
import type { DomainRow } from '../../../accounts/domains/model';
import { SECOND, shift } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue } from '../../../core/jobs/job';
import { forgetLookups } from '../../traffic/click-lookups';
import type { ClickRow } from '../../traffic/clicks';
import { trackerReports } from '../../traffic/sources';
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
const MOST_PER_BATCH = 250;
/** While the tracker's hits are coming in, an import rests this many times as long as it has held the lock. */
const REST = 3;
const LONGEST_REST = SECOND;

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
    for (const batch of chunk(visits, MOST_PER_BATCH)) {
      const [now, started] = [deps.clock.now(), performance.now()];
      await this.writeBatch(batch, now);
      const took = performance.now() - started;
      const tracker = await trackerReports(deps.db).findByPk(domain.id, { raw: true });
      if (tracker && tracker.lastAt > shift(now, -took)) await sleep(Math.min(REST * took, LONGEST_REST));
    }
  }

  private async writeBatch(batch: LoggedVisit[], now: Date): Promise<void> {
    const { deps, domain } = this;
    const addresses = new Set(batch.map(({ landing }) => landing.ip));
    const arrivals = batch.map((visit) => arrivalOf(domain, visit, now, addresses));
    const sessionIds: string[] = [];
    const added: Date[] = [];
    for (const { session, opened } of await ingest(deps, arrivals)) {
      if (session?.click) this.count(session.click, opened);
      if (session?.evidence.logOnly?.waiting) sessionIds.push(session.id);
      if (session && opened) added.push(session.startedAt);
    }
    const [first, last] = [min(added), max(added)];
    if (first && last) await forgetLookups(deps.db, domain.id, first, last);
    if (sessionIds.length === 0) return;
    const runAt = shift(now, TRACKER_WAIT + SECOND);
    await enqueue(deps, reviewLoggedClicks, { domainId: domain.id, sessionIds }, { runAt });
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
