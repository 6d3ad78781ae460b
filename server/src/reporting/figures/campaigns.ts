import { sortByName, type CampaignRow, type DaySpan, type Platform } from '@clickweir/contract';
import { groupBy, map, orderBy } from 'lodash-es';
import { requirePlatform } from '../../accounts/api/access';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { pageOfList } from '../../core/http/paging';
import { readDates } from '../../core/http/period';
import { findAccount, hasDelivered, presentAccount, zoneOf } from '../../protection/connections/ad-accounts';
import { campaigns } from '../../protection/connections/figure-models';
import type { AccountScope } from '../../protection/rollups/campaign-days';
import { addUp, readFirstDay } from '../../protection/rollups/days';
import { flushBeforeRead } from '../../protection/rollups/flush';
import { figuresOf, findAccountScope, NO_SUMS, readCampaignSums, type AccountSums } from './account-figures';

type Campaign = Pick<CampaignRow, 'id' | 'externalId' | 'name' | 'status'>;

export interface CampaignSums {
  campaign: Campaign;
  sums: AccountSums;
}

const NO_CAMPAIGN: Campaign = { id: null, externalId: null, name: null, status: null };
const GONE = /^(removed|deleted|archived)$/i;

export function listChosenCampaigns({ db }: Dependencies, domainId: string, platform: Platform): Promise<Campaign[]> {
  const attributes = ['id', 'externalId', 'name', 'status'];
  const where = { domainId, platform, chosen: true };
  return campaigns(db).findAll({ attributes, where, order: ['externalId'], raw: true });
}

/** The domain's campaigns with their sums, and a last row for the clicks that name none of the account's. */
export async function readCampaigns(deps: Dependencies, scope: AccountScope, span: DaySpan): Promise<CampaignSums[]> {
  const [chosen, trackedSince] = await Promise.all([
    listChosenCampaigns(deps, scope.domainId, scope.platform),
    readFirstDay(deps, scope.domainId),
  ]);
  const rows = await readCampaignSums(deps, scope, span, trackedSince);
  const known = new Set(map(chosen, 'externalId'));
  const rowsOf = groupBy(rows, ({ campaignId }) => (known.has(campaignId) ? campaignId : ''));
  return [...chosen, NO_CAMPAIGN]
    .map((campaign) => ({ campaign, sums: addUp(NO_SUMS, rowsOf[campaign.externalId ?? ''] ?? []) }))
    .filter(({ campaign: { status }, sums }) => (status && !GONE.test(status)) || Object.values(sums).some(Boolean));
}

export const campaignsHandler = handle('listCampaigns', async (deps, { domain, query }) => {
  const { platform = 'google', sort = 'fakeClicks', order = sort === 'name' ? 'asc' : 'desc' } = query;
  requirePlatform(domain, platform);
  const [account] = await Promise.all([findAccount(deps, domain.id, platform), flushBeforeRead(deps, [domain.id])]);
  const timeZone = account ? zoneOf(account, domain) : domain.reportTimeZone;
  const period = { ...readDates(deps, query, [timeZone, domain.reportTimeZone])(timeZone), timeZone };
  const summed = await readCampaigns(deps, await findAccountScope(deps, domain.id, platform), period);
  const source = { platform, isDelivered: hasDelivered(account, period) };

  const present = (sums: AccountSums): Omit<CampaignRow, keyof Campaign | 'platform'> => ({
    ...figuresOf(source, sums),
    blockedVisitors: sums.blockedVisitors,
    missingClicks: source.isDelivered ? sums.missingClicks : null,
    trackedClicks: source.isDelivered ? sums.trackedClicks : null,
  });
  const byName = sortByName(summed.map(({ campaign, sums }) => ({ ...campaign, platform, ...present(sums) })));
  if (sort === 'name' && order === 'desc') byName.reverse();
  const rows = sort === 'name' ? byName : orderBy(byName, [(row) => row[sort] ?? -1, 'clicks'], [order, 'desc']);
  return {
    ...pageOfList(rows, query),
    period,
    ...presentAccount(account),
    totals: present(addUp(NO_SUMS, map(summed, 'sums'))),
  };
});
