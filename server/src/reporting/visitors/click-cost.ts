import { dayOf, type VisitorDetail } from '@clickweir/contract';
import { compact, map, sum, uniq } from 'lodash-es';
import type { DomainRow } from '../../accounts/domains/model';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { loadAccountHistory, ACCOUNT_INDEX_OF_CLICK } from '../../protection/connections/former-accounts';
import { connections } from '../../protection/connections/model';
import { loadPrices } from '../../protection/connections/prices';
import { CLICKS_WITH_SESSIONS, type ClickRow } from '../../protection/traffic/clicks';
import type { VisitorRow } from '../../protection/traffic/model';

/** The latest so many clicks are priced, and stand for the earlier ones. */
const PRICED_CLICKS = 200;

/** Currencies are never added, so a visitor who came through several platforms has no one cost. */
export async function clickCostOf(
  deps: Dependencies,
  { id: domainId, reportTimeZone }: DomainRow,
  { id, adClicks }: VisitorRow,
): Promise<VisitorDetail['clickCost']> {
  const { db, clock } = deps;
  const history = await loadAccountHistory(db, domainId);
  const clicks = await select<Pick<ClickRow, 'startedAt' | 'platform' | 'campaignId'> & { accountIndex: number }>(
    db,
    `select started_at as "startedAt", platform, campaign_id as "campaignId",
            ${ACCOUNT_INDEX_OF_CLICK} as "accountIndex"
       from ${CLICKS_WITH_SESSIONS}
      where domain_id = $domainId and visitor_id = $id and not denied order by started_at desc limit $limit`,
    { domainId, id, limit: Math.min(adClicks, PRICED_CLICKS), ...history.ends },
  );
  const [platform, other] = uniq(map(clicks, 'platform'));
  const first = clicks.at(-1);
  if (!first || !platform || platform === 'microsoft' || other) return null;

  const span = { from: dayOf(first.startedAt, reportTimeZone), to: dayOf(clock.now(), reportTimeZone) };
  const [priceOf, connection] = await Promise.all([
    loadPrices(deps, domainId, platform, span),
    connections(db).findOne({ where: { domainId, platform }, raw: true }),
  ]);
  const accountIndexes = history.indexesOf(platform);
  const own = clicks.filter(({ accountIndex }) => accountIndexes.includes(accountIndex));
  const prices = compact(own.map(({ startedAt, campaignId }) => priceOf(dayOf(startedAt, reportTimeZone), campaignId)));
  if (prices.length === 0 || !connection?.currency) return null;
  return { micros: Math.round((sum(prices) * adClicks) / clicks.length), currency: connection.currency };
}
