import { isIP } from 'node:net';
import { addressOf, type Address } from '../address';

const NAMED_RANGES = new Map([
  ['loopback', ['127.0.0.0/8', '::1']],
  ['linklocal', ['169.254.0.0/16', 'fe80::/10']],
  ['uniquelocal', ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', 'fc00::/7']],
]);

function readRange(text: string): [Address, number] {
  const [, ip = '', length] = /^([\da-f:.]+)(?:\/(\d+))?$/i.exec(text) ?? [];
  const bitsOf = (isIpv4: boolean): number => (isIpv4 ? 32 : 128);
  const hostBits = length ? bitsOf(isIP(ip) === 4) - Number(length) : 0;
  const address = isIP(ip) ? addressOf(ip) : null;
  const prefix = bitsOf(address?.kind() === 'ipv4') - hostBits;
  // A range of all addresses would let any visitor choose their own.
  if (!address || hostBits < 0 || prefix <= 0) throw new Error(`${text} is not an address or a range of proxies.`);
  return [address, prefix];
}

/** Gives a test of whether a valid address is among those of `TRUST_PROXY`. Throws for an entry that it cannot read. */
export function trustProxies(entries: string[]): (ip: string) => boolean {
  const ranges = entries.flatMap((entry) => NAMED_RANGES.get(entry) ?? entry).map(readRange);
  return (ip) => {
    const address = addressOf(ip);
    return ranges.some(([first, prefix]) => first.kind() === address.kind() && address.match(first, prefix));
  };
}
