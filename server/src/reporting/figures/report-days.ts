import type { Period, ReportDays } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { listAccountsInPlan, type DomainPlan } from '../../protection/connections/ad-accounts';
import { readFirstDay } from '../../protection/rollups/days';
import { firstKeptDay } from '../../protection/rollups/kept-days';
import { totalStates } from '../../protection/rollups/model';
import { flushedPeriod } from './period';

export async function readReportDays(deps: Dependencies, domain: DomainPlan, period: Period): Promise<ReportDays> {
  const [firstDay, state, accounts] = await Promise.all([
    readFirstDay(deps, domain.id),
    totalStates(deps.db).findByPk(domain.id, { attributes: ['keptSince'] }),
    listAccountsInPlan(deps, [domain]),
  ]);
  return {
    period,
    firstDay: firstDay ?? null,
    clicksSince: firstKeptDay(deps, period.timeZone, state?.keptSince),
    accounts: accounts.map(({ platform, figuresSince }) => ({ platform, figuresSince })),
  };
}

export const reportDaysHandler = handle('getReportDays', async (deps, { domain, query }) =>
  readReportDays(deps, domain, await flushedPeriod(deps, domain, query)),
);
