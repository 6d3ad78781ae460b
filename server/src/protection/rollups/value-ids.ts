import { NO_KEYWORD, NO_VALUE, OTHER_VALUES, PLATFORMS } from '@clickweir/contract';
import { filter, groupBy, map, max } from 'lodash-es';
import { execute, select } from '../../core/db/sql';
import { CAMPAIGN_IDS } from '../connections/prices';
import { campaignOfValue, otherCampaignsOf } from './campaign-values';
import { addUp } from './days';
import { DIMENSIONS, NO_COUNTS, type Dimension, type SiteCounts } from './dimensions';
import { idIsIn, TOTALS_OVER_SPAN } from './running-totals';
import type { HeldTotals } from './state';

/** What to add to one value on one day. `valueId` is null for a value that is new to its list. */
export interface ValueCounts extends SiteCounts {
  dimension: Dimension;
  value: string;
  valueId: number | null;
  namedAfter: string | null;
}
export type IdentifiedCounts = ValueCounts & { valueId: number };

/**
 * Gathers the values for which the list has no room as OTHER_VALUES. A value that found no room on a day stays among
 * that day's others for good, so that a session always leaves the row that it was added to.
 */
export async function applyLimit(
  { db, transaction, domainId, state }: HeldTotals,
  dimension: Dimension,
  day: string,
  rows: ValueCounts[],
): Promise<ValueCounts[]> {
  if (rows.every(({ valueId, namedAfter }) => valueId !== null && !namedAfter)) return rows;
  const list = (state.lists[dimension] ??= { inUse: 0, fullOn: null });
  const platform = PLATFORMS.find((each) => dimension === `${each}Campaign`);
  const campaigns = platform && (await select<{ id: string }>(db, CAMPAIGN_IDS, { domainId, platform }, transaction));
  const unlimited = new Set([OTHER_VALUES, NO_VALUE, NO_KEYWORD, ...map(campaigns, 'id')]);

  const place = (row: ValueCounts): ValueCounts => {
    if (unlimited.has(platform ? campaignOfValue(row.value) : row.value)) return row;
    if (row.valueId !== null && day > (row.namedAfter ?? '')) return row;
    if (row.valueId === null) {
      if (day > (list.fullOn ?? '') && list.inUse < DIMENSIONS[dimension].limit) {
        list.inUse += 1;
        return { ...row, namedAfter: list.fullOn };
      }
      list.fullOn = max([list.fullOn, day]) ?? day;
    }
    return { ...row, value: platform ? otherCampaignsOf(row.value) : OTHER_VALUES, valueId: null, namedAfter: null };
  };
  const groups = Object.values(groupBy(rows.map(place), 'value'));
  return groups.map((group) => ({ ...(group[0] as ValueCounts), ...addUp(NO_COUNTS, group) }));
}

const LAST_IDS = `
  select name as dimension, (select coalesce(max(value_id), 0) from list_values
                              where domain_id = $domainId and dimension = name and value_id >= 0) as "lastId"
    from unnest($dimensions::text[]) name`;

// OTHER_VALUES may be stored already. Updating it to itself returns its id.
const ADD_VALUES = `
  insert into list_values (domain_id, dimension, value, named_after, value_id)
  select $domainId::uuid, *
    from json_to_recordset($rows::json) as added(dimension text, value text, "namedAfter" date, "valueId" integer)
      on conflict (domain_id, dimension, value) do update set named_after = excluded.named_after
  returning dimension, value, value_id as "valueId"`;

type ListValue = Pick<IdentifiedCounts, 'dimension' | 'value' | 'valueId'>;
const keyOf = ({ dimension, value }: Omit<ListValue, 'valueId'>): string => `${dimension} ${value}`;

/** Gives the next ids of their lists to the values that have none. */
export async function assignIds(
  { db, transaction, domainId }: HeldTotals,
  counts: ValueCounts[],
): Promise<IdentifiedCounts[]> {
  const unknown = groupBy(filter(counts, { valueId: null }), 'dimension');
  const dimensions = Object.keys(unknown);
  if (dimensions.length === 0) return counts as IdentifiedCounts[];
  const lists = await select<{ dimension: Dimension; lastId: number }>(
    db,
    LAST_IDS,
    { domainId, dimensions },
    transaction,
  );
  const rows = lists.flatMap(({ dimension, lastId }) =>
    map(unknown[dimension], ({ value, namedAfter }, index) => ({
      dimension,
      value,
      namedAfter,
      valueId: lastId + 1 + index,
    })),
  );
  const stored = await select<ListValue>(db, ADD_VALUES, { domainId, rows: JSON.stringify(rows) }, transaction);
  const idOf = new Map(stored.map((row) => [keyOf(row), row.valueId]));
  return counts.map((row) => ({ ...row, valueId: row.valueId ?? (idOf.get(keyOf(row)) as number) }));
}

/** Deletes the values that have lost all their visits, so that an erased visitor's path or keyword does not stay. */
export async function deleteEmptyValues(
  { db, transaction, domainId }: HeldTotals,
  dimension: Dimension,
): Promise<void> {
  await execute(
    db,
    `delete from list_values where domain_id = $domainId and dimension = $dimension
        and not ${idIsIn(`from (${TOTALS_OVER_SPAN}) totals where visits > 0`)}`,
    { domainId, dimension, from: '-infinity', to: 'infinity' },
    transaction,
  );
}
