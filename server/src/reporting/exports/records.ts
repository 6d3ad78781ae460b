import { boundsOfSpan, reasonTitle, type AnswerKind, type LeadAnswer, type Period } from '@clickweir/contract';
import { Op } from 'sequelize';
import { readInChunks } from '../../core/db/chunks';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { blocks, type BlockRow } from '../../protection/blocks/model';
import { leads, type LeadRow } from '../../protection/leads/model';
import { IS_AD_CLICK, SESSIONS_WITH_CLICKS } from '../../protection/traffic/clicks';
import { raisedFlags } from '../../protection/traffic/flags';
import type { VisitorRow } from '../../protection/traffic/model';
import type { Columns } from './csv';
import { say } from './words';

type VisitorFact = 'id' | 'ip' | 'country' | 'city' | 'isp' | 'deviceType' | 'deviceFingerprint' | 'flags';
type VisitorFigure = 'riskScore' | 'sessionCount' | 'adClicks' | 'fakeClicks' | 'firstSeen' | 'lastSeen';
type ExportedVisitor = Pick<VisitorRow, VisitorFact | VisitorFigure>;

export const VISITOR_COLUMNS: Columns<ExportedVisitor> = {
  ip: ({ ip }) => ip,
  country: ({ country }) => country,
  city: ({ city }) => city,
  isp: ({ isp }) => isp,
  device: ({ deviceType }, locale) => say(deviceType, locale),
  fingerprint: ({ deviceFingerprint }) => deviceFingerprint,
  flags: ({ flags }, locale) =>
    raisedFlags(flags)
      .map((flag) => say(flag, locale))
      .join(' | '),
  riskScore: ({ riskScore }) => riskScore,
  visits: ({ sessionCount }) => sessionCount,
  adClicks: ({ adClicks }) => adClicks,
  fakeClicks: ({ fakeClicks }) => fakeClicks,
  firstSeen: ({ firstSeen }) => firstSeen,
  lastSeen: ({ lastSeen }) => lastSeen,
};

const VISITORS = `
  select host(ip) as ip, id, country, city, isp, device_type as "deviceType", device_fingerprint as "deviceFingerprint", flags`;

const ALL_TIME = `${VISITORS}, risk_score as "riskScore", session_count as "sessionCount", ad_clicks as "adClicks",
         fake_clicks as "fakeClicks", first_seen as "firstSeen", last_seen as "lastSeen"
    from visitors where domain_id = $domainId`;

const IN_PERIOD = `${VISITORS}, visits.*
    from visitors,
         lateral (select max(s.risk_score) as "riskScore", count(*) as "sessionCount",
                         count(*) filter (where ${IS_AD_CLICK}) as "adClicks",
                         count(*) filter (where ${IS_AD_CLICK} and fake) as "fakeClicks",
                         min(started_at) as "firstSeen", max(last_hit_at) as "lastSeen"
                    from (${SESSIONS_WITH_CLICKS}) s
                   where s.domain_id = $domainId and visitor_id = visitors.id and started_at >= $start and started_at < $end) visits
   where domain_id = $domainId and last_seen >= $start and first_seen < $end and "sessionCount" > 0`;

/**
 * By id, which never changes, so that a visitor who returns during the download is neither repeated nor missed. With a
 * period, the figures are those of its visits.
 */
export function visitorChunks(
  { db }: Dependencies,
  domainId: string,
  { period, ids }: { period?: Period; ids?: string[] },
): AsyncGenerator<ExportedVisitor[]> {
  const bounds = period && boundsOfSpan(period, period.timeZone);
  const wanted = `${bounds ? IN_PERIOD : ALL_TIME} ${ids ? 'and id = any($ids::uuid[])' : ''}`;
  return readInChunks<ExportedVisitor>((limit, last) =>
    select(db, `${wanted} ${last ? 'and id > $after' : ''} order by id limit $limit`, {
      domainId,
      ids,
      limit,
      after: last?.id,
      ...bounds,
    }),
  );
}

export const BLOCK_COLUMNS: Columns<BlockRow> = {
  value: ({ value }) => value,
  kind: ({ kind }, locale) => say(`${kind}Block`, locale),
  source: ({ source }, locale) => say(source, locale),
  syncState: ({ syncState }, locale) => say(syncState, locale),
  reason: ({ reason }, locale) => reason && reasonTitle(reason, locale),
  created: ({ createdAt }) => createdAt,
  ends: ({ expiresAt }) => expiresAt,
  note: ({ note }) => note,
};

export function blockChunks({ db }: Dependencies, domainId: string): AsyncGenerator<BlockRow[]> {
  return readInChunks<BlockRow>((limit, last) => {
    const where = { domainId, ...(last && { value: { [Op.gt]: last.value } }) };
    return blocks(db).findAll({ where, order: ['value'], limit, raw: true });
  });
}

const CONTACT_KINDS: AnswerKind[] = ['name', 'email', 'phone'];

function valuesOf(answers: LeadAnswer[], wanted: AnswerKind): string[] {
  return answers.flatMap(({ kind, values }) => (kind === wanted ? values : []));
}

export const LEAD_COLUMNS: Columns<LeadRow> = {
  received: ({ createdAt }) => createdAt,
  form: ({ formName }) => formName,
  name: ({ answers }) => valuesOf(answers, 'name').join(' '),
  email: ({ answers }) => valuesOf(answers, 'email').join(' | '),
  phone: ({ answers }) => valuesOf(answers, 'phone').join(' | '),
  fraudScore: ({ fraudScore }) => fraudScore,
  label: ({ label }, locale) => say(label, locale),
  otherAnswers: ({ answers }) =>
    answers
      .filter(({ kind }) => !CONTACT_KINDS.includes(kind))
      .map(({ label, values }) => `${label}: ${values.join(', ')}`)
      .join('\n'),
};

export function leadChunks({ db }: Dependencies, domainId: string, period?: Period): AsyncGenerator<LeadRow[]> {
  const bounds = period && boundsOfSpan(period, period.timeZone);
  return readInChunks<LeadRow>((limit, last) =>
    select(
      db,
      `select ${leads.columns} from leads
        where domain_id = $domainId ${bounds ? 'and received_at >= $start and received_at < $end' : ''}
              ${last ? 'and (received_at, id) < ($at, $id)' : ''}
        order by received_at desc, id desc limit $limit`,
      { domainId, limit, at: last?.createdAt, id: last?.id, ...bounds },
    ),
  );
}
