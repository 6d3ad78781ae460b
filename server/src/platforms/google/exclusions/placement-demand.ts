import { difference, map, partition } from 'lodash-es';
import type { Transaction } from 'sequelize';
import type { Dependencies } from '../../../core/dependencies';
import { placementExclusions, type PlacementExclusionRow } from '../../../protection/placements/model';
import { domainsOnAccount, type Link } from '../links';
import { loadDemand, type Demand, type DemandingBlock } from './demand';
import { findEntries } from './entries';
import { PLACEMENTS } from './list-kinds';

const ACCOUNT_LIMIT = 65_000;
/** More at once are booked as an import is, so that they leave the quota to new blocks. */
const MOST_SENT_AT_ONCE = 100;

/** Excluded placements ask for their entries as manual blocks do: they never end, and never rotate out. */
async function loadPlacementDemand(
  { db, clock }: Dependencies,
  link: Link,
  transaction?: Transaction,
): Promise<Demand> {
  const { customerId, connection, isLeaving } = link;
  const records = await findEntries(db, customerId, transaction, PLACEMENTS.name);
  const { domainIds, workingIds } = await domainsOnAccount(db, customerId, transaction);
  const all = await placementExclusions(db).findAll({ where: { domainId: domainIds }, raw: true, transaction });

  const isDue = ({ domainId, syncState, nextAttemptAt }: PlacementExclusionRow): boolean =>
    !isLeaving &&
    domainId === connection.domainId &&
    (syncState === 'pending' || (syncState === 'failed' && nextAttemptAt !== null && nextAttemptAt <= clock.now()));
  const recorded = new Set(map(records, 'value'));
  const rows = all.filter(
    (row) =>
      isDue(row) ||
      ['synced', 'removing'].includes(row.syncState) ||
      (recorded.has(row.value) && workingIds.includes(row.domainId)),
  );
  const imported = rows.filter(isDue).length > MOST_SENT_AT_ONCE;
  const asManual = {
    source: 'manual',
    imported,
    hasEnded: false,
    confirmed: false,
    usedOnce: false,
    lastOffenceAt: null,
  } as const;
  const [released, wanted] = partition(
    rows.map((row): DemandingBlock => ({
      ...row,
      ...asManual,
      id: row.value,
      isDue: isDue(row),
      entries: [row.value],
    })),
    { syncState: 'removing' },
  );

  // Of the thousands of entries that an account may have from elsewhere, only those that an exclusion rests on are known.
  const ours = new Set(map(records, 'resourceName'));
  const foreignList = rows.flatMap(({ value, platformRef }) =>
    platformRef && !ours.has(platformRef) ? { value, resourceName: platformRef } : [],
  );
  return {
    kind: PLACEMENTS,
    records,
    lastSeen: { foreignList, foreignEntries: foreignList.length },
    capacity: ACCOUNT_LIMIT,
    keptForAuto: 0,
    wanted,
    released,
    orphans: difference([...recorded], map(wanted, 'value')),
    hasMore: false,
  };
}

/** One for each of an account's lists. Addresses come first, as they are the more urgent. */
export const DEMAND_LOADERS = [loadDemand, loadPlacementDemand];
