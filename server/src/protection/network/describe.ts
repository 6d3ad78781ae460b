import { isCdnEdge } from './cdn-edges';
import { verifyCrawler } from './crawlers';
import { BUILT_IN_RELAYS, builtInOperators, builtInPlaces, type Datasets, type Family } from './data';
import type { NetworkFacts, SharedNetwork } from './facts';
import type { OperatorKind } from './operators/kind';
import { keyOf, type RangeTable } from './ranges';

const SERVERS: (OperatorKind | undefined)[] = ['host', 'vpn', 'tor'];
const PEOPLE: (OperatorKind | undefined)[] = ['satellite', 'gateway', 'carrier', 'mixedCarrier', 'home'];

function sharingOf(kind: OperatorKind | undefined, userAgent: string): SharedNetwork | null {
  // Where homes and phones share a network, only the device hints at which side an address is on.
  if (kind === 'mixedCarrier') return /Mobi|Android/.test(userAgent) ? 'carrier' : null;
  return kind === 'carrier' || kind === 'gateway' ? kind : null;
}

/** True if any is, false if all are, and otherwise unknown. */
function anyOf(...flags: (boolean | null)[]): boolean | null {
  return flags.includes(true) || (flags.includes(null) ? null : false);
}

/** What the loaded and the built-in data say of a valid address of this family. */
export function describeAddress(
  ip: string,
  userAgent: string,
  family: Family,
  loaded: Partial<Datasets>,
): NetworkFacts {
  const key = keyOf(ip);
  const operator = (loaded.operators ?? builtInOperators(family)).find(key);
  const kind = operator?.kind;
  const listed = (list?: RangeTable<unknown>): boolean | null => (list ? list.find(key) !== undefined : null);
  // A known operator that is in none of the built-in tables is taken to be no host, VPN or satellite service.
  const otherwise = operator ? false : null;

  const crawler = verifyCrawler({ key, asn: operator?.asn, listed: loaded.crawlers?.find(key) }, userAgent);
  const relay = listed(BUILT_IN_RELAYS) || (listed(loaded.relay) ?? false);
  const satellite = kind === 'satellite' || (listed(loaded.satellite) ?? otherwise);
  // The hosting and VPN lists hold nearly all relays and crawlers, and some ISPs.
  const mayBeServer = !relay && !crawler && !satellite && !PEOPLE.includes(kind);
  const vpn = mayBeServer && (kind === 'vpn' || (listed(loaded.vpn) ?? otherwise));
  const hosting = mayBeServer && (SERVERS.includes(kind) || (listed(loaded.hosting) ?? otherwise));
  const tor = !relay && (kind === 'tor' || listed(loaded.tor));
  const proxy = listed(loaded.proxy);

  // Starlink's own feed places its customers better than DB-IP does.
  const announced = loaded.satellite?.find(key);
  const { country, city } = announced?.country ? announced : (loaded.places ?? builtInPlaces(family)).find(ip);
  return {
    country,
    city,
    isp: operator?.name || null,
    asn: operator?.asn ?? null,
    flags: { proxy, vpn, tor, relay, anonymous: anyOf(proxy, vpn, tor, relay), hosting, satellite },
    crawler,
    cdnEdge: !relay && isCdnEdge(key, operator?.asn),
    shared: relay ? 'relay' : satellite ? 'satellite' : sharingOf(kind, userAgent),
  };
}
