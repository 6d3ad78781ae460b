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
const BLOCK_RESERVE = 0.1;
/** One domain may take this share of what all the others leave, so that no flood spends the whole quota. */
const DOMAIN_SHARE = { requested: 0.9, autoBlocks: 0.5 };
export const QUOTA_RECHECK = 5 * MINUTE;
const WHOLE_PROJECT = 'project';

const windowStart = (now: Date): Date => new Date(quarterOf(shift(now, -DAY)));
const scopeOf = ({ secrets }: Parts, customerId?: string): string =>
  customerId ? secrets.digest(customerId) : WHOLE_PROJECT;

export async function readUsage(parts: Parts, spender: Spender = {}): Promise<Usage> {
  const now = parts.clock.now();
  const limit = parts.settings.GOOGLE_DAILY_OPERATIONS;
  const scopes = [WHOLE_PROJECT, scopeOf(parts, spender.customerId)];
  const [usage] = await select<Usage>(
    parts.db,
    `select ($limit - coalesce(sum(operations), 0))::bigint as "left",
            coalesce(sum(operations) filter (where not for_reports), 0)::bigint as "onLists",
            coalesce(sum(operations) filter (where not for_reports and domain_id = $domainId), 0)::bigint as "byDomain",
            (select max(ends_at) from google_pauses where scope = any($scopes) and ends_at > $now) as "pausedUntil"
       from google_operations where quarter >= $since`,
    { limit, domainId: spender.domainId ?? null, scopes, now, since: windowStart(now) },
  );
  return usage as Usage;
}

function headroom({ settings }: Parts, { left, byDomain }: Usage, purpose: Purpose): number {
  if (purpose === 'reports') return Math.floor(left - BLOCK_RESERVE * settings.GOOGLE_DAILY_OPERATIONS);
  return Math.floor(DOMAIN_SHARE[purpose] * (left + byDomain) - byDomain);
}

/** How many operations may go on that purpose now. */
export function allowance(parts: Parts, usage: Usage, purpose: Purpose): number {
  return usage.pausedUntil ? 0 : Math.max(0, headroom(parts, usage, purpose));
}

function quotaFailure({ clock }: Parts, { pausedUntil }: Usage): GoogleFailure {
  const wait = pausedUntil ? pausedUntil.getTime() - clock.now().getTime() : QUOTA_RECHECK;
  return new GoogleFailure('The Google Ads quota allows no more for now', { kind: 'quota', wait });
}

export function requireAllowance(parts: Parts, usage: Usage, purpose: Purpose, operations: number): void {
  if (allowance(parts, usage, purpose) < operations) throw quotaFailure(parts, usage);
}

/**
 * Books operations before they are sent, since Google also counts those that it refuses. Booking first and checking
 * second needs no lock: of two processes that race for the last operations, at least one sees the other's.
 */
export async function spend(parts: Parts, spender: Spender, purpose: Purpose, operations: number): Promise<void> {
  const row = {
    quarter: new Date(quarterOf(parts.clock.now())),
    domainId: spender.domainId ?? null,
    forReports: purpose === 'reports',
  };
  const book = (count: number): Promise<number> =>
    execute(
      parts.db,
      `insert into google_operations as booked values ($quarter, $domainId, $forReports, $count)
       on conflict (quarter, domain_id, for_reports) do update set operations = booked.operations + $count`,
      { ...row, count },
    );

  await book(operations);
  const usage = await readUsage(parts, spender);
  if (!usage.pausedUntil && headroom(parts, usage, purpose) >= 0) return;
  await book(-operations);
  throw quotaFailure(parts, usage);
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
  return isLongPause || headroom(parts, usage, 'reports') <= 0;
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
