import { Id, type RouteQuery } from '@clickweir/contract';
import { compact, without } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { Type } from 'typebox';
import { select, type Bind } from '../db/sql';
import type { DomainRow } from '../domains/model';
import { CursorTime, fetchLimit, readCursor } from '../http/paging';
import { addressSpans } from './address-spans';
import { IS_BLOCKED, STANDING_BLOCKS } from './coverage';
import { FIRST_ID } from './ids';
import { visitorsTable, type VisitorRow } from './model';
import { fold, PLACE_KINDS } from './places';

export type ListedVisitor = VisitorRow & { blocked: boolean };

export const TimePosition = Type.Object({ at: CursorTime, id: Id }, { additionalProperties: false });
export const LISTED_VISITORS = `select ${visitorsTable.columns}, ${IS_BLOCKED} as blocked
  from visitors where domain_id = $domainId`;

const PAST_CURSOR = 'from visitors where domain_id = $domainId and (last_seen, id) < ($at::timestamptz, $id::uuid)';
const NEWEST_FIRST = 'order by last_seen desc, id desc';
const PAGES_IN_A_GLANCE = 50;
const GLANCES_IN_A_SCAN = 40;
const MANY_BLOCKS = 3000;
export const START = { at: 'infinity', id: FIRST_ID };

/** Something that narrows the list and that the index by time cannot answer. */
interface Narrowing {
  condition: string;
  /** Queries that together find the matches, among those that also meet `others`, through indexes of their own. */
  lookUp(others: string): string[];
}

const firstPage = (condition: string): string =>
  `(select id, last_seen ${PAST_CURSOR} and ${condition} ${NEWEST_FIRST} limit $limit)`;

/** The same for a `costly` test: sorting comes first, so that testing stops once the page is full. */
const firstPageThatPasses = (condition: string, costly: string): string =>
  `(select id, last_seen from (select * ${PAST_CURSOR} and ${condition} ${NEWEST_FIRST} offset 0) visitors
     where ${costly} ${NEWEST_FIRST} limit $limit)`;

const BLOCKED: Narrowing = {
  condition: IS_BLOCKED,
  // "offset 0" keeps the planner starting from the blocks.
  lookUp: (others) =>
    [
      ["kind = 'device'", 'device_fingerprint = block.value'],
      ["kind <> 'device'", 'ip between host(block.network)::inet and host(broadcast(block.network))::inet'],
    ].map(
      ([kind, covered]) => `select found.* from (select value, network ${STANDING_BLOCKS} and ${kind}) block,
        lateral (select id, last_seen ${PAST_CURSOR} and ${covered} and ${others} offset 0) found`,
    ),
};

function searchFor(text: string, amongBlocked: boolean): Narrowing & { bind: Bind } {
  const bind: Bind = { text };
  const exact = addressSpans(text).map(([first, last], index) => {
    Object.assign(bind, { [`first${index}`]: first, [`last${index}`]: last });
    return `ip between $first${index}::inet and $last${index}::inet`;
  });
  const kinds = exact.length > 0 && /[.:]/.test(text) ? [] : PLACE_KINDS;
  if (/^[0-9a-f]{6,16}$/.test(text)) exact.push("device_fingerprint between $text and $text || 'g'");
  const names = (kind: string): string =>
    `(select name from visitor_places where domain_id = $domainId and kind = '${kind}' and strpos(folded, $text) > 0)`;
  return {
    bind,
    condition: [...exact, ...kinds.map((kind) => `${kind} in ${names(kind)}`)].join(' or '),
    lookUp: (others) => [
      ...exact.map((condition) =>
        amongBlocked ? firstPageThatPasses(condition, others) : firstPage(`${condition} and ${others}`),
      ),
      ...kinds.map(
        (kind) =>
          `select found.* from ${names(kind)} place, lateral ${firstPage(`${kind} = place.name and ${others}`)} found`,
      ),
    ],
  };
}

/**
 * What is common fills a page from the latest visitors at once, and what is rare has few rows in its own index. The
 * planner cannot tell which a search is, so the first is tried before the second.
 */
export async function findVisitors(
  db: Sequelize,
  domain: DomainRow,
  { q = '', filter, cursor, limit: pageSize }: RouteQuery<'listVisitors'>,
): Promise<ListedVisitor[]> {
  const search = fold(q) ? searchFor(fold(q), filter === 'blocked') : undefined;
  const limit = fetchLimit(pageSize);
  const bind = {
    ...(readCursor(TimePosition, cursor) ?? START),
    ...search?.bind,
    domainId: domain.id,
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
  const narrowings = compact([search, filter === 'blocked' && BLOCKED]);
  const allOf = (some: Narrowing[]): string =>
    [flagged, ...some.map(({ condition }) => `(${condition})`)].join(' and ');
  if (narrowings.length === 0) return pageOf(firstPage(flagged));

  const latest = `${PAST_CURSOR} and ${flagged} ${NEWEST_FIRST}`;
  const amongLatest = (count: number, some: Narrowing[]): Promise<ListedVisitor[]> =>
    pageOf(`select id, last_seen from (select * ${latest} limit ${count}) visitors where ${allOf(some)}`);
  const glance = limit * PAGES_IN_A_GLANCE;
  for (const count of [glance, glance * GLANCES_IN_A_SCAN]) {
    const found = await amongLatest(count, narrowings);
    if (found.length === limit || !(await hasMoreThan(count, latest))) return found;
    // The longer scan pays only where, at this pace, it fills the page well before its end.
    if (found.length * GLANCES_IN_A_SCAN < 3 * limit) break;
  }

  const searchLeads =
    filter !== 'blocked' ||
    (search &&
      (await hasMoreThan(MANY_BLOCKS, STANDING_BLOCKS)) &&
      (await amongLatest(glance, [search])).length < limit);
  const leading = search && searchLeads ? search : BLOCKED;
  return pageOf(leading.lookUp(allOf(without(narrowings, leading))).join(' union '));
}
