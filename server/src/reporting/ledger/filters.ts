/** Each of the ledger's filters as a condition. The list, the totals, the summary and the export all use these. */
import { NO_KEYWORD, NO_VALUE, OTHER_VALUES, PLATFORMS, type ClickFilter, type Period } from '@clickweir/contract';
import { compact } from 'lodash-es';
import type { DomainRow } from '../../accounts/domains/model';
import { HOUR, shift } from '../../core/clock';
import { isAmong } from '../../core/db/is-among';
import type { Dependencies } from '../../core/dependencies';
import { accountIndexAt, loadAccountHistory } from '../../protection/connections/former-accounts';
import type { PackedField } from '../../protection/rollups/click-packs';
import { isCopiedReason } from '../../protection/traffic/click-copies';
import { COLUMNS } from './columns';
import { IN_PERIOD, joined, onField, type ClickCondition, type ClickScope } from './scope';
import { searchFor } from './search';

function hasValue(field: PackedField, value: string): ClickCondition {
  const column = COLUMNS[field];
  const isNone = value === (field === 'keyword' ? NO_KEYWORD : NO_VALUE);
  return onField(field, isNone ? `coalesce(${column}, '') in ('', $${field})` : `${column} = $${field}`, {
    [field]: value,
  });
}

/** The clicks of a list's row. Those of OTHER_VALUES have a value for which the list had no room on their day. */
function inRow(list: 'keyword' | 'network' | 'placement' | 'country', value: string, timeZone: string): ClickCondition {
  if (value !== OTHER_VALUES) return hasValue(list, value);
  const column = COLUMNS[list];
  const listed = `from list_values v where v.domain_id = $domainId and dimension = '${list}' and value <> '${OTHER_VALUES}'`;
  const sql = `${column} <> '' and not ${isAmong(column, `select value ${listed} and named_after is null`)}
    and not exists (select ${listed} and value = ${column} and (started_at at time zone $timeZone)::date > named_after)`;
  return onField(list, sql, { timeZone });
}

/** The last row of a platform's campaigns: the clicks of its current ad account that name none of them. */
async function namesNoCampaign({ db }: Dependencies, domainId: string): Promise<ClickCondition> {
  const history = await loadAccountHistory(db, domainId);
  const alternatives = PLATFORMS.map((platform) => {
    const isCurrent = `${accountIndexAt('started_at', platform)} in (${history.indexesOf(platform).join()})`;
    const known = `select external_id from campaigns c where c.domain_id = $domainId and c.platform = '${platform}'`;
    return joined('and', [
      onField('platform', `platform = '${platform}' and ${isCurrent}`, history.ends),
      onField('campaignId', `coalesce(campaign_id, '') not in (${known})`),
    ]);
  });
  return joined('or', alternatives);
}

const ofSessions = (condition: string): string =>
  `(started_at, id) in (select started_at, id from sessions where ${IN_PERIOD} and ${condition})`;

// In both forms the first test is many times quicker, and rules out most rows.
const HAS_CODE = "strpos(reason_codes, $reason) > 0 and $reason = any(string_to_array(reason_codes, ' '))";
const SESSION_HAS_CODE = ofSessions(`strpos(reasons::text, $reason) > 0
  and reasons::jsonb @> jsonb_build_array(jsonb_build_object('code', $reason::text))`);

const hasReason = (reason: string): ClickCondition => ({
  ...onField('reason', HAS_CODE, { reason }),
  ...(!isCopiedReason(reason) && { sql: SESSION_HAS_CODE }),
});

const inHour = (hourStart: Date): ClickCondition => ({
  sql: 'started_at >= $hourStart and started_at < $hourEnd',
  bind: { hourStart, hourEnd: shift(hourStart, HOUR) },
});

export async function scopeOf(
  deps: Dependencies,
  domain: DomainRow,
  period: Period,
  filter: ClickFilter,
): Promise<ClickScope> {
  const { verdict, platform, campaignId, keyword, network, placement, country, deviceType, isp } = filter;
  const { reason, hour, visitorId, ids } = filter;
  const [q, { timeZone }] = [filter.q?.trim(), period];
  const conditions = compact<ClickCondition>([
    verdict && { sql: verdict === 'fake' ? 'fake' : 'not fake', inPacks: { fake: verdict === 'fake' } },
    platform && hasValue('platform', platform),
    campaignId === OTHER_VALUES
      ? await namesNoCampaign(deps, domain.id)
      : !!campaignId && hasValue('campaignId', campaignId),
    !!keyword && inRow('keyword', keyword.toLowerCase(), timeZone),
    !!network && inRow('network', network.toLowerCase(), timeZone),
    !!placement && inRow('placement', placement, timeZone),
    !!country && inRow('country', country.length === 2 ? country.toUpperCase() : country, timeZone),
    deviceType && hasValue('deviceType', deviceType),
    !!isp && hasValue('isp', isp),
    !!reason && hasReason(reason),
    !!hour && inHour(new Date(hour)),
    !!visitorId && { sql: ofSessions('visitor_id = $visitorId'), bind: { visitorId } },
    // With `is true` the ids only filter. The period would be searched once for each of them.
    !!ids && { sql: '(id = any($ids::uuid[])) is true', bind: { ids: ids.split(',') } },
    !!q && (await searchFor(deps, domain, q)),
  ]);
  return { domainId: domain.id, period, conditions };
}
