import { boundsOfSpan, NO_KEYWORD, NO_VALUE, OTHER_VALUES } from '@clickweir/contract';
import { mapValues, max } from 'lodash-es';
import { execute, select, type Bind } from '../db/sql';
import { DIMENSIONS, eachMeasure, type Dimension } from './dimensions';
import { RUNNING_COLUMNS, RUNNING_DAYS, withDayTotal } from './running-sums';
import type { HeldTotals } from './state';

export const ALWAYS_NAMED = [NO_KEYWORD, NO_VALUE, OTHER_VALUES];

/**
 * A value that once found no room on a day stays among that day's "other" values, even if room is made later. So a
 * session is always taken out of the row to which it was added.
 */
const NAME_VALUES = `
  looked_up as materialized (
    select c.*,
           case when $keepNames::boolean or value = any($alwaysNamed::text[]) then '-infinity'
                else (select named_after from running_totals r
                       where r.domain_id = $domainId and r.dimension = c.dimension and r.value = c.value)
           end as named_after
      from counted c
     where (${eachMeasure()}) <> (${eachMeasure(() => '0')})
  ), ranked as (
    select *, null::bigint as place from looked_up where named_after is not null
     union all
    select *, row_number() over (partition by dimension order by visits desc) from looked_up where named_after is null
  ), named as (
    select dimension,
           case when named_after < $day::date or place <= ($room::jsonb ->> dimension)::integer then value
                else '${OTHER_VALUES}' end as value,
           ${eachMeasure((name) => `sum(${name}::integer) as ${name}`)}
      from ranked
     group by 1, 2
  )
  select (select json_agg(named)::text from named) as amounts,
         (select json_object_agg(dimension, places)
            from (select dimension, max(place) as places from ranked where place > 0 group by 1) n) as "newValues"`;

const ADD_AMOUNTS = `
  with daily as (
    insert into daily_totals as d (domain_id, day, dimension, value, ${eachMeasure()})
    select $domainId::uuid, $day::date, a.*
      from json_to_recordset($amounts::json) as a(dimension text, value text, ${eachMeasure((name) => `${name} integer`)})
        on conflict (domain_id, dimension, day, value)
        do update set ${eachMeasure((name) => `${name} = d.${name} + excluded.${name}`)}
    returning *
  )
  insert into running_totals as r
         (domain_id, dimension, value, last_day, named_after, ever_fake, ${RUNNING_COLUMNS.join(', ')})
  select domain_id, dimension, value, day, coalesce($lists::jsonb -> dimension ->> 'fullOn', '-infinity')::date,
         fake_clicks <> 0, ${RUNNING_COLUMNS.map((name) => `array[${name}]`).join(', ')}
    from daily
      on conflict (domain_id, dimension, value) do update
     set last_day = greatest(r.last_day, excluded.last_day),
         ever_fake = r.ever_fake or excluded.ever_fake,
         ${RUNNING_COLUMNS.map((name) => `${name} = ${withDayTotal(name, 'excluded.last_day', `excluded.${name}[1]`)}`).join(', ')}
   where r.last_day - excluded.last_day < ${RUNNING_DAYS - 1}`;

/**
 * Adds amounts to one day's totals. `queries` is the body of a WITH clause whose last query, `counted`, gives a
 * dimension, a value and the measures. It may use `$domainId`, `$day`, and the day's `$start` and `$end`.
 * With `keepNames` in `bind`, the values are those of stored rows and skip the limits.
 */
export async function addToTotals(totals: HeldTotals, day: string, queries: string, bind: Bind = {}): Promise<void> {
  const { db, transaction, domainId, timeZone } = totals;
  const { lists } = totals.state;
  const room = mapValues(DIMENSIONS, ({ limit }, dimension) => {
    const { size = 0, fullOn = '' } = lists[dimension as Dimension] ?? {};
    return day > fullOn ? Math.max(0, limit - size) : 0;
  });
  const [named] = await select<{ amounts: string | null; newValues: Partial<Record<Dimension, number>> | null }>(
    db,
    `with ${queries}, ${NAME_VALUES}`,
    {
      keepNames: false,
      ...bind,
      ...boundsOfSpan({ from: day, to: day }, timeZone),
      domainId,
      day,
      alwaysNamed: ALWAYS_NAMED,
      room: JSON.stringify(room),
    },
    transaction,
  );
  if (!named?.amounts) return;
  await execute(db, ADD_AMOUNTS, { domainId, day, amounts: named.amounts, lists: JSON.stringify(lists) }, transaction);

  for (const [dimension, wanted] of Object.entries(named.newValues ?? {}) as [Dimension, number][]) {
    const list = (lists[dimension] ??= { size: 0 });
    list.size += Math.min(wanted, room[dimension]);
    if (wanted > room[dimension]) list.fullOn = max([list.fullOn, day]);
  }
}
