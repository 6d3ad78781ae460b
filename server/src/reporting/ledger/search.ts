import type { DomainRow } from '../../accounts/domains/model';
import { isAmong } from '../../core/db/is-among';
import { plainText } from '../../core/db/plain-text';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { idStartOf, type PackedField } from '../../protection/rollups/click-packs';
import { clickKey } from '../../protection/traffic/clicks';
import { foldPlace } from '../../protection/traffic/places';
import { addressSpans } from '../visitors/address-spans';
import { COLUMNS } from './columns';
import { joined, onField, type ClickCondition, type PackTest } from './scope';

const hasText = (plain: string): string => `strpos(${plain}, ${plainText('$text::text')}) > 0`;
const listValues = (dimension: string): string =>
  `select value from list_values where domain_id = $domainId and dimension = '${dimension}' and ${hasText('plain_value')}`;

/** For each field, its values that hold the text. These lists are far shorter than that of the clicks. */
const MATCHING_VALUES: [PackedField, string][] = [
  ['keyword', listValues('keyword')],
  ['placement', listValues('placement')],
  ['isp', "select name from visitor_places where domain_id = $domainId and kind = 'isp' and strpos(folded, $text) > 0"],
  [
    'campaignId',
    `select external_id from campaigns where domain_id = $domainId and (external_id = $text or ${hasText(plainText('name'))})`,
  ],
];

async function byName({ db }: Dependencies, domainId: string, text: string): Promise<ClickCondition[]> {
  const [hasMatch] = await select<Record<string, boolean>>(
    db,
    `select ${MATCHING_VALUES.map(([field, values]) => `exists (${values}) as "${field}"`).join()}`,
    { domainId, text },
  );
  return MATCHING_VALUES.filter(([field]) => hasMatch?.[field]).map(([field, values]) =>
    onField(field, isAmong(COLUMNS[field], values), { text }),
  );
}

const MAY_BE_CLICK_ID = /^[\w-]+$/;
/** No platform's id is shorter, and none begins with another whole id. */
const SHORTEST_REAL_ID = 26;
const NO_CLICK: PackTest = { operator: 'or', tests: [] };

/** A pack keeps only how its click ids begin. That rules out most words, which are then looked for in the packs. */
const LOOK_UP_ID = `
  select exists (select from clicks where domain_id = $domainId and key = $clickKey) as "isWhole",
         exists (select from click_packs where domain_id = $domainId and strpos(id_starts, $idStart) > 0) as "mayBegin"`;

/** A click's key finds any whole click id, which for Meta's is stored on the session alone. */
async function byClickId({ db }: Dependencies, domain: DomainRow, typed: string): Promise<ClickCondition> {
  if (!MAY_BE_CLICK_ID.test(typed)) return { sql: 'false', inPacks: NO_CLICK };
  const bind = { clickKey: clickKey(domain.salt, typed), clickIdStart: `${typed.replaceAll('_', '\\_')}%` };
  const [known] = await select<{ isWhole: boolean; mayBegin: boolean }>(db, LOOK_UP_ID, {
    ...bind,
    domainId: domain.id,
    idStart: idStartOf(typed),
  });
  if (known?.isWhole && typed.length >= SHORTEST_REAL_ID) return { sql: 'key = $clickKey', bind };
  const sql = 'key = $clickKey or coalesce(gclid, msclkid) like $clickIdStart';
  return { sql, bind, inPacks: known?.isWhole || known?.mayBegin ? undefined : NO_CLICK };
}

/** The clicks that someone means by what they typed. Case and accents matter only in a click id. */
export async function searchFor(deps: Dependencies, domain: DomainRow, typed: string): Promise<ClickCondition> {
  const text = foldPlace(typed);
  const byAddress = addressSpans(text).map(([first, last], index) => ({
    sql: `visitor_ip between $first${index}::inet and $last${index}::inet`,
    bind: { [`first${index}`]: first, [`last${index}`]: last },
  }));
  const { sql, bind } = joined('or', byAddress);
  const [named, byId] = await Promise.all([byName(deps, domain.id, text), byClickId(deps, domain, typed)]);
  return joined('or', [...named, ...(sql ? [onField('ip', sql, bind)] : []), byId]);
}
