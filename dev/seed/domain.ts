import { GOOGLE_URL_SUFFIX, type Domain } from '@clickweir/contract';
import { groupBy, sortBy } from 'lodash-es';
import { Op } from 'sequelize';
import { DAY, HOUR, shift } from '../../server/src/clock';
import { ingest } from '../../server/src/collect/ingest';
import { connections } from '../../server/src/connections/model';
import { notifications } from '../../server/src/notifications/model';
import type { Parts } from '../../server/src/parts';
import type { Account, GoogleStandIn, Person } from '../stand-ins/google';
import { connectGoogle, type GoogleConnection } from '../support/connect-google';
import { HandClock } from '../support/hand-clock';
import type { SignedInUser } from '../support/installation';
import { runJob } from '../support/run-jobs';
import { DEFAULT_CAMPAIGNS, hitsOfVisit, simulateVisits, type SimulatedVisit, type Simulation } from '../traffic';
import { Dice } from '../traffic/dice';
import { bill } from './billing';

export interface SeedChoices extends Partial<Omit<Simulation, 'from' | 'to'>> {
  displayName?: string;
  days?: number;
  account?: Account;
  person?: Person;
}

export interface SeededDomain extends GoogleConnection {
  domain: Domain;
  simulation: Simulation;
  visits: SimulatedVisit[];
}

/** Takes past visits through the real pipeline, under a clock that follows them. */
async function relive(liveParts: Parts, domain: Domain, visits: SimulatedVisit[]): Promise<void> {
  const now = liveParts.clock.now();
  const clock = new HandClock();
  const parts = { ...liveParts, clock };
  const hits = visits.flatMap((visit) => hitsOfVisit(visit, domain.siteKey)).filter(({ at }) => at <= now);
  const stretches = groupBy(sortBy(hits, 'at'), ({ at }) => Math.floor(at.getTime() / (8 * HOUR)));
  for (const stretch of Object.values(stretches)) {
    clock.set(stretch.at(-1)?.at ?? now);
    await ingest(parts, stretch);
  }
  const longAgo = { domainId: domain.id, createdAt: { [Op.lt]: shift(now, -DAY) } };
  await notifications(parts.db).update({ read: true }, { where: longAgo });
}

/** A domain with simulated traffic up to now, connected to a Google account whose reports match that traffic. */
export async function seedDomain(
  { parts, google }: { parts: Parts; google: GoogleStandIn },
  user: SignedInUser,
  {
    displayName = 'Shop',
    days = 30,
    account = google.addAccount({ name: displayName }),
    person,
    ...traffic
  }: SeedChoices = {},
): Promise<SeededDomain> {
  const to = parts.clock.now();
  const from = shift(to, -days * DAY);
  const defaults = { seed: 1, hostname: 'shop.example', visitsPerDay: 150, campaigns: DEFAULT_CAMPAIGNS };
  const simulation = { ...defaults, ...traffic, from, to };
  const visits = simulateVisits(simulation);

  account.finalUrlSuffix = GOOGLE_URL_SUFFIX;
  account.campaigns = simulation.campaigns.filter(({ platform }) => platform === 'google');
  // The ads ran before the tracker did, so the longest range has a previous period too.
  const earlier = simulateVisits({
    ...simulation,
    seed: simulation.seed + 1000,
    from: shift(from, -days * DAY),
    to: from,
  });
  const dice = new Dice(simulation.seed);
  for (const visit of [...earlier, ...visits]) bill(account, visit, dice);

  const domain = await user.addDomain({ hostname: simulation.hostname, displayName, timeZone: account.timeZone });
  await relive(parts, domain, visits);
  await runJob(parts, 'expireBlocks');
  const connected = await connectGoogle(user, google, domain.id, { account, person });
  // The estimate of spend avoided counts only the days since connecting.
  await connections(parts.db).update({ connectedAt: from }, { where: { domainId: domain.id } });
  return { ...connected, domain, simulation, visits };
}
