import type { Outcome } from '../outcome';

/** Times in a click history are whole seconds since 1970. */
export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;
export const MEMORY_DAYS = 30;
/** However often an address clicks, its click history costs no more than this. It is above the highest click limit. */
export const MAX_RECORDS = 24;

/** A person, as far as one can be told from another. Each number is a short hash, good only for comparing. */
export interface Sighting {
  at: number;
  device: number;
  /** Of the kind of device together with its time zone. */
  traits: number;
}

/** One ad click. */
export interface ClickRecord extends Sighting {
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
  /** It counts towards the domain's baseline. */
  sampled: boolean;
  /** A hash of 16 bits. */
  keyword: number;
  onePage: boolean;
  /** These three are only true of a click that the tracker never reported. */
  noAssets: boolean;
  browsed: boolean;
  mayBeFramed: boolean;
}

/** A visit with conversions, believable or not. It need not be an ad click. */
export interface ConvertedVisit {
  at: number;
  click: number;
  count: number;
  /** The first came within seconds of the landing. */
  hasty: boolean;
}

/** The latest ad clicks that have one thing in common, such as their device or their address. */
export interface ClickHistory {
  /** Oldest first. */
  records: ClickRecord[];
  /** How many clicks in a row before the oldest had its kind of device, and never told how they went. */
  unreported?: number;
  /** Of an address: the last few devices that read the site from it, with or without an ad. */
  people?: Sighting[];
  /** Of a kind of device: its clicks that went on to read, and the domain's count of those when it first came. */
  readers?: number;
  readersBefore?: number;
  /** Of a device: its last believable conversion, and the click tag of that visit. */
  purchase?: { at: number; click: number };
  /** Of a device, oldest first. */
  conversions?: ConvertedVisit[];
  forgivenAt?: number;
}

export function toSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

/** It has every field, because code that meets objects of one shape runs faster. */
export const emptyHistory = (): ClickHistory => ({
  records: [],
  unreported: undefined,
  people: undefined,
  readers: undefined,
  readersBefore: undefined,
  purchase: undefined,
  conversions: undefined,
  forgivenAt: undefined,
});

export const areUnreportedTwins = (records: ClickRecord[]): boolean =>
  records.every(({ traits, outcome }) => traits === records[0]?.traits && outcome === 'unknown');

/** A device that keeps its id answers for its own repeats, and they are not held against those around it. */
export function firstClicks(records: ClickRecord[]): ClickRecord[] {
  return records.filter(({ returning }) => !returning);
}

/** Adds a record in the order of time, or replaces the one of the same click. */
export function putRecord(clickHistory: ClickHistory, record: ClickRecord): void {
  const { records, unreported = 0 } = clickHistory;
  const index = records.findLastIndex(({ click }) => click === record.click);
  if (index >= 0) records[index] = record;
  else records.splice(records.findLastIndex(({ at }) => at <= record.at) + 1, 0, record);
  if (records.length <= MAX_RECORDS) return;
  clickHistory.unreported = areUnreportedTwins(records) ? unreported + 1 : undefined;
  records.shift();
}

/** Drops what is too old to remember at `now`. */
export function forgetOld(clickHistory: ClickHistory, now: number): void {
  const isRecent = ({ at }: { at: number }): boolean => at > now - MEMORY_DAYS * DAY_SECONDS;
  clickHistory.records = clickHistory.records.filter(isRecent);
  if (clickHistory.records.length < MAX_RECORDS) clickHistory.unreported = undefined;
  clickHistory.people &&= clickHistory.people.filter(isRecent);
  clickHistory.conversions &&= clickHistory.conversions.filter(isRecent);
  if (clickHistory.purchase && !isRecent(clickHistory.purchase)) clickHistory.purchase = undefined;
  if (clickHistory.forgivenAt && !isRecent({ at: clickHistory.forgivenAt })) clickHistory.forgivenAt = undefined;
}
