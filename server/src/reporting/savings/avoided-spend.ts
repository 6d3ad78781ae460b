import { costPerClick, type AvoidedSpend, type Between, type ExcludedOffender, type Period } from '@clickweir/contract';
import { mapValues, round } from 'lodash-es';
import type { DomainRow } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import { select, type Bind } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { readHoldoutSample } from '../../protection/blocks/auto/holdout';
import { FEWEST_OFFENDERS, measuredRate, rangeOfReturns } from '../../protection/blocks/auto/return-rate';
import { findAccount } from '../../protection/connections/ad-accounts';
import { loadAccountHistory } from '../../protection/connections/former-accounts';
import { IS_CHOSEN } from '../../protection/connections/prices';
import { sumEach } from '../../protection/rollups/campaign-days';
import { addUp } from '../../protection/rollups/days';
import { bindPeriod } from '../../protection/rollups/expected-clicks';
import { OTHER_PERIODS, SETTLED_PERIODS } from '../../protection/rollups/settled-periods';
import { NO_SUMS, readStoredDaySums, type AccountSums } from '../figures/account-figures';
import { flushedPeriod } from '../figures/period';

const OFFENDERS_LISTED = 50;

const ofTheAccount = (periods: string): string =>
  `select * from (${periods}) periods where account_index = any($accountIndexes::integer[]) and ${IS_CHOSEN}`;

const REPEATS_A_DAY = 'case when clicks_before > 1 then (clicks_before - 1) / days_before::float8 end';

/** `repeated` and `atOwnPace` are the clicks from which the low and the high estimate are made. */
const SUMMED = {
  days: 'days',
  countedDays: 'counted_days',
  repeated: 'case when clicks_before > 1 then expected end',
  atOwnPace: `days * greatest(${REPEATS_A_DAY}, 1 / 7::float8)`,
};
const NONE_EXCLUDED = { offenders: 0, ...mapValues(SUMMED, () => 0) };

const sumsOf = (periods: string, offenders: string): string => `
  select count(${offenders}) as offenders, ${sumEach(SUMMED)}
    from (${ofTheAccount(periods)}) offenders`;

async function sumOffenders({ db }: Dependencies, bind: Bind): Promise<typeof NONE_EXCLUDED> {
  const queries = [sumsOf(SETTLED_PERIODS, '*'), sumsOf(OTHER_PERIODS, 'distinct network')];
  const parts = await Promise.all(queries.map((sql) => select<typeof NONE_EXCLUDED>(db, sql, bind)));
  return addUp(NONE_EXCLUDED, parts.flat());
}

async function listOffenders({ db }: Dependencies, bind: Bind): Promise<ExcludedOffender[]> {
  const rows = await select<Omit<ExcludedOffender, 'blockedAt'> & { blockedAt: Date }>(
    db,
    `select abbrev(network::inet) as value, "blockedAt", "clicksBefore", "daysBefore", arrived, "expectedClicks"
       from (select network, blocked_at as "blockedAt", max(clicks_before) as "clicksBefore",
                    max(days_before) as "daysBefore", max(arrived) as arrived, sum(expected) as "expectedClicks"
               from ((${ofTheAccount(SETTLED_PERIODS)} and expected > 0 order by expected desc, network limit ${OFFENDERS_LISTED})
                     union all ${ofTheAccount(OTHER_PERIODS)}) offenders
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
  const bind = { ...scope, ...history.ends, ...bindPeriod(period), rate: null, now };
  const [days, excluded, offenders] = await Promise.all([
    readStoredDaySums(deps, domain.id, 'google', period),
    sumOffenders(deps, bind),
    rate === null ? listOffenders(deps, bind) : [],
  ]);

  const sums = addUp(NO_SUMS, days);
  const isEstimable = sums.expectedClicks > 0 || excluded.offenders >= FEWEST_OFFENDERS;
  const assumed = { low: Math.floor(excluded.repeated / 2), high: Math.round(excluded.atOwnPace) };
  const likely = rate === null ? assumed : rangeOfReturns(sample, excluded.days / sample.days);
  const clicks = isEstimable ? around(sums.expectedClicks, likely) : null;
  return {
    basis: !clicks ? 'too_little_data' : rate === null ? 'assumed' : 'measured',
    expectedClicks: sums.expectedClicks,
    clicks,
    ...priceRange(clicks, sums),
    currency: account?.currency ?? null,
    offenders,
    blockedOffenders: excluded.offenders,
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
