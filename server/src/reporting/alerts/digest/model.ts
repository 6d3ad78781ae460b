import { column } from '../../../core/db/column';
import { defineModel } from '../../../core/db/model';

export const digests = defineModel('digests', {
  userId: column.uuid.key(),
  /** The Monday on which the week that it tells of began. */
  week: column.day.key(),
  /** Of the token in its unsubscribe link. */
  tokenHash: column.text.nullable(),
  sent: column.boolean,
});
