import { bill } from '../../../dev/seed/billing';
import { placementVisits } from '../../../dev/seed/placements';
import { hitsOfVisit } from '../../../dev/traffic';
import { Dice } from '../../../dev/traffic/dice';
import { ingest } from '../../src/protection/collect/ingest';
import { flushTotals } from '../../src/protection/rollups/flush';

export const HONEST = { placement: 'news.example', clicks: 60, readers: 18 };
export const JUNK = { placement: 'junk.example', clicks: 38, readers: 0 };

let seed = 0;

/** Display clicks of the last half hour. With an `account`, Google's reports come to hold them too. */
export async function sendDisplayClicks(deps, { domain, account = undefined }, placements) {
  const visits = placementVisits(domain.hostname, placements, {
    until: deps.clock.now(),
    minutes: 30,
    seed: (seed += 1),
  });
  const hits = visits.flatMap((visit) => hitsOfVisit(visit, domain.siteKey));
  await ingest(
    deps,
    hits.sort((a, b) => a.at - b.at),
  );
  await flushTotals(deps, domain.id);
  const dice = new Dice(seed);
  if (account) for (const visit of visits) bill(account, visit, dice);
}

export const placementsOf = ({ user, domainId }, query = {}) =>
  user.call('listPlacements', { query: { domainId, range: '7d', ...query } });

export const exclude = ({ user, domainId }, ...values: string[]) =>
  user.call('excludePlacements', { body: { domainId, values } });

export const undo = ({ user, domainId }, ...values: string[]) =>
  user.call('removePlacementExclusions', { body: { domainId, values } });
