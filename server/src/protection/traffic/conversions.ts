import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const conversions = defineModel('conversions', {
  domainId: column.uuid.key(),
  /** The visit that it is credited to. */
  sessionId: column.uuid.key(),
  /** That of the hit which reported it. */
  id: column.uuid.key(),
  convertedAt: column.timestamp,
});
export type ConversionRow = RowOf<typeof conversions>;
