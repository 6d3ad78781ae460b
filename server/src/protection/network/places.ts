import { LRUCache } from 'lru-cache';
import { Reader, type CityResponse } from 'mmdb-lib';

export interface Place {
  country: string | null;
  city: string | null;
}

export function placeOf(country = '', city = ''): Place {
  return {
    country: /^[A-Z]{2}$/.test(country) && country !== 'ZZ' ? country : null,
    // DB-IP adds the district in brackets.
    city: city.replace(/\s*\(.*/, '') || null,
  };
}

/** DB-IP's city file for one address family. Asked about the other family, it gives a wrong city. */
export class PlaceFile {
  private readonly reader: Reader<CityResponse & { country_code?: string; city?: string }>;
  readonly entries: number;

  constructor(file: Buffer, family: 4 | 6) {
    // Records share their field names and many of their values, so even a small cache halves the decoding.
    this.reader = new Reader(file, { cache: new LRUCache<string | number, object>({ max: 20_000 }) });
    const { ipVersion, nodeCount } = this.reader.metadata;
    if (ipVersion !== family) throw new Error(`it is not an IPv${family} file`);
    this.entries = nodeCount;
    if (!this.find(family === 4 ? '8.8.8.8' : '2001:4860:4860::8888').country) throw new Error('it holds no countries');
  }

  find(ip: string): Place {
    const record = this.reader.get(ip);
    return placeOf(record?.country_code, record?.city);
  }
}
