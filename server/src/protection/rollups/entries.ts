import { snakeCase } from 'lodash-es';
import { IS_AD_CLICK, isAdClick, type ClickRow, type SessionWithClick } from '../traffic/clicks';
import { DID_READ, didRead, LOOKS_UNATTENDED, looksUnattended } from '../traffic/reading';

interface Field {
  name: string;
  type: 'text' | 'boolean';
  read(session: SessionWithClick): unknown;
  /** SQL over a session and its click, when that is not just the column. */
  sql?: string;
}

const ofSession = (name: keyof SessionWithClick, type: Field['type'] = 'text'): Field => ({
  name,
  type,
  read: (session) => session[name],
});
const clickText = (name: keyof ClickRow): Field => ({ name, type: 'text', read: ({ click }) => click?.[name] ?? null });
const clickFlag = (name: keyof ClickRow): Field => ({
  name,
  type: 'boolean',
  read: ({ click }) => click?.[name] ?? false,
  sql: `${snakeCase(name)} is true`,
});

/** What the totals count of a session and its click, besides its start. Queued entries are stored in this order. */
const FIELDS: Field[] = [
  ofSession('country'),
  ofSession('deviceType'),
  ofSession('landingPath'),
  ofSession('referrer'),
  ofSession('utmSource'),
  ofSession('utmMedium'),
  ofSession('utmCampaign'),
  { name: 'adClick', type: 'boolean', read: isAdClick, sql: IS_AD_CLICK },
  clickText('platform'),
  clickText('keyword'),
  clickText('campaignId'),
  clickText('adNetwork'),
  clickText('placement'),
  clickFlag('fake'),
  ofSession('underBlock', 'boolean'),
  ofSession('denied', 'boolean'),
  clickFlag('causedBlock'),
  clickFlag('excluded'),
  clickFlag('guarded'),
  clickFlag('confirmed'),
  ofSession('converted', 'boolean'),
  {
    name: 'didRead',
    type: 'boolean',
    // Only placements are judged by it. For any other visit, its change would be queued for nothing.
    read: (session) => (session.click?.placement ? didRead(session) : null),
    sql: `case when placement <> '' then ${DID_READ} end`,
  },
  {
    name: 'looksUnattended',
    type: 'boolean',
    read: (session) => (session.click?.placement ? looksUnattended(session) : null),
    sql: `case when placement <> '' then ${LOOKS_UNATTENDED} end`,
  },
];

export function entryOf(session: SessionWithClick): unknown[] {
  return [session.startedAt.getTime(), ...FIELDS.map(({ read }) => read(session))];
}

/** SQL that gives a queued `entry` the columns of a session. */
export const ENTRY_COLUMNS = `to_timestamp((entry->0)::bigint / 1000::float8) as started_at,
  ${FIELDS.map(({ name, type }, index) => `(entry->>${index + 1})::${type} as ${snakeCase(name)}`).join()}`;

/** The sessions of `$domainId` that started from `$since` and before `$until`, as entries. */
export const SESSION_ENTRIES = `
  select 1 as sign, started_at, ${FIELDS.map(({ name, sql = snakeCase(name) }) => `${sql} as ${snakeCase(name)}`).join()}
    from sessions
    left join (select * from clicks where domain_id = $domainId and started_at >= $since and started_at < $until) clicks
         using (domain_id, started_at, id)
   where domain_id = $domainId and started_at >= $since and started_at < $until`;
