import { boundsOfSpan, PLATFORMS } from '@clickweir/contract';
import { execute, select, type Bind } from '../db/sql';
import { priceDays } from '../reports/money-days';
import { changesMoney, eachMeasure } from './dimensions';
import { addToSums } from './running-sums';
import { placeValues, type LookedUp } from './slots';
import type { HeldTotals } from './state';

// One JSON document is far cheaper to receive than thousands of rows.
const LOOK_UP = `
  select json_agg(looked_up) as "values"
    from (select dimension, value, array[${eachMeasure()}] as counts, slot, named_after as "namedAfter"
            from counted c
            left join lateral (select slot, named_after from list_values v
                                where v.domain_id = $domainId and v.dimension = c.dimension and v.value = c.value
                                limit 1) listed on true
           where (${eachMeasure()}) <> (${eachMeasure(() => '0')})) looked_up`;

const ADD_TO_DAY = `
  insert into daily_totals as d (domain_id, day, dimension, value, ${eachMeasure()})
  select $domainId::uuid, $day::date, dimension, value, ${eachMeasure((_, index) => `counts[${index + 1}]`)}
    from jsonb_to_recordset($placed::jsonb) as placed(dimension text, value text, counts integer[])
      on conflict (domain_id, dimension, day, value)
      do update set ${eachMeasure((name) => `${name} = d.${name} + excluded.${name}`)}`;

export interface Addition {
  day: string;
  /**
   * The body of a WITH clause whose last query, `counted`, gives a dimension, a value and the measures. It may use
   * `$domainId`, and the day's `$start` and `$end`.
   */
  queries: string;
  bind: Bind;
  /** A rebuild comes to the later days by itself, and would otherwise rewrite all of their sums at every step. */
  leavesLaterDays?: boolean;
}

export async function addToTotals(
  totals: HeldTotals,
  { day, queries, bind, leavesLaterDays }: Addition,
): Promise<void> {
  const { db, transaction, domainId, timeZone, firstSummedDay } = totals;
  const [found] = await select<{ values: LookedUp[] | null }>(
    db,
    `with ${queries} ${LOOK_UP}`,
    { ...bind, ...boundsOfSpan({ from: day, to: day }, timeZone), domainId },
    transaction,
  );
  if (!found?.values) return;
  const placed = await placeValues(totals, day, found.values);
  await execute(db, ADD_TO_DAY, { domainId, day, placed: JSON.stringify(placed) }, transaction);
  if (day >= firstSummedDay) await addToSums(totals, day, leavesLaterDays ? day : 'infinity', placed);
  for (const platform of PLATFORMS) {
    const isChanged = placed.some(
      ({ dimension, counts }) => dimension === `${platform}Campaign` && changesMoney(counts),
    );
    if (isChanged) await priceDays(totals, platform, { from: day, to: day });
  }
}
