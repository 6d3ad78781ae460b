import type { RouteResponse, VisitorDetail } from '@clickweir/contract';
import type { Sequelize } from 'sequelize';
import type { DomainRow } from '../../accounts/domains/model';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { fetchLimit, readCursor, toPage, type PageQuery } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { allowlistEntries, blocks, presentAllowlistEntry, presentBlock } from '../../protection/blocks/model';
import { withClicks } from '../../protection/traffic/clicks';
import { COVERS_VISITOR } from '../../protection/traffic/coverage';
import { sessions, type SessionRow, type VisitorRow } from '../../protection/traffic/model';
import { clickCostOf } from './click-cost';
import { START, TimePosition } from './orders';
import { presentSession, presentVisitor } from './present';
import { LISTED_VISITORS, type ListedVisitor } from './search';

export async function requireVisitor(db: Sequelize, domainId: string, id: string): Promise<ListedVisitor> {
  const [visitor] = await select<ListedVisitor>(db, `${LISTED_VISITORS} and id = $id`, { domainId, id });
  if (!visitor) throw new ApiError('not_found');
  return visitor;
}

export async function pageSessions(
  db: Sequelize,
  { domainId, id: visitorId }: VisitorRow,
  { cursor, limit }: PageQuery = {},
): Promise<RouteResponse<'listVisitorSessions'>> {
  const rows = await select<SessionRow>(
    db,
    `select ${sessions.columns} from sessions
      where domain_id = $domainId and visitor_id = $visitorId and (started_at, id) < ($at::timestamptz, $id::uuid)
      order by started_at desc, id desc limit $limit`,
    { ...(readCursor(TimePosition, cursor) ?? START), domainId, visitorId, limit: fetchLimit(limit) },
  );
  return toPage((await withClicks(db, rows)).map(presentSession), limit, ({ startedAt, id }) => ({
    at: startedAt,
    id,
  }));
}

async function reasonsOf(db: Sequelize, visitor: VisitorRow): Promise<VisitorDetail['reasons']> {
  const [id] = visitor.recentSessions.find(([, score]) => score === visitor.riskScore) ?? [null];
  const sql = 'select reasons from sessions where domain_id = $domainId and id = $id';
  const [session] = await select<Pick<SessionRow, 'reasons'>>(db, sql, { domainId: visitor.domainId, id });
  return session?.reasons ?? [];
}

/** The key of each row of that table that covers the visitor, as a condition for its model. */
async function covering(
  db: Sequelize,
  table: 'blocks' | 'allowlist_entries',
  { domainId, ip, deviceFingerprint }: VisitorRow,
): Promise<{ domainId: string; id: string[] }> {
  const rows = await select<{ id: string }>(
    db,
    `select id from ${table}, (select $ip::inet as ip, $deviceFingerprint::text as device_fingerprint) visitors
      where domain_id = $domainId and (${COVERS_VISITOR.join(' or ')})`,
    { domainId, ip, deviceFingerprint },
  );
  return { domainId, id: rows.map(({ id }) => id) };
}

export async function describeVisitor(deps: Dependencies, domain: DomainRow, id: string): Promise<VisitorDetail> {
  const { db } = deps;
  const visitor = await requireVisitor(db, domain.id, id);
  const [sessions, reasons, coveringBlocks, allowed] = await Promise.all([
    pageSessions(db, visitor),
    reasonsOf(db, visitor),
    covering(db, 'blocks', visitor).then((where) => blocks(db).findAll({ where, order: ['createdAt'], raw: true })),
    covering(db, 'allowlist_entries', visitor).then((where) => allowlistEntries(db).findOne({ where, raw: true })),
  ]);
  return {
    ...presentVisitor(visitor),
    reasons,
    clickCost: await clickCostOf(deps, domain, visitor),
    blocks: coveringBlocks.map(presentBlock),
    allowlistEntry: allowed && presentAllowlistEntry(allowed),
    sessions: sessions.items,
    sessionsCursor: sessions.nextCursor,
  };
}
