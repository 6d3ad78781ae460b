import Papa from 'papaparse';
import { Type, type Static, type TSchema } from 'typebox';
import { matches } from '../../../core/http/validate';
import { CRAWLER_IDENTITIES } from '../crawlers';
import { CRAWLERS, type Crawler } from '../facts';
import { placeOf, type Place } from '../places';
import { parseRange, RangeTable, type Range } from '../ranges';

const UNREADABLE_SHARE_ALLOWED = 0.1;

const Texts = Type.Array(Type.String());
const CrawlerList = Type.Object({ services: Type.Record(Type.String(), Type.Object({ ipv4: Texts, ipv6: Texts })) });
const TorRelays = Type.Object({ relays: Type.Array(Type.Object({ or_addresses: Texts })) });

/** A title or a few bad lines are skipped. Many mean that this is another kind of file, such as an error page. */
function tableOf<Value>(candidates: (Range<Value> | null)[]): RangeTable<Value> {
  const ranges = candidates.filter((range) => range !== null);
  const unreadable = candidates.length - ranges.length;
  if (unreadable > Math.max(1, candidates.length * UNREADABLE_SHARE_ALLOWED)) {
    throw new Error(`${unreadable} of its ${candidates.length} entries are not addresses`);
  }
  return RangeTable.of(ranges);
}

function linesOf(file: Buffer): string[] {
  const lines = file.toString().replace(/#.*/g, '').split('\n');
  return lines.map((line) => line.trim()).filter(Boolean);
}

function documentOf<Schema extends TSchema>(file: Buffer, schema: Schema): Static<Schema> {
  const document: unknown = JSON.parse(new TextDecoder().decode(file));
  if (!matches(schema, document)) throw new Error('its JSON has another shape than expected');
  return document;
}

/** One address or CIDR range a line, with `#` comments. */
export function readRangeLines(file: Buffer): RangeTable<boolean> {
  return tableOf(linesOf(file).map((line) => parseRange(line, true)));
}

/** `scheme://host:port` lines. */
export function readProxyLines(file: Buffer): RangeTable<boolean> {
  return tableOf(linesOf(file).map((line) => parseRange(line.replace(/^.*[/@]\[?|\]?:\d+$/g, ''), true)));
}

/** RFC 8805: `cidr,country,region,city,` lines. */
export function readGeofeed(file: Buffer): RangeTable<Place> {
  const { data: rows } = Papa.parse<string[]>(linesOf(file).join('\n'), { delimiter: ',' });
  return tableOf(rows.map(([cidr = '', country, , city]) => parseRange(cidr, placeOf(country, city))));
}

/** The IPv6 addresses in an Onionoo `details` document. */
export function readTorRelays(file: Buffer): RangeTable<boolean> {
  const sockets = documentOf(file, TorRelays).relays.flatMap((relay) => relay.or_addresses);
  const addresses = sockets.flatMap((socket) => /^\[(.+)\]/.exec(socket)?.[1] ?? []);
  return tableOf(addresses.map((address) => parseRange(address, true)));
}

/** ipverse's `crawlers.json`. It holds empty arrays for a service whose own source failed. */
export function readCrawlers(file: Buffer): RangeTable<Crawler> {
  const { services } = documentOf(file, CrawlerList);
  const rangesOf = (name: string): string[] => {
    const service = services[name];
    const cidrs = service ? [...service.ipv4, ...service.ipv6] : [];
    if (service && cidrs.length === 0) throw new Error(`its entry for ${name} is empty`);
    return cidrs;
  };
  return tableOf(
    CRAWLERS.flatMap((crawler) =>
      CRAWLER_IDENTITIES[crawler].services.flatMap(rangesOf).map((cidr) => parseRange(cidr, crawler)),
    ),
  );
}
