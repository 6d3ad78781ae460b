import { defineTable } from '../db/table';
import { DomainMap } from '../domains/domain-map';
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

const MOST_REMEMBERED = 100_000;
// Each domain meets the same names anew.
const foldName = remember(10_000, fold);

const noPlaces = (): Record<PlaceRow['kind'], DomainMap<string, true>> & { count: number } => ({
  isp: new DomainMap(),
  city: new DomainMap(),
  count: 0,
});
const storedOf = perServer(noPlaces);

/** The places of these visitors that this process does not know to be stored. */
export function unstoredPlaces(parts: Parts, visitors: VisitorRow[]): PlaceRow[] {
  const stored = storedOf(parts);
  const places: PlaceRow[] = [];
  for (const kind of PLACE_KINDS) {
    for (const { domainId, [kind]: name } of visitors) {
      if (name && !stored[kind].get(domainId, name)) places.push({ domainId, kind, name, folded: foldName(name) });
    }
  }
  return places;
}

export function notePlacesStored(parts: Parts, places: PlaceRow[]): void {
  const stored = storedOf(parts);
  if (stored.count >= MOST_REMEMBERED) Object.assign(stored, noPlaces());
  stored.count += places.length;
  for (const { domainId, kind, name } of places) stored[kind].set(domainId, name, true);
}
