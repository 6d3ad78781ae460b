import { addDays, dayOf } from '@clickweir/contract';
import { DAY, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';

export function retentionCutoff({ clock, settings }: Dependencies): Date {
  return shift(clock.now(), -settings.RETENTION_DAYS * DAY);
}

/** The first day whose sessions are all still kept. `keptSince` is noted nightly, so it can be a day behind. */
export function firstKeptDay(deps: Dependencies, timeZone: string, keptSince?: Date | null): string {
  const cutoff = retentionCutoff(deps);
  return addDays(dayOf(keptSince && keptSince > cutoff ? shift(keptSince, DAY) : cutoff, timeZone), 1);
}
