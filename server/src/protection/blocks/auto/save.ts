import { groupBy, map, partition, uniqBy } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { Op, type Transaction } from 'sequelize';
import type { DomainRow } from '../../../accounts/domains/model';
import { notify } from '../../../accounts/notifications/notify';
import { MINUTE } from '../../../core/clock';
import { execute } from '../../../core/db/sql';
import type { Store } from '../../../core/db/store';
import type { Dependencies } from '../../../core/dependencies';
import { LEAVING } from '../change-blocks';
import { blockListChanged, blocksAdded, type BlockFacts } from '../events';
import { blocks } from '../model';
import { requestSync } from '../request-sync';
import { blockPeriods } from './block-periods';
import type { BlockChange, BlockScope } from './block-scope';
import type { Offence } from './offences';

/** Nobody is notified of a block for a logged click that is older than this. */
const STILL_NEWS = 15 * MINUTE;

type Change = BlockChange & { domainId: string; value: string };
type Imposed = Extract<Change, { offence: Offence }>;

const kindOf = (value: string): BlockFacts['kind'] => (value.includes('/') ? 'range' : 'ip');

function factsOf({ value, offence: { reason, visitorId } }: Imposed): BlockFacts {
  return { kind: kindOf(value), value, source: 'auto', reason, visitorId };
}

async function imposeBlocks({ db }: Dependencies, imposed: Imposed[], transaction: Transaction): Promise<void> {
  if (imposed.length === 0) return;
  const rows = imposed.map(({ domainId, value, offence }) => ({
    domain_id: domainId,
    id: randomUUID(),
    kind: kindOf(value),
    value,
    reason: offence.reason,
    visitor_id: offence.visitorId,
    used_once: offence.usedOnce ?? false,
    at: new Date(offence.at),
    since: new Date(offence.readAt ?? offence.at),
    until: new Date(offence.until),
  }));
  // A block that is on its way out starts afresh. One that has only just expired is new too, but still synced.
  const afresh = ['source', 'import_id', 'note', 'sync_state', 'sync_attempts', 'next_attempt_at']
    .map((name) => `${name} = case when blocks.sync_state = 'removing' then excluded.${name} else blocks.${name} end`)
    .join(', ');
  // An imported block that waits for a slot stays permanent, and asks again.
  const isWaitingImport = "blocks.import_id is not null and blocks.sync_reason = 'no_slots'";
  await execute(
    db,
    `insert into blocks (domain_id, id, kind, value, network, source, sync_state, reason, visitor_id, last_offence_at,
                         expires_at, created_at, used_once)
     select domain_id, id, kind, value, value::cidr, 'auto', 'pending', reason, visitor_id, at, until, since, used_once
       from json_to_recordset($rows::json) as r(domain_id uuid, id uuid, kind text, value text, reason text,
                                                visitor_id uuid, at timestamptz, since timestamptz, until timestamptz,
                                                used_once boolean)
         on conflict (domain_id, value) do update
        set reason = excluded.reason, visitor_id = excluded.visitor_id, last_offence_at = excluded.last_offence_at,
            used_once = excluded.used_once,
            expires_at = case when ${isWaitingImport} then null else excluded.expires_at end,
            auto_expires_at = case when ${isWaitingImport} then excluded.expires_at end, ${afresh},
            sync_reason = case when blocks.source = 'auto' and blocks.sync_state <> 'removing' then blocks.sync_reason end,
            created_at = case when blocks.sync_state = 'removing' or blocks.expires_at <= excluded.created_at
                              then excluded.created_at else blocks.created_at end
      where blocks.source = 'auto' or blocks.sync_state = 'removing' or ${isWaitingImport}`,
    { rows: JSON.stringify(rows) },
    transaction,
  );
}

