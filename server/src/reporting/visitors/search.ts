import type { RouteQuery } from '@clickweir/contract';
import { compact, without } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import type { DomainRow } from '../../accounts/domains/model';
import { select, type Bind } from '../../core/db/sql';
import { fetchLimit } from '../../core/http/paging';
import { ACTIVE_BLOCKS, IS_BLOCKED } from '../../protection/traffic/coverage';
import { visitors, type VisitorRow } from '../../protection/traffic/model';
import { foldPlace } from '../../protection/traffic/places';
import { blockedOnes, firstPage, firstPageThatPasses, searchFor, type Filter, type Search } from './filters';
import { ordersOf, type Order } from './orders';

export type ListedVisitor = VisitorRow & { blocked: boolean };

export const LISTED_VISITORS = `select ${visitors.columns}, ${IS_BLOCKED} as blocked
  from visitors where domain_id = $domainId`;

const PAGES_IN_A_GLANCE = 50;
const GLANCES_IN_A_SCAN = 40;
const MANY_BLOCKS = 3000;

const THE_FEW = 'select * from visitors where domain_id = $domainId and id = any($fewIds::uuid[])';

interface Wanted {
  /** The condition on the score, which the orders' indexes answer. */
  flagged: string;
  search?: Search;
  blocked?: Filter;
  limit: number;
  bind: Bind;
}

/**
 * What is common fills a page from the first visitors at once, and what is rare has few rows in its own index. The
 * planner cannot tell which a search is, so the first is tried before the second.
 */
async function findInOrder(db: Sequelize, order: Order, wanted: Wanted): Promise<ListedVisitor[]> {
  const { flagged, search, blocked, limit } = wanted;
  const { rows, orderBy } = order;
  const glance = limit * PAGES_IN_A_GLANCE;
  const bind = { ...wanted.bind, ...order.position, limit, fewIds: search?.fewIds };
  const hasMoreThan = async (count: number, from: string): Promise<boolean> =>
    (await select(db, `select ${from} offset ${count} limit 1`, bind)).length > 0;
  const pageOf = (matches: string): Promise<ListedVisitor[]> =>
    select(
      db,
      `${LISTED_VISITORS} and id = any(array(select id from (${matches}) matches ${orderBy} limit $limit)) ${orderBy}`,
      bind,
    );

  if (search?.fewIds) {
    const page = firstPageThatPasses(order, flagged, blocked?.condition ?? 'true');
    return search.fewIds.length > 0
      ? pageOf(`with visitors as materialized (${THE_FEW}) select * from ${page} page`)
      : [];
  }

  const filters = compact([search, blocked]);
  const allOf = (some: Filter[]): string => [flagged, ...some.map(({ condition }) => `(${condition})`)].join(' and ');
  const usualLeader = blocked ?? search;
  if (!usualLeader) return pageOf(firstPage(order, flagged));

  const amongFirst = (count: number, some: Filter[]): Promise<ListedVisitor[]> =>
    pageOf(firstPageThatPasses(order, flagged, allOf(some), count));
  // The filters' own indexes know only the order of time.
  const glances = order.isByTime ? Math.max(...filters.map((each) => each.glances)) : 2;
  for (const count of [glance, glance * GLANCES_IN_A_SCAN].slice(0, glances)) {
    const found = await amongFirst(count, filters);
    if (found.length === limit || !(await hasMoreThan(count, `${rows} and ${flagged} ${orderBy}`))) return found;
    // The longer scan pays only where, at this pace, it fills the page well before its end.
    if (found.length * GLANCES_IN_A_SCAN < 3 * limit) break;
  }

  const searchLeads =
    search &&
    blocked &&
    (await hasMoreThan(MANY_BLOCKS, ACTIVE_BLOCKS)) &&
    (await amongFirst(glance, [search])).length < limit;
  const leading = searchLeads ? search : usualLeader;
  return pageOf(leading.lookUp(order, allOf(without(filters, leading))));
}

export async function findVisitors(
  db: Sequelize,
  domain: DomainRow,
  { q = '', filter, sort = 'lastSeen', cursor, limit: pageSize }: RouteQuery<'listVisitors'>,
): Promise<ListedVisitor[]> {
  const [domainId, text, amongBlocked] = [domain.id, foldPlace(q), filter === 'blocked'];
  const limit = fetchLimit(pageSize);
  const search = text ? await searchFor(db, { domainId, text, amongBlocked }) : undefined;
  const wanted: Wanted = {
    flagged: filter === 'flagged' ? 'risk_score >= $threshold' : 'true',
    search,
    blocked: amongBlocked ? blockedOnes(limit * PAGES_IN_A_GLANCE, !cursor) : undefined,
    limit,
    bind: { ...search?.bind, domainId, threshold: domain.fraudThreshold },
  };

  const found: ListedVisitor[] = [];
  for (const order of ordersOf(sort, cursor)) {
    if (found.length < limit) found.push(...(await findInOrder(db, order, wanted)));
  }
  return found.slice(0, limit);
}
