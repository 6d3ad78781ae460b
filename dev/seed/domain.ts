import { GOOGLE_URL_SUFFIX, type Domain } from '@clickweir/contract';
import { Op } from 'sequelize';
import { notifications } from '../../server/src/accounts/notifications/model';
import { DAY, HOUR, shift } from '../../server/src/core/clock';
import type { Dependencies } from '../../server/src/core/dependencies';
import { blocks } from '../../server/src/protection/blocks/model';
import type { Account, GoogleStandIn, Person } from '../stand-ins/google';
import { connectGoogle, type GoogleConnection } from '../support/connect-google';
import { HandClock } from '../support/hand-clock';
import type { SignedInUser } from '../support/installation';
import { runJob } from '../support/run-jobs';
import { DEFAULT_CAMPAIGNS, simulateVisits, type SimulatedVisit, type Simulation } from '../traffic';
import { Dice } from '../traffic/dice';
import { replay } from '../traffic/replay';
import { bill } from './billing';
import { placementVisits, type PlacementTraffic } from './placements';

export interface SeedChoices extends Partial<Omit<Simulation, 'from' | 'to'>> {
  /** A domain that the user already has, in place of a new one. */
  added?: Domain;
  displayName?: string;
  days?: number;
  account?: Account;
  person?: Person;
  /** Display clicks of the last day and a half, on top of the simulation's. */
  placements?: PlacementTraffic[];
}

export interface SeededDomain extends GoogleConnection {
  domain: Domain;
  simulation: Simulation;
  visits: SimulatedVisit[];
}

/** Takes past visits through the real pipeline, and gives those that no exclusion prevented. */
async function relive(
  deps: Dependencies,
  domain: Domain,
  visits: SimulatedVisit[],
  reportPlacements: boolean,
): Promise<SimulatedVisit[]> {
  const now = deps.clock.now();
  const verdicts = await replay(deps, new HandClock(), domain, visits, {
    longestBatch: 8 * HOUR,
    until: now.getTime(),
    reportPlacements,
  });
  // The stand-in has heard of none of the blocks yet.
  await blocks(deps.db).update({ syncState: 'pending' }, { where: { domainId: domain.id, syncState: 'synced' } });
  const longAgo = { domainId: domain.id, createdAt: { [Op.lt]: shift(now, -DAY) } };
  await notifications(deps.db).update({ read: true }, { where: longAgo });
  return visits.filter((_, index) => !verdicts[index]?.excluded);
}

/** A domain with simulated traffic up to now, connected to a Google account whose reports match that traffic. */
export async function seedDomain(
  { deps, google }: { deps: Dependencies; google: GoogleStandIn },
  user: SignedInUser,
  {
    added,
    displayName = 'Shop',
    days = 30,
    account = google.addAccount({ name: displayName }),
    person,
    placements = [],
    ...traffic
  }: SeedChoices = {},
): Promise<SeededDomain> {
  const to = deps.clock.now();
  const from = shift(to, -days * DAY);
  const defaults = { seed: 1, hostname: 'shop.example', visitsPerDay: 150, campaigns: DEFAULT_CAMPAIGNS };
  const simulation = { ...defaults, ...traffic, from, to };

  account.finalUrlSuffix = GOOGLE_URL_SUFFIX;
  account.campaigns = simulation.campaigns.filter(({ platform }) => platform === 'google');
  // The ads ran before the tracker did, so the longest range has a previous period too.
  const earlier = simulateVisits({
    ...simulation,
    seed: simulation.seed + 1000,
    from: shift(from, -days * DAY),
    to: from,
  });

  const domain =
    added ?? (await user.addDomain({ hostname: simulation.hostname, displayName, timeZone: account.timeZone }));
  const display = placementVisits(simulation.hostname, placements, {
    until: to,
    minutes: 36 * 60,
    seed: -simulation.seed,
  });
  const visits = await relive(deps, domain, [...simulateVisits(simulation), ...display], display.length > 0);
  const dice = new Dice(simulation.seed);
  for (const visit of [...earlier, ...visits]) bill(account, visit, dice);
  await runJob(deps, 'expireBlocks');
  const connected = await connectGoogle(user, google, domain.id, { account, person });
  return { ...connected, domain, simulation, visits };
}
