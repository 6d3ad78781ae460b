import { defineTable } from '../db/table';
import { hashOf } from '../hash';
import { perServer, type Parts } from '../parts';
import { remember } from '../remember';
import type { VisitorRow } from './model';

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

// Each domain meets the same names anew.
const foldName = remember(10_000, fold);

/** The hashes of places that are known to be stored. Each has one slot, where it replaces any other. */
const storedOf = perServer(() => new Float64Array(1_000_000));

/** The places of these visitors that this process does not know to be stored. */
export function unstoredPlaces(parts: Parts, visitors: VisitorRow[]): PlaceRow[] {
  const stored = storedOf(parts);
  const places: PlaceRow[] = [];
  for (const kind of PLACE_KINDS) {
    for (const { domainId, [kind]: name } of visitors) {
      if (!name) continue;
      const hash = hashOf(domainId, kind, name);
      if (stored[hash % stored.length] !== hash) places.push({ domainId, kind, name, folded: foldName(name) });
    }
  }
  return places;
}

export function notePlacesStored(parts: Parts, places: PlaceRow[]): void {
  const stored = storedOf(parts);
  for (const { domainId, kind, name } of places) {
    const hash = hashOf(domainId, kind, name);
    stored[hash % stored.length] = hash;
  }
}
