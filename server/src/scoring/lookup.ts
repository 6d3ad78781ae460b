import type { Sequelize, Transaction } from 'sequelize';
import { select, type Bind } from '../db/sql';

/** A search for many things at once. */
export interface Lookup {
  /** Gives `place`, the 1-based position of what was sought, and `found`, as JSON. */
  sql: string;
  /** Lookups that run together give a name the same value. */
  bind: Bind;
  take(index: number, found: unknown): void;
}

/** Runs several lookups as one statement, since a round trip costs the collector more than any of them. */
export async function runLookups(db: Sequelize, lookups: Lookup[], transaction: Transaction): Promise<void> {
  const rows = await select<{ lookup: number; place: number; found: unknown }>(
    db,
    lookups.map(({ sql }, index) => `select ${index} as lookup, place, found from (${sql}) l`).join(' union all '),
    Object.assign({}, ...lookups.map(({ bind }) => bind)) as Bind,
    transaction,
  );
  for (const { lookup, place, found } of rows) lookups[lookup]?.take(place - 1, found);
}
