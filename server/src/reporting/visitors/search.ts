import { NIL } from 'uuid';
import { Id, type RouteQuery } from '@clickweir/contract';
import { compact, without } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { Type } from 'typebox';
import type { DomainRow } from '../../accounts/domains/model';
import { select } from '../../core/db/sql';
import { CursorTime, fetchLimit, readCursor } from '../../core/http/paging';
import { ACTIVE_BLOCKS, IS_BLOCKED } from '../../protection/traffic/coverage';
import { visitors, type VisitorRow } from '../../protection/traffic/model';
import { fold } from '../../protection/traffic/places';
import {
  blockedOnes,
  firstPage,
  firstPageThatPasses,
  NEWEST_FIRST,
  PAST_CURSOR,
  searchFor,
  type Filter,
} from './filters';

export type ListedVisitor = VisitorRow & { blocked: boolean };

export const TimePosition = Type.Object({ at: CursorTime, id: Id }, { additionalProperties: false });
export const LISTED_VISITORS = `select ${visitors.columns}, ${IS_BLOCKED} as blocked
  from visitors where domain_id = $domainId`;

const PAGES_IN_A_GLANCE = 50;
const GLANCES_IN_A_SCAN = 40;
const MANY_BLOCKS = 3000;
export const START = { at: 'infinity', id: NIL };

/**
 * What is common fills a page from the latest visitors at once, and what is rare has few rows in its own index. The
 * planner cannot tell which a search is, so the first is tried before the second.
 */
export async function findVisitors(
  db: Sequelize,
  domain: DomainRow,
  { q = '', filter, cursor, limit: pageSize }: RouteQuery<'listVisitors'>,
): Promise<ListedVisitor[]> {
  const [domainId, text, amongBlocked] = [domain.id, fold(q), filter === 'blocked'];
  const limit = fetchLimit(pageSize);
  const glance = limit * PAGES_IN_A_GLANCE;
  const search = text ? await searchFor(db, { domainId, text, amongBlocked }) : undefined;
  const blocked = blockedOnes(glance, !cursor);
  const bind = {
    ...(readCursor(TimePosition, cursor) ?? START),
    ...search?.bind,
    domainId,
    threshold: domain.fraudThreshold,
    limit,
  };
  const hasMoreThan = async (count: number, rows: string): Promise<boolean> =>
    (await select(db, `select ${rows} offset ${count} limit 1`, bind)).length > 0;
  const pageOf = (matches: string): Promise<ListedVisitor[]> =>
    select(
      db,
      `${LISTED_VISITORS} and id = any(array(select id from (${matches}) matches ${NEWEST_FIRST} limit $limit))
       ${NEWEST_FIRST}`,
      bind,
    );

  const flagged = filter === 'flagged' ? 'risk_score >= $threshold' : 'true';
  const filters = compact([search, amongBlocked && blocked]);
  const allOf = (some: Filter[]): string => [flagged, ...some.map(({ condition }) => `(${condition})`)].join(' and ');
  if (filters.length === 0) return pageOf(firstPage(flagged));

  const amongLatest = (count: number, some: Filter[]): Promise<ListedVisitor[]> =>
    pageOf(firstPageThatPasses(flagged, allOf(some), count));
  const glances = Math.max(...filters.map((each) => each.glances));
  for (const count of [glance, glance * GLANCES_IN_A_SCAN].slice(0, glances)) {
    const found = await amongLatest(count, filters);
    if (found.length === limit || !(await hasMoreThan(count, `${PAST_CURSOR} and ${flagged} ${NEWEST_FIRST}`)))
      return found;
    // The longer scan pays only where, at this pace, it fills the page well before its end.
    if (found.length * GLANCES_IN_A_SCAN < 3 * limit) break;
  }

  const searchLeads =
    !amongBlocked ||
    (search && (await hasMoreThan(MANY_BLOCKS, ACTIVE_BLOCKS)) && (await amongLatest(glance, [search])).length < limit);
  const leading = search && searchLeads ? search : blocked;
  return pageOf(leading.lookUp(allOf(without(filters, leading))));
}
