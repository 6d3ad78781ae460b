import { noop } from 'lodash-es';
import { and, literal, Op } from 'sequelize';
import type { DomainRow } from '../../../accounts/domains/model';
import { DAY, SECOND } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { sessions } from '../../traffic/model';
import { VISIT_TIMEOUT } from '../steps/identify';
import { loggedVisitOf } from './arrivals';
import { ClickFinder } from './click-finder';
import type { LogLine } from './log-line';
import { TRACKER_WAIT } from '../logged-clicks';
import { VisitWriter, type ClickCounts } from './visit-writer';

export interface LogCounts extends ClickCounts {
  /** Lines that were skipped because they are older than the retention period. */
  tooOld: number;
}

/** How often the visits of a log that comes slowly are stored. */
const STORE_EVERY = SECOND / 2;
const VISITS_PER_WRITE = 220;
/** In a flood, this many are stored without waiting for their assets. */
const MOST_WAITING = 10 * VISITS_PER_WRITE;
const MOST_RESUMED = 2000;

/** A site may post its lines a few at a time, so a visit's assets and pages can come apart from its landing. */
async function resumeVisits({ db }: Dependencies, domainId: string, finder: ClickFinder, at: number): Promise<void> {
  const startedAt = { [Op.between]: [new Date(at - VISIT_TIMEOUT), new Date(at)] };
  const latest = await sessions(db).findAll({
    where: and({ domainId, startedAt }, literal("evidence -> 'logOnly' is not null")),
    order: [['startedAt', 'desc']],
    limit: MOST_RESUMED,
    raw: true,
  });
  for (const session of latest.reverse()) finder.resume(loggedVisitOf(session));
}

/** Stores the ad clicks among a domain's log lines, which come in groups of any size. Resolves once all are stored. */
export async function ingestLog(
  deps: Dependencies,
  domain: DomainRow,
  groups: AsyncIterable<Iterable<LogLine>> | LogLine[][],
): Promise<LogCounts> {
  const [finder, writer] = [new ClickFinder(), new VisitWriter(deps, domain)];
  let [tooOld, hasResumed, isCatchingUp, hasFailed] = [0, false, false, false];

  // One write is under way while the next lines are read.
  let written = Promise.resolve();
  let heldBack = 0;
  function store(margin: number): void {
    const visits = finder.take(margin);
    heldBack = finder.waiting;
    written = written.then(() => writer.write(visits));
    written.catch(() => (hasFailed = true));
  }
  // An old click is judged at once, so it stays until the lines with its assets have been read.
  const timer = setInterval(() => {
    store(isCatchingUp ? TRACKER_WAIT : 0);
    isCatchingUp = false;
  }, STORE_EVERY);

  try {
    for await (const group of groups) {
      const now = deps.clock.now().getTime();
      const oldest = now - deps.settings.RETENTION_DAYS * DAY;
      for (const line of group) {
        if (line.at <= oldest) {
          tooOld += 1;
          continue;
        }
        if (!hasResumed) await resumeVisits(deps, domain.id, finder, line.at);
        hasResumed = true;
        isCatchingUp = now - line.at >= TRACKER_WAIT;
        finder.add(line);
      }
      if (finder.waiting < heldBack + VISITS_PER_WRITE && !hasFailed) continue;
      await written;
      store(finder.waiting < MOST_WAITING ? TRACKER_WAIT : 0);
    }
    store(0);
    await written;
  } finally {
    clearInterval(timer);
    await written.catch(noop);
  }
  return { ...writer.counts, tooOld };
}
