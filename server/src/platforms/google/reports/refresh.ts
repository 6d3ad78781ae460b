import type { DaySpan } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { HOUR, MINUTE, shift } from '../../../core/clock';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue, scheduledJob, type Job } from '../../../core/jobs/job';
import { earlierDaysDue } from '../../../protection/connections/fetched-days';
import { storeFigures } from '../../../protection/connections/figures';
import { connections } from '../../../protection/connections/model';
import { accessAccount, markIfBroken, type AccountAccess } from '../access';
import { checkWriteAccess, describeAccount } from '../accounts';
import { findList } from '../exclusions/entries';
import { requestAudit } from '../exclusions/sync';
import { asGoogleFailure, STOPS_ONLY_CHANGES } from '../failure';
import { findLink, keyOf, STAYING_LINKS, updateLink, type Link, type LinkKey } from '../links';
import { readUsage, requireAllowance } from '../quota';
import { confirmClicks } from './clicks';
import { fetchFigures } from './figures';
import { fetchPlacementDays } from './placements';
import { refreshInterval, scopeOfRefresh } from './timing';

/** A queued refresh that has set no new time after this long is queued again. */
export const REFRESH_LEASE = 30 * MINUTE;
const AUDIT_AFTER = 3 * HOUR;
const LEAST_WORTH_STARTING = 5;
const REFRESHED_LINKS = `${STAYING_LINKS} and connection.status in ('connected', 'error')`;

/** Takes up a new name and mended warnings, finds a login that may no longer edit, and ends a mended `error`. */
async function recheckAccount(deps: Dependencies, link: Link, access: AccountAccess): Promise<void> {
  const { id, grantId, status } = link.connection;
  const where = { id, grantId, externalAccountId: link.customerId };
  const { accountName, warnings } = await describeAccount(access);
  await connections(deps.db).update({ accountName, warnings }, { where });

  const failure = await checkWriteAccess(access).catch(asGoogleFailure);
  if (!failure) {
    if (status !== 'error') return;
    await connections(deps.db).update({ status: 'connected', fault: null }, { where });
    return requestAudit(deps, link);
  }
  if (failure.meaning.kind !== 'fault' || !STOPS_ONLY_CHANGES.includes(failure.meaning.fault)) throw failure;
  await markIfBroken(deps, link.connection, failure);
}

/** False when the connection has left the account meanwhile. */
async function refreshDays(
  deps: Dependencies,
  { connection }: Link,
  access: AccountAccess,
  scope: { span: DaySpan; isLong: boolean },
): Promise<boolean> {
  const figures = await fetchFigures(access, scope.span, scope.isLong);
  const placementDays = await fetchPlacementDays(deps, access, { ...scope, domainId: connection.domainId });
  return storeFigures(deps, connection, { ...figures, placementDays });
}

async function refresh(deps: Dependencies, link: Link): Promise<void> {
  const { db, clock } = deps;
  const { connection, customerId } = link;
  const { domainId, lastSyncAt, status } = connection;
  const timeZone = connection.timeZone ?? 'UTC';
  // Someone who has just connected is waiting for these.
  const purpose = lastSyncAt ? 'reports' : 'requested';
  requireAllowance(deps, await readUsage(deps, { domainId, customerId }), purpose, LEAST_WORTH_STARTING);

  // Only a read shows an entry that was removed by hand.
  const { readAt } = await findList(db, customerId);
  if (readAt && shift(readAt, AUDIT_AFTER) <= clock.now()) await requestAudit(deps, link);

  const access = accessAccount(deps, connection, link, purpose);
  const { span, clicksSince, longReportDay } = scopeOfRefresh(clock.now(), timeZone, { ...link, syncAt: lastSyncAt });
  if (status === 'error' || (longReportDay && link.longReportDay)) await recheckAccount(deps, link, access);
  const isLong = longReportDay !== null;
  if (!(await refreshDays(deps, link, access, { span, isLong }))) return;
  if (longReportDay) await updateLink(db, link, { longReportDay });
  await confirmClicks(deps, access, { domainId, timeZone, since: clicksSince });

  const earlier = isLong && earlierDaysDue(connection, clock.now());
  if (earlier) await refreshDays(deps, link, access, { span: earlier, isLong: false });
}

async function usualInterval(deps: Dependencies): Promise<number> {
  const [links] = await select<{ count: number }>(deps.db, `select count(*) from ${REFRESHED_LINKS}`);
  return refreshInterval(deps.settings.GOOGLE_DAILY_OPERATIONS, (await readUsage(deps)).onLists, links?.count ?? 1);
}

export const refreshGoogleReports: Job<LinkKey> = {
  name: 'refreshGoogleReports',
  queue: 'bulk',
  maxAttempts: 3,
  async run(deps, key) {
    const { db, clock, log } = deps;
    const link = await findLink(db, key);
    if (!link || link.isLeaving || ['expired', 'revoked'].includes(link.connection.status)) return;

    const failure = await refresh(deps, link).catch(asGoogleFailure);
    let pause = await usualInterval(deps);
    if (failure?.meaning.kind === 'quota') {
      pause = failure.meaning.wait;
    } else if (failure && !(await markIfBroken(deps, link.connection, failure))) {
      log.warn({ err: failure, connectionId: key.connectionId }, 'Google Ads figures could not be fetched');
      pause = Math.min(pause, (MINUTE / 2) * 3 ** link.reportFailures);
    }
    await updateLink(db, link, {
      nextReportAt: shift(clock.now(), pause),
      reportFailures: failure ? link.reportFailures + 1 : 0,
    });
  },
};

export function requestRefresh(deps: Dependencies, link: LinkKey, transaction: Transaction): Promise<void> {
  return enqueue(deps, refreshGoogleReports, keyOf(link), { key: link.connectionId, transaction });
}

export const scheduleGoogleReports = scheduledJob('scheduleGoogleReports', '* * * * *', async (deps) => {
  const { db, clock } = deps;
  const due = await select<LinkKey>(
    db,
    `select connection_id as "connectionId", customer_id as "customerId" from ${REFRESHED_LINKS}
        where next_report_at <= $now order by last_sync_at nulls first`,
    { now: clock.now() },
  );
  for (const link of due) {
    await db.transaction(async (transaction) => {
      await updateLink(db, link, { nextReportAt: shift(clock.now(), REFRESH_LEASE) }, transaction);
      await requestRefresh(deps, link, transaction);
    });
  }
});
