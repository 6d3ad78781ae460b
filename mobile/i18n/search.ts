import deburr from 'lodash/deburr';

const plain = (text: string): string => deburr(text).toLowerCase().trim();

/** Whether a text holds what was typed, in any case and with or without accents. */
export function matchesSearch(text: string, typed: string): boolean {
  return plain(text).includes(plain(typed));
}
