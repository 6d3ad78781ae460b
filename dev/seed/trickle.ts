import { setTimeout as sleep } from 'node:timers/promises';
import { networkHolds } from '@clickweir/contract';
import { sortBy } from 'lodash-es';
import { HOUR, SECOND, shift } from '../../server/src/core/clock';
import type { Log } from '../../server/src/core/log';
import type { Running } from '../../server/src/core/module';
import { repeat } from '../../server/src/core/repeat';
import type { Account } from '../stand-ins/google';
import { postHit } from '../support/hits';
import { hitsOfVisit, simulateVisits, type SimulatedVisit } from '../traffic';
import { Dice } from '../traffic/dice';
import { bill, placementIn } from './billing';
import type { SeededDomain } from './domain';

// About two a minute, so that a screen left open has something to show.
const VISITS_PER_DAY = 3000;

/** Google shows no ad to an excluded address, or on an excluded placement. */
function isExcluded(account: Account, { ad, ip, url }: SimulatedVisit): boolean {
  if (ad?.campaign.platform !== 'google') return false;
  const isOnExcluded = account.excludedPlacements().includes(placementIn(url)?.id ?? '');
  return isOnExcluded || account.exclusions.some(({ cidr }) => networkHolds(cidr, ip));
}

/** Sends visits over HTTP, each hit at its time, and books their clicks in the account. */
export async function sendVisits(
  serverUrl: string,
  { domain, account }: Pick<SeededDomain, 'domain' | 'account'>,
  visits: SimulatedVisit[],
  signal?: AbortSignal,
): Promise<void> {
  const dice = new Dice(visits.length);
  const prevented = new Set<SimulatedVisit>();
  const hits = visits.flatMap((visit) =>
    hitsOfVisit(visit, domain.siteKey).map((arrival, index) => ({ ...arrival, visit, index })),
  );
  for (const { hit, ip, at, visit, index } of sortBy(hits, 'at')) {
    await sleep(Math.max(0, at.getTime() - Date.now()), undefined, { signal }).catch(() => undefined);
    if (signal?.aborted) return;
    if (index === 0 && isExcluded(account, visit)) prevented.add(visit);
    if (prevented.has(visit)) continue;
    if (index === 0) bill(account, visit, dice);
    await postHit(serverUrl, domain, { ...hit, ip, userAgent: visit.userAgent });
  }
}

/** Keeps simulated visitors coming to a seeded domain, an hour's worth at a time. */
export function startTrickle(serverUrl: string, log: Log, seeded: SeededDomain): Running {
  return repeat(log, 'the trickle of visits', SECOND, (signal) => {
    const from = new Date();
    const hour = { from, to: shift(from, HOUR), seed: Math.floor(from.getTime() / SECOND) };
    const visits = simulateVisits({ ...seeded.simulation, ...hour, visitsPerDay: VISITS_PER_DAY });
    return sendVisits(serverUrl, seeded, visits, signal);
  });
}
