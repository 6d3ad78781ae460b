import { boundsOfSpan } from '@clickweir/contract';
import { chunk, max, range } from 'lodash-es';
import { shift } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { gapsIn, type Interval } from '../../protection/rollups/click-packs';
import { retentionCutoff } from '../../protection/rollups/kept-days';
import { PACKS_WITHIN, readPacks, type MatchedPack, type PackParts } from './packs';
import { IN_PERIOD, joined, narrowed, type ClickCondition, type ClickScope } from './scope';

/** A period is read in this many parts, side by side. */
const PARTS = 4;

/** One job in both its forms: for the clicks of a pack, and for rows of `clicks`. */
interface Pass<Result> extends PackParts {
  inPack(pack: MatchedPack): Result;
  inRows(scope: ClickScope): Promise<Result>;
}

/** The subqueries hide the instants from the planner, which would read every domain's clicks to count a large one's. */
const byTimeIndex = ({ start, end }: Interval): ClickCondition => ({
  sql: 'started_at >= (select $passStart::timestamptz) and started_at < (select $passEnd::timestamptz)',
  bind: { passStart: start, passEnd: end },
});

/** Divides the time from the period's first click to its last. */
async function splitByTime({ db }: Dependencies, domainId: string, { start, end }: Interval): Promise<Interval[]> {
  const [clicked] = await select<{ first: Date | null; last: Date | null }>(
    db,
    `select min(started_at) as first, max(started_at) as last from clicks where ${IN_PERIOD}`,
    { domainId, start, end },
  );
  const [first, last] = [clicked?.first ?? start, clicked?.last ?? end];
  const cuts = range(1, PARTS).map((nth) => shift(first, ((last.getTime() - first.getTime()) * nth) / PARTS));
  return [start, ...cuts].map((partStart, index) => ({ start: partStart, end: cuts[index] ?? end }));
}

/** Divides the period's packs. One that retention may have cut into is left out. */
async function splitByPacks(deps: Dependencies, domainId: string, period: Interval): Promise<Interval[]> {
  const bind = { domainId, start: max([period.start, retentionCutoff(deps)]), end: period.end };
  const sql = `select started_at as start, ended_at as end ${PACKS_WITHIN} order by ended_at`;
  const packs = await select<Interval>(deps.db, sql, bind);
  return chunk(packs, Math.ceil(packs.length / PARTS)).map(
    (some) => ({ start: some[0]?.start, end: some.at(-1)?.end }) as Interval,
  );
}

/** Goes over each click of the scope once: in its pack if it has one, and in its row otherwise. */
export async function passOver<Result>(deps: Dependencies, scope: ClickScope, pass: Pass<Result>): Promise<Result[]> {
  const { domainId } = scope;
  const period = boundsOfSpan(scope.period, scope.period.timeZone);
  const { inPacks, bind } = joined('and', scope.conditions);
  const inRows = (interval: Interval): Promise<Result> => pass.inRows(narrowed(scope, byTimeIndex(interval)));
  const packed = inPacks ? await splitByPacks(deps, domainId, period) : [];
  if (!inPacks || packed.length === 0) return Promise.all((await splitByTime(deps, domainId, period)).map(inRows));

  const parts = packed.map(async (part) => {
    const packs = await readPacks(deps, { ...bind, domainId, ...part }, inPacks, pass);
    const results = packs.map((pack) => pass.inPack(pack));
    for (const gap of gapsIn(part, packs)) results.push(await inRows(gap));
    return results;
  });
  return (await Promise.all([...parts, Promise.all(gapsIn(period, packed).map(inRows))])).flat();
}
