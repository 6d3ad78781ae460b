import { column } from '../../../core/db/column';
import { defineModel, type RowOf } from '../../../core/db/model';
import type { Offence } from './offences';

/** A stretch of time for which an offender is blocked, or would be but for the holdout. */
export const blockPeriods = defineModel('block_periods', {
  domainId: column.uuid.key(),
  scope: column.cidr.key(),
  startedAt: column.timestamp.key(),
  endsAt: column.timestamp,
  heldOut: column.boolean,
  /** A held-out offender's clicks that its blocks would have prevented. */
  returns: column.integer,
  offences: column.json.of<Offence[]>(),
});
export type BlockPeriodRow = RowOf<typeof blockPeriods>;
