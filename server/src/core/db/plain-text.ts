/**
 * SQL for a text without case or accents, which sorts as a dictionary does. It is cut to fit an index.
 * `list_values.plain_value` stores its result, so a change here needs a migration that makes that column anew.
 */
export const plainText = (text: string): string =>
  `left(normalize(replace(translate(lower(regexp_replace(normalize(${text} collate "default", NFD), '[\\u0300-\\u036f]', '', 'g')),
                                    'øłđı', 'oldi'), 'ß', 'ss'), NFC), 300) collate "C"`;
