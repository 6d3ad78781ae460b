import { Count, type CampaignRow, type DaySpan, type Platform } from '@clickweir/contract';
import { groupBy, orderBy } from 'lodash-es';
import { select } from '../db/sql';
import { requireEnterprise } from '../http/access';
import { handle } from '../http/handler';
import { fetchLimit, readCursor, toPage } from '../http/paging';
import type { Parts } from '../parts';
import { addUp, readFirstDay } from '../totals/days';
import { settleTotals } from '../totals/settle';
import { findAccount, presentAccount, zoneOf } from './account';
import { figuresOf, NO_SUMS, readCampaignSums, type AccountSums } from './account-figures';
import { periodOf } from './period';

type Campaign = Pick<CampaignRow, 'id' | 'externalId' | 'name' | 'status'>;

export interface CampaignSums {
  campaign: Campaign;
  sums: AccountSums;
}

const NO_CAMPAIGN: Campaign = { id: null, externalId: null, name: null, status: null };
const GONE = /^(removed|deleted|archived)$/i;

/** The domain's campaigns with their sums, and a last row for the clicks that name none of them. */
export async function readCampaigns(
  parts: Parts,
  domainId: string,
  platform: Platform,
  span: DaySpan,
): Promise<CampaignSums[]> {
  const [campaigns, trackedSince] = await Promise.all([
    select<Campaign>(
      parts.db,
      `select id, external_id as "externalId", name, status from campaigns
        where domain_id = $domainId and platform = $platform and chosen order by external_id`,
      { domainId, platform },
    ),
    readFirstDay(parts, domainId),
  ]);
  const rows = await readCampaignSums(parts, { domainIds: [domainId], platform, span, trackedSince });
  const known = new Set(campaigns.map(({ externalId }) => externalId));
  const rowsOf = groupBy(rows, ({ campaignId }) => (known.has(campaignId) ? campaignId : ''));
  return [...campaigns, NO_CAMPAIGN]
    .map((campaign) => ({ campaign, sums: addUp(NO_SUMS, rowsOf[campaign.externalId ?? ''] ?? []) }))
    .filter(({ campaign: { status }, sums }) => (status && !GONE.test(status)) || Object.values(sums).some(Boolean));
}

export const campaignsHandler = handle('listCampaigns', async (parts, { user, domain, query }) => {
  const { platform = 'google', sort = 'fakeClicks', order = sort === 'name' ? 'asc' : 'desc' } = query;
  if (platform === 'meta') requireEnterprise(user);
  const offset = readCursor(Count, query.cursor) ?? 0;
  const [account] = await Promise.all([findAccount(parts, domain.id, platform), settleTotals(parts, [domain.id])]);
  const period = periodOf(parts, query.range, account ? zoneOf(account, domain) : domain.reportTimeZone);
  const campaigns = await readCampaigns(parts, domain.id, platform, period);

  const present = (sums: AccountSums): Omit<CampaignRow, keyof Campaign | 'platform'> => ({
    ...figuresOf(platform, sums),
    blockedVisitors: sums.blockedVisitors,
    missingClicks: sums.missingClicks,
  });
  const rows = orderBy(
    campaigns.map(({ campaign, sums }) => ({ ...campaign, platform, ...present(sums) })),
    [(row) => (sort === 'name' ? row.name?.toLowerCase() : (row[sort] ?? -1)), 'clicks'],
    [order, 'desc'],
  );
  const slice = rows.slice(offset, offset + fetchLimit(query.limit));
  const all = campaigns.map(({ sums }) => sums);
  return {
    ...toPage(slice, query.limit, (last) => rows.indexOf(last) + 1),
    period,
    ...presentAccount(account),
    totals: present(addUp(NO_SUMS, all)),
  };
});
