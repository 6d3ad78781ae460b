import type { Period, Plan, ReportDays } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { listAccountsInPlan } from '../../protection/connections/ad-accounts';
import { readFirstDay } from '../../protection/rollups/days';
import { firstKeptDay } from '../../protection/rollups/kept-days';
import { totalStates } from '../../protection/rollups/model';
import { flushedPeriod } from './period';

export async function readReportDays(
  deps: Dependencies,
  { plan }: { plan: Plan },
  domainId: string,
  period: Period,
): Promise<ReportDays> {
  const [firstDay, state, accounts] = await Promise.all([
    readFirstDay(deps, domainId),
    totalStates(deps.db).findByPk(domainId, { attributes: ['keptSince'] }),
    listAccountsInPlan(deps, plan, [domainId]),
  ]);
  return {
    period,
    firstDay: firstDay ?? null,
    clicksSince: firstKeptDay(deps, period.timeZone, state?.keptSince),
    accounts: accounts.map(({ platform, figuresSince }) => ({ platform, figuresSince })),
  };
}

export const reportDaysHandler = handle('getReportDays', async (deps, { user, domain, query }) =>
  readReportDays(deps, user, domain.id, await flushedPeriod(deps, domain, query)),
);
