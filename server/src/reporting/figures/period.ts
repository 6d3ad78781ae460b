import { spanOfRange, type Period, type RangeName } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import type { Parts } from '../../core/dependencies';
import { settleTotals } from '../../protection/rollups/settle';

export function periodOf({ clock }: Parts, range: RangeName, timeZone: string): Period {
  return { ...spanOfRange(range, clock.now(), timeZone), timeZone };
}

/** The range's days in the domain's zone, once the totals are ready to be read. */
export async function settledPeriod(parts: Parts, domain: DomainRow, range: RangeName): Promise<Period> {
  await settleTotals(parts, [domain.id]);
  return periodOf(parts, range, domain.reportTimeZone);
}
