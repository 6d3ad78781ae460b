import type { Outcome } from '../outcome';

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

export function toSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

/** It has every field, because code that meets objects of one shape runs faster. */
export const emptyTrail = (): Trail => ({
  marks: [],
  people: undefined,
  readers: undefined,
  readersBefore: undefined,
  purchase: undefined,
  forgivenAt: undefined,
});

/** Adds a mark in the order of time, or replaces the one of the same click. */
export function putMark({ marks }: Trail, mark: Mark): void {
  const index = marks.findLastIndex(({ click }) => click === mark.click);
  if (index >= 0) marks[index] = mark;
  else marks.splice(marks.findLastIndex(({ at }) => at <= mark.at) + 1, 0, mark);
  if (marks.length > MAX_MARKS) marks.shift();
}

/** Drops what is too old to remember at `now`. */
export function forgetOld(trail: Trail, now: number): void {
  const isRecent = ({ at }: { at: number }): boolean => at > now - MEMORY_DAYS * DAY_SECONDS;
  trail.marks = trail.marks.filter(isRecent);
  trail.people &&= trail.people.filter(isRecent);
  if (trail.purchase && !isRecent(trail.purchase)) trail.purchase = undefined;
  if (trail.forgivenAt && !isRecent({ at: trail.forgivenAt })) trail.forgivenAt = undefined;
}
