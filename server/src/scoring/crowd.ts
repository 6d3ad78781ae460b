import { isDataCentre } from './address';
import type { Evidence } from './evidence';
import { countDistinct } from './signals/statistics';
import { isEngaged, isShallow } from './outcome';

/** So many people read the site from this address that its clicks cannot be laid at one visitor's door. */
export function isCrowded({ sharedNetwork, network, trails }: Evidence): boolean {
  if (sharedNetwork) return true;
  const people = trails.address.people ?? [];
  return people.length >= 4 && countDistinct(people, 'traits') > 1 && !isDataCentre(network);
}

/**
 * Whether the address's own traffic shows other people behind it. This asks for less than `isCrowded`, because a
 * block that is too short costs a few clicks, and one that is too long shuts customers out for weeks.
 */
export function hasBystanders({ network, own, trails }: Evidence): boolean {
  if (isDataCentre(network)) return false;
  const { marks, people = [] } = trails.address;
  const touched = [...people, ...marks.filter(({ outcome }) => outcome === 'brief')];
  const strangers = touched.filter(({ traits, device }) => traits !== own.traits && device !== own.device);
  if (countDistinct(strangers, 'device') >= 2) return true;

  // Identical office computers look like one person's private windows, but they mostly read.
  const readers = people.filter(({ device }) => device !== own.device).length;
  const others = marks.filter(({ device }) => device !== own.device);
  const reads = Math.max(readers, others.filter(({ outcome }) => isEngaged(outcome)).length);
  return readers >= 3 && 2 * reads >= others.filter(({ outcome }) => isShallow(outcome)).length;
}

const COMMON_SHARE = 0.03;
/** Keeps the first few readers of a new kind of device from making it look common. */
const SETTLING_READERS = 100;

/** Many of the domain's readers have this kind of device, so two clicks with it are easily two people. */
export function hasCommonTraits({ trails: { traits }, norm }: Evidence): boolean {
  // Without traits the user agent stands in for them, and that says little.
  if (!traits) return true;
  const { readers = 0, readersBefore = 0 } = traits;
  return readers / (norm.readers - readersBefore + SETTLING_READERS) >= COMMON_SHARE;
}
