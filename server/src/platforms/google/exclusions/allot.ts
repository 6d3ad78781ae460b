import { EXCLUSION_SLOTS } from '@clickweir/contract';
import { difference, orderBy, partition, sortBy, take, union } from 'lodash-es';

/** An address or range that at least one block asks for. */
export interface Want {
  value: string;
  /** `manual` is a block made singly by hand. Imported ones are as permanent, but come last for a slot. */
  origin: 'manual' | 'imported' | 'auto';
  /** Google's click report holds a click behind it. */
  isConfirmed: boolean;
  /** A fake click came from it. */
  hasOffended?: boolean;
  /** An attacker who keeps changing addresses used it once, and will hardly return to it. */
  isUsedOnce?: boolean;
  /** Its last offence, or when it was blocked by hand. */
  at: number;
  /** It has an entry of ours on the list. */
  isPlaced: boolean;
}

export interface Claims {
  wants: Want[];
  foreignEntries: number;
  capacity: number;
  /** The slots that imports leave to auto blocks. */
  keptForAuto: number;
}

export interface Allotment {
  /** Wants that get a slot, the most pressing first. */
  admitted: Want[];
  /** Auto blocks that make room, oldest first, of which some were never sent. Then imported ones, which wait again. */
  rotatedOut: Want[];
  withoutSlot: Want[];
  /** A new auto block would get a slot, if need be another one's. */
  hasRoom: boolean;
  hasRoomForImports: boolean;
}

const { rotateFrom, keptForAuto: MOST_KEPT } = EXCLUSION_SLOTS;

/**
 * Past the rotation mark each new offender takes the place of the last, so that slots stay free for manual blocks.
 * The slots that an import has left can all be used, although they reach past that mark.
 */
function roomForAuto(taken: number, imported: number, capacity: number): number {
  const belowMark = Math.min(rotateFrom, capacity) - taken;
  const free = capacity - taken;
  return Math.max(0, belowMark, Math.min(1, free), Math.min(MOST_KEPT, free, belowMark + imported));
}

/** An import takes neither the slots that are kept for auto blocks nor any that one of them holds. */
function roomForImports(taken: number, autoBlocks: number, { capacity, keptForAuto }: Claims): number {
  const ceiling = autoBlocks > MOST_KEPT ? Math.min(rotateFrom, capacity) : capacity;
  return ceiling - Math.max(keptForAuto, autoBlocks) - taken;
}

/**
 * The newest stay. Anyone can invent click ids, so half the room is first given to offenders whose clicks Google
 * confirmed: a flood can then push out no more than half of those. Addresses that were used once get what is left.
 */
function chooseAuto(auto: Want[], room: number): Want[] {
  const newestFirst = orderBy(auto, ['at', 'isPlaced', 'value'], ['desc', 'asc', 'desc']);
  const [usedOnce, mayReturn] = partition(newestFirst, 'isUsedOnce');
  const reserved = take(
    mayReturn.filter(({ isConfirmed }) => isConfirmed),
    Math.floor(room / 2),
  );
  return take(union(reserved, mayReturn, usedOnce), room);
}

/** An imported address that offends while it waits changes places with one that never did. */
function swapInOffenders(placed: Want[], leftOut: Want[]): { entering: Want[]; leaving: Want[] } {
  const offenders = leftOut.filter(({ hasOffended }) => hasOffended);
  const quiet = placed.filter(({ origin, hasOffended }) => origin === 'imported' && !hasOffended);
  return { entering: take(offenders, quiet.length), leaving: take(quiet, offenders.length) };
}

/** Decides who gets the list's slots. */
export function allotSlots(claims: Claims): Allotment {
  const { wants, foreignEntries, capacity } = claims;
  const [auto, permanent] = partition(orderBy(wants, ['at', 'value']), { origin: 'auto' });
  const [placed, waiting] = partition(permanent, 'isPlaced');
  const [waitingImports, waitingManual] = partition(waiting, { origin: 'imported' });

  const newManual = take(waitingManual, capacity - foreignEntries - placed.length);
  const importRoom = roomForImports(foreignEntries + placed.length + newManual.length, auto.length, claims);
  const newImports = take(
    sortBy(waitingImports, ({ hasOffended }) => !hasOffended),
    importRoom,
  );
  const { entering, leaving } = swapInOffenders(placed, difference(waitingImports, newImports));
  const staying = [...placed, ...newManual, ...newImports];
  const imported = staying.filter(({ origin }) => origin === 'imported').length;
  const room = roomForAuto(foreignEntries + staying.length, imported, capacity);
  const keptAuto = chooseAuto(auto, room);
  const [rotatedOut, parkedAuto] = partition(difference(auto, keptAuto), ({ isPlaced }) => isPlaced || room > 0);

  return {
    admitted: [...newManual, ...keptAuto.filter(({ isPlaced }) => !isPlaced), ...entering, ...newImports],
    rotatedOut: [...rotatedOut, ...leaving],
    withoutSlot: [...difference(waiting, staying, entering), ...parkedAuto],
    hasRoom: room > 0,
    hasRoomForImports: importRoom > newImports.length,
  };
}
