import { isIP } from 'node:net';
import { addressOf } from '../address';

type Subnet = [first: ReturnType<typeof addressOf>, length: number];

/** The names that Express's `trust proxy` knows. */
const NAMED_RANGES = new Map([
  ['loopback', ['127.0.0.0/8', '::1']],
  ['linklocal', ['169.254.0.0/16', 'fe80::/10']],
  ['uniquelocal', ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', 'fc00::/7']],
]);

/** Stricter than Express, which reads the hop count `1` as an address and lets `::ffff:0:0/96` trust all of IPv4. */
function readSubnet(entry: string): Subnet {
  const [, ip = '', written] = /^([\da-f:.]+)(?:\/(\d+))?$/i.exec(entry) ?? [];
  if (isIP(ip)) {
    const first = addressOf(ip);
    const hostBits = written ? (isIP(ip) === 4 ? 32 : 128) - Number(written) : 0;
    const length = (first.kind() === 'ipv4' ? 32 : 128) - hostBits;
    if (hostBits >= 0 && length > 0) return [first, length];
  }
  throw new Error(`${entry} is not an address or a range of proxies.`);
}

/** Gives a test of whether an address is among those of `TRUST_PROXY`. Throws for an entry that it cannot read. */
export function trustProxies(entries: string[]): (ip: string) => boolean {
  const subnets = entries.flatMap((entry) => NAMED_RANGES.get(entry) ?? entry).map(readSubnet);
  return (ip) => {
    const address = addressOf(ip);
    return subnets.some(([first, length]) => first.kind() === address.kind() && address.match(first, length));
  };
}