/** Marks the blocks as `removing`. One that is withdrawn no longer counts as having been added. */
async function liftBlocks(
  deps: Dependencies,
  domains: Map<string, DomainRow>,
  lifted: Change[],
  transaction: Transaction,
): Promise<void> {
  for (const [domainId, ofDomain] of Object.entries(groupBy(lifted, 'domainId'))) {
    const where = { domainId, value: map(ofDomain, 'value'), source: 'auto', syncState: { [Op.ne]: 'removing' } };
    const [, rows] = await blocks(deps.db).update(LEAVING, { where, returning: true, transaction });
    const withdrawn = new Set(ofDomain.filter(({ action }) => action === 'withdraw').map(({ value }) => value));
    const [takenBack, merged] = partition(rows, ({ value }) => withdrawn.has(value));
    const uncounted = takenBack.map(({ createdAt: at }) => ({ domainId, at, count: -1 }));
    await blocksAdded.publish(deps, uncounted, transaction);
    const removal = { domain: domains.get(domainId) ?? { id: domainId }, change: 'removed' } as const;
    await blockListChanged.publish(deps, { ...removal, cause: 'withdrawn', blocks: takenBack }, transaction);
    await blockListChanged.publish(deps, { ...removal, cause: 'merged', blocks: merged }, transaction);
    await requestSync(deps, [domainId], transaction);
  }
}

function notifyOf(deps: Dependencies, added: Imposed[], transaction: Transaction): Promise<void>[] {
  const news = added.filter(({ offence: { at, readAt = at } }) => readAt - at < STILL_NEWS);
  return map(groupBy(news, 'domainId'), (ofDomain, domainId) => {
    const latest = ofDomain.at(-1);
    const about = { targetId: latest?.offence.visitorId ?? domainId, value: latest?.value, count: ofDomain.length };
    return notify(deps, { domainId, kind: 'blockAdded', ...about }, transaction);
  });
}

/** None of these waits for another, as the domains' locks are held meanwhile. */
async function announceBlocks(
  deps: Dependencies,
  domains: Map<string, DomainRow>,
  added: Imposed[],
  transaction: Transaction,
): Promise<void> {
  const counted = added.map(({ domainId, offence }) => ({ domainId, at: new Date(offence.readAt ?? offence.at) }));
  const byDomain = groupBy(added, 'domainId');
  await Promise.all([
    requestSync(deps, Object.keys(byDomain), transaction),
    blocksAdded.publish(deps, counted, transaction),
    ...notifyOf(deps, added, transaction),
    ...map(byDomain, (ofDomain, id) => {
      const addition = { domain: domains.get(id) ?? { id }, change: 'added', cause: 'offence' } as const;
      return blockListChanged.publish(deps, { ...addition, blocks: ofDomain.map(factsOf) }, transaction);
    }),
  ]);
}

/** Writes what a batch decided. An offender who is already blocked costs two statements, and no offender none. */
export async function saveAutoBlocks(
  deps: Dependencies,
  store: Store,
  domains: Map<string, DomainRow>,
  scopes: BlockScope[],
): Promise<void> {
  const { transaction } = store;
  const imposed: Imposed[] = [];
  const lifted: Change[] = [];
  for (const { domainId, changes } of scopes) {
    for (const [value, change] of changes) {
      if ('offence' in change) imposed.push({ domainId, value, ...change });
      else lifted.push({ domainId, value, ...change });
    }
  }
  // A period that was withdrawn gives way to one that began in the same instant.
  const periods = scopes.flatMap(({ changedPeriods }) =>
    uniqBy([...changedPeriods].reverse(), ({ startedAt }) => startedAt.getTime()),
  );
  store.insert(blockPeriods, periods, 'overwrite');
  const added = imposed.filter(({ action }) => action === 'add');
  // Statements run in the order of their calls, so the announcements find the blocks.
  await Promise.all([imposeBlocks(deps, imposed, transaction), announceBlocks(deps, domains, added, transaction)]);
  await liftBlocks(deps, domains, lifted, transaction);
}
