import type { Sequelize, Transaction } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { exclusionsChanged } from './events';

/** A stretch of time for which a block was on Google's list, with what its offender had done. Savings rests on these. */
export const exclusionPeriods = defineModel('exclusion_periods', {
  domainId: column.uuid.key(),
  network: column.cidr.key(),
  listedAt: column.timestamp.key(),
  endedAt: column.timestamp.nullable(),
  blockedAt: column.timestamp,
  /** Its Google clicks before the block, null until they are counted, and the campaign that had most of them. */
  clicksBefore: column.integer.nullable(),
  firstClickAt: column.timestamp.nullable(),
  campaignId: column.text.nullable(),
  /** An attacker who changes addresses used this one once. */
  rotating: column.boolean,
  /** Its fake clicks that came all the same. */
  arrived: column.integer,
  /** Once it is settled: the time zone in which the figures below were worked out. */
  settledIn: column.text.nullable(),
  daysBefore: column.integer.nullable(),
  countedDays: column.integer.nullable(),
  expected: column.integer.nullable(),
  days: column.double.nullable(),
});

const LISTED = `from blocks where domain_id = $domainId and sync_state = 'synced' and network is not null`;
const IS_OPEN = 'domain_id = $domainId and ended_at is null';

const HAS_LEFT = `${IS_OPEN} and network not in (select network ${LISTED})`;
const END_PERIODS = `update exclusion_periods set ended_at = $now where ${HAS_LEFT}`;
const BEGIN_PERIODS = `
  insert into exclusion_periods (domain_id, network, listed_at, blocked_at)
  select domain_id, network, $now::timestamptz, created_at ${LISTED}
     and network not in (select network from exclusion_periods where ${IS_OPEN})
      on conflict (domain_id, network, listed_at) do update set ended_at = null`;

/** Whoever updates a domain's open periods takes this first, since two that took the rows in different orders would deadlock. */
export async function lockOpenPeriods(db: Sequelize, domainId: string, transaction: Transaction): Promise<void> {
  const name = `exclusion periods of ${domainId}`;
  await select(db, 'select pg_advisory_xact_lock(hashtextextended($name, 0))', { name }, transaction);
}

/** With none to end it takes no lock, so that a new block never waits for the savings to be counted. */
async function endPeriods({ db, clock }: Dependencies, domainId: string, transaction: Transaction): Promise<number> {
  const left = await select(db, `select 1 from exclusion_periods where ${HAS_LEFT} limit 1`, { domainId }, transaction);
  if (left.length === 0) return 0;
  await lockOpenPeriods(db, domainId, transaction);
  return execute(db, END_PERIODS, { domainId, now: clock.now() }, transaction);
}

/** Must follow each change to which of these domains' blocks are `synced`. */
export async function recordExclusionPeriods(
  deps: Dependencies,
  domainIds: string[],
  transaction: Transaction,
): Promise<void> {
  for (const domainId of domainIds) {
    const bind = { domainId, now: deps.clock.now() };
    const ended = await endPeriods(deps, domainId, transaction);
    const begun = await execute(deps.db, BEGIN_PERIODS, bind, transaction);
    if (ended + begun > 0) await exclusionsChanged.publish(deps, { domainId }, transaction);
  }
}
