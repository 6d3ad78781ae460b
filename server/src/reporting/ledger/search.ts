import type { DomainRow } from '../../accounts/domains/model';
import { plainText } from '../../core/db/plain-text';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { clickKey } from '../../protection/traffic/clicks';
import { foldPlace } from '../../protection/traffic/places';
import { addressSpans } from '../visitors/address-spans';
import { COLUMNS } from './columns';
import { joined, type ClickCondition } from './scope';

const hasText = (plain: string): string => `strpos(${plain}, ${plainText('$text::text')}) > 0`;
const listValues = (dimension: string): string =>
  `select value from list_values where domain_id = $domainId and dimension = '${dimension}' and ${hasText('plain_value')}`;

/** For each column, its values that hold the text. These lists are far shorter than that of the clicks. */
const MATCHING_VALUES = Object.entries({
  [COLUMNS.keyword]: listValues('keyword'),
  [COLUMNS.placement]: listValues('placement'),
  [COLUMNS.isp]:
    "select name from visitor_places where domain_id = $domainId and kind = 'isp' and strpos(folded, $text) > 0",
  [COLUMNS.campaignId]: `select external_id from campaigns
                          where domain_id = $domainId and (external_id = $text or ${hasText(plainText('name'))})`,
});

async function byName({ db }: Dependencies, domainId: string, text: string): Promise<ClickCondition[]> {
  const [hasMatch] = await select<Record<string, boolean>>(
    db,
    `select ${MATCHING_VALUES.map(([column, values]) => `exists (${values}) as ${column}`).join()}`,
    { domainId, text },
  );
  // Written so that PostgreSQL always hashes the values, whatever it estimates.
  return MATCHING_VALUES.filter(([column]) => hasMatch?.[column]).map(([column, values]) => ({
    sql: `(${column} in (select unnest(array(${values})))) is true`,
    bind: { text },
  }));
}

const MAY_BE_CLICK_ID = /^[\w-]+$/;

/** A click's key finds any whole click id, which for Meta's is stored on the session alone. */
const byClickId = (salt: string, typed: string): ClickCondition => ({
  sql: 'key = $clickKey or coalesce(gclid, msclkid) like $clickIdStart',
  bind: { clickKey: clickKey(salt, typed), clickIdStart: `${typed.replaceAll('_', '\\_')}%` },
});

/** The clicks that someone means by what they typed. Case and accents matter only in a click id. */
export async function searchFor(deps: Dependencies, domain: DomainRow, typed: string): Promise<ClickCondition> {
  const text = foldPlace(typed);
  const byAddress = addressSpans(text).map(([first, last], index) => ({
    sql: `visitor_ip between $first${index}::inet and $last${index}::inet`,
    bind: { [`first${index}`]: first, [`last${index}`]: last },
  }));
  const byId = MAY_BE_CLICK_ID.test(typed) ? byClickId(domain.salt, typed) : { sql: 'false' };
  return joined('or', [...(await byName(deps, domain.id, text)), ...byAddress, byId]);
}
