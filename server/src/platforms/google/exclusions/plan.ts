import { EXCLUSION_SLOTS } from '@clickweir/contract';
import { difference, orderBy, partition, take, union } from 'lodash-es';

/** An address or range that at least one block asks for. */
export interface Want {
  value: string;
  isManual: boolean;
  /** Google's click report holds a click behind it. */
  isConfirmed: boolean;
  /** Its last offence, or when it was blocked by hand. */
  at: number;
  /** It has an entry of ours on the list. */
  isPlaced: boolean;
}

export interface Situation {
  wants: Want[];
  /** Our entries that no block asks for any more. */
  unwanted: string[];
  foreignEntries: number;
  capacity: number;
  /** The operations that may be spent in all, and how far into them auto blocks may reach. */
  budget: { requested: number; autoBlocks: number };
}

export interface Plan {
  remove: string[];
  /** Placed auto blocks that make room, oldest first. */
  evict: string[];
  /** Auto blocks that rotate out before they were ever sent. */
  passOver: string[];
  /** The most pressing first. */
  create: string[];
  withoutSlot: string[];
  withoutQuota: string[];
  /** Manual blocks and entries made elsewhere do not hold every slot. */
  hasRoom: boolean;
}

const valuesOf = (wants: Want[]): string[] => wants.map(({ value }) => value);

/** Past the rotation mark each new offender takes the place of the last, so that slots stay free for manual blocks. */
function roomForAuto(taken: number, capacity: number): number {
  return Math.max(0, Math.min(EXCLUSION_SLOTS.rotateFrom, capacity) - taken, Math.min(1, capacity - taken));
}

/**
 * The newest stay. Anyone can invent click ids, so half the room is first given to offenders whose clicks Google
 * confirmed: a flood can then push out no more than half of those.
 */
function chooseAuto(auto: Want[], room: number): Want[] {
  const newestFirst = orderBy(auto, ['at', 'isPlaced', 'value'], ['desc', 'asc', 'desc']);
  const reserved = take(
    newestFirst.filter(({ isConfirmed }) => isConfirmed),
    Math.ceil(room / 2),
  );
  return take(union(reserved, newestFirst), room);
}

/** Decides what the list should hold, and how much of the way there the quota pays for. */
export function planChanges({ wants, unwanted, foreignEntries, capacity, budget }: Situation): Plan {
  const [manual, auto] = partition(wants, 'isManual');
  const [placedManual, waitingManual] = partition(orderBy(manual, ['at', 'value']), 'isPlaced');
  const newManual = take(waitingManual, capacity - foreignEntries - placedManual.length);
  const room = roomForAuto(foreignEntries + placedManual.length + newManual.length, capacity);
  const keptAuto = chooseAuto(auto, room);
  const [evictable, unsent] = partition(orderBy(difference(auto, keptAuto), ['at', 'value']), 'isPlaced');
  const missing = [...newManual, ...keptAuto.filter(({ isPlaced }) => !isPlaced)];

  // An entry is evicted only for a newcomer that the quota also pays for.
  const remove = take(unwanted, budget.requested);
  const evictionsFor = (creates: number): number => Math.max(0, evictable.length - (missing.length - creates));
  const firstUnpaid = missing.findIndex(
    ({ isManual }, index) =>
      remove.length + index + 1 + evictionsFor(index + 1) > (isManual ? budget.requested : budget.autoBlocks),
  );
  const paid = firstUnpaid === -1 ? missing.length : firstUnpaid;

  return {
    remove,
    evict: valuesOf(take(evictable, Math.min(evictionsFor(paid), budget.requested - remove.length))),
    passOver: room > 0 ? valuesOf(unsent) : [],
    create: valuesOf(missing.slice(0, paid)),
    withoutSlot: valuesOf([...waitingManual.slice(newManual.length), ...(room > 0 ? [] : unsent)]),
    withoutQuota: [...unwanted.slice(remove.length), ...valuesOf(missing.slice(paid))],
    hasRoom: room > 0,
  };
}
