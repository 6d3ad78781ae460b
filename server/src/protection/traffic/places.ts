import { map } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { execute } from '../../core/db/sql';
import { remember } from '../../core/remember';
import type { VisitorRow } from './model';

export const PLACE_KINDS = ['isp', 'city'] as const;

/** An ISP or city that a domain has seen. Searching this short list spares each new visitor a text index. */
export const places = defineModel('visitor_places', {
  domainId: column.uuid.key(),
  kind: column.text.of<(typeof PLACE_KINDS)[number]>().key(),
  name: column.text.key(),
  folded: column.text,
});
type PlaceRow = RowOf<typeof places>;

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

/** Deletes those places of deleted visitors that no other visitor has. The caller holds the domain's lock. */
export async function deleteUnusedPlaces(
  db: Sequelize,
  domainId: string,
  deleted: Pick<VisitorRow, PlaceRow['kind']>[],
  transaction: Transaction,
): Promise<void> {
  for (const kind of PLACE_KINDS) {
    // The offset makes it one look in the index for each name, never a scan of the visitors.
    const sql = `delete from visitor_places where domain_id = $domainId and kind = $kind and name = any($names::text[])
                    and not exists (select from visitors where domain_id = $domainId and ${kind} = name offset 0)`;
    await execute(db, sql, { domainId, kind, names: map(deleted, kind) }, transaction);
  }
}
