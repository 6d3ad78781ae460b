import type { Transaction } from 'sequelize';
import { defineLookup, type Lookup } from '../../db/lookups';
import { defineTable, writeRows } from '../../db/table';
import type { Parts } from '../../parts';
import { History } from './history';
import { NORM_KEY } from './keys';
import type { Norm } from './norm';
import { packTrail, toSeconds, unpackTrail, type PackedTrail } from './trail';

interface TrailRow {
  domainId: string;
  key: number;
  touchedAt: Date;
  state: PackedTrail | Norm;
}

export const trailsTable = defineTable<TrailRow>('trails', {
  domainId: 'uuid',
  key: 'bigint',
  touchedAt: 'timestamptz',
  state: 'json',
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
    found: 'state',
    take({ key, domain: { history, isStored } }, state: TrailRow['state'], now) {
      isStored.set(key, true);
      if (key === NORM_KEY) history.norm = state as Norm;
      else history.trails.set(key, unpackTrail(state as PackedTrail, toSeconds(now)));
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
    const [added, stored]: [TrailRow[], TrailRow[]] = [[], []];
    for (const [domainId, { history, isStored }] of this.domains) {
      const add = (key: number, state: TrailRow['state']): unknown =>
        (isStored.get(key) ? stored : added).push({ domainId, key, touchedAt, state });
      if (history.normChanged) add(NORM_KEY, history.norm);
      // A trail that was not loaded must not replace the stored one.
      for (const key of history.changed) if (isStored.has(key)) add(key, packTrail(history.edit(key)));
    }
    return writeRows(this.parts.db, [trailsTable.insert(added), trailsTable.overwrite(stored)], transaction);
  }
}
