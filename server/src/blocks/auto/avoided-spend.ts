import { boundsOfSpan, costPerClick, spanOfRange, type AvoidedSpend, type RangeName } from '@clickweir/contract';
import { round } from 'lodash-es';
import { DAY, shift } from '../../clock';
import { select } from '../../db/sql';
import type { DomainRow } from '../../domains/model';
import type { Parts } from '../../parts';
import { CHOSEN_METRICS } from '../../reports/prices';
import { rangeOfReturns, type Sample } from './count-range';

export type AvoidedClicks = Omit<AvoidedSpend, 'spendMicros' | 'cpcMicros' | 'currency'>;

interface Spells extends Sample {
  offenders: number;
  days: number;
  /** The clicks that they are assumed to have been kept from, at least and at most. */
  low: number;
  high: number;
}

const FEWEST_OFFENDERS = 5;
const HOLDOUT_WINDOW = 30 * DAY;

async function sumSpells({ db }: Parts, domainId: string, heldOut: boolean, start: Date, end: Date): Promise<Spells> {
  const [sums] = await select<Spells>(
    db,
    `select count(*) as offenders, coalesce(sum(days), 0) as days, coalesce(sum(returns), 0)::float8 as returns,
            coalesce(sum(returns::float8 ^ 2), 0) as squares, coalesce(max(returns), 0) as most,
            coalesce(sum(low), 0) as low, coalesce(sum(high), 0) as high
       from (select sum(days) as days, sum(returns) as returns, sum(days * repeats / greatest(length, 1)) as low,
                    sum(days * greatest(repeats / greatest(repeat_days, 1), 1 / 7::float8)) as high
               from (select *, date_part('epoch', ends_at - started_at) / 86400 as length,
                            date_part('epoch', least(ends_at, $end) - greatest(started_at, $start)) / 86400 as days
                       from block_spells
                      where domain_id = $domainId and held_out = $heldOut and ends_at > $start and started_at < $end) s
              where days > 0
              group by territory) offenders`,
    { domainId, heldOut, start, end },
  );
  return sums as Spells;
}

/** How many clicks the domain's auto blocks likely prevented between two instants that have passed. */
export async function estimateAvoidedClicks(
  parts: Parts,
  domainId: string,
  start: Date,
  end: Date,
): Promise<AvoidedClicks> {
  const now = parts.clock.now();
  const [blocked, heldOut] = await Promise.all([
    sumSpells(parts, domainId, false, start, end),
    sumSpells(parts, domainId, true, shift(now, -HOLDOUT_WINDOW), now),
  ]);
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
  const clicks = { low: Math.floor(Math.min(blocked.low, blocked.high)), high: Math.ceil(blocked.high) };
  return { ...working, basis: 'assumed', clicks };
}

/** Only Google excludes addresses, so nothing counts from before it was connected, and its prices apply. */
export async function estimateAvoidedSpend(parts: Parts, domain: DomainRow, range: RangeName): Promise<AvoidedSpend> {
  const now = parts.clock.now();
  const span = spanOfRange(range, now, domain.reportTimeZone);
  const [[account], [spent]] = await Promise.all([
    select<{ connectedAt: Date; currency: string | null }>(
      parts.db,
      `select connected_at as "connectedAt", currency from connections
        where domain_id = $domainId and platform = 'google' and external_account_id is not null`,
      { domainId: domain.id },
    ),
    select<{ cost: number; clicks: number }>(
      parts.db,
      `select coalesce(sum(cost_micros), 0)::float8 as cost, coalesce(sum(clicks), 0)::float8 as clicks
         from (${CHOSEN_METRICS}) metrics`,
      { domainIds: [domain.id], platform: 'google', ...span },
    ),
  ]);
  const { start, end } = boundsOfSpan(span, domain.reportTimeZone);
  const since = account?.connectedAt ?? now;
  const estimate = await estimateAvoidedClicks(parts, domain.id, since > start ? since : start, now < end ? now : end);

  const cpcMicros = account && spent ? costPerClick(spent.cost, spent.clicks) : null;
  const { clicks } = estimate;
  const spendMicros =
    clicks && cpcMicros !== null ? { low: clicks.low * cpcMicros, high: clicks.high * cpcMicros } : null;
  return { ...estimate, spendMicros, cpcMicros, currency: account?.currency ?? null };
}
