import type { Locale } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const reportBrands = defineModel('report_brands', {
  userId: column.uuid.key(),
  name: column.text.default(''),
  /** A data URL, which is how both the page and the app take it. */
  logo: column.text.nullable().default(null),
});

export const reportRecipients = defineModel('report_recipients', {
  id: column.randomId,
  domainId: column.uuid,
  email: column.text,
  locale: column.text.of<Locale>(),
  unsubscribed: column.boolean.default(false),
  /** Someone who unsubscribed is hidden rather than deleted, so that adding them again does not undo it. */
  removed: column.boolean.default(false),
  createdAt: column.timestamp,
});
export type RecipientRow = RowOf<typeof reportRecipients>;

export const reportMailings = defineModel('report_mailings', {
  recipientId: column.uuid.key(),
  /** The last day of the month that it tells of. */
  lastDay: column.day.key(),
  /** Of the token in its links. */
  tokenHash: column.text.nullable(),
  sent: column.boolean,
});
