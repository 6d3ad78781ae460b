import type { PlacementExclusion } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { syncedColumns } from '../blocks/model';

export const suspectPlacements = defineModel('suspect_placements', {
  domainId: column.uuid.key(),
  value: column.text.key(),
  clicks: column.integer,
  readers: column.integer,
  readersElsewhere: column.smallint,
  reportedClicks: column.integer,
  confirmed: column.boolean,
  /** The user has undone its exclusion, so it is not excluded automatically. */
  spared: column.boolean.default(false),
  /** When it stopped being a suspect. The row stays a while, so that one on the edge is announced only once. */
  clearedAt: column.timestamp.nullable(),
});
export type SuspectRow = RowOf<typeof suspectPlacements>;

export const SUSPICION_FIELDS = ['clicks', 'readers', 'readersElsewhere', 'reportedClicks', 'confirmed'] as const;

/** Desired state, which goes through the same sync states as a block. */
export const placementExclusions = defineModel('placement_exclusions', {
  domainId: column.uuid.key(),
  value: column.text.key(),
  ...syncedColumns,
  createdAt: column.timestamp,
});
export type PlacementExclusionRow = RowOf<typeof placementExclusions>;

export function presentExclusion({ value, source, syncState, syncReason }: PlacementExclusionRow): PlacementExclusion {
  return { value, source, syncState, syncReason };
}
