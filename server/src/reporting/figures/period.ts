import { spanOfRange, type Period, type RangeName } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { settleTotals } from '../../protection/rollups/settle';

export function periodOf({ clock }: Dependencies, range: RangeName, timeZone: string): Period {
  return { ...spanOfRange(range, clock.now(), timeZone), timeZone };
}

/** The range's days in the domain's zone, once the totals are ready to be read. */
export async function settledPeriod(deps: Dependencies, domain: DomainRow, range: RangeName): Promise<Period> {
  await settleTotals(deps, [domain.id]);
  return periodOf(deps, range, domain.reportTimeZone);
}
