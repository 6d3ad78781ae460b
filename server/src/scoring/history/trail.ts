import { OUTCOMES, type Outcome } from '../outcome';

/** Times in a trail are whole seconds since 1970. */
export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;
export const MEMORY_DAYS = 30;
/** However often an address clicks, its trail costs no more than this. It is above the highest click limit. */
export const MAX_MARKS = 24;

/** A person, as far as one can be told from another. Each number is a short hash, good only for comparing. */
export interface Sighting {
  at: number;
  device: number;
  /** Of the kind of device together with its time zone. */
  traits: number;
}

/** One ad click. */
export interface Mark extends Sighting {
  click: number;
  address: number;
  /** How many ad clicks the domain had had before it. */
  serial: number;
  outcome: Outcome;
  seconds: number;
  /** Its device had clicked before. */
  returning: boolean;
  /** It came through a VPN, a proxy, Tor or a server, or its clock is foreign. */
  hidden: boolean;
  /** It counts towards the domain's norm. */
  sampled: boolean;
}

/** The latest ad clicks that have one thing in common, such as their device or their address. */
export interface Trail {
  /** Oldest first. */
  marks: Mark[];
  /** Of an address: the last few devices that read the site from it, with or without an ad. */
  people?: Sighting[];
  /** Of a kind of device: its clicks that went on to read, and the domain's count of those when it first came. */
  readers?: number;
  readersBefore?: number;
  /** Of a device: its last conversion, and the click tag of that visit. */
  purchase?: { at: number; click: number };
  forgivenAt?: number;
}

const [RETURNING, HIDDEN, SAMPLED] = [1, 2, 4];
type PackedMark = [number, number, number, number, number, number, number, number, number];
export type PackedTrail = Omit<Trail, 'marks'> & { marks: PackedMark[] };

export function toSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

function packMark(mark: Mark): PackedMark {
  const { at, click, device, traits, address, serial, outcome, seconds } = mark;
  const flags = (mark.returning ? RETURNING : 0) | (mark.hidden ? HIDDEN : 0) | (mark.sampled ? SAMPLED : 0);
  return [at, click, device, traits, address, serial, OUTCOMES.indexOf(outcome), seconds, flags];
}

function unpackMark([at, click, device, traits, address, serial, index, seconds, flags]: PackedMark): Mark {
  const outcome = OUTCOMES[index] ?? 'unknown';
  const returning = Boolean(flags & RETURNING);
  const hidden = Boolean(flags & HIDDEN);
  const sampled = Boolean(flags & SAMPLED);
  return { at, click, device, traits, address, serial, outcome, seconds, returning, hidden, sampled };
}

export function packTrail(trail: Trail): PackedTrail {
  return { ...trail, marks: trail.marks.map(packMark) };
}

/** Leaves out what is too old to remember at `now`. */
export function unpackTrail(packed: PackedTrail, now: number): Trail {
  const horizon = now - MEMORY_DAYS * DAY_SECONDS;
  const { readers, readersBefore, purchase, forgivenAt } = packed;
  return {
    marks: packed.marks.filter(([at]) => at > horizon).map(unpackMark),
    people: packed.people?.filter(({ at }) => at > horizon),
    readers,
    readersBefore,
    purchase: purchase && purchase.at > horizon ? purchase : undefined,
    forgivenAt: forgivenAt && forgivenAt > horizon ? forgivenAt : undefined,
  };
}

/** It has every field, because code that meets objects of one shape runs faster. */
export const emptyTrail = (): Trail => unpackTrail({ marks: [] }, 0);

/** Adds a mark in the order of time, or replaces the one of the same click. */
export function putMark({ marks }: Trail, mark: Mark): void {
  const index = marks.findLastIndex(({ click }) => click === mark.click);
  if (index >= 0) marks[index] = mark;
  else marks.splice(marks.findLastIndex(({ at }) => at <= mark.at) + 1, 0, mark);
  if (marks.length > MAX_MARKS) marks.shift();
}
