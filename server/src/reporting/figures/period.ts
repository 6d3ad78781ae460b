import { spanOfRange, type Period, type RangeName } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { flushBeforeRead } from '../../protection/rollups/flush';

export function periodOf({ clock }: Dependencies, range: RangeName, timeZone: string): Period {
  return { ...spanOfRange(range, clock.now(), timeZone), timeZone };
}

/** The range's days in the domain's zone, once the totals are ready to be read. */
export async function flushedPeriod(deps: Dependencies, domain: DomainRow, range: RangeName): Promise<Period> {
  await flushBeforeRead(deps, [domain.id]);
  return periodOf(deps, range, domain.reportTimeZone);
}
