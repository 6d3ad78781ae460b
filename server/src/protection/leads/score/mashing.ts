import { range } from 'lodash-es';

// These rules describe hands on a keyboard, never what a language "should" look like: a model of English or Portuguese
// spelling would turn away Krzysztof, Xu Zhiqiang and Nkosinathi.

const ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', 'qazwsxedc', 'abcdefgh'];
// Doherty, Ewerton, Trewin, Poiul.
const ALSO_IN_NAMES = ['erty', 'wert', 'trew', 'ytre', 'rtyu', 'poiu', 'iuyt', 'uytr', 'dcba'];
const KEY_RUNS = ROWS.flatMap((row) => [row, [...row].reverse().join('')])
  .flatMap((row) => range(row.length - 3).map((start) => row.slice(start, start + 4)))
  .filter((run) => !ALSO_IN_NAMES.includes(run));

const LONGEST_WORD = 60;
const DRUMMED = /^(asd|sdf|dfg|fgh|ghj|hjk|jkl|lkj|qwe|ewq|zxc|xcv|cvb|vbn|dsa|fds|abc|xyz|qaz|wsx)+(as?|d|f|qw?)?$/;
// One syllable over and over. Mixed ones spell names: Ha-rs-ha, Bla-ha.
const LAUGHTER = /^((ha|he|hue|rs|blah?|lol)\2+h?|[ks]{4,}|[ahsu]*(hua|shu|hsu|uhs)[ahsu]*\3[ahsu]*)$/;
const REPEATED_UNIT = /^(.{1,3})\1{2,}.?$/;
const HELD_KEYS = /^((.)\2{2,}(?!\2))+$/;

// Each occurs in some name (Kjell, Dijk, Wolfgang), but no name is mostly made of them.
const AWKWARD_PAIR =
  /(?=(f[bdghjkpqsvwxz]|[dghjkq]f|j[bcdghkqswxz]|[dghklq]j|h[dgksx]|k[dgq]|q[bcdghknprstvwxz]|[bdgwxz]q|sd|ds|x[bcdjkvz]|[bcdkvwz]x|[bc]v|v[bcfh]))/g;
const ONE_SOUND = /shch|szcz|t?sch|tch|[cdgkpstz]h|[cdrst]z|ck|ng|(.)\1/g;
const CONSONANT_PILE = /[^aeiouy]{6}/;
// An l or r between consonants is a syllable in Czech and Serbian: Vlk, Smrž.
const NO_SYLLABLE = /^[^aeiouy][^aeiouylr]{2,}[^aeiouy]$/;

function isMostlyAwkward(word: string): boolean {
  const awkward = [...word.matchAll(AWKWARD_PAIR)].length;
  return awkward >= 3 && awkward >= 0.35 * (word.length - 1);
}

/** Neighbouring keys or one key held down: nobody's initials, and nobody's mistake. */
export function isKeyRun(word: string): boolean {
  if (word === 'iii') return false;
  return KEY_RUNS.some((run) => word.includes(run)) || [DRUMMED, HELD_KEYS].some((pattern) => pattern.test(word));
}

/** Whether a folded word was made by hitting keys at random. Other scripts are never judged. */
export function isMashed(word: string): boolean {
  if (!/^[a-z]{3,}$/.test(word) || word === 'iii') return false;
  return (
    word.length > LONGEST_WORD ||
    isKeyRun(word) ||
    [LAUGHTER, REPEATED_UNIT, NO_SYLLABLE, /^[aeiou]{5,}$/].some((pattern) => pattern.test(word)) ||
    (/^[asd]{6,}$/.test(word) && /sd|ds/.test(word)) ||
    CONSONANT_PILE.test(word.replace(ONE_SOUND, (sound) => sound.charAt(0))) ||
    isMostlyAwkward(word)
  );
}

/** What a program draws from letters of both cases, or from letters and digits: `xKqPzLmNvB`, `a8f3k2j9`. */
export function looksGenerated(text: string): boolean {
  return (text.match(/[A-Za-z\d]{6,}/g) ?? []).some((token) =>
    [/[a-z][A-Z]/g, /[A-Za-z]\d/g].some((change) => (token.match(change) ?? []).length >= 3),
  );
}
