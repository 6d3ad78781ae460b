import { isExcludable, parsePlacement } from '@clickweir/contract';
import type { Subject } from '../../accounts/activity/changes';
import type { Dependencies } from '../../core/dependencies';
import { invalidField } from '../../core/http/problem';
import { recordDone, type LockedDomain } from '../blocks/change-blocks';
import { addExclusions, removeExclusions } from './exclusions';

/** The form in which a typed placement is stored. */
export function readPlacement(typed: string, field: string): string {
  const placement = parsePlacement(typed);
  if (!isExcludable(placement)) throw invalidField(field, 'invalid_placement');
  return placement.value;
}

const subjectsOf = (values: string[]): Subject[] => values.map((value) => ({ value }));

export async function excludeByHand(
  deps: Dependencies,
  locked: LockedDomain,
  values: string[],
): ReturnType<typeof addExclusions> {
  const done = await addExclusions(deps, { domainId: locked.domain.id, values, source: 'manual' }, locked.transaction);
  await recordDone(deps, locked, 'placement.excluded', subjectsOf(done.added));
  await recordDone(deps, locked, 'placement.retried', subjectsOf(done.retried));
  return done;
}

/** Gives those that were excluded until now. */
export async function undoExclusions(deps: Dependencies, locked: LockedDomain, values: string[]): Promise<string[]> {
  const undone = await removeExclusions(deps, locked.domain.id, values, locked.transaction);
  await recordDone(deps, locked, 'placement.restored', subjectsOf(undone));
  return undone;
}
