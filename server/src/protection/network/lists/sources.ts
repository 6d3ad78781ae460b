import { DAY, HOUR } from '../../../core/clock';
import type { Datasets, Family } from '../data';
import { readOperators } from '../operators/table';
import { PlaceFile } from '../places';
import { readCrawlers, readGeofeed, readProxyLines, readRangeLines, readTorRelays } from './formats';

interface SourceOf<Name extends keyof Datasets> {
  /** Also the name of the file that `network:load` looks for. */
  name: string;
  url: string;
  dataset: Name;
  families: Family[];
  /** Throws when the file is of another kind. */
  read(file: Buffer): Datasets[Name];
  /** Milliseconds between downloads. */
  every: number;
  /** By what factor it may grow or shrink from one copy to the next, where the usual limit is too tight. */
  swing?: number;
}
export type Source = { [Name in keyof Datasets]: SourceOf<Name> }[keyof Datasets];

const GITHUB = 'https://raw.githubusercontent.com';
const LOCATION_RELEASES = 'https://github.com/sapics/ip-location-db/releases/download/latest';
const BOTH: Family[] = [4, 6];

const x4bList = (list: string, dataset: 'hosting' | 'vpn', family: Family): Source => ({
  name: `x4b-${list}-ipv${family}.txt`,
  url: `${GITHUB}/X4BNet/lists_vpn/main/output/${list}/ipv${family}.txt`,
  dataset,
  families: [family],
  read: readRangeLines,
  every: DAY,
});

const forFamily = (family: Family): Source[] => [
  x4bList('datacenter', 'hosting', family),
  x4bList('vpn', 'vpn', family),
  {
    name: `origin-asn-ipv${family}-num.csv`,
    url: `${LOCATION_RELEASES}/origin-asn-ipv${family}-num.csv`,
    dataset: 'operators',
    families: [family],
    read: (file) => readOperators(file, family),
    every: 7 * DAY,
  },
  {
    name: `dbip-city-ipv${family}.mmdb`,
    url: `${LOCATION_RELEASES}/dbip-city-ipv${family}.mmdb`,
    dataset: 'places',
    families: [family],
    read: (file) => new PlaceFile(file, family),
    every: 30 * DAY,
  },
];

export const SOURCES: Source[] = [
  {
    name: 'icloud-relay-ip-ranges.txt',
    url: `${GITHUB}/hroost/icloud-private-relay-iplist/main/ip-ranges.txt`,
    dataset: 'relay',
    families: BOTH,
    read: readRangeLines,
    every: DAY,
  },
  {
    name: 'ipverse-crawlers.json',
    url: `${GITHUB}/ipverse/bot-ip-blocks/master/crawlers.json`,
    dataset: 'crawlers',
    families: BOTH,
    read: readCrawlers,
    every: DAY,
  },
  {
    name: 'tor_exits.ipset',
    url: `${GITHUB}/firehol/blocklist-ipsets/master/tor_exits.ipset`,
    dataset: 'tor',
    families: [4],
    read: readRangeLines,
    every: HOUR,
  },
  {
    name: 'tor-relays.json',
    url: 'https://onionoo.torproject.org/details?flag=Exit&running=true&fields=or_addresses',
    dataset: 'tor',
    families: [6],
    read: readTorRelays,
    every: HOUR,
  },
  {
    name: 'monosans-proxies-all.txt',
    url: `${GITHUB}/monosans/proxy-list/main/proxies/all.txt`,
    dataset: 'proxy',
    families: [4],
    read: readProxyLines,
    every: HOUR,
    // Open proxies come and go by the hour.
    swing: 10,
  },
  {
    name: 'starlink-feed.csv',
    url: 'https://geoip.starlinkisp.net/feed.csv',
    dataset: 'satellite',
    families: BOTH,
    read: readGeofeed,
    every: DAY,
  },
  ...BOTH.flatMap(forFamily),
];

export function sourceNamed(name: string): Source | undefined {
  return SOURCES.find((source) => source.name === name);
}

/** These replace the built-in location and ISP data. The others add to the built-in flags. */
export function isLocationData({ dataset }: Source): boolean {
  return dataset === 'places' || dataset === 'operators';
}
