import type { Transaction } from 'sequelize';
import { defineLookup, type Lookup } from '../../db/lookups';
import { defineTable, writeRows } from '../../db/table';
import type { Parts } from '../../parts';
import { History } from './history';
import { NORM_KEY } from './keys';
import type { Norm } from './norm';
import { packTrail, unpackTrail, type PackedTrail } from './packed-trail';
import { toSeconds } from './trail';

interface TrailRow {
  domainId: string;
  key: number;
  touchedAt: Date;
  state: PackedTrail['state'] | Norm;
  marks: Buffer;
}

const NO_MARKS = Buffer.alloc(0);

export const trailsTable = defineTable<TrailRow>('trails', {
  domainId: 'uuid',
  key: 'bigint',
  touchedAt: 'timestamptz',
  state: 'json',
  marks: 'bytea',
});

interface OfDomain {
  history: History;
  /** Of each trail that was asked for, whether it has a row. */
  isStored: Map<number, boolean>;
}

interface Wanted {
  domainId: string;
  key: number;
  domain: OfDomain;
}

const findTrails = defineLookup<Wanted>('trails', { key: 'bigint' }, [
  {
    table: 'trails',
    where: 't.key = wanted.key',
    found: "json_build_array(state, encode(marks, 'base64'))",
    take({ key, domain: { history, isStored } }, [state, marks]: [TrailRow['state'], string], now) {
      isStored.set(key, true);
      if (key === NORM_KEY) history.norm = state as Norm;
      else history.trails.set(key, unpackTrail({ state, marks: Buffer.from(marks, 'base64') }, toSeconds(now)));
    },
  },
]);

/** Loads and saves the histories of a batch's domains. Its user holds their locks. */
export class HistoryStore {
  private readonly domains = new Map<string, OfDomain>();
  private readonly wanted: Wanted[] = [];

  constructor(private readonly parts: Parts) {}

  /** The domain's history, which holds these trails once the next lookup has run. */
  want(domainId: string, keys: (number | undefined)[]): History {
    const domain = this.domains.get(domainId) ?? { history: new History(), isStored: new Map<number, boolean>() };
    this.domains.set(domainId, domain);
    for (const key of [NORM_KEY, ...keys]) {
      if (key === undefined || domain.isStored.has(key)) continue;
      domain.isStored.set(key, false);
      this.wanted.push({ domainId, key, domain });
    }
    return domain.history;
  }

  /** Of the trails that have been wanted since the last one. */
  lookup(): Lookup {
    return findTrails(this.wanted.splice(0));
  }

  save(transaction: Transaction): Promise<void> {
    const touchedAt = this.parts.clock.now();
    const rows: TrailRow[] = [];
    for (const [domainId, { history, isStored }] of this.domains) {
      if (history.normChanged) rows.push({ domainId, key: NORM_KEY, touchedAt, state: history.norm, marks: NO_MARKS });
      for (const key of history.changed) {
        // A trail that was not loaded must not replace the stored one.
        if (!isStored.has(key)) continue;
        const { state, marks } = packTrail(history.edit(key));
        rows.push({ domainId, key, touchedAt, state, marks });
      }
    }
    const isNew = ({ domainId, key }: TrailRow): boolean => !this.domains.get(domainId)?.isStored.get(key);
    return writeRows(this.parts.db, trailsTable.save(rows, isNew), transaction);
  }
}
