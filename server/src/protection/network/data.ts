import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { memoize } from 'lodash-es';
import type { Crawler } from './facts';
import { readOperators, type Operator } from './operators/table';
import { PlaceFile, type Place } from './places';
import { rangeSet, type RangeTable } from './ranges';

export type Family = 4 | 6;

/** What can be loaded for one address family. */
export interface Datasets {
  places: PlaceFile;
  operators: RangeTable<Operator>;
  hosting: RangeTable<boolean>;
  vpn: RangeTable<boolean>;
  tor: RangeTable<boolean>;
  proxy: RangeTable<boolean>;
  relay: RangeTable<boolean>;
  satellite: RangeTable<Place>;
  crawlers: RangeTable<Crawler>;
}

const packaged = (file: string): Buffer =>
  readFileSync(createRequire(import.meta.url).resolve(`@ip-location-db/${file}`));

// Read on first use and once for the process, so that a family or a role that never needs them costs no memory.
export const builtInPlaces = memoize(
  (family: Family) => new PlaceFile(packaged(`dbip-city-mmdb/dbip-city-ipv${family}.mmdb`), family),
);
export const builtInOperators = memoize((family: Family) =>
  readOperators(packaged(`asn/asn-ipv${family}-num.csv`), family),
);

/** The package's version ends in the day on which its data was made. */
export const builtInDate = memoize((): Date => {
  const { version } = JSON.parse(packaged('dbip-city-mmdb/package.json').toString()) as { version: string };
  return new Date(version.replace(/.*\.(\d{4})(\d\d)(\d\d)\d*$/, '$1-$2-$3'));
});

/** Drawn around the exits of iCloud Private Relay and Cloudflare WARP. */
export const BUILT_IN_RELAYS = rangeSet(`
  104.28.0.0/16 172.224.0.0/15 172.226.0.0/16 140.248.0.0/18 146.75.128.0/17
  2606:54c0::/30 2a09:bac0::/29 2a02:26f7::/32 2a04:4e41::/32
`);
