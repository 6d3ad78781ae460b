import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

/** "U.S.A." is "usa", and "Côte d’Ivoire" is "cote divoire". */
const plain = (text: string): string => deburr(text).toLowerCase().replace(/[.'’]/g, '').replaceAll('_', ' ').trim();

/** Whether a text holds each word that was typed, in any case and with or without accents. */
export function matchesSearch(text: string, typed: string): boolean {
  const searched = plain(text);
  return plain(typed)
    .split(/[\s,]+/)
    .every((word) => searched.includes(word));
}

export interface Searchable {
  label: string;
  /** What else people call it, such as "USA". */
  otherNames?: string[];
}

/** The options that match. Whole names and words come first, so that "UK" gives the United Kingdom before Ukraine. */
export function searchOptions<Option extends Searchable>(options: Option[], typed: string): Option[] {
  const wanted = plain(typed);
  if (!wanted) return options;
  const found = options
    .map((option) => ({ option, names: ` ${plain([option.label, ...(option.otherNames ?? [])].join(' '))} ` }))
    .filter(({ names }) => matchesSearch(names, wanted));
  const ranked = sortBy(found, [
    ({ option }) => plain(option.label) !== wanted,
    ({ option }) => !option.otherNames?.some((name) => plain(name) === wanted),
    ({ names }) => !names.includes(` ${wanted} `),
    ({ names }) => !names.includes(` ${wanted}`),
  ]);
  return ranked.map(({ option }) => option);
}
