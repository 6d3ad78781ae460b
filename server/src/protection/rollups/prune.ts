import { max, range } from 'lodash-es';
import { Op } from 'sequelize';
import { domainRound } from '../../accounts/domains/domain-round';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { exclusionPeriods } from '../blocks/exclusion-periods';
import { DIMENSION_NAMES, type Dimension } from './dimensions';
import { retentionCutoff } from './kept-days';
import { readSlotTotals } from './running-sums';
import { FIXED_VALUES } from './slots';
import { withTotals, type HeldTotals, type ListState } from './state';

const VALUES_PER_BATCH = 5000;

/** Frees slots of values that no range reaches any more, and tells whether more may be left. */
async function freeIdleSlots({ db, transaction, domainId, firstSummedDay, state }: HeldTotals): Promise<boolean> {
  // Until a rebuild ends, a value's sums can be zero while it is in use.
  if (state.rebuild) return false;
  const span = { from: firstSummedDay, to: 'infinity' };
  const totalsOf = await readSlotTotals(db, { domainId, dimensions: DIMENSION_NAMES, span }, transaction);
  for (const [dimension, list] of Object.entries(state.lists) as [Dimension, ListState][]) {
    const { visits } = totalsOf(dimension);
    const idle = range(FIXED_VALUES.length, list.slots).filter((slot) => visits(slot) === 0);
    if (idle.length === list.free) continue;
    const ofTheList = 'from list_values where domain_id = $domainId and dimension = $dimension and slot >= 0';
    const freed = await execute(
      db,
      `with freed as (
         delete ${ofTheList}
            and slot = any(array(select slot ${ofTheList} and slot = any($idle::integer[]) limit ${VALUES_PER_BATCH}))
         returning domain_id, dimension, slot)
       insert into free_slots (domain_id, dimension, slot) select * from freed`,
      { domainId, dimension, idle },
      transaction,
    );
    list.free += freed;
    if (freed === VALUES_PER_BATCH) return true;
  }
  return false;
}

/** Of the sums from before the first summed day, only each chunk's latest is ever subtracted. */
async function dropOldSums({ db, transaction, domainId, firstSummedDay }: HeldTotals): Promise<void> {
  await execute(
    db,
    `delete from running_totals r
      where domain_id = $domainId and day < $firstSummedDay
        and day < (select max(day) from running_totals later
                    where later.domain_id = $domainId and later.dimension = r.dimension and later.chunk = r.chunk
                      and later.day < $firstSummedDay)`,
    { domainId, firstSummedDay },
    transaction,
  );
}

export async function pruneLists(deps: Dependencies, domainId: string): Promise<void> {
  while (await withTotals(deps, domainId, freeIdleSlots));
  await withTotals(deps, domainId, (totals) => {
    totals.state.keptSince = max([totals.state.keptSince, retentionCutoff(deps)]) ?? null;
    return dropOldSums(totals);
  });
}

export const pruneTotals = domainRound('pruneTotals', '41 3 * * *', async (deps, { id: domainId }) => {
  await pruneLists(deps, domainId);
  await exclusionPeriods(deps.db).destroy({ where: { domainId, endedAt: { [Op.lt]: retentionCutoff(deps) } } });
});
