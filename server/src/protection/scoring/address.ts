import { rangeAround } from '@clickweir/contract';
import type { NetworkFacts } from '../network/facts';

/** The widest range that can be blocked around an address: its /24, or its /64. */
export function neighbourhoodOf(ip: string): string {
  // This runs for every hit, and cutting the text is many times faster than parsing it.
  if (!ip.includes(':')) return `${ip.slice(0, ip.lastIndexOf('.'))}.0/24`;
  const start = /^(\w+:){3}[^0:]\w*/.exec(ip);
  return start ? `${start[0]}::/64` : rangeAround(ip, 64);
}

/** What one subscriber holds: an IPv4 address, or a whole IPv6 /64. */
export function lineOf(ip: string): string {
  return ip.includes(':') ? neighbourhoodOf(ip) : ip;
}

/** A rented server. A VPN's exits stand in data centres too, but have customers behind them. */
export function isDataCentre({ flags }: NetworkFacts): boolean {
  return flags.hosting === true && !flags.vpn;
}

/** The address says nothing of where its visitor is. */
export function hidesOrigin({ flags }: NetworkFacts): boolean {
  return Boolean(flags.vpn || flags.tor || flags.proxy || flags.hosting);
}

/** Many people use this address at the same time. Over IPv6, carriers and satellites give each customer a /64. */
export function isSharedByNature(ip: string, { shared, flags }: NetworkFacts): boolean {
  if (shared === 'carrier' || shared === 'satellite') return !ip.includes(':');
  return Boolean(shared ?? flags.vpn);
}
