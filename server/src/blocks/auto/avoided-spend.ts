import {
  boundsOfSpan,
  costPerClick,
  spanOfRange,
  type AvoidedSpend,
  type Between,
  type RangeName,
} from '@clickweir/contract';
import { round } from 'lodash-es';
import { DAY, SECOND, shift } from '../../clock';
import { connections } from '../../connections/model';
import { select } from '../../db/sql';
import type { DomainRow } from '../../domains/model';
import type { Parts } from '../../parts';
import { CHOSEN_METRICS } from '../../reports/prices';
import { addUp } from '../../totals/days';
import { rangeOfReturns, type Sample } from './count-range';

export type AvoidedClicks = Omit<AvoidedSpend, 'spendMicros' | 'cpcMicros' | 'currency'>;

interface Spells {
  offenders: number;
  days: number;
}

/** With the clicks that they are assumed to have been kept from, at least and at most. */
type Blocked = Spells & Between;

/** Two instants that have passed. */
interface Period {
  start: Date;
  end: Date;
  /** Blocks from this instant on have not reached Google, and so have prevented nothing. */
  unsentSince?: Date;
}

const NONE_BLOCKED: Blocked = { offenders: 0, days: 0, low: 0, high: 0 };
/** These are added up side by side. */
const HALVES = ['offender < 0', 'offender >= 0'];
const FEWEST_OFFENDERS = 5;
const HOLDOUT_WINDOW = 30 * DAY;

/** As `start_day` and `end_day` have it. */
const dayNumber = (instant: Date): number => instant.getTime() / SECOND / (DAY / SECOND);

/** Two statements side by side, because grouping a large domain's spells by offender takes several times as long. */
async function sumBlocked({ db }: Parts, domainId: string, period: Period, among: string): Promise<Blocked> {
  const [start, end] = [dayNumber(period.start), dayNumber(period.end)];
  if (start >= end) return NONE_BLOCKED;
  const bind = { domainId, start, end, sentBefore: Math.min(end, dayNumber(period.unsentSince ?? period.end)) };
  const spells = `from block_spells
    where domain_id = $domainId and ${among} and not held_out and end_day > start_day
      and start_day < $sentBefore and end_day > $start`;
  const days = '(least(end_day, $end) - greatest(start_day, $start))';
  // Most offenders never repeated, and their time is added up with no more arithmetic.
  const ofRepeaters = (perDay: string): string => `coalesce(sum(${days} * ${perDay}) filter (where repeats > 0), 0)`;
  const [[sums], [count]] = await Promise.all([
    select(
      db,
      `select coalesce(sum(${days}), 0) as days,
              ${ofRepeaters('repeats / greatest(end_day - start_day, 1)')} as low,
              coalesce(sum(${days}), 0) / 7
                + ${ofRepeaters('greatest(repeats / greatest(repeat_days, 1) - 1 / 7::float8, 0)')} as high
         ${spells}`,
      bind,
    ),
    select(db, `select count(*) as offenders from (select distinct on (offender) offender ${spells}) offenders`, bind),
  ]);
  return { ...sums, ...count } as Blocked;
}

/** A spell keeps its returns as one count, so all its days go with them, also those before the window. */
async function sumHeldOut({ db, clock }: Parts, domainId: string): Promise<Spells & Sample> {
  const now = clock.now();
  const [sums] = await select(
    db,
    `select count(*) as offenders, coalesce(sum(days), 0) as days, coalesce(sum(returns), 0)::float8 as returns,
            coalesce(sum(returns::float8 ^ 2), 0) as squares, coalesce(max(returns), 0) as most
       from (select sum(least(end_day, $now) - start_day) as days, sum(returns) as returns
               from block_spells
              where domain_id = $domainId and held_out and least(end_day, $now) > greatest(start_day, $since)
              group by territory) offenders`,
    { domainId, now: dayNumber(now), since: dayNumber(shift(now, -HOLDOUT_WINDOW)) },
  );
  return sums as Spells & Sample;
}

/** How many clicks the domain's auto blocks likely prevented. */
export async function estimateAvoidedClicks(parts: Parts, domainId: string, period: Period): Promise<AvoidedClicks> {
  const [heldOut, ...halves] = await Promise.all([
    sumHeldOut(parts, domainId),
    ...HALVES.map((half) => sumBlocked(parts, domainId, period, half)),
  ]);
  const blocked = addUp(NONE_BLOCKED, halves);
  const working = {
    blockedOffenders: blocked.offenders,
    blockedDays: round(blocked.days, 1),
    heldOutOffenders: heldOut.offenders,
    heldOutReturns: heldOut.returns,
  };
  if (blocked.offenders < FEWEST_OFFENDERS) return { ...working, basis: 'too_little_data', clicks: null };
  if (heldOut.offenders >= FEWEST_OFFENDERS) {
    return { ...working, basis: 'measured', clicks: rangeOfReturns(heldOut, blocked.days / heldOut.days) };
  }
  // A sum that should be whole can be a hair beside it.
  const [low, high] = [round(blocked.low, 6), round(blocked.high, 6)];
  const clicks = { low: Math.floor(Math.min(low, high)), high: Math.ceil(high) };
  return { ...working, basis: 'assumed', clicks };
}

/** Only Google excludes addresses, so nothing counts from before it was connected, and its prices apply. */
export async function estimateAvoidedSpend(parts: Parts, domain: DomainRow, range: RangeName): Promise<AvoidedSpend> {
  const now = parts.clock.now();
  const span = spanOfRange(range, now, domain.reportTimeZone);
  const [connection, [spent]] = await Promise.all([
    connections(parts.db).findOne({ where: { domainId: domain.id, platform: 'google' }, raw: true }),
    select<{ cost: number; clicks: number }>(
      parts.db,
      `select coalesce(sum(cost_micros), 0)::float8 as cost, coalesce(sum(clicks), 0)::float8 as clicks
         from (${CHOSEN_METRICS}) metrics`,
      { domainIds: [domain.id], platform: 'google', ...span },
    ),
  ]);
  const { start, end } = boundsOfSpan(span, domain.reportTimeZone);
  const account = connection?.externalAccountId ? connection : null;
  const since = account?.connectedAt ?? now;
  const estimate = await estimateAvoidedClicks(parts, domain.id, {
    start: since > start ? since : start,
    end: now < end ? now : end,
    unsentSince: account?.status === 'connected' ? undefined : (account?.lastSyncAt ?? since),
  });

  const cpcMicros = account && spent ? costPerClick(spent.cost, spent.clicks) : null;
  const { clicks } = estimate;
  const spendMicros =
    clicks && cpcMicros !== null ? { low: clicks.low * cpcMicros, high: clicks.high * cpcMicros } : null;
  return { ...estimate, spendMicros, cpcMicros, currency: account?.currency ?? null };
}
