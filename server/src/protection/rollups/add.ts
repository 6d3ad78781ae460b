import { boundsOfSpan, PLATFORMS } from '@clickweir/contract';
import { execute, select, type Bind } from '../../core/db/sql';
import { changesAny, eachMeasure } from './dimensions';
import { priceDays, reviseSavings } from './money-days';
import { countArrivals } from './offender-clicks';
import { addToSums } from './running-sums';
import { placeValues, type Amounts, type LookedUp } from './slots';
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

async function updateMoney(totals: HeldTotals, day: string, added: Amounts[]): Promise<void> {
  for (const platform of PLATFORMS) {
    const changes = added.filter(({ dimension }) => dimension === `${platform}Campaign`);
    if (changes.some(({ counts }) => changesAny(counts, 'fake_clicks', 'saved_clicks'))) {
      await priceDays(totals, platform, { from: day, to: day });
    }
  }
  const cameUnderBlock = added.some(
    ({ dimension, counts }) => dimension === 'googleCampaign' && changesAny(counts, 'blocked_clicks', 'denied_clicks'),
  );
  if (cameUnderBlock && (await countArrivals(totals))) await reviseSavings(totals);
}

export async function addToTotals(
  totals: HeldTotals,
  { day, queries, bind, leavesLaterDays }: Addition,
): Promise<void> {
  const { db, transaction, domainId, timeZone, firstSummedDay } = totals;
  const [found] = await select<{ values: LookedUp[] | null }>(
    db,
    `with ${queries} ${LOOK_UP}`,
    { ...bind, ...totals.accounts.ends, ...boundsOfSpan({ from: day, to: day }, timeZone), domainId },
    transaction,
  );
  if (!found?.values) return;
  const placed = await placeValues(totals, day, found.values);
  await execute(db, ADD_TO_DAY, { domainId, day, placed: JSON.stringify(placed) }, transaction);
  if (day >= firstSummedDay) await addToSums(totals, day, leavesLaterDays ? day : 'infinity', placed);
  await updateMoney(totals, day, placed);
}
