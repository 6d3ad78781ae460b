import { rangeAround } from '@clickweir/contract';
import { hashOf } from '../../../core/hash';
import { hidesOrigin, lineOf, neighbourhoodOf } from '../address';
import { hasForeignClock } from '../foreign-clock';
import type { Caller } from '../visit';

/** The click histories that one click joins. */
export interface Histories<Item> {
  /** Its IPv4 address, or its IPv6 /64. */
  address: Item;
  device?: Item;
  /** The range around an address that hides where its visitor is. */
  range?: Item;
  /** Its kind of device, from any address. */
  traits?: Item;
  /** Its kind of device and its time zone, among clicks that hide where they come from. */
  disguise?: Item;
  /** Its time zone, among clicks whose clock is foreign. */
  clock?: Item;
}
export const HISTORY_KINDS = ['address', 'device', 'range', 'traits', 'disguise', 'clock'] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

/** The key under which a domain's baseline is stored beside its click histories. */
export const BASELINE_KEY = 0;

export function historyKey(domainId: string, kind: HistoryKind, value: string): number {
  return hashOf(domainId, kind, value);
}

/** What one renter of servers can easily spread over. */
export function rentedRangeOf(ip: string): string {
  return ip.includes(':') ? rangeAround(ip, 48) : neighbourhoodOf(ip);
}

export function keysOf(caller: Caller): Histories<number> {
  const foreignClock = hasForeignClock(caller.evidence.timeZone, caller.network);
  return keysWhen(caller, { foreignClock, hidden: foreignClock || hidesOrigin(caller.network) });
}

export function keysWhen(
  { domain, ip, deviceFingerprint, evidence }: Omit<Caller, 'network'>,
  { foreignClock, hidden }: { foreignClock: boolean; hidden: boolean },
): Histories<number> {
  const { hasDeviceId, traits, timeZone, addressAlias } = evidence;
  return {
    address: historyKey(domain.id, 'address', addressAlias?.toString() ?? lineOf(ip)),
    device: hasDeviceId ? historyKey(domain.id, 'device', deviceFingerprint) : undefined,
    range: hidden ? historyKey(domain.id, 'range', rentedRangeOf(ip)) : undefined,
    traits: traits ? historyKey(domain.id, 'traits', traits) : undefined,
    disguise: traits && hidden ? historyKey(domain.id, 'disguise', `${traits} ${timeZone}`) : undefined,
    clock: timeZone && foreignClock ? historyKey(domain.id, 'clock', timeZone) : undefined,
  };
}
