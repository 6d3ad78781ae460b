import { snakeCase } from 'lodash-es';
import type { Transaction } from 'sequelize';
import type { Parts } from '../parts';
import { select, type Bind } from './sql';

interface OfDomain {
  domainId: string;
}

/** Its SQL knows `$now`, a row of the table as `t`, and a key as `wanted`. The two are always of one domain. */
interface Search<Key> {
  table: string;
  where: string;
  /** What `take` gets of each row, as JSON. */
  found: string;
  take(key: Key, found: never, now: Date): void;
}

/** Searches for many keys at once, which `runLookups` carries out. */
export interface Lookup<Key extends OfDomain = OfDomain> {
  name: string;
  fields: string[];
  keys: Key[];
  searches: (Search<Key> & { sql: string })[];
}

/** `types` names the fields of a key that the searches use. */
export function defineLookup<Key extends OfDomain>(
  name: string,
  types: Partial<Record<keyof Key & string, string>>,
  given: Search<Key>[],
): (keys: Key[]) => Lookup {
  const fields = Object.keys(types);
  const arrays = Object.entries(types).map(([field, type]) => `$${name}_${field}::${String(type)}[]`);
  // A batch has few domains and many keys, so a key gives its domain by number.
  const wanted = `unnest($${name}::integer[], ${arrays.join()})
    with ordinality as wanted(nth_domain, ${fields.map(snakeCase).join()}, place)`;
  const searches = given.map((search) => ({
    ...search,
    sql: `place::integer, ${search.found} as found from ${search.table} t join ${wanted}
      on t.domain_id = ($domainIds::uuid[])[nth_domain] and ${search.where}`,
  }));
  return (keys) => ({ name, fields, keys, searches });
}

/** Runs several lookups as one statement, since a round trip costs the collector more than any of them. */
export async function runLookups({ db, clock }: Parts, lookups: Lookup[], transaction: Transaction): Promise<void> {
  const asked = lookups.filter(({ keys }) => keys.length > 0);
  if (asked.length === 0) return;
  const numbers = new Map<string, number>();
  const numberOf = ({ domainId }: OfDomain): number =>
    numbers.get(domainId) ?? numbers.set(domainId, numbers.size + 1).size;
  const now = clock.now();
  const bind: Bind = { now };
  for (const { name, fields, keys } of asked) {
    bind[name] = keys.map(numberOf);
    for (const field of fields) bind[`${name}_${field}`] = keys.map((key) => key[field as keyof OfDomain]);
  }
  bind.domainIds = [...numbers.keys()];

  const searches = asked.flatMap(({ keys, searches }) => searches.map(({ sql, take }) => ({ keys, sql, take })));
  const all = searches.map(({ sql }, index) => `select ${index} as search, ${sql}`).join(' union all ');
  // One document is far cheaper to receive than many rows.
  const sql = `select json_agg(json_build_array(search, place, found)) as rows from (${all}) searches`;
  const [answer] = await select<{ rows: [number, number, never][] | null }>(db, sql, bind, transaction);
  for (const [search, place, found] of answer?.rows ?? []) {
    const { keys, take } = searches[search] as (typeof searches)[number];
    take(keys[place - 1] as OfDomain, found, now);
  }
}
