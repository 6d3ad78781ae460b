import { boundsOfSpan, dayOf, listDays } from '@clickweir/contract';
import { chunk, map, max, min } from 'lodash-es';
import { withDomainLock } from '../../../accounts/domains/model';
import { MINUTE, shift } from '../../../core/clock';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue } from '../../../core/jobs/job';
import { blocks } from '../../../protection/blocks/model';
import { reviewLoggedClicks } from '../../../protection/collect/log/review';
import { loadAccountHistory } from '../../../protection/connections/former-accounts';
import { queueChanges } from '../../../protection/rollups/changes';
import { clickLookups } from '../../../protection/traffic/click-lookups';
import { clicks, withClicks, type ClickRow } from '../../../protection/traffic/clicks';
import { coveringBlocks } from '../../../protection/traffic/coverage';
import { sessions } from '../../../protection/traffic/model';
import type { AccountAccess } from '../access';
import { clicksQuery } from '../queries';
import { keywordOf } from './figures';

/** What Google knows of each click, by its gclid. */
type ClickReport = Map<string, Partial<Pick<ClickRow, 'campaignId' | 'adGroupId' | 'keyword'>>>;

const CLICKS_PER_LOOKUP = 20_000;
const SESSIONS_PER_LOCK = 250;
// A click just before midnight lands on the site just after it.
const LANDING_DELAY = 5 * MINUTE;

const UNCONFIRMED = `from clicks where domain_id = $domainId and started_at >= $start and started_at < $end
  and gclid is not null and not confirmed`;
const WITH_GCLIDS = `select id ${UNCONFIRMED} and gclid = any($gclids)`;

const UNCONFIRMED_BLOCKS = coveringBlocks(
  'blocks.id',
  "visitors.id = any($fakeIds::uuid[]) and kind <> 'device' and not confirmed",
  'sessions',
);

async function fetchClickReport(access: AccountAccess, day: string): Promise<ClickReport> {
  const report: ClickReport = new Map();
  for (const { clickView, campaign, adGroup } of await access.search(clicksQuery(day))) {
    const keyword = keywordOf(clickView?.keywordInfo?.text);
    const facts = {
      ...(campaign && { campaignId: String(campaign.id) }),
      ...(adGroup && { adGroupId: String(adGroup.id) }),
      ...(keyword && { keyword }),
    };
    if (clickView?.gclid) report.set(clickView.gclid, facts);
  }
  return report;
}

function confirmSessions(deps: Dependencies, domainId: string, ids: string[], report: ClickReport): Promise<unknown> {
  const { db } = deps;
  return withDomainLock(db, domainId, async (transaction) => {
    const found = await sessions(db).findAll({ where: { domainId, id: ids }, raw: true, transaction });
    const changes = (await withClicks(db, found, transaction)).map((before) => ({
      before,
      after: {
        ...before,
        click: before.click && { ...before.click, ...report.get(before.click.gclid ?? ''), confirmed: true },
      },
    }));
    const confirmed = changes.flatMap(({ after }) => after.click ?? []);
    await clicks(db).bulkCreate(confirmed, {
      updateOnDuplicate: ['confirmed', 'campaignId', 'adGroupId', 'keyword'],
      transaction,
    });
    await queueChanges(deps, changes, transaction);

    const fakeIds = changes.flatMap(({ after }) => (after.click?.fake ? after.id : []));
    const id = map(await select<{ id: string }>(db, UNCONFIRMED_BLOCKS, { domainId, fakeIds }, transaction), 'id');
    await blocks(db).update({ confirmed: true }, { where: { domainId, id }, transaction });

    const sessionIds = found.flatMap((session) => (session.evidence.blockWithheld ? session.id : []));
    if (sessionIds.length > 0) await enqueue(deps, reviewLoggedClicks, { domainId, sessionIds }, { transaction });
  });
}

/**
 * Holds the clicks that arrived since then against Google's click report. That takes one day at a time and finds
 * nothing when filtered by gclid, so each day with an unconfirmed click is fetched whole.
 */
export async function confirmClicks(
  deps: Dependencies,
  access: AccountAccess,
  { domainId, timeZone, since }: { domainId: string; timeZone: string; since: Date },
): Promise<void> {
  const { db, clock } = deps;
  // Earlier clicks are another account's, and this one's report says nothing of them.
  const ownSince = (await loadAccountHistory(db, domainId)).ends.googleLeftAt.at(-1);
  const span = { from: dayOf(shift(since, -LANDING_DELAY), timeZone), to: dayOf(clock.now(), timeZone) };
  for (const day of listDays(span)) {
    const { start, end } = boundsOfSpan({ from: day, to: day }, timeZone);
    const window = { domainId, start, end: shift(end, LANDING_DELAY) };
    const [recent] = await select(db, `select 1 ${UNCONFIRMED} and started_at >= $since limit 1`, { ...window, since });
    if (!recent) continue;

    const lookup = { domainId, since: max([start, ownSince]) ?? start, through: min([clock.now(), end]) ?? end };
    const report = await fetchClickReport(access, day);
    for (const gclids of chunk([...report.keys()], CLICKS_PER_LOOKUP)) {
      const found = await select<{ id: string }>(db, WITH_GCLIDS, { ...window, gclids });
      for (const ids of chunk(map(found, 'id'), SESSIONS_PER_LOCK)) {
        await confirmSessions(deps, domainId, ids, report);
      }
    }
    if (lookup.since <= lookup.through) await clickLookups(db).upsert(lookup);
  }
}
