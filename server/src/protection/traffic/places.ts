import { DataTypes } from 'sequelize';
import { defineModel } from '../../core/db/model';
import { remember } from '../../core/remember';
import type { VisitorRow } from './model';

export const PLACE_KINDS = ['isp', 'city'] as const;

/** An ISP or city that a domain has seen. Searching this short list spares each new visitor a text index. */
export interface PlaceRow {
  domainId: string;
  kind: (typeof PLACE_KINDS)[number];
  name: string;
  folded: string;
}

export const places = defineModel<PlaceRow>('visitor_places', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  kind: { type: DataTypes.TEXT, primaryKey: true },
  name: { type: DataTypes.TEXT, primaryKey: true },
  folded: DataTypes.TEXT,
});

/** Without case or accents, so that `sao paulo` finds São Paulo. */
export function fold(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

// Each domain meets the same names anew.
const foldName = remember(10_000, fold);

export function placesOf(visitors: VisitorRow[]): PlaceRow[] {
  return visitors.flatMap((visitor) =>
    PLACE_KINDS.flatMap((kind) => {
      const { domainId, [kind]: name } = visitor;
      return name ? { domainId, kind, name, folded: foldName(name) } : [];
    }),
  );
}
