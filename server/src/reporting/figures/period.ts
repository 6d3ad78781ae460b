import type { Dates, Period } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { periodOf } from '../../core/http/period';
import { flushBeforeRead } from '../../protection/rollups/flush';

/** The request's days in the domain's zone, once the totals are ready to be read. */
export async function flushedPeriod(deps: Dependencies, domain: DomainRow, dates: Dates): Promise<Period> {
  const period = periodOf(deps, dates, domain.reportTimeZone);
  await flushBeforeRead(deps, [domain.id]);
  return period;
}
