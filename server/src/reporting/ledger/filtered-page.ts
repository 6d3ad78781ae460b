import { boundsOfSpan } from '@clickweir/contract';
import { range } from 'lodash-es';
import { shift } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { addUp } from '../../protection/rollups/days';
import { pastCursor, readClicks, type Click, type ClickPage } from './clicks';
import { CLICK_COUNTS, countClicks, NO_CLICKS, type ClickCounts } from './counts';
import { byTimeIndex, IN_PERIOD, inScope, narrowed, type ClickScope } from './scope';

const NEAREST_CLICKS = 5000;
const PARTS = 4;

/** Divides the time from the period's first click to its last, so that the parts can be counted side by side. */
async function splitByTime({ db }: Dependencies, scope: ClickScope): Promise<ClickScope[]> {
  const { start, end } = boundsOfSpan(scope.period, scope.period.timeZone);
  const [clicked] = await select<{ first: Date | null; last: Date | null }>(
    db,
    `select min(started_at) as first, max(started_at) as last from clicks where ${IN_PERIOD}`,
    { domainId: scope.domainId, start, end },
  );
  const [first, last] = [clicked?.first ?? start, clicked?.last ?? end];
  const cuts = range(1, PARTS).map((nth) => shift(first, ((last.getTime() - first.getTime()) * nth) / PARTS));
  return [start, ...cuts].map((partStart, index) =>
    narrowed(scope, byTimeIndex({ start: partStart, end: cuts[index] ?? end })),
  );
}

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
  const [nearest, parts] = await Promise.all([
    readClicks(deps, narrowed(scope, { sql: isNear }), page),
    splitByTime(deps, scope),
  ]);
  if (nearest.length === limit) {
    return [nearest, addUp(NO_CLICKS, await Promise.all(parts.map((part) => countClicks(deps, part))))];
  }

  const passes = parts.map((part) => {
    const { sql, bind } = inScope(part);
    return select<ClickCounts & { times: Date[] | null }>(
      deps.db,
      `select ${CLICK_COUNTS}, (array_agg(started_at order by started_at ${order}) filter (where ${past.sql}))[:$limit] as times
         from clicks where ${sql}`,
      { ...bind, ...past.bind, limit },
    );
  });
  const found = (await Promise.all(passes)).flat();
  const times = found.flatMap((part) => part.times ?? []);
  const onPage = { sql: 'started_at = any($times::timestamptz[])', bind: { times } };
  return [await readClicks(deps, narrowed(scope, onPage), page), addUp(NO_CLICKS, found)];
}
