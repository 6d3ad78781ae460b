import { map } from 'lodash-es';
import { LRUCache } from 'lru-cache';
import type { Sequelize, Transaction } from 'sequelize';
import { domains, type DomainRow } from '../../accounts/domains/model';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { execute } from '../../core/db/sql';
import type { Store } from '../../core/db/store';
import { perServer, type Dependencies } from '../../core/dependencies';
import { hashOf } from '../../core/hash';
import { fold } from '../../core/text';
import type { VisitorRow } from './model';

export const PLACE_KINDS = ['isp', 'city'] as const;

/** An ISP or city that a domain has seen. Searching this short list spares each new visitor a text index. */
const places = defineModel('visitor_places', {
  domainId: column.uuid.key(),
  kind: column.text.of<(typeof PLACE_KINDS)[number]>().key(),
  name: column.text.key(),
  folded: column.text,
});
type PlaceRow = RowOf<typeof places>;

export const foldPlace = (name: string): string => fold(name).replace(/\s+/g, ' ').trim();

const storedOf = perServer(() => new LRUCache<number, true>({ max: 200_000 }));

/** Stores the places of new visitors, except those that this process knows to be stored. */
export function savePlaces(
  deps: Dependencies,
  store: Store,
  owners: Map<string, DomainRow>,
  added: VisitorRow[],
): void {
  const stored = storedOf(deps);
  const unstored = new Map<number, PlaceRow>();
  for (const kind of PLACE_KINDS) {
    for (const { domainId, [kind]: name } of added) {
      const key = hashOf(domainId, String(owners.get(domainId)?.placesVersion), kind, name ?? '');
      if (name && !stored.get(key)) unstored.set(key, { domainId, kind, name, folded: foldPlace(name) });
    }
  }
  store.insert(places, [...unstored.values()], 'ignore');
  store.afterCommit(() => unstored.forEach((_, key) => stored.set(key, true)));
}

/** Deletes those places of deleted visitors that no other visitor has. The caller holds the domain's lock. */
export async function deleteUnusedPlaces(
  db: Sequelize,
  domainId: string,
  deleted: Pick<VisitorRow, PlaceRow['kind']>[],
  transaction: Transaction,
): Promise<void> {
  if (deleted.length > 0) await domains(db).increment('placesVersion', { where: { id: domainId }, transaction });
  for (const kind of PLACE_KINDS) {
    // The offset makes it one look in the index for each name, never a scan of the visitors.
    const sql = `delete from visitor_places where domain_id = $domainId and kind = $kind and name = any($names::text[])
                    and not exists (select from visitors where domain_id = $domainId and ${kind} = name offset 0)`;
    await execute(db, sql, { domainId, kind, names: map(deleted, kind) }, transaction);
  }
}
