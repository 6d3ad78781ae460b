import type { AnswerKind, ConversionDetails, LeadAnswer } from '@clickweir/contract';
import { upperFirst } from 'lodash-es';
import moment from 'moment-timezone';
import { v5 } from 'uuid';
import type { DomainRow } from '../../../accounts/domains/model';
import { contactKeysOf } from '../../leads/score/score-lead';
import type { ConversionRow } from '../../traffic/conversions';

/** A conversion as the tracker or the site's server gave it, before it has a visit or a score. */
export interface Report {
  row: ConversionRow;
  /** Where its phone number is expected to be. */
  countries: string[];
}

const KIND_OF_FIELD = { name: 'name', email: 'email', phone: 'phone', message: 'other' } as const;

function answersOf(lead: Record<string, string | undefined> = {}): LeadAnswer[] {
  return Object.entries<AnswerKind>(KIND_OF_FIELD).flatMap(([key, kind]) => {
    const text = lead[key]?.trim();
    return text ? { key, label: upperFirst(key), kind, values: [text] } : [];
  });
}

export function readReport(
  domain: DomainRow,
  { value, currency, lead, ...details }: ConversionDetails,
  arrival: Pick<ConversionRow, 'id' | 'source' | 'createdAt'>,
): Report {
  const orderId = String(details.orderId ?? '').trim() || null;
  const answers = answersOf(lead);
  const countries = [domain.reportTimeZone, domain.timeZone].flatMap((zone) => moment.tz.zone(zone)?.countries() ?? []);
  const row: ConversionRow = {
    ...arrival,
    ...contactKeysOf({ answers, countries }),
    domainId: domain.id,
    // So a reloaded thank-you page, and the server's word on the same order, add no second conversion.
    id: orderId ? v5(Buffer.from(orderId), domain.id) : arrival.id.toLowerCase(),
    sessionId: null,
    orderId,
    valueMicros: value === undefined ? null : Math.round(value * 1e6),
    currency: currency?.toUpperCase() ?? null,
    answers,
    answerReasons: [],
    fraudScore: 0,
    reasons: [],
    label: 'unreviewed',
    retraction: null,
    retractAt: null,
  };
  return { row, countries };
}
