import mailchecker from 'mailchecker';
import { parse } from 'tldts';
import { POINTS, type Finding } from './finding';
import { isShady } from './links';
import { isKeyRun, isMashed, looksGenerated } from './mashing';
import { fold, phrases, wordsOf } from './text';
import { BORROWED_NAMES, FICTIONAL_MAIL_DOMAINS } from './words/characters';
import { ABUSE, DISOWNING, DISOWNING_ANSWERS, RUDE_IN_A_NAME } from './words/messages';
import { FILLER, NO_ADDRESS } from './words/placeholders';

const ADDRESS = /^([\p{L}\d!#$%&'*+/=?^_`{|}~-]+(?:\.[\p{L}\d!#$%&'*+/=?^_`{|}~-]+)*)@((?:[\p{L}\d-]+\.)+\p{L}{2,})$/u;

/** They forward to a real inbox for as long as their owner likes, under random names. Throwaway lists carry some. */
const RELAYS = phrases(`
  appleid.com, icloud.com, duck.com, mozmail.com, firefox.com, simplelogin.com, simplelogin.co, slmail.me, aleeas.com,
  passmail.net, passmail.com, passinbox.com, anonaddy.com, anonaddy.me, addy.io, fastmail.com, 33mail.com
`);
const BIG_PROVIDER = /^(gmail|hotmail|outlook|yahoo|icloud|live|aol|uol|bol|email|mail)$/;
// Squatters own many of these, so throwaway lists carry them, but whoever types one meant the real thing.
const MISTYPED_PROVIDER = phrases(`
  gmial, gmai, gmal, gamil, gnail, gmaill, gmil, gmali, gmaul, gmsil, gimail, gemail, gmeil, gmaio, gmailcom, hotmial,
  hotmal, hotmai, hotmil, hotmaill, homail, hotamil, hotnail, hormail, rotmail, hotmeil, outlok, outloo, outllok, otlook,
  outook, outluk, yaho, yahooo, yhoo, yahou, yaoo, iclod, icoud, iclould, icluod
`);
const MISTYPED_SUFFIX = /\.(con|cmo|ocm|vom|xom|comm|coom|cpm|clm|combr|com\.b|com\.brr|nte|ogr)$/;

/** One spelling for every address that reaches the same inbox. */
export function emailKey(text: string): string | null {
  const [, mailbox, host] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!mailbox) return null;
  const untagged = mailbox.replace(/(?<=.)\+.*/, '');
  return `${host === 'gmail.com' ? untagged.replaceAll('.', '') : untagged}@${host}`;
}

/** Whether the mailbox is named after the person, which someone inventing a lead seldom bothers with. */
export function isNamedAfter(email: string, name: string): boolean {
  const [mailbox = ''] = fold(email).split('@');
  return wordsOf(name).some((word) => (word.length > 2 ? mailbox.includes(word) : wordsOf(mailbox).includes(word)));
}

function saysNothing(part: string): boolean {
  const words = wordsOf(part);
  const lists = [NO_ADDRESS, ABUSE, RUDE_IN_A_NAME, DISOWNING, DISOWNING_ANSWERS];
  return lists.some((list) => list.spelledBy(words)) || (words.join('').length > 3 && words.every(isKeyRun));
}

const isScrap = (part: string): boolean =>
  /^(.{1,2}|(\d)\2+|0?123\d*)$/.test(part) || isKeyRun(part.replace(/\d+$/, ''));
const isRandom = (part: string): boolean =>
  looksGenerated(part) || wordsOf(part).some((word) => word.length >= 6 && isMashed(word));

function judgeMalformed(text: string): Finding {
  const parts = text.split('@');
  const isJunk = wordsOf(text).length === 0 || parts.some(isRandom) || parts.every(isScrap);
  if (isJunk || (parts.length > 1 && parts.some(saysNothing)))
    return { code: 'email_malformed', points: POINTS.deliberate };
  // Some people have no address and say so; others lose a dot or an @.
  const wasAttempted = /.@.|gmail|hotmail|outlook|yahoo|\.com/.test(text);
  return { code: 'email_malformed', points: wasAttempted ? POINTS.slip : POINTS.odd };
}

export function judgeEmail(typed: string): Finding | undefined {
  const text = typed.trim().toLowerCase();
  const [, tagged, host] = ADDRESS.exec(text) ?? [];
  if (!tagged || !host) return judgeMalformed(text);

  const mailbox = tagged.replace(/(?<=.)\+.*/, '');
  const parsed = parse(host);
  const [domain, site] = [parsed.domain ?? host, parsed.domainWithoutSuffix ?? host];
  const { deliberate, suspect, odd, slip, hint } = POINTS;

  const isBlank = (part: string): boolean => isScrap(part) || FILLER.has(part);
  const isMadeUp = isBlank(mailbox) && (BIG_PROVIDER.test(site) || site === mailbox || isScrap(mailbox + site));
  if (saysNothing(mailbox) || saysNothing(site) || isMadeUp || (isScrap(mailbox) && isKeyRun(site)))
    return { code: 'email_placeholder', points: deliberate };
  if (RELAYS.has(domain)) return undefined;
  if (MISTYPED_PROVIDER.has(site) || MISTYPED_SUFFIX.test(host)) return { code: 'email_mistyped', points: hint };
  if ([host, domain].some((name) => mailchecker.blacklist().has(name)) || isCalledThrowaway(site))
    return { code: 'email_disposable', points: deliberate };
  if (FICTIONAL_MAIL_DOMAINS.spelledBy(wordsOf(site)) || BORROWED_NAMES.spelledBy(wordsOf(mailbox)))
    return { code: 'email_placeholder', points: odd };

  const isOddHost = isRandom(site) || isShady(host);
  if (isRandom(mailbox)) return { code: 'email_gibberish', points: isOddHost || isMashed(site) ? deliberate : odd };
  if (isRandom(site)) return { code: 'email_gibberish', points: isShady(host) ? suspect : slip };
  return isOddHost ? { code: 'email_disposable', points: slip, needsSupport: true } : undefined;
}

/** New throwaway services appear faster than any list grows, and most say what they are. */
function isCalledThrowaway(site: string): boolean {
  const purpose =
    '(temp|tmp|temporary|temporario|trash|throwaway|burner|disposable|descartavel|fake|spam|junk|minutes?)';
  return new RegExp(`${purpose}-?(e?mail|inbox|box)|(mail|inbox)-?${purpose}$`).test(site);
}
