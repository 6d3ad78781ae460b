import { DataTypes, type Transaction } from 'sequelize';
import { defineModel } from '../../core/db/model';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { exclusionsChanged } from './events';

/** A stretch of time for which a block was on Google's list, with what its offender had done. Savings rests on these. */
interface ExclusionPeriodRow {
  domainId: string;
  network: string;
  listedAt: Date;
  endedAt: Date | null;
  blockedAt: Date;
  /** Its Google clicks before the block, null until they are counted, and the campaign that had most of them. */
  clicksBefore: number | null;
  firstClickAt: Date | null;
  campaignId: string | null;
  /** An attacker who changes addresses used this one once. */
  rotating: boolean;
  /** Its fake clicks that came all the same. */
  arrived: number;
}

export const exclusionPeriods = defineModel<ExclusionPeriodRow>('exclusion_periods', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  network: { type: DataTypes.CIDR, primaryKey: true },
  listedAt: { type: DataTypes.DATE, primaryKey: true },
  endedAt: DataTypes.DATE,
  blockedAt: DataTypes.DATE,
  clicksBefore: DataTypes.INTEGER,
  firstClickAt: DataTypes.DATE,
  campaignId: DataTypes.TEXT,
  rotating: DataTypes.BOOLEAN,
  arrived: DataTypes.INTEGER,
});

const LISTED = `from blocks where domain_id = $domainId and sync_state = 'synced' and network is not null`;
const IS_OPEN = 'domain_id = $domainId and ended_at is null';

const END_PERIODS = `update exclusion_periods set ended_at = $now where ${IS_OPEN} and network not in (select network ${LISTED})`;
const BEGIN_PERIODS = `
  insert into exclusion_periods (domain_id, network, listed_at, blocked_at)
  select domain_id, network, $now::timestamptz, created_at ${LISTED}
     and network not in (select network from exclusion_periods where ${IS_OPEN})
      on conflict (domain_id, network, listed_at) do update set ended_at = null`;

/** Must follow each change to which of these domains' blocks are `synced`. */
export async function recordExclusionPeriods(
  deps: Dependencies,
  domainIds: string[],
  transaction: Transaction,
): Promise<void> {
  for (const domainId of domainIds) {
    const bind = { domainId, now: deps.clock.now() };
    const ended = await execute(deps.db, END_PERIODS, bind, transaction);
    const begun = await execute(deps.db, BEGIN_PERIODS, bind, transaction);
    if (ended + begun > 0) await exclusionsChanged.publish(deps, { domainId }, transaction);
  }
}
