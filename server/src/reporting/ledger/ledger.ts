import { boundsOfSpan, Id, type LedgerClick, type Period, type Verdict } from '@clickweir/contract';
import { compact } from 'lodash-es';
import { Type, type Static } from 'typebox';
import { handle } from '../../accounts/handler';
import { select, type Bind } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { CursorTime, fetchLimit, readCursor, toPage } from '../../core/http/paging';
import { addUp, NO_COUNTS, readSiteDays } from '../../protection/rollups/days';
import { IN_CLICK_REPORT } from '../../protection/traffic/click-lookups';
import { SOURCES } from '../../protection/traffic/sources';
import { fraudFiguresOf } from '../figures/account-figures';
import { flushedPeriod } from '../figures/period';

const ClickPosition = Type.Object({ at: CursorTime, id: Id });

/** A line of the ledger, with what only the exports show. */
export interface Click extends LedgerClick {
  userAgent: string | null;
  referrer: string | null;
  landingPath: string;
  gbraid: string | null;
  wbraid: string | null;
  adGroupId: string | null;
}

/** SQL over the columns of a click and its session, with the values that it needs. */
export interface ClickCondition {
  sql: string;
  bind: Bind;
}

export interface ClickFilter {
  domainId: string;
  period: Period;
  verdict?: Verdict;
  only?: ClickCondition;
}

/** PostgreSQL expects one row of a plain join, and would sort all of a domain's clicks for each page. */
const CLICK_BY_CLICK = `clicks left join lateral (
  select * from sessions where domain_id = $domainId and started_at = clicks.started_at and id = clicks.id limit 1
) session using (domain_id, started_at, id)`;

/** Every click that a platform bills, newest first. */
export async function readClicks(
  { db }: Dependencies,
  { domainId, period, verdict, only }: ClickFilter,
  limit: number,
  after?: Static<typeof ClickPosition>,
): Promise<Click[]> {
  const conditions = [
    'domain_id = $domainId and started_at >= $start and started_at < $end',
    verdict && (verdict === 'fake' ? 'fake' : 'not fake'),
    only?.sql,
    after && 'started_at <= $at and (started_at, id) < ($at, $id)',
  ];
  const rows = await select<Omit<Click, 'at'> & { at: Date }>(
    db,
    `select id, visitor_id as "visitorId", started_at as at, platform, coalesce(gclid, msclkid, fbclid) as "clickId",
            host(ip) as ip, country, device_type as "deviceType", campaign_id as "campaignId",
            (select name from campaigns c where c.domain_id = $domainId and c.external_id = s.campaign_id
                and c.platform = coalesce($archiveKey::text, s.platform)) as "campaignName",
            keyword, ad_network as network, placement, case when fake then 'fake' else 'valid' end as verdict,
            risk_score as "riskScore", reasons, under_block as "underBlock", denied,
            ${IN_CLICK_REPORT} as confirmed, ${SOURCES} as sources,
            user_agent as "userAgent", referrer, landing_path as "landingPath",
            gbraid, wbraid, ad_group_id as "adGroupId"
       from (${CLICK_BY_CLICK}) s
      where ${compact(conditions).join(' and ')}
      order by started_at desc, id desc limit $limit`,
    {
      archiveKey: null,
      ...only?.bind,
      domainId,
      limit,
      at: after?.at,
      id: after?.id,
      ...boundsOfSpan(period, period.timeZone),
    },
  );
  // In place: spread copies pile up in the old heap during a long export.
  return rows.map((row) => Object.assign(row, { at: row.at.toISOString() }));
}

export const ledgerHandler = handle('listClicks', async (deps, { domain, query }) => {
  const after = readCursor(ClickPosition, query.cursor);
  const period = await flushedPeriod(deps, domain, query);
  const [clicks, days] = await Promise.all([
    readClicks(deps, { domainId: domain.id, period, verdict: query.verdict }, fetchLimit(query.limit), after),
    readSiteDays(deps, [domain.id], period),
  ]);
  const lines = clicks.map(({ userAgent, referrer, landingPath, gbraid, wbraid, adGroupId, ...line }) => line);
  const page = toPage(lines, query.limit, ({ at, id }) => ({ at, id }));
  const counts = addUp(NO_COUNTS, days);
  return { ...page, period, totals: { ...fraudFiguresOf(counts), deniedClicks: counts.deniedClicks } };
});
