import { dayOf } from '@clickweir/contract';
import { DAY, HOUR, shift } from '../../core/clock';
import { listAccounts } from '../../protection/connections/ad-accounts';
import { addUp, readFirstDay } from '../../protection/rollups/days';
import { findAccountScope, NO_SUMS, readDaySums } from '../figures/account-figures';
import { isRecent, readLastVisit } from '../health/last-visit';
import type { Alert } from './alert';

/** After this long the silence alone is enough, as there may be no Google figures to hold it against. */
const LONG_SILENCE = 3 * DAY;
const MIN_UNEXPLAINED_CLICKS = 10;
/** A working tracker misses clicks too, to blockers and early exits. Up to half are put down to that. */
const CLICKS_PER_ARRIVAL = 2;

export const trackerQuiet: Alert = {
  kind: 'trackerQuiet',
  // A stray hit from a cached page ends no episode, and an outage's clicks stay unexplained for the rest of its day.
  calm: 24 * HOUR,
  async check(deps, { id, verified, createdAt, reportTimeZone }) {
    if (!verified) return null;
    const now = deps.clock.now();
    const lastHit = (await readLastVisit(deps, id)) ?? createdAt;
    if (isRecent(deps, lastHit)) return null;

    const span = { from: dayOf(lastHit, reportTimeZone), to: dayOf(now, reportTimeZone) };
    const days = await readDaySums(deps, await findAccountScope(deps, id, 'google'), span);
    // The first day's clicks may all be from before the tracker was installed.
    const firstDay = (await readFirstDay(deps, id)) ?? span.from;
    const tracked = days.filter(({ day }) => day > firstDay);
    const since = addUp(NO_SUMS, tracked);
    const arrived = since.adClicks + since.deniedClicks;
    const unexplained = since.clicks - CLICKS_PER_ARRIVAL * arrived;
    if (unexplained >= MIN_UNEXPLAINED_CLICKS) return { count: since.clicks - arrived };
    const isLongSilent = lastHit < shift(now, -LONG_SILENCE) && (await listAccounts(deps, [id])).length > 0;
    return isLongSilent ? { count: 0 } : null;
  },
};
