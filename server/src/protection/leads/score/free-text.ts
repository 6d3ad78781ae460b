import type { AnswerKind } from '@clickweir/contract';
import { compact, countBy } from 'lodash-es';
import { fold } from '../../../core/text';
import { disowns } from './disowning';
import { POINTS, type Finding } from './finding';
import { isShady, linksIn } from './links';
import { isKeyRun, isMashed } from './mashing';
import { wordsOf } from './text';
import { ENQUIRY, NO_ENQUIRY, SALES_PITCH, SELF_DESCRIPTION, SPAM_GOODS } from './words/messages';
import { JUNK_ANSWERS } from './words/placeholders';

export interface Typed {
  kind: AnswerKind;
  text: string;
}

const CODE = [
  /<\/?(script|img|svg|iframe|a href)\b|\[url=|javascript:\S|\bon(error|load)=/i,
  /(^|; ?)drop table\b|\bunion (all )?select\b.{0,80}(--|\bfrom\b|\bnull\b)|['"] ?or ['"]?1['"]? ?= ?['"]?1|\bsleep\(\d+\)|(\.\.\/){2}/i,
  /\{\{.{1,40}\}\}|\$\{.{1,80}\}|^%[a-z_]+%$|^[[{<](first|last|full)?[ _]?(name|nome|email|phone)[\]}>]/i,
  /^=[a-z]+[(|]/i,
];

const countEnquiries = (texts: string[]): number => ENQUIRY.countIn(NO_ENQUIRY.removeFrom(texts.flatMap(wordsOf)));

function isJunk(text: string): boolean {
  if (/^((\d)\2{4,}|123456\d*)$/.test(text.replace(/[\s.-]/g, ''))) return true;
  const words = wordsOf(text);
  // Short words without vowels are abbreviations: CNPJ, FGTS, HVAC.
  const mashed = words.filter((word) => isKeyRun(word) || (word.length > 4 && isMashed(word)));
  return JUNK_ANSWERS.spelledBy(words) || (!/\d/.test(text) && mashed.length > words.length / 2);
}

function judgeJunk(texts: string[]): Finding | undefined {
  const junk = texts.filter(isJunk).length;
  if (junk > 1 || texts.some((text) => /lorem ipsum/i.test(text)))
    return { code: 'answer_junk', points: POINTS.deliberate };
  return junk > 0 ? { code: 'answer_junk', points: POINTS.odd } : undefined;
}

function judgeLinks(texts: string[]): Finding | undefined {
  const links = texts.flatMap(linksIn);
  if (links.length === 0) return undefined;
  const isEnquiry = countEnquiries(texts) > 0;
  if (!links.some(isShady)) return { code: 'answer_link', points: isEnquiry ? POINTS.hint : POINTS.odd };
  // Customers shorten links too, but they say what the link is.
  const isExplained = texts.flatMap(wordsOf).length - links.flatMap(wordsOf).length > 3;
  return { code: 'answer_link', points: isEnquiry || isExplained ? POINTS.odd : POINTS.deliberate };
}

function judgeSpam(texts: string[]): Finding | undefined {
  const words = texts.flatMap(wordsOf);
  const [pitches, goods] = [SALES_PITCH.countIn(words), SPAM_GOODS.countIn(words)];
  const describesItself = SELF_DESCRIPTION.countIn(words) > 0;
  const signs = pitches + goods + Number(describesItself) - 2 * countEnquiries(texts);
  if (signs <= 0) return undefined;
  if (signs === 1) return { code: 'answer_spam', points: POINTS.slip, needsSupport: true };
  // A customer may name three things that spam sells, but not in a seller's voice.
  const isPitch = pitches > 0 || signs > (describesItself ? 2 : 3);
  return { code: 'answer_spam', points: isPitch ? POINTS.deliberate : POINTS.odd };
}

/** The name pasted into the other boxes. A sole trader's name is also the firm's, so twice is not enough. */
function repeatsItself(typed: Typed[]): boolean {
  const times = countBy(typed, ({ text }) => fold(text));
  return typed.some(({ kind, text }) => kind === 'name' && (times[fold(text)] ?? 0) >= 3);
}

/** Judges what was written in answer to the form's own questions. */
export function judgeFreeText(typed: Typed[]): Finding[] {
  const of = (...kinds: AnswerKind[]): string[] =>
    typed.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text);
  const points = POINTS.deliberate;
  return compact<Finding>([
    judgeJunk(of('business', 'other')),
    judgeLinks(of('other')),
    judgeSpam(of('name', 'other')),
    of('other').some(disowns) && countEnquiries(of('other')) === 0 && { code: 'answer_disowned', points },
    typed.some(({ text }) => CODE.some((pattern) => pattern.test(text))) && { code: 'answer_code', points },
    repeatsItself(typed) && { code: 'answers_identical', points },
  ]);
}
