import { filter, groupBy, keyBy } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { DomainMap } from '../../../accounts/domains/domain-map';
import { column } from '../../../core/db/column';
import { defineModel, type RowOf } from '../../../core/db/model';
import type { Store } from '../../../core/db/store';
import type { Dependencies } from '../../../core/dependencies';
import { emptyBaseline, type Baseline } from './baseline';
import { toSeconds } from './click-history';
import { DomainHistory } from './domain-history';
import { BASELINE_KEY, HISTORY_KINDS, type Histories } from './keys';
import { packHistory, unpackHistory, type PackedHistory } from './packed-history';

/** A domain's baseline is stored as one more click history, under `BASELINE_KEY`. */
export const clickHistories = defineModel('click_histories', {
  domainId: column.uuid.key(),
  key: column.bigint.key(),
  touchedAt: column.timestamp,
  state: column.json.of<PackedHistory['state'] | Baseline>().nullable(),
  records: column.bytes,
});
export type ClickHistoryRow = RowOf<typeof clickHistories>;

const NO_RECORDS = Buffer.alloc(0);

export function findHistoryRows(
  store: Store,
  visitors: { domainId: string; historyKeys: Histories<number> }[],
): Promise<ClickHistoryRow[]> {
  const wanted = new DomainMap<number, Pick<ClickHistoryRow, 'domainId' | 'key'>>();
  for (const { domainId, historyKeys } of visitors) {
    wanted.set(domainId, BASELINE_KEY, { domainId, key: BASELINE_KEY });
    for (const kind of HISTORY_KINDS) {
      const key = historyKeys[kind];
      if (key !== undefined) wanted.set(domainId, key, { domainId, key });
    }
  }
  return store.find(clickHistories, wanted.values());
}

/** The baselines of a batch's domains, which its hits change in place. */
export class Baselines {
  private readonly baselines = new Map<string, { baseline: Baseline; asLoaded: string | undefined }>();

  constructor(domainIds: string[], rows: ClickHistoryRow[]) {
    const stored = keyBy(filter(rows, { key: BASELINE_KEY }), 'domainId');
    for (const id of domainIds) {
      const baseline = stored[id]?.state as Baseline | undefined;
      this.baselines.set(id, { baseline: baseline ?? emptyBaseline(), asLoaded: baseline && JSON.stringify(baseline) });
    }
  }

  of(domainId: string): Baseline {
    return this.baselines.get(domainId)?.baseline ?? emptyBaseline();
  }

  changed(): { domainId: string; baseline: Baseline; isStored: boolean }[] {
    return [...this.baselines].flatMap(([domainId, { baseline, asLoaded }]) =>
      JSON.stringify(baseline) === asLoaded ? [] : { domainId, baseline, isStored: asLoaded !== undefined },
    );
  }
}

export function historiesIn(
  domainIds: string[],
  baselines: Baselines,
  rows: ClickHistoryRow[],
): Map<string, DomainHistory> {
  const byDomain = groupBy(
    rows.filter(({ key }) => key !== BASELINE_KEY),
    'domainId',
  );
  const historyOf = (id: string): DomainHistory =>
    new DomainHistory(baselines.of(id), new Map(byDomain[id]?.map((row) => [row.key, unpackHistory(row)])));
  return new Map(domainIds.map((id) => [id, historyOf(id)]));
}

export function saveHistories(
  store: Store,
  baselines: Baselines,
  histories: Map<string, DomainHistory>,
  touchedAt: Date,
): void {
  const [added, stored]: [ClickHistoryRow[], ClickHistoryRow[]] = [[], []];
  for (const { domainId, baseline, isStored } of baselines.changed()) {
    (isStored ? stored : added).push({ domainId, key: BASELINE_KEY, touchedAt, records: NO_RECORDS, state: baseline });
  }
  for (const [domainId, history] of histories) {
    for (const key of history.changed) {
      const row = { domainId, key, touchedAt, ...packHistory(history.edit(key)) };
      (history.storedKeys.has(key) ? stored : added).push(row);
    }
  }
  store.insert(clickHistories, added);
  store.update(clickHistories, stored, ['touchedAt', 'state', 'records']);
}

/** Clears the clicks in these click histories, and notes when. The caller holds the domain's lock. */
export async function forgiveClicks(
  { db, clock }: Dependencies,
  domainId: string,
  keys: number[],
  transaction: Transaction,
): Promise<void> {
  const touchedAt = clock.now();
  const stored = await clickHistories(db).findAll({ where: { domainId, key: keys }, raw: true, transaction });
  const states = new Map(stored.map(({ key, state }) => [key, state]));
  const forgiven = keys.map((key) => {
    const state = { ...states.get(key), forgivenAt: toSeconds(touchedAt) };
    return { domainId, key, touchedAt, state, records: NO_RECORDS };
  });
  await clickHistories(db).bulkCreate(forgiven, { updateOnDuplicate: ['touchedAt', 'state', 'records'], transaction });
}
