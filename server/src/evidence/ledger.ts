import { boundsOfSpan, Id, type LedgerClick, type Period, type Platform, type Verdict } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { handle } from '../http/handler';
import { CursorTime, fetchLimit, readCursor, toPage } from '../http/paging';
import type { Parts } from '../parts';
import { fraudFiguresOf } from '../reports/account-figures';
import { settledPeriod } from '../reports/period';
import { addUp, NO_COUNTS, readSiteDays } from '../totals/days';
import { selectPiece } from './pieces';

const ClickPosition = Type.Object({ at: CursorTime, id: Id });

/** A line of the ledger, with what only the exports show. */
export interface Click extends LedgerClick {
  userAgent: string | null;
  referrer: string | null;
  landingPath: string;
}

export interface ClickFilter {
  domainId: string;
  period: Period;
  verdict?: Verdict;
  platform?: Platform;
}

/** Ad clicks, newest first. They are the sessions that the totals count as `ad_clicks`. */
export async function readClicks(
  { db }: Parts,
  { domainId, period, verdict, platform }: ClickFilter,
  limit: number,
  after?: Static<typeof ClickPosition>,
): Promise<Click[]> {
  const conditions = [
    'domain_id = $domainId and started_at >= $start and started_at < $end and ad_click',
    verdict && (verdict === 'fake' ? 'fake' : 'not fake'),
    platform && 'platform = $platform',
    after && 'started_at <= $at and (started_at, id) < ($at, $id)',
  ];
  const rows = await selectPiece<Omit<Click, 'at'> & { at: Date }>(
    db,
    `select id, visitor_id as "visitorId", started_at as at, platform, coalesce(gclid, fbclid) as "clickId",
            host(ip) as ip, country, device_type as "deviceType", campaign_id as "campaignId",
            (select name from campaigns c where c.domain_id = $domainId and c.platform = s.platform
                and c.external_id = s.campaign_id) as "campaignName",
            keyword, ad_network as network, placement, case when fake then 'fake' else 'valid' end as verdict,
            risk_score as "riskScore", reasons, under_block as "underBlock", confirmed,
            user_agent as "userAgent", referrer, landing_path as "landingPath"
       from sessions s
      where ${conditions.filter(Boolean).join(' and ')}
      order by started_at desc, id desc
      limit $limit`,
    { domainId, platform, limit, at: after?.at, id: after?.id, ...boundsOfSpan(period, period.timeZone) },
  );
  // In place: spread copies pile up in the old heap during a long export.
  return rows.map((row) => Object.assign(row, { at: row.at.toISOString() }));
}

export const ledgerHandler = handle('listClicks', async (parts, { domain, query }) => {
  const after = readCursor(ClickPosition, query.cursor);
  const period = await settledPeriod(parts, domain, query.range);
  const [clicks, days] = await Promise.all([
    readClicks(parts, { domainId: domain.id, period, verdict: query.verdict }, fetchLimit(query.limit), after),
    readSiteDays(parts, [domain.id], period),
  ]);
  const lines = clicks.map(({ userAgent, referrer, landingPath, ...line }) => line);
  const page = toPage(lines, query.limit, ({ at, id }) => ({ at, id }));
  return { ...page, period, totals: fraudFiguresOf(addUp(NO_COUNTS, days)) };
});
