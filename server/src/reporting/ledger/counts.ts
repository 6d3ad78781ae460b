import type { Verdict } from '@clickweir/contract';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { DENIED, FAKE } from '../../protection/rollups/click-packs';
import { addUp, readSiteDays } from '../../protection/rollups/days';
import type { MatchedPack } from './packs';
import { passOver } from './pass';
import { IN_PERIOD, inScope, narrowed, type ClickScope } from './scope';

export const NO_CLICKS = { adClicks: 0, fakeClicks: 0, deniedClicks: 0 };
export type ClickCounts = typeof NO_CLICKS;

export const CLICK_COUNTS = `count(*) filter (where not visitor_denied) as "adClicks",
  count(*) filter (where fake and not visitor_denied) as "fakeClicks", count(*) filter (where visitor_denied) as "deniedClicks"`;

export function countPacked({ verdicts, matches }: MatchedPack): ClickCounts {
  let [fakeClicks, deniedClicks] = [0, 0];
  for (let nth = 0; nth < matches.length; nth += 1) {
    const verdict = verdicts[matches[nth] as number] as number;
    if (verdict === FAKE) fakeClicks += 1;
    if (verdict & DENIED) deniedClicks += 1;
  }
  return { adClicks: matches.length - deniedClicks, fakeClicks, deniedClicks };
}

async function countRows({ db }: Dependencies, scope: ClickScope): Promise<ClickCounts> {
  const { sql, bind } = inScope(scope);
  const [counts] = await select<ClickCounts>(db, `select ${CLICK_COUNTS} from clicks where ${sql}`, bind);
  return counts ?? NO_CLICKS;
}

export async function countClicks(deps: Dependencies, scope: ClickScope): Promise<ClickCounts> {
  return addUp(
    NO_CLICKS,
    await passOver(deps, scope, { inPack: countPacked, inRows: (part) => countRows(deps, part) }),
  );
}

/** The sessions of blocked devices have an index of their own. */
const WHEN_DENIED = `started_at = any(array(select started_at from sessions where ${IN_PERIOD} and denied))`;

/** For a scope with no filter but the verdict. The rollups are quicker, and outlive the clicks. */
export async function countFromRollups(deps: Dependencies, scope: ClickScope, verdict?: Verdict): Promise<ClickCounts> {
  const all = addUp(NO_CLICKS, await readSiteDays(deps, scope.domainId, scope.period));
  if (!verdict) return all;
  const { deniedClicks } = all.deniedClicks > 0 ? await countRows(deps, narrowed(scope, { sql: WHEN_DENIED })) : all;
  return verdict === 'fake'
    ? { adClicks: all.fakeClicks, fakeClicks: all.fakeClicks, deniedClicks }
    : { adClicks: Math.max(all.adClicks - all.fakeClicks, 0), fakeClicks: 0, deniedClicks };
}
