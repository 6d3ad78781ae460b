import type { DaySpan } from '@clickweir/contract';
import type { Static } from 'typebox';
import { cleanText } from '../../../protection/collect/landing';
import type { CampaignDay, KeywordDay, PlatformCampaign } from '../../../protection/connections/figure-models';
import type { Figures } from '../../../protection/connections/figures';
import type { AccountAccess } from '../access';
import { campaignDaysQuery, campaignsQuery, keywordDaysQuery, type Campaign } from '../queries';

/** A keyword as the collector stores it, so that both sides meet on the same text. */
export const keywordOf = (text = ''): string => cleanText(text).toLowerCase();

const amount = (value: string | number = 0): number => Number(value);

function campaignOf({ id, name, status = 'UNKNOWN' }: Static<typeof Campaign>): PlatformCampaign {
  return { externalId: String(id), name: name || String(id), status };
}

/** Google has a row for each ad group and match type, which add up to the keyword's. */
async function fetchKeywordDays(access: AccountAccess, span: DaySpan): Promise<KeywordDay[]> {
  const sums = new Map<string, KeywordDay>();
  for (const { campaign, adGroupCriterion, segments, metrics } of await access.search(keywordDaysQuery(span))) {
    const keyword = keywordOf(adGroupCriterion?.keyword?.text);
    if (!keyword) continue;
    const key = `${campaign.id} ${segments.date} ${keyword}`;
    const sum = sums.get(key) ?? {
      keyword,
      campaignId: String(campaign.id),
      day: segments.date,
      clicks: 0,
      costMicros: 0,
    };
    sum.clicks += amount(metrics?.clicks);
    sum.costMicros += amount(metrics?.costMicros);
    sums.set(key, sum);
  }
  return [...sums.values()];
}

/** A campaign without any delivery has no rows, and is found only with `listsCampaigns`. */
export async function fetchFigures(access: AccountAccess, span: DaySpan, listsCampaigns: boolean): Promise<Figures> {
  const listed = listsCampaigns ? await access.search(campaignsQuery) : [];
  const rows = await access.search(campaignDaysQuery(span));
  const campaignDays = new Map<string, CampaignDay>();
  for (const { campaign, segments, metrics = {} } of rows) {
    campaignDays.set(`${campaign.id} ${segments.date}`, {
      campaignId: String(campaign.id),
      day: segments.date,
      clicks: amount(metrics.clicks),
      impressions: amount(metrics.impressions),
      conversions: amount(metrics.conversions),
      costMicros: amount(metrics.costMicros),
      invalidClicks: amount(metrics.invalidClicks),
    });
  }
  const campaigns = [...listed, ...rows].map(({ campaign }) => campaignOf(campaign));
  return {
    span,
    campaigns,
    campaignDays: [...campaignDays.values()],
    keywordDays: await fetchKeywordDays(access, span),
  };
}
