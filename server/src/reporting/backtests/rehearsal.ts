import { listDays, spanOfRange, startOfDay, type Platform, type RehearsalOutcome } from '@clickweir/contract';
import { sumBy } from 'lodash-es';
import type { DomainRow } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import { HOUR, shift } from '../../core/clock';
import { execute, select, type Bind } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { listAccountsInPlan } from '../../protection/connections/ad-accounts';
import {
  ACCOUNT_INDEX_OF_CLICK,
  loadAccountHistory,
  type AccountEnds,
} from '../../protection/connections/former-accounts';
import { loadPrices } from '../../protection/connections/prices';
import { HAS_BELIEVED_CONVERSION } from '../../protection/scoring/conversion-doubts';
import { CLICKS_WITH_SESSIONS } from '../../protection/traffic/clicks';

type Policy = Pick<DomainRow, 'fraudThreshold' | 'rules'>;
type PolicyName = 'current' | 'proposed';
/** The devices behind the clicks, or behind the flagged ones, that converted in any visit. */
type Buyers = 'buyers' | `${PolicyName}Buyers`;

/** One campaign's clicks on one day, which is counted from 1. */
interface Tally extends Record<PolicyName | 'adClicks', number>, Record<Buyers, string[] | null> {
  day: number;
  platform: Platform;
  accountIndex: number;
  campaignId: string | null;
}

/** SQL for whether a policy flags a stored click, with the values that it needs. */
function flaggedBy(name: PolicyName, { fraudThreshold, rules }: Policy): { sql: string; bind: Bind } {
  const tests = [`coalesce(base_score, risk_score) >= $${name}Threshold`];
  if (rules.countries) tests.push(`country <> all($${name}Countries::text[])`);
  if (rules.vpnIsFake) tests.push(`address_kind = 'vpn'`);
  if (rules.clickLimit) {
    const isOverLimit = (window: string): string =>
      `lag(started_at, $${name}Clicks::integer) over ${window} > started_at - $${name}Period::interval`;
    tests.push(isOverLimit('device'), `address_kind is null and ${isOverLimit('line')}`);
  }
  return {
    sql: `address_kind is distinct from 'allowed' and (${tests.join(' or ')})`,
    bind: {
      [`${name}Threshold`]: fraudThreshold,
      [`${name}Countries`]: rules.countries,
      [`${name}Clicks`]: rules.clickLimit?.clicks,
      [`${name}Period`]: `${rules.clickLimit?.hours} hours`,
    },
  };
}

function tallyClicks(
  { db }: Dependencies,
  domain: DomainRow,
  proposal: Policy,
  dayStarts: Date[],
  ends: AccountEnds,
): Promise<Tally[]> {
  const [current, proposed] = [flaggedBy('current', domain), flaggedBy('proposed', proposal)];
  // A click early in the period may be over a limit because of clicks before it.
  const hoursBefore = Math.max(domain.rules.clickLimit?.hours ?? 0, proposal.rules.clickLimit?.hours ?? 0);
  const since = shift(dayStarts[0] as Date, -hoursBefore * HOUR);
  const sql = `
     select day, platform, account_index as "accountIndex", campaign_id as "campaignId",
            count(*) as "adClicks", json_agg(device) filter (where bought) as buyers,
            count(*) filter (where now) as current, json_agg(device) filter (where now and bought) as "currentBuyers",
            count(*) filter (where next) as proposed, json_agg(device) filter (where next and bought) as "proposedBuyers"
       from (select width_bucket(started_at, $dayStarts::timestamptz[]) as day, platform, campaign_id,
                    ${ACCOUNT_INDEX_OF_CLICK} as account_index, device_fingerprint as device,
                    device_fingerprint in (select device_fingerprint from sessions
                                            where domain_id = $domainId and started_at >= $since and ${HAS_BELIEVED_CONVERSION}) as bought,
                    ${current.sql} as now, ${proposed.sql} as next
               from ${CLICKS_WITH_SESSIONS}
              where domain_id = $domainId and started_at >= $since and sessions.started_at >= $since and not denied
             window device as (partition by device_fingerprint order by started_at rows current row),
                    line as (partition by set_masklen(ip::cidr, least(masklen(ip), 64))
                             order by started_at rows current row)) clicks
      where day > 0
      group by 1, 2, 3, 4`;
  const bind = { domainId: domain.id, since, dayStarts, ...ends, ...current.bind, ...proposed.bind };
  return db.transaction(async (transaction) => {
    // A click limit sorts the clicks twice, and with the default memory both sorts go to disk.
    await execute(db, `set local work_mem = '32MB'`, {}, transaction);
    return select<Tally>(db, sql, bind, transaction);
  });
}

/** Judges the last 30 days' clicks by the saved policy and by a proposed one, from their stored scores. */
export const rehearsalHandler = handle('rehearse', async (deps, { domain, body }) => {
  const { fraudThreshold = domain.fraudThreshold, rules = domain.rules } = body;
  const span = spanOfRange('30d', deps.clock.now(), domain.reportTimeZone);
  const days = listDays(span);
  const dayStarts = days.map((day) => startOfDay(day, domain.reportTimeZone));
  const history = await loadAccountHistory(deps.db, domain.id);
  const tallies = await tallyClicks(deps, domain, { fraudThreshold, rules }, dayStarts, history.ends);
  const countPeople = (buyers: Buyers): number => new Set(tallies.flatMap((tally) => tally[buyers] ?? [])).size;
  const accounts = await listAccountsInPlan(deps, [domain]);
  const priceLists = await Promise.all(
    accounts.map(async (account) => ({
      ...account,
      priceOf: await loadPrices(deps, domain.id, account.platform, span),
    })),
  );

  const outcomeOf = (name: PolicyName): RehearsalOutcome => {
    const costs = new Map<string, number>();
    for (const { platform, currency, priceOf } of priceLists) {
      const accountIndexes = history.indexesOf(platform);
      const costOf = (tally: Tally): number =>
        tally.platform === platform && accountIndexes.includes(tally.accountIndex)
          ? tally[name] * (priceOf(days[tally.day - 1] ?? '', tally.campaignId) ?? 0)
          : 0;
      if (currency) costs.set(currency, (costs.get(currency) ?? 0) + sumBy(tallies, costOf));
    }
    return {
      flaggedClicks: sumBy(tallies, name),
      buyersCaught: countPeople(`${name}Buyers`),
      costs: [...costs].map(([currency, micros]) => ({ currency, micros })),
    };
  };
  return {
    adClicks: sumBy(tallies, 'adClicks'),
    buyers: countPeople('buyers'),
    current: outcomeOf('current'),
    proposed: outcomeOf('proposed'),
  };
});
