import { costPerClick, type AvoidedSpend, type Between, type ExcludedOffender, type Period } from '@clickweir/contract';
import { round } from 'lodash-es';
import type { DomainRow } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import { select, type Bind } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { readHoldoutSample } from '../../protection/blocks/auto/holdout';
import { FEWEST_OFFENDERS, measuredRate, rangeOfReturns } from '../../protection/blocks/auto/return-rate';
import { findAccount } from '../../protection/connections/ad-accounts';
import { loadAccountHistory } from '../../protection/connections/former-accounts';
import { IS_CHOSEN } from '../../protection/connections/prices';
import { addUp } from '../../protection/rollups/days';
import {
  bindPeriod,
  EXCLUDED_OFFENDERS,
  expectedBetween,
  LISTED_IN_PERIOD,
  LONGEST_RUN,
} from '../../protection/rollups/expected-clicks';
import { NO_SUMS, readDaySums, type AccountSums } from '../figures/account-figures';
import { flushedPeriod } from '../figures/period';

const OFFENDERS_LISTED = 50;

const OF_THE_ACCOUNT = `account_index = any($accountIndexes::integer[]) and ${IS_CHOSEN}`;

const OFFENDERS = `
  select *, ${expectedBetween('first_day', 'last_day')} as expected,
         date_part('epoch', least(ended_at, $now::timestamptz, $end) - greatest(listed_at, $start)) / 86400 as days
    from (${EXCLUDED_OFFENDERS}) offenders
   where ${OF_THE_ACCOUNT}`;

const REPEATS_A_DAY = 'case when clicks_before > 1 then (clicks_before - 1) / days_before::float8 end';

/** `low` and `high` bound the clicks that the offenders' exclusion is assumed to have prevented. */
type Excluded = Between & { days: number; countedDays: number };

async function sumOffenders({ db }: Dependencies, bind: Bind): Promise<Excluded> {
  const [sums] = await select(
    db,
    `select coalesce(sum(days), 0) as days,
            coalesce(sum(greatest(least(last_day, ${LONGEST_RUN}) - first_day + 1, 0)), 0) as "countedDays",
            floor(coalesce(sum(expected) filter (where clicks_before > 1), 0) / 2) as low,
            round(coalesce(sum(days * greatest(${REPEATS_A_DAY}, 1 / 7::float8)), 0)) as high
       from (${OFFENDERS}) offenders`,
    bind,
  );
  return sums as Excluded;
}

/** This takes nearly as long as all the sums, so it runs beside them. */
async function countOffenders({ db }: Dependencies, bind: Bind): Promise<number> {
  const sql = `select count(distinct network) from (${LISTED_IN_PERIOD}) listed where ${OF_THE_ACCOUNT}`;
  return (await select<{ count: number }>(db, sql, bind))[0]?.count ?? 0;
}

async function listOffenders({ db }: Dependencies, bind: Bind): Promise<ExcludedOffender[]> {
  const rows = await select<Omit<ExcludedOffender, 'blockedAt'> & { blockedAt: Date }>(
    db,
    `select abbrev(network::inet) as value, "blockedAt", "clicksBefore", "daysBefore", arrived, "expectedClicks"
       from (select network, blocked_at as "blockedAt", max(clicks_before) as "clicksBefore",
                    max(days_before) as "daysBefore", max(arrived) as arrived, sum(expected) as "expectedClicks"
               from (${OFFENDERS}) offenders
              where expected > 0
              group by blocked_at, network order by "expectedClicks" desc, network limit ${OFFENDERS_LISTED}) worst
      order by "expectedClicks" desc, network`,
    bind,
  );
  return rows.map((row) => ({ ...row, blockedAt: row.blockedAt.toISOString() }));
}

const around = (estimate: number, { low, high }: Between): Between => ({
  low: Math.min(low, estimate),
  high: Math.max(high, estimate),
});

/** At the mean price of the expected clicks, or at the account's while there are none. */
function priceRange(clicks: Between | null, sums: AccountSums): Pick<AvoidedSpend, 'spendMicros' | 'cpcMicros'> {
  const cpcMicros =
    costPerClick(sums.expectedMicros, sums.expectedClicks) || costPerClick(sums.costMicros, sums.clicks);
  if (!clicks || cpcMicros === null) return { cpcMicros, spendMicros: null };
  return {
    cpcMicros,
    spendMicros: around(sums.expectedMicros, { low: clicks.low * cpcMicros, high: clicks.high * cpcMicros }),
  };
}

/** The range around Savings' expected clicks. Only Google excludes addresses, so its account and its prices apply. */
export async function estimateAvoidedSpend(
  deps: Dependencies,
  domain: DomainRow,
  period: Period,
): Promise<AvoidedSpend> {
  const now = deps.clock.now();
  const [account, history, sample] = await Promise.all([
    findAccount(deps, domain.id, 'google'),
    loadAccountHistory(deps.db, domain.id),
    readHoldoutSample(deps.db, domain.id, now),
  ]);
  const scope = { domainId: domain.id, platform: 'google' as const, accountIndexes: history.indexesOf('google') };
  const rate = domain.holdout ? measuredRate(sample) : null;
  const bind = { ...scope, ...history.ends, ...bindPeriod(period), rate, now };
  const [days, excluded, blockedOffenders, offenders] = await Promise.all([
    readDaySums(deps, scope, period),
    sumOffenders(deps, bind),
    countOffenders(deps, bind),
    rate === null ? listOffenders(deps, bind) : [],
  ]);

  const sums = addUp(NO_SUMS, days);
  const isEstimable = sums.expectedClicks > 0 || blockedOffenders >= FEWEST_OFFENDERS;
  const likely = rate === null ? excluded : rangeOfReturns(sample, excluded.days / sample.days);
  const clicks = isEstimable ? around(sums.expectedClicks, likely) : null;
  return {
    basis: !clicks ? 'too_little_data' : rate === null ? 'assumed' : 'measured',
    expectedClicks: sums.expectedClicks,
    clicks,
    ...priceRange(clicks, sums),
    currency: account?.currency ?? null,
    offenders,
    blockedOffenders,
    blockedDays: round(excluded.days, 1),
    countedDays: excluded.countedDays,
    heldOutOffenders: sample.offenders,
    heldOutReturns: sample.returns,
    returnsPerDay: rate,
  };
}

export const avoidedSpendHandler = handle('getAvoidedSpend', async (deps, { domain, query }) =>
  estimateAvoidedSpend(deps, domain, await flushedPeriod(deps, domain, query)),
);
