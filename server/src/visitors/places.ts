import { LRUCache } from 'lru-cache';
import { perServer, type Parts } from '../parts';
import type { VisitorRow } from './model';
import { defineTable } from './table';

export const PLACE_KINDS = ['isp', 'city'] as const;

/** An ISP or city that a domain has seen. Searching this short list spares each new visitor a text index. */
export interface PlaceRow {
  domainId: string;
  kind: (typeof PLACE_KINDS)[number];
  name: string;
  folded: string;
}

export const placesTable = defineTable<PlaceRow>('visitor_places', {
  domainId: 'uuid',
  kind: 'text',
  name: 'text',
  folded: 'text',
});

/** Without case or accents, so that `sao paulo` finds São Paulo. */
export function fold(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

const storedOf = perServer(() => new LRUCache<string, true>({ max: 100_000 }));
const keyOf = (domainId: string, kind: string, name: string): string => [domainId, kind, name].join();

/** The places of these visitors that this process does not know to be stored. */
export function unstoredPlaces(parts: Parts, visitors: VisitorRow[]): PlaceRow[] {
  const stored = storedOf(parts);
  const places: PlaceRow[] = [];
  for (const kind of PLACE_KINDS) {
    for (const { domainId, [kind]: name } of visitors) {
      if (name && !stored.get(keyOf(domainId, kind, name))) places.push({ domainId, kind, name, folded: fold(name) });
    }
  }
  return places;
}

export function notePlacesStored(parts: Parts, places: PlaceRow[]): void {
  for (const { domainId, kind, name } of places) storedOf(parts).set(keyOf(domainId, kind, name), true);
}
