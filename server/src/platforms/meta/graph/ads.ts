import { MetaId, type DaySpan } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import type { Graph } from '../client';
import { listAll, OptionalText } from './calls';

const Account = Type.Object({
  id: Type.String({ pattern: '^act_\\w+$' }),
  account_id: OptionalText,
  name: OptionalText,
  currency: OptionalText,
  timezone_name: OptionalText,
  account_status: OptionalText,
});
export type Account = Static<typeof Account>;

const Campaign = Type.Object({ id: MetaId, name: OptionalText, status: OptionalText, effective_status: OptionalText });
export type Campaign = Static<typeof Campaign>;

const Whole = Type.Optional(Type.String({ pattern: '^\\d{1,15}$' }));
const Decimal = Type.Optional(Type.String({ pattern: '^\\d{1,12}(\\.\\d+)?$' }));
const InsightRow = Type.Object({
  campaign_id: MetaId,
  campaign_name: OptionalText,
  impressions: Whole,
  inline_link_clicks: Whole,
  spend: Decimal,
  actions: Type.Optional(Type.Array(Type.Object({ action_type: Type.String(), value: Decimal }))),
  date_start: Type.String({ pattern: '^\\d{4}-\\d\\d-\\d\\d$' }),
});
export type InsightRow = Static<typeof InsightRow>;

/** Ads Manager shows the id without its prefix. */
export function accountIdOf(typed: string): string {
  return typed.trim().replace(/^(act_)?/i, 'act_');
}

export function listAccounts(graph: Graph): Promise<Account[]> {
  return listAll(graph, { path: 'me/adaccounts', item: Account });
}

export function listCampaigns(graph: Graph, accountId: string): Promise<Campaign[]> {
  return listAll(graph, { path: `${accountId}/campaigns`, item: Campaign, pageSize: 500 });
}

/** One row for each campaign and day with delivery. Several days that Meta finds too large fail as `too_large`. */
export function listInsights(graph: Graph, accountId: string, span: DaySpan, pageSize?: number): Promise<InsightRow[]> {
  const params = {
    level: 'campaign',
    time_increment: 1,
    time_range: { since: span.from, until: span.to },
    fields: 'campaign_id,campaign_name,impressions,inline_link_clicks,spend,actions',
  };
  const neverShrink = span.from !== span.to;
  return listAll(graph, { path: `${accountId}/insights`, item: InsightRow, params, pageSize, neverShrink, slow: true });
}
