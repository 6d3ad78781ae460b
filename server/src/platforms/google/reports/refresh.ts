import type { Transaction } from 'sequelize';
import { HOUR, MINUTE, shift } from '../../../core/clock';
import { select } from '../../../core/db/sql';
import type { Parts } from '../../../core/dependencies';
import { enqueue, type Job } from '../../../core/jobs/job';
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
import { refreshInterval, scopeOfRefresh } from './timing';

/** A queued refresh that has set no new time after this long is queued again. */
export const REFRESH_LEASE = 30 * MINUTE;
const AUDIT_AFTER = 3 * HOUR;
const LEAST_WORTH_STARTING = 5;
const REFRESHED_LINKS = `${STAYING_LINKS} and connection.status in ('connected', 'error')`;

/** Takes up a new name and mended warnings, finds a login that may no longer edit, and ends a mended `error`. */
async function recheckAccount(parts: Parts, link: Link, access: AccountAccess): Promise<void> {
  const { id, tokenSealed, status } = link.connection;
  const where = { id, tokenSealed, externalAccountId: link.customerId };
  const { accountName, warnings } = await describeAccount(access);
  await connections(parts.db).update({ accountName, warnings }, { where });

  const failure = await checkWriteAccess(access).catch(asGoogleFailure);
  if (!failure) {
    if (status !== 'error') return;
    await connections(parts.db).update({ status: 'connected', fault: null }, { where });
    return requestAudit(parts, link);
  }
  if (failure.meaning.kind !== 'fault' || !STOPS_ONLY_CHANGES.includes(failure.meaning.fault)) throw failure;
  await markIfBroken(parts, link.connection, failure);
}

async function refresh(parts: Parts, link: Link): Promise<void> {
  const { db, clock } = parts;
  const { connection, customerId } = link;
  const { domainId, lastSyncAt, status } = connection;
  const timeZone = connection.timeZone ?? 'UTC';
  // Someone who has just connected is waiting for these.
  const purpose = lastSyncAt ? 'reports' : 'requested';
  requireAllowance(parts, await readUsage(parts, { domainId, customerId }), purpose, LEAST_WORTH_STARTING);

  // Only a read shows an entry that was removed by hand.
  const { readAt } = await findList(db, customerId);
  if (readAt && shift(readAt, AUDIT_AFTER) <= clock.now()) await requestAudit(parts, link);

  const access = accessAccount(parts, connection, link, purpose);
  const { span, clicksSince, longReportDay } = scopeOfRefresh(clock.now(), timeZone, { ...link, syncAt: lastSyncAt });
  if (status === 'error' || (longReportDay && link.longReportDay)) await recheckAccount(parts, link, access);
  if (!(await storeFigures(parts, connection, await fetchFigures(access, span, longReportDay !== null)))) return;
  if (longReportDay) await updateLink(db, link, { longReportDay });
  await confirmClicks(parts, access, { domainId, timeZone, since: clicksSince });
}

async function usualInterval(parts: Parts): Promise<number> {
  const [links] = await select<{ count: number }>(parts.db, `select count(*) from ${REFRESHED_LINKS}`);
  return refreshInterval(parts.settings.GOOGLE_DAILY_OPERATIONS, (await readUsage(parts)).onLists, links?.count ?? 1);
}

export const refreshGoogleReports: Job<LinkKey> = {
  name: 'refreshGoogleReports',
  lane: 'bulk',
  maxAttempts: 3,
  async run(parts, key) {
    const { db, clock, log } = parts;
    const link = await findLink(db, key);
    if (!link || link.isLeaving || link.connection.status === 'expired') return;

    const failure = await refresh(parts, link).catch(asGoogleFailure);
    let pause = await usualInterval(parts);
    if (failure?.meaning.kind === 'quota') {
      pause = failure.meaning.wait;
    } else if (failure && !(await markIfBroken(parts, link.connection, failure))) {
      log.warn({ err: failure, connectionId: key.connectionId }, 'Google Ads figures could not be fetched');
      pause = Math.min(pause, (MINUTE / 2) * 3 ** link.reportFailures);
    }
    await updateLink(db, link, {
      nextReportAt: shift(clock.now(), pause),
      reportFailures: failure ? link.reportFailures + 1 : 0,
    });
  },
};

export function requestRefresh(parts: Parts, link: LinkKey, transaction: Transaction): Promise<void> {
  return enqueue(parts, refreshGoogleReports, keyOf(link), { key: link.connectionId, transaction });
}

export const scheduleGoogleReports: Job = {
  name: 'scheduleGoogleReports',
  lane: 'bulk',
  cron: '* * * * *',
  async run(parts) {
    const { db, clock } = parts;
    const due = await select<LinkKey>(
      db,
      `select connection_id as "connectionId", customer_id as "customerId" from ${REFRESHED_LINKS}
        where next_report_at <= $now order by last_sync_at nulls first`,
      { now: clock.now() },
    );
    for (const link of due) {
      await db.transaction(async (transaction) => {
        await updateLink(db, link, { nextReportAt: shift(clock.now(), REFRESH_LEASE) }, transaction);
        await requestRefresh(parts, link, transaction);
      });
    }
  },
};
