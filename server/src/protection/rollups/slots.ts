import { NO_KEYWORD, NO_VALUE, OTHER_VALUES, PLATFORMS, type Platform } from '@clickweir/contract';
import { groupBy, max, orderBy, range, sum, unzip } from 'lodash-es';
import { execute, select } from '../../core/db/sql';
import { CAMPAIGN_IDS } from '../connections/prices';
import { campaignOfValue, otherCampaignsOf } from './campaign-values';
import { DIMENSIONS, type Dimension } from './dimensions';
import type { HeldTotals, ListState } from './state';

/** What to add to one value on one day, in the order of the measures. */
export interface Amounts {
  dimension: Dimension;
  value: string;
  counts: number[];
}

/** Both are null for a value that its list does not hold. */
export type LookedUp = Amounts & { slot: number | null; namedAfter: string | null };
export type Placed = Amounts & { slot: number };

/** These take the first slots of every list, whatever room it has. */
export const FIXED_VALUES = [OTHER_VALUES, NO_VALUE, NO_KEYWORD];

async function takeSlots(totals: HeldTotals, dimension: Dimension, list: ListState, count: number): Promise<number[]> {
  const { db, transaction, domainId } = totals;
  const ofTheList = 'from free_slots where domain_id = $domainId and dimension = $dimension';
  const reuse = `delete ${ofTheList} and slot = any(array(select slot ${ofTheList} order by slot limit $count)) returning slot`;
  const reused =
    list.free > 0 && count > 0
      ? await select<{ slot: number }>(db, reuse, { domainId, dimension, count }, transaction)
      : [];
  const added = range(list.slots, list.slots + count - reused.length);
  list.free -= reused.length;
  list.slots += added.length;
  return [...reused.map(({ slot }) => slot), ...added];
}

/** Those of the values that always have room: an ad account's own campaigns, however many others are made up. */
async function findReserved(totals: HeldTotals, platform: Platform, rows: LookedUp[]): Promise<Set<LookedUp>> {
  const { db, transaction, domainId } = totals;
  const inDoubt = rows.filter(({ slot, namedAfter }) => slot === null || namedAfter !== null);
  if (inDoubt.length === 0) return new Set();
  const campaigns = await select<{ id: string }>(db, CAMPAIGN_IDS, { domainId, platform }, transaction);
  const own = new Set([NO_VALUE, ...campaigns.map(({ id }) => id)]);
  return new Set(inDoubt.filter(({ value }) => own.has(campaignOfValue(value))));
}

/**
 * Gives each value its slot, and gathers those for which there is no room as OTHER_VALUES. A value that found no room
 * on a day stays among that day's others even once room is made, so a session always leaves the row it was added to.
 */
export async function placeValues(totals: HeldTotals, day: string, values: LookedUp[]): Promise<Placed[]> {
  const { db, transaction, domainId, state } = totals;
  const placed: Placed[] = [];
  const admitted: Omit<LookedUp, 'counts'>[] = [];
  for (const [dimension, rows] of Object.entries(groupBy(values, 'dimension')) as [Dimension, LookedUp[]][]) {
    if (!state.lists[dimension]) {
      admitted.push(...FIXED_VALUES.map((value, slot) => ({ dimension, value, slot, namedAfter: null })));
    }
    const list = (state.lists[dimension] ??= { slots: FIXED_VALUES.length, free: 0, fullOn: null });
    const platform = PLATFORMS.find((each) => dimension === `${each}Campaign`);
    const reserved = platform ? await findReserved(totals, platform, rows) : new Set();
    const newcomers: LookedUp[] = [];
    const others: LookedUp[] = [];
    for (const row of rows) {
      const slot = row.slot ?? FIXED_VALUES.indexOf(row.value);
      if (slot < 0) newcomers.push(row);
      else if (row.value === OTHER_VALUES || (day <= (row.namedAfter ?? '') && !reserved.has(row))) others.push(row);
      else placed.push({ ...row, slot });
    }

    const inUse = list.slots - list.free - FIXED_VALUES.length;
    const spare = day > (list.fullOn ?? '') ? DIMENSIONS[dimension].limit - inUse : 0;
    const room = Math.max(spare, newcomers.filter((row) => reserved.has(row)).length);
    const inTurn = orderBy(
      newcomers,
      [(row) => reserved.has(row), ({ counts }) => counts[0], 'value'],
      ['desc', 'desc', 'asc'],
    );
    const slots = await takeSlots(totals, dimension, list, Math.min(room, newcomers.length));
    for (const [index, row] of inTurn.entries()) {
      const slot = slots[index];
      if (slot === undefined) others.push(row);
      else {
        placed.push({ ...row, slot });
        admitted.push({ dimension, value: row.value, slot, namedAfter: reserved.has(row) ? null : list.fullOn });
      }
    }
    if (newcomers.length > room) list.fullOn = max([list.fullOn, day]) ?? day;
    const gathered = groupBy(others, ({ value }) => (platform ? otherCampaignsOf(value) : OTHER_VALUES));
    for (const [value, crowded] of Object.entries(gathered)) {
      const counts = unzip(crowded.map((row) => row.counts)).map(sum);
      placed.push({ dimension, value, slot: FIXED_VALUES.indexOf(OTHER_VALUES), counts });
    }
  }

  if (admitted.length === 0) return placed;
  await execute(
    db,
    `insert into list_values (domain_id, dimension, value, slot, named_after)
     select $domainId::uuid, * from json_to_recordset($admitted::json) as a(dimension text, value text, slot integer, "namedAfter" date)`,
    { domainId, admitted: JSON.stringify(admitted) },
    transaction,
  );
  return placed;
}
