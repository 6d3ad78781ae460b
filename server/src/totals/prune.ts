import { addDays, dayOf } from '@clickweir/contract';
import { execute, select } from '../db/sql';
import type { Parts } from '../parts';
import { ALWAYS_NAMED } from './add';
import { DIMENSION_NAMES, type Dimension } from './dimensions';
import { domainRound } from './domain-round';
import { RUNNING_DAYS } from './running-sums';
import { withTotals, type HeldTotals } from './state';

const ROWS_PER_BATCH = 5000;

async function pruneBatch({ clock }: Parts, totals: HeldTotals): Promise<boolean> {
  const { db, transaction, domainId, timeZone, state } = totals;
  const deleted = await execute(
    db,
    `delete from running_totals where domain_id = $domainId and ctid = any(array(
       select ctid from running_totals where domain_id = $domainId and last_day < $oldest limit ${ROWS_PER_BATCH}))`,
    { domainId, oldest: addDays(dayOf(clock.now(), timeZone), -RUNNING_DAYS) },
    transaction,
  );
  const sizes = await select<{ dimension: Dimension; size: number }>(
    db,
    `select dimension, count(*) as size from running_totals
      where domain_id = $domainId and value <> all($alwaysNamed::text[]) group by 1`,
    { domainId, alwaysNamed: ALWAYS_NAMED },
    transaction,
  );
  for (const name of DIMENSION_NAMES) {
    state.lists[name] = { ...state.lists[name], size: sizes.find(({ dimension }) => dimension === name)?.size ?? 0 };
  }
  return deleted === ROWS_PER_BATCH;
}

/** Makes room in the lists by dropping the running sums of values that no range reaches any more. */
export const pruneTotals = domainRound('pruneTotals', '41 3 * * *', async (parts, { id }) => {
  while (await withTotals(parts, id, (totals) => pruneBatch(parts, totals)));
});
