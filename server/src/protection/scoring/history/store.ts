import { groupBy } from 'lodash-es';
import { DataTypes, type Transaction } from 'sequelize';
import { DomainMap } from '../../../accounts/domains/domain-map';
import { defineModel } from '../../../core/db/model';
import type { Store } from '../../../core/db/store';
import type { Parts } from '../../../core/dependencies';
import { emptyNorm, type Norm } from './baseline';
import { toSeconds } from './click-history';
import { History } from './domain-history';
import { NORM_KEY, TRAIL_KINDS, type Trails } from './keys';
import { packTrail, unpackTrail, type PackedTrail } from './packed-history';

/** A domain's norm is stored as one more trail, under `NORM_KEY`. */
export interface TrailRow {
  domainId: string;
  key: number;
  touchedAt: Date;
  state: PackedTrail['state'] | Norm;
  marks: Buffer;
}

export const trailRows = defineModel<TrailRow>('trails', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  key: { type: DataTypes.BIGINT, primaryKey: true },
  touchedAt: DataTypes.DATE,
  state: DataTypes.JSON,
  marks: DataTypes.BLOB,
});

const NO_MARKS = Buffer.alloc(0);

export function findHistoryRows(
  store: Store,
  visitors: { domainId: string; historyKeys: Trails<number> }[],
): Promise<TrailRow[]> {
  const wanted = new DomainMap<number, Pick<TrailRow, 'domainId' | 'key'>>();
  for (const { domainId, historyKeys } of visitors) {
    wanted.set(domainId, NORM_KEY, { domainId, key: NORM_KEY });
    for (const kind of TRAIL_KINDS) {
      const key = historyKeys[kind];
      if (key !== undefined) wanted.set(domainId, key, { domainId, key });
    }
  }
  return store.find(trailRows, wanted.values());
}

/** The norms of a batch's domains, which its hits change in place. */
export class Baselines {
  private readonly norms = new Map<string, { norm: Norm; asLoaded: string }>();

  constructor(domainIds: string[], rows: TrailRow[]) {
    const stored = DomainMap.of(rows, ({ key }) => key);
    for (const id of domainIds) {
      const norm = (stored.get(id, NORM_KEY)?.state as Norm | undefined) ?? emptyNorm();
      this.norms.set(id, { norm, asLoaded: JSON.stringify(norm) });
    }
  }

  of(domainId: string): Norm {
    return this.norms.get(domainId)?.norm ?? emptyNorm();
  }

  changed(): { domainId: string; norm: Norm }[] {
    return [...this.norms].flatMap(([domainId, { norm, asLoaded }]) =>
      JSON.stringify(norm) === asLoaded ? [] : { domainId, norm },
    );
  }
}

export function historiesIn(domainIds: string[], baselines: Baselines, rows: TrailRow[]): Map<string, History> {
  const byDomain = groupBy(
    rows.filter(({ key }) => key !== NORM_KEY),
    'domainId',
  );
  const historyOf = (id: string): History =>
    new History(baselines.of(id), new Map(byDomain[id]?.map((row) => [row.key, unpackTrail(row)])));
  return new Map(domainIds.map((id) => [id, historyOf(id)]));
}

export function saveHistories(
  store: Store,
  baselines: Baselines,
  histories: Map<string, History>,
  touchedAt: Date,
): void {
  const [added, stored]: [TrailRow[], TrailRow[]] = [[], []];
  for (const { domainId, norm } of baselines.changed()) {
    stored.push({ domainId, key: NORM_KEY, touchedAt, marks: NO_MARKS, state: norm });
  }
  for (const [domainId, history] of histories) {
    for (const key of history.changed) {
      const row = { domainId, key, touchedAt, ...packTrail(history.edit(key)) };
      (history.storedKeys.has(key) ? stored : added).push(row);
    }
  }
  store.insert(trailRows, added);
  store.insert(trailRows, stored, 'overwrite');
}

/** Clears the clicks in these trails, and notes when. The caller holds the domain's lock. */
export async function forgiveClicks(
  { db, clock }: Parts,
  domainId: string,
  keys: number[],
  transaction: Transaction,
): Promise<void> {
  const touchedAt = clock.now();
  const stored = await trailRows(db).findAll({ where: { domainId, key: keys }, raw: true, transaction });
  const states = new Map(stored.map(({ key, state }) => [key, state]));
  const forgiven = keys.map((key) => {
    const state = { ...states.get(key), forgivenAt: toSeconds(touchedAt) };
    return { domainId, key, touchedAt, state, marks: NO_MARKS };
  });
  await trailRows(db).bulkCreate(forgiven, { updateOnDuplicate: ['touchedAt', 'state', 'marks'], transaction });
}
