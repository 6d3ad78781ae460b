import type { Conversion, LeadReason, RetractionState } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { defineEvent } from '../../core/events';

/** Whoever writes one holds its domain's lock. */
export const conversions = defineModel('conversions', {
  domainId: column.uuid.key(),
  /** Made from its order id or, without one, that of the hit which reported it. */
  id: column.uuid.key(),
  /** The visit that it is credited to. Null when the site's server reported it, and no visit fits. */
  sessionId: column.uuid.nullable(),
  source: column.text.of<Conversion['source']>(),
  orderId: column.text.nullable(),
  valueMicros: column.bigint.nullable(),
  currency: column.text.nullable(),
  answers: column.json.of<Conversion['answers']>(),
  nameKey: column.text.nullable(),
  emailKey: column.text.nullable(),
  phoneKey: column.text.nullable(),
  /** Kept apart, so that the score can be made again when the visit's changes. */
  answerReasons: column.json.of<LeadReason[]>(),
  fraudScore: column.smallint,
  reasons: column.json.of<Conversion['reasons']>(),
  label: column.text.of<Conversion['label']>(),
  retraction: column.text.of<RetractionState>().nullable(),
  /** Set while a retraction is still to be tried. */
  retractAt: column.timer.nullable(),
  createdAt: column.timestamp.named('converted_at'),
});
export type ConversionRow = RowOf<typeof conversions>;

/** These are new, and have their first score. One that is reported again is not announced again. */
export const conversionsStored = defineEvent<{ domain: DomainRow; rows: ConversionRow[] }>();

export const conversionLabelled = defineEvent<ConversionRow>();

export const conversionErased = defineEvent<{ domainId: string; id: string }>();
