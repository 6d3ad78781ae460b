import type { ActivityAction, ActivityEntry } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const activityEntries = defineModel('activity_entries', {
  domainId: column.uuid.key(),
  /** Grows with time, so that the entries of one instant keep their order. */
  id: column.uuid.key(),
  createdAt: column.timestamp,
  actorKind: column.text.of<ActivityEntry['actorKind']>(),
  actorId: column.uuid.nullable(),
  actor: column.text.nullable(),
  action: column.text.of<ActivityAction>(),
  target: column.text.nullable(),
  count: column.integer.nullable(),
  change: column.jsonb.of<{ before?: unknown; after?: unknown }>().nullable(),
});
export type ActivityRow = RowOf<typeof activityEntries>;

/** What each entry concerns. Entries are found, and erased, by these. */
export const activitySubjects = defineModel('activity_subjects', {
  domainId: column.uuid.key(),
  entryId: column.uuid.key(),
  /** An address, a range, a device, a placement, a member's e-mail address, or a record's id. */
  value: column.text.key(),
  network: column.cidr.nullable(),
});
