import { EXCLUSION_SLOTS } from '@clickweir/contract';
import { map, partition } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { domains } from '../../../accounts/domains/model';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import type { BlockRow } from '../../../protection/blocks/model';
import { domainsOnAccount, type Link } from '../links';
import { AccountAllowlist } from './allowlist';
import { capacityOf, findEntries, findList, type EntryRow, type LastSeen } from './entries';
import { ADDRESSES, type ListKind } from './list-kinds';

type Loaded = 'domainId' | 'id' | 'value' | 'source' | 'syncState' | 'syncReason' | 'syncAttempts';

/** A block, or an excluded placement. */
export interface DemandingBlock extends Pick<
  BlockRow,
  Loaded | 'platformRef' | 'confirmed' | 'usedOnce' | 'lastOffenceAt' | 'createdAt'
> {
  imported: boolean;
  hasEnded: boolean;
  /** It is this link's to send, and its time has come. */
  isDue: boolean;
  /** What stands for it on the list: its own value, unless an allowlist on the account is in the way. */
  entries: string[];
}

/** What the domains on an account ask of one of its lists, as far as one link can act on it. */
export interface Demand {
  kind: ListKind;
  records: EntryRow[];
  lastSeen: LastSeen;
  capacity: number;
  /** The slots that imports leave to auto blocks. */
  keptForAuto: number;
  /** Every domain's blocks that have an entry or meet an allowlist, the link's own that are due, and one of another's that is parked. */
  wanted: DemandingBlock[];
  /** The `removing` blocks. */
  released: DemandingBlock[];
  /** Values that have a record and no block that wants it. */
  orphans: string[];
  /** More is due or released than was loaded. */
  hasMore: boolean;
}

// Twice what a list holds, so that a pass costs the same however large a flood has grown.
const PER_PASS = 1000;

const DUE = `domain_id = $ownDomainId and sync_state in ('pending', 'failed')
  and (sync_state = 'pending' or next_attempt_at <= $now)`;
/** A domain whose connection is broken keeps the entries that it has, and gets a hold on no more. */
export const OF_WORKING = 'domain_id = any($workingIds)';
export const PARKED_ELSEWHERE = `${OF_WORKING} and domain_id is distinct from $ownDomainId
  and sync_state = 'pending' and sync_reason = 'no_slots'`;
export const ALLOWLISTED = "sync_state = 'pending' and sync_reason = 'allowlisted'";

type SelectedBlock = Omit<DemandingBlock, 'entries'> & Pick<BlockRow, 'kind'>;

const SELECT = `select domain_id as "domainId", id, kind, value, source, import_id is not null as imported,
    sync_state as "syncState", sync_reason as "syncReason", sync_attempts as "syncAttempts",
    platform_ref as "platformRef", confirmed, last_offence_at as "lastOffenceAt", created_at as "createdAt",
    used_once as "usedOnce", (expires_at <= $now) is true as "hasEnded", (${DUE}) is true as "isDue"
  from blocks where domain_id = any($domainIds)`;

/** It waits for a slot, and is tried again when one comes free. */
export const isParked = ({ syncState, syncReason }: DemandingBlock): boolean =>
  syncState === 'pending' && syncReason === 'no_slots';

export const isToBeSent = (block: DemandingBlock): boolean =>
  block.isDue && !isParked(block) && block.entries.length > 0;

/** The values of the blocks that have, or had before an allowlist cut into them, any of these entries. */
export function blocksWith(blocks: DemandingBlock[], entryValues: string[]): string[] {
  const meant = new Set(entryValues);
  const found = blocks.filter(({ value, entries }) => meant.has(value) || entries.some((entry) => meant.has(entry)));
  return map(found, 'value');
}

export async function loadDemand(deps: Dependencies, link: Link, transaction?: Transaction): Promise<Demand> {
  const { db, clock } = deps;
  const { customerId, connection, isLeaving } = link;
  const records = await findEntries(db, customerId, transaction);
  const lastSeen = await findList(db, customerId, transaction);
  const allowlist = await AccountAllowlist.load(db, customerId, transaction);
  const onAccount = await domainsOnAccount(db, customerId, transaction);
  const autoBlocking = await domains(db).count({ where: { id: onAccount.domainIds, autoBlock: true }, transaction });
  const recorded = map(records, 'value');
  const rows = await select<SelectedBlock>(
    db,
    `(${SELECT} and sync_state = 'synced' and kind <> 'device')
     union (${SELECT} and ${OF_WORKING} and value = any($recorded))
     union (${SELECT} and ${OF_WORKING} and kind = 'range' and network >> any($allowed::cidr[]))
     union (${SELECT} and ${ALLOWLISTED} limit ${PER_PASS})
     union (${SELECT} and ${PARKED_ELSEWHERE} limit 1)
     union (${SELECT} and sync_state = 'removing' limit ${PER_PASS})
     union (${SELECT} and ${DUE} and source = 'manual')
     union (${SELECT} and ${DUE} and source = 'auto' order by created_at desc limit ${PER_PASS})`,
    {
      ...onAccount,
      recorded,
      allowed: map(allowlist.allowed, 'value'),
      ownDomainId: isLeaving ? null : connection.domainId,
      now: clock.now(),
    },
    transaction,
  );

  const blocks = rows.map((row) => ({ ...row, entries: allowlist.entriesFor(row) }));
  const [released, wanted] = partition(blocks, ({ syncState }) => syncState === 'removing');
  const wantedEntries = new Set(wanted.flatMap(({ entries }) => entries));
  const dueAuto = wanted.filter((block) => block.source === 'auto' && isToBeSent(block));
  return {
    kind: ADDRESSES,
    records,
    lastSeen,
    capacity: capacityOf(deps, lastSeen),
    keptForAuto: autoBlocking > 0 ? EXCLUSION_SLOTS.keptForAuto : 0,
    wanted,
    released,
    orphans: recorded.filter((value) => !wantedEntries.has(value)),
    hasMore: released.length >= PER_PASS || dueAuto.length >= PER_PASS,
  };
}

/** The blocks in force that a domain would send to an account of its own, and how many more a flood has left behind them. */
export async function loadOwnBlocks(
  { db, clock }: Dependencies,
  domainId: string,
): Promise<{ blocks: DemandingBlock[]; notLoaded: number }> {
  const inForce = "kind <> 'device' and sync_state <> 'removing' and (expires_at <= $now) is not true";
  const newest = `order by created_at desc limit ${PER_PASS}`;
  const bind = { domainIds: [domainId], ownDomainId: domainId, now: clock.now() };
  const [allowlist, rows, [all]] = await Promise.all([
    AccountAllowlist.ofDomains(db, [domainId]),
    select<SelectedBlock>(
      db,
      `(${SELECT} and ${inForce} and source = 'manual') union all (${SELECT} and ${inForce} and source = 'auto' ${newest})`,
      bind,
    ),
    select<{ count: number }>(db, `select count(*) from blocks where domain_id = $ownDomainId and ${inForce}`, bind),
  ]);
  return {
    blocks: rows.map((row) => ({ ...row, entries: allowlist.entriesFor(row) })),
    notLoaded: Math.max(0, (all?.count ?? 0) - rows.length),
  };
}
