import { isBrushOff } from './disowning';
import { POINTS, type Finding } from './finding';
import { linksIn } from './links';
import { isKeyRun, isMashed, looksGenerated } from './mashing';
import { wordsOf } from './text';
import { BORROWED_NAMES, BORROWED_WHOLE_NAMES, SHARED_FAMOUS_NAMES } from './words/characters';
import { ABUSE, RUDE_IN_A_NAME } from './words/messages';
import { ALSO_COMMON_NAMES, FILLER, NEVER_A_FIRST_NAME, NEVER_A_NAME } from './words/placeholders';

const INTRODUCTION = /^(my name is|meu nome [eé]) (?=\p{L})/iu;

function isPlaceholder(words: string[]): boolean {
  const [first = ''] = words;
  if ([NEVER_A_NAME, RUDE_IN_A_NAME, ABUSE].some((list) => list.countIn(words) > 0)) return true;
  return NEVER_A_FIRST_NAME.has(first) || isBrushOff(words);
}

/** Judges a name that is all filler words. */
function judgeFiller(words: string[], mailedAs: boolean): Finding | undefined {
  const names = new Set(words.filter((word) => ALSO_COMMON_NAMES.has(word)));
  if (mailedAs && names.size > 0) return undefined;
  return { code: 'name_placeholder', points: names.size === words.length ? POINTS.odd : POINTS.deliberate };
}

/** One odd word beside a real one may be initials or a firm ("Ana JPMC"), unless it is a long run of keys. */
function isMashedName(words: string[]): boolean {
  const mashed = words.filter(isMashed);
  if (mashed.some((word) => word.length >= 6 || (word.length >= 4 && isKeyRun(word)))) return true;
  return mashed.join('').length > 0.6 * words.join('').length;
}

/** `mailedAs` says that the e-mail address is made from this name. */
export function judgeName(name: string, mailedAs: boolean): Finding | undefined {
  // Autofill puts addresses in the wrong box for honest people too.
  if (/\S@\S+\.\S/.test(name)) return { code: 'name_not_a_name', points: POINTS.slip, needsSupport: true };
  const words = wordsOf(name.replace(INTRODUCTION, ''));
  const { deliberate, odd } = POINTS;

  if (words.length === 0 || linksIn(name).length > 0) return { code: 'name_not_a_name', points: deliberate };
  if (BORROWED_NAMES.countIn(words) > 0 || [BORROWED_NAMES, BORROWED_WHOLE_NAMES].some((list) => list.spelledBy(words)))
    return { code: 'name_fictional', points: deliberate };
  if (isPlaceholder(words)) return { code: 'name_placeholder', points: deliberate };
  if (words.every((word) => FILLER.has(word))) return judgeFiller(words, mailedAs);
  if (isMashedName(words) || looksGenerated(name)) return { code: 'name_gibberish', points: deliberate };

  if (SHARED_FAMOUS_NAMES.spelledBy(words)) return { code: 'name_fictional', points: POINTS.slip, needsSupport: true };
  if (words.every((word) => /^([a-z])\1?$/.test(word)) || /\d{2}/.test(name))
    return { code: 'name_not_a_name', points: odd, needsSupport: true };
  return undefined;
}
