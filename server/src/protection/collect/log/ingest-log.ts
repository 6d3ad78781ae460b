import type { DomainRow } from '../../../accounts/domains/model';
import type { Dependencies } from '../../../core/dependencies';
import { v5 } from 'uuid';
import { ingest } from '../ingest';
import { readLanding } from '../landing';
import type { LogLine } from './log-line';

export interface LogCounts {
  /** The ad clicks that the lines show, whether or not they were known before. */
  adClicks: number;
  /** Those of them that no source had reported yet. */
  newClicks: number;
  fakeClicks: number;
  /** Lines that were skipped because they are older than the retention period. */
  tooOld: number;
  firstClickAt: Date | null;
  lastClickAt: Date | null;
}

/** Stores the ad clicks among a domain's log lines, which come in groups of any size. Resolves once all are stored. */
export async function ingestLog(
  deps: Dependencies,
  domain: DomainRow,
  groups: AsyncIterable<LogLine[]> | Iterable<LogLine[]>,
): Promise<LogCounts> {
  const counts: LogCounts = {
    adClicks: 0,
    newClicks: 0,
    fakeClicks: 0,
    tooOld: 0,
    firstClickAt: null,
    lastClickAt: null,
  };
  const origin = `https://${domain.hostname}`;
  for await (const lines of groups) {
    const arrivals = lines
      .filter(({ target }) => readLanding(new URL(origin + target)).ad)
      .map(({ at, ip, target, referrer, userAgent }) => ({
        hit: {
          site: domain.siteKey,
          id: v5(`${at} ${ip} ${target}`, domain.id),
          type: 'view' as const,
          url: origin + target,
          referrer,
        },
        ip,
        headers: { origin, 'user-agent': userAgent },
        at: new Date(at),
      }));
    for (const { session, opened } of await ingest(deps, arrivals)) {
      if (!session?.click) continue;
      counts.adClicks += 1;
      if (opened) counts.newClicks += 1;
      if (session.click.fake) counts.fakeClicks += 1;
      counts.firstClickAt ??= session.startedAt;
      counts.lastClickAt = session.startedAt;
    }
  }
  return counts;
}
