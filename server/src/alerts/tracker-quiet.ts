import { dayOf } from '@clickweir/contract';
import { HOUR, shift } from '../clock';
import { select } from '../db/sql';
import { NO_SUMS, readAccountDays } from '../reports/account-figures';
import { addUp } from '../totals/days';
import type { Alert } from './alert';

/** Google's figures lag up to three hours, so a shorter silence could not show in them. */
const SILENCE = 3 * HOUR;
const MIN_UNEXPLAINED_CLICKS = 10;
/** A working tracker misses clicks too, to blockers and early exits. Up to half are put down to that. */
const CLICKS_PER_ARRIVAL = 2;

export const trackerQuiet: Alert = {
  kind: 'trackerQuiet',
  calm: 2 * HOUR,
  async check(parts, { id, verified, createdAt, reportTimeZone }) {
    if (!verified) return null;
    const now = parts.clock.now();
    const sql = 'select max(last_seen) as at from visitors where domain_id = $id';
    const lastHit = (await select<{ at: Date | null }>(parts.db, sql, { id }))[0]?.at ?? createdAt;
    if (lastHit > shift(now, -SILENCE)) return null;

    const span = { from: dayOf(lastHit, reportTimeZone), to: dayOf(now, reportTimeZone) };
    const since = addUp(NO_SUMS, await readAccountDays(parts, { domainIds: [id], platform: 'google', span }));
    const arrived = since.adClicks + since.deniedClicks;
    const unexplained = since.clicks - CLICKS_PER_ARRIVAL * arrived;
    return unexplained >= MIN_UNEXPLAINED_CLICKS ? { count: since.clicks - arrived } : null;
  },
};
