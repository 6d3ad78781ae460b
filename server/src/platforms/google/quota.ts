import type { Transaction } from 'sequelize';
import { DAY, MINUTE, shift } from '../../clock';
import { execute, select } from '../../db/sql';
import type { Job } from '../../jobs/job';
import type { Parts } from '../../parts';
import { quarterOf } from '../../totals/changes';
import { GoogleFailure } from './failure';

/** `requested` is whatever a user sets off: connecting, blocking by hand, and also every removal. */
export type Purpose = 'requested' | 'autoBlocks' | 'reports';

/** Operations of the last 24 hours. */
export interface Usage {
  left: number;
  /** Spent on everything but reports: by all domains, and by the one asked about. */
  onLists: number;
  byDomain: number;
  /** When a wait that Google demanded ends. */
  pausedUntil: Date | null;
}

export interface Spender {
  domainId?: string;
  customerId?: string;
}

/** Reports stop with this share of the quota left. */
export const BLOCK_RESERVE = 0.1;
/** One domain may take this share of what all the others leave, so that no flood spends the whole quota. */
const DOMAIN_SHARE = { requested: 0.9, autoBlocks: 0.5 };
export const QUOTA_RECHECK = 5 * MINUTE;
const WHOLE_PROJECT = 'project';

const windowStart = (now: Date): Date => new Date(quarterOf(shift(now, -DAY)));
const scopeOf = ({ secrets }: Parts, customerId?: string): string =>
  customerId ? secrets.digest(customerId) : WHOLE_PROJECT;

export async function readUsage(parts: Parts, spender: Spender = {}, transaction?: Transaction): Promise<Usage> {
  const now = parts.clock.now();
  const limit = parts.settings.GOOGLE_DAILY_OPERATIONS;
  const scopes = [WHOLE_PROJECT, scopeOf(parts, spender.customerId)];
  const [usage] = await select<Usage>(
    parts.db,
    `select greatest(0, $limit - coalesce(sum(operations), 0))::bigint as "left",
            coalesce(sum(operations) filter (where not for_reports), 0)::bigint as "onLists",
            coalesce(sum(operations) filter (where not for_reports and domain_id = $domainId), 0)::bigint as "byDomain",
            (select max(ends_at) from google_pauses where scope = any($scopes) and ends_at > $now) as "pausedUntil"
       from google_operations where quarter >= $since`,
    { limit, domainId: spender.domainId ?? null, scopes, now, since: windowStart(now) },
    transaction,
  );
  return usage as Usage;
}

/** How many operations may go on that purpose now. */
export function allowance({ settings }: Parts, { left, byDomain, pausedUntil }: Usage, purpose: Purpose): number {
  if (pausedUntil) return 0;
  const allowed =
    purpose === 'reports'
      ? left - BLOCK_RESERVE * settings.GOOGLE_DAILY_OPERATIONS
      : DOMAIN_SHARE[purpose] * (left + byDomain) - byDomain;
  return Math.max(0, Math.floor(allowed));
}

export function requireAllowance(parts: Parts, usage: Usage, purpose: Purpose, operations: number): void {
  if (allowance(parts, usage, purpose) >= operations) return;
  const wait = usage.pausedUntil ? usage.pausedUntil.getTime() - parts.clock.now().getTime() : QUOTA_RECHECK;
  throw new GoogleFailure('The Google Ads quota allows no more for now', { kind: 'quota', wait });
}

/** Books operations before they are sent, since Google also counts those that it refuses. */
export function spend(parts: Parts, spender: Spender, purpose: Purpose, operations: number): Promise<void> {
  const { db, clock } = parts;
  return db.transaction(async (transaction) => {
    await select(db, "select pg_advisory_xact_lock(hashtext('google_operations'))", {}, transaction);
    requireAllowance(parts, await readUsage(parts, spender, transaction), purpose, operations);
    await execute(
      db,
      `insert into google_operations as booked values ($quarter, $domainId, $forReports, $operations)
       on conflict (quarter, domain_id, for_reports) do update set operations = booked.operations + $operations`,
      {
        quarter: new Date(quarterOf(clock.now())),
        domainId: spender.domainId ?? null,
        forReports: purpose === 'reports',
        operations,
      },
      transaction,
    );
  });
}

/** Holds every process back from one account or, without one, from Google altogether. */
export async function pause(parts: Parts, wait: number, customerId?: string): Promise<void> {
  await execute(
    parts.db,
    `insert into google_pauses as held values ($scope, $endsAt)
     on conflict (scope) do update set ends_at = greatest(held.ends_at, $endsAt)`,
    { scope: scopeOf(parts, customerId), endsAt: shift(parts.clock.now(), wait) },
  );
}

/** True when only the reserve for blocks is left, or Google has stopped the whole project for more than a moment. */
export async function isQuotaSpent(parts: Parts): Promise<boolean> {
  const usage = await readUsage(parts);
  const isLongPause = usage.pausedUntil !== null && usage.pausedUntil > shift(parts.clock.now(), QUOTA_RECHECK);
  return isLongPause || allowance(parts, { ...usage, pausedUntil: null }, 'reports') === 0;
}

export const deleteOldGoogleUsage: Job = {
  name: 'deleteOldGoogleUsage',
  lane: 'bulk',
  cron: '29 * * * *',
  async run({ db, clock }) {
    await execute(db, 'delete from google_operations where quarter < $since', { since: windowStart(clock.now()) });
    await execute(db, 'delete from google_pauses where ends_at < $now', { now: clock.now() });
  },
};
