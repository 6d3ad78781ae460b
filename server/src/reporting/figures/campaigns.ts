import { Count, sortByName, type CampaignRow, type DaySpan, type Platform } from '@clickweir/contract';
import { groupBy, orderBy } from 'lodash-es';
import { requirePlatform } from '../../accounts/api/access';
import { handle } from '../../accounts/handler';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { fetchLimit, readCursor, toPage } from '../../core/http/paging';
import { findAccount, hasDelivered, presentAccount, zoneOf } from '../../protection/connections/ad-accounts';
import type { AccountScope } from '../../protection/rollups/campaign-days';
import { addUp, readFirstDay } from '../../protection/rollups/days';
import { flushBeforeRead } from '../../protection/rollups/flush';
import { figuresOf, findAccountScope, NO_SUMS, readCampaignSums, type AccountSums } from './account-figures';
import { periodOf } from './period';

type Campaign = Pick<CampaignRow, 'id' | 'externalId' | 'name' | 'status'>;

export interface CampaignSums {
  campaign: Campaign;
  sums: AccountSums;
}

const NO_CAMPAIGN: Campaign = { id: null, externalId: null, name: null, status: null };
const GONE = /^(removed|deleted|archived)$/i;

export function listChosenCampaigns({ db }: Dependencies, domainId: string, platform: Platform): Promise<Campaign[]> {
  return select(
    db,
    `select id, external_id as "externalId", name, status from campaigns
      where domain_id = $domainId and platform = $platform and chosen order by external_id`,
    { domainId, platform },
  );
}

/** The domain's campaigns with their sums, and a last row for the clicks that name none of the account's. */
export async function readCampaigns(deps: Dependencies, scope: AccountScope, span: DaySpan): Promise<CampaignSums[]> {
  const [campaigns, trackedSince] = await Promise.all([
    listChosenCampaigns(deps, scope.domainId, scope.platform),
    readFirstDay(deps, scope.domainId),
  ]);
  const rows = await readCampaignSums(deps, scope, span, trackedSince);
  const known = new Set(campaigns.map(({ externalId }) => externalId));
  const rowsOf = groupBy(rows, ({ campaignId }) => (known.has(campaignId) ? campaignId : ''));
  return [...campaigns, NO_CAMPAIGN]
    .map((campaign) => ({ campaign, sums: addUp(NO_SUMS, rowsOf[campaign.externalId ?? ''] ?? []) }))
    .filter(({ campaign: { status }, sums }) => (status && !GONE.test(status)) || Object.values(sums).some(Boolean));
}

export const campaignsHandler = handle('listCampaigns', async (deps, { user, domain, query }) => {
  const { platform = 'google', sort = 'fakeClicks', order = sort === 'name' ? 'asc' : 'desc' } = query;
  requirePlatform(user, platform);
  const offset = readCursor(Count, query.cursor) ?? 0;
  const [account] = await Promise.all([findAccount(deps, domain.id, platform), flushBeforeRead(deps, [domain.id])]);
  const period = periodOf(deps, query.range, account ? zoneOf(account, domain) : domain.reportTimeZone);
  const campaigns = await readCampaigns(deps, await findAccountScope(deps, domain.id, platform), period);
  const source = { platform, isDelivered: hasDelivered(account, period) };

  const present = (sums: AccountSums): Omit<CampaignRow, keyof Campaign | 'platform'> => ({
    ...figuresOf(source, sums),
    blockedVisitors: sums.blockedVisitors,
    missingClicks: source.isDelivered ? sums.missingClicks : null,
    trackedClicks: source.isDelivered ? sums.trackedClicks : null,
  });
  const byName = sortByName(campaigns.map(({ campaign, sums }) => ({ ...campaign, platform, ...present(sums) })));
  if (sort === 'name' && order === 'desc') byName.reverse();
  const rows = sort === 'name' ? byName : orderBy(byName, [(row) => row[sort] ?? -1, 'clicks'], [order, 'desc']);
  const slice = rows.slice(offset, offset + fetchLimit(query.limit));
  const all = campaigns.map(({ sums }) => sums);
  return {
    ...toPage(slice, query.limit, (last) => rows.indexOf(last) + 1),
    period,
    ...presentAccount(account),
    totals: present(addUp(NO_SUMS, all)),
  };
});
