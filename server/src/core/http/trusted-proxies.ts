import { isIP } from 'node:net';
import proxyAddr from 'proxy-addr';
import { addressOf } from '../address';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** Stricter than proxy-addr, which reads the hop count `1` as an address and lets `::ffff:0:0/96` trust all of IPv4. */
function checkEntry(entry: string): string {
  const [, ip = '', length = 128] = /^([\da-f:.]+)(?:\/(\d+))?$/i.exec(entry) ?? [];
  const ipv4Length = isIP(ip) === 6 && addressOf(ip).kind() === 'ipv4' ? Number(length) - 96 : null;
  if (ipv4Length === null && (isIP(ip) || NAMED_RANGES.includes(entry))) return entry;
  if (ipv4Length !== null && ipv4Length > 0) return `${addressOf(ip)}/${ipv4Length}`;
  throw new Error(`${entry} is not an address or a range of proxies.`);
}

/** Gives a test of whether an address is among those of `TRUST_PROXY`. Throws for an entry that it cannot read. */
export function trustProxies(entries: string[]): (ip: string) => boolean {
  const isTrusted = proxyAddr.compile(entries.map(checkEntry));
  return (ip) => isTrusted(ip, 0);
}
