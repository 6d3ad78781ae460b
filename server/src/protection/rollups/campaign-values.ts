/** In the totals, a campaign is its id. After a change of ad account, the account index and a colon come first. */
import { NO_VALUE, OTHER_VALUES, type Platform } from '@clickweir/contract';
import { accountIndexAt } from '../connections/former-accounts';

export const campaignValueOn = (platform: Platform): string =>
  `coalesce(nullif(${accountIndexAt('started_at', platform)}, 0) || ':', '') || coalesce(nullif(campaign_id, ''), '${NO_VALUE}')`;

/** As text, since PostgreSQL may work it out for a keyword too before it looks at the dimension. */
export const ACCOUNT_INDEX_OF_VALUE = `case when strpos(value, ':') > 0 then split_part(value, ':', 1) else '0' end`;
export const CAMPAIGN_OF_VALUE = `substr(value, strpos(value, ':') + 1) collate "default"`;

export const campaignOfValue = (value: string): string => value.slice(value.indexOf(':') + 1);

/** The row that gathers the campaigns of this value's ad account for which there is no room. */
export const otherCampaignsOf = (value: string): string => value.slice(0, value.indexOf(':') + 1) + OTHER_VALUES;
