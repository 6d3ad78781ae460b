import { addDays, dayOf, REFUND_DAYS, type DaySpan, type Period, type RefundPack } from '@clickweir/contract';
import { compact, filter, find, uniqBy } from 'lodash-es';
import type { DomainRow } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { invalidField } from '../../core/http/problem';
import { findAccount, type AdAccount } from '../../protection/connections/ad-accounts';
import { accountIndexAt, archiveKeyOf, loadAccountHistory } from '../../protection/connections/former-accounts';
import { IS_CHOSEN } from '../../protection/connections/prices';
import { bindCampaignDays, type AccountScope } from '../../protection/rollups/campaign-days';
import { firstKeptDay } from '../../protection/rollups/kept-days';
import type { ClickCondition } from '../ledger/scope';

/** The dates and the Google account that a refund pack covers. */
export interface Claim {
  period: Period;
  scope: AccountScope;
  /** Every Google account that the domain has had, the latest first, and the one that is claimed for. */
  accounts: RefundPack['accounts'];
  owner?: Pick<AdAccount, 'externalAccountId' | 'currency'>;
  /** That account while it is connected. */
  connected?: AdAccount;
  /** Its fake clicks and its clicks from blocked devices. */
  clicks: ClickCondition;
}

const IS_CLAIMED = `platform = 'google' and (fake or visitor_denied) and (campaign_id is null or ${IS_CHOSEN})
  and ${accountIndexAt('started_at', 'google')} = any($accountIndexes::integer[])`;

/** The chosen dates, or the last 60 days. They lie within retention, so that the summary and the clicks agree. */
function refundPeriod(deps: Dependencies, { reportTimeZone: timeZone }: DomainRow, chosen: Partial<DaySpan>): Period {
  const [earliest, today] = [firstKeptDay(deps, timeZone), dayOf(deps.clock.now(), timeZone)];
  for (const field of ['from', 'to'] as const) {
    const day = chosen[field] ?? today;
    if (day > today) throw invalidField(field, 'in_future');
    if (day < earliest) throw invalidField(field, 'no_longer_kept');
  }
  const to = chosen.to ?? today;
  const usualStart = addDays(to, 1 - REFUND_DAYS);
  const from = chosen.from ?? (usualStart < earliest ? earliest : usualStart);
  if (to < from) throw invalidField('to', 'before_start');
  return { from, to, timeZone };
}

export async function findClaim(
  deps: Dependencies,
  domain: DomainRow,
  { customerId, ...dates }: Partial<DaySpan> & { customerId?: string },
): Promise<Claim> {
  const period = refundPeriod(deps, domain, dates);
  const [current, history] = await Promise.all([
    findAccount(deps, domain.id, 'google'),
    loadAccountHistory(deps.db, domain.id),
  ]);
  const former = filter(history.former, { platform: 'google' }).reverse();
  const all = uniqBy(compact([current, ...former]), 'externalAccountId');
  const owner = customerId ? find(all, { externalAccountId: customerId }) : all[0];
  if (customerId && !owner) throw invalidField('customerId');

  const accountIndexes = history.indexesOf('google', owner?.externalAccountId);
  const archiveKey = owner && 'leftAt' in owner ? archiveKeyOf(owner) : null;
  const scope = { domainId: domain.id, platform: 'google' as const, accountIndexes, archiveKey };
  return {
    period,
    scope,
    accounts: all.map(({ externalAccountId, name }) => ({ customerId: externalAccountId, name })),
    owner,
    connected: owner === current ? current : undefined,
    clicks: { sql: IS_CLAIMED, bind: { ...bindCampaignDays(scope, period), ...history.ends } },
  };
}
