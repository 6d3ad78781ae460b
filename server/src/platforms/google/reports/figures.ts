import type { DaySpan } from '@clickweir/contract';
import { groupBy, map, sumBy } from 'lodash-es';
import type { Static } from 'typebox';
import { cleanText } from '../../../protection/collect/landing';
import type {
  CampaignDay,
  ClickCost,
  Figures,
  KeywordDay,
  PlatformCampaign,
} from '../../../protection/connections/figure-models';
import type { AccountAccess } from '../access';
import { campaignDaysQuery, campaignsQuery, keywordDaysQuery, type Campaign, type DayRow } from '../queries';

/** A keyword as the collector stores it, so that both sides meet on the same text. */
export const keywordOf = (text = ''): string => cleanText(text).toLowerCase();

const amount = (value: string | number = 0): number => Number(value);

function campaignOf({ id, name, status = 'UNKNOWN' }: Static<typeof Campaign>): PlatformCampaign {
  return { externalId: String(id), name: name || String(id), status };
}

/** Google has a row for each ad group and match type. Those of one campaign, day and value are added up. */
export function sumByValue<Row extends Static<typeof DayRow>>(
  rows: Row[],
  valueOf: (row: Row) => string | undefined,
): { value: string; first: Row; cost: ClickCost }[] {
  const groups = groupBy(rows.filter(valueOf), (row) => `${row.campaign.id} ${row.segments.date} ${valueOf(row)}`);
  return map(groups, (group) => {
    const first = group[0] as Row;
    const sum = (name: 'clicks' | 'costMicros'): number => sumBy(group, ({ metrics }) => amount(metrics?.[name]));
    const key = { campaignId: String(first.campaign.id), day: first.segments.date };
    return {
      value: valueOf(first) ?? '',
      first,
      cost: { ...key, clicks: sum('clicks'), costMicros: sum('costMicros') },
    };
  });
}

async function fetchKeywordDays(access: AccountAccess, span: DaySpan): Promise<KeywordDay[]> {
  const rows = await access.search(keywordDaysQuery(span));
  const sums = sumByValue(rows, (row) => keywordOf(row.adGroupCriterion?.keyword?.text));
  return sums.map(({ value, cost }) => ({ keyword: value, ...cost }));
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
