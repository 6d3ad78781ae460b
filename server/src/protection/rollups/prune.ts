import { addDays, dayOf } from '@clickweir/contract';
import { max } from 'lodash-es';
import { Op } from 'sequelize';
import { domainRound } from '../../accounts/domains/domain-round';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { exclusionPeriods } from '../blocks/exclusion-periods';
import { DIMENSION_NAMES, type Dimension } from './dimensions';
import { retentionCutoff } from './kept-days';
import { TOTALS_OVER_SPAN } from './running-totals';
import { withTotals, type HeldTotals } from './state';
import { deleteEmptyValues } from './value-ids';

/** A value counts against its list's limit for this many days after its last visit. */
const DAYS_IN_USE = 33;

async function countValuesInUse(totals: HeldTotals, dimension: Dimension): Promise<number> {
  const { db, transaction, domainId, now, timeZone } = totals;
  const bind = { domainId, dimension, from: addDays(dayOf(now, timeZone), 1 - DAYS_IN_USE), to: 'infinity' };
  const sql = `select count(*) from (${TOTALS_OVER_SPAN}) totals where visits > 0`;
  const [used] = await select<{ count: number }>(db, sql, bind, transaction);
  return used?.count ?? 0;
}

/** Makes room in the domain's lists. A rebuild in progress does this when it ends. */
export function pruneLists(deps: Dependencies, domainId: string): Promise<void> {
  return withTotals(deps, domainId, async (totals) => {
    const { state } = totals;
    state.keptSince = max([state.keptSince, retentionCutoff(deps)]) ?? null;
    if (state.rebuild) return;
    for (const dimension of DIMENSION_NAMES) {
      await deleteEmptyValues(totals, dimension);
      const list = state.lists[dimension];
      if (list) list.inUse = await countValuesInUse(totals, dimension);
    }
  });
}

export const pruneTotals = domainRound('pruneTotals', '41 3 * * *', async (deps, { id: domainId }) => {
  await pruneLists(deps, domainId);
  await exclusionPeriods(deps.db).destroy({ where: { domainId, endedAt: { [Op.lt]: retentionCutoff(deps) } } });
});
