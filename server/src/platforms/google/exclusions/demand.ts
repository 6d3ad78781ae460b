import type { BlockRow } from '../../../blocks/model';
import { select } from '../../../db/sql';
import type { Parts } from '../../../parts';
import { domainsOnAccount, type Link } from '../links';
import { entries, type EntryRow } from './entries';

type Loaded = 'domainId' | 'value' | 'source' | 'syncState' | 'syncReason' | 'syncAttempts';

export interface DemandingBlock extends Pick<
  BlockRow,
  Loaded | 'platformRef' | 'confirmed' | 'lastOffenceAt' | 'createdAt'
> {
  /** It is this link's to send, and its time has come. */
  isDue: boolean;
}

/** What the domains on an account ask of its list, as far as one link can act on it. */
export interface Demand {
  records: EntryRow[];
  /** Every domain's blocks that have an entry, the link's own that are due, and one of another's that is parked. */
  wanted: DemandingBlock[];
  /** The values of `removing` blocks. */
  released: string[];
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

const SELECT = `select domain_id as "domainId", value, source, sync_state as "syncState", sync_reason as "syncReason",
    sync_attempts as "syncAttempts", platform_ref as "platformRef", confirmed,
    last_offence_at as "lastOffenceAt", created_at as "createdAt", (${DUE}) is true as "isDue"
  from blocks where domain_id = any($domainIds)`;

/** It waits for a slot, and is tried again when one comes free. */
export const isParked = ({ syncState, syncReason }: DemandingBlock): boolean =>
  syncState === 'pending' && syncReason === 'no_slots';

export async function loadDemand({ db, clock }: Parts, { customerId, connection, isLeaving }: Link): Promise<Demand> {
  const records: EntryRow[] = await entries(db).findAll({ where: { customerId }, raw: true });
  const recorded = records.map(({ value }) => value);
  const domains = await domainsOnAccount(db, customerId);
  const blocks = await select<DemandingBlock>(
    db,
    `(${SELECT} and sync_state = 'synced' and kind <> 'device')
     union (${SELECT} and ${OF_WORKING} and value = any($recorded))
     union (${SELECT} and ${PARKED_ELSEWHERE} limit 1)
     union (${SELECT} and sync_state = 'removing' limit ${PER_PASS})
     union (${SELECT} and ${DUE} and source = 'manual')
     union (${SELECT} and ${DUE} and source = 'auto' order by created_at desc limit ${PER_PASS})`,
    { ...domains, recorded, ownDomainId: isLeaving ? null : connection.domainId, now: clock.now() },
  );

  const wanted = blocks.filter(({ syncState }) => syncState !== 'removing');
  const released = blocks.filter(({ syncState }) => syncState === 'removing').map(({ value }) => value);
  const wantedValues = new Set(wanted.map(({ value }) => value));
  const dueAuto = wanted.filter((block) => block.isDue && block.source === 'auto' && !isParked(block));
  const hasMore = released.length >= PER_PASS || dueAuto.length >= PER_PASS;
  return { records, wanted, released, orphans: recorded.filter((value) => !wantedValues.has(value)), hasMore };
}
