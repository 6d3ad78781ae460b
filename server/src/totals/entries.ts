import { snakeCase } from 'lodash-es';
import type { SessionRow } from '../visitors/model';

/** What the totals count of a session, besides its start. Queued entries are stored in this order. */
const FIELDS: (keyof SessionRow)[] = [
  'country',
  'deviceType',
  'landingPath',
  'referrer',
  'utmSource',
  'utmMedium',
  'utmCampaign',
  'adClick',
  'platform',
  'keyword',
  'campaignId',
  'adNetwork',
  'placement',
  'fake',
  'underBlock',
  'denied',
  'causedBlock',
  'excluded',
  'guarded',
  'confirmed',
];
const FLAGS = ['adClick', ...FIELDS.slice(FIELDS.indexOf('fake'))];

export function entryOf(session: SessionRow): unknown[] {
  const entry: unknown[] = [session.startedAt.getTime()];
  for (const field of FIELDS) entry.push(session[field]);
  return entry;
}

/** SQL that gives a queued `entry` the columns of a session. */
export const ENTRY_COLUMNS = `to_timestamp((entry->0)::bigint / 1000::float8) as started_at,
  ${FIELDS.map((field, index) => `(entry->>${index + 1})::${FLAGS.includes(field) ? 'boolean' : 'text'} as ${snakeCase(field)}`).join()}`;

/** The sessions of `$domainId` that started from `$since` and before `$until`, as entries. */
export const SESSION_ENTRIES = `
  select 1 as sign, started_at, ${FIELDS.map(snakeCase).join()}
    from sessions where domain_id = $domainId and started_at >= $since and started_at < $until`;
