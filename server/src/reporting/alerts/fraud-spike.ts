import { addDays, dayOf } from '@clickweir/contract';
import { partition } from 'lodash-es';
import { HOUR } from '../../core/clock';
import { addUp, NO_COUNTS, readSiteDays, type SiteCounts } from '../../protection/rollups/days';
import type { Alert, AlertFacts } from './alert';
import { findDrivers } from './spike-drivers';

const BASELINE_DAYS = 28;
const MIN_BASELINE_CLICKS = 50;
const MIN_FAKE_CLICKS = 10;
const MIN_DEVIATIONS = 4;

type Clicks = Pick<SiteCounts, 'adClicks' | 'fakeClicks'>;

/** A spike is large (double the usual rate, by 5 to 25 points) and too unlikely to be chance. */
export function findSpike(today: Clicks, baseline: Clicks): AlertFacts | null {
  if (baseline.adClicks < MIN_BASELINE_CLICKS || today.fakeClicks < MIN_FAKE_CLICKS) return null;
  const [rate, usual] = [today.fakeClicks / today.adClicks, baseline.fakeClicks / baseline.adClicks];
  const pooled = (today.fakeClicks + baseline.fakeClicks) / (today.adClicks + baseline.adClicks);
  const deviation = Math.sqrt(pooled * (1 - pooled) * (1 / today.adClicks + 1 / baseline.adClicks));
  const leastRise = Math.max(0.05, Math.min(usual, 0.25), MIN_DEVIATIONS * deviation);
  return rate - usual >= leastRise ? { rate: rate * 100, usualRate: usual * 100 } : null;
}

export const fraudSpike: Alert = {
  kind: 'fraudSpike',
  // Each midnight starts the count anew, and an attack that goes on is the same episode the next evening.
  calm: 36 * HOUR,
  async check(deps, { id, reportTimeZone }) {
    const to = dayOf(deps.clock.now(), reportTimeZone);
    const [today, before] = partition(await readSiteDays(deps, id, { from: addDays(to, -BASELINE_DAYS), to }), {
      day: to,
    });
    const spike = findSpike(addUp(NO_COUNTS, today), addUp(NO_COUNTS, before));
    return spike && { ...spike, day: to };
  },
  explain: async (deps, domain, { day }) => ({
    drivers: day ? await findDrivers(deps, domain, day, BASELINE_DAYS) : [],
  }),
};
