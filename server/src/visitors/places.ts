import { LRUCache } from 'lru-cache';
import type { Transaction } from 'sequelize';
import { execute } from '../db/sql';
import { perServer, type Parts } from '../parts';
import type { VisitorRow } from './model';

export const PLACE_KINDS = ['isp', 'city'] as const;

/** Without case or accents, so that `sao paulo` finds São Paulo. */
export function fold(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

const listedOf = perServer(() => new LRUCache<string, true>({ max: 100_000 }));

/**
 * Keeps each domain's list of the ISPs and cities that it has seen. A search reads that short list first, which spares
 * every new visitor the cost of a text index.
 */
export async function listPlaces(parts: Parts, visitors: VisitorRow[], transaction: Transaction): Promise<void> {
  const listed = listedOf(parts);
  const unlisted = new Map<string, object>();
  for (const visitor of visitors) {
    for (const kind of PLACE_KINDS) {
      const { domainId, [kind]: name } = visitor;
      const key = `${domainId} ${kind} ${name}`;
      if (name && !listed.get(key)) unlisted.set(key, { domainId, kind, name, folded: fold(name) });
    }
  }
  if (unlisted.size === 0) return;
  await execute(
    parts.db,
    `insert into visitor_places (domain_id, kind, name, folded)
     select * from json_to_recordset($places::json) as place("domainId" uuid, kind text, name text, folded text)
         on conflict do nothing`,
    { places: JSON.stringify([...unlisted.values()]) },
    transaction,
  );
  transaction.afterCommit(() => unlisted.forEach((_place, key) => listed.set(key, true)));
}
