import { boundsOfSpan, PLATFORMS } from '@clickweir/contract';
import { filter } from 'lodash-es';
import { execute, select, type Bind } from '../../core/db/sql';
import { DAILY_DIMENSIONS, DIMENSION_NAMES, eachMeasure, NO_COUNTS } from './dimensions';
import { dailyTotals } from './model';
import { PRICED_MEASURES, priceDays, reviseSavings } from './money-days';
import { countArrivals } from './offender-clicks';
import { addToRunningTotals } from './running-totals';
import type { HeldTotals } from './state';
import { applyLimit, assignIds, deleteEmptyValues, type ValueCounts } from './value-ids';

// The most visited values come first, and so get the last room in a list.
const LOOK_UP = `
  select dimension, value, value_id as "valueId", named_after as "namedAfter",
         ${eachMeasure((column, name) => `${column} as "${name}"`)}
    from counted c
    left join lateral (select value_id, named_after from list_values v
                        where v.domain_id = $domainId and v.dimension = c.dimension and v.value = c.value
                        limit 1) listed on true
   where (${eachMeasure()}) <> (${eachMeasure(() => '0')})
   order by visits desc, value collate "C"`;

const ADD_TO_DAY = `
  insert into daily_totals as d (domain_id, day, dimension, value, ${eachMeasure()})
  select $domainId::uuid, $day::date, *
    from jsonb_to_recordset($rows::jsonb) as added(dimension text, value text, ${eachMeasure((_, name) => `"${name}" integer`)})
      on conflict (domain_id, dimension, day, value)
      do update set ${eachMeasure((column) => `${column} = d.${column} + excluded.${column}`)}`;

export interface Addition {
  day: string;
  /**
   * The body of a WITH clause whose last query, `counted`, gives a dimension, a value and the measures. It may use
   * `$domainId`, and the day's `$start` and `$end`.
   */
  queries: string;
  bind?: Bind;
  /** For a rebuild, which will replace the later days' running totals anyway. */
  skipsLaterDays?: boolean;
}

async function updateMoney(totals: HeldTotals, day: string, added: ValueCounts[]): Promise<void> {
  for (const platform of PLATFORMS) {
    const changed = added.some(
      (row) => row.dimension === `${platform}Campaign` && PRICED_MEASURES.some((name) => row[name]),
    );
    if (changed) await priceDays(totals, platform, { from: day, to: day });
  }
  const cameUnderBlock = added.some(
    (row) => row.dimension === 'googleCampaign' && (row.blockedClicks || row.deniedClicks),
  );
  if (cameUnderBlock && (await countArrivals(totals))) await reviseSavings(totals);
}

async function deleteEmptied(totals: HeldTotals, day: string, added: ValueCounts[]): Promise<void> {
  const { db, transaction, domainId, state } = totals;
  for (const dimension of new Set(added.filter(({ visits }) => visits < 0).map((row) => row.dimension))) {
    await dailyTotals(db).destroy({ where: { domainId, dimension, day, ...NO_COUNTS }, transaction });
    // During a rebuild a value in use can look empty. The prune that follows it deletes these.
    if (!state.rebuild) await deleteEmptyValues(totals, dimension);
  }
}

/** Gives what was added. */
export async function addToTotals(
  totals: HeldTotals,
  { day, queries, bind, skipsLaterDays }: Addition,
): Promise<ValueCounts[]> {
  const { db, transaction, domainId, timeZone } = totals;
  const counted = await select<ValueCounts>(
    db,
    `with ${queries} ${LOOK_UP}`,
    { ...bind, ...totals.accounts.ends, ...boundsOfSpan({ from: day, to: day }, timeZone), domainId },
    transaction,
  );
  if (counted.length === 0) return [];
  const limited: ValueCounts[][] = [];
  for (const dimension of DIMENSION_NAMES)
    limited.push(await applyLimit(totals, dimension, day, filter(counted, { dimension })));
  const added = await assignIds(totals, limited.flat());
  const daily = added.filter(({ dimension }) => DAILY_DIMENSIONS.includes(dimension));
  await execute(db, ADD_TO_DAY, { domainId, day, rows: JSON.stringify(daily) }, transaction);
  await addToRunningTotals(totals, day, skipsLaterDays ? day : 'infinity', added);
  await deleteEmptied(totals, day, added);
  await updateMoney(totals, day, daily);
  return added;
}
