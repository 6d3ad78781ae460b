import { dayOf } from '@clickweir/contract';
import { HOUR, shift } from '../clock';
import { select } from '../db/sql';
import { NO_SUMS, readAccountDays } from '../reports/account-figures';
import { addUp, readFirstDay } from '../totals/days';
import type { Alert } from './alert';

/** Google's figures lag up to three hours, so a shorter silence could not show in them. */
const SILENCE = 3 * HOUR;
const MIN_UNEXPLAINED_CLICKS = 10;
/** A working tracker misses clicks too, to blockers and early exits. Up to half are put down to that. */
const CLICKS_PER_ARRIVAL = 2;

export const trackerQuiet: Alert = {
  kind: 'trackerQuiet',
  // A stray hit from a cached page ends no episode, and an outage's clicks stay unexplained for the rest of its day.
  calm: 24 * HOUR,
  async check(parts, { id, verified, createdAt, reportTimeZone }) {
    if (!verified) return null;
    const now = parts.clock.now();
    const sql = 'select max(last_seen) as at from visitors where domain_id = $id';
    const lastHit = (await select<{ at: Date | null }>(parts.db, sql, { id }))[0]?.at ?? createdAt;
    if (lastHit > shift(now, -SILENCE)) return null;

    const span = { from: dayOf(lastHit, reportTimeZone), to: dayOf(now, reportTimeZone) };
    const days = await readAccountDays(parts, { domainIds: [id], platform: 'google', span });
    // The first day's clicks may all be from before the tracker was installed.
    const firstDay = (await readFirstDay(parts, id)) ?? span.from;
    const tracked = days.filter(({ day }) => day > firstDay);
    const since = addUp(NO_SUMS, tracked);
    const arrived = since.adClicks + since.deniedClicks;
    const unexplained = since.clicks - CLICKS_PER_ARRIVAL * arrived;
    return unexplained >= MIN_UNEXPLAINED_CLICKS ? { count: since.clicks - arrived } : null;
  },
};
