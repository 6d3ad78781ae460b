import { NO_KEYWORD, NO_VALUE, OTHER_VALUES, PLATFORMS } from '@clickweir/contract';
import { groupBy, map, max } from 'lodash-es';
import { Op } from 'sequelize';
import { execute, select } from '../../core/db/sql';
import { CAMPAIGN_IDS } from '../connections/prices';
import { campaignOfValue, otherCampaignsOf } from './campaign-values';
import { addUp } from './days';
import { DIMENSIONS, NO_COUNTS, type Dimension, type SiteCounts } from './dimensions';
import { listValues } from './model';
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

/** Gives the next ids of the list to the values that have none. */
export async function assignIds(
  { db, transaction, domainId }: HeldTotals,
  dimension: Dimension,
  rows: ValueCounts[],
): Promise<IdentifiedCounts[]> {
  const unknown = rows.filter(({ valueId }) => valueId === null);
  if (unknown.length === 0) return rows as IdentifiedCounts[];
  const where = { domainId, dimension, valueId: { [Op.gte]: 0 } };
  const nextId = Number(await listValues(db).max('valueId', { where, transaction })) + 1;
  // OTHER_VALUES may be stored already. Updating it to itself returns its id.
  const stored = await listValues(db).bulkCreate(
    unknown.map(({ value, namedAfter }, index) => ({
      domainId,
      dimension,
      value,
      namedAfter,
      valueId: nextId + index,
    })),
    { updateOnDuplicate: ['namedAfter'], transaction },
  );
  const idOf = new Map(stored.map(({ value, valueId }) => [value, valueId]));
  return rows.map((row) => ({ ...row, valueId: row.valueId ?? (idOf.get(row.value) as number) }));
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
