import type { Lead } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const DAYS_META_KEEPS_LEADS = 90;

/** A lead outlives its connection, so that disconnecting loses neither it nor its label. */
export const leads = defineModel('leads', {
  id: column.randomId,
  domainId: column.uuid,
  connectionId: column.uuid,
  externalId: column.text,
  formId: column.text.nullable(),
  formName: column.text,
  campaignId: column.text.nullable(),
  source: column.text.nullable(),
  organic: column.boolean,
  answers: column.jsonb.of<Lead['answers']>(),
  nameKey: column.text.nullable(),
  emailKey: column.text.nullable(),
  phoneKey: column.text.nullable(),
  fraudScore: column.smallint,
  reasons: column.jsonb.of<Lead['reasons']>(),
  label: column.text.of<Lead['label']>().default('unreviewed'),
  notified: column.boolean.default(false),
  /** When the form was sent. */
  createdAt: column.timestamp.named('received_at'),
});
export type LeadRow = RowOf<typeof leads>;

/** Only the id of an erased lead is kept, so that polling does not bring it back. */
export const erasedLeads = defineModel('erased_leads', {
  externalId: column.text.key(),
  domainId: column.uuid.key(),
  erasedAt: column.timestamp,
});
