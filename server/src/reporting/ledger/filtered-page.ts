import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { pastCursor, readClicks, type Click, type ClickPage } from './clicks';
import { CLICK_COUNTS, countClicks, NO_CLICKS, type ClickCounts } from './counts';
import { IN_PERIOD, inScope, narrowed, type ClickScope } from './scope';

const NEAREST_CLICKS = 5000;

/**
 * A page of clicks and the totals of all its pages, for one pass over the period. What is common fills the page from
 * the nearest clicks. For what is rare, the pass that counts also notes where the page's clicks are.
 */
export async function readFilteredPage(
  deps: Dependencies,
  scope: ClickScope,
  page: ClickPage,
): Promise<[Click[], ClickCounts]> {
  const [{ order, limit }, past] = [page, pastCursor(page)];
  const [upTo, farthest] = order === 'asc' ? ['<=', '$end'] : ['>=', '$start'];
  const isNear = `started_at ${upTo} coalesce((select started_at from clicks where ${IN_PERIOD} and ${past.sql}
                                             order by started_at ${order} offset ${NEAREST_CLICKS} limit 1), ${farthest})`;
  const nearest = await readClicks(deps, narrowed(scope, { sql: isNear }), page);
  if (nearest.length === limit) return [nearest, await countClicks(deps, scope)];

  const { sql, bind } = inScope(scope);
  const [found] = await select<ClickCounts & { times: Date[] | null }>(
    deps.db,
    `select ${CLICK_COUNTS}, (array_agg(started_at order by started_at ${order}) filter (where ${past.sql}))[:$limit] as times
       from clicks where ${sql}`,
    { ...bind, ...past.bind, limit },
  );
  const onPage = { sql: 'started_at = any($times::timestamptz[])', bind: { times: found?.times ?? [] } };
  return [await readClicks(deps, narrowed(scope, onPage), page), found ?? NO_CLICKS];
}
