import { FLAGS, type Flag, type Flags } from '@clickweir/contract';

/** A letter for each of `FLAGS`, in that order: `t`, `f`, or `?` for unknown. As JSON they took a third of a visitor's row. */
export type PackedFlags = string;

export const packFlags = (flags: Flags): PackedFlags =>
  FLAGS.map((flag) => (flags[flag] === null ? '?' : flags[flag] ? 't' : 'f')).join('');

export const unpackFlags = (packed: PackedFlags): Flags =>
  Object.fromEntries(
    FLAGS.map((flag, at) => [flag, packed[at] === 't' || (packed[at] === 'f' ? false : null)]),
  ) as Flags;

export const raisedFlags = (packed: PackedFlags): Flag[] => FLAGS.filter((_, at) => packed[at] === 't');
