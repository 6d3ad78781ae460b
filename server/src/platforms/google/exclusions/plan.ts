import { map, partition, take } from 'lodash-es';
import { allotSlots, type Allotment, type Claims } from './allot';

/** What each kind of block is booked as. */
const PURPOSE_OF_ORIGIN = { manual: 'requested', auto: 'autoBlocks', imported: 'imports' } as const;

export interface Situation extends Claims {
  /** Our entries that no block asks for any more. */
  unwanted: string[];
  /** The operations that may be spent in all, and how far into them auto blocks and imports may reach. */
  budget: { requested: number; autoBlocks: number; imports: number };
}

export interface Plan extends Pick<Allotment, 'hasRoom' | 'hasRoomForImports'> {
  remove: string[];
  /** Placed auto blocks that make room, oldest first. */
  evict: string[];
  /** Auto blocks that rotate out before they were ever sent. */
  passOver: string[];
  /** The most pressing first. */
  create: string[];
  withoutSlot: string[];
  withoutQuota: string[];
}

/** Decides what the list should hold, and how much of the way there the quota pays for. */
export function planChanges({ unwanted, budget, ...claims }: Situation): Plan {
  const { admitted, rotatedOut, withoutSlot, ...room } = allotSlots(claims);
  const [evictable, unsent] = partition(rotatedOut, 'isPlaced');

  // An entry is evicted only for a newcomer that the quota also pays for.
  const remove = take(unwanted, budget.requested);
  const evictionsFor = (creates: number): number => Math.max(0, evictable.length - (admitted.length - creates));
  const firstUnpaid = admitted.findIndex(
    ({ origin }, index) => remove.length + index + 1 + evictionsFor(index + 1) > budget[PURPOSE_OF_ORIGIN[origin]],
  );
  const paid = firstUnpaid === -1 ? admitted.length : firstUnpaid;

  return {
    ...room,
    remove,
    evict: map(take(evictable, Math.min(evictionsFor(paid), budget.requested - remove.length)), 'value'),
    passOver: map(unsent, 'value'),
    create: map(admitted.slice(0, paid), 'value'),
    withoutSlot: map(withoutSlot, 'value'),
    withoutQuota: [...unwanted.slice(remove.length), ...map(admitted.slice(paid), 'value')],
  };
}
