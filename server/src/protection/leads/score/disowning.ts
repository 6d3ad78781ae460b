import { wordsOf, type Phrases } from './text';
import { ABUSE, ASIDES, BRUSH_OFFS, DISOWNING } from './words/messages';

/** Whether the words hold a phrase of these lists, and nothing else but asides. */
function sayOnly(words: string[], lists: Phrases[]): boolean {
  const rest = lists.reduce((left, list) => list.removeFrom(left), words);
  return rest.length < words.length && ASIDES.removeFrom(rest).length === 0;
}

export function isBrushOff(words: string[]): boolean {
  return sayOnly(words, [ABUSE, DISOWNING, BRUSH_OFFS]);
}

/**
 * Whether an answer says that this is no enquiry. A phrase inside a longer clause is part of a story, as in "the
 * collectors won't stop calling", so it must be a clause by itself.
 */
export function disowns(text: string): boolean {
  const clauses = text.split(/[.,;!?\n]|\s[-–—]\s/).map(wordsOf);
  return isBrushOff(clauses.flat()) || clauses.some((clause) => sayOnly(clause, [ABUSE, DISOWNING]));
}
