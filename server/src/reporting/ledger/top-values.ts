import { boundsOfSpan, type SummaryList, type SummaryRow } from '@clickweir/contract';
import { filter, find, map } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { campaigns } from '../../protection/connections/figure-models';
import { fraudFiguresOf } from '../figures/account-figures';
import { COLUMNS } from './columns';
import { byTimeIndex, inScope, type ClickScope } from './scope';

export type TopList = SummaryList | 'keyword' | 'country';

const TOP = 5;
const GROUPED_BY: Record<TopList, string> = { ...COLUMNS, reason: 'reason_codes' };

/** The commonest values among the scope's ad clicks, for all the lists in one pass. A click has several reasons. */
export async function readTopValues<List extends TopList>(
  { db }: Dependencies,
  scope: ClickScope,
  lists: readonly List[],
): Promise<Record<List, SummaryRow[]>> {
  const wholePeriod = byTimeIndex(boundsOfSpan(scope.period, scope.period.timeZone));
  const { sql, bind } = inScope(scope, wholePeriod, { sql: 'not visitor_denied' });
  const columns = lists.map((list) => GROUPED_BY[list]).join();
  const listOfGroup = lists.map((list) => `when ${GROUPED_BY[list]} <> '' then '${list}'`).join(' ');
  const rows = await select<{ list: TopList; value: string; adClicks: number; fakeClicks: number }>(
    db,
    `with groups as (
       select case ${listOfGroup} end as list, coalesce(${columns}) as shared,
              count(*) as clicks, count(*) filter (where fake) as fakes
         from clicks where ${sql} group by grouping sets (${columns})
     ), ranked as (
       select list, value, sum(clicks)::bigint as "adClicks", sum(fakes)::bigint as "fakeClicks",
              row_number() over (partition by list order by sum(clicks) desc, value collate "C") as rank
         from groups, unnest(case when list = 'reason' then string_to_array(shared, ' ') else array[shared] end) value
        where list is not null group by 1, 2
     )
     select * from ranked where rank <= ${TOP} order by rank`,
    bind,
  );
  const externalId = map(filter(rows, { list: 'campaignId' }), 'value');
  const named = await campaigns(db).findAll({ where: { domainId: scope.domainId, externalId }, raw: true });
  const rowsOf = (list: TopList): SummaryRow[] =>
    filter(rows, { list }).map(({ value, ...counts }) => ({
      value,
      name: (list === 'campaignId' && find(named, { externalId: value })?.name) || null,
      ...fraudFiguresOf(counts),
    }));
  return Object.fromEntries(lists.map((list) => [list, rowsOf(list)])) as Record<List, SummaryRow[]>;
}
