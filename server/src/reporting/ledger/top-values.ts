import type { SummaryList, SummaryRow } from '@clickweir/contract';
import { find, map } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { campaigns } from '../../protection/connections/figure-models';
import { FAKE } from '../../protection/rollups/click-packs';
import { isCopiedReason } from '../../protection/traffic/click-copies';
import { fraudFiguresOf } from '../figures/account-figures';
import { COLUMNS } from './columns';
import type { MatchedPack } from './packs';
import { passOver } from './pass';
import { inScope, type ClickScope } from './scope';

export type TopList = SummaryList | 'keyword' | 'country';

const TOP = 5;

interface Counted {
  value: string;
  adClicks: number;
  fakeClicks: number;
}

/** One list's ad clicks by value. */
class Tally {
  private readonly counts = new Map<string, Counted>();

  constructor(readonly list: TopList) {}

  add(value: string | null | undefined, adClicks: number, fakeClicks: number): void {
    if (!value || adClicks === 0) return;
    const counted = this.counts.get(value);
    if (!counted) return void this.counts.set(value, { value, adClicks, fakeClicks });
    counted.adClicks += adClicks;
    counted.fakeClicks += fakeClicks;
  }

  /** Until now, all the reasons of a click have counted as one value. */
  private byEachReason(): Tally {
    const each = new Tally(this.list);
    for (const { value, adClicks, fakeClicks } of this.counts.values()) {
      for (const code of value.split(' ').filter(isCopiedReason)) each.add(code, adClicks, fakeClicks);
    }
    return each;
  }

  top(): Counted[] {
    const { counts } = this.list === 'reason' ? this.byEachReason() : this;
    return [...counts.values()].sort((a, b) => b.adClicks - a.adClicks || (a.value < b.value ? -1 : 1)).slice(0, TOP);
  }
}

function tallyPack(pack: MatchedPack, tally: Tally): void {
  if (pack.matches.length === 0) return;
  const { values, counts } = pack.countsOf(tally.list);
  values.forEach((value, position) => {
    const fakeClicks = counts[position * 2 + FAKE] as number;
    tally.add(value, (counts[position * 2] as number) + fakeClicks, fakeClicks);
  });
}

async function tallyRows({ db }: Dependencies, scope: ClickScope, tallies: Tally[]): Promise<void> {
  const { sql, bind } = inScope(scope, { sql: 'not visitor_denied' });
  const columns = tallies.map(({ list }) => COLUMNS[list]);
  const indexOfList = columns.map((column, index) => `when grouping(${column}) = 0 then ${index}`).join(' ');
  const rows = await select<{ index: number; groups: Parameters<Tally['add']>[] }>(
    db,
    `select index, json_agg(json_build_array(value, clicks, fakes)) as groups
       from (select case ${indexOfList} end as index, coalesce(${columns.join()}) as value,
                    count(*) as clicks, count(*) filter (where fake) as fakes
               from clicks where ${sql} group by grouping sets (${columns.join()})) counted
      group by 1`,
    bind,
  );
  for (const { index, groups } of rows) for (const group of groups) tallies[index]?.add(...group);
}

/** The commonest values among the scope's ad clicks, for all the lists in one pass. */
export async function readTopValues<List extends TopList>(
  deps: Dependencies,
  scope: ClickScope,
  lists: readonly List[],
): Promise<Record<List, SummaryRow[]>> {
  const tallies = lists.map((list) => new Tally(list));
  await passOver(deps, scope, {
    fields: lists,
    inPack: (pack) => tallies.forEach((tally) => tallyPack(pack, tally)),
    inRows: (part) => tallyRows(deps, part, tallies),
  });

  const tops = tallies.map((tally) => ({ list: tally.list, rows: tally.top() }));
  const where = { domainId: scope.domainId, externalId: map(find(tops, { list: 'campaignId' })?.rows, 'value') };
  const named = await campaigns(deps.db).findAll({ where, raw: true });
  const presented = tops.map(({ list, rows }) => [
    list,
    rows.map(({ value, ...counts }): SummaryRow => {
      const name = (list === 'campaignId' && find(named, { externalId: value })?.name) || null;
      return { value, name, ...fraudFiguresOf(counts) };
    }),
  ]);
  return Object.fromEntries(presented) as Record<List, SummaryRow[]>;
}
