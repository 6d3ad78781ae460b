import { Op } from 'sequelize';
import { DAY, MINUTE, shift } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { scheduledJob } from '../../core/jobs/job';
import { quarterOf } from '../../protection/rollups/changes';
import { GoogleFailure } from './failure';

/** Operations by quarter of an hour. They stay when their domain is deleted, as Google still counts them. */
const bookings = defineModel('google_operations', {
  quarter: column.timestamp.key(),
  domainId: column.uuid.nullable(),
  forReports: column.boolean.key(),
  operations: column.bigint,
});

const pauses = defineModel('google_pauses', { scope: column.text.key(), endsAt: column.timer });

/** `requested` is whatever a user sets off: connecting, blocking by hand, and also every removal. */
export type Purpose = 'requested' | 'autoBlocks' | 'imports' | 'reports';

/** Operations of the last 24 hours. */
export interface Usage {
  left: number;
  /** Spent on everything but reports: by all domains, by the one asked about, and by all of its owner's. */
  onLists: number;
  byDomain: number;
  byUser: number;
  /** When a wait that Google demanded ends. */
  pausedUntil: Date | null;
}

export interface Spender {
  domainId?: string;
  customerId?: string;
}

/**
 * A domain, and all of a user's together, may take that share of what everyone else leaves, so that no flood or
 * import spends the whole quota. The purpose also stops with `reserve` of the quota left, which is kept for new blocks.
 */
const LIMITS: Record<Purpose, { ofDomain: number; ofUser: number; reserve: number }> = {
  requested: { ofDomain: 0.9, ofUser: 0.9, reserve: 0 },
  autoBlocks: { ofDomain: 0.5, ofUser: 0.8, reserve: 0 },
  imports: { ofDomain: 0.25, ofUser: 0.4, reserve: 0.1 },
  reports: { ofDomain: 1, ofUser: 1, reserve: 0.1 },
};
/** A read, an eviction and a create. */
export const COST_OF_A_BLOCK = 3;
export const QUOTA_RECHECK = 5 * MINUTE;
const WHOLE_PROJECT = 'project';

const windowStart = (now: Date): Date => new Date(quarterOf(shift(now, -DAY)));
const scopeOf = ({ secrets }: Dependencies, customerId?: string): string =>
  customerId ? secrets.digest(customerId) : WHOLE_PROJECT;

/** One for each spender, in their order. */
export function readUsages(deps: Dependencies, spenders: Spender[]): Promise<Usage[]> {
  const now = deps.clock.now();
  return select<Usage>(
    deps.db,
    `with spent as (select domain_id, for_reports, sum(operations) as operations
                      from google_operations where quarter >= $since group by 1, 2),
          by_user as (select user_id, sum(operations) as operations
                        from spent join domains on id = domain_id where not for_reports group by 1)
     select (select $limit - coalesce(sum(operations), 0) from spent)::bigint as "left",
            (select coalesce(sum(operations), 0) from spent where not for_reports)::bigint as "onLists",
            coalesce(spent.operations, 0)::bigint as "byDomain",
            coalesce(by_user.operations, 0)::bigint as "byUser",
            (select max(ends_at) from google_pauses
              where scope in ($project, asked.scope) and ends_at > $now) as "pausedUntil"
       from unnest($domainIds::uuid[], $scopes::text[]) with ordinality as asked (domain_id, scope, place)
       left join spent on spent.domain_id = asked.domain_id and not for_reports
       left join domains on domains.id = asked.domain_id
       left join by_user using (user_id)
      order by place`,
    {
      domainIds: spenders.map(({ domainId }) => domainId ?? null),
      scopes: spenders.map(({ customerId }) => scopeOf(deps, customerId)),
      project: WHOLE_PROJECT,
      limit: deps.settings.GOOGLE_DAILY_OPERATIONS,
      now,
      since: windowStart(now),
    },
  );
}

export async function readUsage(deps: Dependencies, spender: Spender = {}): Promise<Usage> {
  const [usage] = await readUsages(deps, [spender]);
  return usage as Usage;
}

function headroom({ settings }: Dependencies, { left, byDomain, byUser }: Usage, purpose: Purpose): number {
  const { ofDomain, ofUser, reserve } = LIMITS[purpose];
  return Math.floor(
    Math.min(
      ofDomain * (left + byDomain) - byDomain,
      ofUser * (left + byUser) - byUser,
      left - reserve * settings.GOOGLE_DAILY_OPERATIONS,
    ),
  );
}

/** How many operations may go on that purpose now. */
export function allowance(deps: Dependencies, usage: Usage, purpose: Purpose): number {
  return usage.pausedUntil ? 0 : Math.max(0, headroom(deps, usage, purpose));
}

function quotaFailure({ clock }: Dependencies, { pausedUntil }: Usage): GoogleFailure {
  const wait = pausedUntil ? pausedUntil.getTime() - clock.now().getTime() : QUOTA_RECHECK;
  return new GoogleFailure('The Google Ads quota allows no more for now', { kind: 'quota', wait });
}

export function requireAllowance(deps: Dependencies, usage: Usage, purpose: Purpose, operations: number): void {
  if (allowance(deps, usage, purpose) < operations) throw quotaFailure(deps, usage);
}

/**
 * Books operations before they are sent, since Google also counts those that it refuses. Booking first and checking
 * second needs no lock: of two processes that race for the last operations, at least one sees the other's.
 */
export async function spend(deps: Dependencies, spender: Spender, purpose: Purpose, operations: number): Promise<void> {
  const row = {
    quarter: new Date(quarterOf(deps.clock.now())),
    domainId: spender.domainId ?? null,
    forReports: purpose === 'reports',
  };
  const book = (count: number): Promise<number> =>
    execute(
      deps.db,
      `insert into google_operations as booked values ($quarter, $domainId, $forReports, $count)
       on conflict (quarter, domain_id, for_reports) do update set operations = booked.operations + $count`,
      { ...row, count },
    );

  await book(operations);
  const usage = await readUsage(deps, spender);
  if (!usage.pausedUntil && headroom(deps, usage, purpose) >= 0) return;
  await book(-operations);
  throw quotaFailure(deps, usage);
}

/** Holds every process back from one account or, without one, from Google altogether. */
export async function pause(deps: Dependencies, wait: number, customerId?: string): Promise<void> {
  await execute(
    deps.db,
    `insert into google_pauses as held values ($scope, $endsAt)
     on conflict (scope) do update set ends_at = greatest(held.ends_at, $endsAt)`,
    { scope: scopeOf(deps, customerId), endsAt: shift(deps.clock.now(), wait) },
  );
}

/** True when only the reserve for blocks is left, or Google has stopped the whole project for more than a moment. */
export async function isQuotaSpent(deps: Dependencies): Promise<boolean> {
  const usage = await readUsage(deps);
  const isLongPause = usage.pausedUntil !== null && usage.pausedUntil > shift(deps.clock.now(), QUOTA_RECHECK);
  return isLongPause || headroom(deps, usage, 'reports') <= 0;
}

export const deleteOldGoogleUsage = scheduledJob('deleteOldGoogleUsage', '29 * * * *', async ({ db, clock }) => {
  await bookings(db).destroy({ where: { quarter: { [Op.lt]: windowStart(clock.now()) } } });
  await pauses(db).destroy({ where: { endsAt: { [Op.lt]: clock.now() } } });
});
