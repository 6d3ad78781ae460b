import { differenceBy } from 'lodash-es';
import { isDataCentre } from './address';
import type { Evidence } from './evidence';
import type { Sighting, ClickHistory } from './history/click-history';
import { isEngaged, isShallow } from './outcome';
import { countDistinct } from './signals/statistics';

/** So many people read the site from this address that its clicks cannot be laid at one visitor's door. */
export function isCrowded({ sharedNetwork, network, histories }: Evidence): boolean {
  if (sharedNetwork) return true;
  const people = histories.address.people ?? [];
  return people.length >= 4 && countDistinct(people, 'traits') > 1 && !isDataCentre(network);
}

function peopleAt({ own, histories: { address } }: Evidence): Sighting[] {
  // A device that has come back to bounce again may be the offender's other one.
  const suspects = address.records.filter((record) => record.returning && isShallow(record.outcome));
  const touched = differenceBy(address.records, suspects, 'device').filter(({ outcome }) => outcome === 'brief');
  return [...(address.people ?? []), ...touched].filter(({ device }) => device !== own.device);
}

/** So many people with other kinds of device have used the site from this address. */
export function hasBystanders(evidence: Evidence, fewest = 2): boolean {
  const strangers = peopleAt(evidence).filter(({ traits }) => traits !== evidence.own.traits);
  return countDistinct(strangers, 'device') >= fewest;
}

/** Someone has used the site from this address under another device id: a private window, or another person. */
export function hasCompany(evidence: Evidence): boolean {
  return peopleAt(evidence).length > 0;
}

/** Identical office computers look like one person's private windows, but they mostly read. */
export function looksLikeOffice({ own, histories: { address } }: Evidence): boolean {
  const readers = (address.people ?? []).filter(({ device }) => device !== own.device).length;
  const others = address.records.filter(({ device }) => device !== own.device);
  const reads = Math.max(readers, others.filter(({ outcome }) => isEngaged(outcome)).length);
  return readers >= 3 && 2 * reads >= others.filter(({ outcome }) => isShallow(outcome)).length;
}

/** A click history's part in all the domain's ad clicks since its oldest. */
export function shareOfClicks({ baseline }: Evidence, clickHistory: ClickHistory | undefined): number {
  const first = clickHistory?.records[0];
  return first ? clickHistory.records.length / (baseline.clicks - first.serial) : 0;
}

const COMMON_SHARE = 0.03;
/** Keeps the first few readers of a new kind of device from making it look common. */
const SETTLING_READERS = 100;

/** The share of the domain's readers who have this kind of device. */
export function shareOfTraits({ histories: { traits }, baseline }: Evidence): number {
  // Without traits the user agent stands in for them, and that says little.
  if (!traits) return COMMON_SHARE;
  const { readers = 0, readersBefore = 0 } = traits;
  return readers / (baseline.readers - readersBefore + SETTLING_READERS);
}

/** Two clicks with this kind of device are easily two people. */
export function hasCommonTraits(evidence: Evidence): boolean {
  return shareOfTraits(evidence) >= COMMON_SHARE;
}
