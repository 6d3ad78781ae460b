import { orderBy, uniq } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { addUp } from '../../protection/rollups/days';
import { pastCursor, readClicks, type Click, type ClickPage } from './clicks';
import { CLICK_COUNTS, countClicks, countPacked, NO_CLICKS, type ClickCounts } from './counts';
import type { MatchedPack } from './packs';
import { passOver } from './pass';
import { IN_PERIOD, inScope, narrowed, type ClickScope } from './scope';

const NEAREST_CLICKS = 2000;

/** `times` are those of the first clicks from the cursor on, in milliseconds. */
type Found = ClickCounts & { times: number[] };

async function findInRows({ db }: Dependencies, scope: ClickScope, page: ClickPage): Promise<Found> {
  const [{ sql, bind }, past] = [inScope(scope), pastCursor(page)];
  const [found] = await select<ClickCounts & { times: Date[] | null }>(
    db,
    `select ${CLICK_COUNTS}, (array_agg(started_at order by started_at ${page.order}) filter (where ${past.sql}))[:$limit] as times
       from clicks where ${sql}`,
    { ...bind, ...past.bind, limit: page.limit },
  );
  return { ...NO_CLICKS, ...found, times: found?.times?.map(Number) ?? [] };
}

function findInPack(pack: MatchedPack, { order, after, limit }: ClickPage): Found {
  const [offsets, direction] = [pack.times(), order === 'asc' ? 1 : -1];
  const cursor = after ? Date.parse(after.at) : -direction * Infinity;
  const times = new Set<number>();
  for (const click of order === 'asc' ? pack.matches : pack.matches.toReversed()) {
    const time = pack.start.getTime() + (offsets[click] as number);
    if ((time - cursor) * direction >= 0 && times.add(time).size > limit) break;
  }
  return { ...countPacked(pack), times: [...times] };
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
  const nearest = await readClicks(deps, narrowed(scope, { sql: isNear }), page);
  if (nearest.length === limit) return [nearest, await countClicks(deps, scope)];

  const found = await passOver(deps, scope, {
    withTimes: true,
    inPack: (pack) => findInPack(pack, page),
    inRows: (part) => findInRows(deps, part, page),
  });
  // A pack has no ids, so the cursor's own time may be among these without having a click past the cursor.
  const times = orderBy(uniq(found.flatMap((part) => part.times)), Number, order).slice(0, limit + 1);
  const onPage = {
    sql: 'started_at = any($times::timestamptz[])',
    bind: { times: times.map((time) => new Date(time)) },
  };
  return [await readClicks(deps, narrowed(scope, onPage), page), addUp(NO_CLICKS, found)];
}
