import { dayOf } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import { DAY, HOUR, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { listAccounts } from '../../protection/connections/ad-accounts';
import { addUp, readFirstDay } from '../../protection/rollups/days';
import { findAccountScope, NO_SUMS, readDaySums } from '../figures/account-figures';
import { isRecent, readLastVisit } from '../health/last-visit';
import type { Alert, AlertFacts } from './alert';

/** After this long the silence alone is enough, as there may be no Google figures to hold it against. */
const LONG_SILENCE = 3 * DAY;
const MIN_UNEXPLAINED_CLICKS = 10;
/** A working tracker misses clicks too, to blockers and early exits. Up to half are put down to that. */
const CLICKS_PER_ARRIVAL = 2;
/** A stray hit from a cached page ends no episode, and an outage's clicks stay unexplained for the rest of its day. */
const CALM = 24 * HOUR;

async function checkSilence(
  deps: Dependencies,
  { id, reportTimeZone }: DomainRow,
  lastHeard: Date,
): Promise<AlertFacts | null> {
  if (isRecent(deps, lastHeard)) return null;
  const now = deps.clock.now();
  const span = { from: dayOf(lastHeard, reportTimeZone), to: dayOf(now, reportTimeZone) };
  const days = await readDaySums(deps, await findAccountScope(deps, id, 'google'), span);
  // The first day's clicks may all be from before the site was set up.
  const firstDay = (await readFirstDay(deps, id)) ?? span.from;
  const tracked = days.filter(({ day }) => day > firstDay);
  const since = addUp(NO_SUMS, tracked);
  const arrived = since.adClicks + since.deniedClicks;
  const unexplained = since.clicks - CLICKS_PER_ARRIVAL * arrived;
  if (unexplained >= MIN_UNEXPLAINED_CLICKS) return { count: since.clicks - arrived };
  const isLongSilent = lastHeard < shift(now, -LONG_SILENCE) && (await listAccounts(deps, [id])).length > 0;
  return isLongSilent ? { count: 0 } : null;
}

export const trackerQuiet: Alert = {
  kind: 'trackerQuiet',
  calm: CALM,
  async check(deps, domain) {
    if (!domain.verified) return null;
    return checkSilence(deps, domain, (await readLastVisit(deps, domain.id)) ?? domain.createdAt);
  },
};

/** Only without a tracker. Beside one, a log may have been imported once, for an audit. */
export const logQuiet: Alert = {
  kind: 'logQuiet',
  calm: CALM,
  async check(deps, domain) {
    if (domain.verified || !domain.lastLogAt) return null;
    return checkSilence(deps, domain, domain.lastLogAt);
  },
};
