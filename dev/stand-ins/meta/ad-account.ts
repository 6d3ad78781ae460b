import { countDays } from '@clickweir/contract';
import { MINUTE } from '../../../server/src/core/clock';
import { adSetRecord, createAudience } from './audiences';
import {
  badParameter,
  graphTime,
  jsonParameter,
  paged,
  Refusal,
  tooMuchData,
  withFields,
  type Call,
  type NodeHandler,
} from './call';
import { chargeAccount } from './points';
import { nowOf, type Account, type Campaign } from './world';

const isListed = ({ status }: { status: string }): boolean => status !== 'ARCHIVED' && status !== 'DELETED';

function campaignRecord({ id, name, status }: Campaign): object {
  return { id, name, status, effective_status: status, objective: 'OUTCOME_SALES', smart_promotion_type: undefined };
}

/** Numbers are strings, empty metrics are left out, and an archived campaign has no rows. */
function insights(call: Call, account: Account): object {
  if (call.params.level !== 'campaign' || call.params.time_increment !== '1')
    throw badParameter('This stand-in reports only by campaign and day');
  const { since, until } = jsonParameter<{ since: string; until: string }>(call, 'time_range');
  if (!(since <= until)) throw badParameter('since must be less than or equal to until in time_range');
  if (countDays({ from: since, to: until }) > account.longestReport)
    throw new Refusal(100, "Please reduce the amount of data you're asking for", { subcode: 1487534 });
  if (countDays({ from: since, to: until }) > call.world.dataLimits.days) throw tooMuchData();

  const names = new Map(account.campaigns.filter(isListed).map(({ id, name }) => [id, name]));
  const rows = account.deliveries
    .filter(({ campaignId, day }) => names.has(campaignId) && day >= since && day <= until)
    .map(({ campaignId, day, impressions, linkClicks, spend, actions }) => ({
      campaign_id: campaignId,
      campaign_name: names.get(campaignId),
      impressions: String(impressions),
      clicks: String(Math.ceil(linkClicks * 1.6)),
      inline_link_clicks: linkClicks ? String(linkClicks) : undefined,
      spend,
      actions: actions && Object.entries(actions).map(([type, value]) => ({ action_type: type, value: String(value) })),
      date_start: day,
      date_stop: day,
    }));
  return paged(rows, call, ['date_start', 'date_stop']);
}

export const accountNode: NodeHandler = (call, id) => {
  if (!id.startsWith('act_')) return undefined;
  const account = call.token.person.accounts.find((candidate) => candidate.id === id);
  if (!account) throw new Refusal(200, '(#200) Ad account owner has not granted ads_management or ads_read permission');
  chargeAccount(call, account);
  const list = <Item>(items: Item[], record: (item: Item) => object): object => paged(items.map(record), call);

  switch (call.action) {
    case 'GET':
      return withFields({ id, tos_accepted: account.termsAccepted ? { web_custom_audience_tos: 1 } : undefined }, call);
    case 'GET campaigns':
      return list(account.campaigns.filter(isListed), campaignRecord);
    case 'GET insights':
      return insights(call, account);
    case 'GET adsets':
      return list(
        account.adSets.filter(({ status }) => status !== 'DELETED'),
        adSetRecord,
      );
    case 'GET adspixels': {
      const fired = graphTime(new Date(nowOf(call.world).getTime() - 10 * MINUTE));
      return list(account.pixels, ({ id, name }) => ({ id, name, last_fired_time: fired, is_unavailable: false }));
    }
    case 'GET customaudiences':
      return paged(account.audiences, call);
    case 'POST customaudiences':
      return createAudience(call, account);
  }
  return undefined;
};
