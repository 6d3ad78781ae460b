import { Id, type LedgerClick } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { CursorTime } from '../../core/http/paging';
import { IN_CLICK_REPORT } from '../../protection/traffic/click-lookups';
import { SOURCES } from '../../protection/traffic/sources';
import { inScope, type ClickCondition, type ClickScope } from './scope';

export const ClickPosition = Type.Object({ at: CursorTime, id: Id });

/** A line of the ledger, with what only the exports show. */
export interface Click extends Omit<LedgerClick, 'blocked'> {
  userAgent: string | null;
  referrer: string | null;
  landingPath: string;
  gbraid: string | null;
  wbraid: string | null;
  adGroupId: string | null;
}

export interface ClickPage {
  limit: number;
  after?: Static<typeof ClickPosition>;
  order: 'asc' | 'desc';
}

export function pastCursor({ after, order }: ClickPage): ClickCondition {
  const past = order === 'asc' ? '>' : '<';
  const sql = `started_at ${past}= $at and (started_at, id) ${past} ($at, $id)`;
  return after ? { sql, bind: { at: after.at, id: after.id } } : { sql: 'true' };
}

/** PostgreSQL expects one row of a plain join, and would sort all of a domain's clicks for each page. */
const CLICK_BY_CLICK = `clicks left join lateral (
  select * from sessions where domain_id = $domainId and started_at = clicks.started_at and id = clicks.id limit 1
) session using (domain_id, started_at, id)`;

export async function readClicks({ db }: Dependencies, scope: ClickScope, page: ClickPage): Promise<Click[]> {
  const { order, limit } = page;
  const { sql, bind } = inScope(scope, pastCursor(page));
  const rows = await select<Omit<Click, 'at'> & { at: Date }>(
    db,
    `select id, visitor_id as "visitorId", started_at as at, platform, coalesce(gclid, msclkid, fbclid) as "clickId",
            host(ip) as ip, country, visitor_isp as isp, device_type as "deviceType", campaign_id as "campaignId",
            (select name from campaigns c where c.domain_id = $domainId and c.external_id = s.campaign_id
                and c.platform = coalesce($archiveKey::text, s.platform)) as "campaignName",
            keyword, ad_network as network, placement, case when fake then 'fake' else 'valid' end as verdict,
            risk_score as "riskScore", reasons, under_block as "underBlock", denied,
            ${IN_CLICK_REPORT} as confirmed, ${SOURCES} as sources,
            user_agent as "userAgent", referrer, landing_path as "landingPath",
            gbraid, wbraid, ad_group_id as "adGroupId"
       from (${CLICK_BY_CLICK}) s
      where ${sql}
      order by started_at ${order}, id ${order} limit $limit`,
    { archiveKey: null, ...bind, limit },
  );
  // In place: spread copies pile up in the old heap during a long export.
  return rows.map((row) => Object.assign(row, { at: row.at.toISOString() }));
}
