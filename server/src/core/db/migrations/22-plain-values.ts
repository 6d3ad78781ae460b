/**
 * SQL for a text without case or accents, which sorts as a dictionary does. The column below stores its result, so it
 * never changes. The length keeps a value within what an index can hold.
 */
export const plainText = (text: string): string =>
  `left(normalize(replace(translate(lower(regexp_replace(normalize(${text} collate "default", NFD), '[\\u0300-\\u036f]', '', 'g')),
                                    'øłđı', 'oldi'), 'ß', 'ss'), NFC), 300) collate "C"`;

export const plainValuesSchema = `
alter table list_values add column plain_value text collate "C" generated always as (${plainText('value')}) stored;
-- Its condition always holds. It keeps a planner without statistics from looking a value or a slot up by this index.
create index list_values_by_name on list_values (domain_id, dimension, plain_value, slot) where plain_value is not null;
`;
